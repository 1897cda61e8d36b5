import { getNotePreview, getNoteTitle } from './noteSummary';

it.each([
  ['the first line', 'Shopping\r\nmilk 228', 'Shopping'],
  ['the first line that has text', '\n　\n  Shopping  \nmilk', 'Shopping'],
  ['a heading without its marker', '# Shopping', 'Shopping'],
  ['a number sign that is not a marker', '#240 order', '#240 order'],
  ['empty for a blank note', ' \n', ''],
  ['cut before an emoji that does not fit', `${'a'.repeat(119)}🍎`, 'a'.repeat(119)],
])('the title is %s', (_description, body, expected) => {
  expect(getNoteTitle(body)).toBe(expected);
});

it('previews the non-blank lines after the title', () => {
  expect(getNotePreview('買い物\n\n牛乳 228円\n卵 268円')).toBe('牛乳 228円 · 卵 268円');
});

it('has no preview for a note of one line', () => {
  expect(getNotePreview('買い物')).toBe('');
});
