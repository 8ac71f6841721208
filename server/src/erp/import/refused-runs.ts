import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { addMilliseconds, HOUR_MS } from '../../durations';
import { findNamedFeed, getMappingKey } from '../sheets/mapping';
import { FILE_RANGE_SEPARATOR } from './connector';
import { parseMediaFile } from './media-connector';
import { importRuns, type ImportRun } from './tables';

const REFUSAL_ALERT_HOURS = 24;

/** The same for each export of one file, whatever date its name has. */
function getFileKey(name: string): string {
  if (parseMediaFile({ name, path: '' })) return name;
  return findNamedFeed(name) ?? getMappingKey(name);
}

/** Skips the empty file name with which an empty batch is logged. */
const listFileKeys = ({ files }: Pick<ImportRun, 'files'>) =>
  files
    .flatMap((label) => label.split(FILE_RANGE_SEPARATOR))
    .filter(Boolean)
    .map(getFileKey);

function listRecentRuns(db: Db, companyId: number, now: Date) {
  const since = addMilliseconds(now, -REFUSAL_ALERT_HOURS * HOUR_MS);
  const { id, status, finishedAt, files } = importRuns;
  return db
    .select({ id, status, finishedAt, files })
    .from(importRuns)
    .where(and(eq(importRuns.companyId, companyId), gt(finishedAt, since)))
    .orderBy(desc(importRuns.sequence));
}

/** Returns those of `fileNames` that were refused within `REFUSAL_ALERT_HOURS`. */
export async function filterRefusedFiles(db: Db, companyId: number, now: Date, fileNames: string[]): Promise<string[]> {
  const recentRuns = await listRecentRuns(db, companyId, now);
  const refusedKeys = new Set(recentRuns.filter((run) => run.status === 'refused').flatMap(listFileKeys));
  if (refusedKeys.size === 0) return [];
  return fileNames.filter((name) => refusedKeys.has(getFileKey(name)));
}

/** Finds the latest run that was refused within `REFUSAL_ALERT_HOURS` and has a file that no later run has published. */
export async function findUnresolvedRefusal({ db, now }: Context, companyId: number) {
  const publishedKeys = new Set<string>();
  for (const run of await listRecentRuns(db, companyId, now())) {
    const keys = listFileKeys(run);
    if (run.status === 'refused' && keys.some((key) => !publishedKeys.has(key))) return run;
    if (run.status === 'published') for (const key of keys) publishedKeys.add(key);
  }
  return undefined;
}
