import { addDays, type Day } from '@aco/domain/days';
import { and, desc, lte, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { customers } from '../db/tables';
import { matchAgent } from './sales-filter';

export const INACTIVE_AFTER_DAYS = 90;

export interface InactiveCustomer {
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
  // One index probe for each customer: the customer index ends with the table's key, which starts with the date.
  const lastPurchaseDate = sql<Day>`(select date from sales_lines
    where customer_code = customers.code and amount > 0 order by date desc limit 1)`;
  return db
    .select({ code: customers.code, name: customers.name, lastPurchaseDate })
    .from(customers)
    .where(and(matchAgent(customers.agentCode, agentCode), lte(lastPurchaseDate, addDays(today, -INACTIVE_AFTER_DAYS))))
    .orderBy(desc(lastPurchaseDate), customers.name)
    .limit(limit);
}
