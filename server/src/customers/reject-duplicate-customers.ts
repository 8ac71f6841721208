import { rejectionReasons } from '@aco/domain/protocol/customers';
import { and, eq, ne, notInArray } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import type { Db } from '../db/connect';
import { newCustomers, orders } from '../db/tables';
import { PROVISIONAL_SOURCE } from '../erp/import/connector';
import { answerNewCustomer } from './answer-new-customer';
import { readErpCustomersByVat } from './erp-vat-numbers';
import { matchPendingCustomers, matchWaitingOrders } from './find-new-customer';
import { linkRestoredCustomer } from './link-restored-customer';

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
    .select()
    .from(newCustomers)
    .where(and(matchPendingCustomers(company.id), notInArray(newCustomers.replacesId, acceptedIds)));
  if (pendingCustomers.length === 0) return;

  const erpCustomersByVat = await readErpCustomersByVat(db, company);
  const rejection = { status: 'rejected', reason: rejectionReasons.duplicateVat } as const;
  for (const customer of pendingCustomers) {
    const duplicates = erpCustomersByVat.get(customer.vatNumber)?.filter(({ source }) => source !== PROVISIONAL_SOURCE);
    if (!duplicates?.[0] || (await linkRestoredCustomer({ db, now }, company, customer, duplicates))) continue;
    // An ERP that received an order without a customer code has created this customer from it.
    const isExportedOrder = and(matchWaitingOrders(company.id, customer.id), ne(orders.exportState, 'waiting'));
    const isCreatedFromOrder = duplicates.length === 1 && (await db.$count(orders, isExportedOrder)) > 0;
    const link = { status: 'linked', erpCode: duplicates[0].code } as const;
    await answerNewCustomer({ db, now }, company, customer.id, isCreatedFromOrder ? link : rejection);
  }
}
