import type { Decimal } from '@aco/domain/decimal';
import type { Commission } from '@aco/domain/records/ledger';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { agents, commissions, customers } from '../db/tables';
import { listPeriods } from './list-periods';
import type { DateRange, Month } from './periods';
import { matchRange, sumMoney } from './sales-filter';

export interface CommissionFilter extends DateRange {
  agentCode: string;
}

/** `customerName` is the code of a withdrawn customer, and '' for one that has moved to another agent. */
export type CommissionRow = Commission & { customerName: string };

export interface CommissionStatement extends CommissionFilter {
  agentName: string;
  /** Latest first. */
  rows: CommissionRow[];
  totals: Record<'base' | 'amount' | 'paid' | 'unpaid', Decimal>;
}

const NO_LIMIT = -1;

/** `limit` applies to `rows`; `totals` always cover the whole range. */
export async function getCommissionStatement(
  db: Db,
  filter: CommissionFilter,
  limit = NO_LIMIT,
): Promise<CommissionStatement> {
  const { agentCode, customerCode, docDate, docNo, base, amount, paid } = commissions;
  const condition = and(eq(agentCode, filter.agentCode), matchRange(docDate, filter));
  const [agent] = await db.select({ name: agents.name }).from(agents).where(eq(agents.code, filter.agentCode));
  const rows = await db
    .select({
      ...getTableColumns(commissions),
      customerName: sql<string>`coalesce(${customers.name}, ${customerCode})`,
    })
    .from(commissions)
    .leftJoin(customers, eq(customers.code, customerCode))
    .where(condition)
    .orderBy(desc(docDate), desc(docNo))
    .limit(limit);
  const [totals] = await db
    .select({
      base: sumMoney(base),
      amount: sumMoney(amount),
      paid: sumMoney(sql`iif(${paid}, ${amount}, 0)`),
      unpaid: sumMoney(sql`iif(${paid}, 0, ${amount})`),
    })
    .from(commissions)
    .where(condition);
  if (!totals) throw new Error('The commission aggregate returned no row');
  return { ...filter, agentName: agent?.name ?? filter.agentCode, rows, totals };
}

/** The months in which the agent has commissions, latest first. */
export const listCommissionMonths = (db: Db, agentCode: string): Promise<Month[]> =>
  listPeriods(db, commissions.docDate, 'month', eq(commissions.agentCode, agentCode));
