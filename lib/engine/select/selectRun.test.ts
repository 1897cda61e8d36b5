import { getLastResultText, getResultText } from '@/test/support/engineResults';

describe('expression selection', () => {
  it.each([
    ['鶏もも 450g 620円', '620'],
    ['Dinner for 14 $320', '320'],
  ])('prefers a marked amount: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each(['鶏もも 450g 620', 'ビール 310×2 350ml'])(
    'prefers a plain number to a quantity: %s',
    (line) => {
      expect(getResultText(line)).toBe('620');
    },
  );

  it.each([
    ['ビール×3 1500', '1,500'],
    ['2x Latte $9.00', '9'],
    ['2 pad thai 31', '31'],
    ['2% milk 3.79', '3.79'],
    ['BEEF 85/15 7.86', '7.86'],
    ['Photo 8x10 12.99', '12.99'],
    ['ビス 4×30 100本入 420', '420'],
    ['Stools, 5 for $175', '175'],
  ])('prefers a price to a count in the label: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['RTX 4060 Ti $380', '380'],
    ['Cassette 11-34T €26.90', '26.9'],
    ['封筒 長3 9800', '9,800'],
    ['Windows 11 Home ¥16,000', '16,000'],
    ['渋谷109 福袋 5,500円', '5,500'],
    ['DOT 4 brake fluid 12.99', '12.99'],
    ['529 plan: 50', '50'],
    ['Jeans 501 W32 £6', '6'],
    ['Bach 6 Suites 19.95', '19.95'],
    ['ゲルペン0.38 黒 120円', '120'],
    ['タイヤ 155/65R14 6,000円×4本', '24,000'],
  ])('accepts a number inside a product name: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['2 @ $3.49 $6.98', '6.98'],
    ['コロッケ 単価80円 数量4 金額320円', '320'],
    ['Hosting 12 8.00 96.00', '96'],
    ['BANANAS 2.31 lb @ $0.59/lb $1.36', '1.36'],
  ])('takes the amount that a count and a unit price multiply to: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('refuses an amount that its count and unit price do not multiply to', () => {
    expect(getResultText('2 @ $3.49 $7.50')).toBe('?syntax');
  });

  it('prefers a calculation with a name to a quantity', () => {
    expect(getLastResultText(['単価 = 1,000円', '洋室6畳 単価×38㎡'])).toBe('38,000');
  });

  it.each(['300 400', '砂糖 100g 塩 5g', '1ドル = 150円'])(
    'refuses two amounts of equal rank: %s',
    (line) => {
      expect(getResultText(line)).toBe('?syntax');
    },
  );

  it.each([
    '卵 240 パン 150円',
    '卵240パン150',
    'bread 3 milk $2',
    'Dinner 85 tip $8',
    'Lunch 12 tip: 3',
    'お茶129 弁当 598円',
    '牛乳198 米2,980円',
    'りんご 2個 100円 バナナ 200円',
    'Forever 21 refund +$30',
  ])('refuses two items: %s', (line) => {
    expect(getResultText(line)).toBe('?syntax');
  });

  it.each([
    '1、200円',
    '1 000円',
    '3万 5000円',
    '12 000',
    '5 ft 10',
    '大さじ1 1/2',
    '4時間30',
    '1 1/2',
  ])('refuses a number typed in pieces: %s', (line) => {
    expect(getResultText(line)).toBe('?syntax');
  });

  it('refuses a range of prices', () => {
    expect(getResultText('1000〜2000円')).toBe('?syntax');
  });
});
