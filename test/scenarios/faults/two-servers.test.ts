import { orders } from '@aco/server/db/tables';
import { getErpDirectory } from '@aco/server/erp/erp-directories';
import { importRuns } from '@aco/server/erp/import/tables';
import { eq, ne, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { postJson } from '../../support/api-client';
import { writeFeedFiles } from '../../support/feed-files';
import { sampleFeeds } from '../../support/sample-feeds';
import { startServerProcess } from '../../support/server-process';
import { createTestErp } from '../../support/test-erp';
import { useSharedEnvironment } from '../../support/use-shared-environment';

const getEnvironment = useSharedEnvironment();
const pollOptions = { timeout: 90_000, interval: 20 };
let servers: Awaited<ReturnType<typeof startServerProcess>>[] = [];

beforeAll(async () => {
  const { databaseUrl, context } = getEnvironment();
  const settings = { DATABASE_URL: databaseUrl, DATA_DIR: context.dataDir };
  servers = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
});
afterAll(() => Promise.all(servers.map((server) => server.stop())));

const scheduleExchange = () =>
  getEnvironment().context.db.execute(sql`select graphile_worker.add_job('schedule-exchanges')`);

test('failed sign-ins on either server count towards one limit', async () => {
  const { email, password } = await getEnvironment().createUser('agent');
  const postLogin = async (serverIndex: number, attemptedPassword: string) =>
    (await postJson(`${servers[serverIndex].serverUrl}/auth/login`, { email, password: attemptedPassword })).status;
  for (let attempt = 0; attempt < 10; attempt += 1) expect(await postLogin(attempt % 2, 'wrong-password')).toBe(401);

  expect([await postLogin(0, password), await postLogin(1, password)]).toEqual([429, 429]);
});

test('a batch is imported once, although both servers run the jobs', async () => {
  const { context, company } = getEnvironment();
  writeFeedFiles(getErpDirectory(context, company, 'in'), { stock: sampleFeeds.stock.slice(1) });
  await Promise.all([scheduleExchange(), scheduleExchange()]);
  await expect
    .poll(async () => (await context.db.execute(sql`select from graphile_worker.jobs`)).rowCount, pollOptions)
    .toBe(0);

  expect(await context.db.$count(importRuns, eq(importRuns.channel, 'directory'))).toBe(1);
});

// Last in the file, because it kills one of the shared servers.
test('every order reaches the ERP once when a server is killed with SIGKILL under load', async () => {
  const { context, company, signIn, importFeeds } = getEnvironment();
  const [killedServer, survivingServer] = servers;
  const devices = await Promise.all(Array.from({ length: 4 }, () => signIn('agent')));
  const orderIds = [];
  for (const device of devices) {
    for (let count = 0; count < 20; count += 1) orderIds.push(await device.submitOrder('C0042', [['VT-120', '3']]));
  }

  let activeServer = killedServer;
  let requestCount = 0;
  let interruptedResponse;
  async function routeRequest(path, _forward, init) {
    const requestNumber = (requestCount += 1);
    if (requestNumber % 10 === 0) await scheduleExchange();
    const response = fetch(activeServer.serverUrl + path, init);
    if (requestNumber === orderIds.length / 2) {
      interruptedResponse = response;
      activeServer = survivingServer;
      void killedServer.stop('SIGKILL');
    }
    return response;
  }
  for (const device of devices) device.controls.interceptor = routeRequest;
  const syncDevices = () => Promise.all(devices.map((device) => device.sync()));
  // Only the server processes export.
  const erp = createTestErp(getErpDirectory(context, company, 'out'), async () => null, importFeeds);

  await syncDevices();
  await expect(interruptedResponse).rejects.toThrow();
  await erp.receiveOrders();
  await syncDevices();
  await scheduleExchange();
  await expect.poll(() => context.db.$count(orders, ne(orders.exportState, 'done')), pollOptions).toBe(0);

  expect((await erp.receiveOrderIds()).toSorted()).toEqual(orderIds.toSorted());
});
