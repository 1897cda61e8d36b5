import { screen } from '@testing-library/react-native';

import { openNoteAndEndEditing, queryBanner } from '@/test/support/adActions';
import { pressButton, renderApp, restartApp } from '@/test/support/renderApp';
import { openTab } from '@/test/support/tabActions';

async function isBannerShownInEditor() {
  await openTab('Notes');
  await openNoteAndEndEditing();
  const isShown = queryBanner() !== null;
  await pressButton('Back');
  return isShown;
}

async function pressSettingsRow(name) {
  await openTab('Settings');
  await pressButton(name);
}

describe('11. Ad removal purchase', () => {
  it('removes the banner after the purchase', async () => {
    await renderApp();
    expect(await isBannerShownInEditor()).toBe(true);
    await pressSettingsRow(/Remove ads/);
    expect(await isBannerShownInEditor()).toBe(false);
  });

  it('restores the purchase after a reinstall with no second charge', async () => {
    const { billing } = await renderApp();
    await pressSettingsRow(/Remove ads/);

    billing.setState({ device: 'reinstalled' });
    await restartApp({ billing });
    expect(await isBannerShownInEditor()).toBe(true);

    await pressSettingsRow(/Restore purchase/);
    expect(screen.getByText('Ads removed')).toBeOnTheScreen();
    expect(await isBannerShownInEditor()).toBe(false);
    expect(billing.getState().chargeCount).toBe(1);
  });

  it('gives a buyer no ad request or tracking prompt before the store answers', async () => {
    const services = await renderApp();
    await pressSettingsRow(/Remove ads/);

    services.billing.setState({ connection: 'hang' });
    await restartApp(services);
    await openNoteAndEndEditing();
    expect(services.ads.getState()).toMatchObject({ requests: [], promptCount: 0 });
  });
});
