import { z } from 'zod';

import { checkFormatVersion } from './formatVersion';
import type { KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';
import {
  DEFAULT_APP_SETTINGS,
  SETTING_NAMES,
  settingsSchema,
  type Settings,
} from './settingsSchema';
import { STORAGE_KEYS } from './storageKeys';

/** Each missing or invalid field falls back to its own default. Rejects when the read fails. */
export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  await checkFormatVersion(storage);
  const fields = parseJson(await storage.getItem(STORAGE_KEYS.settings), z.looseObject({}));
  const entries = SETTING_NAMES.map((name) => [
    name,
    settingsSchema.shape[name].safeParse(fields?.[name]).data ?? DEFAULT_APP_SETTINGS[name],
  ]);
  return settingsSchema.parse(Object.fromEntries(entries));
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(STORAGE_KEYS.settings, JSON.stringify(settings));
}
