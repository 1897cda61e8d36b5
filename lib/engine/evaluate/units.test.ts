import { getLastResultText, getResultText } from '@/test/support/engineResults';

describe('conversion', () => {
  it.each([
    ['2 in to cm', '5.08 cm'],
    ['1 oz → g', '28.349523125 g'],
    ['3合 -> ml', '540 ml'],
    ['121坪 to ㎡', '400 m²'],
    ['1 cup in tbsp', '16 tbsp'],
  ])('uses exact factors: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['2 Miles TO KM', '3.218688 km'],
    ['500グラム to kg', '0.5 kg'],
  ])('reads plurals, full names and any case: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each(['2 kg to m', '100 to km'])('refuses another dimension: %s', (line) => {
    expect(getResultText(line)).toBe('?unitMismatch');
  });

  it('refuses a currency', () => {
    expect(getResultText('100 USD to JPY')).toBe('?unitMismatch');
  });
});

describe('quantities', () => {
  it('adds in the left unit', () => {
    expect(getResultText('2 km + 250 m')).toBe('2.25 km');
  });

  it.each([
    ['150 g × 4', '600 g'],
    ['3 L / 2', '1.5 L'],
  ])('keeps the unit when scaled: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('gives a plain ratio', () => {
    expect(getResultText('2 km / 400 m')).toBe('5');
  });

  it('refuses a product of quantities', () => {
    expect(getResultText('2 m × 5 m')).toBe('?unitMismatch');
  });

  it('refuses a quantity plus a number', () => {
    expect(getResultText('2 kg + 7')).toBe('?unitMismatch');
  });

  it.each([
    ['5 ft 6 in', '5.5 ft'],
    ['2時間15分', '2.25 h'],
    ['3時間半', '3.5 h'],
    ['9h 45m', '9.75 h'],
  ])('joins a unit with its subunit: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['砂糖 小さじ2杯', '10 ml'],
    ['醤油大さじ1と1/2', '22.5 ml'],
    ['大さじ1杯半', '22.5 ml'],
    ['水 2カップ', '400 ml'],
  ])('shows cooking measures in ml: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['3/4 cup sugar', '0.75 cup'],
    ['1½ cups', '1.5 cup'],
    ['2 1/4 cups flour', '2.25 cup'],
  ])('binds a fraction to its unit: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('reads "in" before a word as a preposition', () => {
    expect(getResultText('20 in cash')).toBe('20');
  });

  it('does not read a capital T as tonnes', () => {
    expect(getResultText('3.49 T')).toBe('3.49');
  });
});

describe('time ranges', () => {
  it.each([
    ['8:30〜17:00', '8.5 h'],
    ['9時〜17時半', '8.5 h'],
    ['9am-5pm', '8 h'],
    ['9-5pm', '8 h'],
  ])('gives the duration in hours: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('crosses midnight', () => {
    expect(getResultText('21:00〜5:00')).toBe('8 h');
  });

  it('refuses a range with two readings', () => {
    expect(getResultText('9:00-5:30')).toBe('?syntax');
  });
});

describe('money', () => {
  it('stays money when multiplied by a quantity', () => {
    expect(getResultText('1,100円 × 6.5h')).toBe('7,150');
  });

  it.each([
    ['Rent 148 × 13 weeks', '1,924'],
    ['Parking 3 days x 18', '54'],
    ['バイト 8h × 1200', '9,600'],
    ['Beef 2 lb x 4.99', '9.98'],
  ])('reads a labelled price times a quantity as money: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['Flour 200 g × 1.25', '250 g'],
    ['Tile 20 m² × 1.15', '23 m²'],
  ])('keeps the unit for a scale factor: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['1,000円/h × 90分', '1,500'],
    ['$15 per hour × 45 min', '11.25'],
    ['198円/100g × 1.2kg', '2,376'],
  ])('converts a quantity to the unit of its rate: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it("keeps a variable's rate", () => {
    expect(getLastResultText(['時給 = 1,200円/時', '時給 × 30分'])).toBe('600');
  });

  it.each([
    ['780円/月', '780'],
    ['$145/night × 2 nights', '290'],
  ])('ignores a period or counter after a slash: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['$50/month × 2 years', '1,200'],
    ['2 years × $50/month', '1,200'],
    ['1000円/週 × 14日', '2,000'],
  ])('converts a counted period to that of its rate: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it.each([
    ['$15/h × 40 × 2 weeks', '1,200'],
    ['1000円/h × 8時間 × 20日', '160,000'],
  ])('repeats the hours for a longer period after them: %s', (line, expected) => {
    expect(getResultText(line)).toBe(expected);
  });

  it('refuses a period that does not convert to that of its rate', () => {
    expect(getResultText('$50/month × 2 weeks')).toBe('?unitMismatch');
  });

  it('reads 時給 as a rate per hour', () => {
    expect(getResultText('時給1200円 × 90分')).toBe('1,800');
  });

  it('reads a variable named 時給 as a rate per hour', () => {
    expect(getLastResultText(['時給 = 1000', '時給 × 30分'])).toBe('500');
  });

  it('divides by a quantity after "per"', () => {
    expect(getResultText('$4 per 100g × 350g')).toBe('14');
  });

  it('refuses two currencies in a sum', () => {
    expect(getResultText('€5 + 800円')).toBe('?unitMismatch');
  });
});
