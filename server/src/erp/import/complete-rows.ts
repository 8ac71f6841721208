import type { RecordName } from '@aco/domain/records/all';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { named } from '../../pull/record-sql';
import { completeSalesLines } from './complete-sales-lines';
import { matchCountedSales } from './counted-sales';
import { feeds } from './feeds';
import { replaceStagedRows, type Stage } from './stage';
import { listColumns, matchColumns } from './stage-sql';

/** A partial file changes only the columns that it has. */
async function keepMissingColumns(db: Db, companyId: number, stage: Stage, record: RecordName): Promise<void> {
  const { columns, key } = feeds[stage.feed];
  const partIndexesByColumns = new Map<string, number[]>();
  for (const [index, { mode, columnNames }] of stage.parts.entries()) {
    const missing = columns
      .map(({ name }) => name)
      .filter((name) => !columnNames.includes(name) && !key.includes(name));
    if (mode !== 'partial' || missing.length === 0) continue;
    partIndexesByColumns.set(missing.join(), [...(partIndexesByColumns.get(missing.join()) ?? []), index]);
  }
  for (const [columnList, partIndexes] of partIndexesByColumns) {
    const missing = columnList.split(',');
    await db.execute(sql`
      update ${stage.table} staged set (${listColumns(missing)}) = row(${listColumns(missing, 'stored')})
      from ${named(record)} stored
      where stored.company_id = ${companyId} and ${matchColumns(key, 'staged', 'stored')} and part_index in ${partIndexes}`);
  }
}

/** A full file gives the sheet's order. A partial one keeps the stored order and appends its new labels. */
async function numberItemSpecs(db: Db, companyId: number, stage: Stage): Promise<void> {
  const storedSpecs = sql`select * from item_specs where company_id = ${companyId} and ${stage.mode !== 'full'}`;
  await replaceStagedRows(
    db,
    stage,
    sql`
    select staged.*, coalesce(stored."position", coalesce(next_position, 0) - 1 +
      row_number() over (partition by item_code order by part_index, row_number)) as "position"
    from ${stage.table} staged
    left join (${storedSpecs}) stored using (item_code, label)
    left join (
      select item_code, max("position") + 1 as next_position from (${storedSpecs}) stored group by item_code
    ) sheets using (item_code)`,
  );
}

/** Leaves in an add-only stage the rows, or documents, that no source has supplied. */
async function dropSuppliedRows(
  db: Db,
  companyId: number,
  { feed, source, table }: Stage,
  record: RecordName,
): Promise<void> {
  const storedRows = sql`select * from ${named(record)} stored where company_id = ${companyId}`;
  const isSupplied =
    feed === 'sales_lines'
      ? matchCountedSales(sql`select *, ${source}::text as source from ${table}`, storedRows)
      : sql`exists (${storedRows} and ${matchColumns(feeds[feed].key, 'staged', 'stored')})`;
  await db.execute(sql`delete from ${table} staged where ${isSupplied}`);
}

/** Turns the stage's rows into exactly the rows to store: with every column of the record, and none to be ignored. */
export async function completeRows(db: Db, companyId: number, stage: Stage, record: RecordName): Promise<void> {
  const { feed } = stage;
  if (stage.mode === 'add-only') await dropSuppliedRows(db, companyId, stage, record);
  if (feed === 'sales_lines') {
    await completeSalesLines(db, companyId, stage);
  } else if (feed === 'item_specs') {
    await numberItemSpecs(db, companyId, stage);
  } else {
    await keepMissingColumns(db, companyId, stage, record);
  }
}
