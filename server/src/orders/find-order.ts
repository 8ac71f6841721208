import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { prepareOnce } from '../db/prepare-once';
import { orders } from '../db/tables';

export type StoredOrder = typeof orders.$inferSelect;

export const matchOrder = (companyId: number | Placeholder, id: string | Placeholder): SQL | undefined =>
  and(eq(orders.companyId, companyId), eq(orders.id, id));

const prepareLock = prepareOnce((db) =>
  db
    .select()
    .from(orders)
    .where(matchOrder(sql.placeholder('companyId'), sql.placeholder('id')))
    .for('update')
    .prepare('lock_order'),
);

/** Reads the order `id` and locks its row for the rest of the transaction. */
export async function lockOrder(transaction: Db, companyId: number, id: string): Promise<StoredOrder | undefined> {
  const [order] = await prepareLock(transaction).execute({ companyId, id });
  return order;
}

export async function updateOrder(
  db: Db,
  { companyId, id }: Pick<StoredOrder, 'companyId' | 'id'>,
  changes: Partial<StoredOrder>,
): Promise<void> {
  await db.update(orders).set(changes).where(matchOrder(companyId, id));
}
