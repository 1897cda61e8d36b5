import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/AmountText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { StatusView } from '@/components/ui/StatusView';
import { useCalculationSettings } from '@/context/StoresContext';
import { buildBreakdown, type NoteResult } from '@/lib/engine';

import { BillSplitter } from './BillSplitter';
import { BreakdownBar } from './BreakdownBar';
import { formatBreakdownText } from './breakdownText';
import { ShareTextButton } from './ShareTextButton';
import { useBillSplit } from './useBillSplit';

const MAX_BAR_COUNT = 6;

type Props = {
  /** The note's title, which heads the shared text. */
  title: string;
  result: NoteResult;
  onDismiss: () => void;
};

export function BreakdownSheet({ title, result, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const settings = useCalculationSettings();
  const rows = useMemo(() => buildBreakdown(result, MAX_BAR_COUNT), [result]);
  const split = useBillSplit(result);
  const { total, excludedLineCount } = result;

  if (!total || rows.length === 0) {
    return (
      <BottomSheet title={t('breakdown.title')} onDismiss={onDismiss}>
        <StatusView
          icon="stats-chart-outline"
          title={t('breakdown.noTotalTitle')}
          message={t('breakdown.noTotalMessage')}
        />
      </BottomSheet>
    );
  }
  const warning =
    excludedLineCount > 0 ? t('breakdown.excluded', { count: excludedLineCount }) : undefined;
  const message = formatBreakdownText(t, { title, rows, total, warning, split }, settings);
  return (
    <BottomSheet
      title={t('breakdown.title')}
      subtitle={warning}
      titleAccessory={<AmountText amount={total} variant="display" color="accent" />}
      footer={<ShareTextButton text={message} />}
      onDismiss={onDismiss}
    >
      {rows.map((row, index) => (
        <BreakdownBar key={index} row={row} />
      ))}
      {split && <BillSplitter split={split} />}
    </BottomSheet>
  );
}
