import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getCompany } from '@aco/server/companies/get-company';
import { confirmHeldBatch, importBatch } from '@aco/server/erp/import/import-batch';
import { findImportRun } from '@aco/server/erp/import/run-log';
import { describe, expect, test } from 'vitest';
import { createItems, createRows, listProblemLocations, useImportCompanies } from '../support/import-fixtures';

const createCompany = useImportCompanies();

const HEADER = 'code,name,base_price\n';
const GOOD_ROWS = 'B,Bolt,2.00\nC,Cap,3.00\n';
const storedItems = { 'items.csv': `${HEADER}A,Anchor,1.00\n${GOOD_ROWS}` };

describe('a bad row', () => {
  test.each([
    ['a price that is no number', 'A,Anchor,n/a', 'base_price'],
    ['a negative price', 'A,Anchor,-1.00', 'base_price'],
    ['no name', 'A,,5.00', 'name'],
    ['no code', ',Anchor,5.00', 'code'],
    ['a spreadsheet error', 'A,#N/A,5.00', 'name'],
    ['a NUL character', 'A,Anc\0hor,5.00', 'name'],
    ['an unquoted separator', 'A,Anchor,4,20', null],
    ['too few columns', 'A,Anchor', null],
  ])('with %s is reported, and what was stored stays', async (_, badRow, column) => {
    const { importFeeds, readColumns } = await createCompany(storedItems);
    const result = await importFeeds({ 'items.csv': `${HEADER}${badRow}\n${GOOD_ROWS}` });
    expect(listProblemLocations(result)).toEqual([['items.csv', 2, column]]);
    expect(result.status).toBe('published');
    expect(await readColumns('items', 'code', 'base_price')).toEqual(['A 1.00', 'B 2.00', 'C 3.00']);
  });

  test('does not keep other rows from being withdrawn', async () => {
    const { importFeeds, readColumns } = await createCompany(storedItems);
    await importFeeds({ 'items.csv': `${HEADER}A,Anchor,n/a\nB,Bolt,2.00\n` });
    expect(await readColumns('items', 'code')).toEqual(['A', 'B']);
  });

  test('with a misplaced quote does not withdraw the rows that it swallowed', async () => {
    const { importFeeds } = await createCompany(storedItems);
    const result = await importFeeds({
      'items.csv': `${HEADER}A,"Big" anchor,1.00\nB,Bolt,2.00\nC,"Cap",3.00\nD,Disc,4\nE,Eye,5\nF,File,6\n`,
    });
    expect(result).toMatchObject({ status: 'published', added: 3, removed: 0, problems: [{ row: 2 }] });
  });

  describe('with a misplaced quote that spans the next line', () => {
    async function importWithLaterRows(laterRows: string) {
      const { importFeeds } = await createCompany();
      return importFeeds({ 'items.csv': `${HEADER}"P","Pipe 1/2"",1\n"T","Tee",2\n${laterRows}` });
    }

    test('names the skipped rows', async () => {
      expect((await importWithLaterRows(GOOD_ROWS)).problems[0].message.en).toContain('Rows 2 to 3 were skipped');
    });

    test.each([1, 1_000])('does not shift the number of a row after %i pairs of good rows', async (pairCount) => {
      const { problems } = await importWithLaterRows(`${GOOD_ROWS.repeat(pairCount)}D,Disc,4\nE,Eye,n/a\n`);
      expect(problems.map((problem) => problem.row)).toEqual([2, 5 + 2 * pairCount]);
    });

    test('counts each skipped line as a bad row', async () => {
      const { status, problems } = await importWithLaterRows('D,Disc,4\n');
      expect([status, problems[0].message.en]).toEqual(['refused', expect.stringContaining('(2 of 3)')]);
    });
  });

  test('with an unreadable part of its key keeps the rows that match the rest', async () => {
    const tiers = 'price_list,item_code,price,min_qty\nL1,A,2.00,1\n';
    const { importFeeds, readColumns } = await createCompany({
      'price_list_rows.csv': `${tiers}L1,A,1.80,10\nL1,B,5.00,1\n`,
    });
    await importFeeds({ 'price_list_rows.csv': `${tiers}L1,A,1.80,ten\n` });
    expect(await readColumns('price_list_rows', 'item_code', 'min_qty')).toEqual(['A 1', 'A 10']);
  });

  test.each([
    ['document', '1', ['10.00', '20.00', '31.00']],
    ['day, if it has no document', '', ['10.00', '20.00', '30.00']],
  ])('among sales lines keeps its stored %s', async (_, doc_no, expectedAmounts) => {
    const createLines = (...amounts) =>
      amounts.map((amount, index) => ({
        date: '2027-01-04',
        customer_code: 'C1',
        doc_no: index < 2 ? doc_no : '2',
        amount,
      }));
    const { importFeeds, readColumns } = await createCompany({ sales_lines: createLines(10, 20, 30) });
    await importFeeds({ sales_lines: createLines('ten', 21, 31) });
    expect(await readColumns('sales_lines', 'amount')).toEqual(expectedAmounts);
  });

  test('is reported again when the same file comes again', async () => {
    const { importFeeds } = await createCompany();
    const feeds = { 'items.csv': `${HEADER}A,Anchor,n/a\n${GOOD_ROWS}` };
    await importFeeds(feeds);
    expect((await importFeeds(feeds)).problemCount).toBe(1);
  });
});

