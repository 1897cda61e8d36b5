import type { SharingService } from '@/lib/sharing/SharingService';
import type { Note } from '@/lib/storage/recordSchemas';
import type { Stores } from '@/lib/stores/createStores';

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
  return stores.notes.getState().createNote(body);
}
