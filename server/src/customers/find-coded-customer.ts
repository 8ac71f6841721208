import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { customers } from '../db/tables';

export type StoredCustomer = typeof customers.$inferSelect;

export async function findCodedCustomer(db: Db, companyId: number, code: string): Promise<StoredCustomer | undefined> {
  const [customer] = await db
    .select()
    .from(customers)
    .where(and(eq(customers.companyId, companyId), eq(customers.code, code)));
  return customer;
}
