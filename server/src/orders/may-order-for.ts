import { and, eq, sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { StoredNewCustomer } from '../customers/find-new-customer';
import type { Db } from '../db/connect';
import { customerAgents, tombstones } from '../pull/tables';
import type { OrderCustomer } from './read-order-terms';

/** Whether `code` is, or ever was, one of the caller's customers. `customer` is its current row, if it has one. */
export async function mayOrderForCustomer(
  db: Db,
  { user, company }: Caller,
  code: string,
  customer: OrderCustomer | undefined,
): Promise<boolean> {
  if (user.role === 'customer') return code === user.customerCode;
  if (customer && (user.role === 'manager' || customer.agentCode === user.agentCode)) return true;

  if (user.role === 'agent') {
    const wasAssigned = and(
      eq(customerAgents.companyId, company.id),
      eq(customerAgents.agentCode, user.agentCode),
      eq(customerAgents.customerCode, code),
    );
    return (await db.$count(customerAgents, wasAssigned)) > 0;
  }
  const wasWithdrawn = and(
    eq(tombstones.companyId, company.id),
    eq(tombstones.record, 'customers'),
    sql`${tombstones.row} ->> 'code' = ${code}`,
  );
  return (await db.$count(tombstones, wasWithdrawn)) > 0;
}

export function mayOrderForNewCustomer({ user }: Caller, customer: StoredNewCustomer): boolean {
  if (user.role !== 'agent') return user.role === 'manager';
  return customer.createdBy === user.id || customer.agentCode === user.agentCode;
}
