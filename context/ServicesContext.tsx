import { type ComponentType, createContext, type RefAttributes } from 'react';
import type { Appearance, TextInput, TextInputProps } from 'react-native';

import type { AdService } from '@/lib/ads/AdService';
import type { BillingService } from '@/lib/billing/BillingService';
import type { SharingService } from '@/lib/sharing/SharingService';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

import { useRequiredContext } from './useRequiredContext';

/** Everything that differs between the production entry, the dev entry and tests. */
export type Services = {
  storage: KeyValueStorage;
  /** Null in a build without an ad endpoint. */
  ads: AdService | null;
  billing: BillingService;
  sharing: SharingService;
  setNativeColorScheme: typeof Appearance.setColorScheme;
  /** A TextInput that takes its text as nested Text children. */
  NoteTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
