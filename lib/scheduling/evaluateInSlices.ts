import { startEvaluation, type CalculationSettings, type NoteResult } from '@/lib/engine';

import { createTimeSlicer } from './timeSlicer';

const LINES_PER_STEP = 25;

type SliceOptions = {
  previousResult?: NoteResult;
  /** Receives a fraction from 0 to 1 after each slice that leaves lines to evaluate. */
  onProgress?: (progress: number) => void;
};

/**
 * Evaluates `body` in slices of a few milliseconds, the first of them synchronously. Resolves to
 * null when `signal` is aborted before the last slice.
 */
export function evaluateInSlices(
  body: string,
  settings: CalculationSettings,
  options: SliceOptions & { signal: AbortSignal },
): Promise<NoteResult | null>;
export function evaluateInSlices(
  body: string,
  settings: CalculationSettings,
  options?: SliceOptions,
): Promise<NoteResult>;
export async function evaluateInSlices(
  body: string,
  settings: CalculationSettings,
  { previousResult, onProgress, signal }: SliceOptions & { signal?: AbortSignal } = {},
): Promise<NoteResult | null> {
  const slicer = createTimeSlicer();
  const evaluation = startEvaluation(body, settings, previousResult);
  while (!signal?.aborted) {
    const result = evaluation.processLines(LINES_PER_STEP);
    if (result) return result;
    if (slicer.isSliceExpired()) {
      onProgress?.(evaluation.getProgress());
      await slicer.waitForNextSlice();
    }
  }
  return null;
}
