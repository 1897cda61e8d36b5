import { evaluateLines } from '@/test/support/engineResults';

import { getLineHighlights } from '..';

function getHighlightedTexts(text, linesAbove = ['Title']) {
  const highlights = getLineHighlights(text, linesAbove.length, evaluateLines(linesAbove));
  return highlights.map(({ start, end, role }) => `${role}:${text.slice(start, end)}`);
}

it('highlights only the number that is counted', () => {
  expect(getHighlightedTexts('卵 10個入り 268円')).toEqual(['number:268円']);
});

it('highlights variables, operators and keywords', () => {
  expect(getHighlightedTexts('残り = 予算 − 合計', ['予算 = 5000'])).toEqual([
    'variable:残り',
    'operator:=',
    'variable:予算',
    'operator:−',
    'keyword:合計',
  ]);
});

it('leaves an undefined name plain', () => {
  expect(getHighlightedTexts('単価 × 2')).toEqual(['operator:×', 'number:2']);
});

it('highlights a comment', () => {
  expect(getHighlightedTexts('300 // 2 left')).toEqual(['number:300', 'comment:// 2 left']);
});

it('highlights a first line without a result as a heading', () => {
  expect(getHighlightedTexts('Weekend', [])).toEqual(['heading:Weekend']);
});
