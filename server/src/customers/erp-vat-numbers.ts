import { normalizeVatNumber } from '@aco/domain/vat-number';
import { and, eq, ne } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import type { Db } from '../db/connect';
import { customers } from '../db/tables';

/** The normalized VAT numbers of the company's coded customers, which are stored as the ERP spells them. */
export async function readErpVatNumbers(db: Db, company: StoredCompany): Promise<Set<string>> {
  const rows = await db
    .select({ vatNumber: customers.vatNumber, country: customers.country })
    .from(customers)
    .where(and(eq(customers.companyId, company.id), ne(customers.vatNumber, '')));
  return new Set(rows.map(({ vatNumber, country }) => normalizeVatNumber(vatNumber, country || company.country)));
}
