import { and, eq, sql } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { getMediaPath } from './media-store';
import { documentPdfs } from './tables';

/** The stored file for a document's `pdf` field, or null if the ERP has not sent it. */
export async function findDocumentPdfPath(
  context: Context,
  company: StoredCompany,
  pdfName: string,
): Promise<string | null> {
  const name = pdfName.replaceAll('\\', '/').replace(/^documents\//, '');
  const [stored] = await context.db
    .select({ hash: documentPdfs.hash })
    .from(documentPdfs)
    .where(and(eq(documentPdfs.companyId, company.id), eq(documentPdfs.name, name)));
  return stored ? getMediaPath(context, company, 'documents', stored.hash) : null;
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
    : sql`do update set hash = excluded.hash where ${documentPdfs.hash} <> excluded.hash`;
  await db.execute(sql`
    insert into ${documentPdfs} (company_id, name, hash)
    select ${companyId}, key, value from json_each_text(${JSON.stringify(Object.fromEntries(hashesByName))})
    on conflict (company_id, name) ${conflictAction}`);
}
