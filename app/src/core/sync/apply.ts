import type { Day } from '@aco/domain/days';
import { isDecimalKind } from '@aco/domain/decimal';
import { customerFieldOf, recordNames, records, recordType, type RecordName } from '@aco/domain/records/all';
import { snakeCase } from '@aco/domain/records/fields';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { beforeApply, derived } from './derived';
import { pullSteps } from './tables';

/**
 * A subquery of the rows of step `seq`. SQLite parses them itself: a phone runs JavaScript without a JIT, and each value
 * would have to cross to native code. The OFFSET stops SQLite from inlining `jsonb`, so each row is parsed only once.
 */
const selectRows = (seq: number) => `(
  select jsonb(value) as value from json_each((select line from pull_steps where seq = ${seq}), '$[2]')
  limit -1 offset 0)`;

const quoted = (name: string) => `"${snakeCase(name)}"`;

function valuesOf(record: RecordName, fieldNames: readonly string[]): string {
  const { fields } = recordType(record);
  const values = fieldNames.map((name, position) =>
    // A decimal arrives at its full scale, so without its point it is the scaled integer.
    isDecimalKind(fields[name]?.kind ?? '')
      ? `cast(replace(value ->> ${position}, '.', '') as integer)`
      : `value ->> ${position}`,
  );
  return values.join();
}

function buildUpsert(record: RecordName, seq: number): string {
  const { fields, key } = recordType(record);
  const names = Object.keys(fields);
  const updates = names
    .filter((name) => !key.includes(name))
    .map((name) => `${quoted(name)} = excluded.${quoted(name)}`);
  return `insert into ${quoted(record)} (${names.map(quoted).join()})
    select ${valuesOf(record, names)} from ${selectRows(seq)} where true
    on conflict do ${updates.length > 0 ? `update set ${updates.join()}` : 'nothing'}`;
}

function buildDelete(record: RecordName, seq: number): string {
  const { key } = recordType(record);
  return `delete from ${quoted(record)} where (${key.map(quoted).join()}) in (select ${valuesOf(record, key)} from ${selectRows(seq)})`;
}

const buildCustomerDeletes = (seq: number) =>
  recordNames.flatMap((record) => {
    const field = customerFieldOf(record);
    return field
      ? `delete from ${quoted(record)} where ${quoted(field)} in (select value ->> 0 from ${selectRows(seq)})`
      : [];
  });

const isRecord = (name: string): name is RecordName => name in records;

function statementsOf({ seq, step, record }: { seq: number; step: string; record: string }): string[] {
  if (step === 'reset') return recordNames.map((name) => `delete from ${quoted(name)}`);
  if (step === 'forget') return buildCustomerDeletes(seq);
  // A newer server may send records that this app has no table for.
  if (!isRecord(record)) return [];
  return [step === 'put' ? buildUpsert(record, seq) : buildDelete(record, seq)];
}

/** Executes every staged step. `db` must be a transaction, so that the mirror always matches one server snapshot. */
export async function applyStagedSteps(db: Db, today: Day): Promise<void> {
  const { seq, step, record } = pullSteps;
  const steps = await db.select({ seq, step, record }).from(pullSteps).orderBy(seq);
  if (steps.length === 0) return;

  const changes = {
    today,
    everything: steps.some((row) => row.step === 'reset'),
    forgotCustomers: steps.some((row) => row.step === 'forget'),
    records: new Set(steps.map((row) => row.record)),
  };
  for (const prepare of beforeApply) await prepare(db, changes);
  for (const statement of steps.flatMap(statementsOf)) await db.run(sql.raw(statement));
  for (const refresh of derived) await refresh(db, changes);
  await db.delete(pullSteps);
}
