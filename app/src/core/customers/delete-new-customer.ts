import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { orders } from '../db/tables';
import { matchCustomer } from '../orders/match-customer';
import { isNotTakenBack, readOutboxOrders } from '../orders/outbox-orders';
import type { Account } from '../session/account';
import { enqueue, entriesOf } from '../sync/outbox';
import { outbox } from '../sync/tables';
import { discardCustomerForm } from './customer-form';
import { findUncodedCustomer } from './uncoded-customers';

type DeleteCustomerResult = { ok: true } | { ok: false; error: 'read-only' | 'not-pending' | 'has-orders' };

async function hasSubmittedOrders(db: Db, account: Account, id: string): Promise<boolean> {
  const mirroredCount = await db.$count(orders, and(matchCustomer(orders, id), isNotTakenBack));
  const outboxOrders = await readOutboxOrders(db, account, { customerRef: id });
  return mirroredCount > 0 || outboxOrders.some(({ status }) => status !== 'rejected');
}

/** Deletes a pending or rejected customer. Its drafts are kept and can be moved to another customer. */
export async function deleteNewCustomer(account: Account, id: string): Promise<DeleteCustomerResult> {
  if (account.isReadOnly()) return { ok: false, error: 'read-only' };

  return account.store.write(async (db): Promise<DeleteCustomerResult> => {
    if (!(await findUncodedCustomer(db, id))) return { ok: false, error: 'not-pending' };
    if (await hasSubmittedOrders(db, account, id)) return { ok: false, error: 'has-orders' };

    const [entry] = await entriesOf(db, 'newCustomer', eq(outbox.id, id));
    // An untried correction is still uploaded, because it is what cancels the submission before it.
    const isOnlyOnDevice = entry?.state === 'refused' || (entry?.firstTriedIn === null && !entry.payload.replacesId);
    if (isOnlyOnDevice) await db.delete(outbox).where(eq(outbox.id, id));
    else await enqueue(db, { kind: 'deleteCustomer', payload: { id }, at: account.now() });
    await discardCustomerForm(db, id);
    return { ok: true };
  });
}
