import { act, renderHook } from '@testing-library/react-native';

import { launchStores } from '@/test/support/storeDriver';

import { StoresContext, useCalculationSettings } from './StoresContext';

async function renderCalculationSettings() {
  const app = await launchStores();
  const { result } = renderHook(useCalculationSettings, {
    wrapper: ({ children }) => <StoresContext value={app.stores}>{children}</StoresContext>,
  });
  return { result, updateSettings: (patch) => act(async () => app.settings.updateSettings(patch)) };
}

it('returns the new calculation settings after one of them changes', async () => {
  const { result, updateSettings } = await renderCalculationSettings();
  await updateSettings({ taxRate: '0.05' });

  expect(result.current.taxRate).toBe('0.05');
});

it('returns the same object after another setting changes', async () => {
  const { result, updateSettings } = await renderCalculationSettings();
  const initialSettings = result.current;
  await updateSettings({ theme: 'dark' });

  expect(result.current).toBe(initialSettings);
});
