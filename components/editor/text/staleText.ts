import { countCommonPrefix, countCommonSuffix } from '@/lib/editor/commonAffixes';
import type { EditorDocument } from '@/lib/editor/editorDocument';

/** A longer change is a paste, which may repeat the replaced page on purpose. */
const MAX_TYPED_LENGTH = 20;

function countChangedCharacters(before: string, after: string): number {
  const sharedLength = Math.min(before.length, after.length);
  const prefixLength = countCommonPrefix(before, after, sharedLength);
  const suffixLength = countCommonSuffix(before, after, sharedLength - prefixLength);
  return Math.max(before.length, after.length) - prefixLength - suffixLength;
}

/** An edit within a page changes neither the line count above it nor the line count below it. */
export function isPageReplaced(previous: EditorDocument, next: EditorDocument): boolean {
  return (
    previous.page.start !== next.page.start ||
    previous.lines.length - previous.page.end !== next.lines.length - next.page.end
  );
}

/** Whether `text` results from typing in `replacedText`, before the input received `pageText`. */
export function isStaleText(text: string, replacedText: string, pageText: string): boolean {
  const typedLength = countChangedCharacters(replacedText, text);
  return (
    typedLength > 0 &&
    typedLength <= MAX_TYPED_LENGTH &&
    typedLength < countChangedCharacters(pageText, text)
  );
}
