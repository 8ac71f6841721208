import type { Customer } from '@aco/domain/records/customers';
import { eq, sql } from 'drizzle-orm';
import { among } from '../db/among';
import type { Db } from '../db/store';
import { customers, newCustomers } from '../db/tables';
import { entriesOf } from '../sync/outbox';
import { outbox } from '../sync/tables';
import { findUncodedCustomer } from './uncoded-customers';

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

const toBuyer = (customer: Customer): Buyer => ({ ...customer, ref: customer.code, newCustomerId: '' });

async function findCorrectionId(db: Db, id: string): Promise<string | undefined> {
  const [row] = await db.select().from(newCustomers).where(eq(newCustomers.replacesId, id));
  const [entry] = await entriesOf(db, 'newCustomer', sql`${outbox.payload} ->> 'replacesId' = ${id}`);
  return row?.id ?? entry?.id;
}

/** Follows a new customer's id to its latest correction, and to its ERP code once it has one. */
export async function findCustomer(db: Db, ref: CustomerRef): Promise<Buyer | null> {
  if (!ref) return null;
  const [coded] = await db.select().from(customers).where(eq(customers.code, ref));
  if (coded) return toBuyer(coded);

  const [submission] = await db.select().from(newCustomers).where(eq(newCustomers.id, ref));
  if (submission?.erpCode) return findCustomer(db, submission.erpCode);

  const uncoded = await findUncodedCustomer(db, ref);
  if (uncoded) return { ...withoutErpTerms, ...uncoded, ref, newCustomerId: ref };

  const correctionId = await findCorrectionId(db, ref);
  return correctionId ? findCustomer(db, correctionId) : null;
}

/** `findCustomer` for each of `refs`, with one query for all those that are ERP codes. */
export async function findCustomers(db: Db, refs: readonly CustomerRef[]): Promise<(Buyer | null)[]> {
  const rows = await db.select().from(customers).where(among(customers.code, refs));
  const buyersByCode = new Map(rows.map((row) => [row.code, toBuyer(row)]));
  const buyers = [];
  for (const ref of refs) buyers.push(buyersByCode.get(ref) ?? (await findCustomer(db, ref)));
  return buyers;
}
