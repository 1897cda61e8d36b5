import { buildNumberedLines } from '@/test/support/buildNumberedLines';
import { expect, test } from '@/test/support/editorBrowserTest';

const VIEWPORT = { width: 375, height: 667 };
const SYSTEM_KEYBOARD_HEIGHT = 260;

test.use({ viewport: VIEWPORT });

test('keeps the caret’s line and the total visible above the keypad', async ({ page, editor }) => {
  await editor.openNewNote(buildNumberedLines(40));
  await editor.pressButtons('Show number pad', 'New line', '5', 'New line', '7');
  await expect(editor.getTotal('832')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('line-row').last()).toBeInViewport({ ratio: 1 });
});

// A browser has no system keyboard, so the viewport shrinks by its height instead.
test('keeps the caret’s line and the total visible above the keyboard', async ({
  page,
  editor,
}) => {
  await editor.openNewNote(buildNumberedLines(40));
  await expect(editor.results.nth(39)).toBeInViewport();
  await page.setViewportSize({ ...VIEWPORT, height: VIEWPORT.height - SYSTEM_KEYBOARD_HEIGHT });
  await expect(editor.getTotal('820')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('line-row').last()).toBeInViewport({ ratio: 1 });
});

test('edits the tapped line without scrolling to the end of the note', async ({ page, editor }) => {
  await editor.openNewNote(buildNumberedLines(40));
  await editor.pressButtons('Show number pad', 'Back', /^milk 1,/);
  await editor.input.tap({ position: { x: 200, y: 11.5 * 32 } });
  await editor.pressButtons('00');
  await expect(page.getByLabel('milk: 1,200')).toBeInViewport({ ratio: 1 });
});
