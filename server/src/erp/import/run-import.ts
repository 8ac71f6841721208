import { randomUUID } from 'node:crypto';
import { sql, TransactionRollbackError } from 'drizzle-orm';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import type { Connection } from '../../db/connect';
import { named } from '../../pull/record-sql';
import { collectExamples } from './collect-examples';
import type { BatchEntry } from './connector';
import { feeds } from './feeds';
import { withImportLock } from './import-lock';
import { sumCounts, type ImportResult } from './import-result';
import { publishBatch } from './publish-batch';
import { filterRefusedFiles } from './refused-runs';
import { closeHeldRun, findImportRun } from './run-log';
import { stageBatch, type ImportProgress, type StagedBatch } from './stage-batch';
import { supersedeHeldRuns } from './supersede-runs';
import { importRuns } from './tables';

export interface RunOptions {
  /** Reports what would happen, and changes nothing. */
  dryRun?: boolean;
  /** Publishes a batch that would otherwise be held. */
  confirm?: boolean;
  /** The held run that this one repeats with `confirm`. */
  confirmedRunId?: string;
  /** For the log: how the batch arrived, and who sent it. */
  channel?: string;
  actor?: string;
  /** Keeps the run out of the log, as for pictures that arrive one request at a time. */
  skipLog?: boolean;
  onProgress?: (progress: ImportProgress) => void;
}

type Outcome = Pick<ImportResult, 'status' | 'feeds' | 'holds'>;

const MAX_LOGGED_FILES = 50;
const MIN_ROWS_TO_ANALYZE = 5_000;

async function publishOrRollBack(
  context: Context,
  company: StoredCompany,
  connection: Connection,
  batch: StagedBatch,
  { confirm, dryRun, onProgress }: RunOptions,
): Promise<Outcome> {
  let outcome: Outcome = { status: 'refused', feeds: [], holds: [] };
  const hasOnlyProblems = batch.files.size === 0 && batch.problems.count > 0;
  if (batch.problems.refusesBatch || hasOnlyProblems) return outcome;
  try {
    await connection.transaction(async (db) => {
      const written = await publishBatch({ ...context, db }, company, batch, (feed) =>
        onProgress?.({ phase: 'writing', feed }),
      );
      outcome = { ...written, status: written.holds.length > 0 && !confirm ? 'held' : 'published' };
      if (!dryRun && outcome.status === 'published') return;
      for (const counts of outcome.feeds)
        counts.examples = await collectExamples(db, context.db, company.id, counts.feed);
      db.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return outcome;
}

/** Devices pull right after an import, before autovacuum has updated the statistics that their queries are planned by. */
async function analyzeGrownTables(connection: Connection, outcome: Outcome): Promise<void> {
  for (const { feed, added } of outcome.feeds) {
    const { record } = feeds[feed];
    if (record && added >= MIN_ROWS_TO_ANALYZE) await connection.execute(sql`analyze (skip_locked) ${named(record)}`);
  }
}

/** Checks, holds or publishes, and logs one batch from any connector. A company's batches run one at a time. */
export function runImport(
  context: Context,
  company: StoredCompany,
  entries: AsyncIterable<BatchEntry> | Iterable<BatchEntry>,
  options: RunOptions = {},
): Promise<ImportResult> {
  const { channel = 'command', actor = '', confirmedRunId } = options;
  return withImportLock(context.db, company.id, async (connection) => {
    const startedAt = context.now();
    // Keeps a large stage in memory. PostgreSQL allocates these buffers only as they are used.
    await connection.execute(sql`set temp_buffers = '256MB'`);
    const confirmedRun = confirmedRunId ? await findImportRun(connection, company.id, confirmedRunId) : undefined;
    const batch = await stageBatch(context, company, connection, entries, confirmedRun, options.onProgress);
    const outcome = await publishOrRollBack(context, company, connection, batch, options);
    const report = { ...outcome, problems: batch.problems.listed, problemCount: batch.problems.count };
    const result = { ...report, ...sumCounts(outcome.feeds), runId: randomUUID() };
    if (options.dryRun || options.skipLog) return result;

    if (outcome.status !== 'refused') {
      if (confirmedRunId) await closeHeldRun(context, company, confirmedRunId, 'confirmed');
      await supersedeHeldRuns(context, company, batch, outcome.holds);
    }
    const labels = new Set([...batch.containerNames, ...batch.files, ...report.problems.map(({ file }) => file)]);
    // These names end the alert of an earlier refusal, so `MAX_LOGGED_FILES` does not apply to them.
    const repairedFiles =
      outcome.status === 'published'
        ? await filterRefusedFiles(connection, company.id, startedAt, batch.inputFileNames)
        : [];
    await connection.insert(importRuns).values({
      ...report,
      id: result.runId,
      companyId: company.id,
      channel,
      actor,
      files: [...new Set([...labels].slice(0, MAX_LOGGED_FILES).concat(repairedFiles))],
      startedAt,
      finishedAt: context.now(),
    });
    if (outcome.status === 'published') await analyzeGrownTables(connection, outcome);
    return result;
  });
}
