import { recordType, type RecordName } from '@aco/domain/records/all';
import { snakeCase } from '@aco/domain/records/fields';
import { sql } from 'drizzle-orm';
import { currentXid } from '../../db/columns';
import type { Db } from '../../db/connect';
import { named } from '../../pull/record-sql';
import { completeRows } from './complete-rows';
import { feeds } from './feeds';
import {
  checkHistory,
  checkPriceMoves,
  checkWithdrawals,
  countRowsByDay,
  getPriceConditions,
  type Violation,
} from './hold-rules';
import type { BatchHold, RowCounts } from './import-result';
import type { Stage } from './stage';
import { listColumns, matchColumns, queryCounts } from './stage-sql';
import { withdrawListedRows, withdrawReplacedDocuments, withdrawUnlistedRows } from './withdraw-rows';

export interface StageOutcome extends RowCounts {
  holds: BatchHold[];
}

function countStoredRows(db: Db, companyId: number, { feed, source }: Stage, record: RecordName) {
  return queryCounts<'total' | 'owned' | 'priced'>(
    db,
    sql`select count(*) as total, count(*) filter (where source = ${source}) as owned,
      count(*) filter (where ${getPriceConditions(feed).hasPrice}) as priced
    from ${named(record)} stored where company_id = ${companyId}`,
  );
}

async function createHolds(
  db: Db,
  { feed, source, parts, table }: Stage,
  violations: Violation[],
): Promise<BatchHold[]> {
  if (violations.length === 0) return [];
  const columns = listColumns(feeds[feed].columns.map(({ name }) => name));
  const { rows } = await db.execute<{ checksum: string | null }>(
    sql`select sum(hash_record_extended(row(${columns}), 0)) as checksum from ${table}`,
  );
  const origin = { feed, source, file: parts[0]?.file ?? '', checksum: rows[0]?.checksum ?? '' };
  return violations.map((violation) => ({ ...origin, ...violation }));
}

/** Writes the differences between a stage and its record's table. The caller rolls back if the holds stand. */
export async function publishStage(
  db: Db,
  companyId: number,
  stage: Stage,
  record: RecordName,
  batchStages: Stage[],
): Promise<StageOutcome> {
  const { feed, source, mode } = stage;
  const before = await countStoredRows(db, companyId, stage, record);
  if (mode === 'delete') {
    const writtenStages = batchStages.filter((other) => other.feed === feed && other.mode !== 'delete');
    const removed = await withdrawListedRows(db, companyId, stage, record, writtenStages);
    const holds = await createHolds(db, stage, checkWithdrawals(feed, removed, before.owned));
    return { added: 0, changed: 0, removed, holds };
  }
  await completeRows(db, companyId, stage, record);

  const key = recordType(record).key.map(snakeCase);
  const columns = Object.keys(recordType(record).fields).map(snakeCase);
  const valueColumns = columns.filter((column) => !key.includes(column));
  const storedTable = sql`${named(record)} stored`;
  const stagedTable = sql`${stage.table} staged`;
  const isSameRow = sql`stored.company_id = ${companyId} and ${matchColumns(key, 'staged', 'stored')}`;
  const isChanged = sql`row(${listColumns(valueColumns, 'staged')}) is distinct from row(${listColumns(valueColumns, 'stored')})`;
  const { hasPriceMoved } = getPriceConditions(feed);

  const matched = await queryCounts<'total' | 'owned' | 'changed' | 'repriced' | 'staged'>(
    db,
    sql`select count(*) as total, count(*) filter (where source = ${source}) as owned,
      count(*) filter (where ${isChanged}) as changed, count(*) filter (where ${hasPriceMoved}) as repriced,
      (select count(*) from ${stage.table}) as staged
    from ${storedTable} join ${stagedTable} on ${isSameRow}`,
  );
  const hasUnlistedRows = mode === 'full' && matched.owned < before.owned;
  const daysBefore = hasUnlistedRows ? await countRowsByDay(db, companyId, stage, record) : null;

  let removed = 0;
  if (hasUnlistedRows) removed += await withdrawUnlistedRows(db, companyId, stage, record);
  if (matched.total + removed < before.total) removed += await withdrawReplacedDocuments(db, companyId, stage, record);
  if (matched.changed > 0 || matched.owned < matched.total) {
    // A row that only passes to another source keeps its xid, since devices do not see the source.
    await db.execute(sql`
      update ${storedTable}
      set (${listColumns(valueColumns)}, source, xid) =
        (${listColumns(valueColumns, 'staged')}, ${source}, case when ${isChanged} then ${currentXid} else xid end)
      from ${stagedTable} where ${isSameRow} and (${isChanged} or source <> ${source})`);
  }
  const added = matched.staged - matched.total;
  if (added > 0) {
    const isNew = matched.total === 0 ? sql`true` : sql`not exists (select from ${storedTable} where ${isSameRow})`;
    // In key order, both indexes are filled page by page.
    await db.execute(sql`
      insert into ${named(record)} (company_id, xid, source, ${listColumns(columns)})
      select ${companyId}, (select ${currentXid}), ${source}, ${listColumns(columns)} from ${stagedTable}
      where ${isNew} order by ${listColumns(key)}`);
  }

  const violations = checkPriceMoves(matched.repriced, before.priced);
  if (!feeds[feed].dayColumn) violations.push(...checkWithdrawals(feed, removed, before.owned));
  if (daysBefore) violations.push(...checkHistory(daysBefore, await countRowsByDay(db, companyId, stage, record)));
  return { added, changed: matched.changed, removed, holds: await createHolds(db, stage, violations) };
}
