import { getErpDirectory } from '@aco/server/erp/erp-directories';
import { runErpExchange } from '@aco/server/erp/run-erp-exchange';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { updateRows, writeFeedFiles } from '../../support/feed-files';
import { sampleFeeds } from '../../support/sample-feeds';
import { useCompanyFactory } from '../../support/use-company-factory';
import { readOrder } from '../orders/order-fixtures';

const createCompany = useCompanyFactory();

/** Makes the connection that fires `trigger` terminate itself. Returns the function that removes the fault. */
async function injectDisconnect({ db }, trigger: string) {
  await db.execute(
    sql.raw(`
      create function disconnect() returns trigger language plpgsql
        as 'begin perform pg_terminate_backend(pg_backend_pid()), pg_sleep(1); return null; end';
      create ${trigger} execute function disconnect()`),
  );
  return () => db.execute(sql`drop function disconnect cascade`);
}

test.each([
  ['its first write', 'trigger fault after insert on feed_states', false],
  ['moving a customer', 'trigger fault after insert on customer_agents', false],
  ['withdrawing a row', 'trigger fault after delete on items', false],
  ['changing a price', 'trigger fault after update on customer_prices', false],
  ['applying a reply', 'trigger fault after update on orders', false],
  ['the commit', 'constraint trigger fault after update on companies initially deferred for each row', false],
  [
    'logging the run',
    `trigger fault after insert on import_runs for each row when (new.files::text like '%items%')`,
    true,
  ],
])(
  'an import that crashes at %s is published whole or not at all, and the next run completes it',
  async (_step, trigger, isPublished) => {
    const { agent, company, context, erp } = await createCompany();
    const runExchange = () => runErpExchange(context, company, { settleMs: 0 });
    const pullMirror = () => agent.sync().then(agent.dumpMirror);
    const id = await agent.submitOrder('C0042', [['VT-120', '3']]);
    await agent.sync();
    await erp.receiveOrders();
    const oldMirror = await pullMirror();
    writeFeedFiles(getErpDirectory(context, company, 'in'), {
      customers: updateRows(sampleFeeds.customers, { code: 'C0043' }, { agent_code: 'A2' }),
      items: sampleFeeds.items.slice(0, -1),
      customer_prices: updateRows(sampleFeeds.customer_prices, { customer_code: 'C0042' }, { price: '8.50' }),
      order_replies: [{ order_id: id, status: 'accepted' }],
    });

    const removeFault = await injectDisconnect(context, trigger);
    await expect(runExchange().finally(removeFault)).rejects.toThrow();
    const mirrorAfterCrash = await pullMirror();
    await runExchange();
    const newMirror = await pullMirror();

    // Replies are a batch of their own.
    expect({ ...mirrorAfterCrash, orders: [] }).toEqual({ ...(isPublished ? newMirror : oldMirror), orders: [] });
    expect(newMirror.items).toHaveLength(sampleFeeds.items.length - 1);
    expect(await readOrder(agent, id)).toMatchObject({ status: 'accepted' });
  },
);
