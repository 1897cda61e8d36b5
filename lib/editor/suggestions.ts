import { type Amount, COMPLETION_WORDS, type LineResult, type Variable } from '@/lib/engine';

type Candidate = { text: string; kind: 'variable' | 'keyword' | 'unit'; amount?: Amount };

/** `prefixLength` counts the typed characters that `text` replaces. */
export type Suggestion = Candidate & { prefixLength: number };

const MAX_SUGGESTION_COUNT = 8;
/** Only this many characters before the caret are read. */
const CONTEXT_LENGTH = 40;

const ENDS_IN_OPERATOR = /[-+−×*÷/^=(＋－＊／＝（]\s*$/;
const ENDS_IN_UNIT_CONTEXT = /(?:[\d０-９→]|->|\bto\s)\s*$/i;
const LATIN_LETTER = /^[a-z]$/i;

/** Japanese has no spaces, so a word can start anywhere except between two Latin letters. */
function listPrefixes(context: string): string[] {
  const wordLength = /[\p{L}\p{N}_]*$/u.exec(context)?.[0].length ?? 0;
  const prefixes: string[] = [];
  for (let start = context.length - wordLength; start < context.length; start += 1) {
    const isInsideWord =
      LATIN_LETTER.test(context.charAt(start - 1)) && LATIN_LETTER.test(context[start]);
    if (!isInsideWord) prefixes.push(context.slice(start));
  }
  return prefixes;
}

function fitsContext({ kind }: Candidate, context: string, prefix: string): boolean {
  if (kind === 'unit') return ENDS_IN_UNIT_CONTEXT.test(context.slice(0, -prefix.length));
  // One Latin letter starts too many ordinary words to suggest a keyword.
  return kind === 'variable' || !LATIN_LETTER.test(prefix);
}

function listCompletions(candidates: Candidate[], context: string, prefix: string): Suggestion[] {
  const lowerCasePrefix = prefix.toLowerCase();
  return candidates
    .filter(
      (candidate) =>
        candidate.text.length > prefix.length &&
        candidate.text.toLowerCase().startsWith(lowerCasePrefix) &&
        fitsContext(candidate, context, prefix),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((candidate) => ({ ...candidate, prefixLength: prefix.length }));
}

/**
 * Completes the word that ends `textBeforeCaret`. After an operator it lists `variables`,
 * because the keypad has no letters to start one with.
 */
export function listSuggestions(
  textBeforeCaret: string,
  variables: readonly Variable[],
): Suggestion[] {
  const context = textBeforeCaret.slice(-CONTEXT_LENGTH);
  const variableCandidates = variables.map(({ name, amount }): Candidate => ({
    text: name,
    kind: 'variable',
    amount,
  }));
  if (ENDS_IN_OPERATOR.test(context)) return listCompletions(variableCandidates, context, '');

  const candidates = [...variableCandidates, ...COMPLETION_WORDS];
  for (const prefix of listPrefixes(context)) {
    const suggestions = listCompletions(candidates, context, prefix);
    if (suggestions.length > 0) return suggestions;
  }
  return [];
}

/** Whether `line` fails only because it ends early: after an operator, or inside a variable's name. */
export function isUnfinishedLine(line: LineResult, variables: readonly Variable[]): boolean {
  if (!line.diagnostic) return false;
  if (line.diagnostic.isIncomplete) return true;
  return (
    line.error === 'unknownVariable' &&
    line.diagnostic.span.end === line.text.length &&
    listSuggestions(line.text, variables).length > 0
  );
}
