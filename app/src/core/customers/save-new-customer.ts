import { newCustomerInput } from '@aco/domain/protocol/customers';
import type { NewCustomerDetails } from '@aco/domain/records/customers';
import { and, eq } from 'drizzle-orm';
import { drafts } from '../drafts/tables';
import type { Account } from '../session/account';
import { enqueue } from '../sync/outbox';
import { outbox } from '../sync/tables';
import { discardCustomerForm } from './customer-form';
import { findVatDuplicate, type VatDuplicate } from './find-vat-duplicate';
import { findUncodedCustomer } from './uncoded-customers';

type SaveCustomerResult =
  | { ok: true; id: string }
  | { ok: false; error: 'read-only' | 'not-pending' }
  | { ok: false; error: 'duplicate-vat'; duplicate: VatDuplicate };

/**
 * Queues a new customer. With `replacesId` it is a correction: a new submission that takes over that customer's
 * drafts and orders. Throws if `details` fail `newCustomerInput`, which the form has already checked.
 */
export async function saveNewCustomer(
  account: Account,
  details: NewCustomerDetails,
  replacesId?: string,
): Promise<SaveCustomerResult> {
  if (account.isReadOnly()) return { ok: false, error: 'read-only' };
  const payload = { ...newCustomerInput.parse(details), id: account.device.newId(), replacesId };
  const companyCountry = account.profile().company.country;

  return account.store.write(async (db): Promise<SaveCustomerResult> => {
    if (replacesId && !(await findUncodedCustomer(db, replacesId))) return { ok: false, error: 'not-pending' };
    const duplicate = await findVatDuplicate(db, {
      vatNumber: payload.vatNumber,
      companyCountry,
      ignoredId: replacesId,
    });
    if (duplicate) return { ok: false, error: 'duplicate-vat', duplicate };

    if (replacesId) {
      await db.delete(outbox).where(and(eq(outbox.id, replacesId), eq(outbox.state, 'refused')));
      await db
        .update(drafts)
        .set({ newCustomerId: payload.id, customerName: payload.name })
        .where(eq(drafts.newCustomerId, replacesId));
    }
    await enqueue(db, { kind: 'newCustomer', payload, at: account.now(), dependsOn: replacesId });
    await discardCustomerForm(db, replacesId);
    return { ok: true, id: payload.id };
  });
}
