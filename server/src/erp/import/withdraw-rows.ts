import { recordType, type RecordName } from '@aco/domain/records/all';
import { snakeCase } from '@aco/domain/records/fields';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { deleteRows } from '../../pull/delete-rows';
import { PROVISIONAL_SOURCE } from './connector';
import { feeds } from './feeds';
import type { Stage } from './stage';
import {
  groupSalesDocuments,
  listColumns,
  matchColumns,
  matchPartMode,
  matchSalesDocuments,
  matchSetAsideRows,
} from './stage-sql';

const existsInStage = (stage: Stage, condition: SQL) =>
  sql`exists (select from ${stage.table} staged where ${condition})`;

/** Stored rows that the stage has no row for, good or bad. */
function matchUnlistedRows(stage: Stage, record: RecordName): SQL {
  const stored = snakeCase(record);
  const isListed = existsInStage(stage, matchColumns(recordType(record).key.map(snakeCase), 'staged', stored));
  return sql.join(
    [isListed, ...matchSetAsideRows(stage, stored)].map((match) => sql`not ${match}`),
    sql` and `,
  );
}

/** Withdraws what a full file lacks, within its source and, for history, within the days that it has rows for. */
export function withdrawUnlistedRows(db: Db, companyId: number, stage: Stage, record: RecordName): Promise<number> {
  const { dayColumn } = feeds[stage.feed];
  const day = dayColumn && sql.identifier(dayColumn);
  const fullRows = sql`${stage.table} staged where ${matchPartMode(stage, 'full', 'staged')}`;
  const isCovered = day ? sql`${day} in (select distinct ${day} from ${fullRows})` : sql`true`;
  return deleteRows(
    db,
    companyId,
    record,
    sql`source = ${stage.source} and ${isCovered} and ${matchUnlistedRows(stage, record)}`,
  );
}

/** Conditions for the stored sales lines that a stage has a new version of. */
function matchReplacedSales(companyId: number, stage: Stage): SQL[] {
  const hasOtherSource = sql`source <> ${stage.source}`;
  const key = ['source', 'date', 'customer_code', 'doc_no'];
  const storedLines = sql`sales_lines where company_id = ${companyId} and doc_no in (select doc_no from ${stage.table})`;
  // One document's lines may span several days, and a full file replaces only its own days.
  const isSameDocument = sql`(${listColumns(key)}) in (
    select ${listColumns(key, 'stored')} from ${groupSalesDocuments(storedLines, 'source')} stored
    join ${groupSalesDocuments(stage.table, 'part_index')} staged on ${matchSalesDocuments('stored', 'staged')}
    where ${hasOtherSource} or ${matchPartMode(stage, 'partial', 'staged')})`;
  // Without a document number, only its values identify a sale in an export that was saved under a new name.
  const hasSameValues = matchColumns(['date', 'customer_code', 'item_code', 'amount'], 'staged', 'sales_lines');
  const isSameSale = existsInStage(stage, sql`${hasSameValues} and '' in (staged.doc_no, sales_lines.doc_no)`);
  // `withdrawProvisionalSales` decides on provisional lines.
  return [isSameDocument, sql`${hasOtherSource} and ${isSameSale}`].map(
    (condition) => sql`source <> ${PROVISIONAL_SOURCE} and ${condition}`,
  );
}

/** Withdraws the earlier version of each staged document, whichever source supplied it, so that none counts twice. */
export async function withdrawReplacedDocuments(
  db: Db,
  companyId: number,
  stage: Stage,
  record: RecordName,
): Promise<number> {
  if (stage.mode === 'add-only') return 0;
  const conditions = stage.feed === 'sales_lines' ? matchReplacedSales(companyId, stage) : [];
  if (stage.feed === 'documents') {
    conditions.push(existsInStage(stage, matchColumns(feeds.documents.key, 'staged', 'documents')));
  }
  let removedCount = 0;
  for (const isReplaced of conditions) {
    removedCount += await deleteRows(db, companyId, record, sql`${isReplaced} and ${matchUnlistedRows(stage, record)}`);
  }
  return removedCount;
}

/**
 * Applies a stage of explicit deletions. Each names stored rows by the columns that its part has. Rows that one of
 * `writtenStages` lists, good or bad, stay.
 */
export async function withdrawListedRows(
  db: Db,
  companyId: number,
  stage: Stage,
  record: RecordName,
  writtenStages: Stage[],
): Promise<number> {
  const conditions = [
    sql`source = ${stage.source}`,
    ...writtenStages.map((written) => matchUnlistedRows(written, record)),
  ];
  let removedCount = 0;
  for (const [index, { columnNames }] of stage.parts.entries()) {
    const isListed = sql`part_index = ${index} and ${matchColumns(columnNames, 'staged', snakeCase(record))}`;
    removedCount += await deleteRows(
      db,
      companyId,
      record,
      sql.join([...conditions, existsInStage(stage, isListed)], sql` and `),
    );
  }
  return removedCount;
}
