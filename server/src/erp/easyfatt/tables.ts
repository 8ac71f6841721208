import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

export const easyfattSettings = pgTable('easyfatt_settings', {
  companyId: integer().primaryKey(),
  /** Null for Easyfatt's defaults. The catalog numbers its price lists, while customers refer to them by name. */
  priceListNames: jsonb().$type<string[]>(),
  /** The API key that the office created as Easyfatt's password. */
  apiKeyId: uuid(),
});

/** Easyfatt sends each picture after the catalog, with only the file name that the catalog gave for it. */
export const easyfattImageNames = pgTable(
  'easyfatt_image_names',
  { companyId: integer().notNull(), itemCode: text().notNull(), fileName: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.companyId, table.itemCode] }),
    index('easyfatt_image_names_file').on(table.companyId, table.fileName),
  ],
);
