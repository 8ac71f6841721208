import { eq } from 'drizzle-orm';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { feedLabels } from '../../office/imports/feed-labels';
import type { PartOrigin } from './connector';
import type { BatchHold } from './import-result';
import type { Problem } from './problems';
import { closeHeldRun, listHeldRuns } from './run-log';
import { importRuns, type ImportRun } from './tables';

export interface BatchOrigins {
  /** One for each part that the batch publishes. */
  origins: PartOrigin[];
  /** The held run that the batch repeats, if any. The batch's data is as old as that run. */
  confirmedRun: ImportRun | undefined;
}

async function listOlderHeldRuns(db: Db, companyId: number, { confirmedRun }: BatchOrigins): Promise<ImportRun[]> {
  const heldRuns = await listHeldRuns(db, companyId);
  return confirmedRun ? heldRuns.filter((run) => run.sequence < confirmedRun.sequence) : heldRuns;
}

/** Closes each older held run if, for the feed and source of every hold, `batch` has a full part or the same rows. */
export async function supersedeHeldRuns(
  context: Context,
  company: StoredCompany,
  batch: BatchOrigins,
  batchHolds: BatchHold[],
): Promise<void> {
  const hasFullPart = (hold: BatchHold) =>
    batch.origins.some(({ feed, source, mode }) => mode === 'full' && feed === hold.feed && source === hold.source);
  const hasSameRows = (hold: BatchHold) =>
    batchHolds.some(
      ({ feed, source, checksum }) => feed === hold.feed && source === hold.source && checksum === hold.checksum,
    );
  for (const run of await listOlderHeldRuns(context.db, company.id, batch)) {
    const isReplaced = run.holds.every((hold) => hasFullPart(hold) || hasSameRows(hold));
    if (isReplaced) await closeHeldRun(context, company, run.id, 'superseded');
  }
}

/** Adds the sources of `batch` to `supersededSources` of each older held run. Must run in the transaction that publishes it. */
export async function markSupersededSources(db: Db, companyId: number, batch: BatchOrigins): Promise<void> {
  for (const run of await listOlderHeldRuns(db, companyId, batch)) {
    const feeds = run.feeds.map(({ supersededSources = [], ...counts }) => {
      const publishedSources = batch.origins.filter(({ feed }) => feed === counts.feed).map(({ source }) => source);
      return { ...counts, supersededSources: [...new Set([...supersededSources, ...publishedSources])] };
    });
    await db.update(importRuns).set({ feeds }).where(eq(importRuns.id, run.id));
  }
}

/** Whether a part of `confirmedRun` could overwrite rows of a newer batch. An `add-only` part never does. */
export function isSupersededPart({ confirmedRun }: BatchOrigins, { feed, source, mode }: PartOrigin): boolean {
  const supersededSources = confirmedRun?.feeds.find((counts) => counts.feed === feed)?.supersededSources ?? [];
  return mode !== 'add-only' && supersededSources.includes(source);
}

export const createSkippedPartProblem = ({ feed, file }: PartOrigin): Problem => ({
  file,
  row: null,
  column: null,
  message: {
    en: `${feedLabels.en[feed]}: skipped, because a newer import was published while this one was held. If rows are missing, export them again.`,
    it: `${feedLabels.it[feed]}: dati ignorati, perché nel frattempo è stata pubblicata un’importazione più recente. Se mancano delle righe, esportale di nuovo.`,
  },
});
