import { integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** A company without a row exports to its directory. */
export const exportChannels = pgTable('export_channels', {
  companyId: integer().primaryKey(),
  /** `directory`, `http`, or the name of a connector. */
  channel: text().notNull(),
});

export const apiKeys = pgTable('api_keys', {
  id: uuid().primaryKey().defaultRandom(),
  companyId: integer().notNull(),
  name: text().notNull(),
  secretHash: text().notNull().unique('api_keys_secret'),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  lastUsedAt: timestamp({ withTimezone: true }),
  revokedAt: timestamp({ withTimezone: true }),
});

export type ApiKey = typeof apiKeys.$inferSelect;
