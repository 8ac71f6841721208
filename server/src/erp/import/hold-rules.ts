import type { RecordName } from '@aco/domain/records/all';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { named } from '../../pull/record-sql';
import { feeds, type FeedName } from './feeds';
import type { BatchHold } from './import-result';
import type { Stage } from './stage';
import { listColumns } from './stage-sql';

/** A change of this many rows or fewer is never held. */
const MAX_UNCHECKED_ROWS = 20;
const PRICE_FACTOR = 5;

export type Violation = Pick<BatchHold, 'rule' | 'rowCount' | 'totalCount'>;

function checkShare(hold: Violation, maxPercent: number): Violation[] {
  return hold.rowCount > MAX_UNCHECKED_ROWS && hold.rowCount * 100 > hold.totalCount * maxPercent ? [hold] : [];
}

/** Receivables leave their feed whenever they are paid. */
export const checkWithdrawals = (feed: FeedName, rowCount: number, totalCount: number): Violation[] =>
  checkShare({ rule: 'withdrawals', rowCount, totalCount }, feed === 'receivables' ? 80 : 20);

export const checkPriceMoves = (rowCount: number, totalCount: number): Violation[] =>
  checkShare({ rule: 'prices', rowCount, totalCount }, 20);

/** Conditions on the aliases `stored` and `staged`. A price that disappears has moved by more than any factor. */
export function getPriceConditions(feed: FeedName): { hasPrice: SQL; hasPriceMoved: SQL } {
  const { priceColumn } = feeds[feed];
  if (!priceColumn) return { hasPrice: sql`false`, hasPriceMoved: sql`false` };
  const before = listColumns([priceColumn], 'stored');
  const after = sql`coalesce(${listColumns([priceColumn], 'staged')}, 0)`;
  return {
    hasPrice: sql`${before} > 0`,
    hasPriceMoved: sql`${before} <> ${after} and ${before} > 0
      and greatest(${before}, ${after}) >= ${PRICE_FACTOR} * least(${before}, ${after})`,
  };
}

type RowCountsByDay = Map<string, number>;

/** The stored rows of the stage's source for each day. Empty unless the feed is history. */
export async function countRowsByDay(
  db: Db,
  companyId: number,
  stage: Stage,
  record: RecordName,
): Promise<RowCountsByDay> {
  const { dayColumn } = feeds[stage.feed];
  if (!dayColumn) return new Map();
  const { rows } = await db.execute<{ day: string; count: number }>(sql`
    select ${sql.identifier(dayColumn)} as day, count(*)::integer from ${named(record)}
    where company_id = ${companyId} and source = ${stage.source} group by 1`);
  return new Map(rows.map(({ day, count }) => [day, count]));
}

/** Adds up the days that lose over half of their rows. */
export function checkHistory(before: RowCountsByDay, after: RowCountsByDay): Violation[] {
  const hold: Violation = { rule: 'history', rowCount: 0, totalCount: 0 };
  for (const [day, storedCount] of before) {
    const lostCount = storedCount - (after.get(day) ?? 0);
    if (lostCount * 2 <= storedCount) continue;
    hold.rowCount += lostCount;
    hold.totalCount += storedCount;
  }
  return checkShare(hold, 50);
}
