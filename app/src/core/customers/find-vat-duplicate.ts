import { normalizeVatNumber } from '@aco/domain/vat-number';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { customers } from '../db/tables';
import type { CustomerRef } from './find-customer';
import { customerSearch } from './tables';
import { listUncodedCustomers } from './uncoded-customers';

export interface VatDuplicate {
  ref: CustomerRef;
  name: string;
}

interface DuplicateQuery {
  /** Normalized. */
  vatNumber: string;
  /** Stands in for the country of a customer that has none. */
  companyCountry: string;
  ignoredId?: string;
}

/** A coded or pending customer on this device with the same VAT number. */
export async function findVatDuplicate(db: Db, query: DuplicateQuery): Promise<VatDuplicate | null> {
  const { vatNumber, companyCountry, ignoredId } = query;
  // An ERP may omit the prefix and leading zeros, so SQL narrows by the rest and the normalizer decides.
  const significantPart = vatNumber.replace(/^[A-Z]+0*/, '').toLowerCase();
  const candidates = await db
    .select({ ref: customers.code, name: customers.name, vatNumber: customers.vatNumber, country: customers.country })
    .from(customerSearch)
    .innerJoin(customers, eq(customers.code, customerSearch.code))
    .where(sql`instr(${customerSearch.searchText}, ${significantPart})`);
  const coded = candidates.find(
    (row) => normalizeVatNumber(row.vatNumber, row.country || companyCountry) === vatNumber,
  );
  if (coded) return { ref: coded.ref, name: coded.name };

  const pending = (await listUncodedCustomers(db)).find(
    (customer) => customer.vatNumber === vatNumber && customer.status !== 'rejected' && customer.id !== ignoredId,
  );
  return pending ? { ref: pending.id, name: pending.name } : null;
}
