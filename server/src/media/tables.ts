import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Resolves a document's `pdf` name to the stored content. The row and its file may arrive in different batches. */
export const documentPdfs = pgTable(
  'document_pdfs',
  { companyId: integer().notNull(), name: text().notNull(), hash: text().notNull() },
  (table) => [primaryKey({ columns: [table.companyId, table.name] })],
);
