import { yearOf, type Day } from '@aco/domain/days';
import { canonical, sum, type Decimal } from '@aco/domain/decimal';
import Big from 'big.js';
import { and, ne, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { salesLines } from '../db/tables';
import { listPeriods, prefixLengths, type PeriodUnit } from './list-periods';
import { addMonths, getComparisonRange, getMonth } from './periods';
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

/** `partialAmount` counts only the days up to `partialEnd`. */
function sumByPeriod(db: Db, filter: SalesFilter, unit: PeriodUnit, partialEnd: Day = '') {
  // The aggregate has no category, because an item's category can change without any change to its sales.
  const source = filter.category ? salesLines : dailyTurnover;
  const { date, agentCode, amount } = source;
  return db
    .select({
      period: sql<string>`substr(${date}, 1, ${prefixLengths[unit]})`,
      amount: sumMoney(amount),
      partialAmount: sumMoney(sql`iif(${date} <= ${partialEnd}, ${amount}, 0)`),
    })
    .from(source)
    .where(and(matchRange(date, filter), matchAgent(agentCode, filter.agentCode), matchCategory(filter.category)))
    .groupBy(sql`1`)
    .orderBy(sql`1`);
}

const sumAmounts = (amounts: Decimal[]) => canonical('money', sum(amounts));

/** Null unless `baseline` is positive. */
export function getChangePercent(total: Decimal, baseline: Decimal): Decimal | null {
  return Big(baseline).gt(0) ? Big(total).minus(baseline).times(100).div(baseline).round(1).toFixed() : null;
}

async function readYearlyTurnover(db: Db, filter: SalesFilter): Promise<Turnover> {
  const years = await sumByPeriod(db, filter, 'year');
  const points = years
    .filter(({ amount }) => !Big(amount).eq(0))
    .map(({ period, amount }) => ({ period, amount, previousAmount: null }));
  return { total: sumAmounts(years.map((row) => row.amount)), points, comparison: null };
}

/** `filter` is unbounded, or it starts on the first day of a month and covers at most 12 months. */
export async function readTurnover(db: Db, filter: SalesFilter, today: Day): Promise<Turnover> {
  if (!filter.from) return readYearlyTurnover(db, filter);

  const firstMonth = getMonth(filter.from);
  const comparisonRange = getComparisonRange(filter, today);
  const months = await sumByPeriod(db, { ...filter, from: comparisonRange.from }, 'month', comparisonRange.to);
  const amounts = new Map(months.map(({ period, amount }) => [period, amount]));
  const previousMonths = months.filter(({ period }) => period < firstMonth);
  const samePeriodTotal = sumAmounts(previousMonths.map((row) => row.partialAmount));
  const total = sumAmounts(months.filter(({ period }) => period >= firstMonth).map((row) => row.amount));

  return {
    total,
    points: Array.from({ length: 12 }, (_, index) => addMonths(firstMonth, index)).map((month) => ({
      period: month,
      amount: amounts.get(month) ?? '0.00',
      previousAmount: amounts.get(addMonths(month, -12)) ?? '0.00',
    })),
    comparison: {
      samePeriodTotal,
      previousTotal: sumAmounts(previousMonths.map((row) => row.amount)),
      changePercent: getChangePercent(total, samePeriodTotal),
    },
  };
}

/** The current year and every year with sales, latest first. */
export async function listSalesYears(db: Db, today: Day): Promise<string[]> {
  const years = await listPeriods(db, dailyTurnover.date, 'year', ne(dailyTurnover.amount, '0'));
  return [...new Set([String(yearOf(today)), ...years])].sort().reverse();
}
