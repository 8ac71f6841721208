import { foldText, splitSearchWords } from '@aco/domain/fold-text';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { catalogSorts, type CatalogFilter, type CatalogSort } from '../../app/src/core/catalog/catalog-filter';
import { listCategories } from '../../app/src/core/catalog/filter-options';
import { rebuildCatalog } from '../../app/src/core/catalog/refresh-catalog';
import { createTestItem, openTestCatalog, useSharedCatalog } from '../support/catalog-fixtures';

const items = [
  createTestItem('VT-120', { name: 'Valvola 1/2"', category: 'Valves', barcode: '036000291452' }),
  createTestItem('AD-001', { name: 'Adattatore per VT-120', category: 'Fittings' }),
  createTestItem('VI-008', { name: 'Vite INOX M8', category: 'Screws', packBarcode: '18001234567894' }),
  createTestItem('CF-250', { name: 'Caffè 50% arabica' }),
  createTestItem('PL-001', { name: 'Łódź ΕΛΛΆΣ Straße' }),
  createTestItem('XX-999', { name: 'Vite fuori catalogo', category: 'Obsolete', active: false }),
];
const getCatalog = useSharedCatalog({ items });

describe('text search', () => {
  test.each([
    ['inox vite', ['VI-008']],
    ['vite-inox', ['VI-008']],
    ['caffe', ['CF-250']],
    ['CAFFÉ', ['CF-250']],
    ['lodz ελλας strasse', ['PL-001']],
    ['m8', ['VI-008']],
    ['x', ['VI-008']],
    ['vite m', ['VI-008']],
    ['v 12', ['AD-001', 'VT-120']],
    ['λ', ['PL-001']],
    ['50%', ['CF-250']],
    ['valvola ½"', ['VT-120']],
    ['v_te', []],
    ['vite OR caffe', []],
    ["'; drop table items; --", []],
  ])('%s finds %j', async (searchText, expectedCodes) => {
    expect(await getCatalog().findCodes({ searchText })).toEqual(expectedCodes);
  });

  test.each(['', '"', '%', '*'])('%j lists every active item by name', async (searchText) => {
    expect(await getCatalog().findCodes({ searchText })).toEqual(['AD-001', 'CF-250', 'PL-001', 'VT-120', 'VI-008']);
  });

  test.each(['VT-120', 'vt120', 'vt 120'])('the exact code %s comes first', async (searchText) => {
    expect(await getCatalog().findCodes({ searchText })).toEqual(['VT-120', 'AD-001']);
  });

  test.each([
    ['036000291452', 'VT-120'],
    ['0036000291452', 'VT-120'],
    ['18001234567894', 'VI-008'],
  ])('the barcode %s finds %s', async (searchText, expectedCode) => {
    expect(await getCatalog().findCodes({ searchText })).toEqual([expectedCode]);
  });

  test('an exact match is subject to the filters', async () => {
    expect(await getCatalog().findCodes({ searchText: 'VT-120', category: 'Fittings' })).toEqual(['AD-001']);
  });

  test.each(catalogSorts)('an exact match comes first and only once when sorted by %s', async (sort) => {
    expect(await getCatalog().findCodes({ searchText: 'VT-120', sort })).toEqual(['VT-120', 'AD-001']);
  });

  test('pages neither repeat nor skip a row after an exact match', async () => {
    const findPage = (offset: number) => getCatalog().findCodes({ searchText: 'vt120' }, {}, { offset, limit: 1 });
    expect([await findPage(0), await findPage(1), await findPage(2)]).toEqual([['VT-120'], ['AD-001'], []]);
  });
});

describe('filters', () => {
  test('categories are those of the active items', async () => {
    expect(await getCatalog().store.read(listCategories)).toEqual(['Fittings', 'Screws', 'Valves']);
  });

  test('in stock means a positive signed sum over warehouses', async () => {
    const noIncoming = { incoming: '0', incomingDate: '' };
    const stock = [
      { itemCode: 'VT-120', warehouseCode: 'A', onHand: '10', backordered: '4', ...noIncoming },
      { itemCode: 'VT-120', warehouseCode: 'B', onHand: '0', backordered: '8', ...noIncoming },
      { itemCode: 'VI-008', warehouseCode: 'A', onHand: '0.5', backordered: '0', ...noIncoming },
    ];
    const catalog = await openTestCatalog({ items, stock });
    expect(await catalog.findCodes({ inStockOnly: true })).toEqual(['VI-008']);
  });

  test('a customer user filters by the in-stock flag', async () => {
    const catalog = await openTestCatalog({ items, itemsInStock: [{ itemCode: 'CF-250' }] });
    expect(await catalog.findCodes({ inStockOnly: true }, { role: 'customer' })).toEqual(['CF-250']);
  });

  test('sorts by code', async () => {
    expect(await getCatalog().findCodes({ searchText: 'v', sort: 'code' })).toEqual(['AD-001', 'VI-008', 'VT-120']);
  });
});

