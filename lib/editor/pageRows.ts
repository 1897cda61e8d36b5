import {
  type CalculationSettings,
  formatLineResult,
  getLineHighlights,
  type Highlight,
} from '@/lib/engine';

import type { EditorState } from './editorState';
import type { EditorLine } from './lineEdits';
import { estimateResultWidth, getResultBadge } from './resultLayout';

/** `highlights` always belong to `text`, even while `result` is stale. */
export type PageRow = EditorLine & { highlights: readonly Highlight[]; resultWidthEm: number };

type PageState = Pick<EditorState, 'lines' | 'page' | 'result'>;

/** Returns a function that lists the rows of a page, reusing the row of each unchanged line. */
export function createRowBuilder(settings: CalculationSettings): (state: PageState) => PageRow[] {
  const rowsByLine = new WeakMap<EditorLine, PageRow>();

  function buildRow(line: EditorLine, lineIndex: number, state: PageState): PageRow {
    const { text, result } = line;
    const row = {
      ...line,
      highlights: getLineHighlights(text, lineIndex, state.result ?? undefined),
      resultWidthEm: result
        ? estimateResultWidth(formatLineResult(result, settings), getResultBadge(result))
        : 0,
    };
    rowsByLine.set(line, row);
    return row;
  }

  return (state) =>
    state.lines
      .slice(state.page.start, state.page.end)
      .map(
        (line, index) => rowsByLine.get(line) ?? buildRow(line, state.page.start + index, state),
      );
}
