import { proxy, wrap } from 'comlink';
import type { SqlConnection } from '../../core/device';
import type { SqliteWorker } from './sqlite-worker';

const WORKER_URL = '/vendor/sqlite-worker.js';

function startWorker() {
  const worker = new Worker(WORKER_URL, { type: 'module' });
  const failure = new Promise<never>((_resolve, reject) => {
    worker.addEventListener('error', () => reject(new Error(`Failed to start ${WORKER_URL}`)));
  });
  return { remote: wrap<SqliteWorker>(worker), failure, terminate: () => worker.terminate() };
}

let sqliteWorker = startWorker();
let isRetry = false;

export async function acquireStorage(onBlocked: () => void): Promise<void> {
  if (!isSecureContext) throw new Error('Browser storage requires HTTPS or localhost');
  // After a failed start, the worker either did not load or still holds the lock.
  if (isRetry) {
    sqliteWorker.terminate();
    sqliteWorker = startWorker();
  }
  isRetry = true;
  await Promise.race([sqliteWorker.remote.acquireLock(proxy(onBlocked)), sqliteWorker.failure]);
}

export async function openDatabase(name: string): Promise<SqlConnection> {
  // Asks the browser not to evict unsent orders when the disk fills. Not awaited, because Firefox prompts the user.
  void navigator.storage.persist();
  const connection = await sqliteWorker.remote.openDatabase(name);
  return { execute: (sql, params) => connection.execute(sql, params), close: () => connection.close() };
}
