import type { Day } from '@aco/domain/days';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';
import { salesLines } from '../db/tables';
import { selectChangedKeys, type Changes, type Refresh } from '../sync/changes';
import { addMonths, getMonth, getMonthRange, type DateRange } from './periods';
import { matchRange, rankingColumns } from './sales-filter';
import { dailyTurnover, lastPurchases, rankingRanges, rankings } from './tables';

/** The last 12 months as of today, and as of next month for a device that is offline when the month changes. */
const listRankingRanges = (today: Day): DateRange[] =>
  [0, 1].map((monthOffset) => getMonthRange(addMonths(getMonth(today), monthOffset), 12));

const readStoredRanges = (db: Db): Promise<DateRange[]> =>
  db.select({ from: rankingRanges.firstDay, to: rankingRanges.lastDay }).from(rankingRanges);

type Sign = '+' | '-';

const sumWithSign = (sign: Sign) => sql.raw(`${sign}sum(amount)`);
const addOnConflict = sql`on conflict do update set amount = amount + excluded.amount`;

async function accumulateRankings(db: Db, range: DateRange, condition: SQL, sign: Sign): Promise<void> {
  for (const [dimension, column] of Object.entries(rankingColumns)) {
    await db.run(sql`
      with by_agent (agent_code, code, amount) as materialized (
        select agent_code, ${column}, ${sumWithSign(sign)} from sales_lines
        where ${and(condition, matchRange(salesLines.date, range))} group by 1, 2)
      insert into rankings (first_day, dimension, scope, code, amount)
      select ${range.from}, ${dimension}, 'agent:' || agent_code, code, amount from by_agent
      union all
      select ${range.from}, ${dimension}, 'all', code, sum(amount) from by_agent group by code ${addOnConflict}`);
  }
}

/** Adds `sign` times the amount of each sales line that matches `condition` to every aggregate. */
async function accumulateSales(db: Db, condition: SQL, sign: Sign): Promise<void> {
  await db.run(sql`
    insert into daily_turnover (date, agent_code, amount)
    select date, agent_code, ${sumWithSign(sign)} from sales_lines where ${condition} group by 1, 2 ${addOnConflict}`);
  // A maximum cannot be updated by difference, so the date is cleared here and `fillLastPurchases` looks it up.
  await db.run(sql`
    insert into last_purchases (customer_code, date)
    select distinct customer_code, '' from sales_lines where ${condition} on conflict do update set date = ''`);
  for (const range of await readStoredRanges(db)) await accumulateRankings(db, range, condition, sign);
}

async function accumulateChangedLines(db: Db, changes: Changes, sign: Sign): Promise<void> {
  if (!changes.records.has('salesLines')) return;
  await accumulateSales(db, sql`(date, id) in ${selectChangedKeys('salesLines')}`, sign);
}

/** In a new month this deletes one range and computes one. */
async function updateRankingRanges(db: Db, today: Day): Promise<void> {
  const storedRanges = await readStoredRanges(db);
  const currentRanges = listRankingRanges(today);
  const isMissingFrom = (ranges: DateRange[]) => (range: DateRange) => !ranges.some(({ from }) => from === range.from);
  for (const { from } of storedRanges.filter(isMissingFrom(currentRanges))) {
    for (const table of [rankings, rankingRanges]) await db.delete(table).where(eq(table.firstDay, from));
  }
  for (const range of currentRanges.filter(isMissingFrom(storedRanges))) {
    await db.insert(rankingRanges).values({ firstDay: range.from, lastDay: range.to });
    await accumulateRankings(db, range, sql`true`, '+');
  }
}

/** One index probe for each customer: the customer index ends with the table's key, which starts with the date. */
async function fillLastPurchases(db: Db): Promise<void> {
  await db.run(sql`
    update last_purchases set date = coalesce((
      select date from sales_lines
      where customer_code = last_purchases.customer_code and amount > 0 order by date desc limit 1), '')
    where date = ''`);
}

const needsRebuild = (changes: Changes) => changes.everything || changes.forgotCustomers;

/** Runs before a pull changes the mirror: takes the lines that are about to change out of the aggregates. */
export const subtractChangedSales: Refresh = async (db, changes) => {
  if (!needsRebuild(changes)) await accumulateChangedLines(db, changes, '-');
};

/** Runs after the pull has changed the mirror: adds those lines back. */
export const refreshTurnover: Refresh = async (db, changes) => {
  if (needsRebuild(changes)) {
    for (const table of [dailyTurnover, lastPurchases, rankings, rankingRanges]) await db.delete(table);
    await accumulateSales(db, sql`true`, '+');
  } else {
    await accumulateChangedLines(db, changes, '+');
  }
  await updateRankingRanges(db, changes.today);
  await fillLastPurchases(db);
};
