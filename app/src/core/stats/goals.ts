import { daysBetween, yearOf, type Day } from '@aco/domain/days';
import { canonical, type Decimal } from '@aco/domain/decimal';
import Big from 'big.js';
import type { Db } from '../db/store';
import { agents } from '../db/tables';
import { matchAgent, matchRange, sumMoney } from './sales-filter';
import { dailyTurnover } from './tables';

export interface GoalProgress {
  target: Decimal;
  /** Truncated to one decimal, so 99.96 is never shown as 100. */
  percent: Decimal;
  /** The elapsed fraction of the year, today included. */
  elapsedFraction: number;
  /** The turnover that an even pace would have reached today. */
  expectedAmount: Decimal;
  status: 'reached' | 'on-track' | 'behind';
}

export interface Goal {
  agentCode: string;
  agentName: string;
  yearToDate: Decimal;
  /** Null for an agent without a positive target. */
  progress: GoalProgress | null;
}

export function getGoalProgress(yearToDate: Decimal, target: Decimal | null, today: Day): GoalProgress | null {
  if (target === null || Big(target).lte(0)) return null;
  const lastYearEnd = `${yearOf(today) - 1}-12-31`;
  const elapsedDayCount = daysBetween(lastYearEnd, today);
  const yearDayCount = daysBetween(lastYearEnd, `${yearOf(today)}-12-31`);
  const expectedAmount = canonical('money', Big(target).times(elapsedDayCount).div(yearDayCount));
  const pace = Big(yearToDate).gte(expectedAmount) ? 'on-track' : 'behind';
  return {
    target,
    percent: Big(yearToDate).times(100).div(target).round(1, Big.roundDown).toFixed(),
    elapsedFraction: elapsedDayCount / yearDayCount,
    expectedAmount,
    status: Big(yearToDate).gte(target) ? 'reached' : pace,
  };
}

/** This year's goals by agent name. `agentCode` '' selects every agent. */
export async function readGoals(db: Db, agentCode: string, today: Day): Promise<Goal[]> {
  const totals = await db
    .select({ code: dailyTurnover.agentCode, amount: sumMoney(dailyTurnover.amount) })
    .from(dailyTurnover)
    .where(matchRange(dailyTurnover.date, { from: `${yearOf(today)}-01-01`, to: today }))
    .groupBy(dailyTurnover.agentCode);
  const amounts = new Map(totals.map(({ code, amount }) => [code, amount]));

  const agentRows = await db.select().from(agents).where(matchAgent(agents.code, agentCode)).orderBy(agents.name);
  return agentRows.map(({ code, name, yearlyTarget }) => {
    const yearToDate = amounts.get(code) ?? '0.00';
    return { agentCode: code, agentName: name, yearToDate, progress: getGoalProgress(yearToDate, yearlyTarget, today) };
  });
}
