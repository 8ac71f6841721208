import { randomUUID } from 'node:crypto';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import { easyfattConnector } from '../easyfatt/connector';
import { getErpDirectory } from '../erp-directories';
import { fatturaPaConnector } from '../fatturapa/connector';
import { createSheetConnector, type ReadOptions } from '../sheets/sheet-connector';
import { trytonSnapshotConnector } from '../tryton/import/snapshot';
import type { BatchEntry, BatchFile, FileConnector } from './connector';
import type { ImportResult } from './import-result';
import { listBatchFiles } from './list-batch-files';
import { mediaConnector } from './media-connector';
import type { BrokenFileError } from './problems';
import { runImport, type RunOptions } from './run-import';
import { getHeldDirectory } from './run-log';

export type ImportOptions = ReadOptions & RunOptions;

/** A file goes to the first connector that accepts it. */
const listFileConnectors = (options: ReadOptions): FileConnector[] => [
  mediaConnector,
  trytonSnapshotConnector,
  createSheetConnector(options),
  easyfattConnector,
  fatturaPaConnector,
];

/** Must run on each directory of a batch's files that the server keeps. Returns an error for each file that was cut. */
export async function redactBatchDirectory(directory: string): Promise<BrokenFileError[]> {
  const errors: BrokenFileError[] = [];
  for (const { redactDirectory } of listFileConnectors({}))
    errors.push(...((await redactDirectory?.(directory)) ?? []));
  return errors;
}

const messages = {
  noFiles: { en: 'There are no files to import.', it: 'Non ci sono file da importare.' },
  unknownType: {
    en: 'This kind of file is not read. Save tables as .csv or .xlsx, and put pictures under images/.',
    it: 'Questo tipo di file non viene letto. Salva le tabelle come .csv o .xlsx e metti le foto in images/.',
  },
};

async function* readBatchEntries(
  context: Context,
  company: StoredCompany,
  listFiles: () => Promise<BatchFile[]>,
  options: ReadOptions,
): AsyncGenerator<BatchEntry> {
  const unclaimed = new Set(await listFiles());
  const location = { row: null, column: null };
  if (unclaimed.size === 0) yield { kind: 'refusal', problem: { file: '', ...location, message: messages.noFiles } };
  yield { kind: 'input-files', names: [...unclaimed].map((file) => file.name) };
  const archiveNames = new Set([...unclaimed].flatMap((file) => file.archiveName ?? []));
  for (const name of archiveNames) yield { kind: 'container', name };
  for (const connector of listFileConnectors(options)) {
    const accepted: BatchFile[] = [];
    for (const file of unclaimed) if (await connector.acceptsFile(file)) accepted.push(file);
    for (const file of accepted) unclaimed.delete(file);
    if (accepted.length === 0) continue;
    for await (const entry of connector.readEntries(accepted, context, company)) {
      const isFull = entry.kind === 'rows' && entry.mode === 'full';
      yield isFull && options.partial ? { ...entry, mode: 'partial' } : entry;
    }
  }
  for (const { name } of unclaimed) {
    yield { kind: 'problem', problem: { file: name, ...location, message: messages.unknownType } };
  }
}

/** A held batch is read the same way when it is confirmed. */
interface HeldManifest extends ReadOptions {
  /** Relative to the manifest. */
  paths: string[];
}

async function keepHeldFiles(
  directory: string,
  paths: readonly string[],
  { partial, format, mappings }: ReadOptions,
): Promise<void> {
  const manifest: HeldManifest = { partial, format, mappings, paths: [] };
  for (const [index, path] of paths.entries()) {
    const copyPath = join(String(index), basename(resolve(path)));
    await cp(path, join(directory, copyPath), { recursive: true, preserveTimestamps: true });
    manifest.paths.push(copyPath);
  }
  await redactBatchDirectory(directory);
  await writeFile(join(directory, 'manifest.json'), JSON.stringify(manifest));
}

/** Imports files, directories and ZIPs as one batch, which is published whole or not at all. */
export async function importBatch(
  context: Context,
  company: StoredCompany,
  paths: readonly string[],
  options: ImportOptions = {},
): Promise<ImportResult> {
  const unpackDirectory = join(getErpDirectory(context, company, 'tmp'), randomUUID());
  const entries = readBatchEntries(context, company, () => listBatchFiles(paths, unpackDirectory), options);
  try {
    const result = await runImport(context, company, entries, options);
    if (result.status === 'held' && !options.dryRun) {
      await keepHeldFiles(getHeldDirectory(context, company, result.runId), paths, options);
    }
    return result;
  } finally {
    await rm(unpackDirectory, { recursive: true, force: true });
  }
}

/** Publishes the files that were kept of the held run `runId`. */
export async function confirmHeldBatch(
  context: Context,
  company: StoredCompany,
  runId: string,
  options: RunOptions = {},
): Promise<ImportResult> {
  const directory = getHeldDirectory(context, company, runId);
  const { paths, ...readOptions } = JSON.parse(
    await readFile(join(directory, 'manifest.json'), 'utf8'),
  ) as HeldManifest;
  const heldPaths = paths.map((path) => join(directory, path));
  return importBatch(context, company, heldPaths, { ...readOptions, ...options, confirm: true, confirmedRunId: runId });
}
