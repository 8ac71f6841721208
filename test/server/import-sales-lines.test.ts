import { utimesSync } from 'node:fs';
import { join } from 'node:path';
import { importBatch } from '@aco/server/erp/import/import-batch';
import { describe, expect, test } from 'vitest';
import { writeFeedFiles } from '../support/feed-files';
import { createZip, useImportCompanies } from '../support/import-fixtures';

const createCompany = useImportCompanies();

const createLine = (doc_no, amount, date = '2027-01-04') => ({ date, customer_code: 'C1', amount, doc_no });

describe('several files of sales lines in one batch', () => {
  /** Imports `files`, which are listed oldest first, over `storedLines`, and returns the stored amounts. */
  async function importFiles(files, storedLines?) {
    const tenant = await createCompany(storedLines && { sales_lines: storedLines });
    const directory = tenant.createDirectory();
    writeFeedFiles(directory, files);
    Object.keys(files).forEach((name, index) => utimesSync(join(directory, `${name}.csv`), index, index));
    await importBatch(tenant.context, tenant.company, [directory]);
    return tenant.readColumns('sales_lines', 'amount');
  }

  test.each([
    ['with', '7'],
    ['without', ''],
  ])('count a repeated export %s document numbers once', async (_, docNo) => {
    const lines = [createLine(docNo, 10), createLine(docNo, 10)];
    const files = { 'sales_lines_2027-01-04': lines, 'sales_lines_2027-01-05': lines };
    expect(await importFiles(files)).toEqual(['10.00', '10.00']);
  });

  test('take a document from the newest file, whatever the order of their names', async () => {
    const files = { sales_lines: [createLine('7', 10)], 'sales_lines (1)': [createLine('7', 11)] };
    expect(await importFiles(files)).toEqual(['11.00']);
  });

  test('take a document from the newest entry of a ZIP, whatever the order of its entries', async () => {
    const createCsv = (amount) => `date,customer_code,doc_no,amount\n2027-01-04,C1,7,${amount}\n`;
    const zip = createZip(
      { 'a/sales_lines.csv': createCsv(11), 'b/sales_lines.csv': createCsv(10) },
      { modifiedDays: { 'a/sales_lines.csv': '2027-01-06', 'b/sales_lines.csv': '2027-01-05' } },
    );
    const { readColumns } = await createCompany({ 'export.zip': zip });
    expect(await readColumns('sales_lines', 'amount')).toEqual(['11.00']);
  });

  test('count a document once if a newer partial file corrects its date', async () => {
    const files = {
      'a/sales_lines.partial': [createLine('7', 10), createLine('8', 20)],
      'b/sales_lines.partial': [createLine('8', 21, '2027-01-05')],
    };
    expect(await importFiles(files)).toEqual(['10.00', '21.00']);
  });

  test('do not let a full file extend to the days of a partial one', async () => {
    const files = { sales_lines: [createLine('9', 30, '2027-01-05')], 'sales_lines.partial': [createLine('8', 21)] };
    expect(await importFiles(files, [createLine('7', 10), createLine('8', 20)])).toEqual(['10.00', '21.00', '30.00']);
  });
});

test('sales without document numbers count once when their export gets another file name', async () => {
  const lines = [createLine('', 10), createLine('', 10)];
  const { importFeeds, readColumns } = await createCompany({ sales_lines: [...lines, createLine('', 20)] });
  const columns = Object.fromEntries(['date', 'customer_code', 'amount'].map((header) => [header, { header }]));
  await importFeeds({ vendite: lines }, { mappings: [['vendite', { targets: [{ feed: 'sales_lines', columns }] }]] });
  expect(await readColumns('sales_lines', 'amount')).toEqual(['10.00', '10.00', '20.00']);
});

test('a partial credit note does not replace the customer’s invoice with the same number', async () => {
  const { importFeeds, readColumns } = await createCompany({ sales_lines: [createLine('3', 100)] });
  await importFeeds({ 'sales_lines.partial': [createLine('3', -25, '2027-03-04')] });
  expect(await readColumns('sales_lines', 'amount')).toEqual(['100.00', '-25.00']);
});

test('the dump of sales lines without an agent changes nothing', async () => {
  const { importFeeds, dumpText } = await createCompany({
    customers: [{ code: 'C1', name: 'Rossi', agent_code: 'A1' }],
    sales_lines: [createLine('7', 10), { ...createLine('7', 20), agent_code: 'A2' }],
  });
  const result = await importFeeds({ 'sales_lines.csv': await dumpText('sales_lines') });
  expect(result).toMatchObject({ added: 0, changed: 0, removed: 0, problems: [] });
});
