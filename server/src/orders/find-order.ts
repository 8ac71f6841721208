import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { orders } from '../db/tables';

export type StoredOrder = typeof orders.$inferSelect;

export const matchOrder = (companyId: number, id: string): SQL | undefined =>
  and(eq(orders.companyId, companyId), eq(orders.id, id));

/** Reads the order `id` and locks its row for the rest of the transaction. */
export async function lockOrder(transaction: Db, companyId: number, id: string): Promise<StoredOrder | undefined> {
  const [order] = await transaction.select().from(orders).where(matchOrder(companyId, id)).for('update');
  return order;
}

export async function updateOrder(
  db: Db,
  { companyId, id }: Pick<StoredOrder, 'companyId' | 'id'>,
  changes: Partial<StoredOrder>,
): Promise<void> {
  await db.update(orders).set(changes).where(matchOrder(companyId, id));
}