// "bolt" and "washer" have more hits than a search's first round sorts, and one of them is beyond its first scan.
describe('common and rare words among 12,500 items', () => {
  const items = Array.from({ length: 12_500 }, (_, index) => {
    const name = `${index < 4_200 ? 'bolt' : 'washer'} ${index % 200 === 0 ? 'zinc' : 'steel'} ${10_000 + index}`;
    const basePrice = index % 1_000 === 0 ? null : String(1 + Math.floor(index / 3));
    return createTestItem(`C${90_000 - index}`, { name, basePrice, category: index % 7 === 0 ? 'Boxed' : 'Loose' });
  });
  type TestItem = (typeof items)[number];
  const comparePresenceOfPrice = (a: TestItem, b: TestItem) => Number(!a.basePrice) - Number(!b.basePrice);
  const comparators: Record<CatalogSort, (a: TestItem, b: TestItem) => number> = {
    name: () => 0,
    code: (a, b) => a.code.localeCompare(b.code),
    priceAscending: (a, b) => comparePresenceOfPrice(a, b) || Number(a.basePrice) - Number(b.basePrice),
    priceDescending: (a, b) => comparePresenceOfPrice(a, b) || Number(b.basePrice) - Number(a.basePrice),
  };
  const getCatalog = useSharedCatalog({ items });

  describe.each(catalogSorts)('sorted by %s', (sort) => {
    const sortedItems = items.toSorted((a, b) => comparators[sort](a, b) || a.name.localeCompare(b.name));
    const searchTexts = ['steel', 'washer', 'bolt', 'zinc', 'washer z', 'wa', 'zi bo', 'z', 'qq', 'wa qq', '77', '7 z'];

    async function expectPages(filter: Partial<CatalogFilter>, filteredItems: TestItem[]) {
      for (const searchText of searchTexts) {
        const expected = filteredItems
          .filter(({ name, code }) => searchText.split(' ').every((word) => `${name} ${code}`.includes(word)))
          .map(({ code }) => code);
        const actual = await getCatalog().findCodes({ ...filter, searchText, sort }, {}, { offset: 20, limit: 40 });
        expect(actual, searchText).toEqual(expected.slice(20, 60));
      }
    }

    test('a page equals that of a scan of the items', () => expectPages({}, sortedItems));

    test('a page within a category and a price range equals that of a scan of the items', () =>
      expectPages(
        { category: 'Boxed', minPrice: '10', maxPrice: '4000' },
        sortedItems.filter(
          ({ category, basePrice }) => category === 'Boxed' && Number(basePrice) >= 10 && Number(basePrice) <= 4000,
        ),
      ));
  });
});

describe('incremental updates', () => {
  test('name order survives more insertions at one position than there are free ids', async () => {
    const catalog = await openTestCatalog({ items: [createTestItem('A'), createTestItem('Z')] });
    const insertedCodes = Array.from({ length: 20 }, (_, index) => `M${10 + index}`);
    for (const code of insertedCodes) await catalog.putRows({ items: [createTestItem(code)] });
    expect(await catalog.findCodes()).toEqual(['A', ...insertedCodes, 'Z']);
  });

  test.each([
    [{ basePrice: '9' }, { searchText: 'valve' }],
    [{ name: 'Valve XL' }, { searchText: 'xl' }],
    [{ category: 'Valves' }, { category: 'Valves' }],
    [{ barcode: '036000291452' }, { searchText: '036000291452' }],
    [{ packBarcode: '18001234567894' }, { searchText: '18001234567894' }],
  ])('after a pull changes only %j, the item matches %j', async (changes, filter) => {
    const catalog = await openTestCatalog({ items: [createTestItem('A', { name: 'Valve' })] });
    await catalog.putRows({ items: [createTestItem('A', { name: 'Valve', ...changes })] });
    expect(await catalog.findCodes(filter)).toEqual(['A']);
  });

  test('after any sequence of pulls, a search equals a scan of the items', async () => {
    const generateText = (maxLength: number) => fc.string({ unit: fc.constantFrom(...'aAàbß1-" '), maxLength });
    const item = fc.record({ code: fc.constantFrom(...'PQRTUVWX'), name: generateText(12), active: fc.boolean() });
    const pull = fc.record({ isDeletion: fc.boolean(), rows: fc.array(item, { minLength: 1, maxLength: 5 }) });
    const catalog = await openTestCatalog();

    const property = fc.asyncProperty(fc.array(pull, { maxLength: 6 }), generateText(5), async (pulls, searchText) => {
      await catalog.store.write((db) => db.run(sql`delete from items`));
      await catalog.store.write(rebuildCatalog);
      const namesByCode = new Map<string, string>();
      for (const { isDeletion, rows } of pulls) {
        const changes = { items: rows.map((row) => createTestItem(row.code, row)) };
        await (isDeletion ? catalog.deleteRows(changes) : catalog.putRows(changes));
        for (const { code, name, active } of rows) {
          if (active && !isDeletion) namesByCode.set(code, foldText(name));
          else namesByCode.delete(code);
        }
      }
      for (const query of [searchText, ...namesByCode.values()]) {
        const words = splitSearchWords(query);
        const expected = [...namesByCode].filter(([, name]) => words.every((word) => name.includes(word)));
        expect((await catalog.findCodes({ searchText: query })).sort()).toEqual(expected.map(([code]) => code).sort());
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
