import { readFileSync } from 'node:fs';
import { getCompany } from '@aco/server/companies/get-company';
import { documentDetails } from '@aco/server/documents/tables';
import { confirmHeldBatch } from '@aco/server/erp/import/import-batch';
import { findImportRun } from '@aco/server/erp/import/run-log';
import { saveMapping } from '@aco/server/erp/sheets/saved-mappings';
import { findDocumentPdfPath } from '@aco/server/media/document-pdfs';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createItems, createRows, useImportCompanies } from '../support/import-fixtures';
import { buildDocument, buildDocuments } from './xml/easyfatt-fixtures';

const createImportCompany = useImportCompanies();

const createStock = (on_hand) => [{ item_code: 'I0', warehouse_code: 'W', on_hand }];
const createPrices = (price_list, price, rowCount = 1) =>
  createRows(rowCount, (index) => ({ price_list, item_code: `I${index}`, price }));

/** `listino_A.csv` and `listino_B.csv` are two sources of `price_list_rows`. */
async function createCompany(feeds = {}) {
  const tenant = await createImportCompany(feeds);
  const { context, company } = tenant;
  const columns = Object.fromEntries(['price_list', 'item_code', 'price'].map((header) => [header, { header }]));
  for (const key of ['listino_a', 'listino_b']) {
    await saveMapping(context, company.id, key, { targets: [{ feed: 'price_list_rows', columns }] });
  }
  return {
    ...tenant,
    confirmRun: (runId) => confirmHeldBatch(context, company, runId),
    findRun: (runId) => findImportRun(context.db, company.id, runId),
  };
}

/** Imports `feeds` in a batch that is held for its `items`. */
async function createHeldBatch(feeds = {}) {
  const tenant = await createCompany({ items: createItems(30) });
  const { runId } = await tenant.importFeeds({ items: createItems(1), ...feeds });
  return { ...tenant, runId };
}

