import { boolean, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Resolves a document's `pdf` name to the stored content. The row and its file may arrive in different batches. */
export const documentPdfs = pgTable(
  'document_pdfs',
  {
    companyId: integer().notNull(),
    name: text().notNull(),
    hash: text().notNull(),
    /** The first customer whose document had this name. Null until there is one. */
    customerCode: text(),
    /** Another customer's document has had this name too, so the file may be either's. */
    isShared: boolean().notNull().default(false),
    /** The content was replaced after the documents last changed, so it may belong to a row that has not arrived. */
    awaitsDocuments: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.name] })],
);
