import { dayIn } from '@aco/domain/days';
import type { TakeBackRequest } from '@aco/domain/protocol/orders';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { isEarlierEpoch } from '../restore/epochs';
import { readJournalEntry, writeJournalEntry } from '../restore/journal';
import { createEmptyOrder } from './build-order';
import { lockOrder, updateOrder, type StoredOrder } from './find-order';
import { insertOrder } from './insert-order';

function isCancellable(order: StoredOrder, wasGranted: boolean): boolean {
  if (order.status !== 'sent') return order.status === 'cancelled';
  // A restore sets `exported` on a waiting order as a precaution, which an earlier consent makes needless.
  return wasGranted ? order.exportState === 'waiting' : !order.exported;
}

/**
 * Cancels the caller's order `request.id` permanently, and returns false if it may be at the ERP or has been answered.
 * The primary key settles a race with the upload, and the row lock a race with the export.
 */
export function cancelOrder(context: Context, caller: Caller, request: TakeBackRequest): Promise<boolean> {
  const { company, user } = caller;
  const { id, orderEpoch } = request;
  return context.db.transaction(async (transaction) => {
    const journalEntry = await readJournalEntry(context, company, 'orders', id);
    if (journalEntry?.outcome === 'exported') return false;
    const wasGranted = request.wasGranted === true || journalEntry?.outcome === 'cancelled';

    // If the order has not arrived yet, this row occupies its id. But one that a restore has lost may be at the ERP.
    if (wasGranted || !(await isEarlierEpoch(transaction, orderEpoch))) {
      const now = context.now();
      const emptyOrder = createEmptyOrder(id, caller, now, dayIn(company.timeZone, now));
      const placeholder = { ...emptyOrder, companyId: company.id, contentHash: '' };
      await insertOrder(transaction, { ...placeholder, creditSequence: null, status: 'cancelled' });
    }

    const order = await lockOrder(transaction, company.id, id);
    if (order?.createdBy !== user.id || !isCancellable(order, wasGranted)) return false;
    await writeJournalEntry(context, company, 'orders', id, { outcome: 'cancelled' });
    await updateOrder(transaction, order, { status: 'cancelled', held: false, exported: false });
    return true;
  });
}
