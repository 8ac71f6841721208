import { recordType, type RecordName } from '@aco/domain/records/all';
import { snakeCase } from '@aco/domain/records/fields';
import { sql, type SQL } from 'drizzle-orm';

/** A record's table, or a field's column, in hand-written SQL. */
export const named = (name: string): SQL => sql`${sql.identifier(snakeCase(name))}`;

export const listOf = (parts: readonly SQL[]): SQL => sql.join([...parts], sql`, `);

export const keyColumns = (record: RecordName): SQL[] => recordType(record).key.map(named);
