import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalculationSettings } from '@/context/StoresContext';
import { useHapticFeedback } from '@/context/useHapticFeedback';
import { formatLineResult } from '@/lib/engine';

import { describeBadge, describeResult } from './describeResult';
import type { GetCellProps } from './text/ResultCell';
import { useCopyText } from './useCopyText';

type ResultActions = {
  /** Stable, so that no row renders again because of it. */
  getCellProps: GetCellProps;
  /** The line whose error or actions are open in a sheet. */
  sheetLineId: number | null;
  closeLineSheet: () => void;
};

export function useResultActions(): ResultActions {
  const { t } = useTranslation();
  const settings = useCalculationSettings();
  const copyText = useCopyText();
  const triggerHaptic = useHapticFeedback();
  const [sheetLineId, setSheetLineId] = useState<number | null>(null);

  const getCellProps = useCallback<GetCellProps>(
    (lineId, line) => {
      function openLineSheet(): void {
        triggerHaptic('key');
        setSheetLineId(lineId);
      }

      function copyResult(): void {
        const text = formatLineResult(line, settings);
        const warning = line.typedTotal ? `\n${describeBadge(t, line, settings)}` : '';
        void copyText(text, t('editor.clipboard.copied', { text }) + warning);
      }

      const isError = line.kind === 'error';
      return {
        'aria-label': describeResult(t, line, settings),
        accessibilityHint: t(isError ? 'editor.result.errorHint' : 'editor.result.copyHint'),
        accessibilityActions: [{ name: 'longpress', label: t('editor.result.moreActions') }],
        onAccessibilityAction: openLineSheet,
        onPress: isError ? openLineSheet : copyResult,
        onLongPress: openLineSheet,
      };
    },
    [copyText, settings, t, triggerHaptic],
  );

  return { getCellProps, sheetLineId, closeLineSheet: () => setSheetLineId(null) };
}
