import ExcelJS from 'exceljs';
import { describe, expect, test } from 'vitest';
import { createRows, listProblemLocations, useImportCompanies } from '../support/import-fixtures';

const createCompany = useImportCompanies();

const ITEMS = 'code;name;base_price\nA;Anchor;1,50\nB;Bolt;2,00\n';

describe('the last row of a file', () => {
  test.each([
    ['a sum without a label', ';;3,50\n'],
    ['a total with a row count', 'Totale;2 articoli;3,50\n'],
    ['the header of an appended file', '\ufeffcode;name;base_price\n'],
    ['the end-of-file character of DOS', '\x1a'],
  ])('is skipped if it is %s', async (_, lastRow) => {
    const { readColumns } = await createCompany({ 'items.csv': ITEMS + lastRow });
    expect(await readColumns('items', 'code')).toEqual(['A', 'B']);
  });

  test.each([
    ['customers.csv', 'code,name\nTOTAL,Total\n'],
    ['price_lists.csv', 'code,name\nTOTAL,Fuel stations\n'],
    ['customer_prices.csv', 'customer_code,item_code,price\nTOTAL,0042,5.00\n'],
  ])('is kept in %s if its code is TOTAL', async (fileName, content) => {
    const { importFeeds } = await createCompany();
    expect(await importFeeds({ [fileName]: content })).toMatchObject({ added: 1, problems: [] });
  });
});

test.each([
  ['an empty last column', 'code,name,base_price,vat_rate\nA,Anchor,4,20,\n'],
  ['a separator after each line', 'code,name,base_price,\nA,Anchor,4,20,\n'],
])('an unquoted 4,20 is not read as 4 in a file with %s', async (_, content) => {
  const { importFeeds } = await createCompany();
  expect(await importFeeds({ 'items.csv': content })).toMatchObject({ status: 'refused', problems: [{}, { row: 2 }] });
});

test('a file that is cut off before the separator that ends each row is refused', async () => {
  const { importFeeds } = await createCompany();
  const result = await importFeeds({ 'items.csv': 'code;name;base_price;\nA;Anchor;1,50;\nB;Bolt;12' });
  expect(result).toMatchObject({ status: 'refused', problems: [{ row: 3 }] });
});

test('one month-first date among day-first dates is the only bad row', async () => {
  const { importFeeds } = await createCompany();
  const days = [{ date: '01/13/2027' }, { date: '03/04/2027' }, ...createRows(9, () => ({ date: '31/01/2027' }))];
  const result = await importFeeds({ sales_lines: days.map((day) => ({ ...day, customer_code: 'C1', amount: 1 })) });
  expect(listProblemLocations(result)).toEqual([['sales_lines.csv', 2, 'date']]);
});

test('a conflict between two files of one feed names both', async () => {
  const { importFeeds } = await createCompany();
  const { problems } = await importFeeds({ 'a/items.csv': ITEMS, 'b/items.csv': ITEMS.replace('1,50', '1,60') });
  expect(problems[0].message.en).toContain('“a/items.csv”, “b/items.csv”');
});

test('a readme is ignored, unless it is an attachment', async () => {
  const { importFeeds } = await createCompany();
  const result = await importFeeds({ 'README.txt': 'Nightly export', 'attachments/A/readme.txt': 'Keep dry' });
  expect(result).toMatchObject({ added: 1, problems: [] });
});

describe('a workbook with several sheets', () => {
  async function createWorkbook(textsBySheet) {
    const workbook = new ExcelJS.Workbook();
    for (const [name, text] of Object.entries<string>(textsBySheet)) {
      workbook.addWorksheet(name).addRows(text.split('\n').map((line) => line.split(';')));
    }
    return { 'items.xlsx': Buffer.from(await workbook.xlsx.writeBuffer()) };
  }
  const splitItems = { Hardware: ITEMS, Food: 'code;name;base_price\nC;Coffee;9,00' };

  test.each([
    ['a cover sheet', 'Price list\nName;Rossi Srl'],
    ['an empty sheet', ''],
    ['a lookup table', 'code;name\nHW;Hardware'],
  ])('is read from the sheet with the table, after %s', async (_, firstSheet) => {
    const { readColumns } = await createCompany(await createWorkbook({ First: firstSheet, Second: ITEMS }));
    expect(await readColumns('items', 'code')).toEqual(['A', 'B']);
  });

  test('is refused if two sheets have the table', async () => {
    const { importFeeds } = await createCompany();
    const { status, problems } = await importFeeds(await createWorkbook(splitItems));
    expect([status, problems[0].message.en]).toEqual(['refused', expect.stringMatching(/“Hardware” and “Food”/)]);
  });

  test('is read from the declared sheet', async () => {
    const { importFeeds, readColumns } = await createCompany();
    await importFeeds(await createWorkbook(splitItems), { format: { sheetName: 'Food' } });
    expect(await readColumns('items', 'code')).toEqual(['C']);
  });
});
