import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { readJournalEntry, writeJournalEntry } from '../restore/journal';
import { createEmptyOrder } from './build-order';
import { lockOrder, updateOrder } from './find-order';
import { insertOrder } from './insert-order';

/**
 * Cancels the caller's order `id` for ever, and returns false if it may be at the ERP or has been answered.
 * The primary key settles a race with the upload, and the row lock a race with the export.
 */
export function cancelOrder(context: Context, caller: Caller, id: string): Promise<boolean> {
  const { company, user } = caller;
  return context.db.transaction(async (transaction) => {
    const journalEntry = await readJournalEntry(context, company, 'orders', id);
    if (journalEntry?.outcome === 'exported') return false;

    // If the order has not arrived yet, this row occupies its id.
    const placeholder = { ...createEmptyOrder(id, caller, context.now()), companyId: company.id, contentHash: '' };
    await insertOrder(transaction, { ...placeholder, creditSequence: null, status: 'cancelled' });

    const order = await lockOrder(transaction, company.id, id);
    if (order?.createdBy !== user.id || order.exported || order.status === 'rejected') return false;
    await writeJournalEntry(context, company, 'orders', id, { outcome: 'cancelled' });
    await updateOrder(transaction, order, { status: 'cancelled', held: false });
    return true;
  });
}
