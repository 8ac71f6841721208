import { randomUUID } from 'node:crypto';
import { items, orders } from '@aco/server/db/tables';
import { setExportChannel } from '@aco/server/erp/connections/export-channel';
import { confirmHeldBatch } from '@aco/server/erp/import/import-batch';
import { listImportAlerts } from '@aco/server/erp/list-import-alerts';
import { runErpExchange } from '@aco/server/erp/run-erp-exchange';
import { saveTrytonConnection } from '@aco/server/erp/tryton/connections';
import { PAGE_SIZE } from '@aco/server/erp/tryton/rpc/client';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { useSharedEnvironment } from '../../support/use-shared-environment';
import { buildProduct, startTrytonMock } from './tryton-mock';

const getEnvironment = useSharedEnvironment({ feeds: {} });

/** Adds a company that has completed one exchange with its own mock. */
async function createConnectedCompany() {
  const { context, createCompany } = getEnvironment();
  const { company, createUser } = await createCompany(`c${randomUUID().slice(0, 8)}`, 'Acme Srl', {});
  const tryton = await startTrytonMock();
  onTestFinished(tryton.stop);
  await saveTrytonConnection(context.db, company.id, tryton.settings);
  const runExchange = async () => (await runErpExchange(context, company))[0];
  expect(await runExchange()).toMatchObject({ status: 'published', problems: [] });

  return {
    context,
    company,
    tryton,
    runExchange,
    submitOrder: async (lineChanges = {}) =>
      (await (await createApiClient(await createUser('manager'))).postOrder(lineChanges)).id,
    getOrder: async (id: string) => (await context.db.select().from(orders).where(eq(orders.id, id)))[0],
    countItems: () => context.db.$count(items, eq(items.companyId, company.id)),
    listAlertKinds: async () => (await listImportAlerts(context, company)).map((alert) => alert.kind),
  };
}

const buildProducts = (count: number) => Array.from({ length: count }, (_, index) => buildProduct(index + 1));

describe('import', () => {
  test('a set of exactly one page is read whole', async () => {
    const { tryton, runExchange, countItems } = await createConnectedCompany();
    tryton.records['product.product'] = buildProducts(PAGE_SIZE);
    await runExchange();
    expect(await countItems()).toBe(PAGE_SIZE);
  });

  test.each([
    ['a dropped connection', () => null],
    ['a proxy error', () => new Response('', { status: 502 })],
    ['an HTML page', () => new Response('<html>')],
    ['an exception', () => Response.json({ id: 1, error: ['division by zero', 'Traceback'] })],
    ['a record with missing fields', () => Response.json({ id: 1, result: [{ id: 1 }] })],
  ])('%s after the items were read publishes nothing', async (_name, interceptor) => {
    const { tryton, runExchange, countItems } = await createConnectedCompany();
    tryton.records['product.product'] = buildProducts(3);
    tryton.interceptOnce('model.party.party.search_read', interceptor);
    expect(await runExchange()).toMatchObject({ status: 'refused' });
    expect(await countItems()).toBe(1);
  });

  test('the office is alerted when Tryton is down', async () => {
    const { tryton, runExchange, listAlertKinds } = await createConnectedCompany();
    tryton.stop();
    expect((await runExchange()).problems[0].message.en).toContain('Tryton cannot be reached');
    expect(await listAlertKinds()).toEqual(['importRefused']);
  });

  test('the alert ends with the next successful exchange', async () => {
    const { tryton, runExchange, listAlertKinds } = await createConnectedCompany();
    tryton.interceptOnce('model.party.party.search_read', () => null);
    await runExchange();
    await runExchange();
    expect(await listAlertKinds()).toEqual([]);
  });

  test('a mass withdrawal is held until it is confirmed', async () => {
    const { context, company, tryton, runExchange, countItems } = await createConnectedCompany();
    tryton.records['product.product'] = buildProducts(30);
    await runExchange();
    tryton.records['product.product'] = [];
    const { runId } = await runExchange();
    expect(await countItems()).toBe(30);

    await confirmHeldBatch(context, company, runId);
    expect(await countItems()).toBe(0);
  });

  test('a product without a code is reported by name', async () => {
    const { tryton, runExchange } = await createConnectedCompany();
    tryton.records['product.product'].push(buildProduct(7, null));
    const expectedProblem = { message: { en: expect.stringContaining('“Product 7” has no code') } };
    expect(await runExchange()).toMatchObject({ status: 'published', problems: [expectedProblem] });
  });
});

