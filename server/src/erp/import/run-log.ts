import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { and, desc, eq } from 'drizzle-orm';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { getErpDirectory } from '../erp-directories';
import { importRuns, type ImportRun } from './tables';

export const getHeldDirectory = (context: Context, company: StoredCompany, runId: string): string =>
  join(getErpDirectory(context, company, 'held'), runId);

export async function findImportRun(db: Db, companyId: number, runId: string): Promise<ImportRun | undefined> {
  const [run] = await db
    .select()
    .from(importRuns)
    .where(and(eq(importRuns.companyId, companyId), eq(importRuns.id, runId)));
  return run;
}

export const listHeldRuns = (db: Db, companyId: number): Promise<ImportRun[]> =>
  db
    .select()
    .from(importRuns)
    .where(and(eq(importRuns.companyId, companyId), eq(importRuns.status, 'held')))
    .orderBy(desc(importRuns.sequence));

/** Sets the final status of a held run and deletes its files. Returns false if the run was not held. */
export async function closeHeldRun(
  context: Context,
  company: StoredCompany,
  runId: string,
  status: 'confirmed' | 'discarded' | 'superseded',
): Promise<boolean> {
  const { rowCount } = await context.db
    .update(importRuns)
    .set({ status })
    .where(and(eq(importRuns.companyId, company.id), eq(importRuns.id, runId), eq(importRuns.status, 'held')));
  if (rowCount) await rm(getHeldDirectory(context, company, runId), { recursive: true, force: true });
  return Boolean(rowCount);
}
