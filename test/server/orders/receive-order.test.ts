import { orders } from '@aco/server/db/tables';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { buildOrderBody, createApiClient } from '../../support/api-client';
import { updateRows } from '../../support/feed-files';
import { getRelativeDay } from '../../support/sample-feeds';
import { useSharedEnvironment } from '../../support/use-shared-environment';
import { wholesaleFeeds } from '../../support/wholesale-feeds';

const getEnvironment = useSharedEnvironment({ feeds: wholesaleFeeds });
const signInAs = async (role, fields = {}) => createApiClient(await getEnvironment().createUser(role, fields));
const findOrders = (id) => getEnvironment().context.db.select().from(orders).where(eq(orders.id, id));

describe('a valid order', () => {
  test('is answered with the totals that the server computed', async () => {
    const agent = await signInAs('agent');
    const body = buildOrderBody({ discount: '5' }, { totalNet: '1.00', status: 'accepted' });
    expect(await agent.post('/orders', body)).toEqual({
      status: 200,
      body: {
        id: body.id,
        status: 'sent',
        heldReason: null,
        totalNet: '22.80',
        totalVat: '5.02',
        receipt: expect.any(String),
      },
    });
  });

  test('stores the largest quantity at a high price', async () => {
    const agent = await signInAs('agent');
    expect(await agent.postOrder({ qty: '99999', unitPrice: '250.00' })).toMatchObject({ totalNet: '24999750.00' });
  });

  test.each([
    [{ unitPrice: '8.00' }, { priceOverridden: false, discountOverridden: false }],
    [{ unitPrice: '7.20' }, { priceOverridden: true, discountOverridden: false }],
    [{ discount: '5' }, { priceOverridden: false, discountOverridden: true }],
  ])('with line %j has the flags %j', async (line, expectedFlags) => {
    const { id } = await (await signInAs('agent')).postOrder(line);
    expect((await findOrders(id))[0].lines[0]).toMatchObject(expectedFlags);
  });

  test('stores the item name of the ERP instead of the submitted one', async () => {
    const { id } = await (await signInAs('agent')).postOrder({ name: 'Custom pump' });
    expect((await findOrders(id))[0].lines[0].name).toBe('Ball valve');
  });

  test('cannot be dated in the future', async () => {
    const { id } = await (await signInAs('agent')).postOrder({}, { date: '2099-01-01' });
    expect((await findOrders(id))[0].date).toBe(getRelativeDay(0));
  });
});

describe('idempotency', () => {
  test.each(['C0042', 'C0045'])('20 parallel posts for %s make one order and get one reply', async (customerCode) => {
    const agent = await signInAs('agent');
    const body = buildOrderBody({}, { customerCode });
    const responses = await Promise.all(Array.from({ length: 20 }, () => agent.post('/orders', body)));
    expect(responses).toEqual(Array(20).fill({ status: 200, body: responses[0].body }));
    expect(await findOrders(body.id)).toHaveLength(1);
  });

  test('the same id with other content is a conflict', async () => {
    const agent = await signInAs('agent');
    const { id } = await agent.postOrder();
    expect(await agent.post('/orders', buildOrderBody({ qty: '4' }, { id }))).toMatchObject({
      status: 409,
      body: { id },
    });
  });

  test('another user cannot replay an order', async () => {
    const body = buildOrderBody();
    await (await signInAs('agent')).post('/orders', body);
    expect((await (await signInAs('agent', { agentCode: 'A2' })).post('/orders', body)).status).toBe(409);
  });
});

describe('holds', () => {
  test.each([
    ['below-floor', { unitPrice: '7.20', discount: '10' }, {}],
    ['price-changed', { unitPrice: '7.90', priceOverridden: false }, {}],
    ['item-withdrawn', { itemCode: 'GONE' }, {}],
    ['unit-changed', { unit: 'box' }, {}],
    ['vat-rate-changed', { vatRate: '4' }, {}],
    ['quantity-not-orderable', { itemCode: 'OL-006', qty: '7', unitPrice: '5.00' }, {}],
    ['free-goods-over-limit', { kind: 'free', unitPrice: '0' }, {}],
    ['ship-to-withdrawn', {}, { shipToCode: 'S9' }],
    ['customer-blocked', {}, { customerCode: 'C0046' }],
  ])('an order is held for %s', async (heldReason, line, order) => {
    expect(await (await signInAs('agent')).postOrder(line, order)).toMatchObject({ status: 'sent', heldReason });
  });

  test('a line keeps a submitted unit that differs from the unit of its item', async () => {
    const { id } = await (await signInAs('agent')).postOrder({ unit: 'box' });
    expect((await findOrders(id))[0].lines[0].unit).toBe('box');
  });

  test('a customer user who lowers a price is held, and is not told why', async () => {
    const reply = await (await signInAs('customer')).postOrder({ unitPrice: '7.90', priceOverridden: true });
    expect(reply).toMatchObject({ heldReason: 'approval', totalNet: '23.70' });
  });
});

