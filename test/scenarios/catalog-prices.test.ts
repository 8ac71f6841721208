import { toScaled } from '@aco/domain/decimal';
import { resolvePrice } from '@aco/domain/pricing';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hasPromotions } from '../../app/src/core/catalog/filter-options';
import { ensurePriceCache, MAX_SCOPE_COUNT } from '../../app/src/core/catalog/price-cache';
import { createTestItem, openTestCatalog, testSale } from '../support/catalog-fixtures';

const undated = { validFrom: '', validTo: '' };
const reservedPrice = { customerCode: 'C1', itemCode: 'B', price: '8.00', maxDiscountPct: '0', ...undated };
const futureRow = {
  priceList: 'L1',
  itemCode: 'C',
  minQty: '1',
  price: '6.00',
  validFrom: '2027-03-11',
  validTo: '2027-03-31',
};
const rows = {
  items: [
    createTestItem('A', { basePrice: '5.00' }),
    createTestItem('B', { basePrice: '10.00' }),
    createTestItem('C', { basePrice: '700.00' }),
    createTestItem('D', { basePrice: null }),
    createTestItem('E', { basePrice: '9.00' }),
  ],
  customerPrices: [reservedPrice],
  priceListRows: [futureRow],
};
const fiveToNine = { minPrice: '5', maxPrice: '9' };

describe('price filter and sort', () => {
  test('the range is inclusive and uses the net price', async () => {
    const catalog = await openTestCatalog(rows);
    expect(await catalog.findCodes(fiveToNine)).toEqual(['A', 'B', 'E']);
  });

  test('the range follows a change of customer', async () => {
    const catalog = await openTestCatalog(rows);
    await catalog.findCodes(fiveToNine);
    expect(await catalog.findCodes(fiveToNine, { customer: { ...testSale.customer, code: 'C2' } })).toEqual(['A', 'E']);
  });

  test('prices stay right for more price lists than the cache holds', async () => {
    const prices = Array.from({ length: MAX_SCOPE_COUNT + 2 }, (_, index) => String(100 + index));
    const priceListRows = prices.map((price) => ({ ...futureRow, ...undated, priceList: `L${price}`, price }));
    const catalog = await openTestCatalog({ ...rows, priceListRows });
    for (const price of [...prices, ...prices.toReversed()]) {
      const customer = { ...testSale.customer, priceList: `L${price}` };
      expect(await catalog.findCodes({ minPrice: price, maxPrice: price }, { customer })).toEqual(['C']);
    }
  });

  test('a future price starts on its day without a pull', async () => {
    const catalog = await openTestCatalog(rows);
    expect(await catalog.findCodes({ promotionsOnly: true })).toEqual([]);
    expect(await catalog.findCodes({ promotionsOnly: true }, { today: '2027-03-11' })).toEqual(['C']);
  });

  test('the promotion filter is offered only while a dated row is valid', async () => {
    const { store } = await openTestCatalog(rows);
    expect(await store.read((db) => hasPromotions(db, testSale))).toBe(false);
    expect(await store.read((db) => hasPromotions(db, { ...testSale, today: '2027-03-31' }))).toBe(true);
  });

  test.each([
    ['priceAscending', ['A', 'B', 'E', 'C', 'D']],
    ['priceDescending', ['C', 'E', 'B', 'A', 'D']],
  ] as const)('%s puts "price on request" last', async (sort, expectedCodes) => {
    const catalog = await openTestCatalog(rows);
    expect(await catalog.findCodes({ sort })).toEqual(expectedCodes);
  });
});

describe('a pull updates the cached prices', () => {
  async function openWarmCatalog() {
    const catalog = await openTestCatalog(rows);
    await catalog.findCodes(fiveToNine);
    await catalog.findCodes(fiveToNine, { customer: null });
    return catalog;
  }

  test('when an item is renamed and repriced', async () => {
    const catalog = await openWarmCatalog();
    await catalog.putRows({ items: [createTestItem('C', { name: 'Z', basePrice: '7.00' })] });
    expect(await catalog.findCodes(fiveToNine)).toEqual(['A', 'B', 'E', 'C']);
  });

  test('when an item is renamed, so that a search sorted by price finds the new name', async () => {
    const catalog = await openWarmCatalog();
    await catalog.putRows({ items: [createTestItem('C', { name: 'Valve' })] });
    expect(await catalog.findCodes({ searchText: 'valve', sort: 'priceAscending' })).toEqual(['C']);
  });

  test('when a reserved price is withdrawn', async () => {
    const catalog = await openWarmCatalog();
    await catalog.deleteRows({ customerPrices: [reservedPrice] });
    expect(await catalog.findCodes(fiveToNine)).toEqual(['A', 'E']);
  });

  test('when a list price is added', async () => {
    const catalog = await openWarmCatalog();
    await catalog.putRows({ priceListRows: [{ ...futureRow, ...undated }] });
    expect(await catalog.findCodes(fiveToNine)).toEqual(['A', 'B', 'C', 'E']);
  });

  test('when a standing discount is added', async () => {
    const catalog = await openWarmCatalog();
    const discount = { customerCode: '', discountClass: 'K1', itemCode: '', category: '', discount: '10', ...undated };
    await catalog.putRows({ discounts: [discount] });
    expect(await catalog.findCodes(fiveToNine)).toEqual(['B', 'E']);
  });
});

