import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool, one connection or a transaction. */
export type Db = PgDatabase<NodePgQueryResultHKT>;
export type Database = NodePgDatabase & { $client: pg.Pool };
export type Connection = NodePgDatabase & { $client: pg.PoolClient };

const casing = 'snake_case';
const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Runs `work` on one connection while no other server does work of that name. COPY can use the connection's `$client`. */
export async function withLock<T>(
  db: Database,
  name: string,
  work: (connection: Connection) => Promise<T>,
): Promise<T> {
  const client = await db.$client.connect();
  try {
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [name]);
    return await work(drizzle(client, { casing }));
  } finally {
    // Closing the connection frees the lock and any temporary table, whatever state the work left it in.
    client.release(true);
  }
}

/**
 * Replaces drizzle's `transaction` on a pool, which never releases a connection whose BEGIN fails.
 * Each database restart could then shrink the pool, until no request got a connection.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const connections = new WeakMap<pg.PoolClient, Connection>();
  return async (work, config) => {
    const client = await pool.connect();
    const connection = connections.get(client) ?? drizzle(client, { casing });
    connections.set(client, connection);
    try {
      return await connection.transaction(work, config);
    } finally {
      client.release();
    }
  };
}

/** Longer than a device's polling interval, so that a pull finds a connection with its statements prepared. */
const IDLE_TIMEOUT_MS = 120_000;

/** Connects and migrates. Close it with `db.$client.end()`. */
export async function openDatabase(connectionString: string, log: Logger): Promise<Database> {
  // A statement, which the pool awaits, because PgBouncer refuses the startup parameter `options`.
  const onConnect = (client: pg.ClientBase): unknown => client.query('set jit = off');
  const pool = new pg.Pool({ connectionString, max: 16, idleTimeoutMillis: IDLE_TIMEOUT_MS, onConnect });
  // A lost connection also fails the query that was using it; an unhandled `error` event would end the process.
  const logConnectionError = (error: Error) => log.warn({ reason: error.message }, 'Lost a database connection');
  pool.on('error', logConnectionError).on('connect', (client) => client.on('error', logConnectionError));
  const db = drizzle(pool, { casing });
  db.transaction = createTransactionRunner(pool);
  await withLock(db, 'migrate', (connection) => migrate(connection, { migrationsFolder }));
  return db;
}
