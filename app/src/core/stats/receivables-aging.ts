import { addDays, type Day } from '@aco/domain/days';
import type { Decimal } from '@aco/domain/decimal';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { customers, receivables } from '../db/tables';
import { isOpenReceivable } from '../documents/open-receivables';
import type { RankingRow } from './rankings';
import { matchAgent, sumMoney } from './sales-filter';

/** By days overdue. */
const agingBuckets = ['not-due', '1-30', '31-60', '61-90', 'over-90'] as const;
export type AgingBucket = (typeof agingBuckets)[number];

interface AgingFilter {
  /** The customer's current agent; '' selects every agent. */
  agentCode: string;
  today: Day;
}

const { customerCode, dueDate, amount, paid } = receivables;
const outstandingAmount = sumMoney(sql`${amount} - ${paid}`);

// The first branch is `isOverdue` of the domain, negated: neither a credit note nor an overpayment is overdue.
const selectBucket = (today: Day) => sql<AgingBucket>`case
  when ${dueDate} >= ${today} or ${amount} <= 0 or ${paid} >= ${amount} then 'not-due'
  when ${dueDate} >= ${addDays(today, -30)} then '1-30'
  when ${dueDate} >= ${addDays(today, -60)} then '31-60'
  when ${dueDate} >= ${addDays(today, -90)} then '61-90'
  else 'over-90' end`;

const matchOpenReceivables = (agentCode: string) => and(isOpenReceivable, matchAgent(customers.agentCode, agentCode));

/** The buckets that have receivables, in order. The amounts add up to the customers' total balance. */
export async function readReceivablesAging(
  db: Db,
  { agentCode, today }: AgingFilter,
): Promise<{ bucket: AgingBucket; amount: Decimal }[]> {
  const rows = await db
    .select({ bucket: selectBucket(today), amount: outstandingAmount })
    .from(receivables)
    .leftJoin(customers, eq(customers.code, customerCode))
    .where(matchOpenReceivables(agentCode))
    .groupBy(sql`1`);
  return agingBuckets.flatMap((bucket) => rows.filter((row) => row.bucket === bucket));
}

/** The `limit` customers that owe the most in `bucket`. */
export async function listDebtors(
  db: Db,
  { agentCode, today }: AgingFilter,
  bucket: AgingBucket,
  limit: number,
): Promise<RankingRow[]> {
  return db
    .select({ code: customerCode, name: customers.name, amount: outstandingAmount })
    .from(receivables)
    .leftJoin(customers, eq(customers.code, customerCode))
    .where(and(matchOpenReceivables(agentCode), eq(selectBucket(today), bucket)))
    .groupBy(customerCode)
    .orderBy(desc(outstandingAmount), customerCode)
    .limit(limit);
}
