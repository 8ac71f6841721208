import { readFileSync } from 'node:fs';
import { listBatchFiles } from '@aco/server/erp/import/list-batch-files';
import { BrokenFileError } from '@aco/server/erp/import/problems';
import { readCsvRows } from '@aco/server/erp/sheets/read-csv';
import { readXlsxRows } from '@aco/server/erp/sheets/read-xlsx';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createZip, listProblemLocations, useImportCompanies, writeBatchFile } from '../support/import-fixtures';

const createCompany = useImportCompanies();
const seed = 20270104;

async function createWorkbook(rows, numberFormats = []) {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Sheet');
  sheet.addRows(rows);
  numberFormats.forEach((format, index) => (sheet.getColumn(index + 1).numFmt = format));
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

async function collectCells(chunks) {
  const cells = [];
  for await (const rows of chunks) cells.push(...rows.map((row) => row.cells));
  return cells;
}

describe('a CSV file', () => {
  test.each([
    ['semicolons and decimal commas', 'code;name;base_price\nA;Caffè;1.234,50\nB;Bolt;4,20\n'],
    ['tabs and no final line end', 'code\tname\tbase_price\nA\tCaffè\t1234.5\nB\tBolt\t4.2'],
    ['pipes and mixed line ends', 'code|name|base_price\r\nA|Caffè|1234.5\rB|Bolt|4.2\n'],
    ['a byte-order mark and loose headers', '\ufeff"CODE", Name ,Base Price\nA,Caffè,"1,234.50"\nB,Bolt,4.2\n'],
    [
      'titles, empty rows and totals',
      'Items, January\n\ncode;name;base_price\nA;Caffè;1234,5\n;;\nB;Bolt;4,2\nTotale;;1238,7\n',
    ],
    ['a repeated header', 'code,name,base_price\nA,Caffè,1234.5\ncode,name,base_price\nB,Bolt,4.2\n'],
    ['a separator after each row', 'code,name,base_price,vat_rate\nA,Caffè,1234.5,NULL,\nB,Bolt,4.2,22,\n'],
  ])('with %s is read', async (_, content) => {
    const { readColumns } = await createCompany({ 'items.csv': content });
    expect(await readColumns('items', 'code', 'name', 'base_price')).toEqual(['A Caffè 1234.50', 'B Bolt 4.20']);
  });

  test('keeps an item that is called Total', async () => {
    const { readColumns } = await createCompany({ 'items.csv': 'code,name\nOIL,Total\nTOTAL,Engine oil\n' });
    expect(await readColumns('items', 'code')).toEqual(['OIL', 'TOTAL']);
  });

  test.each([
    ['4,20', '1234.00'],
    ['4.20', '1.234'],
  ])('with a later price of %s reads 1.234 as %s', async (laterPrice, expected) => {
    const { readColumns } = await createCompany({
      'items.csv': `code;name;base_price\nA;Anchor;1.234\nB;Bolt;${laterPrice}\n`,
    });
    expect(await readColumns('items', 'base_price')).toEqual([expected, '4.20']);
  });

  test.each([
    ['13/12/2027', '2027-04-03'],
    ['12/13/2027', '2027-03-04'],
  ])('with a later date of %s reads 03/04/2027 as %s', async (laterDate, expected) => {
    const { readColumns } = await createCompany({
      'sales_lines.csv': `date,customer_code,amount\n03/04/2027,C1,1\n${laterDate},C1,1\n`,
    });
    expect(await readColumns('sales_lines', 'date')).toEqual([expected, '2027-12-13']);
  });

  test('reports 1.234 in a column that has both decimal marks', async () => {
    const { importFeeds } = await createCompany();
    const result = await importFeeds({
      'items.csv': 'code;name;base_price\nA;Anchor;4.20\nB;Bolt;1.234\nC;Cap;4,20\n',
    });
    expect(listProblemLocations(result)).toEqual([['items.csv', 3, 'base_price']]);
  });

  test('is read in its declared encoding and number format', async () => {
    const { importFeeds, readColumns } = await createCompany();
    const content = Buffer.from('code;name;base_price\nA;Caffè;\x80 1.234\n', 'latin1');
    await importFeeds({ 'items.csv': content }, { format: { encoding: 'windows-1252', decimalMark: 'comma' } });
    expect(await readColumns('items', 'name', 'base_price')).toEqual(['Caffè 1234.00']);
  });

  test('returns any cells that were written to it, across chunk boundaries', async () => {
    const directory = (await createCompany()).createDirectory();
    const cell = fc.string({ unit: fc.constantFrom(...'ab è€😀",;|\t\n') });
    const rows = fc.array(fc.tuple(cell, cell, cell), { minLength: 1 });
    const property = fc.asyncProperty(
      rows,
      fc.constantFrom(...',;|\t'),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.nat(60),
      async (dataRows, delimiter, newline, offset) => {
        const expected = [['x'.repeat(65_530 - offset), '', ''], ...dataRows];
        const file = writeBatchFile(directory, 'items.csv', Papa.unparse(expected, { delimiter, newline }));
        expect(await collectCells(readCsvRows(file, 'utf-8', delimiter))).toEqual(expected);
      },
    );
    await fc.assert(property, { seed, numRuns: 100 });
  });
});

describe('a workbook', () => {
  test('gives numbers, percentages, dates and padded codes as the sheet shows them', async () => {
    const rows = [
      ['customer_code', 'item_code', 'price', 'max_discount_pct', 'valid_from'],
      [42, 8001234567897, { formula: '1+0.234', result: 1.234 }, 0.1, new Date('2027-03-04')],
    ];
    const { readRows } = await createCompany({
      'customer_prices.xlsx': await createWorkbook(rows, ['0000', '0', '0.00', '0%', 'dd/mm/yyyy']),
    });
    expect(Object.values((await readRows('customer_prices'))[0])).toEqual([
      '0042',
      '8001234567897',
      '1.234',
      '10',
      '2027-03-04',
      '',
    ]);
  });

  test.each([
    [new Date('9999-12-31'), ''],
    [99991231, ''],
    [20270131, '2027-01-31'],
  ])('reads the end date %j in a date cell as "%s"', async (endDate, expected) => {
    const rows = [
      ['valid_to', 'customer_code', 'item_code', 'price'],
      [endDate, 'C1', 'A', 1],
    ];
    const { readColumns } = await createCompany({ 'customer_prices.xlsx': await createWorkbook(rows, ['dd/mm/yyyy']) });
    expect(await readColumns('customer_prices', 'valid_to')).toEqual([expected]);
  });

  test('that is cut off is refused', async () => {
    const { importFeeds } = await createCompany();
    const content = (await createWorkbook([['code', 'name']])).subarray(0, 2000);
    expect(await importFeeds({ 'items.xlsx': content })).toMatchObject({
      status: 'refused',
      problems: [{ file: 'items.xlsx' }],
    });
  });

  test('returns any cells that were written to it, across chunk boundaries', async () => {
    const directory = (await createCompany()).createDirectory();
    const text = fc.string({ minLength: 40, maxLength: 80, unit: fc.constantFrom(...'a è€😀<&"\n') });
    const property = fc.asyncProperty(
      fc.array(fc.tuple(text, fc.integer()), { minLength: 400, maxLength: 400 }),
      async (rows) => {
        const file = writeBatchFile(directory, 'items.xlsx', await writeExcelFile(rows).toBuffer());
        expect(await collectCells(readXlsxRows(file))).toEqual(rows);
      },
    );
    await fc.assert(property, { seed, numRuns: 3, endOnFailure: true });
  });
});

describe('a ZIP', () => {
  const items = 'code,name\nA,Anchor\n';

  test('is imported as one batch, whatever directory it wraps its files in', async () => {
    const { importFeeds } = await createCompany();
    const zip = createZip({
      'export/items.csv': items,
      'export/agents.csv': items,
      '__MACOSX/export/._items.csv': 'x',
    });
    expect(await importFeeds({ 'export.zip': zip })).toMatchObject({ added: 2, problems: [] });
  });

  test.each([
    ['an entry that leaves its directory', createZip({ '../items.csv': items }), /unsafe/],
    ['over 1 GB of content', createZip({ 'items.csv': items }, { declaredSize: 2 ** 30 + 1 }), /limit of 1 GB/],
    [
      'more content than it declares',
      createZip({ 'items.csv': items }, { declaredSize: 5 }),
      /“items.csv” is missing, damaged/,
    ],
  ])('with %s is refused', async (_, zip, expectedMessage) => {
    const { importFeeds } = await createCompany();
    const { status, problems } = await importFeeds({ 'export.zip': zip });
    expect([status, problems[0].message.en]).toEqual(['refused', expect.stringMatching(expectedMessage)]);
  });

  test('that is cut off is explained in Italian without the text of the ZIP library', async () => {
    const { importFeeds } = await createCompany();
    const { problems } = await importFeeds({ 'export.zip': createZip({ 'items.csv': items }).subarray(0, 50) });
    expect(problems[0].message.it).toMatch(/^Il file è troncato[^“]*$/);
  });

  test('with any byte corrupted is refused or yields the original content', async () => {
    const directory = (await createCompany()).createDirectory();
    const zip = createZip({ 'items.csv': items });
    const property = fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), (index, byte) =>
      listBatchFiles([writeBatchFile(directory, 'export.zip', zip.with(index, byte)).path], directory).then(
        (files) => files.every(({ path }) => readFileSync(path, 'utf8') === items),
        (error) => error instanceof BrokenFileError,
      ),
    );
    await fc.assert(property, { seed, numRuns: 300 });
  });
});
