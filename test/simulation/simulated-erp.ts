import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Context } from '@aco/server/context';
import { getErpDirectory } from '@aco/server/erp/erp-directories';
import { runErpExchange } from '@aco/server/erp/run-erp-exchange';
import type { Random } from '../../dev/demo/random';
import { writeFeedFiles } from '../support/feed-files';
import type { TestEnvironment } from '../support/test-environment';
import { createErpData } from './erp-data';

export type SimulatedErp = ReturnType<typeof createSimulatedErp>;

/** Creates an ERP that talks to the server only through the directories `erp/in` and `erp/out`. */
export function createSimulatedErp({ context, company }: TestEnvironment, random: Random) {
  const data = createErpData(random);
  /** Every document received, each with its `reply`. A repeated export shows as a duplicate. */
  const received = { orders: [], customers: [] };

  function consumeDocuments(kind: keyof typeof received) {
    const directory = join(getErpDirectory(context, company, 'out'), kind);
    return (existsSync(directory) ? readdirSync(directory) : []).map((fileName) => {
      const document = JSON.parse(readFileSync(join(directory, fileName), 'utf8'));
      rmSync(join(directory, fileName));
      return document;
    });
  }

  function answerOrder({ order_id }) {
    return random.nextBoolean(0.1)
      ? { order_id, status: 'rejected', reason: 'Out of season' }
      : { order_id, status: 'accepted', erp_number: `SO-${received.orders.length}` };
  }

  function answerCustomer({ customer_id, name, vat_number, country, price_list, agent_code }) {
    if (random.nextBoolean(0.25)) return { customer_id, status: 'rejected', reason: 'No credit' };
    const code = `N${received.customers.length}`;
    data.addCustomer({ code, name, vat_number, country, price_list, agent_code });
    return { customer_id, status: 'accepted', erp_code: code };
  }

  return {
    received,
    changeRows: data.changeRows,

    /** Answers the documents in `erp/out`, and writes those replies and a full export to `erp/in`. */
    exchangeFiles() {
      const feeds = data.exportFeeds();
      for (const document of consumeDocuments('orders')) {
        const reply = answerOrder(document);
        received.orders.push({ ...document, reply });
        (feeds.order_replies ??= []).push(reply);
      }
      for (const document of consumeDocuments('customers')) {
        const reply = answerCustomer(document);
        received.customers.push({ ...document, reply });
        (feeds.customer_replies ??= []).push(reply);
      }
      writeFeedFiles(getErpDirectory(context, company, 'in'), feeds);
    },

    /** Runs the server's scheduled import and export. */
    async runServerExchange(serverContext: Context) {
      for (const { status, problems } of await runErpExchange(serverContext, company, { settleMs: 0 })) {
        assert.deepEqual({ status, problems }, { status: 'published', problems: [] });
      }
    },
  };
}
