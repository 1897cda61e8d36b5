import type { CalculationSettings } from '@/lib/engine';
import { evaluateInSlices } from '@/lib/scheduling/evaluateInSlices';

import type { EditorState, EditorStore } from './editorState';
import { joinLines } from './lineEdits';
import { MAX_PAGE_SIZE } from './pages';

export const RECALCULATION_DELAY_MS = 150;
/** Shorter than the autosave's delay, so that a save usually has its total. */
export const LONG_NOTE_DELAY_MS = 350;
const LONG_NOTE_LINE_COUNT = 5000;

function isLongRecalculation({ lines, result, resultRevision }: EditorState): boolean {
  return (
    resultRevision === null ||
    lines.length > LONG_NOTE_LINE_COUNT ||
    lines.length - result.lines.length > MAX_PAGE_SIZE
  );
}

/**
 * Recalculates at the start and after each pause in editing, in slices that a newer edit cancels. Returns
 * the function that stops it.
 */
export function watchRecalculation(editor: EditorStore, settings: CalculationSettings): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let controller = new AbortController();

  async function recalculateNote(signal: AbortSignal): Promise<void> {
    const state = editor.getState();
    const result = await evaluateInSlices(joinLines(state.lines), settings, {
      signal,
      previousResult: state.result,
      onProgress: state.progress === null ? undefined : (progress) => editor.setState({ progress }),
    });
    if (result && !signal.aborted) state.setResult(result);
  }

  function cancelRecalculation(): void {
    clearTimeout(timer);
    controller.abort();
  }

  function scheduleRecalculation(delayMs: number): void {
    cancelRecalculation();
    controller = new AbortController();
    timer = setTimeout(() => void recalculateNote(controller.signal), delayMs);
  }

  const unsubscribe = editor.subscribe((state, previous) => {
    if (state.revision === previous.revision) return;
    const isLong = isLongRecalculation(state);
    if (isLong) editor.setState({ progress: 0 });
    scheduleRecalculation(isLong ? LONG_NOTE_DELAY_MS : RECALCULATION_DELAY_MS);
  });
  scheduleRecalculation(0);

  return () => {
    unsubscribe();
    cancelRecalculation();
  };
}