describe('refusals', () => {
  test.each([
    ['agent', 'C0050'],
    ['customer', 'C0043'],
    ['manager', 'UNKNOWN'],
  ])('a user with role %s cannot order for %s', async (role, customerCode) => {
    const body = buildOrderBody({}, { customerCode });
    expect(await (await signInAs(role)).post('/orders', body)).toMatchObject({ status: 404, body: { id: body.id } });
    expect(await findOrders(body.id)).toEqual([]);
  });

  test.each([
    ['lines.0.qty', { qty: '0' }, {}],
    ['lines.0.qty', { qty: '100000' }, {}],
    ['lines.0.unitPrice', { unitPrice: 'NaN' }, {}],
    ['lines.0.unitPrice', { unitPrice: 8 }, {}],
    ['lines.0.discount', { discount: '35++' }, {}],
    ['lines', {}, { lines: [] }],
    ['lines', {}, { lines: Array(2001).fill(buildOrderBody().lines[0]) }],
    ['notes', {}, { notes: 'a\0b' }],
    ['deliveryDate', {}, { deliveryDate: '2027-02-30' }],
  ])('an invalid %s is named in a 400 (case %#)', async (field, line, order) => {
    const body = buildOrderBody(line, order);
    const response = await (await signInAs('agent')).post('/orders', body);
    expect(response).toMatchObject({
      status: 400,
      body: { id: body.id, message: expect.stringContaining(`${field}:`) },
    });
  });

  test('a total that cannot be stored is a 422', async () => {
    const body = buildOrderBody({ qty: '99999', unitPrice: '999999999' });
    expect((await (await signInAs('agent')).post('/orders', body)).status).toBe(422);
  });

  test('a body over 4 MB is a 413', async () => {
    const { session } = await signInAs('agent');
    const response = await getEnvironment().server.inject({
      method: 'POST',
      url: '/orders',
      headers: { authorization: `Bearer ${session.accessToken}` },
      body: buildOrderBody({}, { notes: 'x'.repeat(4 * 1024 * 1024) }),
    });
    expect(response.statusCode).toBe(413);
  });
});

describe('after an import', () => {
  let companyCount = 0;
  async function createCompany() {
    companyCount += 1;
    const company = await getEnvironment().createCompany(`company${companyCount}`, 'Acme Srl', wholesaleFeeds);
    return { ...company, agent: await createApiClient(await company.createUser('agent')) };
  }

  test('a replay gets the original reply although the customer has moved', async () => {
    const { agent, importFeeds } = await createCompany();
    const body = buildOrderBody();
    const firstResponse = await agent.post('/orders', body);
    await importFeeds({ customers: updateRows(wholesaleFeeds.customers, { code: 'C0042' }, { agent_code: 'A2' }) });
    expect(await agent.post('/orders', body)).toEqual(firstResponse);
  });

  test('an order for a moved customer is held without revealing its floor', async () => {
    const { agent, importFeeds } = await createCompany();
    await importFeeds({ customers: updateRows(wholesaleFeeds.customers, { code: 'C0042' }, { agent_code: 'A2' }) });
    const { id } = await agent.postOrder({ unitPrice: '1.00' });
    expect((await findOrders(id))[0].holds).toEqual([
      { code: 'customer-moved' },
      { code: 'below-floor', itemCode: 'VT-120' },
    ]);
  });

  test.each(['agent', 'manager'])('the order of role %s for a withdrawn customer is held', async (role) => {
    const { createUser, importFeeds } = await createCompany();
    await importFeeds({ customers: wholesaleFeeds.customers.filter((row) => row.code !== 'C0042') });
    const client = await createApiClient(await createUser(role));
    expect((await client.postOrder()).heldReason).toBe('customer-withdrawn');
  });

  test('parallel orders cannot exceed the credit limit together', async () => {
    const { agent } = await createCompany();
    // Each is 29.28 with VAT, against a limit of 100.00.
    const replies = await Promise.all(Array.from({ length: 8 }, () => agent.postOrder({}, { customerCode: 'C0045' })));
    expect(replies.filter((reply) => reply.heldReason === null)).toHaveLength(3);
  });

  test('a later invoice frees the credit that an order used', async () => {
    const { agent, importFeeds } = await createCompany();
    await agent.postOrder({ qty: '10' }, { customerCode: 'C0045' });
    await importFeeds({
      documents: [{ type: 'invoice', number: '1', date: getRelativeDay(1), customer_code: 'C0045', total: '97.60' }],
    });
    expect((await agent.postOrder({ qty: '10' }, { customerCode: 'C0045' })).heldReason).toBeNull();
  });
});
