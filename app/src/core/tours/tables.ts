import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Derived from the mirror's tours, because SQLite cannot index a JSON array. A removed stop keeps its row. */
export const tourCustomers = sqliteTable(
  'tour_customers',
  { customerRef: text().notNull(), tourId: text().notNull() },
  (table) => [primaryKey({ columns: [table.customerRef, table.tourId] })],
);
