import { sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { feeds } from './feeds';
import { MAX_LISTED_PROBLEMS, quoteValue, type ProblemList } from './problems';
import { registerMatchColumns, type Stage } from './stage';
import { listColumns } from './stage-sql';

const MAX_NAMED_FILES = 5;

/** Of rows that share a key, one is kept if they agree. If they disagree, all are marked as bad and reported. */
async function resolveDuplicates(db: Db, stage: Stage, problems: ProblemList): Promise<void> {
  const { key, columns } = feeds[stage.feed];
  const { table } = stage;
  const keyList = listColumns(key, 'staged');
  // Grouping by a hash of the key is several times cheaper than grouping by the key, and rules out most files.
  const { rowCount } = await db.execute(sql`
    select from ${table} staged where match_index is null
    group by hash_record_extended(row(${keyList}), 0) having count(*) > 1 limit 1`);
  if (!rowCount) return;

  const valueList = listColumns(columns.map((column) => column.name));
  await db.execute(sql`
    delete from ${table} staged using (
      select ctid, row_number() over (partition by ${valueList} order by part_index, row_number) as copy_number
      from ${table} where match_index is null
    ) numbered where staged.ctid = numbered.ctid and copy_number > 1`);

  const conflicts = sql`
    select staged.*, staged.ctid as row_id, count(*) over (partition by ${keyList}) as key_count
    from ${table} staged where match_index is null`;
  const { rows } = await db.execute<{ part_index: number; row_number: number; key: string; total: string }>(sql`
    select part_index, row_number, concat_ws(' ', ${keyList}) as key, count(*) over () as total
    from (${conflicts}) staged where key_count > 1 order by part_index, row_number limit ${MAX_LISTED_PROBLEMS}`);
  if (!rows[0]) return;

  await db.execute(sql`
    update ${table} staged set match_index = ${registerMatchColumns(stage, key)}
    from (${conflicts}) duplicate where key_count > 1 and staged.ctid = duplicate.row_id`);
  const files = [...new Map(stage.parts.map(({ fileIndex, file }) => [fileIndex, quoteValue(file)])).values()];
  const location = files.length > 1 ? ` in ${files.slice(0, MAX_NAMED_FILES).join(', ')}` : '';
  for (const row of rows) {
    const value = `${quoteValue(row.key.trim())} (${key.join(', ')})`;
    problems.add({
      file: stage.parts[row.part_index]?.file ?? '',
      row: row.row_number,
      column: key.includes('number') ? 'number' : (key[0] ?? null),
      message: {
        en: `Another row${location} has the same key ${value} with different values.`,
        it: `Un’altra riga${location} ha la stessa chiave ${value} con valori diversi.`,
      },
    });
  }
  problems.count += Number(rows[0].total) - rows.length;
}

/** Leaves only good rows with distinct keys in the stage's table, and moves the others to its `setAsideTable`. */
export async function setAsideRows(db: Db, stage: Stage, problems: ProblemList): Promise<void> {
  if (feeds[stage.feed].key.length > 0 && stage.mode !== 'delete') await resolveDuplicates(db, stage, problems);
  if (stage.matchColumnSets.length === 0) return;
  await db.execute(sql`
    create temporary table ${stage.setAsideTable} as
    with moved as (delete from ${stage.table} where match_index is not null returning *) select * from moved`);
}
