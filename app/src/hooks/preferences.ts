import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { Secrets } from '../core/device';
import { defaultPreferences, savePreferences, type Preferences } from '../core/session/preferences';
import { usePlatform } from './platform';

export const preferencesAtom = atom(defaultPreferences);

export const updatePreferencesAtom = atom(null, async (get, set, secrets: Secrets, changes: Partial<Preferences>) => {
  const preferences = { ...get(preferencesAtom), ...changes };
  await savePreferences(secrets, preferences);
  set(preferencesAtom, preferences);
});

export const usePreferences = (): Preferences => useAtomValue(preferencesAtom);

export function useUpdatePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const { device } = usePlatform();
  const updatePreferences = useSetAtom(updatePreferencesAtom);
  return (changes) => updatePreferences(device.secrets, changes);
}
