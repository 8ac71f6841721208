import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import shippedMigrations from '../../../app/src/core/db/migrations.json' with { type: 'json' };
import { openStore } from '../../../app/src/core/db/open-store';
import { submitDraft } from '../../../app/src/core/orders/submit-draft';
import { forgetCursor } from '../../../app/src/core/sync/staging';
import { updateRows } from '../../support/feed-files';
import { sampleFeeds } from '../../support/sample-feeds';
import type { TestDevice } from '../../support/test-device';
import { useCompanyFactory } from '../../support/use-company-factory';
import { fillDraft, readOrderList } from '../orders/order-fixtures';

const createCompany = useCompanyFactory();

/**
 * Runs `operation` with a crash at its first SQL statement, then at its second, and so on until it completes.
 * No statement runs after the crash, not even a rollback. `checkState` runs after each restart.
 */
async function crashAtEachStatement(
  device: TestDevice,
  operation: () => Promise<unknown>,
  checkState: () => Promise<void>,
) {
  for (let crashIndex = 0; ; crashIndex += 1) {
    let statementCount = 0;
    device.controls.beforeSql = () => {
      statementCount += 1;
      if (statementCount > crashIndex) throw new Error(`Injected crash at statement ${crashIndex}`);
    };
    await Promise.allSettled([operation()]);
    device.controls.beforeSql = null;
    await device.restart();
    await checkState();
    if (statementCount <= crashIndex) return;
  }
}

/** Sends each distinct request to the server once, and replays its response. The server's data must not change. */
function cacheResponses(device: TestDevice) {
  const responsesByRequest = new Map<string, { body: string; init: ResponseInit }>();
  device.controls.interceptor = async (path, forward, request) => {
    const key = JSON.stringify([path, request?.body]);
    if (!responsesByRequest.has(key)) {
      const response = await forward();
      responsesByRequest.set(key, { body: await response.text(), init: response });
    }
    const { body, init } = responsesByRequest.get(key);
    return new Response(body, init);
  };
}

const readStatuses = async (device: TestDevice) => (await readOrderList(device)).map((order) => order.status);

const pullKinds = [
  ['an incremental pull', async () => {}],
  ['a full download', (device: TestDevice) => device.account.store.write(forgetCursor)],
] as const;

describe('a crash at any SQL statement', () => {
  test('of submit leaves either the whole draft or the whole queued order', async () => {
    const { agent } = await createCompany();
    const id = await fillDraft(agent, 'C0042', { 'VT-120': '3', 'TE-100': '1' });

    await crashAtEachStatement(
      agent,
      () => submitDraft(agent.account, id),
      async () => expect(await readOrderList(agent)).toMatchObject([{ id, lineCount: 2, totalNet: '30.00' }]),
    );
    expect(await readStatuses(agent)).toEqual(['queued']);
  });

  test('of an upload delivers the order once', async () => {
    const { agent, erp } = await createCompany();
    const id = await agent.submitOrder('C0042', [['VT-120', '3']]);

    await crashAtEachStatement(agent, agent.sync, async () =>
      expect(await readOrderList(agent)).toMatchObject([{ id }]),
    );
    expect(await erp.receiveOrderIds()).toEqual([id]);
  });

  test.each(pullKinds)('of %s leaves either the old or the new state of the server', async (_kind, preparePull) => {
    const { agent, importFeeds, signIn } = await createCompany();
    await preparePull(agent);
    const oldMirror = await agent.dumpMirror();
    await importFeeds({
      items: updateRows(sampleFeeds.items.slice(0, -1), { code: 'VT-120' }, { base_price: '11.00' }),
      customers: updateRows(sampleFeeds.customers, { code: 'C0042' }, { agent_code: 'A2' }),
    });
    const newMirror = await (await signIn('agent')).dumpMirror();
    cacheResponses(agent);

    await crashAtEachStatement(agent, agent.sync, async () =>
      expect([oldMirror, newMirror]).toContainEqual(await agent.dumpMirror()),
    );
    expect(await agent.dumpMirror()).toEqual(newMirror);
  });

  test('of a migration that rebuilds the outbox keeps the draft and the queued order', async () => {
    const { agent } = await createCompany();
    await agent.submitOrder('C0042', [['VT-120', '3']]);
    await fillDraft(agent, 'C0043', { 'TE-100': '1' });
    const expectedOrders = await readOrderList(agent);
    const createOutbox = shippedMigrations.flat().find((statement) => statement.startsWith('CREATE TABLE `outbox`'));
    const rebuild = [
      'alter table outbox rename to old_outbox',
      createOutbox,
      'insert into outbox select * from old_outbox',
      'drop table old_outbox',
    ];
    const migrations = [...shippedMigrations, rebuild];
    async function migrateDatabase() {
      const store = await openStore(await agent.device.openDatabase(agent.account.directory), migrations);
      await store.close();
    }

    await crashAtEachStatement(agent, migrateDatabase, async () =>
      expect(await readOrderList(agent)).toEqual(expectedOrders),
    );
    expect(await agent.read((db) => db.values(sql`pragma user_version`))).toEqual([[migrations.length]]);
  });
});

describe('a full disk', () => {
  const manyItems = Array.from({ length: 600 }, (_, index) => ({
    code: `X${index}`,
    name: `Item ${index}`,
    base_price: '1.00',
  }));

  /** SQLite raises a limit below the file's size to that size, so any growth fails with SQLITE_FULL. */
  const fillDisk = (device: TestDevice) =>
    device.read(async (db) => {
      await db.run(sql`vacuum`);
      await db.run(sql`pragma max_page_count = 1`);
    });
  const freeDisk = (device: TestDevice) => device.read((db) => db.run(sql`pragma max_page_count = 1000000`));

  test('fails a submit and keeps the draft', async () => {
    const { agent } = await createCompany({ ...sampleFeeds, items: manyItems });
    const id = await fillDraft(
      agent,
      'C0042',
      Object.fromEntries(manyItems.slice(0, 100).map(({ code }) => [code, '1'])),
    );
    await fillDisk(agent);

    await expect(submitDraft(agent.account, id)).rejects.toMatchObject({ cause: { code: 'SQLITE_FULL' } });
    expect(await readOrderList(agent)).toMatchObject([{ id, status: 'draft', lineCount: 100 }]);
  });

  test.each(pullKinds)('fails %s and keeps the mirror, until there is space again', async (_kind, preparePull) => {
    const { agent, importFeeds } = await createCompany();
    await preparePull(agent);
    const oldMirror = await agent.dumpMirror();
    await importFeeds({ items: manyItems });
    await fillDisk(agent);
    await agent.sync();
    expect(agent.getStatus().trouble).toBe('storage-failed');
    expect(await agent.dumpMirror()).toEqual(oldMirror);

    await freeDisk(agent);
    await agent.sync();
    expect((await agent.dumpMirror()).items).toHaveLength(manyItems.length);
  });

  test('does not block the retry of a queued order', async () => {
    const { agent, erp, importFeeds } = await createCompany();
    const id = await agent.submitOrder('C0042', [['VT-120', '3']]);
    agent.controls.interceptor = async () => new Response('Bad gateway', { status: 502 });
    await agent.sync();
    agent.controls.interceptor = null;
    await importFeeds({ 'items.partial': manyItems });
    await fillDisk(agent);
    await agent.sync();

    expect(await erp.receiveOrderIds()).toEqual([id]);
  });
});
