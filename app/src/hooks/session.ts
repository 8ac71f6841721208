import { atom, useSetAtom } from 'jotai';
import type { Device } from '../core/device';
import type { Account } from '../core/session/account';
import { readFact } from '../core/session/facts';
import { resumeAccount, signIn, type Credentials, type SignInFailure } from '../core/session/sign-in';
import { accountAtom } from './account';
import { chosenCustomerAtom } from './active-customer';
import { usePlatform } from './platform';
import { preferencesAtom, updatePreferencesAtom } from './preferences';
import { isPresentingAtom } from './presentation-mode';

/** True from launch until the biometric check or a password sign-in succeeds. */
export const isLockedAtom = atom(false);

const activateAccountAtom = atom(null, async (_get, set, account: Account) => {
  set(chosenCustomerAtom, await account.store.read((db) => readFact(db, 'activeCustomer')));
  set(isPresentingAtom, (await account.store.read((db) => readFact(db, 'isPresenting'))) ?? false);
  set(accountAtom, account);
});

export const resumeSessionAtom = atom(null, async (get, set, device: Device) => {
  const account = get(accountAtom) ?? (await resumeAccount(device));
  if (!account) return;
  set(isLockedAtom, get(preferencesAtom).biometricUnlock);
  await set(activateAccountAtom, account);
});

const signInAtom = atom(null, async (get, set, device: Device, credentials: Credentials) => {
  const result = await signIn(device, credentials, get(accountAtom) ?? undefined);
  if (!result.ok) return result.why;
  const { account } = result;
  await set(updatePreferencesAtom, device.secrets, { lastServerUrl: account.serverUrl, lastEmail: account.email });
  // A renewed session has no other trigger for uploading what was queued while it was expired.
  if (account === get(accountAtom)) void account.sync();
  await set(activateAccountAtom, account);
  set(isLockedAtom, false);
  return null;
});

/** The returned function resolves to null on success. */
export function useSignIn(): (credentials: Credentials) => Promise<SignInFailure | null> {
  const { device } = usePlatform();
  const dispatchSignIn = useSetAtom(signInAtom);
  return (credentials) => dispatchSignIn(device, credentials);
}
