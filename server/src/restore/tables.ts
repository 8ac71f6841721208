import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

export const counters = pgTable(
  'counters',
  {
    companyId: integer().notNull(),
    name: text({ enum: ['order-series', 'export-number'] }).notNull(),
    lastNumber: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.name] })],
);
