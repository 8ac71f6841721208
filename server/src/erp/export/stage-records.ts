import { and, eq, inArray, isNull, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import { matchNewCustomer, matchPendingCustomers, type StoredNewCustomer } from '../../customers/find-new-customer';
import type { Db } from '../../db/connect';
import { newCustomers, orders } from '../../db/tables';
import type { StoredOrder } from '../../orders/find-order';
import { allocateNumbers } from '../../restore/allocate-numbers';
import { readJournalEntry } from '../../restore/journal';
import { reconcileCustomer } from '../../restore/reconcile-customer';
import { reconcileOrder } from '../../restore/reconcile-order';

export const BATCH_SIZE = 100;

/** A restore holds a pending customer back until the office releases it. */
export const matchExportableCustomers = (companyId: number | Column): SQL | undefined =>
  and(
    matchPendingCustomers(companyId),
    or(isNull(newCustomers.restoreState), eq(newCustomers.restoreState, 'released')),
  );

export type StagedFields = Pick<StoredOrder, 'exportState' | 'exportTarget' | 'exportedAt'>;

export async function stageCustomers(
  context: Context,
  transaction: Db,
  company: StoredCompany,
  fields: StagedFields,
  condition?: SQL,
) {
  const waitingCustomers = await transaction
    .select()
    .from(newCustomers)
    .where(and(matchExportableCustomers(company.id), eq(newCustomers.exportState, 'waiting'), condition))
    .orderBy(newCustomers.receivedAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });

  const stagedCustomers: StoredNewCustomer[] = [];
  for (const customer of waitingCustomers) {
    if (await readJournalEntry(context, company, 'customers', customer.id)) {
      await reconcileCustomer(context, transaction, company, customer);
      continue;
    }
    await transaction.update(newCustomers).set(fields).where(matchNewCustomer(company.id, customer.id));
    stagedCustomers.push({ ...customer, ...fields });
  }
  return stagedCustomers;
}

export interface OrderSelection {
  condition: SQL | undefined;
  limit: number;
}

export async function stageOrders(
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
  const journalEntries = await Promise.all(
    waitingOrders.map(({ id }) => readJournalEntry(context, company, 'orders', id)),
  );
  const newOrders: StoredOrder[] = [];
  for (const [index, order] of waitingOrders.entries()) {
    if (journalEntries[index]) await reconcileOrder(context, transaction, company, order);
    else newOrders.push(order);
  }
  if (newOrders.length === 0) return [];

  const firstNumber = await allocateNumbers(context, transaction, company, 'export-number', newOrders.length);
  const ids = newOrders.map((order) => order.id);
  const changes = { ...fields, exported: true };
  await transaction
    .update(orders)
    .set({ ...changes, exportNumber: sql`${firstNumber} + array_position(${sql.param(ids)}::text[], id) - 1` })
    .where(and(eq(orders.companyId, company.id), inArray(orders.id, ids)));
  return newOrders.map((order, index) => ({ ...order, ...changes, exportNumber: firstNumber + index }));
}
