import { recordType, type RecordName } from '@aco/domain/records/all';
import { snakeCase } from '@aco/domain/records/fields';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { deleteRows } from '../../pull/delete-rows';
import { PROVISIONAL_SOURCE } from './connector';
import { feeds } from './feeds';
import type { Stage } from './stage';
import { matchColumns, matchDocument, matchSetAsideRows } from './stage-sql';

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
  const isCovered = day ? sql`${day} in (select distinct ${day} from ${stage.table})` : sql`true`;
  return deleteRows(
    db,
    companyId,
    record,
    sql`source = ${stage.source} and ${isCovered} and ${matchUnlistedRows(stage, record)}`,
  );
}

/** Withdraws the earlier version of each staged document, whichever source supplied it, so that none counts twice. */
export async function withdrawReplacedDocuments(
  db: Db,
  companyId: number,
  stage: Stage,
  record: RecordName,
): Promise<number> {
  const isSameDocument = matchDocument(stage.feed, 'staged', snakeCase(record));
  if (!isSameDocument || stage.mode === 'add-only') return 0;
  const conditions = [existsInStage(stage, isSameDocument), matchUnlistedRows(stage, record)];
  if (stage.feed === 'sales_lines') {
    // `withdrawProvisionalSales` decides on provisional lines.
    conditions.push(sql`source <> ${PROVISIONAL_SOURCE}`);
    // One document's lines may span several days, and a full file replaces only its own days.
    if (stage.mode === 'full') conditions.push(sql`source <> ${stage.source}`);
  }
  return deleteRows(db, companyId, record, sql.join(conditions, sql` and `));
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
