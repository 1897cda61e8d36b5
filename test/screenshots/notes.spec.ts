import { test } from '@/test/support/browserTest';
import { dragHorizontally } from '@/test/support/touchGestures';

function getCards(page) {
  return page.getByRole('button', { name: /, \d/ });
}

test('empty list', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await page.getByText(t('notes.emptyTitle')).waitFor();
  await captureScreen('notes-empty');
  await openApp('/recently-deleted');
  await captureScreen('deleted-empty');
  await openApp('/unknown');
  await captureScreen('not-found');
});

test('list, search and template picker', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/?samples');
  await getCards(page).first().waitFor();
  await captureScreen('notes-list');
  await page.getByRole('searchbox').fill('800');
  await captureScreen('notes-search');
  await page.getByRole('searchbox').fill('piano');
  await captureScreen('notes-no-match');
  await page.getByRole('button', { name: t('notes.newNote') }).tap();
  await captureScreen('template-picker');
});

test('pinning, deleting and Recently deleted', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/?samples');
  await dragHorizontally(getCards(page).nth(1), 125, () => captureScreen('notes-swipe-pin'));
  await captureScreen('notes-pinned');
  await dragHorizontally(getCards(page).first(), -125, () => captureScreen('notes-swipe-delete'));
  await captureScreen('notes-delete-dialog');
  await page.getByRole('button', { name: t('common.delete'), exact: true }).tap();
  await captureScreen('notes-undo-toast');

  await page.getByRole('tab', { name: t('settings.title') }).tap();
  await page.getByRole('button', { name: t('deletedNotes.title') }).tap();
  await captureScreen('deleted-list');
  await page.getByText(t('deletedNotes.remainingDays', { count: 30 })).tap();
  await captureScreen('deleted-note');
  await page.getByRole('button', { name: t('deletedNotes.purge') }).tap();
  await captureScreen('deleted-purge-dialog');
});

test('failed load', async ({ page, openApp, captureScreen, t }) => {
  await page.addInitScript(() => {
    Object.defineProperty(Storage.prototype, 'length', {
      get() {
        throw new Error('Simulated getAllKeys failure.');
      },
    });
  });
  await openApp();
  await page.getByText(t('notes.loadFailed')).waitFor();
  await captureScreen('notes-load-failure');
  await openApp('/note/sample-note-0');
  await captureScreen('editor-load-failure');
  await openApp('/new-note');
  await captureScreen('template-picker-load-failure');
});

test('pending load', async ({ page, openApp, captureScreen }) => {
  await openApp('/?samples');
  await page.waitForFunction(() => localStorage.getItem('kazunote:note:sample-note-0'));
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      return key.includes(':note:') ? new Promise(() => {}) : getItem.call(this, key);
    };
  });
  await openApp();
  await captureScreen('notes-loading');
  await openApp('/note/sample-note-0');
  await captureScreen('editor-loading');
});

test('failed write', async ({ page, openApp, captureScreen, t }) => {
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Simulated setItem failure.');
    };
  });
  await openApp('/?samples');
  await page.getByText(t('status.writeFailed')).waitFor();
  await captureScreen('notes-write-failure');
});

test('render error', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/?samples');
  await getCards(page).first().waitFor();
  await page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));
  await page.getByRole('searchbox').fill('a');
  await page.getByText(t('status.crashTitle')).waitFor();
  await captureScreen('crash');
});
