import { randomUUID } from 'node:crypto';
import { addDays } from '@aco/domain/days';
import { rejectionReasons } from '@aco/domain/protocol/customers';
import * as tables from '@aco/server/db/tables';
import { findTrytonConnection } from '@aco/server/erp/tryton/connections';
import { encodeDay, encodeDecimal } from '@aco/server/erp/tryton/rpc/values';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { sampleCustomerDetails } from '../support/customer-fixtures';
import { startConnectedEnvironment, type ConnectedEnvironment } from './support/connected-environment';

let environment: ConnectedEnvironment;
beforeAll(async () => {
  environment = await startConnectedEnvironment();
});
afterAll(() => environment?.stop());

/** Submits 3 × VT-120 at 8.00 for C0042, with the given changes, and runs an exchange. Returns the order's id. */
async function exportOrder(lineChanges = {}, orderChanges = {}) {
  const reply = await environment.agent.postOrder(lineChanges, orderChanges);
  expect(reply).toMatchObject({ status: 'sent', heldReason: null });
  await environment.runExchange();
  return reply.id;
}

/** Writes a record in Tryton until the end of the test. */
async function writeTemporarily(model: string, id: number, values: object, originalValues: object) {
  await environment.admin.write(model, id, values);
  onTestFinished(async () => {
    await environment.admin.write(model, id, originalValues);
    await environment.runExchange();
  });
}

async function applyTransitions(orderId: string, ...transitions: string[]) {
  const [sale] = await environment.listSales(orderId);
  for (const transition of transitions) await environment.admin.call(`sale.sale.${transition}`, [sale.id]);
}

describe('orders', () => {
  test('an order is accepted with the number of its confirmed sale', async () => {
    const id = await exportOrder();
    const [sale] = await environment.listSales(id, ['number', 'state']);
    expect(sale.state).toBe('processing');
    expect(await environment.getOrder(id)).toMatchObject({ status: 'accepted', erpNumber: sale.number });
  });

  test('the invoice of an order comes back as instalments that add up to 22.80 + 5.02', async () => {
    const { admin, listSales, runExchange, selectRows } = environment;
    const [sale] = await listSales(await exportOrder({ discount: '5' }), ['invoices']);
    await admin.write('account.invoice', sale.invoices[0], { accounting_date: encodeDay(environment.seed.today) });
    await admin.call('account.invoice.post', sale.invoices);
    await runExchange();
    const receivables = await selectRows(tables.receivables, eq(tables.receivables.customerCode, 'C0042'));
    expect(receivables.map((row) => row.amount)).toEqual(['13.91', '13.91']);
  });

  test('the sale has the order’s header', async () => {
    const { seed, listSales } = environment;
    const deliveryDate = addDays(seed.today, 10);
    const header = {
      number: 'A1-7',
      shipToCode: String(seed.shipTo),
      deliveryDate,
      reference: 'PO 12',
      notes: 'Ring <twice>',
    };
    const expected = {
      shipment_address: seed.shipTo,
      shipping_date: encodeDay(deliveryDate),
      description: 'Order A1-7, your reference PO 12',
      comment: 'Ring <twice>',
      agent: seed.agent,
      payment_term: seed.paymentTerm,
    };
    expect(await listSales(await exportOrder({}, header), Object.keys(expected))).toMatchObject([expected]);
  });

  test('an order without a ship-to goes to the main address', async () => {
    const sales = await environment.listSales(await exportOrder(), ['shipment_address.city']);
    expect(sales).toMatchObject([{ 'shipment_address.': { city: 'Bologna' } }]);
  });

  test('1000 × 12.40 less 35+10+5+2 is invoiced as 6,753.47', async () => {
    const line = { itemCode: 'VALVE', qty: '1000', unitPrice: '12.40', discount: '35+10+5+2' };
    const sales = await environment.listSales(await exportOrder(line, { customerCode: 'BASE' }), [
      'invoices.untaxed_amount',
    ]);
    expect(sales).toMatchObject([{ 'invoices.': [{ untaxed_amount: encodeDecimal('6753.47') }] }]);
  });

  test('free goods are a line at price zero', async () => {
    const lines = [
      { itemCode: 'VT-120', qty: '9', unitPrice: '8.00' },
      { itemCode: 'VT-120', qty: '1', unitPrice: '0', kind: 'free', note: 'Sample' },
    ];
    const [sale] = await environment.listSales(await exportOrder({}, { lines }), [
      'lines.unit_price',
      'lines.description',
    ]);
    expect(sale['lines.'][1]).toMatchObject({ unit_price: encodeDecimal('0'), description: 'Free goods\nSample' });
  });

  test.each(['create', 'quote', 'confirm'])('a lost reply to %s makes no second sale', async (method) => {
    environment.proxy.dropNextReply(`model.sale.sale.${method}`);
    const id = await exportOrder();
    expect(await environment.getOrder(id)).toMatchObject({ status: 'sent', exportState: 'staged' });

    await environment.runExchange();
    expect(await environment.listSales(id, ['invoices'])).toMatchObject([{ invoices: [expect.any(Number)] }]);
    expect(await environment.getOrder(id)).toMatchObject({ status: 'accepted' });
  });

  test('a business error rejects the order with Tryton’s reason', async () => {
    const id = await exportOrder({ itemCode: 'CHEESE', qty: '1.234', unitPrice: '14.99' }, { customerCode: 'BASE' });
    expect(await environment.getOrder(id)).toMatchObject({
      status: 'rejected',
      error: expect.stringContaining('"Quantity"'),
    });
    expect(await environment.listSales(id)).toEqual([]);
  });

  test('an order in a unit that Tryton no longer sells in is rejected', async () => {
    const { admin, seed } = environment;
    const template = await admin.getId('product.template', 'name', 'Vite 120');
    await writeTemporarily('product.template', template, { sale_uom: seed.units.box }, { sale_uom: seed.units.piece });
    const expected = { status: 'rejected', error: 'Tryton now sells item VT-120 in another unit (box).' };
    expect(await environment.getOrder(await exportOrder())).toMatchObject(expected);
  });

  test('a VAT rate that changed meanwhile leaves a marked quotation and an issue for the office', async () => {
    const { seed, listSales, context, company } = environment;
    await writeTemporarily(
      'account.tax',
      seed.taxes.standard,
      { rate: encodeDecimal('0.25') },
      { rate: encodeDecimal('0.22') },
    );
    const id = await exportOrder();
    expect(await listSales(id, ['state', 'description'])).toMatchObject([
      { state: 'quotation', description: expect.stringContaining('the buyer saw net 24.00, VAT 5.28') },
    ]);
    const { exportIssues } = await findTrytonConnection(context.db, company.id);
    expect(exportIssues).toMatchObject([
      { id, cause: { code: 'totals-differ', actual: { net: '24.00', vat: '6.00' } } },
    ]);
  });

  test('a cancellation after the confirmation rejects an accepted order', async () => {
    // Without a revenue account Tryton cannot process the sale, which therefore stays cancellable.
    const category = await environment.admin.getId('product.category', 'name', 'Hardware accounts');
    await writeTemporarily(
      'product.category',
      category,
      { account_revenue: null },
      { account_revenue: environment.seed.accounts.revenue },
    );
    const id = await exportOrder();
    expect(await environment.getOrder(id)).toMatchObject({ status: 'accepted' });

    await applyTransitions(id, 'draft', 'cancel');
    await environment.runExchange();
    expect(await environment.getOrder(id)).toMatchObject({ status: 'rejected' });
  });
});

