import { addDays, type Day } from '@aco/domain/days';
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { Db } from '../db/store';
import { customers } from '../db/tables';
import { matchAgent } from './sales-filter';
import { lastPurchases } from './tables';

export const INACTIVE_AFTER_DAYS = 90;

interface InactiveCustomer {
  code: string;
  name: string;
  lastPurchaseDate: Day;
}

/** Customers whose last purchase is at least `INACTIVE_AFTER_DAYS` old, latest first. A credit is not a purchase. */
export async function listInactiveCustomers(
  db: Db,
  { agentCode, today }: { agentCode: string; today: Day },
  limit: number,
): Promise<InactiveCustomer[]> {
  const { customerCode, date } = lastPurchases;
  const isInactive = and(gt(date, ''), lte(date, addDays(today, -INACTIVE_AFTER_DAYS)));
  return db
    .select({ code: customers.code, name: customers.name, lastPurchaseDate: date })
    .from(lastPurchases)
    .innerJoin(customers, eq(customers.code, customerCode))
    .where(and(isInactive, matchAgent(customers.agentCode, agentCode)))
    .orderBy(desc(date), customers.name)
    .limit(limit);
}
