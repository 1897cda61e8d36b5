import { isBlankText } from '@/lib/notes/noteSummary';
import type { SharingService } from '@/lib/sharing/SharingService';
import type { Note } from '@/lib/storage/recordSchemas';
import type { Stores } from '@/lib/stores/createStores';

import { FileError } from './FileError';
import { parseNoteText } from './noteText';
import { readTextFile } from './readTextFile';

/**
 * Creates a note from a .txt file that the user picks. Resolves to null when they cancel, and
 * rejects with a `FileError` when the file is refused.
 */
export async function importNote(sharing: SharingService, stores: Stores): Promise<Note | null> {
  const file = await sharing.pickFile('txt');
  if (!file) return null;
  const body = parseNoteText(await readTextFile(file));
  if (isBlankText(body)) throw new FileError('empty', 'File is the export of a blank note.');
  return stores.notes.getState().createNote(body);
}
