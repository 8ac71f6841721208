import type { Day } from '@aco/domain/days';
import { recordType, type FieldsOf, type RecordName } from '@aco/domain/records/all';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';

/** What a pull has just done to the mirror. */
export interface Changes {
  /** The mirror was emptied, and perhaps filled again. */
  everything: boolean;
  /** Some customers' rows were dropped wholesale, which `changedValues` does not list. */
  forgotCustomers: boolean;
  /** The records with rows put or deleted. */
  records: ReadonlySet<string>;
  /** By the server's clock, in the company's time zone. */
  today: Day;
}

/** Brings tables that are worked out from the mirror up to date, inside the transaction that applies a pull. */
export type Refresh = (db: Db, changes: Changes) => Promise<void>;

/** For a `Refresh`: a subquery of the whole keys of the rows that were put or deleted. */
export function selectChangedKeys(record: RecordName): SQL {
  const { fields, key } = recordType(record);
  const columns = key.map(
    (field, index) => `value ->> iif(step = 'put', ${Object.keys(fields).indexOf(field)}, ${index})`,
  );
  return sql`(select ${sql.raw(columns.join())} from pull_steps, json_each(line, '$[2]') where record = ${record})`;
}

/** For a `Refresh`: a subquery of what a text field of the key holds in the rows that were put or deleted. */
export function changedValues<Name extends RecordName>(record: Name, field: keyof FieldsOf<Name> & string): SQL {
  const { fields, key } = recordType(record);
  const position = sql.raw(`iif(step = 'put', ${Object.keys(fields).indexOf(field)}, ${key.indexOf(field)})`);
  return sql`(select distinct value ->> ${position} as value from pull_steps, json_each(line, '$[2]') where record = ${record})`;
}
