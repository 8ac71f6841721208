import type { PullLineHead } from '@aco/domain/protocol/pull';
import { customerFieldOf, recordNames, records, recordType, type RecordName } from '@aco/domain/records/all';
import { snakeCase } from '@aco/domain/records/fields';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';

/**
 * A subquery of the rows in `line`. SQLite parses them itself: a phone runs JavaScript without a JIT, and each value
 * would have to cross to native code. The OFFSET stops SQLite from inlining `jsonb`, so each row is parsed only once.
 */
const selectRows = (line: SQL) => sql`(select jsonb(value) as value from json_each(${line}, '$[2]') limit -1 offset 0)`;

const quoteColumn = (fieldName: string) => `"${snakeCase(fieldName)}"`;
const listColumns = (fieldNames: readonly string[]) => sql.raw(fieldNames.map(quoteColumn).join());
const listValues = (fieldNames: readonly string[]) =>
  sql.raw(fieldNames.map((_, index) => `value ->> '$[${index}]'`).join());

function buildUpsert(tableName: string, record: RecordName, line: SQL): SQL {
  const { fields, key } = recordType(record);
  const fieldNames = Object.keys(fields);
  const assignments = fieldNames
    .filter((name) => !key.includes(name))
    .map((name) => `${quoteColumn(name)} = excluded.${quoteColumn(name)}`);
  return sql`insert into ${sql.identifier(tableName)} (${listColumns(fieldNames)})
    select ${listValues(fieldNames)} from ${selectRows(line)} where true
    on conflict do ${sql.raw(assignments.length > 0 ? `update set ${assignments.join()}` : 'nothing')}`;
}

const buildDelete = (tableName: string, fieldNames: readonly string[], line: SQL) =>
  sql`delete from ${sql.identifier(tableName)}
    where (${listColumns(fieldNames)}) in (select ${listValues(fieldNames)} from ${selectRows(line)})`;

const isRecord = (name: string): name is RecordName => name in records;

/** Executes a `forget`, `delete` or `put` on the tables that `getTableName` names. `line` evaluates to the step's text. */
export async function executeStep(
  db: Db,
  { step, record }: PullLineHead,
  line: SQL,
  getTableName: (record: RecordName) => string,
): Promise<void> {
  if (step === 'forget') {
    for (const name of recordNames) {
      const customerField = customerFieldOf(name);
      if (customerField) await db.run(buildDelete(getTableName(name), [customerField], line));
    }
    return;
  }
  // A newer server may send records that this app has no table for.
  if (!isRecord(record)) return;

  if (step === 'put') await db.run(buildUpsert(getTableName(record), record, line));
  else await db.run(buildDelete(getTableName(record), recordType(record).key, line));
}
