import { proxy, wrap } from 'comlink';
import type { SqlConnection } from '../../core/device';
import type { SqliteWorker } from './sqlite-worker';

const WORKER_URL = '/vendor/sqlite-worker.js';

const worker = new Worker(WORKER_URL, { type: 'module' });
const sqliteWorker = wrap<SqliteWorker>(worker);
const workerFailure = new Promise<never>((_resolve, reject) => {
  worker.addEventListener('error', () => reject(new Error(`Failed to start ${WORKER_URL}`)));
});

export async function acquireStorage(onBlocked: () => void): Promise<void> {
  if (!isSecureContext) throw new Error('Browser storage requires HTTPS or localhost');
  await Promise.race([sqliteWorker.acquireLock(proxy(onBlocked)), workerFailure]);
}

export async function openDatabase(name: string): Promise<SqlConnection> {
  // Asks the browser not to evict unsent orders when the disk fills. Not awaited, because Firefox prompts the user.
  void navigator.storage.persist();
  const connection = await sqliteWorker.openDatabase(name);
  return { execute: (sql, params) => connection.execute(sql, params), close: () => connection.close() };
}
