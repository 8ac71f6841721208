import { findCustomer } from '../customers/find-customer';
import { refuseWith, succeedWith, type DraftResult } from '../drafts/draft-result';
import { insertDraft, toDraftCustomer, writeUnlessReadOnly } from '../drafts/edit-draft';
import { saveRepricedLines } from '../drafts/reprice-draft';
import type { LineChange } from '../drafts/reprice-lines';
import { saleTo } from '../prices/terms';
import type { Account } from '../session/account';
import { findOrder } from './find-order';
import { getCustomerRef } from './match-customer';

/** Copies an order into a new draft at today's prices. Its delivery date, reference, exception and signature are not copied. */
export function duplicateOrder(
  account: Account,
  orderId: string,
): Promise<DraftResult<{ draftId: string; changes: LineChange[] }>> {
  return writeUnlessReadOnly(account, async (db) => {
    const order = await findOrder(db, account, orderId);
    if (!order) return refuseWith('order-not-found');
    const customer = await findCustomer(db, getCustomerRef(order));
    if (!customer) return refuseWith('customer-not-found');

    const draftId = account.device.newId();
    const { shipToCode, notes } = order;
    await insertDraft(db, account, { id: draftId, ...toDraftCustomer(customer), shipToCode, notes });
    const context = { db, draftId, sale: saleTo(account, customer) };
    return succeedWith({ draftId, changes: await saveRepricedLines(context, order.lines, { keepOverrides: false }) });
  });
}
