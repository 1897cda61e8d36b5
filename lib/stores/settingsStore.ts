import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalculationSettings } from '@/lib/engine';
import { readSettings, writeSettings } from '@/lib/storage/settingsRepository';
import { DEFAULT_APP_SETTINGS, settingsSchema, type Settings } from '@/lib/storage/settingsSchema';

import { createLoadAction, INITIAL_LOAD_STATE, type LoadState } from './loadState';
import type { Persistence } from './persistence';

export type SettingsState = LoadState & {
  settings: Settings;
  loadSettings(): Promise<void>;
  /** Throws when a value of `patch` does not match `settingsSchema`. */
  updateSettings(patch: Partial<Settings>): void;
};

export function selectCalculationSettings({ settings }: SettingsState): CalculationSettings {
  const { taxRate, reducedTaxRate, taxRounding, decimals, thousandsSeparator } = settings;
  return { taxRate, reducedTaxRate, taxRounding, decimals, thousandsSeparator };
}

export function createSettingsStore({ storage, writeQueue }: Persistence): StoreApi<SettingsState> {
  let unsavedPatch: Partial<Settings> | null = null;

  // Patches the stored value, so that defaults shown after a failed load never overwrite it.
  async function writeUnsavedPatch(): Promise<void> {
    const patch = unsavedPatch;
    await writeSettings(storage, { ...(await readSettings(storage)), ...patch });
    if (unsavedPatch === patch) unsavedPatch = null;
  }

  writeQueue.addSource(() => (unsavedPatch ? [writeUnsavedPatch] : []));

  return createStore<SettingsState>()((set, get) => ({
    ...INITIAL_LOAD_STATE,
    settings: DEFAULT_APP_SETTINGS,

    loadSettings: createLoadAction(set, async () => {
      const storedSettings = await readSettings(storage);
      set({ settings: { ...storedSettings, ...unsavedPatch } });
    }),

    updateSettings(patch) {
      const settings = settingsSchema.parse({ ...get().settings, ...patch });
      unsavedPatch = { ...unsavedPatch, ...patch };
      set({ settings });
      void writeQueue.flushWrites();
    },
  }));
}
