import { resolvePrice } from '@aco/domain/pricing';
import { readOrderTerms } from '@aco/server/orders/read-order-terms';
import Big from 'big.js';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startConnectedEnvironment, type ConnectedEnvironment } from './support/connected-environment';

let environment: ConnectedEnvironment;
beforeAll(async () => {
  environment = await startConnectedEnvironment();
});
afterAll(() => environment?.stop());

const LINE_COUNT = 200;

const wholeLine = fc.record({
  itemCode: fc.constantFrom('VT-120', 'WASHER', 'VALVE', 'PASTA', 'WINE'),
  quantity: fc.oneof(
    fc.constantFrom(1, 2, 3, 4, 5, 8, 9, 10, 23, 24, 29, 30, 99, 100),
    fc.integer({ min: 1, max: 40 }),
    fc.integer({ min: 1, max: 5000 }),
  ),
});
const weighedLine = fc.record({
  itemCode: fc.constant('CHEESE'),
  quantity: fc.oneof(
    fc.constantFrom(0.5, 0.99, 1, 2.49, 2.5),
    fc.integer({ min: 1, max: 4000 }).map((hundredths) => hundredths / 100),
  ),
});
const randomLine = fc
  .tuple(fc.oneof({ arbitrary: wholeLine, weight: 4 }, weighedLine), fc.constantFrom('', '', '5', '35+10+5+2'))
  .map(([line, discount]) => ({ ...line, discount }));

/** 80 orders of 1, 2, 3 and 4 lines in turn. */
function listSampleOrders() {
  const lines = fc.sample(randomLine, { seed: 8, numRuns: LINE_COUNT, unbiased: true });
  const customerCodes = fc.sample(fc.constantFrom('C0042', 'BASE', 'BOXES', 'RETAIL', 'EXPORT'), {
    seed: 8,
    numRuns: 80,
  });
  return customerCodes.map((customerCode, index) => ({ customerCode, lines: lines.splice(0, 1 + (index % 4)) }));
}

async function resolveOurPrice(customerCode: string, { itemCode, quantity }) {
  const { context, company, seed } = environment;
  const query = {
    companyId: company.id,
    customerCode,
    itemCodes: [itemCode],
    orderId: '',
    fallbackPriceList: '',
    shipToCode: '',
  };
  const { customer, itemTerms } = await readOrderTerms(context.db, query);
  return resolvePrice(
    itemTerms.get(itemCode),
    { company, customer, role: 'agent', today: seed.today },
    String(quantity),
  ).unitPrice;
}

/** Makes the calls of Tryton's sale form: choose the party, then the product. */
async function resolveTrytonPrice(customerCode: string, { itemCode, quantity }) {
  const { admin, seed } = environment;
  const header = { company: seed.company, party: seed.parties[customerCode] };
  const [{ price_list }] = await admin.call('sale.sale.on_change', header, ['party']);
  const line = { sale: { ...header, price_list }, product: seed.products[itemCode], quantity };
  const [changes] = await admin.call('sale.line.on_change', line, ['product']);
  return changes.unit_price.decimal;
}

test('our price equals Tryton’s own in 200 random cases', async () => {
  expect.assertions(LINE_COUNT);
  for (const { customerCode, lines } of listSampleOrders()) {
    for (const line of lines) {
      const expected = Big(await resolveTrytonPrice(customerCode, line)).toFixed();
      const actual = Big(await resolveOurPrice(customerCode, line)).toFixed();
      expect(actual, `${customerCode}: ${line.quantity} × ${line.itemCode}`).toBe(expected);
    }
  }
});

test('the invoices for those cases have the orders’ net and VAT totals, to the cent', async () => {
  const { agent, runExchange, listSales } = environment;
  const replies = [];
  for (const { customerCode, lines } of listSampleOrders()) {
    const pricedLines = [];
    for (const line of lines) {
      const unitPrice = await resolveOurPrice(customerCode, line);
      pricedLines.push({ itemCode: line.itemCode, qty: String(line.quantity), unitPrice, discount: line.discount });
    }
    replies.push(await agent.postOrder({}, { customerCode, lines: pricedLines }));
  }
  await runExchange();

  for (const { id, totalNet, totalVat } of replies) {
    const [sale] = await listSales(id, ['invoices.untaxed_amount', 'invoices.tax_amount']);
    const invoiceTotals = sale['invoices.'].map((invoice) => ({
      totalNet: Big(invoice.untaxed_amount.decimal).toFixed(2),
      totalVat: Big(invoice.tax_amount.decimal).toFixed(2),
    }));
    expect(invoiceTotals).toEqual([{ totalNet, totalVat }]);
  }
});
