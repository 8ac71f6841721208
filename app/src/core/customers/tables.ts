import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Derived from the mirror's customers, because SQLite cannot fold accents or normalize a VAT number. */
export const customerSearch = sqliteTable(
  'customer_search',
  {
    code: text().primaryKey(),
    sortName: text().notNull(),
    searchText: text().notNull(),
    normalizedVatNumber: text().notNull(),
  },
  (table) => [index('customer_search_name').on(table.sortName, table.code, table.searchText)],
);
