import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACE } from '@/constants/theme';
import { defineStyles } from '@/context/PaletteContext';
import type { BreakdownRow } from '@/lib/engine';

import { getRowLabel } from './breakdownText';

const BAR_HEIGHT = 8;

export function BreakdownBar({ row }: { row: BreakdownRow }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = row.share * 100;
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <AppText numberOfLines={2} style={styles.label}>
          {getRowLabel(t, row)}
        </AppText>
        <AppText variant="detail" color="mutedText" isTabular>
          {percent < 0.5 ? '<1' : Math.round(percent)}%
        </AppText>
        <AmountText
          amount={row.amount}
          variant="label"
          color={row.kind === 'discounts' ? 'success' : 'text'}
          widthShare={0.45}
          style={styles.amount}
        />
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, styles[row.kind], { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { gap: 6, paddingBottom: 2 },
  texts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
  amount: { minWidth: 68, textAlign: 'right' },
  track: { borderRadius: RADIUS.pill, backgroundColor: palette.accentTint },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADIUS.pill },
  line: { backgroundColor: palette.accent },
  others: { backgroundColor: palette.mutedText },
  discounts: { backgroundColor: palette.success },
}));
