import { DEFAULT_APP_SETTINGS } from '@/lib/storage/settingsSchema';
import { createFakeStorage } from '@/test/support/fakeStorage';
import { launchStores, relaunchStores } from '@/test/support/storeDriver';

it('keeps changed settings across a restart', async () => {
  const app = await launchStores();
  app.settings.updateSettings({ taxRate: '0.05' });
  app.settings.updateSettings({ hapticsEnabled: false });

  expect((await relaunchStores(app)).settings.settings).toEqual({
    ...DEFAULT_APP_SETTINGS,
    taxRate: '0.05',
    hapticsEnabled: false,
  });
});

it('falls back to the default for an invalid field only', async () => {
  const storage = createFakeStorage([['kazunote:settings', '{"taxRate":"1.5","decimals":0}']]);

  expect((await launchStores(storage)).settings.settings).toMatchObject({
    taxRate: '0.1',
    decimals: 0,
  });
});

it('falls back to all defaults when the record is not JSON', async () => {
  const storage = createFakeStorage([['kazunote:settings', '{"taxRa']]);

  expect((await launchStores(storage)).settings.settings).toEqual(DEFAULT_APP_SETTINGS);
});

it('does not overwrite stored settings with defaults after a failed load', async () => {
  const storage = createFakeStorage([['kazunote:settings', '{"taxRate":"0.05"}']]);
  storage.readFailureCount = Infinity;
  const app = await launchStores(storage);
  storage.readFailureCount = 0;

  app.settings.updateSettings({ theme: 'dark' });

  expect((await relaunchStores(app)).settings.settings).toMatchObject({
    taxRate: '0.05',
    theme: 'dark',
  });
});

it('throws on a rate above 100%', async () => {
  const app = await launchStores();

  expect(() => app.settings.updateSettings({ taxRate: '1.01' })).toThrow('taxRate');
});