describe('confirming a held batch', () => {
  test.each(['stock', 'stock.partial'])('keeps the rows of a newer %s.csv', async (fileName) => {
    const { importFeeds, confirmRun, readColumns, runId } = await createHeldBatch({ stock: createStock(5) });
    await importFeeds({ [fileName]: createStock(9) });
    await confirmRun(runId);
    expect(await readColumns('stock', 'on_hand')).toEqual(['9']);
  });

  test('reports the skipped file and publishes the others', async () => {
    const { importFeeds, confirmRun, runId } = await createHeldBatch({ stock: createStock(5) });
    await importFeeds({ stock: createStock(9) });
    expect(await confirmRun(runId)).toMatchObject({
      status: 'published',
      feeds: [{ feed: 'items', removed: 29 }],
      problems: [{ file: 'stock.csv', message: { en: expect.stringMatching(/skipped.*newer import/) } }],
    });
  });

  test('skips nothing after a dry run', async () => {
    const { importFeeds, confirmRun, readColumns, runId } = await createHeldBatch({ stock: createStock(5) });
    await importFeeds({ stock: createStock(9) }, { dryRun: true });
    await confirmRun(runId);
    expect(await readColumns('stock', 'on_hand')).toEqual(['5']);
  });

  const priceFiles = { listino_A: createPrices('A', '1.00'), listino_B: createPrices('B', '1.00') };

  test('publishes the other sources of a skipped feed', async () => {
    const { importFeeds, confirmRun, readColumns, runId } = await createHeldBatch(priceFiles);
    await importFeeds({ listino_B: createPrices('B', '2.00') });
    await confirmRun(runId);
    expect(await readColumns('price_list_rows', 'price_list', 'price')).toEqual(['A 1.00', 'B 2.00']);
  });

  test('does not record a skipped file as already published', async () => {
    const { importFeeds, confirmRun, runId } = await createHeldBatch(priceFiles);
    await importFeeds({ listino_B: createPrices('B', '2.00') });
    await confirmRun(runId);
    expect(await importFeeds(priceFiles)).toMatchObject({ changed: 1 });
  });

  test('keeps the PDF of a newer document', async () => {
    const documents = [{ type: 'invoice', number: 1, date: '2027-01-04', customer_code: 'C1', total: 1, pdf: '1.pdf' }];
    const tenant = await createHeldBatch({ documents, 'documents/1.pdf': '%PDF-older' });
    await tenant.importFeeds({ documents, 'documents/1.pdf': '%PDF-newer' });
    await tenant.confirmRun(tenant.runId);
    expect(readFileSync(await findDocumentPdfPath(tenant.context, tenant.company, '1.pdf'), 'utf8')).toBe('%PDF-newer');
  });

  const buildInvoiceFile = (fields) => ({ 'a.DefXml': buildDocuments(buildDocument(fields)) });

  test('keeps the details of a newer document', async () => {
    const { importFeeds, confirmRun, context, company, runId } = await createHeldBatch(
      buildInvoiceFile({ Total: '1' }),
    );
    await importFeeds(buildInvoiceFile({ Total: '2' }));
    await confirmRun(runId);
    const details = await context.db.select().from(documentDetails).where(eq(documentDetails.companyId, company.id));
    expect(details).toMatchObject([{ total: '2.00' }]);
  });

  test('publishes add-only parts, which overwrite nothing', async () => {
    const { importFeeds, confirmRun, readColumns, runId } = await createHeldBatch(
      buildInvoiceFile({ CustomerCode: 'C1' }),
    );
    await importFeeds(buildInvoiceFile({ CustomerCode: 'C2' }));
    await confirmRun(runId);
    expect(await readColumns('customers', 'code')).toEqual(['C1', 'C2']);
  });

  test('sets lastImportAt to the time at which the batch was held', async () => {
    const { confirmRun, findRun, context, company, runId } = await createHeldBatch();
    await confirmRun(runId);
    expect((await getCompany(context.db, company.id)).lastImportAt).toEqual((await findRun(runId)).finishedAt);
  });

  test('keeps the lastImportAt of a newer batch', async () => {
    const { importFeeds, confirmRun, context, company, runId } = await createHeldBatch();
    await importFeeds({ stock: createStock(9) });
    const { lastImportAt } = await getCompany(context.db, company.id);
    await confirmRun(runId);
    expect(await getCompany(context.db, company.id)).toMatchObject({ lastImportAt });
  });

  test('supersedes nothing of a newer held batch', async () => {
    const { importFeeds, confirmRun, readColumns } = await createCompany({ items: createItems(30) });
    await importFeeds({ listino_A: createPrices('A', '1.00', 30) });
    const older = await importFeeds({ items: createItems(1), listino_A: createPrices('A', '2.00', 30) });
    const newer = await importFeeds({ listino_A: createPrices('A', '3.00') });
    await confirmRun(older.runId);
    await confirmRun(newer.runId);
    expect(await readColumns('price_list_rows', 'price')).toEqual(['3.00']);
  });
});

test.each([
  ['superseded', 'A'],
  ['held', 'B'],
])('a held listino_A.csv is %s after a newer listino_%s.csv', async (status, priceList) => {
  const { importFeeds, findRun } = await createCompany();
  await importFeeds({ listino_A: createPrices('A', '1.00', 30) });
  const { runId } = await importFeeds({ listino_A: createPrices('A', '1.00') });
  await importFeeds({ [`listino_${priceList}`]: createPrices(priceList, '1.00', 30) });
  expect(await findRun(runId)).toMatchObject({ status });
});

test.each([
  ['superseded', 'the same', '100.00'],
  ['held', 'other', '200.00'],
])('a held partial file is %s after one with %s rows is sent with `confirm`', async (status, _name, base_price) => {
  const { importFeeds, findRun } = await createCompany({ items: createItems(30) });
  const { runId } = await importFeeds({ 'items.partial': createItems(30, { base_price: '100.00' }) });
  await importFeeds({ 'items.partial': createItems(30, { base_price }) }, { confirm: true });
  expect(await findRun(runId)).toMatchObject({ status });
});
