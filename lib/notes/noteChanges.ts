import { randomUUID } from 'expo-crypto';

import { type Amount, type CalculationSettings, getEvaluationKey } from '@/lib/engine';
import type { Note } from '@/lib/storage/recordSchemas';

import { getNoteTitle } from './noteSummary';

/** The fields of a note that cannot be derived. */
export type NoteContent = Pick<Note, 'id' | 'body' | 'createdAt' | 'updatedAt' | 'isPinned'>;

/** Returns a note whose total is still to be computed. */
export function buildNote(content: NoteContent): Note {
  return {
    ...content,
    title: getNoteTitle(content.body),
    lastTotal: null,
    lastTotalUnit: null,
    totalSettingsKey: null,
    deletedAt: null,
  };
}

export function buildNewNote(body: string): Note {
  const now = new Date().toISOString();
  return buildNote({ id: randomUUID(), body, createdAt: now, updatedAt: now, isPinned: false });
}

/** Returns `note` itself when `body` is unchanged. */
export function applyBody(note: Note, body: string): Note {
  if (note.body === body) return note;
  const updatedAt = new Date().toISOString();
  return { ...note, body, title: getNoteTitle(body), updatedAt, totalSettingsKey: null };
}

/** Returns `note` itself when it already holds `total` for `settings`. */
export function applyTotal(note: Note, total: Amount | null, settings: CalculationSettings): Note {
  const lastTotal = total?.value ?? null;
  const lastTotalUnit = total?.unit ?? null;
  const totalSettingsKey = getEvaluationKey(settings);
  const isUnchanged =
    note.lastTotal === lastTotal &&
    note.lastTotalUnit === lastTotalUnit &&
    note.totalSettingsKey === totalSettingsKey;
  return isUnchanged ? note : { ...note, lastTotal, lastTotalUnit, totalSettingsKey };
}

export function markDeleted(note: Note): Note {
  return note.deletedAt === null ? { ...note, deletedAt: new Date().toISOString() } : note;
}
