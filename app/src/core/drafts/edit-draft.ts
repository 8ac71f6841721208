import type { Sale } from '@aco/domain/pricing';
import { eq, sql } from 'drizzle-orm';
import { findCustomer, type Buyer, type CustomerRef } from '../customers/find-customer';
import type { Db } from '../db/store';
import { getCustomerRef } from '../orders/match-customer';
import { pickHeader } from '../orders/order-header';
import { saleTo } from '../prices/terms';
import type { Account } from '../session/account';
import { refuseWith, type DraftResult } from './draft-result';
import { findCurrentDraftId, findDraft } from './read-draft';
import { drafts, type Draft } from './tables';

/** A given draft, or a customer's current draft, which the first successful edit creates. */
export type DraftTarget = { draftId: string } | { customerRef: CustomerRef };

export interface DraftContext {
  db: Db;
  draftId: string;
  /** `sale.customer` is null if the draft's customer has left this device. */
  sale: Sale;
}

type DraftCustomer = Pick<Draft, 'customerCode' | 'newCustomerId' | 'customerName'>;

export const nextRevision = sql`(select coalesce(max(revision), 0) + 1 from drafts)`;

export const toDraftCustomer = (customer: Buyer): DraftCustomer => ({
  customerCode: customer.code,
  newCustomerId: customer.newCustomerId,
  customerName: customer.name,
});

/** Runs `write` in one transaction, unless the session is read-only. */
export async function writeUnlessReadOnly<Value>(
  account: Account,
  write: (db: Db) => Promise<DraftResult<Value>>,
): Promise<DraftResult<Value>> {
  return account.isReadOnly() ? refuseWith('read-only') : account.store.write(write);
}

export async function insertDraft(
  db: Db,
  account: Account,
  values: Pick<Draft, 'id'> & DraftCustomer & Partial<Draft>,
): Promise<void> {
  await db
    .insert(drafts)
    .values({ ...pickHeader(values), changes: [], ...values, date: account.today(), revision: nextRevision });
}

export async function resolveTarget(
  db: Db,
  target: DraftTarget,
): Promise<{ draftId: string | null; customer: Buyer | null }> {
  if ('customerRef' in target) {
    return {
      draftId: await findCurrentDraftId(db, target.customerRef),
      customer: await findCustomer(db, target.customerRef),
    };
  }
  const draft = await findDraft(db, target.draftId);
  return { draftId: draft?.id ?? null, customer: draft && (await findCustomer(db, getCustomerRef(draft))) };
}

/** Every change to a draft's content goes through here: a successful one makes the draft current and clears its signature. */
export function editDraft<Value>(
  account: Account,
  target: DraftTarget,
  edit: (context: DraftContext) => Promise<DraftResult<Value>>,
): Promise<DraftResult<Value>> {
  return writeUnlessReadOnly(account, async (db) => {
    const { draftId, customer } = await resolveTarget(db, target);
    const sale = saleTo(account, customer);
    if (draftId) {
      const result = await edit({ db, draftId, sale });
      const edited = { signature: '', date: sale.today, revision: nextRevision };
      if (result.ok) await db.update(drafts).set(edited).where(eq(drafts.id, draftId));
      return result;
    }

    if (!customer) return refuseWith('draftId' in target ? 'draft-not-found' : 'customer-not-found');
    const id = account.device.newId();
    await insertDraft(db, account, { id, ...toDraftCustomer(customer) });
    const result = await edit({ db, draftId: id, sale });
    if (!result.ok) await db.delete(drafts).where(eq(drafts.id, id));
    return result;
  });
}
