import { orders } from '@aco/server/db/tables';
import { runErpExchange } from '@aco/server/erp/run-erp-exchange';
import { saveTrytonConnection } from '@aco/server/erp/tryton/connections';
import { eq } from 'drizzle-orm';
import { inject } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { startRpcServer } from '../../support/rpc-server';
import { startTestEnvironment } from '../../support/test-environment';
import { createAdminClient } from './admin-client';
import { connectorLogin } from './seed-tryton';

export type ConnectedEnvironment = Awaited<ReturnType<typeof startConnectedEnvironment>>;

/** Starts an empty server, connects it to Tryton through a proxy that can lose replies, and runs the first exchange. */
export async function startConnectedEnvironment() {
  const { address, seed } = inject('tryton');
  const proxy = await startRpcServer(({ body, path, authorization }) =>
    fetch(address.url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(authorization && { authorization }) },
      body: JSON.stringify(body),
    }),
  );
  const environment = await startTestEnvironment({ feeds: {} });
  const { context, company } = environment;
  const settings = {
    ...address,
    ...connectorLogin,
    url: proxy.url,
    customerCategory: 'Customers',
    confirmsOrders: true,
  };
  const saveSettings = (changes = {}) => saveTrytonConnection(context.db, company.id, { ...settings, ...changes });
  const runExchange = async () => (await runErpExchange(context, company))[0];

  async function stop() {
    proxy.stop();
    await environment.stop();
  }

  await saveSettings();
  const firstResult = await runExchange();
  if (firstResult.status !== 'published' || firstResult.problemCount > 0) {
    await stop();
    throw new Error(`The first exchange failed: ${JSON.stringify(firstResult.problems)}`);
  }

  const admin = await createAdminClient(address);
  return {
    ...environment,
    seed,
    admin,
    proxy,
    settings,
    saveSettings,
    runExchange,
    stop,
    agent: await createApiClient(await environment.createUser('agent')),
    selectRows: (table, condition?) => context.db.select().from(table).where(condition),
    getOrder: async (id: string) => (await context.db.select().from(orders).where(eq(orders.id, id)))[0],
    listSales: (orderId: string, fields?: string[]) => admin.search('sale.sale', [['reference', '=', orderId]], fields),
  };
}
