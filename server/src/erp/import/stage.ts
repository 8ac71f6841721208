import { sql, type SQL } from 'drizzle-orm';
import { sqlTypeOf } from '../../db/columns';
import type { Db } from '../../db/connect';
import type { FeedPart, WriteMode } from './connector';
import { feeds, type FeedName } from './feeds';

/** The rows of one feed and source, in temporary tables, before they are published. */
export interface Stage {
  feed: FeedName;
  source: string;
  /** Full and partial parts share a stage, which is `full` if any of them is. */
  mode: WriteMode;
  tableName: string;
  /** Holds `part_index`, `row_number`, `match_index` and the feed's columns. */
  table: SQL;
  /** The same for rows that were set aside. Their `match_index` points into `matchColumnSets`. */
  setAsideTable: SQL;
  matchColumnSets: string[][];
  parts: { file: string; fileIndex: number; mode: WriteMode; columnNames: string[] }[];
}

export async function createStage(db: Db, { feed, source, mode }: FeedPart, stageIndex: number): Promise<Stage> {
  const tableName = `staged_${stageIndex}`;
  const table = sql.raw(tableName);
  const setAsideTable = sql.raw(`set_aside_${stageIndex}`);
  const columns = feeds[feed].columns.map(({ name, field }) => `"${name}" ${sqlTypeOf(field)}`).join(', ');
  await db.execute(sql`
    create temporary table ${table} (part_index integer, row_number integer, match_index integer, ${sql.raw(columns)})`);
  return { feed, source, mode, tableName, table, setAsideTable, matchColumnSets: [], parts: [] };
}

/** Returns the index of `columns` in the stage's `matchColumnSets`, adding them if they are new. */
export function registerMatchColumns({ matchColumnSets }: Stage, columns: string[]): number {
  const index = matchColumnSets.findIndex((existing) => existing.join() === columns.join());
  return index >= 0 ? index : matchColumnSets.push(columns) - 1;
}

/** Writing a new table is much faster than updating every row of the old one. */
export async function replaceStagedRows(db: Db, { table }: Stage, query: SQL): Promise<void> {
  await db.execute(sql`create temporary table completed as ${query}`);
  await db.execute(sql`drop table ${table}; alter table completed rename to ${table}; analyze ${table}`);
}
