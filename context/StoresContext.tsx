import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CalculationSettings } from '@/lib/engine';
import type { Stores } from '@/lib/stores/createStores';
import type { NoteState } from '@/lib/stores/noteState';
import { selectCalculationSettings, type SettingsState } from '@/lib/stores/settingsStore';
import type { StorageFailureState } from '@/lib/stores/storageFailureStore';
import type { TemplateState } from '@/lib/stores/templateStore';

import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

// A selector must return a stable value: derive lists with useMemo, outside the selector.

export function useNoteStore<Value>(selector: (state: NoteState) => Value): Value {
  return useStore(useStores().notes, selector);
}

export function useTemplateStore<Value>(selector: (state: TemplateState) => Value): Value {
  return useStore(useStores().templates, selector);
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settings, selector);
}

export function useStorageFailureStore<Value>(
  selector: (state: StorageFailureState) => Value,
): Value {
  return useStore(useStores().storageFailures, selector);
}

/** Returns the same object until one of its five fields changes. */
export function useCalculationSettings(): CalculationSettings {
  return useSettingsStore(useShallow(selectCalculationSettings));
}
