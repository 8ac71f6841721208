import { appendFile, mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { collectInbox } from './collect-inbox';
import { getErpDirectory } from './erp-directories';
import { importBatch, redactBatchDirectory } from './import/import-batch';
import type { ImportResult } from './import/import-result';
import { runImport } from './import/run-import';

/** A batch that makes the server fail every time must not block the batches after it. */
const MAX_IMPORT_ATTEMPTS = 3;
const ATTEMPTS_FILE = '.attempts';

const abandonedMessage = {
  en: 'The server failed repeatedly while importing these files. The details are in its log.',
  it: 'Il server ha avuto errori ripetuti importando questi file. I dettagli sono nel suo registro.',
};

/** Records an attempt to import `batchDirectory`, one byte each, and returns the number of attempts. */
async function countAttempt(batchDirectory: string): Promise<number> {
  const path = join(batchDirectory, ATTEMPTS_FILE);
  await appendFile(path, '.');
  return (await stat(path)).size;
}

export interface InboxOptions {
  /** How long the files must stay unchanged before they are taken. */
  settleMs?: number;
}

/** Imports what the ERP has left in `erp/in`, and moves it to `erp/done`. The caller holds the exchange lock. */
export async function importInbox(
  context: Context,
  company: StoredCompany,
  { settleMs = 5_000 }: InboxOptions,
): Promise<ImportResult[]> {
  const processingDirectory = getErpDirectory(context, company, 'processing');
  const doneDirectory = getErpDirectory(context, company, 'done');
  await mkdir(doneDirectory, { recursive: true });
  await collectInbox(context, company, settleMs);

  // Includes the batches of a run that failed or crashed, oldest first.
  const results: ImportResult[] = [];
  for (const name of (await readdir(processingDirectory)).sort()) {
    const batchDirectory = join(processingDirectory, name);
    if ((await countAttempt(batchDirectory)) <= MAX_IMPORT_ATTEMPTS) {
      results.push(await importBatch(context, company, [batchDirectory], { channel: 'directory' }));
    } else {
      const problem = { file: `done/${name}`, row: null, column: null, message: abandonedMessage };
      results.push(await runImport(context, company, [{ kind: 'refusal', problem }], { channel: 'directory' }));
    }
    await redactBatchDirectory(batchDirectory);
    await rm(join(batchDirectory, ATTEMPTS_FILE));
    await rename(batchDirectory, join(doneDirectory, name));
  }
  return results;
}
