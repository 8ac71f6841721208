import { groupBy } from '@aco/domain/group-by';
import type { Customer } from '@aco/domain/records/customers';
import { normalizeVatNumber } from '@aco/domain/vat-number';
import { and, eq, ne } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import type { Db } from '../db/connect';
import { customers } from '../db/tables';

export type ErpCustomer = Pick<Customer, 'code' | 'agentCode'> & { source: string };

/** The company's coded customers by normalized VAT number. They are stored as the ERP spells it. */
export async function readErpCustomersByVat(db: Db, company: StoredCompany): Promise<Map<string, ErpCustomer[]>> {
  const { code, agentCode, vatNumber, country, source } = customers;
  const rows = await db
    .select({ code, agentCode, vatNumber, country, source })
    .from(customers)
    .where(and(eq(customers.companyId, company.id), ne(vatNumber, '')));

  return groupBy(rows, (row) => normalizeVatNumber(row.vatNumber, row.country || company.country));
}
