import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readItemDetail } from '../../app/src/core/catalog/item-detail';
import { readItemPriceLists } from '../../app/src/core/catalog/item-price-lists';
import { readPurchaseHistory } from '../../app/src/core/catalog/purchase-history';
import { readUsualItems } from '../../app/src/core/catalog/usual-items';
import { findCustomer } from '../../app/src/core/customers/find-customer';
import { saleTo } from '../../app/src/core/prices/terms';
import { getRelativeDay, parseRows, sampleFeeds } from '../support/sample-feeds';
import type { TestDevice } from '../support/test-device';
import { startTestEnvironment, type TestEnvironment } from '../support/test-environment';

const feeds = {
  ...sampleFeeds,
  sales_lines: parseRows(`
    date,customer_code,item_code,qty,unit_price,discount,amount
    ${getRelativeDay(-120)},C0042,VT-120,2,8.00,,16.00
    ${getRelativeDay(-90)},C0042,VT-120,2,8.00,,16.00
    ${getRelativeDay(-60)},C0042,VT-120,2.5,4.20,35,6.83
    ${getRelativeDay(-5)},C0042,VT-120,-1,8.00,,-8.00
    ${getRelativeDay(-70)},C0042,EL-090,10,,,20.00
    ${getRelativeDay(-50)},C0042,EL-090,10,,,20.00
    ${getRelativeDay(-30)},C0042,EL-090,10,,,20.00
    ${getRelativeDay(-10)},C0042,EL-090,20,,,38.00
    ${getRelativeDay(-10)},C0042,GONE-1,1,,,1.00
    ${getRelativeDay(-20)},C0050,VT-120,1,9.10,,9.10`),
};

let environment: TestEnvironment;
let agent: TestDevice;
let customerUser: TestDevice;

beforeAll(async () => {
  environment = await startTestEnvironment({ feeds });
  agent = await environment.signIn('agent');
  customerUser = await environment.signIn('customer');
});
afterAll(() => environment.stop());

const listUsualItems = (device: TestDevice, customerRef = 'C0042') =>
  device.read(async (db) =>
    readUsualItems(db, device.account, (await findCustomer(db, customerRef))!, getRelativeDay(0)),
  );

const getItemDetail = (device: TestDevice, itemCode: string) =>
  device.read(async (db) => readItemDetail(db, saleTo(device.account, await findCustomer(db, 'C0042')), itemCode));

describe('usual items', () => {
  test('are the active items that the customer bought, the most frequent first', async () => {
    expect((await listUsualItems(agent)).map(({ item }) => item.code)).toEqual(['EL-090', 'VT-120']);
  });

  test('show the last purchase, ignoring a later return', async () => {
    expect(await listUsualItems(agent)).toMatchObject([
      { lastDate: getRelativeDay(-10), lastQty: '20', lastNetPrice: '1.90' },
      { lastDate: getRelativeDay(-60), lastQty: '2.5', lastNetPrice: '2.73' },
    ]);
  });

  test('are due once the usual interval has passed', async () => {
    expect(await listUsualItems(agent)).toMatchObject([{ isDue: false }, { isDue: true }]);
  });

  test('are available to a customer user', async () => {
    expect((await listUsualItems(customerUser)).map(({ reorderQty }) => reorderQty)).toEqual(['20', '2.5']);
  });

  test('count an order once, before and after its upload', async () => {
    const expected = [{ item: { code: 'TE-100' }, purchaseCount: 1, lastQty: '7', lastDate: getRelativeDay(0) }];
    await agent.submitOrder('C0043', [['TE-100', 7]]);
    expect(await listUsualItems(agent, 'C0043')).toMatchObject(expected);
    await agent.sync();
    expect(await listUsualItems(agent, 'C0043')).toMatchObject(expected);
  });
});

describe('item detail', () => {
  test('lists the customer’s price for each quantity break', async () => {
    const expected = [
      { qty: '1', price: { net: '2.2' } },
      { qty: '10', price: { net: '2' } },
    ];
    expect((await getItemDetail(agent, 'EL-090'))?.priceTiers).toMatchObject(expected);
  });

  test('gives a customer user no stock quantity', async () => {
    const expected = { availability: { inStock: true, availableQty: null }, warehouseStock: [] };
    expect(await getItemDetail(customerUser, 'VT-120')).toMatchObject(expected);
  });

  test('gives staff the rows of every price list', async () => {
    const rows = await agent.read((db) => readItemPriceLists(db, 'VT-120', getRelativeDay(0)));
    expect(rows.map((row) => [row.priceListName, row.price])).toEqual([
      ['Trade', '9.50'],
      ['Key accounts', '9.10'],
    ]);
  });

  test('limits an agent’s purchase history to their own customers', async () => {
    const purchases = await agent.read((db) => readPurchaseHistory(db, 'VT-120', 2));
    expect(purchases.map((line) => [line.customerName, line.amount])).toEqual([
      ['Rossi Srl', '-8.00'],
      ['Rossi Srl', '6.83'],
    ]);
  });
});
