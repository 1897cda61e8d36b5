import { getLastResultText, getResultText, getResultTexts } from '@/test/support/engineResults';

describe('variables', () => {
  it('holds a new value from its line downward', () => {
    expect(getResultTexts(['n = 2', 'n × 10', 'n = n + 1', 'n × 10'])).toEqual([
      '2',
      '20',
      '3',
      '30',
    ]);
  });

  it('is unknown above its assignment', () => {
    expect(getResultTexts(['n × 10', 'n = 2'])).toEqual(['?unknownVariable', '2']);
  });

  it('is unknown after a failed assignment', () => {
    expect(getLastResultText(['n = 2', 'n = 1 / 0', 'n × 10'])).toBe('?unknownVariable');
  });

  it('ignores case', () => {
    expect(getLastResultText(['Price = 40', 'PRICE × 2'])).toBe('80');
  });

  it('may hold ー, 々, _ and digits', () => {
    expect(getLastResultText(['コーヒー_色々2 = 40', 'コーヒー_色々2 × 2'])).toBe('80');
  });

  it('may have several English words', () => {
    expect(getLastResultText(['hourly rate = $25', 'hourly rate - $5'])).toBe('20');
  });

  it('may contain the word total', () => {
    expect(getLastResultText(['total budget = 5000', '300', 'total budget - total'])).toBe('4,700');
  });

  it('is unknown when only its numbered sibling is assigned', () => {
    expect(getLastResultText(['単価1 = 100', '単価1 + 単価3'])).toBe('?unknownVariable');
  });

  it('matches whole words only', () => {
    expect(getLastResultText(['a = 5', 'pasta 300'])).toBe('300');
  });

  it('counts alone on a line', () => {
    expect(getLastResultText(['rate = 5', 'rate'])).toBe('5');
  });

  it('is text inside a sentence', () => {
    expect(getLastResultText(['rate = 5', 'check the new rate'])).toBe('');
  });

  it('is a label before a number', () => {
    expect(getLastResultText(['時給 = 1000', '時給 1,400円'])).toBe('1,400');
  });

  it('loses to a unit directly after a number', () => {
    expect(getLastResultText(['m = 7', '3 m'])).toBe('3 m');
  });

  it('wins over a tax word', () => {
    expect(getLastResultText(['tax = 8%', '100 + tax'])).toBe('108');
  });

  it('takes a phrase that touches it', () => {
    expect(getResultTexts(['単価 = 200', '単価の2割引', '単価税込', '単価x3'])).toEqual([
      '200',
      '160',
      '220',
      '600',
    ]);
  });

  it('is subtracted from a small labelled number', () => {
    expect(getLastResultText(['fee = 2', 'lunch 12 - fee'])).toBe('10');
  });

  it('splits a hyphenated word', () => {
    expect(getLastResultText(['price = 100', 'price-5'])).toBe('95');
  });

  it('is never multiplied implicitly', () => {
    expect(getResultTexts(['a = 5', '2a', 'a(1+2)'])).toEqual(['5', '?syntax', '?syntax']);
  });

  it('may be named like a total', () => {
    expect(getLastResultText(['subtotal = 3 × 100', 'total = subtotal + 10%', 'total / 2'])).toBe(
      '165',
    );
  });
});

describe('undefined words', () => {
  it.each(['個数 × 3', '100 + fee', '6000/人数', '定価の20%'])(
    'is unknown as an operand: %s',
    (line) => {
      expect(getResultText(line)).toBe('?unknownVariable');
    },
  );

  it.each(['調整 -70', '調整-70'])(
    'is a label before a sign that touches its number: %s',
    (line) => {
      expect(getResultText(line)).toBe('-70');
    },
  );

  it('is an operand before a sign if it is assigned further down', () => {
    expect(getResultTexts(['調整 -70', '調整 = 5'])).toEqual(['?unknownVariable', '5']);
  });
});

describe('references to lines', () => {
  it('takes the result of an earlier label', () => {
    expect(getLastResultText(['通信 4,000', '年間 = 通信 × 12'])).toBe('48,000');
  });

  it('takes a label of several words', () => {
    expect(getLastResultText(['Car payment $300', 'yearly = car payment × 12'])).toBe('3,600');
  });

  it('ignores a label whose name the note assigns', () => {
    expect(getResultTexts(['通信 4,000', '通信 × 12', '通信 = 1'])).toEqual([
      '4,000',
      '?unknownVariable',
      '1',
    ]);
  });

  it('reports an undefined word beside an earlier label', () => {
    expect(getLastResultText(['予算 50000', '予算 - 食費'])).toBe('?unknownVariable');
  });

  it('takes named totals', () => {
    expect(
      getLastResultText(['給料 3000', '収入合計', '家賃 700', '支出合計', '収入合計 − 支出合計']),
    ).toBe('2,300');
  });

  it('reads a repeated dashed label as a new item', () => {
    expect(getLastResultText(['Coffee - $4', 'Coffee - $5'])).toBe('5');
  });

  it('reads a repeated signed label as a new item', () => {
    expect(getLastResultText(['調整-50', '調整-50'])).toBe('-50');
  });

  it('refuses a dash that could subtract from an earlier label', () => {
    expect(getLastResultText(['予算 5,000円', '予算 - 1,200円'])).toBe('?syntax');
  });

  it('takes the nearest result for 前', () => {
    expect(getLastResultText(['400', 'memo', '前 × 2'])).toBe('800');
  });

  it('fails for prev below an error', () => {
    expect(getLastResultText(['400', '1/0', 'prev × 2'])).toBe('?unknownVariable');
  });
});
