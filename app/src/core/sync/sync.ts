import pLimit from 'p-limit';
import type { Store } from '../db/store';
import type { Device } from '../device';
import type { Api } from '../session/api';
import { readFact, writeFact } from '../session/facts';
import type { Trouble } from '../session/http';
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

/** Makes the function that uploads the outbox and pulls. It never throws: the status says how it went. */
export function createSync(device: Device, store: Store, api: Api, status: LiveStatus): () => Promise<void> {
  // Two lanes, so that a new order does not wait for a long download.
  const upload = oneAtATime(async () =>
    uploadOutbox(store, api, (await store.read((db) => readFact(db, 'epoch'))) ?? ''),
  );
  const pull = oneAtATime(() =>
    pullChanges(store, api, { now: () => device.now(), onProgress: (progress) => status.update({ progress }) }),
  );

  async function exchange(): Promise<Trouble | null> {
    if (!(await device.network.isOnline())) return 'offline';
    // Entries that have failed may each run into their timeout again, and fresh prices should not wait for that.
    // A pull that cannot be stored, as on a full disk, must not block the upload; the second one reports it.
    if ((await store.read(countOutbox)).failing > 0) await Promise.allSettled([pull()]);

    const stopped = await upload();
    if (stopped) return stopped;
    const pulled = await pull();
    if (!pulled.ok) return pulled.why === 'refused' ? 'unreachable' : pulled.why;
    return pulled.value.restored ? exchange() : null;
  }

  let running = 0;
  return async () => {
    running += 1;
    status.update({ syncing: true });
    try {
      const trouble = await exchange();
      if (trouble === 'signed-out') await store.write((db) => writeFact(db, 'sessionSeenAt', 0));
      status.update({ ...(await store.read(readSavedStatus)), trouble });
    } catch (error) {
      // Network failures are returned as answers, so this is a storage error. One is expected after a sign-out.
      if (store.isOpen()) device.reportFault(error);
      status.update({ trouble: 'storage-failed' });
    } finally {
      running -= 1;
      status.update({ syncing: running > 0 });
    }
  };
}
