// Derived from the mirror. The FTS5 tables are created in search-index.ts, because drizzle cannot declare virtual tables.
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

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

/** Every entry's net price in each of `catalogPriceScopes`. Used to filter and sort, never to display. */
export const catalogPrices = sqliteTable(
  'catalog_prices',
  {
    scopeId: integer().notNull(),
    entryId: integer().notNull(),
    /** A scaled price, or null for "price on request". */
    net: integer(),
    isPromotion: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.scopeId, table.entryId] }),
    index('catalog_prices_net').on(table.scopeId, table.net),
  ],
);

/** The customers and days that `catalogPrices` holds prices for. */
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
