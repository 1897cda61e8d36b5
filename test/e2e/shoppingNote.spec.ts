import { expect, test } from '@/test/support/editorBrowserTest';

test('writes a shopping note, fixes an error, undoes, and splits the total', async ({
  page,
  editor,
}) => {
  await editor.openNewNote();

  await test.step('type labels on the keyboard and amounts on the keypad', async () => {
    await page.keyboard.type('Shopping\npacks = 3\nnatto ');
    await editor.pressButtons('Show number pad', '8', '8', 'Multiply', 'Insert packs', 'New line');
    await editor.pressButtons('1', '9', '8', '0', '+tax', 'New line', 'Show letter keyboard');
    await expect(editor.input).toBeFocused();
    await expect(editor.input).toHaveValue('Shopping\npacks = 3\nnatto 88×packs\n1980 +tax\n');
    await expect(editor.results).toHaveText(['3', '264', '2,178']);
  });

  await test.step('fix an error from its reason', async () => {
    await page.keyboard.type('bags 3 * (1 + 2\ntot');
    await editor.pressButtons('Insert total', /can’t be calculated/, /^Change to/);
    await expect(editor.results).toHaveText(['3', '264', '2,178', '9', '2,451']);
  });

  await test.step('undo a typing mistake', async () => {
    await expect(editor.input).toBeFocused();
    await page.keyboard.type('*10');
    await expect(editor.getTotal('2,532')).toBeVisible();
    await editor.pressButtons('Undo edit');
  });

  await test.step('split the total', async () => {
    await editor.getTotal('2,451').tap();
    await editor.pressButtons('More people');
    await expect(page.getByText('817.00', { exact: true })).toBeVisible();
  });
});
