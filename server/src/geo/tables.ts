import { doublePrecision, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Public reference data from GeoNames, which all companies share. */
export const postcodes = pgTable(
  'postcodes',
  {
    country: text().notNull(),
    /** Normalized by `getPostcodeKey`. */
    postcode: text().notNull(),
    /** Normalized by `getTownKey`. */
    town: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.country, table.postcode, table.town] })],
);
