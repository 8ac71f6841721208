import { erpDocument } from '@aco/domain/records/ledger';
import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { columnsOf } from '../db/columns';

/** A copy of each document as it was when its PDF was downloaded, with that PDF's name in the file cache. */
export const cachedDocuments = sqliteTable(
  'cached_documents',
  { ...columnsOf(erpDocument), fileName: text().notNull() },
  (table) => [primaryKey({ columns: [table.customerCode, table.date, table.type, table.number] })],
);
