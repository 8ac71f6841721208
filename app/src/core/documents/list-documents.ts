import type { ErpDocument } from '@aco/domain/records/ledger';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { documents } from '../db/tables';
import { cachedDocuments } from './tables';

export interface ListedDocument extends ErpDocument {
  /** Set if the PDF is on this device. */
  fileName: string | null;
}

export interface DocumentQuery {
  customerCode: string;
  type?: ErpDocument['type'];
  /** Part of the document number. */
  text?: string;
  limit: number;
}

const hasSameKey = and(
  eq(cachedDocuments.customerCode, documents.customerCode),
  eq(cachedDocuments.date, documents.date),
  eq(cachedDocuments.type, documents.type),
  eq(cachedDocuments.number, documents.number),
);

/** Newest first. */
export async function listDocuments(db: Db, query: DocumentQuery): Promise<ListedDocument[]> {
  const { customerCode, type, text = '', limit } = query;
  const matchesText = sql`instr(lower(${documents.number}), lower(${text.trim()}))`;
  return db
    .select({ ...getTableColumns(documents), fileName: cachedDocuments.fileName })
    .from(documents)
    .leftJoin(cachedDocuments, hasSameKey)
    .where(and(eq(documents.customerCode, customerCode), type && eq(documents.type, type), matchesText))
    .orderBy(desc(documents.date), desc(documents.type), desc(documents.number))
    .limit(limit);
}