describe('without automatic confirmation', () => {
  beforeAll(() => environment.saveSettings({ confirmsOrders: false }));
  afterAll(() => environment.saveSettings());

  test.each([
    ['confirm', { status: 'accepted' }],
    ['cancel', { status: 'rejected', error: 'The order was cancelled in Tryton.' }],
  ])('the order waits until a person chooses %s', async (transition, expected) => {
    const id = await exportOrder();
    expect(await environment.getOrder(id)).toMatchObject({ status: 'sent' });

    await applyTransitions(id, transition);
    await environment.runExchange();
    expect(await environment.getOrder(id)).toMatchObject(expected);
  });
});

describe('new customers', () => {
  async function submitCustomer(changes: object) {
    const details = { ...sampleCustomerDetails, priceList: String(environment.seed.priceLists.wholesale), ...changes };
    const { body } = await environment.agent.post('/customers', { id: randomUUID(), ...details });
    expect(body.status).toBe('pending');
    return { id: body.id, details };
  }
  const getSubmission = async (id: string) =>
    (await environment.selectRows(tables.newCustomers, eq(tables.newCustomers.id, id)))[0];

  test('a new customer comes back from Tryton with the same details', async () => {
    const { id, details } = await submitCustomer({ email: 'bar@centrale.example' });
    await environment.runExchange();
    const { erpCode } = await getSubmission(id);
    const customers = await environment.selectRows(tables.customers, eq(tables.customers.code, erpCode));
    expect(customers).toMatchObject([{ ...details, agentCode: 'A1', source: 'tryton' }]);
  });

  test('an order for a new customer is accepted in the same exchange', async () => {
    const customer = await submitCustomer({ vatNumber: 'IT11111110018' });
    const id = await exportOrder({}, { customerCode: undefined, newCustomerId: customer.id });
    expect(await environment.getOrder(id)).toMatchObject({ status: 'accepted' });
  });

  test('a lost reply makes no second party', async () => {
    const { id } = await submitCustomer({ name: 'Bar Stazione', vatNumber: 'IT22222220018' });
    environment.proxy.dropNextReply('model.party.party.create');
    expect(await environment.runExchange()).toMatchObject({ status: 'refused' });

    await environment.runExchange();
    const parties = await environment.admin.search('party.party', [['name', '=', 'Bar Stazione']], ['code']);
    expect(parties).toMatchObject([{ code: (await getSubmission(id)).erpCode }]);
  });

  test('a VAT number that Tryton already has is rejected', async () => {
    const identifier = {
      party: await environment.admin.getId('party.party', 'code', 'SUPPLIER'),
      type: 'it_iva',
      code: '33333330018',
    };
    await environment.admin.create('party.identifier', identifier);
    const { id } = await submitCustomer({ vatNumber: 'IT33333330018' });
    await environment.runExchange();
    expect(await getSubmission(id)).toMatchObject({ status: 'rejected', reason: rejectionReasons.duplicateVat });
  });
});
