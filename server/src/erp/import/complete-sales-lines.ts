import { randomUUID } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { matchFeedState } from './feed-states';
import { replaceStagedRows, type Stage } from './stage';
import {
  groupSalesDocuments,
  listColumns,
  matchColumns,
  matchPartMode,
  matchSalesDocuments,
  matchSetAsideRows,
} from './stage-sql';
import { feedStates } from './tables';

/** Lines have no key, so overlapping files in one batch would add up. Keeps each document from the newest file. */
async function dropRepeatedDocuments(db: Db, stage: Stage): Promise<void> {
  const fileIndexes = stage.parts.map((part) => part.fileIndex);
  if (new Set(fileIndexes).size < 2) return;
  const getFileIndex = (alias: string) =>
    sql`(${sql.param(fileIndexes)}::integer[])[${listColumns(['part_index'], alias)} + 1]`;
  const documents = groupSalesDocuments(stage.table, 'part_index');
  const key = ['date', 'customer_code', 'doc_no'];
  const conditions = [
    matchColumns(key, 'newer', 'older'),
    sql`${matchSalesDocuments('newer', 'older')} and ${matchPartMode(stage, 'partial', 'newer')}`,
  ];
  for (const isRepeated of conditions) {
    await db.execute(sql`
      delete from ${stage.table} where (part_index, ${listColumns(key)}) in (
        select older.part_index, ${listColumns(key, 'older')} from ${documents} older
        join ${documents} newer on ${isRepeated} and ${getFileIndex('newer')} > ${getFileIndex('older')})`);
  }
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
 * The id is a salted hash of the line's codes, without its figures, so a line has the same id in every export.
 * A line without an agent has `blank_id`, by which it finds the agent that it was first credited to. It keeps that id
 * when a later file, such as a dump, names that agent.
 */
async function identifySalesLines(db: Db, companyId: number, stage: Stage): Promise<void> {
  const identity = listColumns(['date', 'doc_no', 'customer_code', 'item_code']);
  const feedSalt = sql`(select salt::text from ${feedStates} where ${matchFeedState(companyId, 'sales_lines')})`;
  // An added line must never take a stored line's id, as that of a credit note with its invoice's number and date would.
  const salt = stage.mode === 'add-only' ? sql`${randomUUID()}::text` : feedSalt;
  const hashLine = (agentCode: SQL) => sql`${Number.MAX_SAFE_INTEGER}::bigint &
    hashtextextended(concat_ws(chr(31), ${salt}, ${stage.source}::text, ${identity}, ${agentCode}, occurrence), 0)`;
  const copiedColumns = ['date', 'customer_code', 'doc_no', 'item_code', 'qty', 'unit_price', 'discount', 'amount'];
  await replaceStagedRows(
    db,
    stage,
    sql`
    select part_index, ${listColumns(copiedColumns, 'line')},
      case when line.agent_code in ('', stored.agent_code) then blank_id else agent_id end as id,
      coalesce(nullif(line.agent_code, ''), stored.agent_code, customers.agent_code, '') as agent_code
    from (
      select *, ${hashLine(sql`''`)} as blank_id, ${hashLine(sql`agent_code`)} as agent_id from (
        select *, row_number() over (
          partition by ${identity} order by amount, qty, unit_price, discount, agent_code) as occurrence
        from ${stage.table}
      ) numbered
    ) line
    left join sales_lines stored
      on stored.company_id = ${companyId} and stored."date" = line."date" and stored.id = blank_id
    left join customers on customers.company_id = ${companyId} and customers.code = line.customer_code`,
  );
}

/** Leaves in a stage of sales lines exactly the lines to store, each with its id and its credited agent. */
export async function completeSalesLines(db: Db, companyId: number, stage: Stage): Promise<void> {
  await dropRepeatedDocuments(db, stage);
  await dropIncompleteDocuments(db, companyId, stage);
  await identifySalesLines(db, companyId, stage);
}
