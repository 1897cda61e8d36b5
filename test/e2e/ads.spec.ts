import { expect, test } from '@/test/support/editorBrowserTest';

async function openNoteWithoutKeyboard(editor) {
  await editor.openNewNote('100');
  await editor.pressButtons('Hide keyboard');
}

async function getBottomEdge(locator) {
  const { y, height } = await locator.boundingBox();
  return y + height;
}

test('places a full-width banner below the footer', async ({ page, editor, viewport }) => {
  await openNoteWithoutKeyboard(editor);
  const banner = await page.getByRole('link', { name: /^Ad: / }).boundingBox();
  expect(banner.width).toBe(viewport.width);
  expect(banner.y).toBeGreaterThan(await getBottomEdge(editor.getTotal('100')));
});

test('leaves no space below the footer when the request hangs', async ({
  openApp,
  editor,
  viewport,
}) => {
  await openApp('/?banner=hang');
  await openNoteWithoutKeyboard(editor);
  await expect.poll(() => getBottomEdge(editor.getTotal('100'))).toBe(viewport.height);
});

test('keeps a purchase across a reload', async ({ page, openApp }) => {
  await openApp('/settings');
  await page.getByRole('button', { name: 'Remove ads' }).tap();
  await page.getByText('Ads removed').waitFor();
  await page.reload();
  await expect(page.getByText('Ads removed')).toBeVisible();
});
