import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import type { WriteMode } from './connector';
import type { FeedName } from './feeds';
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

/** Whether two rows belong to the same document, for the feeds that are replaced or added by document. */
export function matchDocument(feed: FeedName, left: string, right: string): SQL | null {
  if (feed === 'documents') return matchColumns(['type', 'year', 'number'], left, right);
  if (feed !== 'sales_lines') return null;
  // A sales line has no document type, and an unrelated credit note may share an invoice's number.
  return sql`${matchColumns(['year', 'doc_no'], left, right)} and ${listColumns(['doc_no'], left)} <> ''
    and (${matchColumns(['date'], left, right)} or ${matchColumns(['customer_code'], left, right)})`;
}

/** Whether the staged row `alias` comes from a part with this `mode`. */
export function matchPartMode(stage: Stage, mode: WriteMode, alias: string): SQL {
  const partIndexes = stage.parts.flatMap((part, index) => (part.mode === mode ? index : []));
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
