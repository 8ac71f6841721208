import type { NewCustomerDetails } from '@aco/domain/records/customers';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Derived from the mirror's customers, because SQLite cannot fold accents or normalize a VAT number. */
export const customerSearch = sqliteTable(
  'customer_search',
  { code: text().primaryKey(), sortName: text().notNull(), searchText: text().notNull() },
  (table) => [index('customer_search_name').on(table.sortName, table.code, table.searchText)],
);

/** The unsaved contents of the new-customer form. */
export const customerForms = sqliteTable('customer_forms', {
  /** The id of the customer being corrected, or '' for a new one. */
  replacesId: text().primaryKey(),
  details: text({ mode: 'json' }).$type<NewCustomerDetails>().notNull(),
});
