import { parse } from 'papaparse';

import { DEFAULT_CALCULATION_SETTINGS } from '@/lib/engine';
import { createFakeSharingService } from '@/test/support/fakeSharingService';
import { setCurrentDate } from '@/test/support/storeDriver';

import { exportNote } from './exportNote';

const labels = { total: 'Total', disclaimer: 'Estimates only.', untitled: 'Untitled' };

async function getExportedFile(body, format, settingsPatch = {}) {
  const sharing = createFakeSharingService();
  const settings = { ...DEFAULT_CALCULATION_SETTINGS, ...settingsPatch };
  await exportNote(sharing, { body, format, settings, labels });
  return sharing.sharedFiles[0];
}

async function getFirstCsvRow(line, settingsPatch) {
  return parse((await getExportedFile(line, 'csv', settingsPatch)).content).data[1];
}

afterEach(() => jest.useRealTimers());

it('names the file after the title and the local date', async () => {
  setCurrentDate('2027-01-08T00:30');

  expect((await getExportedFile('Lunch\n1200', 'csv')).name).toBe('Lunch-20270108.csv');
});

describe('txt', () => {
  it('has each line with its result, the total and the disclaimer', async () => {
    const { content } = await getExportedFile('Lunch\nset 1,200 × 3\n1 ÷ 0', 'txt');

    expect(content.split('\n')).toEqual([
      'Lunch',
      'set 1,200 × 3  // = 3,600',
      '1 ÷ 0  // = ?',
      '',
      '----------',
      '※ Total: 3,600',
      '※ Kazunote: Estimates only.',
      '',
    ]);
  });

  it('has no total line for a note without a total', async () => {
    const { content } = await getExportedFile('Lunch', 'txt');

    expect(content).toBe('Lunch\n\n----------\n※ Kazunote: Estimates only.\n');
  });
});

describe('CSV', () => {
  it('has a BOM, the header, a row per line and the disclaimer, each ending in CRLF', async () => {
    const { content } = await getExportedFile('Say "hi"\nlunch 1,200 × 3\n', 'csv');

    expect(content.split('\r\n')).toEqual([
      '\uFEFFline,label,expression,result,unit',
      '1,"Say ""hi""",,,',
      '2,lunch,"1,200 × 3","3,600",',
      '3,,,,',
      ',Estimates only.,,,',
      '',
    ]);
  });

  it('puts the unit in its own column', async () => {
    expect(await getFirstCsvRow('5 km to mi')).toEqual(['1', '', '5 km to mi', '3.10686', 'mi']);
  });

  it.each([
    ['ランチ 900円 カード払い', 'ランチ カード払い', '900円'],
    ['lunch 1200 (with tip)', 'lunch (with tip)', '1200'],
    ['198円 牛乳 // 特売', '牛乳 // 特売', '198円'],
    ['1月8日 198円 牛乳', '牛乳 1月8日', '198円'],
    ['食費合計 // 1/8', '食費合計 // 1/8', '食費合計'],
  ])('adds the remark of "%s" to its label', async (line, label, expression) => {
    expect((await getFirstCsvRow(line)).slice(1, 3)).toEqual([label, expression]);
  });

  it.each(['rent = 500', '1. rent: 500', 'rent 250 × 2 = 500'])(
    'gives "%s" the label "rent"',
    async (line) => {
      expect((await getFirstCsvRow(line))[1]).toBe('rent');
    },
  );

  it('shows an error as on screen', async () => {
    expect(await getFirstCsvRow('1 ÷ 0')).toEqual(['1', '', '1 ÷ 0', '?', '']);
  });

  it('follows the display settings', async () => {
    const row = await getFirstCsvRow('1200', { decimals: 2, thousandsSeparator: false });

    expect(row[3]).toBe('1200.00');
  });

  it('keeps a negative expression as text and its result as a number', async () => {
    expect(await getFirstCsvRow('-50 + 20')).toEqual(['1', '', "'-50 + 20", '-30', '']);
  });

  it.each(['=NOW', '+memo', '-memo', '@home', '＝NOW'])('keeps %s as text', async (line) => {
    expect(await getFirstCsvRow(line)).toContain(`'${line}`);
  });
});
