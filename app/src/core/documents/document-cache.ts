import { buildDocumentPdfPath, COURTESY_COPY_KEYWORD } from '@aco/domain/protocol/documents';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import type { Unsubscribe } from '../device';
import { downloadFile, getCachedUri, loadFile, pruneCache } from '../files/file-cache';
import type { Account } from '../session/account';
import type { Answer } from '../session/http';
import type { Refresh } from '../sync/changes';
import type { ListedDocument } from './list-documents';
import { cachedDocuments } from './tables';

const CACHE_DIRECTORY = 'documents';

/** False once the document has left the device, or the ERP has changed its total or its PDF. */
const isCurrent = sql`exists (select 1 from documents d
  where (d.customer_code, d.date, d.type, d.number, d.total, d.pdf) = (
    cached_documents.customer_code, cached_documents.date, cached_documents.type,
    cached_documents.number, cached_documents.total, cached_documents.pdf))`;

/** Holds the metadata and the cross-reference table of a PDF of up to 150 pages. */
const PDF_TAIL_BYTES = 8_192;

const isCourtesyCopy = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes.subarray(-PDF_TAIL_BYTES)).includes(COURTESY_COPY_KEYWORD);

/** Reads the PDF from the cache, or downloads and caches it. Only the server decides whether a document has one. */
export async function loadDocumentPdf(account: Account, document: ListedDocument): Promise<Answer<Uint8Array>> {
  const fileName = document.fileName ?? `${account.device.newId()}.pdf`;
  const file = { urlPath: buildDocumentPdfPath(document), directory: CACHE_DIRECTORY, fileName };
  const response = await loadFile(account, file);
  if (document.fileName && response.ok && isCourtesyCopy(response.value)) {
    // The original may have arrived since, which does not change the document's row.
    const latest = await downloadFile(account, file);
    if (latest.ok) return latest;
  }
  if (!document.fileName && (await getCachedUri(account, file))) {
    await account.store.write((db) =>
      db
        .insert(cachedDocuments)
        .values({ ...document, fileName })
        .onConflictDoNothing(),
    );
  }
  return response;
}

export const refreshCachedDocuments: Refresh = async (db, { everything, forgotCustomers, records }) => {
  if (everything || forgotCustomers || records.has('documents')) {
    await db.delete(cachedDocuments).where(sql`not ${isCurrent}`);
  }
};

async function readCurrentFileNames(db: Db): Promise<Set<string>> {
  const rows = await db.select({ fileName: cachedDocuments.fileName }).from(cachedDocuments).where(isCurrent);
  return new Set(rows.map(({ fileName }) => fileName));
}

/** Deletes the PDFs of documents that are no longer current: once now, and after every change to the documents. */
export function pruneDocumentsOnChange(account: Account): Unsubscribe {
  const reportError = (error: unknown) => account.device.reportFault(error);
  return account.store.watch(
    readCurrentFileNames,
    (fileNames) => void pruneCache(account, CACHE_DIRECTORY, fileNames).catch(reportError),
    reportError,
  );
}
