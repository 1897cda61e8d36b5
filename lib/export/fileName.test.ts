import { buildFileName } from './fileName';

const DATE = new Date('2027-01-08T23:59');

it.each([
  ['週末の買い物', '週末の買い物-20270108.txt'],
  ['買い物 1/9: a\\b?', '買い物 1 9 a b-20270108.txt'],
  ['../../notes', 'notes-20270108.txt'],
  ['🍎 [30%] #1', '🍎 30 1-20270108.txt'],
  ['a\u202Eb\u0000c\ud800', 'a b c-20270108.txt'],
  ['///', 'Untitled-20270108.txt'],
])('names a note titled %j %s', (title, expected) => {
  expect(buildFileName(title, 'txt', DATE, 'Untitled')).toBe(expected);
});

it('shortens a title of 500 characters without splitting an emoji', () => {
  expect(buildFileName(`あ${'🍎'.repeat(499)}`, 'csv', DATE)).toBe(
    `あ${'🍎'.repeat(29)}-20270108.csv`,
  );
});
