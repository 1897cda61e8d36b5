import { test as base } from './browserTest';

export { expect } from './browserTest';

const LONG_PRESS_DURATION_MS = 800;

function createEditorPage(page, openApp, t) {
  const input = page.getByLabel(t('editor.input.label'));
  const getButton = (name) => page.getByRole('button', { name, exact: true });

  async function pressButtons(...names) {
    for (const name of names) await getButton(name).tap();
  }

  /** Replaces the text in one input event, as a paste does. `fill` takes minutes on a long text. */
  async function pasteText(text) {
    await input.evaluate((textarea, pastedText) => {
      textarea.setRangeText(pastedText, 0, textarea.value.length, 'end');
      textarea.dispatchEvent(new Event('input', { bubbles: true }));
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
