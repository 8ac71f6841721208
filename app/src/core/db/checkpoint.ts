import { sql } from 'drizzle-orm';
import type { Db, Store } from './store';

const MAX_LOG_BYTES = 4_000_000;

/** Makes a commit checkpoint the write-ahead log when it exceeds `MAX_LOG_BYTES`, whatever the adapter's page size. */
export async function enableAutoCheckpoint(db: Db): Promise<void> {
  const pageBytes = Number((await db.values(sql`pragma page_size`))[0]?.[0]);
  await db.run(sql.raw(`pragma wal_autocheckpoint = ${Math.floor(MAX_LOG_BYTES / pageBytes)}`));
  await db.run(sql.raw(`pragma journal_size_limit = ${2 * MAX_LOG_BYTES}`));
}

async function resumeCheckpoints(db: Db): Promise<void> {
  await enableAutoCheckpoint(db);
  await db.run(sql`pragma wal_checkpoint`);
}

/** Postpones the checkpoint of the large transaction `db` until `store` is idle, so that no screen waits for it. */
export async function deferCheckpoint(store: Store, db: Db): Promise<void> {
  await db.run(sql`pragma wal_autocheckpoint = 0`);
  // As with an automatic checkpoint, a failure loses nothing and a later commit retries.
  store.onNextIdle(() => void store.read(resumeCheckpoints).catch(() => undefined));
}
