import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';
import { useCalculationSettings } from '@/context/StoresContext';
import { useHapticFeedback } from '@/context/useHapticFeedback';
import { useHardwareBack } from '@/context/useHardwareBack';
import { formatPercent } from '@/lib/engine';

import { KEY_MARGIN } from './Key';

const TAX_PHRASES = [
  { name: 'included', operation: 'add', rateName: 'taxRate' },
  { name: 'reduced', operation: 'add', rateName: 'reducedTaxRate' },
  { name: 'removed', operation: 'remove', rateName: 'taxRate' },
  { name: 'taxOnly', operation: 'amount', rateName: 'taxRate' },
] as const;

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };

type Props = { onSelect: (phrase: string) => void; onDismiss: () => void };

/** Covers the keypad until a phrase is picked. */
export function TaxPhrasePanel({ onSelect, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const settings = useCalculationSettings();
  const triggerHaptic = useHapticFeedback();
  useHardwareBack(onDismiss);

  function selectPhrase(phrase: string): void {
    triggerHaptic('key');
    onSelect(phrase);
    onDismiss();
  }

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" {...TEXT_PROPS}>
          {t('editor.taxPhrases.title')}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
      </View>
      <View style={styles.grid}>
        {TAX_PHRASES.map(({ name, operation, rateName }) => (
          <Touchable
            key={name}
            onPress={() => selectPhrase(t(`editor.taxPhrases.phrases.${name}`))}
            style={styles.target}
          >
            <View style={styles.face}>
              <AppText variant="headline" color="accent" {...TEXT_PROPS}>
                {t(`editor.taxPhrases.phrases.${name}`)}
              </AppText>
              <AppText variant="detail" color="secondaryText" {...TEXT_PROPS}>
                {t(`editor.taxPhrases.${operation}`, { rate: formatPercent(settings[rateName]) })}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  panel: { position: 'absolute', inset: 0, backgroundColor: palette.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACE.md,
  },
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: '50%', height: '50%', padding: KEY_MARGIN },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
