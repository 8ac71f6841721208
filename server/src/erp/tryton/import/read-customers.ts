import type { Decimal } from '@aco/domain/decimal';
import { groupBy } from '@aco/domain/group-by';
import { isValidVatNumber, normalizeVatNumber } from '@aco/domain/vat-number';
import { z } from 'zod';
import type { FeedRecord } from '../../import/connector';
import { quoteValue } from '../../import/problems';
import type { AgentIndex } from '../agents';
import type { Domain } from '../rpc/client';
import { codeRecord, idRecord, nameRecord, textValue } from '../rpc/values';
import type { TrytonSession } from '../session';
import type { TaxResolver } from '../taxes';
import type { PriceListVariants } from './price-list-variants';
import type { Product } from './read-items';
import { createFullEntry, type SnapshotEntry } from './snapshot';

const addressSchema = idRecord.extend({
  party_name: textValue,
  name: textValue,
  street: textValue,
  postal_code: textValue,
  city: textValue,
  invoice: z.boolean().nullable(),
  delivery: z.boolean().nullable(),
  'country.': codeRecord.nullable(),
  'subdivision.': codeRecord.nullable(),
});

const identifierSchema = z.object({ type: textValue, code: textValue });

const partySchema = idRecord.extend({
  code: textValue,
  name: textValue,
  email: textValue,
  phone: textValue,
  mobile: textValue,
  sale_price_list: z.int().nullable(),
  customer_tax_rule: z.int().nullable(),
  'customer_tax_rule.': nameRecord.nullable(),
  'customer_payment_term.': nameRecord.nullable(),
  'tax_identifier.': identifierSchema.nullable(),
  'identifiers.': z.array(identifierSchema),
  'addresses.': z.array(addressSchema),
});

type Address = z.infer<typeof addressSchema>;
type Party = z.infer<typeof partySchema>;

interface CustomerLookups {
  agentIndex: AgentIndex;
  priceLists: PriceListVariants;
  products: Product[];
  resolveTaxes: TaxResolver;
}

const findMainAddress = ({ 'addresses.': addresses }: Party) =>
  addresses.find((address) => address.invoice) ?? addresses[0];

const buildAddressColumns = (address?: Address): FeedRecord => ({
  address: address?.street.trim().replace(/\r?\n/g, ', '),
  city: address?.city,
  postcode: address?.postal_code,
  // A subdivision has an ISO 3166-2 code, such as IT-BO.
  province: address?.['subdivision.']?.code.replace(/^[A-Z]{2}-/, ''),
  country: address?.['country.']?.code,
});

function getVatNumber({ 'tax_identifier.': taxIdentifier, 'identifiers.': identifiers }: Party): string | undefined {
  if (!taxIdentifier) return identifiers.find(({ type, code }) => !type && isValidVatNumber(code))?.code;
  // A national type, such as it_iva, starts with the country code that its numbers lack.
  const { type, code } = taxIdentifier;
  return type === 'eu_vat' ? code : normalizeVatNumber(code, type.slice(0, 2).toUpperCase());
}

const buildCustomerRecord = (party: Party, { agentIndex, priceLists }: CustomerLookups): FeedRecord => ({
  code: party.code,
  name: party.name || party.code,
  vat_number: getVatNumber(party),
  tax_code: party['identifiers.'].find(({ type }) => type === 'it_codicefiscale')?.code,
  ...buildAddressColumns(findMainAddress(party)),
  email: party.email,
  phone: party.phone || party.mobile,
  price_list: priceLists.assignTo(party),
  agent_code: agentIndex.findByCustomer(party.id)?.['party.'].code,
  payment_terms: party['customer_payment_term.']?.name,
});

const buildShipToRecords = (party: Party): FeedRecord[] =>
  party['addresses.']
    .filter((address) => address.delivery && address !== findMainAddress(party))
    .map((address) => ({
      customer_code: party.code,
      code: String(address.id),
      name: address.party_name || address.name,
      ...buildAddressColumns(address),
    }));

/** The app has one rate for all of a customer's items, so a rule that leaves several rates is `isMixed`. */
async function resolveRuleRate(party: Party, { products, resolveTaxes }: CustomerLookups) {
  const rates = new Set<Decimal>();
  let changesRate = false;
  for (const [product] of groupBy(products, (each) => each.account_category).values()) {
    const { rate } = await resolveTaxes(product, party);
    rates.add(rate);
    if (rate !== (await resolveTaxes(product)).rate) changesRate = true;
  }
  const [onlyRate] = rates.size === 1 ? rates : [];
  return { rate: changesRate ? onlyRate : undefined, isMixed: changesRate && onlyRate === undefined };
}

const describeMixedRule = (name: string) => ({
  en: `The tax rule ${quoteValue(name)} gives several VAT rates. The app shows its customers each item’s usual rate.`,
  it: `La regola fiscale ${quoteValue(name)} dà più aliquote IVA. L’app mostra ai suoi clienti l’aliquota normale di ogni articolo.`,
});

function buildCustomerDomain({ company, customerCategoryId }: TrytonSession, { agents }: AgentIndex): Domain {
  if (customerCategoryId) return [['categories', 'child_of', [customerCategoryId], 'parent']];
  return [['id', 'not in', [company.partyId, ...agents.map((agent) => agent['party.'].id)]]];
}

export async function* readCustomers(session: TrytonSession, lookups: CustomerLookups): AsyncGenerator<SnapshotEntry> {
  const ratesByRule = new Map<number | null, Decimal | undefined>();
  const domain = buildCustomerDomain(session, lookups.agentIndex);
  for await (const parties of session.client.searchPages('party.party', domain, partySchema)) {
    for (const party of parties) {
      const taxRule = party['customer_tax_rule.'];
      if (!taxRule || ratesByRule.has(party.customer_tax_rule)) continue;
      const { rate, isMixed } = await resolveRuleRate(party, lookups);
      ratesByRule.set(party.customer_tax_rule, rate);
      if (isMixed) yield { feed: 'customers', problem: describeMixedRule(taxRule.name) };
    }
    const records = parties.map((party) => ({
      ...buildCustomerRecord(party, lookups),
      vat_rate: ratesByRule.get(party.customer_tax_rule),
    }));
    yield createFullEntry('customers', records);
    yield createFullEntry('ship_tos', parties.flatMap(buildShipToRecords));
  }
}
