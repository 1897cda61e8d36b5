import { parse } from 'papaparse';

import { getResultTexts, pressButtons, renderEditor } from '@/test/support/editorDriver';

it('check 8: exports a header and three data rows whose results match the screen', async () => {
  const { sharing } = await renderEditor('lunch 1,200 × 3\ncoffee 450\n合計');
  await pressButtons('Note menu', 'Export as CSV');

  const { data, meta } = parse(sharing.sharedFiles[0].content, { header: true });
  const dataRows = data.filter((row) => row.line !== '');
  expect(meta.fields).toEqual(['line', 'label', 'expression', 'result', 'unit']);
  expect(dataRows.map((row) => row.result)).toEqual(['3,600', '450', '4,050']);
  expect(getResultTexts()).toEqual(['3,600', '450', '4,050']);
});
