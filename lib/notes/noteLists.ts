import type { Note } from '@/lib/storage/recordSchemas';

import { isBlankText } from './noteSummary';

export type NoteMap = ReadonlyMap<string, Note>;

export function compareNewestFirst(firstTimestamp: string, secondTimestamp: string): number {
  if (firstTimestamp === secondTimestamp) return 0;
  return firstTimestamp > secondTimestamp ? -1 : 1;
}

/** Pinned notes first, then by last edit. */
export function compareListOrder(first: Note, second: Note): number {
  if (first.isPinned !== second.isPinned) return first.isPinned ? -1 : 1;
  return compareNewestFirst(first.updatedAt, second.updatedAt);
}

/** The notes that have text and are not deleted, in list order. */
export function getListedNotes(notes: NoteMap): Note[] {
  return [...notes.values()]
    .filter((note) => note.deletedAt === null && !isBlankText(note.body))
    .sort(compareListOrder);
}
