import { atom, useSetAtom } from 'jotai';
import { signOut } from '../core/session/sign-in';
import { accountAtom } from './account';
import { updatePreferencesAtom } from './preferences';

export const isSigningOutAtom = atom(false);

export const signOutAtom = atom(null, async (get, set) => {
  const account = get(accountAtom);
  if (!account) return;
  // The account's screens unmount first, because its profile and store are about to go.
  set(isSigningOutAtom, true);
  set(accountAtom, null);
  try {
    await signOut(account);
    await set(updatePreferencesAtom, account.device.secrets, { biometricUnlock: false });
  } finally {
    // The store stays open if erasing it failed, as on a full disk. The data and the session are then still there.
    if (account.store.isOpen()) set(accountAtom, account);
    set(isSigningOutAtom, false);
  }
});

export const useSignOut = (): (() => Promise<void>) => useSetAtom(signOutAtom);
