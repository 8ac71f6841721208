import { rejectionReasons } from '@aco/domain/protocol/customers';
import { and, eq, notInArray } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import type { Db } from '../db/connect';
import { newCustomers } from '../db/tables';
import { answerNewCustomer } from './answer-new-customer';
import { readErpVatNumbers } from './erp-vat-numbers';

/**
 * Rejects the pending customers whose VAT number an import has given to a coded customer.
 * Call it after the batch's replies, so that a customer accepted in the same batch is not its own duplicate.
 */
export async function rejectDuplicateCustomers(
  { db, now }: { db: Db; now: () => Date },
  company: StoredCompany,
): Promise<void> {
  // The correction of a submission that the ERP has accepted meanwhile is still the ERP's to answer.
  const acceptedIds = db
    .select({ id: newCustomers.id })
    .from(newCustomers)
    .where(and(eq(newCustomers.companyId, company.id), eq(newCustomers.status, 'synced')));
  const pendingCustomers = await db
    .select({ id: newCustomers.id, vatNumber: newCustomers.vatNumber })
    .from(newCustomers)
    .where(
      and(
        eq(newCustomers.companyId, company.id),
        eq(newCustomers.status, 'pending'),
        notInArray(newCustomers.replacesId, acceptedIds),
      ),
    );
  if (pendingCustomers.length === 0) return;

  const erpVatNumbers = await readErpVatNumbers(db, company);
  for (const { id } of pendingCustomers.filter(({ vatNumber }) => erpVatNumbers.has(vatNumber))) {
    await answerNewCustomer({ db, now }, company, id, { status: 'rejected', reason: rejectionReasons.duplicateVat });
  }
}
