import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { getErpDirectory } from './erp-directories';
import type { BatchFile } from './import/connector';
import { listDirectoryFiles } from './import/list-batch-files';
import { findNamedFeed } from './sheets/mapping';

const MAX_SETTLE_ATTEMPTS = 6;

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

/** Returns all files once none has changed for `settleMs`, or null if they keep changing. */
async function listSettledFiles(directory: string, settleMs: number): Promise<BatchFile[] | null> {
  let previous = await snapshotDirectory(directory);
  if (previous.files.length === 0) return [];
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    await sleep(settleMs);
    const current = await snapshotDirectory(directory);
    if (current.state === previous.state) return current.files;
    previous = current;
  }
  return null;
}

const isReplyFile = ({ name }: BatchFile) => Boolean(findNamedFeed(name)?.endsWith('_replies'));

/**
 * Moves the files of `erp/in` to batch directories in `erp/processing`, where the ERP's next export cannot overwrite
 * them. They pass through `erp/collecting`, so the run after a crash completes the same batch.
 */
export async function collectInbox(context: Context, company: StoredCompany, settleMs: number): Promise<void> {
  const inDirectory = getErpDirectory(context, company, 'in');
  const collectingDirectory = getErpDirectory(context, company, 'collecting');
  const processingDirectory = getErpDirectory(context, company, 'processing');
  for (const directory of [inDirectory, collectingDirectory, processingDirectory]) {
    await mkdir(directory, { recursive: true });
  }

  const files = await listSettledFiles(inDirectory, settleMs);
  if (!files) return;
  for (const file of files) {
    // An ERP writes each reply once, so replies must not be refused or held along with an unrelated export.
    const path = join(collectingDirectory, isReplyFile(file) ? 'answers' : 'feeds', file.name);
    await mkdir(dirname(path), { recursive: true });
    // A newer file with the name of one collected before a crash waits for the next run.
    if (!existsSync(path)) await rename(file.path, path);
  }

  const batchName = `${context.now().toISOString().replaceAll(':', '')}-${randomUUID().slice(0, 4)}`;
  for (const batchKind of await readdir(collectingDirectory)) {
    await rename(join(collectingDirectory, batchKind), join(processingDirectory, `${batchName}-${batchKind}`));
  }
}
