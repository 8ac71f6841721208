import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import * as tables from '../../app/src/core/db/tables';
import { updateRows } from '../support/feed-files';
import { parseRows, sampleFeeds } from '../support/sample-feeds';
import { useTestEnvironment } from '../support/use-test-environment';

const feeds = {
  ...sampleFeeds,
  sales_lines: parseRows(`
    date,customer_code,item_code,amount
    2026-05-04,C0042,VT-120,80.00`),
};

const readColumn = async (device, table, field: string) =>
  (await device.read((db) => db.select().from(table))).map((row) => row[field]).toSorted();

describe('a customer moved to another agent', () => {
  async function moveCustomer() {
    const environment = await useTestEnvironment({ feeds });
    const previousAgent = await environment.signIn('agent');
    const nextAgent = await environment.signIn('agent', { agentCode: 'A2' });
    await environment.importFeeds({ customers: updateRows(feeds.customers, { code: 'C0042' }, { agent_code: 'A2' }) });
    await previousAgent.sync();
    await nextAgent.sync();
    return { ...environment, previousAgent, nextAgent };
  }

  test("leaves no row on the previous agent's device", async () => {
    const { previousAgent } = await moveCustomer();

    expect(JSON.stringify(await previousAgent.dumpMirror())).not.toContain('C0042');
  });

  test("stays in the previous agent's turnover, unnamed", async () => {
    const { previousAgent } = await moveCustomer();

    expect(await previousAgent.read((db) => db.select().from(tables.salesLines))).toMatchObject([
      { agentCode: 'A1', customerCode: '', amount: '80.00' },
    ]);
  });

  test("reaches the next agent's device as after a fresh sign-in", async () => {
    const { nextAgent, signIn } = await moveCustomer();
    const freshDevice = await signIn('agent', { agentCode: 'A2' });

    expect(await readColumn(nextAgent, tables.receivables, 'customerCode')).toEqual(['C0042', 'C0050']);
    expect(await nextAgent.dumpMirror()).toEqual(await freshDevice.dumpMirror());
  });
});

describe('a customer user', () => {
  test('receives only whether items are in stock', async () => {
    const customer = await (await useTestEnvironment()).signIn('customer');

    expect(await customer.dumpMirror()).toMatchObject({
      stock: [],
      itemsInStock: [['CF-250'], ['EL-090'], ['VI-008'], ['VT-120']],
    });
  });

  test('receives own reserved prices without the floor', async () => {
    const customer = await (await useTestEnvironment()).signIn('customer');

    expect(await customer.read((db) => db.select().from(tables.customerPrices))).toMatchObject([
      { customerCode: 'C0042', price: '8.00', maxDiscountPct: '0' },
    ]);
  });

  test('receives the new price list in place of the old one', async () => {
    const { signIn, importFeeds } = await useTestEnvironment();
    const customer = await signIn('customer');
    await importFeeds({ customers: updateRows(feeds.customers, { code: 'C0042' }, { price_list: 'L2' }) });
    await customer.sync();

    expect(await readColumn(customer, tables.priceListRows, 'priceList')).toEqual(['L2']);
  });
});

test("a manager who becomes an agent keeps only that agent's customers", async () => {
  const { signIn, context } = await useTestEnvironment();
  const manager = await signIn('manager');
  await context.db.execute(sql`update users set role = 'agent', agent_code = 'A2'`);
  await manager.sync();

  expect(await readColumn(manager, tables.customers, 'code')).toEqual(['C0050']);
});
