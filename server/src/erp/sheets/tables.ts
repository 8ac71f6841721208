import { integer, jsonb, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import type { SheetMapping } from './mapping';

export const savedMappings = pgTable(
  'saved_mappings',
  {
    companyId: integer().notNull(),
    /** See `getMappingKey`. */
    key: text().notNull(),
    mapping: jsonb().$type<SheetMapping>().notNull(),
    savedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.key] })],
);
