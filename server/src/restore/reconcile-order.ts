import type { Order } from '@aco/domain/records/orders';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { updateOrder, type StoredOrder } from '../orders/find-order';
import { readJournalEntry, type JournalEntry } from './journal';

function deriveChanges(order: Order, entry: JournalEntry | null): Partial<StoredOrder> {
  if (!entry) {
    const otherHolds = order.holds.filter((hold) => hold.code !== 'server-restored');
    // `exported` stays true until a person decides: an order that may be at the ERP cannot be taken back.
    return { held: true, holds: [{ code: 'server-restored' }, ...otherHolds], exported: true, exportState: 'waiting' };
  }
  if (entry.outcome === 'cancelled') return { status: 'cancelled', held: false };
  if (entry.outcome === 'rejected') {
    return { status: 'rejected', held: false, error: entry.reason, answeredAt: new Date(entry.answeredAt) };
  }
  const { exportNumber, exportedAt } = entry;
  return {
    held: false,
    holds: [],
    exported: true,
    exportState: 'done',
    exportNumber,
    exportedAt: new Date(exportedAt),
  };
}

/** Applies the journal's outcome to an order that predates a restore, or holds the order if the journal has none. */
export async function reconcileOrder<Row extends Order>(
  context: Context,
  db: Db,
  company: StoredCompany,
  order: Row,
): Promise<Row> {
  const changes = deriveChanges(order, await readJournalEntry(context, company, 'orders', order.id));
  await updateOrder(db, { companyId: company.id, id: order.id }, changes);
  return { ...order, ...changes };
}
