import { SUGGESTED_KEYWORDS } from '../vocabulary/keywords';
import { UNIT_BY_SYMBOL } from '../vocabulary/units';

export type CompletionWord = { text: string; kind: 'keyword' | 'unit' };

export const COMPLETION_WORDS: CompletionWord[] = [
  ...SUGGESTED_KEYWORDS.map((text): CompletionWord => ({ text, kind: 'keyword' })),
  ...Object.keys(UNIT_BY_SYMBOL).map((text): CompletionWord => ({ text, kind: 'unit' })),
];
