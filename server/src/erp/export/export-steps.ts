import { and, eq, inArray, isNull, ne, or, type SQL } from 'drizzle-orm';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import { matchNewCustomer, type StoredNewCustomer } from '../../customers/find-new-customer';
import type { Db } from '../../db/connect';
import { newCustomers, orders } from '../../db/tables';
import { updateOrder, type StoredOrder } from '../../orders/find-order';
import { allocateNumbers } from '../../restore/allocate-numbers';
import { detectRestore } from '../../restore/detect-restore';
import { readJournalEntry, writeJournalEntry } from '../../restore/journal';
import { reconcileOrder } from '../../restore/reconcile-order';

// Every route to an ERP takes the same steps: `stageWaiting`, then deliver what `listStaged` returns, then
// `completeExport`. After a crash a record is still staged, so delivery must be safe to repeat.

export interface ExportBatch {
  customers: StoredNewCustomer[];
  orders: StoredOrder[];
}

const BATCH_SIZE = 100;

export const countRecords = (batch: ExportBatch): number => batch.customers.length + batch.orders.length;

const hasCustomerCode = ne(orders.customerCode, '');
const isReleased = or(isNull(newCustomers.restoreState), eq(newCustomers.restoreState, 'released'));

type StagedFields = Pick<StoredOrder, 'exportState' | 'exportTarget' | 'exportedAt'>;

async function stageCustomers(
  context: Context,
  transaction: Db,
  company: StoredCompany,
  fields: StagedFields,
  condition?: SQL,
) {
  const waitingCustomers = await transaction
    .select()
    .from(newCustomers)
    .where(
      and(
        eq(newCustomers.companyId, company.id),
        eq(newCustomers.status, 'pending'),
        eq(newCustomers.exportState, 'waiting'),
        isReleased,
        condition,
      ),
    )
    .orderBy(newCustomers.receivedAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });

  const stagedCustomers: StoredNewCustomer[] = [];
  for (const customer of waitingCustomers) {
    const wasExported = (await readJournalEntry(context, company, 'customers', customer.id)) !== null;
    const changes: StagedFields = wasExported ? { ...fields, exportState: 'done' } : fields;
    await transaction.update(newCustomers).set(changes).where(matchNewCustomer(company.id, customer.id));
    if (!wasExported) stagedCustomers.push({ ...customer, ...changes });
  }
  return stagedCustomers;
}

interface OrderSelection {
  condition: SQL | undefined;
  limit: number;
}

async function stageOrders(
  context: Context,
  transaction: Db,
  company: StoredCompany,
  fields: StagedFields,
  { condition, limit }: OrderSelection,
) {
  const waitingOrders = await transaction
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.companyId, company.id),
        eq(orders.status, 'sent'),
        eq(orders.exportState, 'waiting'),
        eq(orders.held, false),
        condition,
      ),
    )
    .orderBy(orders.receivedAt)
    .limit(limit)
    .for('update', { skipLocked: true });

  // The journal is read for every order, because the restore of a disk snapshot goes undetected.
  const newOrders: StoredOrder[] = [];
  for (const order of waitingOrders) {
    if (await readJournalEntry(context, company, 'orders', order.id)) {
      await reconcileOrder(context, transaction, company, order);
    } else newOrders.push(order);
  }
  if (newOrders.length === 0) return [];

  const firstNumber = await allocateNumbers(context, transaction, company, 'export-number', newOrders.length);
  const stagedOrders: StoredOrder[] = [];
  for (const [index, order] of newOrders.entries()) {
    const changes = { ...fields, exported: true, exportNumber: firstNumber + index };
    await updateOrder(transaction, order, changes);
    stagedOrders.push({ ...order, ...changes });
  }
  return stagedOrders;
}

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
      .where(and(eq(newCustomers.companyId, company.id), eq(newCustomers.status, 'pending'), isReleased));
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

/** Lists the records that are staged for `target`, or for any target if it is omitted. */
export async function listStaged({ db }: Context, company: StoredCompany, target?: string): Promise<ExportBatch> {
  const matchStaged = (table: typeof orders | typeof newCustomers) =>
    and(
      eq(table.companyId, company.id),
      eq(table.exportState, 'staged'),
      target === undefined ? undefined : eq(table.exportTarget, target),
    );
  return {
    customers: await db.select().from(newCustomers).where(matchStaged(newCustomers)).orderBy(newCustomers.receivedAt),
    orders: await db.select().from(orders).where(matchStaged(orders)).orderBy(orders.exportNumber),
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
