import { shallow } from 'zustand/vanilla/shallow';

import {
  type CalculationSettings,
  formatLineResult,
  getLineHighlights,
  type Highlight,
} from '@/lib/engine';

import type { EditorState } from './editorState';
import type { EditorLine } from './lineEdits';
import { estimateResultWidth, getResultBadge } from './resultLayout';

/** `highlights` always belong to `text`. `result` can be stale, and its `index` is not maintained. */
export type PageRow = EditorLine & { highlights: readonly Highlight[]; resultWidthEm: number };

type PageState = Pick<EditorState, 'lines' | 'page' | 'result'>;

/** A line that only moved keeps its row, unless it is plain text, which may have become the title. */
function isRowCurrent(row: PageRow, { text, result }: EditorLine): boolean {
  if (row.text !== text) return false;
  if (row.result === result) return true;
  return result?.kind !== 'none' && shallow({ ...row.result, index: 0 }, { ...result, index: 0 });
}

/** Returns a function that lists the rows of a page, reusing those of its previous call. */
export function createRowBuilder(settings: CalculationSettings): (state: PageState) => PageRow[] {
  let rowsById = new Map<number, PageRow>();

  function buildRow(line: EditorLine, lineIndex: number, state: PageState): PageRow {
    const { id, text, result } = line;
    const previousRow = rowsById.get(id);
    if (previousRow && isRowCurrent(previousRow, line)) return previousRow;
    return {
      ...line,
      highlights: getLineHighlights(text, lineIndex, state.result),
      resultWidthEm: result
        ? estimateResultWidth(formatLineResult(result, settings), getResultBadge(result))
        : 0,
    };
  }

  return (state) => {
    const { start, end } = state.page;
    const rows = state.lines
      .slice(start, end)
      .map((line, index) => buildRow(line, start + index, state));
    rowsById = new Map(rows.map((row) => [row.id, row]));
    return rows;
  };
}
