import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sql, type SQL } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { DAY_MS } from '../durations';
import { withImportLock } from '../erp/import/import-lock';
import { getMediaDirectory, mediaKinds, type MediaKind } from './media-store';

/** A PDF may arrive before its document, so a file is kept at least this long. */
const MIN_AGE_MS = 14 * DAY_MS;

function selectUsedHashes(companyId: number, kind: MediaKind): SQL {
  const ofCompany = sql`company_id = ${companyId}`;
  switch (kind) {
    case 'thumbnails':
    case 'pictures':
      return sql`select hash from item_images where ${ofCompany} union select logo_hash from companies where id = ${companyId}`;
    case 'attachments':
      return sql`select hash from attachments where ${ofCompany}`;
    case 'documents':
      // Names are normalized as in `findDocumentPdfPath`.
      return sql`select hash from document_pdfs where ${ofCompany} and name in (
        select regexp_replace(replace(pdf, ${'\\'}, '/'), '^documents/', '') from documents where ${ofCompany}
        union all select pdf from document_details where ${ofCompany})`;
  }
}

/** Returns the names of the deleted files, which include the temporary files that a crash has left. */
async function deleteOtherFiles(directory: string, usedHashes: Set<string>, cutoffTime: number): Promise<string[]> {
  const deletedNames: string[] = [];
  for (const prefix of existsSync(directory) ? await readdir(directory, { withFileTypes: true }) : []) {
    if (!prefix.isDirectory()) continue;
    for (const name of await readdir(join(directory, prefix.name))) {
      const path = join(directory, prefix.name, name);
      if (usedHashes.has(name) || (await stat(path)).mtimeMs >= cutoffTime) continue;
      await rm(path);
      deletedNames.push(name);
    }
  }
  return deletedNames;
}

/** Deletes the pictures, attachments and PDFs that no row refers to. The lock keeps an import from reusing one meanwhile. */
export function deleteUnusedMedia(context: Context, company: StoredCompany): Promise<void> {
  return withImportLock(context.db, company.id, async (db) => {
    await db.execute(sql`
      delete from document_details detail where company_id = ${company.id} and not exists (
        select from documents where company_id = ${company.id}
          and "date" = detail."date" and "type" = detail."type" and number = detail.number)`);

    const cutoffTime = context.now().getTime() - MIN_AGE_MS;
    for (const kind of mediaKinds) {
      const { rows } = await db.execute<{ hash: string }>(selectUsedHashes(company.id, kind));
      const usedHashes = new Set(rows.map((row) => row.hash));
      const deletedHashes = await deleteOtherFiles(getMediaDirectory(context, company, kind), usedHashes, cutoffTime);
      if (kind !== 'documents') continue;
      await db.execute(
        sql`delete from document_pdfs where company_id = ${company.id} and hash = any(${sql.param(deletedHashes)})`,
      );
    }
  });
}
