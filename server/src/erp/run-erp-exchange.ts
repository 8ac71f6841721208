import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { and, eq, lt, ne } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { withLock } from '../db/connect';
import { addMilliseconds, DAY_MS } from '../durations';
import { getExportChannel } from './connections/export-channel';
import { liveConnectors } from './connections/live-connectors';
import { getErpDirectory } from './erp-directories';
import { exportToDirectory } from './export/export-to-directory';
import { importInbox, type InboxOptions } from './import-inbox';
import type { ImportResult } from './import/import-result';
import { importRuns } from './import/tables';

const RETENTION_DAYS = { done: 14, tmp: 2, log: 90 };

async function removeExpiredBatches(context: Context, company: StoredCompany): Promise<void> {
  const getCutoff = (days: number) => addMilliseconds(context.now(), -days * DAY_MS);
  for (const directoryName of ['done', 'tmp'] as const) {
    const directory = getErpDirectory(context, company, directoryName);
    await mkdir(directory, { recursive: true });
    for (const name of await readdir(directory)) {
      // A concurrent import removes its own temporary directory.
      const stats = await stat(join(directory, name)).catch(() => null);
      if (stats && stats.mtime < getCutoff(RETENTION_DAYS[directoryName]))
        await rm(join(directory, name), { recursive: true, force: true });
    }
  }
  const isExpired = and(lt(importRuns.finishedAt, getCutoff(RETENTION_DAYS.log)), ne(importRuns.status, 'held'));
  await context.db.delete(importRuns).where(and(eq(importRuns.companyId, company.id), isExpired));
}

/**
 * The scheduled run: runs the live connectors, imports from `erp/in`, then exports to `erp/out`.
 * Returns one result for each imported batch.
 */
export function runErpExchange(
  context: Context,
  company: StoredCompany,
  options: InboxOptions = {},
): Promise<ImportResult[]> {
  return withLock(context.db, `exchange:${company.id}`, async () => {
    try {
      await removeExpiredBatches(context, company);
      const results: ImportResult[] = [];
      for (const connector of liveConnectors) results.push(...(await connector.runExchange(context, company)));
      return [...results, ...(await importInbox(context, company, options))];
    } finally {
      // A failed import must not keep orders from the ERP.
      if ((await getExportChannel(context.db, company.id)) === 'directory') {
        await exportToDirectory(context, company, getErpDirectory(context, company, 'out'));
      }
    }
  });
}
