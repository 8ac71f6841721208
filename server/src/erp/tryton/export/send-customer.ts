import { rejectionReasons } from '@aco/domain/protocol/customers';
import { z } from 'zod';
import type { NewCustomerAnswer } from '../../../customers/answer-new-customer';
import type { StoredNewCustomer } from '../../../customers/find-new-customer';
import type { Exchange } from '../exchange';
import { parsePriceListId } from '../price-list-codes';
import { INCLUDE_INACTIVE, type TrytonClient } from '../rpc/client';
import { codeRecord, idRecord } from '../rpc/values';
import type { BuildResult } from './build-sale';
import { createRecord } from './create-record';
import { exportTexts } from './texts';

/** Tryton refuses any other number as an identifier of type `eu_vat`. */
const EU_VAT_PREFIX = /^(AT|BE|BG|CY|CZ|DE|DK|EE|EL|ES|FI|FR|HR|HU|IE|IT|LT|LU|LV|MT|NL|PL|PT|RO|SE|SI|SK|XI)/;

async function findSubdivisionId(client: TrytonClient, countryId: number, code: string): Promise<number | undefined> {
  const { subdivision_types: allowedTypes } = await client.call(
    'party.address.on_change_with',
    [{ country: countryId }, ['subdivision_types']],
    z.object({ subdivision_types: z.array(z.string()).nullable() }),
  );
  const domain = [
    ['country', '=', countryId],
    ['code', '=', code],
    allowedTypes?.length ? ['type', 'in', allowedTypes] : [],
  ];
  const [subdivision] = await client.search('country.subdivision', domain, idRecord);
  return subdivision?.id;
}

async function buildParty(
  { session, company, agentIndex }: Exchange,
  customer: StoredNewCustomer,
): Promise<BuildResult> {
  const { client, customerCategoryId, language } = session;
  const [country] = await client.search('country.country', [['code', '=', customer.country]], idRecord);
  // Loading countries into Tryton is optional, and a domestic address is complete without one.
  if (!country && customer.country !== company.country) {
    return { ok: false, reason: exportTexts[language].unknownCountry(customer.country) };
  }
  const address = {
    street: customer.address,
    postal_code: customer.postcode,
    city: customer.city,
    country: country?.id,
    subdivision:
      country &&
      (await findSubdivisionId(client, country.id, `${customer.country}-${customer.province.toUpperCase()}`)),
    invoice: true,
    delivery: true,
  };
  const identifiers = [
    { type: EU_VAT_PREFIX.test(customer.vatNumber) ? 'eu_vat' : null, code: customer.vatNumber },
    { type: null, code: customer.id },
  ];
  const contactMechanisms = [
    { type: 'email', value: customer.email },
    { type: 'phone', value: customer.phone },
  ];
  const agent = agentIndex.findByCode(customer.agentCode);
  const values = {
    name: customer.name,
    addresses: [['create', [address]]],
    identifiers: [['create', identifiers]],
    contact_mechanisms: [['create', contactMechanisms.filter(({ value }) => value)]],
    categories: [['add', customerCategoryId ? [customerCategoryId] : []]],
    agents: [['create', agent ? [{ agent: agent.id }] : []]],
    sale_price_list: parsePriceListId(customer.priceList),
  };
  return { ok: true, values };
}

/** Creates the customer's party, unless a party has the customer's id as an identifier. Safe to repeat. */
export async function sendCustomer(exchange: Exchange, customer: StoredNewCustomer): Promise<NewCustomerAnswer> {
  const { client } = exchange.session;
  const idDomain = [['identifiers.code', '=', customer.id]];
  const [existingParty] = await client.search(
    'party.party',
    idDomain,
    idRecord.extend(codeRecord.shape),
    INCLUDE_INACTIVE,
  );
  if (existingParty) return { status: 'accepted', erpCode: existingParty.code };

  // A national identifier type stores the number without its country prefix.
  const vatDomain = [['identifiers.code', 'in', [customer.vatNumber, customer.vatNumber.slice(2)]]];
  const duplicates = await client.search('party.party', vatDomain, idRecord);
  if (duplicates.length > 0) return { status: 'rejected', reason: rejectionReasons.duplicateVat };

  const built = await buildParty(exchange, customer);
  const created = built.ok ? await createRecord(client, 'party.party', built.values) : built;
  if (!created.ok) return { status: 'rejected', reason: created.reason };
  return { status: 'accepted', erpCode: (await client.readOne('party.party', created.id, codeRecord)).code };
}
