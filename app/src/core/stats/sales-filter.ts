import { and, eq, gte, lte, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { salesLines } from '../db/tables';
import type { DateRange } from './periods';

/** '' selects every agent, or every category. */
export interface SalesFilter extends DateRange {
  agentCode: string;
  category: string;
}

export const rankingColumns = { customer: salesLines.customerCode, item: salesLines.itemCode };
export type RankingDimension = keyof typeof rankingColumns;

export const matchRange = (date: SQLWrapper, { from, to }: DateRange): SQL | undefined =>
  and(from ? gte(date, from) : undefined, to ? lte(date, to) : undefined);

export const matchAgent = (column: Column, agentCode: string): SQL | undefined =>
  agentCode ? eq(column, agentCode) : undefined;

export const matchCategory = (category: string): SQL | undefined =>
  category ? sql`${salesLines.itemCode} in (select code from items where category = ${category})` : undefined;

export const sumMoney = (amount: SQLWrapper) => sql`coalesce(sum(${amount}), 0)`.mapWith(salesLines.amount);
