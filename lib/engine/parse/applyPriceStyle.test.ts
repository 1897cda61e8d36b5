import { getLastResultText, getResultTexts, getTotalText } from '@/test/support/engineResults';

const MARKED_ITEMS = ['Tyre $40', 'Tube $8', 'Chain $25'];
const PLAIN_ITEMS = ['Tyre 40', 'Tube 8', 'Chain 25'];
const SENTENCE = 'Parts for the old Raleigh 531';

describe('in a note that marks its prices', () => {
  it.each([
    SENTENCE,
    '700/25 tyres',
    'シャトル500 1ダース',
    'save 3 for next year',
    'バスは205に乗る',
  ])('refuses a bare number in a sentence: %s', (line) => {
    expect(getLastResultText([...MARKED_ITEMS, line])).toBe('?syntax');
  });

  it('leaves a sentence above the items out of the total', () => {
    expect(getTotalText([SENTENCE, ...MARKED_ITEMS])).toBe('73');
  });

  it('refuses a bare number in a phrase above the first item', () => {
    expect(getResultTexts(['Bike', 'Blue steel Raleigh 531', ...MARKED_ITEMS])[1]).toBe('?syntax');
  });

  it.each([
    ['Bell 12', '12'],
    ['Paid 45 for gas', '45'],
    ['1325/5 each', '265'],
    ['コンビニで648', '648'],
    ['Rear brake pads 18', '18'],
    ['Labour at the shop on Friday 150', '150'],
    ['Spokes for the rear wheel 4 × 3', '12'],
  ])('counts a price that lacks its mark: %s', (line, expected) => {
    expect(getLastResultText([...MARKED_ITEMS, line])).toBe(expected);
  });

  it.each(['9 riders + 2 drivers', '3 bed / 2 bath with a garage'])(
    'ignores a list of counts above the items: %s',
    (line) => {
      expect(getResultTexts([line, ...MARKED_ITEMS])[0]).toBe('');
    },
  );

  it('leaves a sum of counts out of the total', () => {
    expect(getTotalText([...MARKED_ITEMS, '9 riders + 2 drivers'])).toBe('73');
  });

  it('keeps a labelled sum of counts as a name', () => {
    expect(getLastResultText(['人数 3人 + 1人', ...MARKED_ITEMS, '$80 ÷ 人数'])).toBe('20');
  });

  it('divides one count by another', () => {
    expect(getLastResultText([...MARKED_ITEMS, '24 bars / 6 riders'])).toBe('4');
  });
});

it('counts a number in a sentence when the other prices are plain', () => {
  expect(getLastResultText([...PLAIN_ITEMS, SENTENCE])).toBe('531');
});

it('counts a number in a sentence when the note mixes both styles', () => {
  expect(getLastResultText([...MARKED_ITEMS, 'Bell 12', SENTENCE])).toBe('531');
});

it('treats the units of a recipe as marks', () => {
  const lines = ['flour 200 g', 'sugar 80 g', 'butter 90 g', 'freeze 3 for next week'];
  expect(getTotalText(lines)).toBe('370 g');
});

it('counts a whole price among prices with cents', () => {
  expect(getTotalText(['Uber to airport 35', 'Tea 4.50', 'Lunch 12.75', 'Gum 3.25'])).toBe('55.5');
});
