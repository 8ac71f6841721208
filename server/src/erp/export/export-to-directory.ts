import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, isAbsolute, join, resolve } from 'node:path';
import { getCompany } from '../../companies/get-company';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import { withLock } from '../../db/connect';
import { detectRestore } from '../../restore/detect-restore';
import { syncDirectory } from '../../restore/durable-files';
import { buildCustomerDocument, buildOrderDocument } from './export-documents';
import { completeExport, countRecords, listStaged, stageWaiting, type ExportBatch } from './export-steps';
import { serializeDocument } from './serialize-document';

// Each batch has its own staging directory, whose path is the batch's export target. It lies inside the output
// directory, so that a rename is atomic, but outside the subdirectories that the ERP empties.

interface ExportReport {
  orderCount: number;
  customerCount: number;
}

const recordKinds = ['customers', 'orders'] as const;

const getStagingPrefix = (company: StoredCompany) => `.staging.${company.code}.`;

async function writeTemporaryFiles(
  stagingDirectory: string,
  format: StoredCompany['exportFormat'],
  batch: ExportBatch,
) {
  if (countRecords(batch) === 0) return;
  const documents = {
    customers: batch.customers.map((customer) => ({ id: customer.id, document: buildCustomerDocument(customer) })),
    orders: batch.orders.map((order) => ({ id: order.id, document: buildOrderDocument(order) })),
  };
  for (const kind of recordKinds) {
    await mkdir(join(stagingDirectory, kind), { recursive: true });
    const writes = documents[kind].map(({ id, document }) => {
      const path = join(stagingDirectory, kind, `${id}.${format}.tmp`);
      return writeFile(path, serializeDocument(document, format), { flush: true });
    });
    await Promise.all(writes);
    await syncDirectory(join(stagingDirectory, kind));
  }
  await syncDirectory(stagingDirectory);
  await syncDirectory(dirname(stagingDirectory));
}

/** Safe to repeat: a staged record that has no temporary file was renamed before a crash. */
async function renameTemporaryFiles(stagingDirectory: string): Promise<void> {
  for (const kind of recordKinds) {
    const outputDirectory = join(dirname(stagingDirectory), kind);
    await mkdir(outputDirectory, { recursive: true });
    for (const fileName of await readdir(join(stagingDirectory, kind))) {
      await rename(join(stagingDirectory, kind, fileName), join(outputDirectory, basename(fileName, '.tmp')));
    }
    await syncDirectory(outputDirectory);
  }
}

/** Lists the targets of batches that were committed but not completed, in any output directory. */
async function listInterruptedTargets(context: Context, company: StoredCompany): Promise<string[]> {
  const { customers, orders } = await listStaged(context, company);
  const targets = new Set([...customers, ...orders].map((record) => record.exportTarget));
  return [...targets].filter((target) => isAbsolute(target));
}

/** Removes the files of batches that were never committed. Their records are still waiting. */
async function removeUncommittedBatches(company: StoredCompany, directory: string): Promise<void> {
  for (const name of await readdir(directory)) {
    if (name.startsWith(getStagingPrefix(company))) await rm(join(directory, name), { recursive: true });
  }
}

/** Writes each waiting order and new customer into `directory`, whole and exactly once. */
export function exportToDirectory(context: Context, company: StoredCompany, directory: string): Promise<ExportReport> {
  const report = { orderCount: 0, customerCount: 0 };
  async function publishBatch(target: string, stagingDirectory = target) {
    const batch = await listStaged(context, company, target);
    await renameTemporaryFiles(stagingDirectory);
    await completeExport(context, company, batch);
    await rm(stagingDirectory, { recursive: true });
    report.orderCount += batch.orders.length;
    report.customerCount += batch.customers.length;
  }

  return withLock(context.db, `export ${company.id}`, async (connection) => {
    await detectRestore(context);
    await mkdir(directory, { recursive: true });
    for (const target of await listInterruptedTargets(context, company)) {
      // Another server may mount the same output directory at another path.
      const stagingDirectory = [resolve(directory, basename(target)), target].find((path) => existsSync(path));
      if (stagingDirectory) await publishBatch(target, stagingDirectory);
      else context.log.error({ target }, 'A staging directory is missing, so its records stay staged');
    }
    await removeUncommittedBatches(company, directory);

    const { exportFormat } = await getCompany(connection, company.id);
    while (true) {
      const stagingDirectory = resolve(directory, getStagingPrefix(company) + randomUUID());
      const writeFiles = (batch: ExportBatch) => writeTemporaryFiles(stagingDirectory, exportFormat, batch);
      if (countRecords(await stageWaiting(context, company, stagingDirectory, writeFiles)) === 0) return report;
      await publishBatch(stagingDirectory);
    }
  });
}
