import { erpDocument } from '@aco/domain/records/ledger';
import { integer, json, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { columnsOf } from '../db/columns';
import type { DocumentContent } from './document-content';

const { date, type, number, total, pdf } = erpDocument;

/**
 * What a connector read of a document beyond the feeds' columns. Devices do not receive it. It applies to the document
 * with the same key and `total`, whichever source supplied that.
 */
export const documentDetails = pgTable(
  'document_details',
  {
    companyId: integer().notNull(),
    ...columnsOf({ date, type, number, total, pdf }),
    content: json().$type<DocumentContent>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.date, table.type, table.number] })],
);

export type DocumentDetail = Omit<typeof documentDetails.$inferSelect, 'companyId'>;
