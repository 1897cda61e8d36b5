import { getResultText } from '@/test/support/engineResults';

describe('text that holds digits', () => {
  it.each(['※ 300円', '// 1 + 2', '# Plan 2', '======', '^ see above'])(
    'ignores comments, headings and rules: %s',
    (line) => {
      expect(getResultText(line)).toBe('');
    },
  );

  it.each([
    ['①100', '100'],
    ['2. 牛乳 200', '200'],
    ['3) 500', '500'],
    ['- [x] milk 3.49', '3.49'],
    ['- 700円 ランチ', '700'],
  ])('ignores a list marker: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('reads the end of a line before its comment', () => {
    expect(getResultText('会費 ¥3,000- // memo')).toBe('3,000');
  });

  it('reads a leading dash without a word as a minus', () => {
    expect(getResultText('- 700')).toBe('-700');
  });

  it.each([
    '2027/3/15',
    '3月15日',
    '3/15(月)',
    'March 15, 2027',
    'June 11-13',
    '2027/10/9〜10/10',
    'Expires 09/2031',
    'Oct 5, 12, 19',
    "'98 season",
    '納期 2/4',
    'Pay by 21/11',
    'Hours, week ending 14/3',
    'Pay period 9/6 - 9/12',
  ])('ignores dates: %s', (line) => {
    expect(getResultText(line)).toBe('');
  });

  it.each([
    ['3/4 ランチ 880', '880'],
    ['3/4 - Lunch $12', '12'],
    ['9/8 M&S 45', '45'],
    ['4/2 day 7:00-19:30', '12.5 h'],
  ])('ignores a leading month/day before a label: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('reads a month/day alone as a division', () => {
    expect(getResultText('3/4')).toBe('0.75');
  });

  it.each(['18:30', '3:00 pm', '19時30分 集合', '14-16時に届く'])(
    'ignores clock times: %s',
    (line) => {
      expect(getResultText(line)).toBe('');
    },
  );

  it('refuses a clock time as an operand', () => {
    expect(getResultText('1200円 × 7:30 + 500')).toBe('?syntax');
  });

  it.each([
    '卵 6個',
    '3日目',
    '180℃',
    '3 eggs',
    '100円ショップ',
    '2 bedrooms + hallway',
    '(3個)',
    'そぼろ(2人×5日分)',
  ])('ignores counts outside arithmetic: %s', (line) => {
    expect(getResultText(line)).toBe('');
  });

  it.each(['2〜3個', '2、3滴', 'Bake 10-15 min', '1-2 limes', 'Seats 5-8'])(
    'ignores ranges of counts: %s',
    (line) => {
      expect(getResultText(line)).toBe('');
    },
  );

  it('refuses working hours without am or pm', () => {
    expect(getResultText('Fri 9-5')).toBe('?syntax');
  });

  it.each(['10mm socket', '551の豚まん', 'Under 12s fundraiser'])(
    'ignores a number that modifies a noun: %s',
    (line) => {
      expect(getResultText(line)).toBe('');
    },
  );

  it.each([
    'Due within 14 days',
    'Due in 30 days',
    'Back in the office 4 days a week',
    'Quote valid for 60 days',
    '有効期限 30日間',
  ])('ignores the duration of a deadline or a schedule: %s', (line) => {
    expect(getResultText(line)).toBe('');
  });

  it.each([
    'table for 5',
    'Preheat to 350',
    'Flat 3 bills in May',
    'Dinner w/ the 5 of us',
    'won 7-4 today',
    'makes about 10',
    'Away on my 4 off',
    'from the 1974 edition',
    '3 times a week',
    '10% deposit due on signing',
  ])('ignores numbers inside an English sentence: %s', (line) => {
    expect(getResultText(line)).toBe('');
  });

  it.each([
    ['Paid 50 for gas', '50'],
    ['Rent 1200 due Friday', '1,200'],
    ['Piano lesson 45', '45'],
    ['Item 50', '50'],
    ['Sponge 85p', '0.85'],
    ['Uber 12 home', '12'],
    ['Food 800ish', '800'],
    ['歯医者で1840払った', '1,840'],
    ['15分煮る', '15 min'],
    ['家賃 8万の予定', '80,000'],
    ['Coffee 6 Starbucks (cash)', '6'],
    ['営業 A社訪問 2時間', '2 h'],
    ['ランチ_1200', '1,200'],
    ['1人に小さじ1', '5 ml'],
    ['Museum entry 34 if it rains all day', '34'],
    ['Book 42.99 second hand', '42.99'],
    ['Groceries 85 Trader Joes', '85'],
    ['約500くらい', '500'],
  ])('keeps an amount among words: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['9,600円÷4人', '2,400'],
    ['15x4 tickets', '60'],
    ['ランチ 12/4人', '3'],
    ['9000円を3人で割る', '3,000'],
    ['3 apples × 120', '360'],
    ['4 times x $45', '180'],
    ['プリン 2コX単120', '240'],
  ])('skips a counter inside arithmetic: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('refuses to add a count to money', () => {
    expect(getResultText('ランチ 900円 + ドリンク1杯')).toBe('?syntax');
  });

  it.each(['3 limes $1.25 each', 'お土産 @500 6個'])(
    'refuses a unit price whose count has no operator: %s',
    (line) => {
      expect(getResultText(line)).toBe('?syntax');
    },
  );

  it.each([
    ['卵 240 + パン 150', '390'],
    ['1000円 + 2次会 3000円', '4,000'],
  ])('skips a label before an operand: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['パン+牛乳 350円', '350'],
    ['東京-大阪 14,000円', '14,000'],
    ['Uber - airport - $35', '35'],
    ['Disney+ 990', '990'],
    ['2 coffees + cake $12', '12'],
    ['Internet + 2 mobiles 160', '160'],
  ])('ignores operators that join the words of a label: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['2,480円(税込)', '2,480'],
    ['宿 9,000円(4,500円×2)', '9,000'],
    ['198円(100g)×3', '594'],
    ['1st round (Sam) 42', '42'],
    ['Rug $50 + shipping tbd', '50'],
  ])('ignores a remark: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['昼(700+300)×2', '2,000'],
    ['昼 (700+300)', '1,000'],
  ])('calculates parentheses that are not a remark: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['15 + 25 =', '40'],
    ['400×3=1,000円', '1,200'],
    ['Coupon -$1.50 = -1.5', '-1.5'],
  ])('ignores a typed answer: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });
});
