import type { Amount } from '@/lib/engine';
import type { NoteMap } from '@/lib/notes/noteLists';
import type { Note } from '@/lib/storage/recordSchemas';

import type { LoadState } from './loadState';

/** An action changes the state at once and then writes it. It ignores an unknown `id`. */
export type NoteState = LoadState & {
  /** Every note by id, blank and deleted ones included. See `getListedNotes`, `getDeletedNotes`. */
  notes: NoteMap;
  /** Stored notes that failed to load. No record may be written under these ids. */
  unreadableIds: readonly string[];
  /** Also purges expired notes. */
  loadNotes(): Promise<void>;
  /** A blank note is not written until it has text. */
  createNote(body: string): Note;
  /**
   * `total` is the total of `body` under the current settings, or null when it has none. When it is
   * omitted, it is computed in the background. An unchanged `body` keeps `updatedAt`.
   */
  saveNoteBody(id: string, body: string, total?: Amount | null): void;
  /**
   * Call it after the editor's last save. It discards a blank note. If that note had text when it
   * was opened, the text goes to Recently deleted.
   */
  closeNote(id: string): void;
  duplicateNote(id: string): Note | null;
  setNotePinned(id: string, isPinned: boolean): void;
  /** Moves the note to Recently deleted. */
  deleteNote(id: string): void;
  restoreNote(id: string): void;
  /** Ignores notes that are not in Recently deleted. */
  deleteNotesPermanently(ids: readonly string[]): void;
  /** Removes the notes that were deleted 30 days ago or earlier. */
  purgeExpiredNotes(): void;
  /** Adds or replaces complete records, such as those of a backup. */
  putNotes(notes: readonly Note[]): void;
};
