import { lightFormat } from 'date-fns/lightFormat';

import { truncateText } from '@/lib/notes/truncateText';
import type { FileType } from '@/lib/sharing/SharingService';

/** At 3 bytes per code unit, this keeps a name within the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;

/** Reserved by a file system, illegal in a file URI, invisible, or able to reorder the name. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`\s\p{Cc}\p{Cs}\p{Bidi_Control}]+/gu;

/** Returns `<title>-<yyyyMMdd>.<type>`, with `date` in local time. */
export function buildFileName(
  title: string,
  type: FileType,
  date: Date,
  fallbackTitle = title,
): string {
  // A leading dot would hide the file.
  const safeTitle = title.replace(UNSAFE_CHARACTERS, ' ').replace(/^[. ]+/, '');
  const stem = truncateText(safeTitle, MAX_STEM_LENGTH).trimEnd() || fallbackTitle;
  return `${stem}-${lightFormat(date, 'yyyyMMdd')}.${type}`;
}
