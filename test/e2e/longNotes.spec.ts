import { buildNumberedLines } from '@/test/support/buildNumberedLines';
import { expect, test } from '@/test/support/editorBrowserTest';

test('keeps every line of a 50,000-line paste across a reload', async ({ page, editor }) => {
  await editor.openNewNote(buildNumberedLines(50_000));
  await editor.waitUntilStored('1250025000');
  await page.reload();
  await expect(editor.getTotal('1,250,025,000')).toBeVisible();
  await expect(editor.input).toHaveValue(buildNumberedLines(500));
});

test('keeps the page under the caret while lines are added', async ({ page, editor }) => {
  await editor.openNewNote(buildNumberedLines(1500));
  await editor.pressButtons('Previous page');
  await page.keyboard.type('\n1\n2');
  await expect(page.getByText('501–1,002')).toBeVisible();
  await expect(editor.input).toHaveValue(/^milk 501\n.*\nmilk 1000\n1\n2$/s);
});

test('returns to the page that Undo changes', async ({ page, editor }) => {
  await editor.openNewNote(buildNumberedLines(1500));
  await editor.pressButtons('Percent', 'First page', 'Undo edit');
  await expect(page.getByLabel('milk: 1,500')).toBeInViewport();
});
