import { expect, test } from '@/test/support/editorBrowserTest';

test('continues an IME composition across a recalculation and an autosave', async ({
  page,
  editor,
}) => {
  await editor.openNewNote('228\n100');
  await page.keyboard.press('Control+Home');
  const session = await page.context().newCDPSession(page);
  const composeText = (text) =>
    session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });

  await composeText('ぎゅう');
  await editor.waitUntilStored('ぎゅう');
  await composeText('ぎゅうにゅう');
  await page.keyboard.insertText('牛乳');

  await expect(editor.input).toHaveValue('牛乳228\n100');
});
