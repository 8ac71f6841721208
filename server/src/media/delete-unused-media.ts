import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { sql, type SQL } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { DAY_MS } from '../durations';
import { withImportLock } from '../erp/import/import-lock';
import { readOptionalFile, writeFileAtomically } from '../restore/durable-files';
import { normalizedPdfName } from './document-pdfs';
import { getMediaDirectory, mediaKinds, type MediaKind } from './media-store';

/** A PDF may arrive before its document, and a faulty export may omit its name, so an unused file is kept this long. */
const RETENTION_MS = 14 * DAY_MS;

function selectUsedHashes(companyId: number, kind: MediaKind): SQL {
  const ofCompany = sql`company_id = ${companyId}`;
  switch (kind) {
    case 'thumbnails':
    case 'pictures':
      return sql`select hash from item_images where ${ofCompany} union select logo_hash from companies where id = ${companyId}`;
    case 'attachments':
      return sql`select hash from attachments where ${ofCompany}`;
    case 'documents':
      return sql`select hash from document_pdfs where ${ofCompany} and name in (
        select ${normalizedPdfName} from documents where ${ofCompany}
        union all select pdf from document_details where ${ofCompany})`;
  }
}

/** The paths in `directory` that no row refers to, including the temporary files that a crash has left. */
async function listUnusedPaths(directory: string, usedHashes: Set<string>): Promise<string[]> {
  const paths: string[] = [];
  for (const prefix of existsSync(directory) ? await readdir(directory, { withFileTypes: true }) : []) {
    if (!prefix.isDirectory()) continue;
    for (const name of await readdir(join(directory, prefix.name))) {
      if (!usedHashes.has(name)) paths.push(join(directory, prefix.name, name));
    }
  }
  return paths;
}

/**
 * Deletes those of `unusedPaths` that every run has found unused for `RETENTION_MS`, and returns their names.
 * The file at `statePath` keeps, by name, the time at which each of the others was first found unused.
 */
async function deleteExpiredFiles(unusedPaths: string[], statePath: string, now: Date): Promise<string[]> {
  const previousState = JSON.parse((await readOptionalFile(statePath)) ?? '{}') as Record<string, number>;
  const state: Record<string, number> = {};
  const deletedNames: string[] = [];
  for (const path of unusedPaths) {
    const name = basename(path);
    const unusedSince = previousState[name] ?? now.getTime();
    if (now.getTime() - unusedSince < RETENTION_MS) {
      state[name] = unusedSince;
    } else {
      await rm(path);
      deletedNames.push(name);
    }
  }
  await writeFileAtomically(statePath, JSON.stringify(state));
  return deletedNames;
}

/** Deletes the pictures, attachments and PDFs that no row refers to. The lock keeps an import from reusing one meanwhile. */
export function deleteUnusedMedia(context: Context, company: StoredCompany): Promise<void> {
  return withImportLock(context.db, company.id, async (db) => {
    await db.execute(sql`
      delete from document_details detail where company_id = ${company.id} and not exists (
        select from documents where company_id = ${company.id}
          and "date" = detail."date" and "type" = detail."type" and number = detail.number)`);

    for (const kind of mediaKinds) {
      const { rows } = await db.execute<{ hash: string }>(selectUsedHashes(company.id, kind));
      const usedHashes = new Set(rows.map((row) => row.hash));
      const unusedPaths = await listUnusedPaths(getMediaDirectory(context, company, kind), usedHashes);
      const statePath = join(context.dataDir, company.code, 'unused-media', `${kind}.json`);
      const deletedHashes = await deleteExpiredFiles(unusedPaths, statePath, context.now());
      if (kind !== 'documents') continue;
      await db.execute(
        sql`delete from document_pdfs where company_id = ${company.id} and hash = any(${sql.param(deletedHashes)})`,
      );
    }
  });
}
