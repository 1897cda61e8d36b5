import { millisecondsInDay } from 'date-fns/constants';

import type { Note } from '@/lib/storage/recordSchemas';

import { compareNewestFirst, type NoteMap } from './noteLists';

export const RETENTION_DAYS = 30;

export type DeletedNote = Note & { deletedAt: string };

/** The notes in Recently deleted, the last deleted first. */
export function getDeletedNotes(notes: NoteMap): DeletedNote[] {
  return [...notes.values()]
    .filter((note): note is DeletedNote => note.deletedAt !== null)
    .sort((first, second) => compareNewestFirst(first.deletedAt, second.deletedAt));
}

/** Days until the note is purged, rounded up: 30 just after deletion, 0 or less once expired. */
export function getRemainingDays(note: DeletedNote, now: Date): number {
  const elapsedMs = Math.max(0, now.getTime() - Date.parse(note.deletedAt));
  return RETENTION_DAYS - Math.floor(elapsedMs / millisecondsInDay);
}
