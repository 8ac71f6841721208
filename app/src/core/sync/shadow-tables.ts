// A full download fills a second set of the mirror's tables, which no screen reads, and then replaces the mirror with it.
import { recordNames, type RecordName } from '@aco/domain/records/all';
import { snakeCase } from '@aco/domain/records/fields';
import { sql } from 'drizzle-orm';
import { among } from '../db/among';
import type { Db } from '../db/store';

const SHADOW_PREFIX = 'shadow_';
const mirrorTableNames = recordNames.map(snakeCase);

export const getShadowTableName = (record: RecordName): string => SHADOW_PREFIX + snakeCase(record);

/** Returns the CREATE statements of the mirror's tables, or of their secondary indexes. */
const readMirrorSchema = (db: Db, type: 'table' | 'index') =>
  db.values<[name: string, statement: string]>(sql`
    select name, sql from sqlite_schema
    where type = ${type} and sql is not null and ${among(sql`tbl_name`, mirrorTableNames)}`);

/** They get no secondary indexes, which are several times faster to build after the rows. */
export async function createShadowTables(db: Db): Promise<void> {
  for (const [name, statement] of await readMirrorSchema(db, 'table')) {
    const tableDefinition = statement.slice(statement.indexOf('('));
    await db.run(sql.raw(`create table ${SHADOW_PREFIX}${name} ${tableDefinition}`));
  }
}

/** Reads the names from the schema, because an earlier version of the app may have had other records. */
export async function dropShadowTables(db: Db): Promise<void> {
  const tables = await db.values<[name: string]>(
    sql`select name from sqlite_schema where type = 'table' and name glob ${`${SHADOW_PREFIX}*`}`,
  );
  for (const [name] of tables) await db.run(sql.raw(`drop table ${name}`));
}

export async function replaceMirrorWithShadowTables(db: Db): Promise<void> {
  const indexes = await readMirrorSchema(db, 'index');
  for (const name of mirrorTableNames) await db.run(sql.raw(`drop table ${name}`));
  for (const name of mirrorTableNames) await db.run(sql.raw(`alter table ${SHADOW_PREFIX}${name} rename to ${name}`));
  for (const [, statement] of indexes) await db.run(sql.raw(statement));
}
