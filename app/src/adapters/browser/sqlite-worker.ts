// Entry point of the database worker. Metro cannot bundle sqlite-wasm, so scripts/write-vendor-files.ts does.
import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import { createConnection, type PreparedStatement } from '../../core/db/create-connection';
import type { SqlValue } from '../../core/device';

/** After a reload, the previous page's worker keeps its lock for a moment. That must not be reported as another tab. */
const BLOCKED_DELAY_MS = 1000;
const POOL_RETRY_COUNT = 20;
const POOL_RETRY_DELAY_MS = 100;
/** A database, its write-ahead log and SQLite's temporary files. */
const FILES_PER_DATABASE = 4;
const PAGE_BYTES = 65_536;

// The other OPFS backends need cross-origin isolation, and log a warning without it.
Object.assign(globalThis, { sqlite3ApiConfig: { disable: { vfs: { opfs: true, 'opfs-wl': true } } } });
const sqliteModule = initSqlite();
let installedPool: Promise<SAHPoolUtil> | undefined;

/** The lock is held until the worker ends. */
function acquireLock(onBlocked: () => void): Promise<void> {
  const timer = setTimeout(() => onBlocked(), BLOCKED_DELAY_MS);
  return new Promise<void>((resolve, reject) => {
    navigator.locks.request('database', () => new Promise(() => resolve())).catch(reject);
  }).finally(() => clearTimeout(timer));
}

/** Retries, because a browser may release an ended worker's lock before its file handles. */
async function installPool(retryCount = POOL_RETRY_COUNT): Promise<SAHPoolUtil> {
  const sqlite = await sqliteModule;
  // Without preserveOnInitFailure, a failed attempt deletes every database.
  const options = { preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true, verbosity: 0 };
  try {
    return await sqlite.installOpfsSAHPoolVfs(options);
  } catch (error) {
    if (retryCount === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, POOL_RETRY_DELAY_MS));
    return installPool(retryCount - 1);
  }
}

function prepareStatement(database: Database, sql: string): PreparedStatement {
  const statement = database.prepare(sql);
  return {
    execute(params) {
      if (params.length > 0) statement.bind(params);
      const rows: SqlValue[][] = [];
      while (statement.step()) rows.push(statement.get([]) as SqlValue[]);
      statement.reset().clearBindings();
      return rows;
    },
    finalize: () => void statement.finalize(),
  };
}

async function openDatabase(name: string) {
  const pool = await (installedPool ??= installPool());
  await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
  const database = new pool.OpfsSAHPoolDb(`/${name}.db`);
  // Each file write costs Chromium a message to another process, whatever its size. This applies only to a new file.
  database.exec(`pragma page_size = ${PAGE_BYTES}`);
  // This backend has no shared memory, so its write-ahead log needs exclusive locking.
  database.exec('pragma locking_mode = exclusive; pragma journal_mode = wal');
  return proxy(createConnection({ prepare: (sql) => prepareStatement(database, sql), close: () => database.close() }));
}

const sqliteWorker = { acquireLock, openDatabase };
export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
