import type { Customer, NewCustomerDetails } from '@aco/domain/records/customers';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { customers, newCustomers } from '../db/tables';
import { entriesOf } from '../sync/outbox';
import { outbox } from '../sync/tables';

/** How drafts, tours and routes name a customer: by ERP code, or by id if it had no code when it was chosen. */
export type CustomerRef = string;

/** Someone who can be ordered for. Exactly one of `code` and `newCustomerId` is set, and `ref` is that one. */
export interface Buyer extends Customer {
  ref: CustomerRef;
  newCustomerId: string;
}

const withoutErpTerms = {
  code: '',
  taxCode: '',
  agentCode: '',
  paymentTerms: '',
  discountClass: '',
  lat: null,
  lng: null,
  vatRate: null,
  creditLimit: null,
  blocked: false,
};

const pendingBuyer = (id: string, details: NewCustomerDetails): Buyer => ({
  ...withoutErpTerms,
  ...details,
  ref: id,
  newCustomerId: id,
});

/** Follows a new customer's id to its ERP code once it has one. */
export async function findCustomer(db: Db, ref: CustomerRef): Promise<Buyer | null> {
  const [coded] = await db.select().from(customers).where(eq(customers.code, ref));
  if (coded) return { ...coded, ref, newCustomerId: '' };

  const [received] = await db.select().from(newCustomers).where(eq(newCustomers.id, ref));
  if (received) return received.erpCode ? findCustomer(db, received.erpCode) : pendingBuyer(ref, received);

  const [entry] = await entriesOf(db, 'newCustomer', eq(outbox.id, ref));
  return entry ? pendingBuyer(ref, entry.payload) : null;
}
