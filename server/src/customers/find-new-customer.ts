import { and, eq, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { newCustomers, orders } from '../db/tables';

export type StoredNewCustomer = typeof newCustomers.$inferSelect;

export const matchNewCustomer = (companyId: number, id: string): SQL | undefined =>
  and(eq(newCustomers.companyId, companyId), eq(newCustomers.id, id));

export const matchPendingCustomers = (companyId: number | Column): SQL | undefined =>
  and(eq(newCustomers.companyId, companyId), eq(newCustomers.status, 'pending'));

/** Reads the submission `id` and locks its row for the rest of the transaction. */
export async function lockNewCustomer(db: Db, companyId: number, id: string): Promise<StoredNewCustomer | undefined> {
  const [customer] = await db.select().from(newCustomers).where(matchNewCustomer(companyId, id)).for('update');
  return customer;
}

/**
 * Reads the submission `id`, or its latest correction. Call it in the transaction that stores an order:
 * the share lock makes a concurrent answer, correction or deletion wait until that order is visible to it.
 */
export async function resolveNewCustomer(
  db: Db,
  companyId: number,
  id: string,
): Promise<StoredNewCustomer | undefined> {
  const [customer] = await db.select().from(newCustomers).where(matchNewCustomer(companyId, id)).for('share');
  if (customer?.status !== 'cancelled') return customer;

  const [correction] = await db
    .select({ id: newCustomers.id })
    .from(newCustomers)
    .where(and(eq(newCustomers.companyId, companyId), eq(newCustomers.replacesId, id)));
  return correction ? resolveNewCustomer(db, companyId, correction.id) : customer;
}

/** Matches the orders that wait for the submission `id` to get an ERP code. */
export const matchWaitingOrders = (companyId: number, id: string): SQL | undefined =>
  and(eq(orders.companyId, companyId), eq(orders.customerCode, ''), eq(orders.newCustomerId, id));
