import { test } from '@/test/support/browserTest';

test('empty tab and example notes', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/templates');
  await captureScreen('templates-empty');
  await page.getByRole('button', { name: t('guide.topics.exampleNotes') }).tap();
  await captureScreen('example-notes');
  await page.getByText(t('exampleNotes.budget.description')).tap();
  await captureScreen('example-note');
});

test('list, actions and name dialog', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/templates?samples');
  const name = new RegExp(t('templates.actions', { name: '.+' }));
  const actionsButton = page.getByRole('button', { name }).first();
  await actionsButton.waitFor();
  await captureScreen('templates-list');
  await actionsButton.tap();
  await captureScreen('template-actions');
  await page.getByRole('button', { name: t('templates.rename') }).tap();
  await captureScreen('template-rename');
  await page.getByRole('textbox').fill('');
  await page.getByRole('button', { name: t('common.save') }).tap();
  await captureScreen('template-name-error');
});
