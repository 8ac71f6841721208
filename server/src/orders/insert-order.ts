import { order, type Order } from '@aco/domain/records/orders';
import { sql, type Placeholder } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { prepareOnce } from '../db/prepare-once';
import { orders } from '../db/tables';

type NewOrder = Order & { companyId: number; contentHash: string; creditSequence: number | null };

const placeholders = Object.fromEntries(
  ['companyId', 'contentHash', 'creditSequence', ...Object.keys(order)].map((name) => [name, sql.placeholder(name)]),
) as Record<keyof NewOrder, Placeholder>;

const prepareInsert = prepareOnce((db) =>
  db.insert(orders).values(placeholders).onConflictDoNothing().prepare('insert_order'),
);

/** Returns false if its `id` or its `creditSequence` is taken. */
export async function insertOrder(db: Db, newOrder: NewOrder): Promise<boolean> {
  const { rowCount } = await prepareInsert(db).execute(newOrder);
  return rowCount === 1;
}
