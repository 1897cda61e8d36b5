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
  let changes: Partial<Settings> = {};
  let writtenChanges = changes;

  // Patches the stored value, so that defaults shown after a failed load never overwrite it.
  async function writeChanges(): Promise<void> {
    const patch = changes;
    await writeSettings(storage, { ...(await readSettings(storage)), ...patch });
    writtenChanges = patch;
  }

  writeQueue.addSource(() => (changes === writtenChanges ? [] : [writeChanges]));

  return createStore<SettingsState>()((set, get) => ({
    ...INITIAL_LOAD_STATE,
    settings: DEFAULT_APP_SETTINGS,

    loadSettings: createLoadAction(set, async () => {
      const storedSettings = await readSettings(storage);
      set({ settings: { ...storedSettings, ...changes } });
    }),

    updateSettings(patch) {
      const settings = settingsSchema.parse({ ...get().settings, ...patch });
      changes = { ...changes, ...patch };
      set({ settings });
      void writeQueue.flushWrites();
    },
  }));
}
