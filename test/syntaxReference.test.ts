import { readFileSync } from 'node:fs';

import { getResultTexts } from './support/engineResults';

const reference = readFileSync('docs/syntax.md', 'utf8');
const examples = [...reference.matchAll(/```note\r?\n([^`]+?)\r?\n```/g)].map(([, block]) => {
  const rows = block.split('\n').map((row) => row.split('⇒').map((cell) => cell.trim()));
  return [rows[0][0], rows.map(([line]) => line), rows.map(([, result = '']) => result)];
});

it.each(examples)(
  'gives the documented results for the note that starts "%s"',
  (_, lines, expected) => {
    expect(getResultTexts(lines).map((text) => text.replace(/^\?.*/, '?'))).toEqual(expected);
  },
);
