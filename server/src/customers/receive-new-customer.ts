import { createHash } from 'node:crypto';
import { canAssignPriceList } from '@aco/domain/assignable-price-lists';
import { rejectionReasons, type SubmittedCustomer } from '@aco/domain/protocol/customers';
import { and, eq, sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { newCustomers, orders } from '../db/tables';
import { geocodeNewCustomer, getInheritedPin } from '../geo/new-customer-pin';
import { mayOrderForNewCustomer } from '../orders/may-order-for';
import { recheckWaitingOrders } from '../orders/recheck-waiting-orders';
import { isEarlierEpoch } from '../restore/epochs';
import { reconcileCustomer } from '../restore/reconcile-customer';
import { readErpCustomersByVat } from './erp-vat-numbers';
import {
  lockNewCustomer,
  matchNewCustomer,
  matchPendingCustomers,
  matchWaitingOrders,
  resolveNewCustomer,
  type StoredNewCustomer,
} from './find-new-customer';
import { linkRestoredCustomer } from './link-restored-customer';

type ReceiveCustomerResult = { ok: true; customer: StoredNewCustomer } | { ok: false; error: 'id-conflict' };

const hashContent = (submitted: SubmittedCustomer, authorId: string) =>
  createHash('sha256')
    .update(authorId)
    .update(JSON.stringify(submitted, Object.keys(submitted).sort()))
    .digest('base64url');

/** Returns '' if the customer can be stored as pending. No reason names the other customer, who may be another agent's. */
async function findRejectionReason(db: Db, { user, company }: Caller, submitted: SubmittedCustomer): Promise<string> {
  const isPendingDuplicate = and(matchPendingCustomers(company.id), eq(newCustomers.vatNumber, submitted.vatNumber));
  const erpCustomersByVat = await readErpCustomersByVat(db, company);
  if (erpCustomersByVat.has(submitted.vatNumber) || (await db.$count(newCustomers, isPendingDuplicate)) > 0) {
    return rejectionReasons.duplicateVat;
  }
  return canAssignPriceList(user.role, company, submitted.priceList) ? '' : rejectionReasons.priceListNotAllowed;
}

/** Cancels and returns the submission `id`, if it is the caller's and has neither a code nor a correction. */
async function cancelReplacedCustomer(db: Db, caller: Caller, id: string): Promise<StoredNewCustomer | undefined> {
  const customer = await lockNewCustomer(db, caller.company.id, id);
  if (!customer || customer.status === 'synced' || !mayOrderForNewCustomer(caller, customer)) return undefined;
  // One that another device has deleted is replaced too, because the caller's offline orders may wait for it.
  const latestSubmission = await resolveNewCustomer(db, customer.companyId, id);
  if (latestSubmission?.id !== id) return undefined;
  await db.update(newCustomers).set({ status: 'cancelled' }).where(matchNewCustomer(customer.companyId, id));
  return customer;
}

/** Settles a submission that predates a restore, and returns its updated row. */
async function recoverCustomer(
  context: Context,
  db: Db,
  company: StoredCompany,
  stored: StoredNewCustomer,
): Promise<StoredNewCustomer> {
  const customer = await reconcileCustomer(context, db, company, stored);
  const duplicates = (await readErpCustomersByVat(db, company)).get(customer.vatNumber) ?? [];
  const erpCode = await linkRestoredCustomer({ db, now: context.now }, company, customer, duplicates);
  return erpCode ? { ...customer, status: 'synced', erpCode } : customer;
}

/** Stores a submitted customer exactly once, as pending or rejected. A correction takes over the waiting orders. */
export async function receiveNewCustomer(
  context: Context,
  caller: Caller,
  submitted: SubmittedCustomer,
  firstTriedIn?: string,
): Promise<ReceiveCustomerResult> {
  const { company, user } = caller;
  const contentHash = hashContent(submitted, user.id);
  const geocodedPin = await geocodeNewCustomer(context, submitted);

  return context.db.transaction(async (transaction): Promise<ReceiveCustomerResult> => {
    // Serializes the company's submissions, so that two with the same id or VAT number see each other.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`new customer ${company.id}`}, 0))`);
    const stored = await lockNewCustomer(transaction, company.id, submitted.id);
    if (stored?.contentHash === contentHash) return { ok: true, customer: stored };
    if (stored) return { ok: false, error: 'id-conflict' };

    const { replacesId } = submitted;
    const replaced = replacesId ? await cancelReplacedCustomer(transaction, caller, replacesId) : undefined;
    const reason = await findRejectionReason(transaction, caller, submitted);
    const [customer] = await transaction
      .insert(newCustomers)
      .values({
        ...submitted,
        ...(getInheritedPin(replaced, submitted) ?? geocodedPin),
        companyId: company.id,
        agentCode: replaced?.agentCode ?? user.agentCode,
        createdBy: user.id,
        status: reason ? 'rejected' : 'pending',
        reason,
        erpCode: '',
        replacesId: replaced?.id ?? '',
        contentHash,
        receivedAt: context.now(),
      })
      .returning();
    if (!customer) throw new Error(`Inserting new customer ${submitted.id} returned no row`);

    if (replaced) {
      await transaction
        .update(orders)
        .set({ newCustomerId: customer.id, customerName: customer.name })
        .where(matchWaitingOrders(company.id, replaced.id));
      await recheckWaitingOrders(transaction, company, customer.id);
    }
    if (!(await isEarlierEpoch(transaction, firstTriedIn))) return { ok: true, customer };
    return { ok: true, customer: await recoverCustomer(context, transaction, company, customer) };
  });
}
