import { getLastResultText, getResultTexts } from '@/test/support/engineResults';

describe('total lines', () => {
  it('sums since the previous total', () => {
    expect(getResultTexts(['10', '20', '合計', '5', 'total'])).toEqual([
      '10',
      '20',
      '30',
      '5',
      '5',
    ]);
  });

  it('excludes assignments and errors', () => {
    expect(getLastResultText(['a = 600', '1/0', 'a × 2', '合計'])).toBe('1,200');
  });

  it('is zero for an empty section', () => {
    expect(getLastResultText(['10', '合計', '合計'])).toBe('0');
  });

  it('takes the last non-empty section as an operand', () => {
    expect(getLastResultText(['30', '60', '合計', '合計 ÷ 3'])).toBe('30');
  });

  it('closes the section as an operand', () => {
    expect(getLastResultText(['30', '食費 = 合計', '5', '合計'])).toBe('5');
  });

  it('closes the section while it is unfinished', () => {
    expect(getLastResultText(['30', '合計 ÷', '5', '合計'])).toBe('5');
  });

  it('reads labelled spellings', () => {
    expect(
      getResultTexts(['10', '食費合計', '20', '合計金額', '30', 'Total:', '40', 'Trip total']),
    ).toEqual(['10', '10', '20', '20', '30', '30', '40', '40']);
  });

  it('reads "sum" only alone on a line', () => {
    expect(getResultTexts(['Dim sum 20', 'sum'])).toEqual(['20', '20']);
  });

  it('leaves words that only contain the keyword', () => {
    expect(getResultTexts(['10', '合計人数', '時計', 'totally', 'check the total'])).toEqual([
      '10',
      '',
      '',
      '',
      '',
    ]);
  });

  it('reads a label that ends in a letter or a digit', () => {
    expect(getResultTexts(['10', 'Plan A total', '20', 'プラン1 合計'])).toEqual([
      '10',
      '10',
      '20',
      '20',
    ]);
  });

  it('still sums after the keyword is assigned', () => {
    expect(getLastResultText(['100', '合計 = 60 + 40', '50', '合計'])).toBe('50');
  });

  it('shows the sum for a differing total in a dashed list', () => {
    expect(getLastResultText(['Tea - $3', 'Total - $4'])).toBe('3');
  });

  it('leaves a percentage out of a sum of amounts', () => {
    expect(getLastResultText(['1000', '金利 2%', '合計'])).toBe('1,000');
  });

  it('counts an item that only starts like a payment word', () => {
    expect(getLastResultText(['10', 'total', 'Cashews 4', '預かり保育 30', 'total'])).toBe('34');
  });

  it('refuses different units', () => {
    expect(getLastResultText(['300 g', '2 kg', '合計'])).toBe('?unitMismatch');
  });

  it('converts different units to a named one', () => {
    expect(getLastResultText(['300 g', '2 kg', '合計 to kg'])).toBe('2.3 kg');
  });

  it('refuses different currencies', () => {
    expect(getLastResultText(['$3', '200円', '合計'])).toBe('?unitMismatch');
  });

  it('shows the computed sum for a typed total', () => {
    expect(getLastResultText(['100', '200', '合計 350円'])).toBe('300');
  });

  it('reads the dash before a matching typed total as a separator', () => {
    expect(getLastResultText(['Tea - $3', 'Total - $3'])).toBe('3');
  });

  it('reads a shop name that starts with Total as an item', () => {
    expect(getLastResultText(['Tea $3', 'Total Wine $45'])).toBe('45');
  });
});

describe('other sums', () => {
  it('sums a subtotal since the last one, and leaves the section open', () => {
    expect(getResultTexts(['10', '小計', '5', 'subtotal', '合計'])).toEqual([
      '10',
      '10',
      '5',
      '5',
      '15',
    ]);
  });

  it('takes the lines since the last subtotal for 小計 with a phrase', () => {
    expect(getLastResultText(['300', '小計', '900', '小計 税込'])).toBe('990');
  });

  it('takes the subtotal line for 小計 in an assignment', () => {
    expect(getLastResultText(['300', '小計', '送料 50', '請求 = 小計 + 送料'])).toBe('350');
  });

  it('averages the open section', () => {
    expect(getLastResultText(['10', '20', '平均'])).toBe('15');
  });

  it('averages the previous section when the open one is empty', () => {
    expect(getLastResultText(['10', '20', '合計', 'average'])).toBe('15');
  });

  it('sums every section for a grand total', () => {
    expect(getLastResultText(['10', '合計', '20', '総合計'])).toBe('30');
  });
});