test('the net price and promotion flag in SQL equal those of resolvePrice', async () => {
  const itemCodes = ['A', 'B', 'C'];
  const itemCode = fc.constantFrom(...itemCodes);
  const category = fc.constantFrom('', 'X', 'Y');
  const qty = fc.constantFrom('0', '0.25', '0.5', '1', '4', '6', '12');
  const price = fc.oneof(
    fc.constantFrom('0', '0.0345', '12.40'),
    fc.integer({ min: 1, max: 2e9 }).map((micros) => (micros / 1e6).toFixed(6)),
  );
  const validity = {
    validFrom: fc.constantFrom('', '', '2027-03-01', '2027-03-10', '2027-03-11'),
    validTo: fc.constantFrom('', '', '2027-03-09', '2027-03-10', '9999-12-31'),
  };
  const generateUniqueRows = <Row extends object>(row: fc.Arbitrary<Row>) =>
    fc.uniqueArray(row, {
      maxLength: 24,
      size: 'max',
      selector: (each) => JSON.stringify({ ...each, price: null, discount: null }),
    });
  const itemFields = fc.record({
    category,
    basePrice: fc.option(price),
    minQty: fc.option(qty),
    qtyMultiple: fc.option(qty),
    packQty: fc.option(qty),
  });
  const discountOwner = fc.constantFrom(
    { customerCode: 'C1', discountClass: '' },
    { customerCode: 'C2', discountClass: '' },
    { customerCode: '', discountClass: 'K1' },
  );
  const discountFields = fc
    .record({
      itemCode: fc.oneof(fc.constant(''), itemCode),
      category,
      ...validity,
      discount: fc.constantFrom('0', '50', '35+10', '35+10+5+2', '2.5+33.3333'),
    })
    // The import refuses a row that has both.
    .filter((row) => !row.itemCode || !row.category);
  const dataset = fc.record({
    items: fc.tuple(...itemCodes.map((code) => itemFields.map((fields) => createTestItem(code, fields)))),
    tiers: generateUniqueRows(
      fc.record({ priceList: fc.constantFrom('L1', 'L1', 'L2'), itemCode, minQty: qty, ...validity, price }),
    ),
    reserved: generateUniqueRows(
      fc.record({
        customerCode: fc.constantFrom('C1', 'C2', 'C3', 'C4'),
        itemCode,
        ...validity,
        price,
        maxDiscountPct: fc.constant('0'),
      }),
    ),
    discounts: generateUniqueRows(
      fc.tuple(discountOwner, discountFields).map(([owner, fields]) => ({ ...owner, ...fields })),
    ),
  });
  const pendingCustomer = { ...testSale.customer, code: '', discountClass: '' };
  // In this order, later sales reuse the cached prices of earlier ones whenever their general discounts agree.
  const customers = [...['C1', 'C3', 'C2'].map((code) => ({ ...testSale.customer, code })), pendingCustomer, null];
  const sales = ['2027-03-10', '2027-03-11'].flatMap((today) =>
    customers.map((customer) => ({ ...testSale, customer, today })),
  );
  const catalog = await openTestCatalog();

  const property = fc.asyncProperty(dataset, async ({ items, tiers, reserved, discounts }) => {
    await catalog.replaceRows({ items, priceListRows: tiers, customerPrices: reserved, discounts });
    for (const sale of sales) {
      const expected = items.map((item) => {
        const resolved = resolvePrice({ item, tiers, reserved, discounts }, sale);
        return [item.code, resolved && toScaled('price', resolved.net), resolved?.promotionEnds ? 1 : 0];
      });
      const actual = await catalog.store.read(async (db) => {
        const priceTable = await ensurePriceCache(db, sale);
        return db.values(
          sql`select code, net, is_promotion from catalog_entries join ${priceTable} using (id) order by code`,
        );
      });
      expect(actual).toEqual(expected);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 80 });
});
