// Derived from the mirror. search-index.ts creates the FTS5 table, because drizzle cannot declare virtual tables, and
// price-cache.ts creates a table for each price scope.
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** One row per active item. */
export const catalogEntries = sqliteTable(
  'catalog_entries',
  {
    /** Increases with (`nameKey`, `code`), so every index yields matches in name order and a page needs no sort. */
    id: integer().primaryKey(),
    code: text().notNull(),
    /** The name and the code as `foldText` normalizes them; `codeKey` has no spaces. */
    nameKey: text().notNull(),
    codeKey: text().notNull(),
    searchText: text().generatedAlwaysAs(sql`name_key || ' ' || code_key`, { mode: 'virtual' }),
    category: text().notNull(),
    /** Barcodes without leading zeros, because scanners report one UPC-A code with either 12 or 13 digits. */
    barcodeKey: text(),
    packBarcodeKey: text(),
  },
  (table) => [
    uniqueIndex('catalog_entries_code').on(table.code),
    index('catalog_entries_name_key').on(table.nameKey, table.code),
    index('catalog_entries_code_key').on(table.codeKey),
    index('catalog_entries_category').on(table.category),
    index('catalog_entries_barcode_key')
      .on(table.barcodeKey)
      .where(sql`barcode_key is not null`),
    index('catalog_entries_pack_barcode_key')
      .on(table.packBarcodeKey)
      .where(sql`pack_barcode_key is not null`),
  ],
);

/** The terms of the trigram index. Its fts5vocab table is no substitute: SQLite 3.55 reads all of that for a range. */
export const catalogTrigrams = sqliteTable('catalog_trigrams', {
  trigram: text().primaryKey(),
  /** Includes the entries that were removed since the last rebuild. */
  entryCount: integer().notNull(),
});

/** The customers and days whose net prices are cached. */
export const catalogPriceScopes = sqliteTable('catalog_price_scopes', {
  id: integer().primaryKey(),
  /** The price list and the discounts that name no item. Customers with the same key reuse one scope. */
  cacheKey: text().notNull(),
  /** Highest for the scope that was last switched to another customer or day. */
  useSequence: integer().notNull(),
  /** The customer's columns are null for base prices. */
  customerCode: text(),
  priceList: text(),
  discountClass: text(),
  day: text().notNull(),
});
