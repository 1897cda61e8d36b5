import { isBlankText } from '@/lib/notes/noteSummary';
import type { PickedFile } from '@/lib/sharing/SharingService';

import { FileError } from './FileError';

export const MAX_FILE_MEGABYTES = 100;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new FileError('tooLarge', `File size ${byteCount} exceeds ${MAX_FILE_BYTES} bytes.`);
  }
}

function decodeUtf8(bytes: Uint8Array, options?: TextDecodeOptions): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, options);
  } catch (error) {
    throw new FileError('notUtf8', 'File is not valid UTF-8.', error);
  }
}

/** Returns the file's text without a byte order mark. The size is checked before it is read. */
export async function readTextFile(file: PickedFile, options?: TextDecodeOptions): Promise<string> {
  checkFileSize(file.size);
  const text = decodeUtf8(await file.readBytes(), options);
  if (text.includes('\0')) throw new FileError('notUtf8', 'File holds NUL, so it is not text.');
  if (isBlankText(text)) throw new FileError('empty', 'File holds no text.');
  return text;
}
