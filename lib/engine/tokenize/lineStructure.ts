import type { Span } from '../types';
import { TYPED_TOTAL_NAME } from '../vocabulary/keywords';

import {
  matchPattern,
  MAX_NAME_WORD_COUNT,
  NAME_SOURCE,
  NEXT_NAME_WORD,
  skipPattern,
} from './characters';

const BULLET = '[・•●○◯◎■□◆◇★☆▶▷►☐☑☒✓✔✅①-⑳]';
const CHECK_BOX = '(?:[-*] )?\\[[ x✓]?\\]';
/** 1. and 1) and (1), unless an operator or nothing follows. */
const ITEM_NUMBER =
  '(?:\\d{1,3}\\.(?!\\d)|(?:\\((?!0))?\\d{1,2}\\)|[a-z]\\))(?! *(?:[-−+*×/÷^(=²³]|x[ \\d]|$))';
const LIST_MARKER = new RegExp(` *(?:(?:${BULLET}|${CHECK_BOX}|${ITEM_NUMBER}) *){0,2}`, 'y');

const ASSIGNMENT = new RegExp(
  `([-*] +)?(${NAME_SOURCE}(?:${NEXT_NAME_WORD.source}){0,${MAX_NAME_WORD_COUNT - 1}}) *=(?![=>])`,
  'y',
);
const LONE_AMOUNT = /^[ \d,.¥$€£円万千]*$/;
const HEADING = /^ *#{1,6} /;
/** The slashes of a URL follow a colon. */
const COMMENT = /※|(?<!:)\/\//;

export type Assignment = Span & { name: string; valueStart: number };

export function isHeading(text: string): boolean {
  return text.includes('#') && HEADING.test(text);
}

export function findContentStart(text: string): number {
  return skipPattern(LIST_MARKER, text, 0);
}

export function findCommentStart(text: string): number {
  const index = text.includes('※') || text.includes('//') ? text.search(COMMENT) : -1;
  return index < 0 ? text.length : index;
}

/** Reads "name =" at `contentStart`. The span is the name's. */
export function findAssignment(text: string, contentStart: number): Assignment | null {
  const match = text.includes('=') && matchPattern(ASSIGNMENT, text, contentStart);
  if (!match) return null;
  const name = match[2];
  const valueStart = contentStart + match[0].length;
  if (TYPED_TOTAL_NAME.test(name) && LONE_AMOUNT.test(text.slice(valueStart))) return null;
  const start = contentStart + (match[1]?.length ?? 0);
  return { name, start, end: start + name.length, valueStart };
}
