import { randomBytes } from 'node:crypto';
import { openDatabase } from '@aco/server/db/connect';
import pg from 'pg';
import type { Logger } from 'pino';
import { dropDatabase, ensureDatabase } from '../../dev/local-postgres';

interface TestDatabase {
  name: string;
  url: string;
  /** The schema's hash after the migration. */
  schemaHash?: string;
}

// Creating and migrating a database takes longer than most tests, so a worker process empties and reuses its own.
const idleDatabases: TestDatabase[] = [];

/** Set by `global-setup.ts`, which drops the run's databases afterwards. Without it nothing is reused. */
const runPrefix = process.env.TEST_DATABASE_PREFIX;

async function readSchemaHash(client: pg.Pool | pg.Client): Promise<string> {
  const { rows } = await client.query(`
    select md5(string_agg(oid || name, ',' order by oid)) as hash from (
      select oid, relname as name from pg_class where relpersistence <> 't'
      union all select oid, tgname from pg_trigger
      union all select oid, conname from pg_constraint
      union all select oid, proname from pg_proc
    ) objects`);
  return rows[0].hash;
}

/** Deletes every row. Returns false, deleting nothing, if a test has changed the schema. */
async function emptyDatabase({ url, schemaHash }: TestDatabase): Promise<boolean> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    if ((await readSchemaHash(client)) !== schemaHash) return false;
    const { rows } = await client.query(`select tablename from pg_tables where schemaname = 'public'`);
    const deletions = rows.map(({ tablename }) => `deleted_${tablename} as (delete from "${tablename}")`);
    await client.query(`
      with ${deletions.join()}
      select setval(quote_ident(sequencename), 1, false) from pg_sequences where schemaname = 'public'`);
    return true;
  } finally {
    await client.end();
  }
}

async function createDatabase(): Promise<TestDatabase> {
  const name = `${runPrefix ?? 'aco_test_'}${randomBytes(8).toString('hex')}`;
  return { name, url: await ensureDatabase(name) };
}

/** Opens an empty, migrated database that is the caller's alone until `release`. */
export async function acquireTestDatabase(log: Logger) {
  const database = idleDatabases.pop() ?? (await createDatabase());
  const db = await openDatabase(database.url, log);
  database.schemaHash ??= await readSchemaHash(db.$client);

  async function release(): Promise<void> {
    await db.$client.end();
    if (runPrefix && (await emptyDatabase(database))) idleDatabases.push(database);
    else await dropDatabase(database.name);
  }
  return { db, url: database.url, release };
}
