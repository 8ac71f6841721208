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

export async function dropShadowTables(db: Db): Promise<void> {
  for (const name of mirrorTableNames) await db.run(sql.raw(`drop table if exists ${SHADOW_PREFIX}${name}`));
}

export async function replaceMirrorWithShadowTables(db: Db): Promise<void> {
  const indexes = await readMirrorSchema(db, 'index');
  for (const name of mirrorTableNames) await db.run(sql.raw(`drop table ${name}`));
  for (const name of mirrorTableNames) await db.run(sql.raw(`alter table ${SHADOW_PREFIX}${name} rename to ${name}`));
  for (const [, statement] of indexes) await db.run(sql.raw(statement));
}
