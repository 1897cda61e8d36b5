import { listSuggestions } from './suggestions';

const VARIABLES = ['people', 'price', '予算'].map((name) => ({
  name,
  amount: { value: '4', unit: null },
}));

function getSuggestedTexts(textBeforeCaret) {
  return listSuggestions(textBeforeCaret, VARIABLES).map(({ text }) => text);
}

it('completes a variable in any case', () => {
  expect(getSuggestedTexts('900 ÷ Pe')).toEqual(['people']);
});

it('completes a Japanese variable that follows a word without a space', () => {
  expect(listSuggestions('今月の予', VARIABLES)).toMatchObject([{ text: '予算', prefixLength: 1 }]);
});

it('does not complete from the middle of a Latin word', () => {
  expect(getSuggestedTexts('grape')).toEqual([]);
});

it('lists the variables after an operator', () => {
  expect(getSuggestedTexts('900 × ')).toEqual(['people', 'price', '予算']);
});

it('completes a keyword', () => {
  expect(getSuggestedTexts('tot')).toEqual(['total']);
});

it('suggests no keyword or unit for the first letter of a word', () => {
  expect(getSuggestedTexts('t')).toEqual([]);
});

it.each(['5 k', '5k', '3 mi to k'])('completes a unit in "%s"', (text) => {
  expect(getSuggestedTexts(text)).toEqual(expect.arrayContaining(['km', 'kg']));
});

it('suggests nothing for a complete name', () => {
  expect(getSuggestedTexts('900 ÷ people')).toEqual([]);
});
