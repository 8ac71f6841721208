import type { Random } from '../../dev/demo/random';
import type { FeedRow } from '../support/feed-files';
import { getRelativeDay } from '../support/sample-feeds';

const listCodes = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);

export const itemCodes = listCodes('I', 18);
const customerCodes = listCodes('C', 10);
const agentCodes = listCodes('A', 3);
const priceListCodes = listCodes('L', 2);
const days = [-400, -200, -100, -20, -1].map(getRelativeDay);

/** Every export writes its number into two feeds for this item, so a mixture of two exports can be detected. */
export const MARKER_CODE = 'MARKER';

const pickPrice = (random: Random) => (random.nextInteger(500, 2_000) / 100).toFixed(2);

const combineKeys = (firstColumn: string, firstValues: string[], secondColumn: string, secondValues: string[]) =>
  firstValues.flatMap((first) => secondValues.map((second) => ({ [firstColumn]: first, [secondColumn]: second })));

/** Each feed's possible keys, and a function that draws the other columns of a row. */
const feedModels: Record<string, { keys: FeedRow[]; pickValues: (random: Random) => FeedRow }> = {
  items: {
    keys: itemCodes.map((code) => ({ code })),
    pickValues: (random) => ({
      name: `${random.pickOne(['Valve', 'Elbow', 'Caffè'])} ${random.nextInteger(1, 99)}`,
      base_price: pickPrice(random),
    }),
  },
  customers: {
    keys: customerCodes.map((code) => ({ code })),
    pickValues: (random) => ({
      name: `${random.pickOne(['Rossi', 'Verdi'])} ${random.nextInteger(1, 99)}`,
      agent_code: random.pickOne(agentCodes),
      price_list: random.pickOne(priceListCodes),
      credit_limit: random.pickOne(['0', '0', '5000']),
    }),
  },
  price_list_rows: {
    keys: combineKeys('price_list', priceListCodes, 'item_code', itemCodes.slice(0, 9)),
    pickValues: (random) => ({ price: pickPrice(random) }),
  },
  customer_prices: {
    keys: combineKeys('customer_code', customerCodes, 'item_code', itemCodes.slice(0, 2)),
    pickValues: (random) => ({ price: pickPrice(random), max_discount_pct: '10' }),
  },
  discounts: {
    keys: combineKeys('customer_code', customerCodes, 'item_code', ['I3']),
    pickValues: (random) => ({ discount: random.pickOne(['5', '35+10']) }),
  },
  stock: {
    keys: combineKeys('item_code', itemCodes, 'warehouse_code', ['W1']),
    pickValues: (random) => ({ on_hand: random.pickOne([0, 40, 500]) }),
  },
  receivables: {
    keys: combineKeys('customer_code', customerCodes, 'doc_date', [days[3]]),
    pickValues: (random) => ({ doc_no: 'FT-1', due_date: random.pickOne(days.slice(3)), amount: pickPrice(random) }),
  },
  sales_lines: {
    keys: combineKeys('customer_code', customerCodes, 'date', days),
    pickValues: (random) => ({ item_code: random.pickOne(itemCodes), amount: pickPrice(random) }),
  },
};

/** Creates the ERP's master data and ledger. */
export function createErpData(random: Random) {
  const tables = Object.fromEntries(
    Object.entries(feedModels).map(([feed, { keys, pickValues }]) => [
      feed,
      keys.map((key) => ({ ...key, ...pickValues(random) })),
    ]),
  );
  const withdrawnRows = new Set<FeedRow>();
  let exportCount = 0;

  return {
    addCustomer: (row: FeedRow) => void tables.customers.push(row),

    /** Changes, withdraws or reinstates one row of each feed. A changed customer may move to another agent. */
    changeRows() {
      for (const [feed, { pickValues }] of Object.entries(feedModels)) {
        const row = Object.assign(random.pickOne(tables[feed]), pickValues(random));
        if (random.nextBoolean(0.2)) withdrawnRows.add(row);
        else withdrawnRows.delete(row);
      }
    },

    exportFeeds(): Record<string, FeedRow[]> {
      exportCount += 1;
      const marker = { code: MARKER_CODE, name: `Export ${exportCount}` };
      const feeds = Object.fromEntries(
        Object.entries(tables).map(([feed, rows]) => [feed, rows.filter((row) => !withdrawnRows.has(row))]),
      );
      return {
        ...feeds,
        items: [...feeds.items, marker],
        item_specs: [{ item_code: MARKER_CODE, label: 'Export', value: marker.name }],
      };
    },
  };
}
