import { daysBetween } from '@aco/domain/days';
import type { Decimal } from '@aco/domain/decimal';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { among } from '../db/among';
import type { Db } from '../db/store';
import { customers, items, salesLines } from '../db/tables';
import {
  matchAgent,
  matchCategory,
  matchRange,
  rankingColumns,
  sumMoney,
  type RankingDimension,
  type SalesFilter,
} from './sales-filter';
import { rankingRanges, rankings } from './tables';

/** Sorting a line costs about eight times as much as passing over it in an index. */
const MAX_SORTED_DAY_COUNT = 120;

export interface RankingRow {
  /** '' groups the lines without an item, or the customers that have moved to another agent. */
  code: string;
  /** Null when the device has no customer or item with this code. */
  name: string | null;
  amount: Decimal;
}

async function isPrecomputed(db: Db, { from, to, category }: SalesFilter): Promise<boolean> {
  const isSameRange = and(eq(rankingRanges.firstDay, from), eq(rankingRanges.lastDay, to));
  return !category && (await db.$count(rankingRanges, isSameRange)) > 0;
}

function selectPrecomputed(db: Db, dimension: RankingDimension, { from, agentCode }: SalesFilter, limit: number) {
  const { firstDay, scope, code, amount } = rankings;
  const isInScope = eq(scope, agentCode ? `agent:${agentCode}` : 'all');
  return db
    .select({ code, amount })
    .from(rankings)
    .where(and(eq(firstDay, from), eq(rankings.dimension, dimension), isInScope, ne(amount, '0')))
    .orderBy(desc(amount), code)
    .limit(limit);
}

function selectFromSalesLines(db: Db, dimension: RankingDimension, filter: SalesFilter, limit: number) {
  const code = rankingColumns[dimension];
  const amount = sumMoney(salesLines.amount);
  const isShortRange = filter.from !== '' && daysBetween(filter.from, filter.to) <= MAX_SORTED_DAY_COUNT;
  // The unary plus makes SQLite group along the covering index of `code`, instead of sorting the lines of the range.
  const date = filter.category || isShortRange ? salesLines.date : sql`+${salesLines.date}`;
  return db
    .select({ code, amount })
    .from(salesLines)
    .where(
      and(matchRange(date, filter), matchAgent(salesLines.agentCode, filter.agentCode), matchCategory(filter.category)),
    )
    .groupBy(code)
    .having(sql`${amount} <> 0`)
    .orderBy(desc(amount), code)
    .limit(limit);
}

/** The `limit` customers or items with the highest turnover. */
export async function readRanking(
  db: Db,
  dimension: RankingDimension,
  filter: SalesFilter,
  limit: number,
): Promise<RankingRow[]> {
  const selectRows = (await isPrecomputed(db, filter)) ? selectPrecomputed : selectFromSalesLines;
  const rows = await selectRows(db, dimension, filter, limit);

  const table = dimension === 'customer' ? customers : items;
  const codes = rows.map((row) => row.code);
  const namedRows = await db.select({ code: table.code, name: table.name }).from(table).where(among(table.code, codes));
  const names = new Map(namedRows.map(({ code, name }) => [code, name]));
  return rows.map((row) => ({ ...row, name: names.get(row.code) ?? null }));
}
