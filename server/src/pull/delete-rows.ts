import { recordType, type RecordName } from '@aco/domain/records/all';
import { lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { CURSOR_DAYS } from './cursor';
import { listOf, named } from './record-sql';
import { tombstones } from './tables';
import { scopeFields } from './visibility';

/**
 * The one way to delete pulled rows, since it leaves the tombstones that tell devices. Returns how many went.
 * `where` may name the record's table and columns.
 */
export async function deleteRows(db: Db, companyId: number, record: RecordName, where: SQL): Promise<number> {
  const { fields, key } = recordType(record);
  const kept = Object.keys(fields).filter((field) => key.includes(field) || scopeFields.includes(field));
  const { rowCount } = await db.execute(sql`
    with gone as (
      delete from ${named(record)} where company_id = ${companyId} and (${where}) returning ${listOf(kept.map(named))}
    )
    insert into ${tombstones} (company_id, record, "row") select ${companyId}, ${record}, to_jsonb(gone) from gone`);
  return rowCount ?? 0;
}

/** They outlive the oldest cursor that is still accepted, with a margin for long transactions. */
export async function dropOldTombstones(db: Db): Promise<void> {
  await db.delete(tombstones).where(lt(tombstones.deletedAt, sql`now() - make_interval(days => ${CURSOR_DAYS + 2})`));
}
