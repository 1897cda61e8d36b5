import { countCommonPrefix, countCommonSuffix } from './commonAffixes';
import { createCaret, type InputState } from './textEdits';
import type { EditKind } from './undoHistory';

export type InputChange = InputState & { kind: EditKind };

/** The input reports only its new `text`. This infers the new caret and the kind of the edit. */
export function inferChange(previous: InputState, text: string): InputChange {
  const sharedLength = Math.min(previous.text.length, text.length);
  const suffixLimit = Math.min(sharedLength, previous.text.length - previous.selection.end);
  const suffixLength = countCommonSuffix(previous.text, text, suffixLimit);
  const prefixLength = countCommonPrefix(previous.text, text, sharedLength - suffixLength);
  const caretOffset = text.length - suffixLength;

  // An IME replaces its whole composition, but lengthens the text by one character a key.
  const isPaste = text.length - previous.text.length > 1;
  const burstKind = caretOffset === prefixLength ? 'deletion' : 'typing';
  return {
    text,
    selection: createCaret(caretOffset),
    kind: isPaste ? 'atomic' : burstKind,
  };
}
