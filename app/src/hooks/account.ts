import type { Day } from '@aco/domain/days';
import type { Profile } from '@aco/domain/protocol/auth';
import { atom, useAtomValue } from 'jotai';
import { useSyncExternalStore } from 'react';
import type { Account } from '../core/session/account';
import type { SyncStatus } from '../core/sync/status';

export const accountAtom = atom<Account | null>(null);

export function useAccount(): Account {
  const account = useAtomValue(accountAtom);
  if (!account) throw new Error('Nobody is signed in');
  return account;
}

/** One value from the sync status. The component renders again only when that value changes. */
export function useStatus<T>(select: (status: SyncStatus) => T): T {
  const { status } = useAccount();
  return useSyncExternalStore(status.subscribe, () => select(status.get()));
}

/** For screens shown after the first download. */
export const useProfile = (): Profile => useStatus(useAccount().profile);

// These two follow the clock: the status changes at every sync attempt, offline too, which is at least once a minute.
export const useToday = (): Day => useStatus(useAccount().today);
export const useReadOnly = (): boolean => useStatus(useAccount().isReadOnly);

const subscribeToNothing = () => () => undefined;

/** Null while nobody is signed in, and until the first download is complete. */
export function useOptionalProfile(): Profile | null {
  const status = useAtomValue(accountAtom)?.status;
  return useSyncExternalStore(status?.subscribe ?? subscribeToNothing, () => status?.get().profile ?? null);
}
