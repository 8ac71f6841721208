import { gunzipSync } from 'node:zlib';
import { openDatabase } from '@aco/server/db/connect';
import { itemImages } from '@aco/server/db/tables';
import { createPull } from '@aco/server/pull/pull';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { updateRows } from '../../support/feed-files';
import { sampleFeeds } from '../../support/sample-feeds';
import { useCompanyFactory } from '../../support/use-company-factory';
import { readOrder } from '../orders/order-fixtures';

const createCompany = useCompanyFactory();

test('an order is received, pulled and exported while an import of its customer and price is uncommitted', async () => {
  const { agent, context, erp, importFeeds } = await createCompany();
  const id = await agent.submitOrder('C0042', [['VT-120', '3']]);
  const blockedQueries = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let runningImport;

  await context.db.transaction(async (transaction) => {
    // An import's last write is to its company, so this lock keeps the import's transaction open.
    await transaction.execute(sql`select from companies for no key update`);
    runningImport = importFeeds({
      customers: updateRows(sampleFeeds.customers, { code: 'C0042' }, { agent_code: 'A2' }),
      customer_prices: updateRows(sampleFeeds.customer_prices, { customer_code: 'C0042' }, { price: '9.00' }),
    });
    await expect.poll(async () => (await context.db.execute(blockedQueries)).rowCount, { timeout: 60_000 }).toBe(1);

    await agent.sync();
    expect(await readOrder(agent, id)).toMatchObject({ isReceived: true, held: false });
    expect(await erp.receiveOrderIds()).toEqual([id]);
  });
  await runningImport;
});

test('a first download that a later one overtakes misses no row', async () => {
  const { agent, company, context } = await createCompany();
  const caller = { user: agent.account.profile().user, company, sessionId: '' };
  let isFirstRequest = true;
  const transaction = (work, config) =>
    context.db.transaction(async (db) => {
      if (isFirstRequest) {
        isFirstRequest = false;
        await db.execute(sql`select pg_current_snapshot()`);
        await context.db.insert(itemImages).values({ companyId: company.id, itemCode: 'VT-120', hash: 'late-image' });
        // Another role shares the window, but not the cached pages.
        await readPage({ ...caller, user: { ...caller.user, role: 'manager' } }, null);
      }
      return work(db);
    }, config);
  const readPage = createPull({ db: { transaction }, now: context.now });

  let text = '';
  let cursor = null;
  while (!text.includes('["done"')) {
    const page = await readPage(caller, cursor);
    text += gunzipSync(page.gzipped);
    cursor = page.cursor;
  }
  expect(text).toContain('late-image');
});

test('a connection that is lost at BEGIN leaves the pool', async () => {
  const { context } = await createCompany();
  const db = await openDatabase(context.db.$client.options.connectionString, context.log);
  db.$client.once('acquire', (client) => void client.end());

  await expect(db.transaction(async () => null)).rejects.toThrow();
  expect(db.$client.totalCount).toBe(0);
  await db.$client.end();
});
