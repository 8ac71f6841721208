import type { RecordName } from '@aco/domain/records/all';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { named } from '../../pull/record-sql';
import { matchCountedSales } from './counted-sales';
import { matchFeedState } from './feed-states';
import { feeds } from './feeds';
import type { Stage } from './stage';
import { listColumns, matchColumns, matchSetAsideRows } from './stage-sql';
import { feedStates } from './tables';

/** Writing a new table is much faster than updating every row of the old one. */
async function replaceStagedRows(db: Db, { table }: Stage, query: SQL): Promise<void> {
  await db.execute(sql`create temporary table completed as ${query}`);
  await db.execute(sql`drop table ${table}; alter table completed rename to ${table}; analyze ${table}`);
}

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

/** Lines have no key, so a stored document or day with a bad line in the file cannot be updated line by line. */
async function dropIncompleteDocuments(db: Db, companyId: number, stage: Stage): Promise<void> {
  for (const [index, hasBadLine] of matchSetAsideRows(stage, 'staged').entries()) {
    const scope = stage.matchColumnSets[index]?.includes('doc_no') ? ['year', 'doc_no'] : ['date'];
    if (stage.mode !== 'full' && !scope.includes('doc_no')) scope.push('doc_no');
    await db.execute(sql`
      delete from ${stage.table} staged where ${hasBadLine} and exists (
        select from sales_lines stored where company_id = ${companyId} and ${matchColumns(scope, 'staged', 'stored')})`);
  }
}

/**
 * The id is a salted hash of what the line is about, without its figures. So the same line has the same id in every
 * export, in any order, and a line without an agent keeps the one that it was first credited to.
 */
async function identifySalesLines(db: Db, companyId: number, stage: Stage): Promise<void> {
  const identity = listColumns(['date', 'doc_no', 'customer_code', 'item_code', 'agent_code']);
  const salt = sql`(select salt::text from ${feedStates} where ${matchFeedState(companyId, 'sales_lines')})`;
  await replaceStagedRows(
    db,
    stage,
    sql`
    select ${listColumns(['date', 'id', 'customer_code', 'doc_no', 'item_code', 'qty', 'unit_price', 'discount', 'amount'], 'line')},
      coalesce(nullif(line.agent_code, ''), stored.agent_code, customers.agent_code, '') as agent_code
    from (
      select *, ${Number.MAX_SAFE_INTEGER}::bigint & hashtextextended(concat_ws(chr(31), ${salt}, ${stage.source}::text, ${identity},
        row_number() over (partition by ${identity} order by amount, qty, unit_price, discount)), 0) as id
      from ${stage.table}
    ) line
    left join sales_lines stored on stored.company_id = ${companyId} and ${matchColumns(['date', 'id'], 'line', 'stored')}
    left join customers on customers.company_id = ${companyId} and customers.code = line.customer_code`,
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
    await dropIncompleteDocuments(db, companyId, stage);
    await identifySalesLines(db, companyId, stage);
  } else if (feed === 'item_specs') {
    await numberItemSpecs(db, companyId, stage);
  } else {
    await keepMissingColumns(db, companyId, stage, record);
  }
}
