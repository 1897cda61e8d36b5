import type { TFunction } from 'i18next';

import type { NoteResult } from '@/lib/engine';

/** How many lines the note total counts and, if there are any, how many it leaves out. */
export function describeLineCounts(
  t: TFunction,
  { countedLineCount, excludedLineCount }: NoteResult,
  isCaretLineUnfinished: boolean,
): [status: string, warning?: string] {
  const excludedCount = excludedLineCount - (isCaretLineUnfinished ? 1 : 0);
  const status = t('editor.footer.counted', { count: countedLineCount });
  if (excludedCount > 0) return [status, t('editor.footer.excluded', { count: excludedCount })];
  return [countedLineCount > 0 ? status : t('editor.footer.noAmounts')];
}
