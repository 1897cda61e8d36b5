import { buildNumberedLines } from '@/test/support/buildNumberedLines';
import { test } from '@/test/support/editorBrowserTest';

test('note, result actions and menu', async ({ editor, openApp, captureScreen, t }) => {
  await openApp('/note/sample-note-0?samples');
  await editor.input.waitFor();
  await captureScreen('editor-note');
  await editor.results.getByText('?').tap();
  await captureScreen('editor-error');
  await editor.dismissSheet();
  await editor.longPress(editor.getButton(/10%/));
  await captureScreen('editor-result-actions');
  await editor.dismissSheet();
  await editor.pressButtons(t('editor.header.menu'));
  await captureScreen('editor-menu');
  await editor.pressButtons(t('editor.menu.saveAsTemplate'));
  await captureScreen('editor-save-as-template');
});

test('keypad and suggestions', async ({ editor, openApp, captureScreen, t }) => {
  await openApp('/note/sample-note-4?samples');
  await editor.input.focus();
  await editor.pressButtons(t('editor.keys.showKeypad'), t('editor.keys.newLine'));
  await editor.pressButtons(t('editor.keys.total'), t('editor.keys.divide'));
  await captureScreen('editor-keypad');
  await editor.longPress(editor.getButton(t('editor.taxPhrases.phrases.included')));
  await editor.results.last().tap();
  await captureScreen('editor-tax-phrases-and-toast');
});

test('blank note, fix and long results', async ({ editor, captureScreen }) => {
  await editor.openNewNote();
  await captureScreen('editor-blank');
  await editor.pasteText('1 kg\n500 g\n合計');
  await editor.results.getByText('?').tap();
  await captureScreen('editor-error-fix');
  await editor.dismissSheet();
  await editor.pasteText('100\n200\n合計 350\n1.2億 税込\n10^15 ÷ 7\n10^27 + 1\n5 km to mi');
  await captureScreen('editor-long-results');
});

test('bare number among marked prices', async ({ editor, captureScreen }) => {
  await editor.openNewNote('Fixing up the old Trek 520\nTyre $40\nTube $8\nChain $25\ntotal');
  await editor.results.getByText('?').tap();
  await captureScreen('editor-error-unmarked-number');
});

test('long note', async ({ page, editor, captureScreen }) => {
  await page.clock.install();
  await editor.openNewNote(buildNumberedLines(6000));
  await editor.getTotal('18,003,000').waitFor();
  await captureScreen('editor-pages');
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.keyboard.type('0');
  await captureScreen('editor-recalculating');
});

test('template and missing note', async ({ editor, openApp, captureScreen }) => {
  await openApp('/template/sample-template-0?samples');
  await editor.input.waitFor();
  await captureScreen('editor-template');
  await openApp('/note/missing');
  await captureScreen('editor-not-found');
});
