import { type NormalizedLine, sliceSource } from '../normalize';
import type { Token } from '../tokenize/token';
import { joinTokenTexts } from '../tokenize/tokenQueries';

export type Label = {
  /** As typed. */
  text: string;
  /** The normalized words, without dates, counts and remarks. */
  name: string;
  /** Whether a dash or a sign follows the label. */
  isDashed: boolean;
};

export const EMPTY_LABEL: Label = { text: '', name: '', isDashed: false };

const SEPARATORS = new Set(['-', '*', ':', '=', '@', ',', '、', '.', '…', '→']);

/** The label is the text before the run or, if there is none, the text after it. */
export function readLabel(line: NormalizedLine, tokens: Token[], run: Token[]): Label {
  const runIndex = run.length > 0 ? tokens.indexOf(run[0]) : tokens.length;
  const before = tokens.slice(0, runIndex);
  const after = tokens.slice(tokens.indexOf(run[run.length - 1]) + 1);
  const isWord = (token: Token): boolean => token.kind === 'word' && token.text !== '円';
  const side = before.some(isWord) || !after.some(isWord) ? before : after;
  const parts = side.filter((token) => !SEPARATORS.has(token.text));
  // The text runs to the next token, so that it includes a remark, which has no tokens.
  const end = tokens[tokens.indexOf(parts[parts.length - 1]) + 1]?.start ?? parts.at(-1)?.end;
  return {
    text: parts.length > 0 ? sliceSource(line, parts[0].start, end).trim() : '',
    name: joinTokenTexts(side.filter(isWord)),
    isDashed: tokens[runIndex - 1]?.text === '-' || run[0]?.syntaxRole === 'prefix',
  };
}
