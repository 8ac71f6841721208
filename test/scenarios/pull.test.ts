import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@aco/server/durations';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { openStore } from '../../app/src/core/db/open-store';
import { customerPrices, items } from '../../app/src/core/db/tables';
import { forgetCursor } from '../../app/src/core/sync/staging';
import { isStale } from '../../app/src/core/sync/status';
import { updateRows } from '../support/feed-files';
import { openSqlite } from '../support/node-sqlite';
import { sampleFeeds } from '../support/sample-feeds';
import type { TestDevice } from '../support/test-device';
import { useCompanyFactory } from '../support/use-company-factory';
import { useSharedEnvironment } from '../support/use-shared-environment';
import { useTestEnvironment } from '../support/use-test-environment';

const createCompany = useCompanyFactory();

/** Enough items and reserved prices to exceed a page of 10,000 rows. */
function createMultiPageFeeds(price: string) {
  const codes = Array.from({ length: 5_100 }, (_, index) => `I${index}`);
  return {
    customers: sampleFeeds.customers,
    items: codes.map((code) => ({ code, name: `Item ${code}`, base_price: price })),
    customer_prices: codes.map((code) => ({ customer_code: 'C0042', item_code: code, price })),
  };
}

/** Records the body of each pull response. `beforeRequest` receives the number of pages recorded so far. */
function recordPages(device, beforeRequest: (pageCount: number) => unknown = () => undefined) {
  const pages: string[] = [];
  device.controls.interceptor = async (_path, forward) => {
    await beforeRequest(pages.length);
    const response = await forward();
    pages.push(await response.clone().text());
    return response;
  };
  return pages;
}

function failAfterFirstPage(device) {
  return recordPages(device, (pageCount) => {
    if (pageCount === 1) throw new TypeError('Network request failed');
  });
}

const readItemNames = async (device) => (await device.read((db) => db.select().from(items))).map((item) => item.name);

