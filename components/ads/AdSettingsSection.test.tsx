import { act, screen } from '@testing-library/react-native';

import { createFakeAdService } from '@/dev/fakeAdService';
import { createFakeBillingService } from '@/dev/fakeBillingService';
import { changeAppState } from '@/test/support/appState';
import { pressButton, renderApp } from '@/test/support/renderApp';
import { openTab } from '@/test/support/tabActions';

async function openSettings(overrides) {
  const services = await renderApp(overrides);
  await openTab('Settings');
  return services;
}

function getRow(name) {
  return screen.getByRole('button', { name });
}

describe('Remove ads', () => {
  it('shows the price from the store', async () => {
    await openSettings();
    expect(getRow(/Remove ads/)).toHaveTextContent(/Pay once\. No subscription\.¥480/);
  });

  it('shows that the price is loading', async () => {
    await openSettings({ billing: createFakeBillingService({ connection: 'hang' }) });
    expect(getRow(/Checking the price/)).toBeBusy();
  });

  it('retries the price, and does not buy, after the store was unavailable', async () => {
    const billing = createFakeBillingService({ connection: 'offline' });
    await openSettings({ billing });
    billing.setState({ connection: 'online' });
    await pressButton(/Can’t reach the store/);
    expect(getRow(/Remove ads/)).toHaveTextContent(/¥480/);
  });

  it.each([
    ['hang', /Waiting for the store/],
    ['pending', /Payment pending/],
    ['cancelled', /You weren’t charged/],
    ['refused', /The store declined the purchase/],
    ['purchased', /Ads removed/],
  ])('describes the payment outcome %s', async (payment, expectedText) => {
    await openSettings({ billing: createFakeBillingService({ payment }) });
    await pressButton(/Remove ads/);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('disables both store actions during a purchase', async () => {
    await openSettings({ billing: createFakeBillingService({ payment: 'hang' }) });
    await pressButton(/Remove ads/);
    expect(getRow(/Remove ads/)).toBeDisabled();
    expect(getRow(/Restore purchase/)).toBeDisabled();
  });

  it('applies a pending payment that completes later', async () => {
    const billing = createFakeBillingService({ payment: 'pending' });
    await openSettings({ billing });
    await pressButton(/Remove ads/);
    await act(async () => billing.setState({ account: 'purchased' }));
    expect(screen.getByText('Ads removed')).toBeOnTheScreen();
  });

  it('applies a purchase that the store reports on return to the foreground', async () => {
    const billing = createFakeBillingService({ account: 'purchased', connection: 'offline' });
    await openSettings({ billing });
    billing.setState({ connection: 'online' });
    await changeAppState('active');
    expect(screen.getByText('Ads removed')).toBeOnTheScreen();
  });

  it('reports a purchase that could not be cached', async () => {
    const { storage } = await openSettings();
    storage.writeFailureCount = Infinity;
    await pressButton(/Remove ads/);
    expect(screen.getByText(/Couldn’t save your purchase status/)).toBeOnTheScreen();
  });
});

describe('Restore purchase', () => {
  it.each([
    ['hang', /Looking for your purchase/],
    ['online', /Nothing to restore/],
    ['offline', /Couldn’t restore/],
  ])('describes a restore with the store connection %s', async (connection, expectedText) => {
    await openSettings({ billing: createFakeBillingService({ connection }) });
    await pressButton(/Restore purchase/);
    expect(getRow(/Restore purchase/)).toHaveTextContent(expectedText);
  });
});

describe('Tracking', () => {
  it('shows the status without prompting', async () => {
    await openSettings();
    expect(getRow(/Tracking/)).toHaveTextContent(/Not asked yet/);
  });

  it('opens the system settings', async () => {
    const { ads } = await openSettings();
    jest.spyOn(ads, 'openTrackingSettings');
    await pressButton(/Tracking/);
    expect(ads.openTrackingSettings).toHaveBeenCalledTimes(1);
  });

  it('refreshes on return from the system settings', async () => {
    const { ads } = await openSettings({ ads: createFakeAdService({ tracking: 'authorized' }) });
    ads.setState({ tracking: 'denied' });
    await changeAppState('active');
    expect(getRow(/Tracking/)).toHaveTextContent(/Not allowed/);
  });
});

it('sells nothing in a build without an ad endpoint', async () => {
  await openSettings({ ads: null });
  expect(screen.getByText('This version of Kazunote has no ads.')).toBeOnTheScreen();
  expect(screen.queryByText(/Remove ads|Restore purchase|Tracking/)).toBeNull();
});
