import { addMilliseconds, HOUR_MS } from '@aco/server/durations';
import { listImportAlerts } from '@aco/server/erp/list-import-alerts';
import { describe, expect, test } from 'vitest';
import { createPng, createZip, useImportCompanies } from '../support/import-fixtures';
import { buildDocument, buildDocuments } from './xml/easyfatt-fixtures';

const createCompany = useImportCompanies();

describe('the alert of a refused run', () => {
  const stock = 'item_code,warehouse_code,on_hand\nA,W,1\n';

  async function createRefusedRun(feeds) {
    const { context, company, importFeeds } = await createCompany();
    const { runId } = await importFeeds(feeds);
    async function hasAlert(elapsedHours = 0) {
      const now = () => addMilliseconds(context.now(), elapsedHours * HOUR_MS);
      return (await listImportAlerts({ ...context, now }, company)).some(({ officePath }) =>
        officePath.endsWith(runId),
      );
    }
    return { importFeeds, hasAlert };
  }

  test('stays after another file is published', async () => {
    const { importFeeds, hasAlert } = await createRefusedRun({ 'order_replies.csv': '' });
    await importFeeds({ 'stock.csv': stock });
    expect(await hasAlert()).toBe(true);
  });

  test('ends after 24 hours if there is a later run', async () => {
    const { importFeeds, hasAlert } = await createRefusedRun({ 'order_replies.csv': '' });
    await importFeeds({ 'stock.csv': stock });
    expect(await hasAlert(25)).toBe(false);
  });

  test('stays after 24 hours if there is no later run', async () => {
    const { hasAlert } = await createRefusedRun({ 'order_replies.csv': '' });
    expect(await hasAlert(25)).toBe(true);
  });

  test.each([
    ['file under a later date', { 'Stock_2027-01-04.csv': '' }, { 'stock_2027-01-05.csv': stock }],
    ['ZIP', { 'export.zip': 'cut off' }, { 'export.zip': createZip({ 'stock.csv': stock }) }],
  ])('ends when the same %s is published', async (_name, refusedFiles, publishedFiles) => {
    const { importFeeds, hasAlert } = await createRefusedRun(refusedFiles);
    await importFeeds(publishedFiles);
    expect(await hasAlert()).toBe(false);
  });

  const createInvoiceFiles = (fileCount: number) =>
    Object.fromEntries(
      Array.from({ length: fileCount }, (_, index) => [
        `${100 + index}.DefXml`,
        buildDocuments(buildDocument({ Number: String(100 + index) })),
      ]),
    );

  test('ends when the file is published among more documents than the log names', async () => {
    const { importFeeds, hasAlert } = await createRefusedRun({ '155.DefXml': '<EasyfattDocuments>' });
    await importFeeds(createInvoiceFiles(60));
    expect(await hasAlert()).toBe(false);
  });

  test('ends when its documents are published in a larger group', async () => {
    const { importFeeds, hasAlert } = await createRefusedRun({ ...createInvoiceFiles(2), 'stock.csv': '' });
    await importFeeds({ ...createInvoiceFiles(3), 'stock.csv': stock });
    expect(await hasAlert()).toBe(false);
  });

  test('ends when the same image is published', async () => {
    const { importFeeds, hasAlert } = await createRefusedRun({ 'images/A1.png': 'cut off' });
    await importFeeds({ 'images/A1.png': await createPng(8, 8) });
    expect(await hasAlert()).toBe(false);
  });

  test('stays after an attachment of the same name is published', async () => {
    const { importFeeds, hasAlert } = await createRefusedRun({ 'stock.csv': '' });
    await importFeeds({ 'attachments/A/stock.csv': stock });
    expect(await hasAlert()).toBe(true);
  });
});
