import { z } from 'zod';
import { languages } from '../../i18n/texts';
import type { Secrets } from '../device';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  /** Null follows the device. */
  language: z.enum(languages).nullable().default(null),
  biometricUnlock: z.boolean().default(false),
  lastServerUrl: z.string().default(''),
  lastEmail: z.string().default(''),
});

/** Settings of the device, which are needed before any account is open. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const defaultPreferences: Preferences = preferencesSchema.parse({});

export async function loadPreferences(secrets: Secrets): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await secrets.get(STORAGE_KEY)) ?? '{}'));
}

export function savePreferences(secrets: Secrets, preferences: Preferences): Promise<void> {
  return secrets.set(STORAGE_KEY, JSON.stringify(preferences));
}
