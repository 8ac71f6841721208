import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { deferCheckpoint } from '../../app/src/core/db/checkpoint';
import { createConnection, MAX_CACHED_STATEMENTS } from '../../app/src/core/db/create-connection';
import shippedMigrations from '../../app/src/core/db/migrations.json' with { type: 'json' };
import { openStore } from '../../app/src/core/db/open-store';
import { IDLE_DELAY_MS } from '../../app/src/core/db/store';
import { openSqlite } from '../support/node-sqlite';

const SYNCHRONOUS_FULL = 2;

async function openTemporaryStore() {
  const directory = mkdtempSync(join(tmpdir(), 'aco-test-'));
  const store = await openStore(openSqlite(join(directory, 'device.db')));
  onTestFinished(async () => {
    await store.close();
    rmSync(directory, { recursive: true });
  });
  return { store, getDatabaseBytes: () => statSync(join(directory, 'device.db')).size };
}

test('write flushes to disk, also after writeWithoutFlush', async () => {
  const { store } = await openTemporaryStore();
  await store.writeWithoutFlush(async () => undefined);

  expect(await store.write((db) => db.values(sql`pragma synchronous`))).toEqual([[SYNCHRONOUS_FULL]]);
});

test('a migration drops the shadow table of a record that the app no longer has', async () => {
  const connection = openSqlite(':memory:');
  await openStore(connection);
  await connection.execute('create table shadow_removed_records (code text)', []);
  await openStore(connection, [...shippedMigrations, []]);

  expect(await connection.execute("select name from sqlite_schema where name glob 'shadow_*'", [])).toEqual([]);
});

describe('a deferred checkpoint', () => {
  const BLOB_BYTES = 5_000_000;

  async function writeWithDeferredCheckpoint() {
    const { store, getDatabaseBytes } = await openTemporaryStore();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    await store.writeWithoutFlush(async (db) => {
      await db.run(sql`create table blobs as select zeroblob(${BLOB_BYTES}) as content`);
      await deferCheckpoint(store, db);
    });
    return { store, getDatabaseBytes };
  }

  test('waits while queries keep running', async () => {
    const { store, getDatabaseBytes } = await writeWithDeferredCheckpoint();
    await vi.advanceTimersByTimeAsync(IDLE_DELAY_MS - 1);
    await store.read((db) => db.values(sql`select 1`));
    await vi.advanceTimersByTimeAsync(IDLE_DELAY_MS - 1);

    expect(getDatabaseBytes()).toBeLessThan(BLOB_BYTES);
  });

  test('copies the log to the database file when the store is idle', async () => {
    const { getDatabaseBytes } = await writeWithDeferredCheckpoint();
    await vi.advanceTimersByTimeAsync(IDLE_DELAY_MS);

    expect(getDatabaseBytes()).toBeGreaterThan(BLOB_BYTES);
  });

  test('enables automatic checkpoints again', async () => {
    const { store } = await writeWithDeferredCheckpoint();
    await vi.advanceTimersByTimeAsync(IDLE_DELAY_MS);

    const [[pageCount]] = await store.read((db) => db.values<[number]>(sql`pragma wal_autocheckpoint`));
    expect(pageCount).toBeGreaterThan(0);
  });
});

describe('the statement cache', () => {
  function createRecordingConnection() {
    const preparedSql: string[] = [];
    const finalizedSql: string[] = [];
    const connection = createConnection({
      prepare(text) {
        preparedSql.push(text);
        return { execute: () => [], finalize: () => void finalizedSql.push(text) };
      },
      close: () => undefined,
    });
    return { connection, preparedSql, finalizedSql };
  }

  test('prepares a repeated statement once', async () => {
    const { connection, preparedSql } = createRecordingConnection();
    await connection.execute('select ?', [1]);
    await connection.execute('select ?', [2]);

    expect(preparedSql).toEqual(['select ?']);
  });

  test('finalizes the least recently used statement when it is full', async () => {
    const { connection, finalizedSql } = createRecordingConnection();
    for (let index = 0; index < MAX_CACHED_STATEMENTS; index++) await connection.execute(`select ${index}`, []);
    await connection.execute('select 0', []);
    await connection.execute('select null', []);

    expect(finalizedSql).toEqual(['select 1']);
  });

  test('finalizes its statements on close', async () => {
    const { connection, finalizedSql } = createRecordingConnection();
    await connection.execute('select 1', []);
    await connection.close();

    expect(finalizedSql).toEqual(['select 1']);
  });
});
