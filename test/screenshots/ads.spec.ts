import { expect, test } from '@/test/support/editorBrowserTest';

// Name, URL parameters of the dev entry, the row to tap, and the text that marks the state.
const SETTINGS_STATES = [
  ['price', 'tracking=denied', null, 'ads.purchase.idle'],
  ['price-loading', 'connection=hang', null, 'ads.purchase.loadingPrice'],
  ['store-unavailable', 'connection=offline', 'ads.restore.title', 'ads.restore.unavailable'],
  ['buying', 'payment=hang&tracking=authorized', 'ads.purchase.title', 'ads.purchase.buying'],
  ['pending', 'payment=pending', 'ads.purchase.title', 'ads.purchase.pending'],
  ['cancelled', 'payment=cancelled', 'ads.purchase.title', 'ads.purchase.cancelled'],
  ['refused', 'payment=refused', 'ads.purchase.title', 'ads.purchase.refused'],
  ['purchased', 'tracking=denied', 'ads.purchase.title', 'ads.purchased.title'],
  ['restoring', 'connection=hang', 'ads.restore.title', 'ads.restore.restoring'],
  ['nothing-to-restore', 'tracking=restricted', 'ads.restore.title', 'ads.restore.notOwned'],
  ['no-endpoint', 'endpoint=unset', null, 'ads.adFreeBuild.description'],
];

for (const [name, parameters, rowKey, expectedKey] of SETTINGS_STATES) {
  test(`ad settings: ${name}`, async ({ page, openApp, captureScreen, t }) => {
    await openApp(`/settings?${parameters}`);
    if (rowKey) await page.getByRole('button', { name: t(rowKey) }).tap();
    const stateText = page.getByText(t(expectedKey));
    await stateText.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect(stateText).toBeInViewport();
    await captureScreen(`ads-${name}`);
  });
}

test('banner', async ({ page, editor, captureScreen, t }) => {
  await editor.openNewNote('1,200 × 3\n5,000 − 20%');
  await editor.pressButtons(t('editor.header.done'));
  await expect(page.getByRole('link', { name: 'Example Coffee' })).toBeInViewport();
  await captureScreen('ads-banner');
});

test('developer controls', async ({ page, openApp, captureScreen }) => {
  await openApp('/settings');
  await page.mouse.click(200, 25, { delay: 800 });
  await expect(page.getByText('Developer controls')).toBeVisible();
  await captureScreen('ads-developer-controls');
});
