import { expect, test } from '@/test/support/browserTest';

test('logs no warning or error through the tabs, the editor, a sheet, a dialog and a toast', async ({
  page,
  openApp,
}) => {
  const messages = [];
  page.on('pageerror', (error) => messages.push(error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) messages.push(message.text());
  });
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();

  await openApp();
  for (const name of ['Templates', 'Settings', 'Notes']) {
    await page.getByRole('tab', { name }).click();
  }
  await pressButton('New note');
  await pressButton('Blank');
  await page.getByLabel('Note text').fill('Lunch 1,200 × 3');
  await pressButton('Note menu');
  await pressButton('Delete');
  await pressButton('Delete');
  await pressButton('Undo');
  await expect(page.getByText('3,600')).toBeVisible();

  expect(messages).toEqual([]);
});
