import { test as base } from './browserTest';

export { expect } from './browserTest';

const LONG_PRESS_DURATION_MS = 800;

function createEditorPage(page, openApp, t) {
  const input = page.getByLabel(t('editor.input.label'));
  const getButton = (name) => page.getByRole('button', { name, exact: true });

  async function pressButtons(...names) {
    for (const name of names) await getButton(name).tap();
  }

  /** Pastes over the whole text. Playwright's `fill` is too slow for a long one. */
  async function pasteText(text) {
    await input.evaluate((textarea, pastedText) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', pastedText);
      textarea.select();
      textarea.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    }, text);
  }

  return {
    input,
    results: page.getByTestId('line-result'),
    textArea: page.getByTestId('text-area'),
    getTotal: (total) => page.getByLabel(t('editor.footer.totalLabel', { total }), { exact: true }),
    getButton,
    pressButtons,
    pasteText,
    waitUntilStored: (text) =>
      page.waitForFunction(
        (expected) => Object.values(localStorage).join().includes(expected),
        text,
      ),
    longPress: (locator) => locator.click({ delay: LONG_PRESS_DURATION_MS }),
    dismissSheet: () => getButton(t('common.close')).tap({ position: { x: 10, y: 10 } }),

    async openNewNote(text = '') {
      await openApp();
      await pressButtons(t('notes.newNote'), t('templates.blank'));
      await pasteText(text);
    },
  };
}

export const test = base.extend({
  editor: async ({ page, openApp, t }, provide) => {
    await provide(createEditorPage(page, openApp, t));
  },
});
