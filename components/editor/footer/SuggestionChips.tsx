import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/context/PaletteContext';
import { useCalculationSettings } from '@/context/StoresContext';
import { useHapticFeedback } from '@/context/useHapticFeedback';
import type { EditorStore } from '@/lib/editor/editorState';
import type { Suggestion } from '@/lib/editor/suggestions';
import { formatAmount } from '@/lib/engine';

const COLOR_BY_KIND = { variable: 'success', keyword: 'warning', unit: 'accent' } as const;
const TEXT_PROPS = { variant: 'smallLabel', maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE } as const;

type Props = { editor: EditorStore; suggestions: readonly Suggestion[] };

export function SuggestionChips({ editor, suggestions }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const settings = useCalculationSettings();
  const triggerHaptic = useHapticFeedback();

  function renderChip({ text, kind, amount, prefixLength }: Suggestion): ReactElement {
    const color = COLOR_BY_KIND[kind];
    return (
      <Touchable
        key={`${kind}:${text}`}
        aria-label={t('editor.suggestion', { text })}
        onPress={() => {
          triggerHaptic('key');
          editor.getState().completeWord(text, prefixLength);
        }}
        style={styles.target}
      >
        <View style={[styles.chip, { borderColor: palette[color] }]}>
          <AppText color={color} {...TEXT_PROPS}>
            {text}
          </AppText>
          {amount && (
            <AppText color="mutedText" {...TEXT_PROPS}>
              {formatAmount(amount, settings)}
            </AppText>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.viewport}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(renderChip)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  chips: { gap: SPACE.sm, paddingLeft: SPACE.lg },
  target: { justifyContent: 'center' },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
