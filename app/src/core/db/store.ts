import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import type { SqlConnection, SqlValue, Unsubscribe } from '../device';

export type Db = SqliteRemoteDatabase;

/** Has the database to itself while it runs, so it must wait neither for the network nor for the store. */
export type Query<T> = (db: Db) => PromiseLike<T>;

export interface Store {
  read<T>(query: Query<T>): Promise<T>;
  /** One transaction: all of the change is kept, or none if it throws. Once it resolves, it survives a power cut. */
  write<T>(change: Query<T>): Promise<T>;
  /** Like `write`, for data that can be downloaded again: a power cut may roll the whole transaction back. */
  writeWithoutFlush<T>(change: Query<T>): Promise<T>;
  /** Call it inside a query. `listener` replaces any earlier one, and runs once after `IDLE_DELAY_MS` without a query. */
  onNextIdle(listener: () => void): void;
  /** Runs the query now, and again after each commit to a table that it read. */
  watch<T>(query: Query<T>, onResult: (result: T) => void, onError: (error: unknown) => void): Unsubscribe;
  isOpen(): boolean;
  /**
   * No other write can follow `finalChange`, and the rows that it deletes are erased from the file.
   * If it throws, the store stays open.
   */
  close(finalChange?: Query<void>): Promise<void>;
}

interface Watcher {
  /** Every word of the SQL that it last ran, which includes the names of its tables. */
  words: Set<string>;
  rerun(): void;
}

type Synchronous = 'full' | 'normal';

export const IDLE_DELAY_MS = 1000;

const writtenTable = /\b(?:into|update|delete\s+from|rename\s+to)\s+["`]?(?!set\b)(\w+)/gi;

export function createStore(connection: SqlConnection): Store {
  const limitConcurrency = pLimit(1);
  const watchers = new Set<Watcher>();
  let isOpen = true;
  let currentSynchronous: Synchronous | undefined;
  let idleListener: (() => void) | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let onStatement: ((sql: string) => void) | undefined;

  const db = drizzle(
    async (sql, params: SqlValue[], method) => {
      onStatement?.(sql);
      const rows = await connection.execute(sql, params);
      // For `get`, drizzle expects a single row instead of an array, and undefined for no row.
      return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
    },
    undefined,
    { casing: 'snake_case' },
  );

  const runExclusively = <T>(task: () => PromiseLike<T>, listener?: (sql: string) => void) =>
    limitConcurrency(async () => {
      clearTimeout(idleTimer);
      onStatement = listener;
      try {
        return await task();
      } finally {
        if (idleListener && isOpen) idleTimer = setTimeout(idleListener, IDLE_DELAY_MS);
      }
    });

  async function runTransaction<T>(change: Query<T>, synchronous: Synchronous): Promise<T> {
    if (synchronous !== currentSynchronous) await connection.execute(`pragma synchronous = ${synchronous}`, []);
    currentSynchronous = synchronous;
    await connection.execute('begin immediate', []);
    try {
      const result = await change(db);
      await connection.execute('commit', []);
      return result;
    } catch (error) {
      // After some errors, a full disk among them, SQLite has rolled back already and refuses to do so again.
      await connection.execute('rollback', []).catch(() => undefined);
      throw error;
    }
  }

  async function writeAndNotify<T>(change: Query<T>, synchronous: Synchronous): Promise<T> {
    const writtenTables = new Set<string>();
    const result = await runExclusively(
      () => runTransaction(change, synchronous),
      (sql) => [...sql.matchAll(writtenTable)].forEach(([, table = '']) => writtenTables.add(table)),
    );
    for (const watcher of watchers) if ([...writtenTables].some((table) => watcher.words.has(table))) watcher.rerun();
    return result;
  }

  return {
    read: (query) => runExclusively(() => query(db)),
    write: (change) => writeAndNotify(change, 'full'),
    writeWithoutFlush: (change) => writeAndNotify(change, 'normal'),

    onNextIdle(listener) {
      idleListener = () => {
        idleListener = undefined;
        listener();
      };
    },

    watch(query, onResult, onError) {
      const runQuery = async () => {
        if (!watchers.has(watcher)) return;
        const result = await query(db);
        if (watchers.has(watcher)) onResult(result);
      };
      const watcher: Watcher = {
        words: new Set(),
        rerun() {
          // With `words` empty it matches no commit, so it is queued only once.
          watcher.words.clear();
          runExclusively(runQuery, (sql) => sql.match(/\w+/g)?.forEach((word) => watcher.words.add(word))).catch(
            onError,
          );
        },
      };
      watchers.add(watcher);
      watcher.rerun();
      return () => void watchers.delete(watcher);
    },

    isOpen: () => isOpen,

    close: (finalChange) =>
      runExclusively(async () => {
        if (finalChange) {
          await runTransaction(finalChange, 'full');
          // Deleted rows stay readable in free pages until a vacuum. It needs disk space, and must not prevent the close.
          await connection.execute('vacuum', []).catch(() => undefined);
        }
        isOpen = false;
        watchers.clear();
        await connection.close();
      }),
  };
}
