import type { Day } from '@aco/domain/days';
import { and, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';
import { salesLines } from '../db/tables';
import { selectChangedKeys, type Changes, type Refresh } from '../sync/changes';
import { addMonths, getMonth, getMonthRange, type DateRange } from './periods';
import { matchRange, rankingColumns } from './sales-filter';
import { dailyTurnover, lastPurchases, rankingRanges, rankings } from './tables';

/** The last 12 months as of today, and as of next month for a device that is offline when the month changes. */
const listRankingRanges = (today: Day): DateRange[] =>
  [0, 1].map((monthOffset) => getMonthRange(addMonths(getMonth(today), monthOffset), 12));

/** Adds `sign` times the amount of each sales line that matches `condition` to every aggregate. */
async function accumulateSales(db: Db, today: Day, condition: SQL, sign: '+' | '-'): Promise<void> {
  const signedSum = sql.raw(`${sign}sum(amount)`);
  const addOnConflict = sql`on conflict do update set amount = amount + excluded.amount`;
  await db.run(sql`
    insert into daily_turnover (date, agent_code, amount)
    select date, agent_code, ${signedSum} from sales_lines where ${condition} group by 1, 2 ${addOnConflict}`);
  // A maximum cannot be updated by difference, so the date is cleared here and `fillLastPurchases` looks it up.
  await db.run(sql`
    insert into last_purchases (customer_code, date)
    select distinct customer_code, '' from sales_lines where ${condition} on conflict do update set date = ''`);

  for (const range of listRankingRanges(today)) {
    for (const [dimension, column] of Object.entries(rankingColumns)) {
      await db.run(sql`
        with by_agent (agent_code, code, amount) as materialized (
          select agent_code, ${column}, ${signedSum} from sales_lines
          where ${and(condition, matchRange(salesLines.date, range))} group by 1, 2)
        insert into rankings (first_day, dimension, scope, code, amount)
        select ${range.from}, ${dimension}, 'agent:' || agent_code, code, amount from by_agent
        union all
        select ${range.from}, ${dimension}, 'all', code, sum(amount) from by_agent group by code ${addOnConflict}`);
    }
  }
}

async function accumulateChangedLines(db: Db, changes: Changes, sign: '+' | '-'): Promise<void> {
  if (!changes.records.has('salesLines')) return;
  await accumulateSales(db, changes.today, sql`(date, id) in ${selectChangedKeys('salesLines')}`, sign);
}

async function rebuildAggregates(db: Db, today: Day): Promise<void> {
  for (const table of [dailyTurnover, lastPurchases, rankings, rankingRanges]) await db.delete(table);
  const ranges = listRankingRanges(today).map(({ from, to }) => ({ firstDay: from, lastDay: to }));
  await db.insert(rankingRanges).values(ranges);
  await accumulateSales(db, today, sql`true`, '+');
}

/** One index probe for each customer: the customer index ends with the table's key, which starts with the date. */
async function fillLastPurchases(db: Db): Promise<void> {
  await db.run(sql`
    update last_purchases set date = coalesce((
      select date from sales_lines
      where customer_code = last_purchases.customer_code and amount > 0 order by date desc limit 1), '')
    where date = ''`);
}

async function needsRebuild(db: Db, changes: Changes): Promise<boolean> {
  if (changes.everything || changes.forgotCustomers) return true;
  const storedRanges = await db.select().from(rankingRanges);
  return !listRankingRanges(changes.today).every(({ from }) => storedRanges.some(({ firstDay }) => firstDay === from));
}

/** Runs before a pull changes the mirror: takes the lines that are about to change out of the aggregates. */
export const subtractChangedSales: Refresh = async (db, changes) => {
  if (!(await needsRebuild(db, changes))) await accumulateChangedLines(db, changes, '-');
};

/** Runs after the pull has changed the mirror: adds those lines back. */
export const refreshTurnover: Refresh = async (db, changes) => {
  if (await needsRebuild(db, changes)) await rebuildAggregates(db, changes.today);
  else await accumulateChangedLines(db, changes, '+');
  await fillLastPurchases(db);
};
