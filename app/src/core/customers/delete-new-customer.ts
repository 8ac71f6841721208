import { and, eq, ne, notInArray, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { orders } from '../db/tables';
import type { Account } from '../session/account';
import { enqueue, entriesOf } from '../sync/outbox';
import { outbox } from '../sync/tables';
import { discardCustomerForm } from './customer-form';
import { findCustomer } from './find-customer';
import { findUncodedCustomer } from './uncoded-customers';

export type DeleteCustomerResult = { ok: true } | { ok: false; error: 'read-only' | 'not-pending' | 'has-orders' };

/** Counts the orders taken before a correction too, which name an earlier id. */
async function hasSubmittedOrders(db: Db, id: string): Promise<boolean> {
  const mirrored = await db
    .selectDistinct({ newCustomerId: orders.newCustomerId })
    .from(orders)
    .where(and(eq(orders.customerCode, ''), ne(orders.status, 'cancelled')));
  const isUnmirrored = notInArray(outbox.id, db.select({ id: orders.id }).from(orders));
  const unmirrored = await db
    .selectDistinct({ newCustomerId: sql<string | null>`${outbox.payload} ->> 'newCustomerId'` })
    .from(outbox)
    .where(and(eq(outbox.kind, 'order'), ne(outbox.state, 'refused'), isUnmirrored));

  for (const { newCustomerId } of [...mirrored, ...unmirrored]) {
    if (newCustomerId && (await findCustomer(db, newCustomerId))?.ref === id) return true;
  }
  return false;
}

/** Deletes a pending or rejected customer. Its drafts are kept and can be moved to another customer. */
export async function deleteNewCustomer(account: Account, id: string): Promise<DeleteCustomerResult> {
  if (account.isReadOnly()) return { ok: false, error: 'read-only' };

  return account.store.write(async (db): Promise<DeleteCustomerResult> => {
    if (!(await findUncodedCustomer(db, id))) return { ok: false, error: 'not-pending' };
    if (await hasSubmittedOrders(db, id)) return { ok: false, error: 'has-orders' };

    const [entry] = await entriesOf(db, 'newCustomer', eq(outbox.id, id));
    // An untried correction is still uploaded, because it is what cancels the submission before it.
    const isOnlyOnDevice = entry?.state === 'refused' || (entry?.firstTriedIn === null && !entry.payload.replacesId);
    if (isOnlyOnDevice) await db.delete(outbox).where(eq(outbox.id, id));
    else await enqueue(db, { kind: 'deleteCustomer', payload: { id }, at: account.now() });
    await discardCustomerForm(db, id);
    return { ok: true };
  });
}
