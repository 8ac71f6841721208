import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const facts = sqliteTable('facts', { name: text().primaryKey(), value: text({ mode: 'json' }).notNull() });
