import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand/vanilla';

import type { FakeAdService } from './fakeAdService';
import type { FakeBillingService } from './fakeBillingService';
import { launchParameters } from './launchParameters';

/** One selectable field of a fake. `field` is also its URL parameter in a browser. */
export type OutcomeControl = {
  field: string;
  title: string;
  options: string[];
  getValue(): string;
  setValue(option: string): void;
  subscribe(listener: () => void): () => void;
};

function createControl<State, Field extends keyof State & string>(
  fake: StoreApi<State>,
  field: Field,
  title: string,
  options: (State[Field] & string)[],
): OutcomeControl {
  return {
    field,
    title,
    options,
    getValue: () => String(fake.getState()[field]),
    setValue(value) {
      if (!options.some((option) => option === value)) {
        throw new Error(`${field} must be one of ${options.join(', ')}; received "${value}".`);
      }
      fake.setState((state) => ({ ...state, [field]: value }));
    },
    subscribe: fake.subscribe,
  };
}

export function createOutcomeControls(
  ads: FakeAdService,
  billing: FakeBillingService,
): OutcomeControl[] {
  return [
    createControl(ads, 'endpoint', 'Ad endpoint (after a reload)', ['set', 'unset']),
    createControl(ads, 'banner', 'Banner request', ['loaded', 'failed', 'hang']),
    createControl(ads, 'tracking', 'Tracking status', [
      'notDetermined',
      'authorized',
      'denied',
      'restricted',
    ]),
    createControl(ads, 'promptAnswer', 'Answer to the tracking prompt', ['authorized', 'denied']),
    createControl(billing, 'connection', 'Store connection', ['online', 'offline', 'hang']),
    createControl(billing, 'payment', 'Payment sheet', [
      'purchased',
      'pending',
      'cancelled',
      'refused',
      'hang',
    ]),
    createControl(billing, 'device', 'Store cache on this device', ['synced', 'reinstalled']),
    createControl(billing, 'account', 'Store account', ['notOwned', 'pending', 'purchased']),
  ];
}

/**
 * Applies each outcome from its URL parameter or its last stored value, and stores later changes.
 * A purchase thereby survives a reload, as it does with a real store account.
 */
export async function restoreOutcomes(
  ads: FakeAdService,
  billing: FakeBillingService,
): Promise<void> {
  for (const control of createOutcomeControls(ads, billing)) {
    const storageKey = `dev:${control.field}`;
    const value = launchParameters.get(control.field) ?? (await AsyncStorage.getItem(storageKey));
    control.subscribe(() => void AsyncStorage.setItem(storageKey, control.getValue()));
    if (value !== null) control.setValue(value);
  }
}
