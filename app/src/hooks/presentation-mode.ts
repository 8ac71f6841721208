import { atom, useAtomValue, useSetAtom } from 'jotai';
import { writeFact } from '../core/session/facts';
import { useAccount } from './account';

/** The shell loads it from the `isPresenting` fact before it renders any screen of an account. */
export const isPresentingAtom = atom(false);

/** While true, the buyer holds the device: only the active customer's catalog and prices may be shown. */
export const useIsPresenting = (): boolean => useAtomValue(isPresentingAtom);

export function useSetPresenting(): (isPresenting: boolean) => Promise<void> {
  const { store } = useAccount();
  const setAtom = useSetAtom(isPresentingAtom);
  return async (isPresenting) => {
    // Persisted first, so that a reload cannot leave the mode.
    await store.write((db) => writeFact(db, 'isPresenting', isPresenting || null));
    setAtom(isPresenting);
  };
}
