import * as fc from 'fast-check';

import { DEFAULT_CALCULATION_SETTINGS as settings, evaluateNote } from '@/lib/engine';
import { createFakeSharingService, createPickedFile } from '@/test/support/fakeSharingService';
import { launchStores, waitUntilIdle } from '@/test/support/storeDriver';

import { importNote } from './importNote';
import { formatNoteText, parseNoteText } from './noteText';

const ENGLISH_LABELS = { total: 'Total', disclaimer: 'Estimates only.' };
const JAPANESE_LABELS = { total: '合計', disclaimer: '計算結果は目安です。' };
const BODY = '買い物\n予算 = 5千円\n予算\n1,980 税込 ※セール\n5 km to mi\n単価 × 2\n小計\n';

let app;

beforeEach(async () => {
  app = await launchStores();
});

function importFile(file) {
  return importNote(Object.assign(createFakeSharingService(), { fileToPick: file }), app.stores);
}

function importContent(content) {
  return importFile(createPickedFile('memo.txt', content));
}

function exportText(body, labels = ENGLISH_LABELS) {
  return formatNoteText(evaluateNote(body, settings), settings, labels);
}

it('imports a Windows file without its BOM and with LF line endings', async () => {
  expect((await importContent('\uFEFF買い物\r\n牛乳 228')).body).toBe('買い物\n牛乳 228');
});

it('imports a file whose characters cross the boundaries of decoding blocks', async () => {
  const body = 'あ🍎'.repeat(20_000);

  expect((await importContent(body)).body).toBe(body);
});

it("keeps a user's own comments, ruled line and remarks", async () => {
  const body = '2 + 3  // = 5\n\n----------\n※ Total: 5\n※ paid\n';

  expect((await importContent(body)).body).toBe(body);
});

it('resolves to null when the picker is cancelled', async () => {
  expect(await importFile(null)).toBeNull();
});

describe("the app's own export", () => {
  it.each([ENGLISH_LABELS, JAPANESE_LABELS])(
    'labelled $total keeps its text and total',
    async (labels) => {
      const { id } = await importContent(exportText(BODY, labels));
      await waitUntilIdle(app);

      expect(app.getNote(id)).toMatchObject({ body: BODY, lastTotal: '7178' });
    },
  );

  it('keeps a line that was added below the footer', async () => {
    expect((await importContent(`${exportText('tea 100')}cake 400`)).body).toBe(
      'tea 100\ncake 400',
    );
  });

  it('is recognized after an editor adds trailing spaces', async () => {
    const paddedText = exportText('tea 100').replaceAll('\n', '  \n');

    expect((await importContent(paddedText)).body).toBe('tea 100');
  });

  it('gives the same total when it is pasted instead of imported', () => {
    const text = exportText('牛乳198\nクーポン -50\n消費税\n合計');

    expect(evaluateNote(text, settings).total.value).toBe('162');
  });

  it('comes back unchanged for any note', () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        '\n',
        '  // = ',
        '  // = 5',
        '?',
        '1,200',
        ' kg',
        '※ ',
        '合計',
        exportText('1'),
      ),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    );

    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 20 }), (body) => {
        expect(parseNoteText(exportText(body))).toBe(body);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('a refused file', () => {
  it.each([
    ['Shift_JIS', 'notUtf8', Uint8Array.of(0x8b, 0x8d, 0x93, 0xfb)],
    ['UTF-16', 'notUtf8', Buffer.from('\uFEFFmilk', 'utf16le')],
    ['UTF-16 without a BOM', 'notUtf8', Buffer.from('milk', 'utf16le')],
    ['whitespace', 'empty', ' \r\n'],
    ['an exported blank note', 'empty', '\n\n----------\n※ Kazunote: Estimates only.\n'],
  ])('of %s is %s and adds no note', async (_description, code, content) => {
    await expect(importContent(content)).rejects.toMatchObject({ code });
    expect(app.notes.notes.size).toBe(0);
  });

  it('over 100 MB is not read', async () => {
    const file = { name: 'memo.txt', size: 100_000_001, readBytes: jest.fn() };

    await expect(importFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
