import { yearOf, type Day } from '@aco/domain/days';
import { canonical, sum, type Decimal } from '@aco/domain/decimal';
import Big from 'big.js';
import { and, ne, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { salesLines } from '../db/tables';
import { addMonths, getComparisonRange, getMonth, getMonthRange } from './periods';
import { matchAgent, matchCategory, matchRange, sumMoney, type SalesFilter } from './sales-filter';
import { dailyTurnover } from './tables';

export interface TurnoverPoint {
  /** A month (`2026-07`), or a year (`2026`) when the range is unbounded. */
  period: string;
  amount: Decimal;
  /** The same month, whole, one year earlier. Null for a year. */
  previousAmount: Decimal | null;
}

export interface TurnoverComparison {
  /** The elapsed days of the range, one year earlier. */
  samePeriodTotal: Decimal;
  /** The 12 months before the range. */
  previousTotal: Decimal;
  /** Against `samePeriodTotal`; null unless that is positive. */
  changePercent: Decimal | null;
}

export interface Turnover {
  total: Decimal;
  points: TurnoverPoint[];
  /** Null when the range is unbounded. */
  comparison: TurnoverComparison | null;
}

const prefixLengths = { year: 4, month: 7 };

async function sumByPeriod(db: Db, filter: SalesFilter, unit: 'year' | 'month'): Promise<Map<string, Decimal>> {
  // The aggregate has no category, because an item's category can change without any change to its sales.
  const source = filter.category ? salesLines : dailyTurnover;
  const rows = await db
    .select({ period: sql<string>`substr(${source.date}, 1, ${prefixLengths[unit]})`, amount: sumMoney(source.amount) })
    .from(source)
    .where(
      and(
        matchRange(source.date, filter),
        matchAgent(source.agentCode, filter.agentCode),
        matchCategory(filter.category),
      ),
    )
    .groupBy(sql`1`)
    .orderBy(sql`1`);
  return new Map(rows.map(({ period, amount }) => [period, amount]));
}

const sumAmounts = (amounts: Map<string, Decimal>) => canonical('money', sum([...amounts.values()]));

/** Null unless `baseline` is positive. */
export function getChangePercent(total: Decimal, baseline: Decimal): Decimal | null {
  return Big(baseline).gt(0) ? Big(total).minus(baseline).times(100).div(baseline).round(1).toFixed() : null;
}

async function readYearlyTurnover(db: Db, filter: SalesFilter): Promise<Turnover> {
  const amounts = await sumByPeriod(db, filter, 'year');
  const points = [...amounts]
    .filter(([, amount]) => !Big(amount).eq(0))
    .map(([period, amount]) => ({ period, amount, previousAmount: null }));
  return { total: sumAmounts(amounts), points, comparison: null };
}

/** `filter` is unbounded, or it starts on the first day of a month and covers at most 12 months. */
export async function readTurnover(db: Db, filter: SalesFilter, today: Day): Promise<Turnover> {
  if (!filter.from) return readYearlyTurnover(db, filter);

  const firstMonth = getMonth(filter.from);
  const amounts = await sumByPeriod(db, filter, 'month');
  const previousAmounts = await sumByPeriod(
    db,
    { ...filter, ...getMonthRange(addMonths(firstMonth, -1), 12) },
    'month',
  );
  const samePeriodTotal = sumAmounts(
    await sumByPeriod(db, { ...filter, ...getComparisonRange(filter, today) }, 'year'),
  );
  const total = sumAmounts(amounts);

  return {
    total,
    points: Array.from({ length: 12 }, (_, index) => addMonths(firstMonth, index)).map((month) => ({
      period: month,
      amount: amounts.get(month) ?? '0.00',
      previousAmount: previousAmounts.get(addMonths(month, -12)) ?? '0.00',
    })),
    comparison: {
      samePeriodTotal,
      previousTotal: sumAmounts(previousAmounts),
      changePercent: getChangePercent(total, samePeriodTotal),
    },
  };
}

/** The current year and every year with sales, latest first. */
export async function listSalesYears(db: Db, today: Day): Promise<string[]> {
  const rows = await db
    .selectDistinct({ year: sql<string>`substr(${dailyTurnover.date}, 1, 4)` })
    .from(dailyTurnover)
    .where(ne(dailyTurnover.amount, '0'));
  return [...new Set([String(yearOf(today)), ...rows.map((row) => row.year)])].sort().reverse();
}
