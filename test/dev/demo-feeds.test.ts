import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { canonical, sum } from '@aco/domain/decimal';
import { lineTotal, totalsOf } from '@aco/domain/order-totals';
import { balanceOf, isOverdue } from '@aco/domain/receivables';
import { isValidVatNumber } from '@aco/domain/vat-number';
import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';
import { createBarcode } from '../../dev/demo/check-digits';
import { createItem } from '../../dev/demo/items';
import { writeDemoFeeds } from '../../dev/demo/write-feeds';

const rootDirectory = mkdtempSync(join(tmpdir(), 'aco-demo-test-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

const today = '2027-03-15';

function generateFeeds(options = {}) {
  const directory = mkdtempSync(join(rootDirectory, 'feeds-'));
  writeDemoFeeds(directory, { today, itemCount: 100, customerCount: 4, includeMedia: false, ...options });
  const readText = (fileName) => readFileSync(join(directory, fileName), 'utf8');
  return {
    directory,
    readAllText: () => readdirSync(directory).map(readText),
    readRows: (feed) => Papa.parse(readText(`${feed}.csv`), { header: true, skipEmptyLines: true }).data,
  };
}

const { readRows } = generateFeeds({ customerCount: 20 });
const [items, customers, salesLines, receivables] = ['items', 'customers', 'sales_lines', 'receivables'].map(readRows);
const invoices = readRows('documents').filter(({ type }) => type !== 'delivery_note');
const findLines = (number, date) => salesLines.filter((line) => line.doc_no === number && line.date === date);
const sumAmounts = (rows) => canonical('money', sum(rows.map((row) => row.amount)));

test('the same seed gives identical files', () => {
  expect(generateFeeds({ seed: 7 }).readAllText()).toEqual(generateFeeds({ seed: 7 }).readAllText());
});

test('another seed gives other sales', () => {
  expect(generateFeeds({ seed: 7 }).readRows('sales_lines')).not.toEqual(generateFeeds().readRows('sales_lines'));
});

test('a later day repeats the history that both runs cover', () => {
  const isInOverlap = ({ date }) => date >= '2026-01-01' && date <= today;
  const laterLines = generateFeeds({ today: '2027-05-02' }).readRows('sales_lines');
  expect(laterLines.filter(isInOverlap)).toEqual(generateFeeds().readRows('sales_lines').filter(isInOverlap));
});

test.each([
  ['itemCount', 'items', 2345],
  ['customerCount', 'customers', 7],
  ['priceRowCount', 'price_list_rows', 4321],
  ['stockRowCount', 'stock', 555],
  ['salesLineCount', 'sales_lines', 4567],
  ['salesLineCount', 'sales_lines', 13],
])('%s gives the exact row count of %s (%i)', (option, feed, rowCount) => {
  expect(generateFeeds({ [option]: rowCount }).readRows(feed)).toHaveLength(rowCount);
});

test('item names are distinct beyond the first series', () => {
  const names = Array.from({ length: 10_000 }, (_, index) => createItem(1, index).name);
  expect(new Set(names).size).toBe(names.length);
});

test('a barcode ends in its EAN-13 check digit', () => {
  expect(createBarcode('20', 123_456_789)).toBe('2001234567893');
});

test('every VAT number is valid', () => {
  expect(customers.filter((customer) => !isValidVatNumber(customer.vat_number))).toEqual([]);
});

test('a sales line amount is its quantity at its discounted price', () => {
  const expectedAmounts = salesLines.map((line) => lineTotal({ ...line, unitPrice: line.unit_price }));
  expect(salesLines.map((line) => line.amount)).toEqual(expectedAmounts);
});

test('an invoice total is its sales lines plus VAT', () => {
  for (const { number, date, customer_code, total } of invoices) {
    const customerRate = customers.find(({ code }) => code === customer_code).vat_rate;
    const amounts = findLines(number, date).map((line) => ({
      net: line.amount,
      vatRate: customerRate || items.find(({ code }) => code === line.item_code).vat_rate,
    }));
    expect(total).toBe(totalsOf(amounts).gross);
  }
});

test('the instalments of an invoice add up to its total', () => {
  for (const { number, date, total } of invoices) {
    expect(sumAmounts(receivables.filter((row) => row.doc_no === number && row.doc_date === date))).toBe(total);
  }
});

test('a commission base is the net amount of its invoice', () => {
  const bases = readRows('commissions').map((commission) => commission.base);
  expect(bases).toEqual(invoices.map(({ number, date }) => sumAmounts(findLines(number, date))));
});

test('only the over-limit customer owes more than its credit limit', () => {
  const getBalance = (code) => Number(balanceOf(receivables.filter((row) => row.customer_code === code)));
  const overLimit = customers.filter(({ code, credit_limit }) => getBalance(code) > Number(credit_limit));
  expect(overLimit.map(({ code }) => code)).toEqual(['C0012']);
});

test('only late payers have overdue receivables', () => {
  const overdue = receivables.filter((row) => isOverdue({ ...row, dueDate: row.due_date }, today));
  expect(new Set(overdue.map((row) => row.customer_code))).toEqual(new Set(['C0004', 'C0012', 'C0015', 'C0020']));
});

test('every document has the PDF that it names', () => {
  const feeds = generateFeeds({ itemCount: 10, customerCount: 1, includeMedia: true });
  const fileNames = feeds.readRows('documents').map(({ pdf }) => pdf);
  expect(readdirSync(join(feeds.directory, 'documents'))).toEqual(fileNames.sort());
});

test('every product family has a picture', () => {
  const feeds = generateFeeds({ itemCount: 50, customerCount: 1, includeMedia: true });
  const hasPicture = ({ code }) => existsSync(join(feeds.directory, 'images', `${code}.webp`));
  expect(feeds.readRows('items').filter(hasPicture)).toHaveLength(50);
});