describe('rows that share a key', () => {
  test('are set aside if they disagree', async () => {
    const { importFeeds, readColumns } = await createCompany(storedItems);
    const result = await importFeeds({ 'items.csv': `${HEADER}A,Anchor,7.00\n${GOOD_ROWS}A,Anchor,8.00\n` });
    expect(listProblemLocations(result)).toEqual([
      ['items.csv', 2, 'code'],
      ['items.csv', 5, 'code'],
    ]);
    expect(await readColumns('items', 'base_price')).toEqual(['1.00', '2.00', '3.00']);
  });

  test('count once if they agree', async () => {
    const { importFeeds } = await createCompany();
    expect(await importFeeds({ 'items.csv': `${HEADER}A,Anchor,7.00\nA,Anchor,7\n` })).toMatchObject({
      added: 1,
      problems: [],
    });
  });
});

describe('a broken file', () => {
  test.each([
    ['has no bytes', '', /empty/],
    ['lacks a required column', 'code,base_price\nA,1.00\n', /“name” is missing/],
    ['repeats a column', 'code,name,base_price,Base price\nA,Anchor,1,2\n', /twice/],
    ['is cut off mid-row', `${HEADER}${GOOD_ROWS}A,Anc`, /cut off in the middle/],
    ['is cut off inside quotes', `${HEADER}${GOOD_ROWS}A,Anchor,"1.0`, /inside quotes/],
    [
      'has a quote that stays open for megabytes',
      `${HEADER}A,"Anchor,1\n${GOOD_ROWS.repeat(150_000)}`,
      /inside quotes/,
    ],
    ['has mostly bad rows', `${HEADER}A,Anchor,x\nB,Bolt,y\nC,Cap,3\n`, /Most rows are bad/],
    ['is not UTF-8', Buffer.from(`${HEADER}A,Caffè,1\n`, 'latin1'), /--encoding/],
  ])('that %s refuses the whole batch', async (_, content, expectedMessage) => {
    const { importFeeds, readRows } = await createCompany();
    const result = await importFeeds({
      agents: [{ code: 'A1', name: 'Anna' }],
      'items.csv': content,
      warehouses: [{ code: 'W' }],
    });
    expect(result.status).toBe('refused');
    expect(result.problems[0]).toMatchObject({
      file: 'items.csv',
      message: { en: expect.stringMatching(expectedMessage) },
    });
    expect(await readRows('agents')).toEqual([]);
  });

  test('over 2 GB is refused without being read', async () => {
    const { context, company, createDirectory } = await createCompany();
    const path = join(createDirectory(), 'items.csv');
    writeFileSync(path, HEADER);
    truncateSync(path, 2 * 1024 ** 3 + 1);
    expect((await importBatch(context, company, [path])).problems[0].message.en).toMatch(/limit of 2 GB/);
  });

  test('does not count as a good import', async () => {
    const { importFeeds, context, company } = await createCompany();
    await importFeeds({ 'items.csv': '' });
    expect((await getCompany(context.db, company.id)).lastImportAt).toBeNull();
  });
});