describe('export', () => {
  test('an order stays waiting while Tryton is down', async () => {
    const { tryton, runExchange, submitOrder, getOrder } = await createConnectedCompany();
    const id = await submitOrder();
    tryton.stop();
    await runExchange();
    expect(await getOrder(id)).toMatchObject({ status: 'sent', exportState: 'waiting', exported: false });
  });

  test('a lost reply makes no second sale', async () => {
    const { tryton, runExchange, submitOrder } = await createConnectedCompany();
    const id = await submitOrder();
    tryton.dropNextReply('model.sale.sale.create');
    await runExchange();
    await runExchange();
    expect(tryton.sales).toMatchObject([{ reference: id, state: 'processing' }]);
  });

  test('a business error on confirmation cancels the sale and rejects the order', async () => {
    const { tryton, runExchange, submitOrder, getOrder } = await createConnectedCompany();
    const id = await submitOrder();
    tryton.raiseOnce('model.sale.sale.confirm', ['UserError', ['Credit limit reached.', '', null]]);
    await runExchange();
    expect(tryton.sales).toMatchObject([{ state: 'cancelled' }]);
    expect(await getOrder(id)).toMatchObject({ status: 'rejected', error: 'Credit limit reached.' });
  });

  test('an exception for one order does not block the next', async () => {
    const { tryton, runExchange, submitOrder, getOrder } = await createConnectedCompany();
    const failingId = await submitOrder();
    const nextId = await submitOrder();
    tryton.raiseOnce('model.sale.sale.create', ['division by zero', 'Traceback']);
    await runExchange();
    expect(await getOrder(failingId)).toMatchObject({ status: 'sent', exportState: 'staged' });
    expect(await getOrder(nextId)).toMatchObject({ status: 'accepted' });
  });

  test('a missing permission rejects no order', async () => {
    const { tryton, runExchange, submitOrder, getOrder } = await createConnectedCompany();
    const id = await submitOrder();
    tryton.interceptOnce('model.ir.model.access.get_access', () => Response.json({ id: 1, result: {} }));
    await runExchange();
    expect(await getOrder(id)).toMatchObject({ status: 'sent', exportState: 'waiting' });
  });

  test('differing totals alert the office until a person confirms the sale', async () => {
    const { tryton, runExchange, submitOrder, listAlertKinds } = await createConnectedCompany();
    await submitOrder({ qty: '4' });
    await runExchange();
    expect(await listAlertKinds()).toEqual(['exportBlocked']);

    tryton.sales[0].state = 'confirmed';
    await runExchange();
    expect(await listAlertKinds()).toEqual([]);
  });

  test('a cancelled sale whose duplicate is confirmed accepts the order', async () => {
    const { tryton, runExchange, submitOrder, getOrder } = await createConnectedCompany();
    const id = await submitOrder({ qty: '4' });
    await runExchange();
    tryton.sales[0].state = 'cancelled';
    tryton.sales.push({ ...tryton.sales[0], id: 2, number: 'S2', state: 'confirmed' });
    await runExchange();
    expect(await getOrder(id)).toMatchObject({ status: 'accepted', erpNumber: 'S2' });
  });

  test('a deleted sale alerts the office and is not created again', async () => {
    const { tryton, runExchange, submitOrder, listAlertKinds } = await createConnectedCompany();
    await submitOrder({ qty: '4' });
    await runExchange();
    tryton.sales.pop();
    await runExchange();
    expect(tryton.sales).toEqual([]);
    expect(await listAlertKinds()).toEqual(['exportBlocked']);
  });

  test('no order is sent while another export channel is chosen', async () => {
    const { context, company, tryton, runExchange, submitOrder } = await createConnectedCompany();
    await setExportChannel(context.db, company.id, 'http');
    await submitOrder();
    await runExchange();
    expect(tryton.sales).toEqual([]);
  });
});
