import { randomUUID } from 'node:crypto';
import { appendFile, mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { getErpDirectory } from './erp-directories';
import type { BatchFile } from './import/connector';
import { importBatch, redactBatchDirectory } from './import/import-batch';
import type { ImportResult } from './import/import-result';
import { listDirectoryFiles } from './import/list-batch-files';
import { runImport } from './import/run-import';
import { findNamedFeed } from './sheets/mapping';

const MAX_SETTLE_ATTEMPTS = 6;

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

async function snapshotDirectory(directory: string): Promise<{ files: BatchFile[]; state: string }> {
  const files = await listDirectoryFiles(directory);
  let state = '';
  for (const { name, path } of files) {
    // The ERP may rename or delete a file at any moment.
    const stats = await stat(path).catch(() => null);
    state += `${name}:${stats?.size}:${stats?.ctimeMs}\n`;
  }
  return { files, state };
}

/** Returns all files once none has changed for `settleMs`, or none. So an export is never taken in part. */
async function listSettledFiles(directory: string, settleMs: number): Promise<BatchFile[]> {
  let previous = await snapshotDirectory(directory);
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS && previous.files.length > 0; attempt += 1) {
    await sleep(settleMs);
    const current = await snapshotDirectory(directory);
    if (current.state === previous.state) return current.files;
    previous = current;
  }
  return [];
}

const isReplyFile = ({ name }: BatchFile) => Boolean(findNamedFeed(name)?.endsWith('_replies'));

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
  const inDirectory = getErpDirectory(context, company, 'in');
  const processingDirectory = getErpDirectory(context, company, 'processing');
  const doneDirectory = getErpDirectory(context, company, 'done');
  for (const directory of [inDirectory, processingDirectory, doneDirectory])
    await mkdir(directory, { recursive: true });

  // Files are moved before they are read, so that the ERP's next export cannot overwrite them meanwhile.
  const batchName = `${context.now().toISOString().replaceAll(':', '')}-${randomUUID().slice(0, 4)}`;
  for (const file of await listSettledFiles(inDirectory, settleMs)) {
    // An ERP writes each reply once, so replies must not be refused or held along with an unrelated export.
    const path = join(processingDirectory, `${batchName}-${isReplyFile(file) ? 'answers' : 'feeds'}`, file.name);
    await mkdir(dirname(path), { recursive: true });
    await rename(file.path, path);
  }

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
