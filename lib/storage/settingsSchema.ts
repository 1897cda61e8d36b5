import { z } from 'zod';

import { DEFAULT_CALCULATION_SETTINGS } from '@/lib/engine';

/** A decimal fraction from 0 to 1, without an exponent. */
const rateSchema = z.string().regex(/^(0(\.\d{1,100})?|1(\.0{1,100})?)$/);

export const settingsSchema = z.object({
  taxRate: rateSchema,
  reducedTaxRate: rateSchema,
  taxRounding: z.enum(['down', 'halfUp', 'up']),
  decimals: z.int().min(-1).max(10),
  thousandsSeparator: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'ja', 'en']),
  hapticsEnabled: z.boolean(),
  keyboardMode: z.enum(['system', 'keypad']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTING_NAMES = settingsSchema.keyof().options;

export const DEFAULT_APP_SETTINGS: Settings = {
  ...DEFAULT_CALCULATION_SETTINGS,
  theme: 'system',
  language: 'system',
  hapticsEnabled: true,
  keyboardMode: 'system',
};
