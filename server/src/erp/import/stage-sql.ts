import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import type { WriteMode } from './connector';
import type { Stage } from './stage';

// Every alias and column name here is a constant of the source code, never text from a file.

const qualifyColumn = (alias: string, column: string) =>
  column === 'year' ? `left(${alias}."date", 4)` : `${alias}."${column}"`;

export const listColumns = (columns: readonly string[], alias?: string): SQL =>
  sql.raw(columns.map((column) => (alias ? qualifyColumn(alias, column) : `"${column}"`)).join(', '));

export const matchColumns = (columns: readonly string[], left: string, right: string): SQL =>
  sql.raw(
    columns.map((column) => `${qualifyColumn(left, column)} = ${qualifyColumn(right, column)}`).join(' and ') || 'true',
  );

/** One row for each document among the sales `lines` and each value of `originColumn`. */
export const groupSalesDocuments = (lines: SQL, originColumn: 'part_index' | 'source'): SQL => {
  const columns = listColumns([originColumn, 'date', 'customer_code', 'doc_no']);
  return sql`(select ${columns}, sum(amount) < 0 as is_credit from ${lines} group by ${columns})`;
};

/**
 * Whether two rows of `groupSalesDocuments` are versions of one document. A sales line has no document type, and a
 * credit note may share an invoice's number, so only one of date, customer and sign may differ.
 */
export function matchSalesDocuments(left: string, right: string): SQL {
  const matches = ['date', 'customer_code', 'is_credit'].map(
    (column) => sql`(${matchColumns([column], left, right)})::integer`,
  );
  return sql`${matchColumns(['year', 'doc_no'], left, right)} and ${listColumns(['doc_no'], left)} <> ''
    and ${sql.join(matches, sql` + `)} >= 2`;
}

/** Whether the staged row `alias` comes from a part with this `mode`. */
export function matchPartMode(stage: Stage, mode: WriteMode, alias: string): SQL {
  const partIndexes = stage.parts.flatMap((part, index) => (part.mode === mode ? index : []));
  if (partIndexes.length === 0) return sql`false`;
  if (partIndexes.length === stage.parts.length) return sql`true`;
  return sql`${listColumns(['part_index'], alias)} = any(${sql.param(partIndexes)}::integer[])`;
}

/** One `exists` for each set of match columns, which PostgreSQL can hash where a single `or` would loop. */
export const matchSetAsideRows = (stage: Stage, alias: string): SQL[] =>
  stage.matchColumnSets.map(
    (columns, index) => sql`exists (
      select from ${stage.setAsideTable} bad where bad.match_index = ${index} and ${matchColumns(columns, 'bad', alias)})`,
  );

/** Runs a query that returns exactly one row of integer counts. */
export async function queryCounts<Name extends string>(db: Db, query: SQL): Promise<Record<Name, number>> {
  const { rows } = await db.execute(query);
  const entries = Object.entries(rows[0] ?? {}).map(([name, count]) => [name, Number(count)]);
  return Object.fromEntries(entries) as Record<Name, number>;
}
