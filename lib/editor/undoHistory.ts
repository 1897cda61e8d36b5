import type { LineEdit } from './lineEdits';
import type { TextPosition } from './pages';

/** Consecutive edits of one kind merge into a burst. An atomic edit, such as a paste, never does. */
export type EditKind = 'typing' | 'deletion' | 'atomic';

export type UndoStep = LineEdit & {
  kind: EditKind;
  timestampMs: number;
  caretBefore: TextPosition;
  caretAfter: TextPosition;
};

export type UndoHistory = { undoSteps: readonly UndoStep[]; redoSteps: readonly UndoStep[] };

export const BURST_TIMEOUT_MS = 1000;
export const MAX_STEP_COUNT = 200;
const MAX_CHARACTER_COUNT = 10_000_000;

/** Whether `step` changes a single line among those that `burst` wrote. */
function continuesBurst(burst: UndoStep, step: UndoStep): boolean {
  return (
    step.kind !== 'atomic' &&
    step.kind === burst.kind &&
    step.timestampMs - burst.timestampMs < BURST_TIMEOUT_MS &&
    step.removedTexts.length === 1 &&
    step.insertedTexts.length === 1 &&
    burst.insertedTexts[step.lineIndex - burst.lineIndex] !== undefined
  );
}

function extendBurst(burst: UndoStep, step: UndoStep): UndoStep {
  const insertedTexts = [...burst.insertedTexts];
  insertedTexts[step.lineIndex - burst.lineIndex] = step.insertedTexts[0];
  return { ...burst, insertedTexts, timestampMs: step.timestampMs, caretAfter: step.caretAfter };
}

function countCharacters(texts: readonly string[]): number {
  return texts.reduce((count, text) => count + text.length + 1, 0);
}

/** Drops the oldest steps beyond the limits, but never the newest step. */
function limitSteps(steps: UndoStep[]): UndoStep[] {
  const oldestIndex = Math.max(0, steps.length - MAX_STEP_COUNT);
  let firstIndex = steps.length;
  let characterCount = 0;
  while (firstIndex > oldestIndex && characterCount < MAX_CHARACTER_COUNT) {
    firstIndex -= 1;
    const { removedTexts, insertedTexts } = steps[firstIndex];
    characterCount += countCharacters(removedTexts) + countCharacters(insertedTexts);
  }
  return steps.slice(firstIndex);
}

export function recordStep({ undoSteps, redoSteps }: UndoHistory, step: UndoStep): UndoHistory {
  const burst = redoSteps.length === 0 ? undoSteps.at(-1) : undefined;
  return {
    undoSteps:
      burst && continuesBurst(burst, step)
        ? [...undoSteps.slice(0, -1), extendBurst(burst, step)]
        : limitSteps([...undoSteps, step]),
    redoSteps: [],
  };
}

export function invertStep(step: UndoStep): UndoStep {
  return {
    ...step,
    removedTexts: step.insertedTexts,
    insertedTexts: step.removedTexts,
    caretBefore: step.caretAfter,
    caretAfter: step.caretBefore,
  };
}
