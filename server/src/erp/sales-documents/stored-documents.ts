import type { ErpDocument } from '@aco/domain/records/ledger';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { documents } from '../../db/tables';
import { documentDetails } from '../../documents/tables';
import { getDocumentKey, type SalesDocument } from './sales-document';

/** By `getDocumentKey`. A document without a `pdf` has that of its details, which an e-invoice may have supplied. */
export type StoredDocuments = Map<string, ErpDocument & { source: string }>;

/** Reads the stored documents that have the number of one of `incoming`. */
export async function readStoredDocuments(
  db: Db,
  companyId: number,
  incoming: SalesDocument[],
): Promise<StoredDocuments> {
  const numbers = incoming.map((document) => document.number);
  const joinColumns = ['companyId', 'date', 'type', 'number', 'total'] as const;
  const rows = await db
    .select({ document: documents, detailPdf: documentDetails.pdf })
    .from(documents)
    .leftJoin(documentDetails, and(...joinColumns.map((column) => eq(documentDetails[column], documents[column]))))
    .where(and(eq(documents.companyId, companyId), inArray(documents.number, numbers)));
  return new Map(
    rows.map(({ document, detailPdf }) => [
      getDocumentKey(document),
      { ...document, pdf: document.pdf || (detailPdf ?? '') },
    ]),
  );
}
