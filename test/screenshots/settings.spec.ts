import { test } from '@/test/support/browserTest';

async function pickBackup(page, t, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('data.restore.title') }).tap();
  await (await fileChooser).setFiles(file);
}

test('sections', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/settings');
  await captureScreen('settings');
  for (const section of ['appearance', 'about']) {
    const heading = page.getByRole('heading', { name: t(`settings.sections.${section}`) });
    await heading.evaluate((element) => element.scrollIntoView());
    await captureScreen(`settings-${section}`);
  }
});

test('choices and the rate dialog', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/settings');
  for (const choice of ['rounding', 'decimals', 'theme', 'language']) {
    await page.getByRole('button', { name: t(`settings.${choice}`) }).tap();
    await captureScreen(`settings-${choice}`);
    await page.getByRole('radio', { checked: true }).tap();
  }
  await page.getByRole('button', { name: t('settings.taxRate') }).tap();
  await page.getByRole('textbox').fill('120');
  await captureScreen('settings-rate-error');
});

test('restore', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/settings?samples');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('data.backup.description') }).tap();
  const backupPath = await (await download).path();

  await pickBackup(page, t, backupPath);
  await captureScreen('restore-no-change');

  await page.evaluate(() => localStorage.clear());
  await openApp('/settings');
  await pickBackup(page, t, backupPath);
  await captureScreen('restore-preview');
  await page.getByRole('button', { name: t('common.cancel') }).tap();

  await pickBackup(page, t, 'package.json');
  await captureScreen('restore-refused');
});
