import { and, eq, sql } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { getMediaPath } from './media-store';
import { documentPdfs } from './tables';

/** The column `documents.pdf`, normalized as in `findDocumentPdfPath`. */
export const normalizedPdfName = sql`regexp_replace(replace(documents.pdf, ${'\\'}, '/'), '^documents/', '')`;

/** The stored file for a document's `pdf` field. Null if the ERP has not sent it, or if it may be another customer's. */
export async function findDocumentPdfPath(
  context: Context,
  company: StoredCompany,
  pdfName: string,
): Promise<string | null> {
  const name = pdfName.replaceAll('\\', '/').replace(/^documents\//, '');
  const [stored] = await context.db
    .select()
    .from(documentPdfs)
    .where(and(eq(documentPdfs.companyId, company.id), eq(documentPdfs.name, name)));
  if (!stored || stored.isShared || stored.awaitsDocuments) return null;
  return getMediaPath(context, company, 'documents', stored.hash);
}

/** With `keepStored`, a name that already has a PDF keeps it. */
export async function saveDocumentPdfs(
  db: Db,
  companyId: number,
  hashesByName: Map<string, string>,
  { keepStored }: { keepStored: boolean },
): Promise<void> {
  if (hashesByName.size === 0) return;
  const conflictAction = keepStored
    ? sql`do nothing`
    : sql`do update set hash = excluded.hash, awaits_documents = true where ${documentPdfs.hash} <> excluded.hash`;
  await db.execute(sql`
    insert into ${documentPdfs} (company_id, name, hash)
    select ${companyId}, key, value from json_each_text(${JSON.stringify(Object.fromEntries(hashesByName))})
    on conflict (company_id, name) ${conflictAction}`);
}

/** Records whose documents name each PDF. Call it in the transaction that changes documents or saves PDFs. */
export async function refreshPdfOwners(
  db: Db,
  companyId: number,
  { documentsChanged }: { documentsChanged: boolean },
): Promise<void> {
  // An embedded PDF is named by its hash, so every document that names it contained that very file.
  const isNamedByDocument = sql`stored.company_id = ${companyId} and documents.company_id = ${companyId}
    and stored.name = ${normalizedPdfName} and stored.name <> 'embedded/' || stored.hash || '.pdf'`;
  await db.execute(sql`
    update ${documentPdfs} stored set customer_code = documents.customer_code from documents
    where ${isNamedByDocument} and stored.customer_code is null`);
  await db.execute(sql`
    update ${documentPdfs} stored set is_shared = true from documents
    where ${isNamedByDocument} and stored.customer_code <> documents.customer_code and not stored.is_shared`);
  if (!documentsChanged) return;
  await db
    .update(documentPdfs)
    .set({ awaitsDocuments: false })
    .where(and(eq(documentPdfs.companyId, companyId), eq(documentPdfs.awaitsDocuments, true)));
}