describe('incremental pull', () => {
  test('carries text and decimals unchanged', async () => {
    const name = 'Caffè "Łódź" <b>50%</b> \\ 😀';
    const row = { code: '0042', name, description: 'Line 1\nLine 2', base_price: '999999999.999999' };
    const { signIn } = await useTestEnvironment({ feeds: { items: [row] } });
    const manager = await signIn('manager');

    expect(await manager.read((db) => db.select().from(items))).toMatchObject([
      { code: '0042', name, description: row.description, basePrice: row.base_price },
    ]);
  });

  test('delivers deletions', async () => {
    const { agent, importFeeds } = await createCompany();
    await importFeeds({ items: sampleFeeds.items.filter((item) => item.code !== 'PM-900') });
    await agent.sync();

    expect(await readItemNames(agent)).toHaveLength(sampleFeeds.items.length - 1);
  });

  test('sends no rows after the same export is imported again', async () => {
    const { signIn, importFeeds } = await useTestEnvironment();
    const manager = await signIn('manager');
    const reorderedFeeds = Object.entries(sampleFeeds).map(([name, rows]) => [name, rows.toReversed()]);
    await importFeeds(Object.fromEntries(reorderedFeeds));
    const pages = recordPages(manager);
    await manager.sync();

    expect(pages).toEqual([expect.stringMatching(/^\["done"/)]);
  });

  test('delivers a row whose transaction commits after a later one', async () => {
    const { agent, context } = await createCompany();
    const renameItem = (db, code: string, name: string) =>
      db.execute(sql`update items set name = ${name}, xid = default where code = ${code}`);
    await context.db.transaction(async (transaction) => {
      await renameItem(transaction, 'VT-120', 'Committed last');
      await renameItem(context.db, 'TE-100', 'Committed first');
      await agent.sync();
    });
    await agent.sync();

    expect(await readItemNames(agent)).toEqual(expect.arrayContaining(['Committed first', 'Committed last']));
  });

  test('does not depend on the device clock', async () => {
    const { agent, importFeeds } = await createCompany();
    agent.controls.clockSkewMs = 5 * 365 * DAY_MS;
    await agent.sync();
    await importFeeds({ items: updateRows(sampleFeeds.items, { code: 'TE-100' }, { name: 'Renamed tee' }) });
    await agent.sync();

    expect(await readItemNames(agent)).toContain('Renamed tee');
  });
});

describe.each([
  { kind: 'incremental pull', isFullDownload: false },
  { kind: 'full download', isFullDownload: true },
])('$kind of several pages', ({ isFullDownload }) => {
  const getEnvironment = useSharedEnvironment({ feeds: createMultiPageFeeds('1.00') });
  const managers: Record<string, TestDevice> = {};

  beforeAll(async () => {
    for (const name of ['interrupted', 'restarted', 'concurrent']) {
      managers[name] = await getEnvironment().signIn('manager');
      if (isFullDownload) await managers[name].account.store.write(forgetCursor);
    }
    await getEnvironment().importFeeds(createMultiPageFeeds('2.00'));
  });

  const readDistinctPrices = (device) =>
    device.read(async (db) => {
      const basePrices = await db.selectDistinct({ price: items.basePrice }).from(items);
      const reservedPrices = await db.selectDistinct({ price: customerPrices.price }).from(customerPrices);
      return [...new Set([...basePrices, ...reservedPrices].map((row) => row.price))];
    });

  test('applies nothing while it is incomplete', async () => {
    const manager = managers.interrupted;
    failAfterFirstPage(manager);
    await manager.sync();

    expect(await readDistinctPrices(manager)).toEqual(['1.00']);
  });

  test('resumes after a restart without repeating a page', async () => {
    const manager = managers.restarted;
    const pagesBeforeRestart = failAfterFirstPage(manager);
    await manager.sync();
    await manager.restart();
    const pagesAfterRestart = recordPages(manager);
    await manager.sync();

    expect(pagesAfterRestart.includes(pagesBeforeRestart[0])).toBe(false);
    expect(await readDistinctPrices(manager)).toEqual(['2.00']);
  });

  // Last in the group, because it changes the shared prices.
  test('ends in one server state when an import lands between pages', async () => {
    const { importFeeds } = getEnvironment();
    const manager = managers.concurrent;
    recordPages(manager, (pageCount) => pageCount === 1 && importFeeds(createMultiPageFeeds('3.00')));
    await manager.sync();

    expect(await readDistinctPrices(manager)).toEqual(['3.00']);
  });
});

describe('full download', () => {
  const readSchemaNames = (db) => db.values(sql`select type, name, tbl_name from sqlite_schema`);

  test('keeps every table and index of the migration', async () => {
    const { agent } = await createCompany();
    const emptyStore = await openStore(openSqlite(':memory:'));

    expect(await agent.read(readSchemaNames)).toEqual(expect.arrayContaining(await emptyStore.read(readSchemaNames)));
  });

  test('reruns the queries that watch the mirror', async () => {
    const { agent, importFeeds } = await createCompany();
    const { account } = agent;
    const onResult = vi.fn();
    account.store.watch((db) => db.select({ name: items.name }).from(items), onResult, onResult);
    await importFeeds({ items: updateRows(sampleFeeds.items, { code: 'TE-100' }, { name: 'Renamed tee' }) });
    await account.store.write(forgetCursor);
    await account.sync();

    expect(onResult).toHaveBeenLastCalledWith(expect.arrayContaining([{ name: 'Renamed tee' }]));
  });

  test('drops the rows that are deleted or reassigned before its last page', async () => {
    const { agent, signIn, importFeeds } = await createCompany();
    await agent.account.store.write(forgetCursor);
    const changedFeeds = {
      items: sampleFeeds.items.filter((item) => item.code !== 'PM-900'),
      customers: updateRows(sampleFeeds.customers, { code: 'C0042' }, { agent_code: 'A2' }),
    };
    const pages = recordPages(agent, (pageCount) => pageCount === 2 && importFeeds(changedFeeds));
    await agent.sync();

    expect(pages.at(-1)).toMatch(/^\["forget".*^\["delete"/ms);
    expect(await agent.dumpMirror()).toEqual(await (await signIn('agent')).dumpMirror());
  });

  test('continues a page boundary inside a decimal key', async () => {
    const tiers = Array.from({ length: 10_050 }, (_, index) => ({
      price_list: 'L1',
      item_code: 'VT-120',
      min_qty: `${index + 1}.5`,
      price: '1.00',
    }));
    const { signIn } = await useTestEnvironment({ feeds: { items: sampleFeeds.items, price_list_rows: tiers } });

    expect((await (await signIn('manager')).dumpMirror()).priceListRows).toHaveLength(tiers.length);
  });

  test('leaves no row in the database file after a sign-out interrupts it', async () => {
    const { agent } = await createCompany();
    const databasePath = join(agent.controls.directory, `${agent.account.directory}.db`);
    await agent.account.store.write(forgetCursor);
    failAfterFirstPage(agent);
    await agent.sync();
    await agent.signOut();

    expect(readFileSync(databasePath).includes('VT-120')).toBe(false);
  });
});

describe('stale data', () => {
  test.each([
    [23, false],
    [25, true],
  ])('%i hours after the last pull, stale is %s', async (hours, expected) => {
    const { agent } = await createCompany();

    expect(isStale(agent.getStatus(), new Date(Date.now() + hours * HOUR_MS))).toBe(expected);
  });

  test('a fresh pull is stale when the last import is over 24 hours old', async () => {
    const { signIn, context } = await useTestEnvironment();
    await context.db.execute(sql`update companies set last_import_at = now() - interval '25 hours'`);
    const agent = await signIn('agent');

    expect(isStale(agent.getStatus(), new Date())).toBe(true);
  });
});
