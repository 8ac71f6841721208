import { and, eq, inArray, ne, or } from 'drizzle-orm';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import type { StoredNewCustomer } from '../../customers/find-new-customer';
import { newCustomers, orders } from '../../db/tables';
import type { StoredOrder } from '../../orders/find-order';
import { detectRestore } from '../../restore/detect-restore';
import { writeJournalEntry } from '../../restore/journal';
import {
  BATCH_SIZE,
  matchExportableCustomers,
  stageCustomers,
  stageOrders,
  type OrderSelection,
  type StagedFields,
} from './stage-records';

// Every route to an ERP takes the same steps: `stageWaiting`, then deliver what `listStaged` returns, then
// `completeExport`. After a crash a record is still staged, so delivery must be safe to repeat.

export interface ExportBatch {
  customers: StoredNewCustomer[];
  orders: StoredOrder[];
}

export const countRecords = (batch: ExportBatch): number => batch.customers.length + batch.orders.length;

const hasCustomerCode = ne(orders.customerCode, '');

/**
 * Reserves the oldest waiting records for `target`, and returns them: up to 100 of each kind. From then on an order has
 * its export number and cannot be taken back. If `beforeCommit` throws, the records stay waiting.
 */
export async function stageWaiting(
  context: Context,
  company: StoredCompany,
  target: string,
  beforeCommit?: (batch: ExportBatch) => Promise<void>,
): Promise<ExportBatch> {
  await detectRestore(context);
  return context.db.transaction(async (transaction) => {
    const fields: StagedFields = { exportState: 'staged', exportTarget: target, exportedAt: context.now() };
    const batch = {
      customers: await stageCustomers(context, transaction, company, fields),
      orders: await stageOrders(context, transaction, company, fields, {
        condition: hasCustomerCode,
        limit: BATCH_SIZE,
      }),
    };
    await beforeCommit?.(batch);
    return batch;
  });
}

/**
 * `stageWaiting` for an ERP that creates a new customer from its first order. Such an order does not wait for the
 * customer's code, and a new customer is staged only together with an order.
 */
export async function stageOrdersWithCustomers(
  context: Context,
  company: StoredCompany,
  target: string,
  selection: OrderSelection,
): Promise<ExportBatch> {
  await detectRestore(context);
  return context.db.transaction(async (transaction) => {
    const fields: StagedFields = { exportState: 'staged', exportTarget: target, exportedAt: context.now() };
    const pendingIds = transaction
      .select({ id: newCustomers.id })
      .from(newCustomers)
      .where(matchExportableCustomers(company.id));
    const condition = and(selection.condition, or(hasCustomerCode, inArray(orders.newCustomerId, pendingIds)));
    const stagedOrders = await stageOrders(context, transaction, company, fields, { ...selection, condition });
    const customerIds = stagedOrders.map((order) => order.newCustomerId);
    const customers = await stageCustomers(
      context,
      transaction,
      company,
      fields,
      inArray(newCustomers.id, customerIds),
    );
    return { customers, orders: stagedOrders };
  });
}

const matchStaged = (table: typeof orders | typeof newCustomers, companyId: number, target?: string) =>
  and(
    eq(table.companyId, companyId),
    eq(table.exportState, 'staged'),
    target === undefined ? undefined : eq(table.exportTarget, target),
  );

export const listStagedCustomers = (
  { db }: Context,
  company: StoredCompany,
  target?: string,
): Promise<StoredNewCustomer[]> =>
  db
    .select()
    .from(newCustomers)
    .where(matchStaged(newCustomers, company.id, target))
    .orderBy(newCustomers.receivedAt);

/** Lists the records that are staged for `target`, or for any target if it is omitted. */
export async function listStaged(context: Context, company: StoredCompany, target?: string): Promise<ExportBatch> {
  return {
    customers: await listStagedCustomers(context, company, target),
    orders: await context.db
      .select()
      .from(orders)
      .where(matchStaged(orders, company.id, target))
      .orderBy(orders.exportNumber),
  };
}

/** Records that the ERP has received the staged records of `batch`. */
export async function completeExport(context: Context, company: StoredCompany, batch: ExportBatch): Promise<void> {
  const entry = { outcome: 'exported', exportedAt: context.now().toISOString(), exportNumber: null } as const;
  await Promise.all([
    ...batch.customers.map(({ id }) => writeJournalEntry(context, company, 'customers', id, entry)),
    ...batch.orders.map(({ id, exportNumber }) =>
      writeJournalEntry(context, company, 'orders', id, { ...entry, exportNumber }),
    ),
  ]);

  const markDone = (table: typeof orders | typeof newCustomers, records: { id: string }[]) => {
    const ids = records.map((record) => record.id);
    return context.db
      .update(table)
      .set({ exportState: 'done' })
      .where(and(eq(table.companyId, company.id), inArray(table.id, ids)));
  };
  await markDone(newCustomers, batch.customers);
  await markDone(orders, batch.orders);
}
