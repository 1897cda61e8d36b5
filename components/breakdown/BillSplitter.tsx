import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';
import { useCalculationSettings } from '@/context/StoresContext';
import { useHapticFeedback } from '@/context/useHapticFeedback';
import { formatAmount } from '@/lib/engine';

import { type BillSplitState, MIN_HEAD_COUNT } from './useBillSplit';

export function BillSplitter({ split }: { split: BillSplitState }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const settings = useCalculationSettings();
  const surplusText = formatAmount(split.surplus, { ...settings, decimals: split.decimals });
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.heading}>
          <IconTile icon="people-outline" />
          <AppText role="heading" variant="label">
            {t('breakdown.split')}
          </AppText>
        </View>
        <HeadCountStepper {...split} />
      </View>
      <View style={styles.row}>
        <AppText variant="detail" color="mutedText">
          {t('breakdown.roundUp')}
        </AppText>
        <View role="radiogroup" aria-label={t('breakdown.roundUp')} style={styles.steps}>
          {split.steps.map((step) => (
            <Chip
              key={step}
              label={formatAmount({ value: step, unit: null }, { ...settings, decimals: -1 })}
              isSelected={step === split.step}
              onPress={() => split.setStep(step)}
            />
          ))}
        </View>
      </View>
      <Divider bold />
      <View accessible aria-live="polite" style={[styles.row, styles.outcome]}>
        <View>
          <AppText variant="label">{t('breakdown.each')}</AppText>
          <AppText variant="detail" color="mutedText">
            {t('breakdown.surplus')} {surplusText}
          </AppText>
        </View>
        <AmountText
          amount={split.amountEach}
          decimals={split.decimals}
          variant="display"
          color="accent"
          style={styles.amountEach}
        />
      </View>
    </Card>
  );
}

function HeadCountStepper({ headCount, setHeadCount }: BillSplitState): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const triggerHaptic = useHapticFeedback();

  function changeHeadCount(difference: number): void {
    triggerHaptic('key');
    setHeadCount(headCount + difference);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('breakdown.fewerPeople')}
        disabled={headCount <= MIN_HEAD_COUNT}
        onPress={() => changeHeadCount(-1)}
      />
      <AppText variant="headline" isTabular style={styles.headCount}>
        {t('breakdown.headCount', { headCount })}
      </AppText>
      <IconButton icon="add" label={t('breakdown.morePeople')} onPress={() => changeHeadCount(1)} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: SPACE.xs,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    backgroundColor: palette.inset,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  headCount: { minWidth: 46, textAlign: 'center' },
  steps: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  outcome: { paddingTop: SPACE.xs },
  amountEach: { fontSize: 32 },
}));
