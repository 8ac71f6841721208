import pLimit from 'p-limit';
import type { Store } from '../db/store';
import type { Device } from '../device';
import type { Api } from '../session/api';
import { readFact, writeFact } from '../session/facts';
import { getTrouble, type Trouble } from '../session/http';
import { countOutbox } from './outbox';
import { pullChanges } from './pull';
import { readSavedStatus, type LiveStatus } from './status';
import { uploadOutbox } from './upload';

/** Runs never overlap, and all who ask during one run share the next. */
function oneAtATime<T>(run: () => Promise<T>): () => Promise<T> {
  const inTurn = pLimit(1);
  let next: Promise<T> | null = null;
  return () =>
    (next ??= inTurn(() => {
      next = null;
      return run();
    }));
}

/** Creates the function that uploads the outbox and pulls. It never throws: failures are reported in `status`. */
export function createSync(device: Device, store: Store, api: Api, status: LiveStatus): () => Promise<void> {
  // Separate queues, so that a new order does not wait for a long download.
  const runUpload = oneAtATime(async () =>
    uploadOutbox(store, api, (await store.read((db) => readFact(db, 'epoch'))) ?? ''),
  );
  const runPull = oneAtATime(() =>
    pullChanges(store, api, { now: () => device.now(), onProgress: (progress) => status.update({ progress }) }),
  );

  async function uploadAndPull(): Promise<Trouble | null> {
    if (!(await device.network.isOnline())) return 'offline';
    // Entries that have failed may each time out again, and price updates should not wait for that.
    // A pull that cannot be stored, as on a full disk, must not block the upload; the second one reports it.
    if ((await store.read(countOutbox)).failing > 0) await Promise.allSettled([runPull()]);

    const uploadFailure = await runUpload();
    if (uploadFailure) return uploadFailure;
    const pullResult = await runPull();
    if (!pullResult.ok) return getTrouble(pullResult.why);
    return pullResult.value.restored ? uploadAndPull() : null;
  }

  let activeSyncCount = 0;
  return async () => {
    activeSyncCount += 1;
    status.update({ syncing: true });
    try {
      const failure = await uploadAndPull();
      if (failure === 'signed-out') await store.write((db) => writeFact(db, 'sessionSeenAt', 0));
      status.update({ ...(await store.read(readSavedStatus)), trouble: failure });
    } catch (error) {
      // Network failures are returned as answers, so this is a storage error. One is expected after a sign-out.
      if (store.isOpen()) device.reportFault(error);
      status.update({ trouble: 'storage-failed' });
    } finally {
      activeSyncCount -= 1;
      status.update({ syncing: activeSyncCount > 0 });
    }
  };
}
