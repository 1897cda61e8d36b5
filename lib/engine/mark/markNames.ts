import { createToken, isSumKind, type LineContext, setKind, type Token } from '../tokenize/token';
import { isWordLike, joinTokenTexts } from '../tokenize/tokenQueries';

import { findOperand } from './findOperand';

function createOperand(line: LineContext, words: Token[]): Token {
  const name = joinTokenTexts(words);
  // A compound such as 食費合計 refers to the earlier line of that name, if there is one.
  const isOperandAlready = words.length === 1 && words[0].kind !== 'word';
  if (isOperandAlready && line.getBindingKind(name) !== 'label') return words[0];
  return {
    ...createToken('name', line.text, words[0].start, words[words.length - 1].end),
    text: name,
  };
}

/** Makes a name of each word that is an operand, and a word of each name that is not. */
export function markNames(line: LineContext, tokens: Token[], isAssignment: boolean): void {
  for (let start = 0; start < tokens.length; start++) {
    if (!isWordLike(tokens[start])) continue;
    let end = start;
    while (isWordLike(tokens[end])) end++;

    const operand = findOperand(line, tokens, start, end, isAssignment);
    for (const token of tokens.slice(start, end)) {
      // A sum keyword that is no operand may still label its line; see extractSumLabel.
      const isKept = operand.length > 0 ? operand.includes(token) : isSumKind(token.kind);
      if (!isKept) setKind(token, 'word');
    }
    if (operand.length > 0) {
      tokens.splice(
        tokens.indexOf(operand[0], start),
        operand.length,
        createOperand(line, operand),
      );
    }
    start = end - Math.max(operand.length, 1);
  }
}
