import type { Customer } from '@aco/domain/records/customers';
import { normalizeVatNumber } from '@aco/domain/vat-number';
import { eq } from 'drizzle-orm';
import type { StoredCompany } from '../../companies/tables';
import type { Db } from '../../db/connect';
import { customers } from '../../db/tables';

/** `vatNumber` is normalized. */
type TaxIdentity = Pick<Customer, 'vatNumber' | 'taxCode' | 'postcode'>;
type CustomerIdentity = TaxIdentity & { code: string };

/** In order of code, so that the same customer wins a tie in every import. */
export async function readCustomerIdentities(
  db: Db,
  company: StoredCompany,
): Promise<(CustomerIdentity & { source: string })[]> {
  const { code, vatNumber, taxCode, postcode, country, source } = customers;
  const rows = await db
    .select({ code, vatNumber, taxCode, postcode, country, source })
    .from(customers)
    .where(eq(customers.companyId, company.id))
    .orderBy(code);
  return rows.map((row) => ({ ...row, vatNumber: normalizeVatNumber(row.vatNumber, row.country || company.country) }));
}

/** An Italian company's tax code has the form of a VAT number, and ERPs put either in either column. */
function normalizeTaxCode(taxCode: string): string {
  const compact = taxCode.toUpperCase().replace(/\s/g, '');
  return /^\d{11}$/.test(compact) ? `IT${compact}` : compact;
}

/** Members of a VAT group share its number, and each has a tax code of its own. */
function areDistinctGroupMembers(first: TaxIdentity, second: TaxIdentity): boolean {
  const hasOwnTaxCode = ({ taxCode, vatNumber }: TaxIdentity) => /^IT\d{11}$/.test(taxCode) && taxCode !== vatNumber;
  return hasOwnTaxCode(first) && hasOwnTaxCode(second) && first.taxCode !== second.taxCode;
}

/** Finds customers by VAT number or tax code. */
export class CustomerIndex {
  private readonly codes = new Set<string>();
  private readonly customersByIdentifier = new Map<string, CustomerIdentity[]>();

  constructor(identities: readonly CustomerIdentity[]) {
    for (const identity of identities) this.add(identity);
  }

  add({ code, vatNumber, taxCode, postcode }: CustomerIdentity): void {
    // A string that was cut from a file keeps the file's whole text in memory, and its clone does not.
    const customer = structuredClone({ code, vatNumber, postcode, taxCode: normalizeTaxCode(taxCode) });
    this.codes.add(customer.code);
    for (const identifier of new Set([customer.vatNumber, customer.taxCode].filter(Boolean))) {
      const group = this.customersByIdentifier.get(identifier) ?? [];
      group.push(customer);
      this.customersByIdentifier.set(identifier, group);
    }
  }

  hasCode(code: string): boolean {
    return this.codes.has(code);
  }

  /** Of several matches, prefers the same tax code, then the same VAT number, then the branch with the same postcode. */
  findCode({ vatNumber, taxCode, postcode }: TaxIdentity): string | undefined {
    const buyer = { vatNumber, postcode, taxCode: normalizeTaxCode(taxCode) };
    let candidates = [buyer.vatNumber, buyer.taxCode]
      .flatMap((identifier) => this.customersByIdentifier.get(identifier) ?? [])
      .filter((customer) => !areDistinctGroupMembers(customer, buyer));
    for (const field of ['taxCode', 'vatNumber', 'postcode'] as const) {
      const agreeing = candidates.filter((customer) => buyer[field] && customer[field] === buyer[field]);
      if (agreeing.length > 0) candidates = agreeing;
    }
    return candidates[0]?.code;
  }
}
