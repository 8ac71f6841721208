import type { AdminClient } from './admin-client';

export async function seedParties(admin: AdminClient, { products, priceLists, paymentTerm, exemptRule }) {
  const plan = await admin.create('commission.plan', {
    name: 'Five percent',
    commission_product: products.COMMISSION,
    lines: [['create', [{ formula: 'amount * 0.05' }]]],
  });
  const agentParty = await admin.create('party.party', {
    code: 'A1',
    name: 'Anna Agente',
    addresses: [['create', [{}]]],
  });
  const agent = await admin.create('commission.agent', { party: agentParty, plan });

  const country = await admin.create('country.country', { name: 'Italy', code: 'IT' });
  const subdivision = await admin.create('country.subdivision', {
    country,
    name: 'Bologna',
    code: 'IT-BO',
    type: 'province',
  });
  const customerCategory = await admin.create('party.category', { name: 'Customers' });
  const mainAddress = {
    street: 'Via Roma 1',
    postal_code: '40121',
    city: 'Bologna',
    country,
    subdivision,
    invoice: true,
  };

  const parties: Record<string, number> = {};
  async function createCustomer(code: string, name: string, values = {}) {
    parties[code] = await admin.create('party.party', {
      code,
      name,
      addresses: [['create', [mainAddress]]],
      categories: [['add', [customerCategory]]],
      agents: [['create', [{ agent }]]],
      ...values,
    });
  }
  await createCustomer('C0042', 'Rossi Srl', {
    sale_price_list: priceLists.wholesale,
    customer_payment_term: paymentTerm,
    identifiers: [['create', [{ type: 'it_iva', code: '12345670017' }]]],
    contact_mechanisms: [['create', [{ type: 'email', value: 'orders@rossi.example' }]]],
  });
  await createCustomer('BASE', 'Senza Listino Snc');
  await createCustomer('BOXES', 'Enoteca Verdi', { sale_price_list: priceLists.bySaleUnit });
  await createCustomer('RETAIL', 'Bottega Neri', { sale_price_list: priceLists.taxIncluded });
  await createCustomer('EXPORT', 'Export Spa', {
    sale_price_list: priceLists.taxIncluded,
    customer_tax_rule: exemptRule,
  });
  // No test orders for LEDGER, so its invoices stay as seeded.
  await createCustomer('LEDGER', 'Bianchi Sas');
  await admin.create('party.party', { code: 'SUPPLIER', name: 'Fornitore Spa' });

  const shipTo = await admin.create('party.address', {
    party: parties.C0042,
    name: 'Depot',
    street: 'Via Emilia 9',
    city: 'Imola',
    delivery: true,
  });
  return { agent, parties, shipTo, customerCategory };
}
