import type { Sale } from '@aco/domain/pricing';
import { pullLine } from '@aco/domain/protocol/pull';
import type { RecordName } from '@aco/domain/records/all';
import type { Item } from '@aco/domain/records/catalog';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { defaultCatalogFilter, type CatalogFilter } from '../../app/src/core/catalog/catalog-filter';
import { clearPriceCache } from '../../app/src/core/catalog/price-cache';
import { searchCatalog } from '../../app/src/core/catalog/search-catalog';
import type { PageRange } from '../../app/src/core/catalog/search-query';
import { openStore } from '../../app/src/core/db/open-store';
import { openSqlite } from './node-sqlite';
import { applyPullLines, encodePullLine } from './pull-lines';

export const testSale = {
  company: { defaultVatRate: '22', maxDiscountPct: '100' },
  customer: { code: 'C1', priceList: 'L1', discountClass: 'K1', vatRate: null },
  role: 'agent',
  today: '2027-03-10',
} satisfies Sale;

export const createTestItem = (code: string, fields: Partial<Item> = {}): Item => ({
  code,
  name: code,
  description: '',
  category: '',
  unit: 'pcs',
  basePrice: '10.00',
  vatRate: null,
  active: true,
  minQty: null,
  qtyMultiple: null,
  packName: '',
  packQty: null,
  barcode: '',
  packBarcode: '',
  ...fields,
});

type RowsByRecord = Partial<Record<RecordName, readonly object[]>>;

const encodeRecords = (step: 'put' | 'delete', rowsByRecord: RowsByRecord) =>
  Object.entries(rowsByRecord).map(([record, rows]) => encodePullLine(step, record as RecordName, rows));

/** Opens an in-memory store that holds `initialRows`. */
async function createCatalog(initialRows: RowsByRecord) {
  const store = await openStore(openSqlite(':memory:'));
  const catalog = {
    store,
    replaceRows: (rows: RowsByRecord) => applyPullLines(store, [pullLine('reset'), ...encodeRecords('put', rows)]),
    putRows: (rows: RowsByRecord) => applyPullLines(store, encodeRecords('put', rows)),
    deleteRows: (rows: RowsByRecord) => applyPullLines(store, encodeRecords('delete', rows)),
    findCodes: (filter: Partial<CatalogFilter> = {}, sale: Partial<Sale> = {}, range?: PageRange) =>
      store.read((db) => searchCatalog(db, { ...testSale, ...sale }, { ...defaultCatalogFilter, ...filter }, range)),
  };
  await catalog.replaceRows(initialRows);
  return catalog;
}

/** Opens a catalog that is closed when the test ends. */
export async function openTestCatalog(initialRows: RowsByRecord = {}) {
  const catalog = await createCatalog(initialRows);
  onTestFinished(() => catalog.store.close());
  return catalog;
}

/** Shares one catalog among tests that only read it, and returns its getter. Each test starts with no cached prices. */
export function useSharedCatalog(rows: RowsByRecord) {
  let catalog: Awaited<ReturnType<typeof createCatalog>>;
  beforeAll(async () => {
    catalog = await createCatalog(rows);
  });
  beforeEach(() => catalog.store.write(clearPriceCache));
  afterAll(() => catalog.store.close());
  return () => catalog;
}