describe('a batch', () => {
  const createReceivables = (rowCount) =>
    createRows(rowCount, (doc_no) => ({
      customer_code: 'C1',
      doc_no,
      doc_date: '2027-01-04',
      due_date: '2027-01-31',
      amount: 10,
    }));
  const createSalesLines = (rowCount) =>
    createRows(rowCount, (doc_no) => ({ date: '2027-01-04', customer_code: 'C1', doc_no, amount: 10 }));

  test.each([
    ['items', 110, 88, 'published', createItems],
    ['items', 110, 87, 'held', createItems],
    ['items', 21, 1, 'published', createItems],
    ['receivables', 100, 20, 'published', createReceivables],
    ['receivables', 100, 19, 'held', createReceivables],
    ['sales_lines', 50, 25, 'published', createSalesLines],
    ['sales_lines', 50, 24, 'held', createSalesLines],
  ])('that shrinks %s from %i to %i rows is %s', async (feed, storedCount, rowCount, status, createFeedRows) => {
    const { importFeeds, readRows } = await createCompany({ [feed]: createFeedRows(storedCount) });
    expect(await importFeeds({ [feed]: createFeedRows(rowCount) })).toMatchObject({
      status,
      removed: storedCount - rowCount,
    });
    expect(await readRows(feed)).toHaveLength(status === 'held' ? storedCount : rowCount);
  });

  test.each([
    ['49.99', 'published'],
    ['50.00', 'held'],
    ['2.00', 'held'],
    ['', 'held'],
  ])('that moves 21 prices from 10.00 to "%s" is %s', async (base_price, status) => {
    const { importFeeds } = await createCompany({ items: createItems(21) });
    expect((await importFeeds({ items: createItems(21, { base_price }) })).status).toBe(status);
  });

  test('that would be held is published with confirm', async () => {
    const { importFeeds, readRows } = await createCompany({ items: createItems(30) });
    await importFeeds({ items: createItems(1) }, { confirm: true });
    expect(await readRows('items')).toHaveLength(1);
  });

  test('that is held can be confirmed later from its kept files', async () => {
    const { importFeeds, readRows, context, company } = await createCompany({ items: createItems(30) });
    const { runId } = await importFeeds({ items: createItems(1) });
    await confirmHeldBatch(context, company, runId);
    expect(await readRows('items')).toHaveLength(1);
    expect(await findImportRun(context.db, company.id, runId)).toMatchObject({ status: 'confirmed' });
  });

  test('that is held is superseded by a newer export of the same feed', async () => {
    const { importFeeds, context, company } = await createCompany({ items: createItems(30) });
    const { runId } = await importFeeds({ items: createItems(1) });
    await importFeeds({ items: createItems(30) });
    expect(await findImportRun(context.db, company.id, runId)).toMatchObject({ status: 'superseded' });
  });

  test('in a dry run shows old and new values, and changes nothing', async () => {
    const { importFeeds, readColumns } = await createCompany({ 'warehouses.csv': 'code,name\nA,Old\nB,Gone\n' });
    const result = await importFeeds({ 'warehouses.csv': 'code,name\nA,New\nC,Added\n' }, { dryRun: true });
    expect(result.feeds[0].examples).toEqual([
      { change: 'added', values: ['C', 'Added'] },
      { change: 'changed', values: ['A', 'New'], previousValues: ['A', 'Old'] },
      { change: 'removed', values: ['B', 'Gone'] },
    ]);
    expect(await readColumns('warehouses', 'name')).toEqual(['Old', 'Gone']);
  });
});
