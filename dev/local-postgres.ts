import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { config } from 'dotenv';
import pg from 'pg';

config({ quiet: true });

/** The local server as `psql` would try it: by the PG* variables, or else over its socket as the current user. */
function localUrl(): string {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username, PGDATABASE = 'postgres' } = process.env;
  const socketFolder = ['/var/run/postgresql', '/tmp'].find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const query = new URLSearchParams({ host: PGHOST ?? socketFolder ?? 'localhost', port: PGPORT, user: PGUSER });
  return `postgres://localhost/${PGDATABASE}?${query.toString()}`;
}

const serverUrl = process.env.DATABASE_URL ?? localUrl();

/** The address of another database on the same server. */
export function databaseUrl(name: string): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export class NoPostgres extends Error {}

async function run(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(serverUrl);
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    const { message, code = '' } = error as NodeJS.ErrnoException;
    throw new NoPostgres(
      `Cannot use PostgreSQL: ${message || code}\n` +
        'Set DATABASE_URL, in the environment or .env, for a role that may create databases: postgres://USER:PASSWORD@localhost/postgres',
    );
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const found = await run('select from pg_database where datname = $1', [name]);
  if (!found.rowCount) await run(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await run(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export async function listDatabases(prefix: string): Promise<string[]> {
  const { rows } = await run('select datname from pg_database where starts_with(datname, $1)', [prefix]);
  return rows.map((row: { datname: string }) => row.datname);
}
