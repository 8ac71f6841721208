import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import ExcelJS from 'exceljs';
import { describe, expect, test } from 'vitest';
import { loadDocumentPdf } from '../../../app/src/core/documents/document-cache';
import { listDocuments } from '../../../app/src/core/documents/list-documents';
import * as builders from '../../../app/src/core/exports/builders';
import { findOrder } from '../../../app/src/core/orders/find-order';
import { createExportJob, selectCatalog } from '../../support/export-files';
import { updateRows, type FeedRow } from '../../support/feed-files';
import { readPdfText } from '../../support/read-pdf';
import { appCallerKinds, findMarkers, isMarkerPermitted, listMarkerNames } from '../../support/routes/markers';
import { seedCompany, type SeededCompany } from '../../support/routes/seed-company';
import { useSeededCompanies } from '../../support/routes/use-seeded-companies';
import type { TestDevice } from '../../support/test-device';

const getFixture = useSeededCompanies();

/** Signs in, pulls, and opens every document of the customers C1 and C2 that the device lists. */
async function createSyncedDevice(seeded: SeededCompany, kind: string) {
  const device = getFixture().environment.createDevice();
  await device.signIn(seeded.getCredentials(kind));
  await device.sync();
  for (const customerCode of ['C1', 'C2']) {
    const documents = await device.read((db) => listDocuments(db, { customerCode, limit: 10 }));
    for (const document of documents) await loadDocumentPdf(device.account, document);
  }
  return device;
}

/** Returns the bytes of every file, including the free pages and the write-ahead log of the database. */
const readRawFiles = (device: TestDevice) =>
  readdirSync(device.controls.directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name + readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join('\n');

/** Returns the values of every table as text, because the file stores numbers in binary. */
const readTables = (device: TestDevice) =>
  device.read(async (db) => {
    const values = [];
    for (const [name] of await db.values<[string]>(
      sql`select name from sqlite_schema where type = 'table' and rootpage > 0`,
    )) {
      values.push(...(await db.values(sql`select * from ${sql.identifier(name)}`)).flat());
    }
    return values.join(' ');
  });

const findMarkerNames = (text: string, markers = getFixture().markers) => listMarkerNames(findMarkers(markers, text));

describe.each(appCallerKinds)('the device of %s', (kind) => {
  test('stores exactly the markers that its user may see', async () => {
    const { first } = getFixture();
    const device = await createSyncedDevice(first, kind);
    const expected = first.markers.filter(
      (marker) => isMarkerPermitted(marker, first.callers[kind]) && marker.name !== 'attachment content',
    );
    expect(findMarkerNames(`${await readTables(device)} ${readRawFiles(device)}`)).toEqual(listMarkerNames(expected));
  });

  test('has no marker in any file after a sign-out', async () => {
    const device = await createSyncedDevice(getFixture().first, kind);
    await device.signOut();
    expect(findMarkerNames(readRawFiles(device))).toEqual([]);
  });
});

test('a customer user is not told why an order is held', async () => {
  const device = await createSyncedDevice(getFixture().first, 'customer');
  expect(await device.read((db) => db.values(sql`select holds from orders where held`))).toEqual([['[]']]);
});

test('a deletion is sent only to those who could see the row', async () => {
  const seeded = await seedCompany(getFixture().environment, 'deleting', 3);
  const device = await createSyncedDevice(seeded, 'customer');
  let receivedText = '';
  device.controls.interceptor = async (_path, forward) => {
    const response = await forward();
    receivedText += await response.clone().text();
    return response;
  };
  await seeded.importFeeds({
    'contacts.csv': 'customer_code,name\n',
    'discounts.csv': 'customer_code,discount_class,category,discount\n',
  });
  await device.sync();

  expect(findMarkerNames(receivedText, seeded.markers)).toEqual([
    'deleting C1 contact',
    'deleting L1 discount',
    'deleting C1 discount',
    'deleting company name',
  ]);
});

const moveFirstCustomer = ({ feeds, importFeeds }: SeededCompany) =>
  importFeeds({ customers: updateRows(feeds.customers as FeedRow[], { code: 'C1' }, { agent_code: 'A2' }) });

test('of a customer who moved, an agent keeps only their own orders and turnover', async () => {
  const seeded = await seedCompany(getFixture().environment, 'moving', 4);
  const device = await createSyncedDevice(seeded, 'agent');
  await moveFirstCustomer(seeded);
  await device.sync();

  const customerMarkers = seeded.markers.filter(({ name }) => name.startsWith('C1 '));
  expect(findMarkerNames(await readTables(device), customerMarkers)).toEqual([
    'moving C1 name',
    'moving C1 sales line',
    'moving C1 order notes',
    'moving C1 order number',
    'moving C1 exception reason',
  ]);
});

test('an agent is not told the credit status of a customer who moved', async () => {
  const { second } = getFixture();
  const device = await createSyncedDevice(second, 'agent');
  expect(await readTables(device)).toContain('over-credit-limit');

  await moveFirstCustomer(second);
  await device.sync();
  expect(await readTables(device)).not.toContain('over-credit-limit');
});

describe('an export that a manager makes for a customer', () => {
  async function readWorkbookText(bytes: Uint8Array) {
    const workbook = await new ExcelJS.Workbook().xlsx.load(Uint8Array.from(bytes).buffer);
    return workbook.worksheets.flatMap((sheet) => sheet.getSheetValues().flat()).join(' ');
  }

  const exporters = {
    ...builders.catalogBuilders,
    itemSheet: (job, { sale }) => builders.buildItemSheetPdf(job, sale, 'RESERVED'),
    statement: (job) => builders.buildStatementPdf(job, 'C1'),
    async orderCopy(job) {
      const { orderId } = getFixture().first.targets;
      return builders.buildOrderCopyPdf(job, await job.account.store.read((db) => findOrder(db, job.account, orderId)));
    },
  };

  test.each(Object.entries(exporters))('%s has only what that customer may see', async (format, buildExport) => {
    const { first, markers } = getFixture();
    const { account } = await createSyncedDevice(first, 'manager');
    const { bytes } = await buildExport(createExportJob(account), await selectCatalog(account, 'C1'));
    const found = findMarkers(markers, await (format === 'spreadsheet' ? readWorkbookText : readPdfText)(bytes));

    expect(found).not.toEqual([]);
    expect(listMarkerNames(found.filter((marker) => !isMarkerPermitted(marker, first.callers.customer)))).toEqual([]);
  });
});
