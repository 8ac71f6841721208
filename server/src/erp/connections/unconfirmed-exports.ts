import { isAbsolute } from 'node:path';
import { and, eq } from 'drizzle-orm';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import { newCustomers, orders } from '../../db/tables';
import { listStaged, type ExportBatch } from '../export/export-steps';
import { getExportChannel } from './export-channel';

/**
 * Lists the unanswered records that an earlier export channel took and never confirmed. The ERP may or may not have
 * them, so only a person can decide whether to export them again.
 */
export async function listUnconfirmedExports(context: Context, company: StoredCompany): Promise<ExportBatch> {
  const channel = await getExportChannel(context.db, company.id);
  const isOfOtherChannel = ({ exportTarget }: { exportTarget: string }) =>
    (isAbsolute(exportTarget) ? 'directory' : exportTarget) !== channel;
  const staged = await listStaged(context, company);
  return {
    customers: staged.customers.filter((customer) => customer.status === 'pending' && isOfOtherChannel(customer)),
    orders: staged.orders.filter((order) => order.status === 'sent' && isOfOtherChannel(order)),
  };
}

/** Makes the staged records of `batch` wait for the current channel. An order still cannot be taken back. */
export async function requeueExports({ db }: Context, company: StoredCompany, batch: ExportBatch): Promise<void> {
  const requeue = (
    table: typeof orders | typeof newCustomers,
    { id, exportTarget }: { id: string; exportTarget: string },
  ) =>
    db
      .update(table)
      .set({ exportState: 'waiting', exportTarget: '' })
      .where(
        and(
          eq(table.companyId, company.id),
          eq(table.id, id),
          eq(table.exportState, 'staged'),
          eq(table.exportTarget, exportTarget),
        ),
      );
  for (const customer of batch.customers) await requeue(newCustomers, customer);
  for (const order of batch.orders) await requeue(orders, order);
}
