import type { StoreApi } from 'zustand/vanilla';

import { type Amount, type CalculationSettings, getEvaluationKey } from '@/lib/engine';
import { applyTotal } from '@/lib/notes/noteChanges';
import { compareListOrder } from '@/lib/notes/noteLists';
import { evaluateInSlices } from '@/lib/scheduling/evaluateInSlices';
import { createTimeSlicer } from '@/lib/scheduling/timeSlicer';
import type { Note } from '@/lib/storage/recordSchemas';

import type { NoteState } from './noteState';
import { selectCalculationSettings, type SettingsState } from './settingsStore';

type ComputedTotal = { id: string; body: string; total: Amount | null };

/** The first batch updates the visible notes. Later ones grow, since each one re-sorts the list. */
function splitIntoGrowingBatches(notes: Note[], batchSize = 16): Note[][] {
  if (notes.length <= batchSize) return [notes];
  const laterBatches = splitIntoGrowingBatches(notes.slice(batchSize), 2 * batchSize);
  return [notes.slice(0, batchSize), ...laterBatches];
}

/**
 * Recomputes, in slices and in list order, each total that does not belong to its note's body and
 * the current settings. Staleness is stored with each note, so the work resumes after a restart.
 */
export function watchNoteTotals(
  noteStore: StoreApi<NoteState>,
  settingsStore: StoreApi<SettingsState>,
): void {
  let isRefreshing = false;

  const getCurrentKey = (): string => getEvaluationKey(settingsStore.getState().settings);

  function getStaleNotes(): Note[] {
    if (settingsStore.getState().status !== 'ready') return [];
    const currentKey = getCurrentKey();
    return [...noteStore.getState().notes.values()]
      .filter((note) => note.totalSettingsKey !== currentKey)
      .sort(compareListOrder);
  }

  /** Resolves to null when the note is edited or gets its total during the evaluation. */
  async function computeTotal(
    { id, body }: Note,
    settings: CalculationSettings,
  ): Promise<ComputedTotal | null> {
    const controller = new AbortController();
    const result = await evaluateInSlices(body, settings, {
      signal: controller.signal,
      onProgress() {
        const note = noteStore.getState().notes.get(id);
        if (note?.body !== body || note.totalSettingsKey === getCurrentKey()) controller.abort();
      },
    });
    return result && { id, body, total: result.total };
  }

  function commitTotals(totals: ComputedTotal[], settings: CalculationSettings): void {
    const { notes, putNotes } = noteStore.getState();
    putNotes(
      totals.flatMap(({ id, body, total }) => {
        const note = notes.get(id);
        return note?.body === body ? [applyTotal(note, total, settings)] : [];
      }),
    );
  }

  /** Stops early when the settings change. */
  async function refreshTotals(staleNotes: Note[]): Promise<void> {
    const settings = selectCalculationSettings(settingsStore.getState());
    const slicer = createTimeSlicer();
    for (const batch of splitIntoGrowingBatches(staleNotes)) {
      const totals: ComputedTotal[] = [];
      for (const note of batch) {
        if (slicer.isSliceExpired()) await slicer.waitForNextSlice();
        const computedTotal = await computeTotal(note, settings);
        if (getEvaluationKey(settings) !== getCurrentKey()) return;
        if (computedTotal) totals.push(computedTotal);
      }
      commitTotals(totals, settings);
    }
  }

  async function refreshStaleTotals(): Promise<void> {
    if (isRefreshing) return;
    isRefreshing = true;
    try {
      for (let notes = getStaleNotes(); notes.length > 0; notes = getStaleNotes()) {
        await refreshTotals(notes);
      }
    } finally {
      isRefreshing = false;
    }
  }

  noteStore.subscribe(refreshStaleTotals);
  settingsStore.subscribe(refreshStaleTotals);
}
