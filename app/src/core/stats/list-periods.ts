import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';
import type { Period } from './periods';

/** A day starts with its year and its month. */
export const prefixLengths = { year: 4, month: 7 };
export type PeriodUnit = keyof typeof prefixLengths;

/** The years or months of `date` in the rows that match `condition`, latest first, with one index seek for each. */
export async function listPeriods(db: Db, date: Column, unit: PeriodUnit, condition: SQL): Promise<Period[]> {
  const rows = await db.values<[Period]>(sql`
    with recursive periods (period) as (
      select 'never'
      union all
      select (
        select substr(${date}, 1, ${prefixLengths[unit]}) from ${date.table}
        where ${date} < period and ${condition} order by ${date} desc limit 1)
      from periods where period is not null
    )
    select period from periods where period <> 'never'`);
  return rows.flat();
}
