import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { pruneDocumentsOnChange } from '../core/documents/document-cache';
import { startThumbnailPrefetch } from '../core/files/prefetch-thumbnails';
import { startBaseMapRefresh } from '../core/map/base-map';
import { keepInSync } from '../core/sync/keep-in-sync';
import { accountAtom } from '../hooks/account';

const backgroundTasks = [keepInSync, startThumbnailPrefetch, pruneDocumentsOnChange, startBaseMapRefresh];

/** Runs `backgroundTasks` for as long as an account is open. */
export function useBackgroundTasks(): void {
  const account = useAtomValue(accountAtom);
  useEffect(() => {
    if (!account) return;
    const stopFunctions = backgroundTasks.map((startTask) => startTask(account));
    return () => stopFunctions.forEach((stopTask) => stopTask());
  }, [account]);
}
