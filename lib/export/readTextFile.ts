import { isBlankText } from '@/lib/notes/noteSummary';
import { createTimeSlicer } from '@/lib/scheduling/timeSlicer';
import type { PickedFile } from '@/lib/sharing/SharingService';

import { FileError } from './FileError';

export const MAX_FILE_MEGABYTES = 100;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

/** Expo's TextDecoder is JavaScript: in one call, it would block for over 100 ms per megabyte. */
const BLOCK_BYTES = 32 * 1024;

export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new FileError('tooLarge', `File size ${byteCount} exceeds ${MAX_FILE_BYTES} bytes.`);
  }
}

function decodeBlock(decoder: TextDecoder, bytes: Uint8Array, stream: boolean): string {
  try {
    return decoder.decode(bytes, { stream });
  } catch (error) {
    throw new FileError('notUtf8', 'File is not valid UTF-8.', error);
  }
}

/**
 * Returns the file's text without a byte order mark. The size is checked before it is read.
 * `allowTruncation` drops an incomplete last character instead of refusing the file.
 */
export async function readTextFile(
  file: PickedFile,
  { allowTruncation = false } = {},
): Promise<string> {
  checkFileSize(file.size);
  const bytes = await file.readBytes();
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const slicer = createTimeSlicer();
  let text = '';
  for (let start = 0; start < bytes.length; start += BLOCK_BYTES) {
    if (slicer.isSliceExpired()) await slicer.waitForNextSlice();
    const end = start + BLOCK_BYTES;
    const stream = allowTruncation || end < bytes.length;
    const block = decodeBlock(decoder, bytes.subarray(start, end), stream);
    if (block.includes('\0')) throw new FileError('notUtf8', 'File holds NUL, so it is not text.');
    text += block;
  }
  if (isBlankText(text)) throw new FileError('empty', 'File holds no text.');
  return text;
}
