import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalculationSettings } from '@/lib/engine';
import { getDeletedNotes, getRemainingDays } from '@/lib/notes/deletedNotes';
import { applyBody, applyTotal, buildNewNote, markDeleted } from '@/lib/notes/noteChanges';
import { getNoteTitle, isBlankText } from '@/lib/notes/noteSummary';
import { createRecordRepository } from '@/lib/storage/recordRepository';
import { storedNoteSchema, type Note } from '@/lib/storage/recordSchemas';
import { STORAGE_KEYS } from '@/lib/storage/storageKeys';

import { createLoadAction, INITIAL_LOAD_STATE } from './loadState';
import type { NoteState } from './noteState';
import type { Persistence } from './persistence';

export function createNoteStore(
  { storage, writeQueue, reportUnreadableRecords }: Persistence,
  getSettings: () => CalculationSettings,
): StoreApi<NoteState> {
  const keyPrefix = STORAGE_KEYS.notePrefix;
  const repository = createRecordRepository({ storage, keyPrefix, schema: storedNoteSchema });
  /** Each open note as it was before its editor's first save. */
  const notesAtOpen = new Map<string, Note>();
  writeQueue.addSource(repository.getPendingWrites);

  /** What remains of a note that is closed while blank. */
  function getRecoverableNote(id: string): Note | null {
    const noteAtOpen = notesAtOpen.get(id);
    return noteAtOpen && !isBlankText(noteAtOpen.body) ? markDeleted(noteAtOpen) : null;
  }

  /** A blank note is stored as if it had been closed, in case the app is terminated first. */
  function stageNote(note: Note): void {
    const noteToStore = isBlankText(note.body) ? getRecoverableNote(note.id) : note;
    if (noteToStore) {
      const { title, ...storedNote } = noteToStore;
      repository.stageRecord(storedNote);
    } else if (notesAtOpen.has(note.id)) {
      repository.stageRemoval(note.id);
    }
  }

  return createStore<NoteState>()((set, get) => {
    function updateNote(id: string, update: (note: Note) => Note): void {
      const note = get().notes.get(id);
      const updatedNote = note && update(note);
      if (updatedNote && updatedNote !== note) get().putNotes([updatedNote]);
      // An unchanged note can still be unsaved, after a failed write.
      else void writeQueue.flushWrites();
    }

    function removeFromState(ids: readonly string[]): void {
      const notes = new Map(get().notes);
      ids.forEach((id) => notes.delete(id));
      set({ notes });
    }

    function discardIfBlank(id: string): void {
      const note = get().notes.get(id);
      if (!note || !isBlankText(note.body)) return;
      const recoverableNote = getRecoverableNote(id);
      if (recoverableNote) get().putNotes([recoverableNote]);
      else removeFromState([id]);
    }

    return {
      ...INITIAL_LOAD_STATE,
      notes: new Map(),
      unreadableIds: [],

      loadNotes: createLoadAction(set, async () => {
        const { records, unreadableIds } = await repository.loadRecords();
        const notes = new Map(get().notes);
        for (const record of records.filter(({ id }) => !notes.has(id))) {
          notes.set(record.id, { ...record, title: getNoteTitle(record.body) });
        }
        set({ notes, unreadableIds });
        reportUnreadableRecords(unreadableIds.length);
        get().purgeExpiredNotes();
      }),

      createNote(body) {
        const note = buildNewNote(body);
        get().putNotes([note]);
        return note;
      },

      saveNoteBody: (id, body, total) =>
        updateNote(id, (note) => {
          if (!notesAtOpen.has(id)) notesAtOpen.set(id, note);
          const editedNote = applyBody(note, body);
          return total === undefined ? editedNote : applyTotal(editedNote, total, getSettings());
        }),

      closeNote(id) {
        discardIfBlank(id);
        notesAtOpen.delete(id);
      },

      duplicateNote(id) {
        const note = get().notes.get(id);
        return note ? get().createNote(note.body) : null;
      },

      setNotePinned: (id, isPinned) => updateNote(id, (note) => ({ ...note, isPinned })),

      deleteNote: (id) => updateNote(id, markDeleted),

      restoreNote: (id) => updateNote(id, (note) => ({ ...note, deletedAt: null })),

      deleteNotesPermanently(ids) {
        const deletedIds = ids.filter((id) => get().notes.get(id)?.deletedAt);
        if (deletedIds.length === 0) return;
        deletedIds.forEach(repository.stageRemoval);
        removeFromState(deletedIds);
        void writeQueue.flushWrites();
      },

      purgeExpiredNotes() {
        const now = new Date();
        const expiredNotes = getDeletedNotes(get().notes).filter(
          (note) => getRemainingDays(note, now) <= 0,
        );
        get().deleteNotesPermanently(expiredNotes.map((note) => note.id));
      },

      putNotes(changedNotes) {
        const notes = new Map(get().notes);
        changedNotes.forEach((note) => notes.set(note.id, note));
        changedNotes.forEach(stageNote);
        set({ notes });
        void writeQueue.flushWrites();
      },
    };
  });
}
