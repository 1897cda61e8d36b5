import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalculationSettings } from '@/context/StoresContext';
import { useHapticFeedback } from '@/context/useHapticFeedback';
import type { EditorStore } from '@/lib/editor/editorState';
import { formatLineResult } from '@/lib/engine';

import { describeBadge } from './describeResult';
import type { ResultHandlers } from './text/ResultCell';
import { useCopyText } from './useCopyText';

type ResultActions = {
  /** Stable, so that no row renders again because of it. */
  resultHandlers: ResultHandlers;
  /** The line whose error or actions are open in a sheet. */
  sheetLineId: number | null;
  closeLineSheet: () => void;
};

export function useResultActions(editor: EditorStore): ResultActions {
  const { t } = useTranslation();
  const settings = useCalculationSettings();
  const copyText = useCopyText();
  const triggerHaptic = useHapticFeedback();
  const [sheetLineId, setSheetLineId] = useState<number | null>(null);

  const resultHandlers = useMemo<ResultHandlers>(
    () => ({
      onPress(lineId) {
        const result = editor.getState().lines.find((line) => line.id === lineId)?.result;
        if (!result) return;
        if (result.kind === 'error') {
          setSheetLineId(lineId);
          return;
        }
        const text = formatLineResult(result, settings);
        const warning = result.typedTotal ? `\n${describeBadge(t, result, settings)}` : '';
        void copyText(text, t('editor.clipboard.copied', { text }) + warning);
      },
      onLongPress(lineId) {
        triggerHaptic('key');
        setSheetLineId(lineId);
      },
    }),
    [copyText, editor, settings, t, triggerHaptic],
  );

  return { resultHandlers, sheetLineId, closeLineSheet: () => setSheetLineId(null) };
}
