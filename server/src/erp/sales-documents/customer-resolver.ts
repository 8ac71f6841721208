import { limits } from '@aco/domain/limits';
import type { StoredCompany } from '../../companies/tables';
import type { Db } from '../../db/connect';
import { parseCountry } from '../cells/vocabularies';
import { createFeedPart, PROVISIONAL_SOURCE, type FeedPart, type FeedRecord } from '../import/connector';
import { CustomerIndex, readCustomerIdentities } from '../import/customer-index';
import type { CustomerReference } from './sales-document';

const truncateName = (text = '') => text.slice(0, limits.nameLength);
const truncateCode = (text = '') => text.slice(0, limits.codeLength).trim();

/** A doubtful detail is shortened or left out, because a document must not lose its customer over it. */
const createCustomerRecord = ({ customerCode, agentCode, buyer }: CustomerReference): FeedRecord => ({
  code: customerCode,
  name: truncateName(buyer.name) || customerCode,
  vat_number: truncateCode(buyer.vatNumber),
  tax_code: truncateCode(buyer.taxCode),
  address: truncateName(buyer.address),
  city: truncateName(buyer.city),
  postcode: truncateCode(buyer.postcode),
  province: truncateCode(buyer.province),
  country: parseCountry(buyer.country),
  email: truncateName(buyer.email),
  phone: truncateName(buyer.phone),
  price_list: truncateCode(buyer.priceList),
  payment_terms: truncateName(buyer.paymentTerms),
  agent_code: agentCode,
});

export interface CustomerResolver {
  /** Returns the customer's code, and notes the customer if it is missing. */
  resolveCode: (reference: CustomerReference) => string;
  /** Returns the parts that add the customers noted since the last call. */
  takeParts: (file: string) => FeedPart[];
}

/** Missing customers belong to `source` if they come with the ERP's code, and are provisional otherwise. */
export async function createCustomerResolver(
  db: Db,
  company: StoredCompany,
  source: string,
): Promise<CustomerResolver> {
  const index = new CustomerIndex(await readCustomerIdentities(db, company));
  const codedRecords: FeedRecord[] = [];
  const provisionalRecords: FeedRecord[] = [];

  function chooseCode({ buyer }: CustomerReference): string {
    const identifiers = [buyer.vatNumber, buyer.taxCode].filter(Boolean).map(truncateCode);
    // Members of a VAT group share one number, which only the first can have as its code.
    const unusedIdentifier = identifiers.find((identifier) => !index.hasCode(identifier));
    return index.findCode(buyer) ?? unusedIdentifier ?? identifiers[0] ?? truncateCode(buyer.name.toUpperCase());
  }

  return {
    resolveCode(reference) {
      const code = reference.customerCode || chooseCode(reference);
      if (index.hasCode(code)) return code;
      index.add({ ...reference.buyer, code });
      const records = reference.customerCode ? codedRecords : provisionalRecords;
      records.push(createCustomerRecord({ ...reference, customerCode: code }));
      return code;
    },
    takeParts(file) {
      const createParts = (owner: string, records: FeedRecord[]) =>
        records.length > 0
          ? [createFeedPart({ feed: 'customers', source: owner, mode: 'add-only', file }, records)]
          : [];
      return [
        ...createParts(source, codedRecords.splice(0)),
        ...createParts(PROVISIONAL_SOURCE, provisionalRecords.splice(0)),
      ];
    },
  };
}
