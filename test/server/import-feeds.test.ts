import { createFeedPart } from '@aco/server/erp/import/connector';
import { runImport } from '@aco/server/erp/import/run-import';
import { describe, expect, test } from 'vitest';
import { updateRows } from '../support/feed-files';
import { createItems, useImportCompanies } from '../support/import-fixtures';
import { parseRows, sampleFeeds } from '../support/sample-feeds';

const createCompany = useImportCompanies();

const everyFeed = {
  ...sampleFeeds,
  contacts: [{ customer_code: 'C0042', name: 'Mario Rossi', phone: '+39 051 000002' }],
  ship_tos: [{ customer_code: 'C0042', code: '1', postcode: '00184', country: 'Italia', lat: '41.894', lng: '12,497' }],
  item_specs: [{ item_code: 'VT-120', label: 'Size', value: '=1+1' }],
  discounts: [{ customer_code: 'C0042', category: 'Valves', discount: '35+10' }],
  documents: [{ type: 'invoice', number: '1', date: '2027-01-04', customer_code: 'C0042', total: '122.00' }],
  sales_lines: [{ date: '2027-01-04', customer_code: 'C0042', amount: '100.00', doc_no: '1', agent_code: 'A1' }],
  commissions: [{ agent_code: 'A1', doc_no: '1', doc_date: '2027-01-04', base: 100, rate: 5, amount: 5, paid: 'sì' }],
};

/** Lists the transactions that have written or deleted any row that a device could receive. */
async function listWriteIds({ context, company }) {
  const tables = [...Object.keys(everyFeed), 'items_in_stock', 'tombstones', 'customer_agents'];
  const query = tables.map((table) => `select xid from ${table} where company_id = $1`).join(' union ');
  return (await context.db.$client.query(`${query} order by 1`, [company.id])).rows;
}

describe('a full file', () => {
  test('adds, changes and withdraws rows', async () => {
    const { importFeeds, readColumns } = await createCompany({ 'items.csv': 'code,name\nA,Kept\nB,Old\nC,Gone\n' });
    const result = await importFeeds({ 'items.csv': 'code,name\nA,Kept\nB,New\nD,Added\n' });
    expect(result).toMatchObject({ status: 'published', added: 1, changed: 1, removed: 1, problems: [] });
    expect(await readColumns('items', 'code', 'name')).toEqual(['A Kept', 'B New', 'D Added']);
  });

  test('writes nothing when the same rows come in another order', async () => {
    const tenant = await createCompany(everyFeed);
    const writeIds = await listWriteIds(tenant);
    const reordered = Object.entries(everyFeed).map(([feed, rows]) => [
      feed,
      rows.toReversed().map((row) => ({ unknown_column: 'x', ...row })),
    ]);
    await tenant.importFeeds(Object.fromEntries(reordered));
    expect(await listWriteIds(tenant)).toEqual(writeIds);
  });

  test('changes nothing when it is the dump of the stored feed', async () => {
    const { importFeeds, dumpText } = await createCompany(everyFeed);
    const dumps = await Promise.all(Object.keys(everyFeed).map(async (feed) => [`${feed}.csv`, await dumpText(feed)]));
    expect(await importFeeds(Object.fromEntries(dumps))).toMatchObject({
      added: 0,
      changed: 0,
      removed: 0,
      problems: [],
    });
  });

  test('with only a header withdraws every row, and leaves other feeds alone', async () => {
    const { importFeeds, readRows } = await createCompany(sampleFeeds);
    await importFeeds({ 'stock.csv': 'item_code,warehouse_code\n' });
    expect(await readRows('stock')).toEqual([]);
    expect(await readRows('items')).toHaveLength(sampleFeeds.items.length);
  });

  test('is not read again while nothing has written its feed', async () => {
    const { importFeeds } = await createCompany({ items: createItems(3) });
    const progress = [];
    const result = await importFeeds({ items: createItems(3) }, { onProgress: (event) => progress.push(event) });
    expect([result.status, progress]).toEqual(['published', []]);
  });

  test('is read again after a partial file has written its feed', async () => {
    const { importFeeds } = await createCompany({ items: createItems(3) });
    await importFeeds({ 'items.partial': createItems(1, { name: 'Renamed' }) });
    expect(await importFeeds({ items: createItems(3) })).toMatchObject({ changed: 1 });
  });
});

describe('a partial file', () => {
  test.each([
    ['its name', { 'items.partial': createItems(1) }, {}],
    ['the option', { items: createItems(1) }, { partial: true }],
  ])('marked by %s withdraws nothing', async (_, feeds, options) => {
    const { importFeeds } = await createCompany({ items: createItems(3) });
    expect(await importFeeds(feeds, options)).toMatchObject({ status: 'published', removed: 0 });
  });

  test('keeps the stored values of the columns that it lacks', async () => {
    const { importFeeds, readColumns } = await createCompany({ items: createItems(1) });
    await importFeeds({ 'items.partial': [{ code: 'I0', name: 'Renamed' }] });
    expect(await readColumns('items', 'name', 'base_price')).toEqual(['Renamed 10.00']);
  });
});

describe('stored values', () => {
  test('codes are text', async () => {
    const { readColumns } = await createCompany({ 'items.csv': 'code,name\n0042,Padded\n42,Plain\n' });
    expect(await readColumns('items', 'code')).toEqual(['0042', '42']);
  });

  test('a paid amount takes the sign of its receivable', async () => {
    const receivable = { customer_code: 'C1', doc_date: '2027-01-04', due_date: '2027-01-31' };
    const { readColumns } = await createCompany({
      receivables: [
        { ...receivable, doc_no: '1', amount: 100, paid: -40 },
        { ...receivable, doc_no: '2', amount: -25, paid: 10 },
      ],
    });
    expect(await readColumns('receivables', 'paid')).toEqual(['40.00', '-10.00']);
  });

  test.each(['25', '-25'])('a credit note of %s is stored negative', async (total) => {
    const { readColumns } = await createCompany({
      documents: [{ ...everyFeed.documents[0], type: 'Nota di credito', total }],
    });
    expect(await readColumns('documents', 'type', 'total')).toEqual(['credit_note -25.00']);
  });

  test('a technical sheet keeps its order when a partial file extends it', async () => {
    const { importFeeds, context, company } = await createCompany({
      'item_specs.csv': 'item_code,label,value\nA,Weight,1\nA,Colour,Red\n',
    });
    await importFeeds({ 'item_specs.partial.csv': 'item_code,label,value\nA,Brand,Acme\nA,Weight,2\n' });
    const { rows } = await context.db.$client.query(
      'select label from item_specs where company_id = $1 order by position',
      [company.id],
    );
    expect(rows.map((row) => row.label)).toEqual(['Weight', 'Colour', 'Brand']);
  });
});

describe('derived rows', () => {
  test('price lists and warehouses exist once a row names them', async () => {
    const { readColumns } = await createCompany({ customers: sampleFeeds.customers, stock: sampleFeeds.stock });
    expect(await readColumns('price_lists', 'code')).toEqual(['L1', 'L2']);
    expect(await readColumns('warehouses', 'code')).toEqual(['A', 'B']);
  });

  test('an item is in stock while its signed sum over warehouses is positive', async () => {
    const stock = parseRows(`
      item_code,warehouse_code,on_hand,backordered
      A,W1,10,4
      A,W2,0,0
      B,W1,1,0`);
    const { importFeeds, context, company } = await createCompany({ stock });
    await importFeeds({ stock: updateRows(stock, { warehouse_code: 'W2' }, { backordered: 8 }) });
    const { rows } = await context.db.$client.query('select item_code from items_in_stock where company_id = $1', [
      company.id,
    ]);
    expect(rows).toEqual([{ item_code: 'B' }]);
  });
});

describe('history', () => {
  const line = { date: '2027-01-04', customer_code: 'C0042', doc_no: '1', item_code: 'A', amount: 10 };

  test('two identical sales lines are two sales', async () => {
    const { readColumns } = await createCompany({ sales_lines: [line, line] });
    expect(await readColumns('sales_lines', 'amount')).toEqual(['10.00', '10.00']);
  });

  test('a file replaces only the days that it has rows for', async () => {
    const nextDay = { ...line, date: '2027-01-05', doc_no: '2' };
    const { importFeeds, readColumns } = await createCompany({ sales_lines: [line, nextDay, nextDay] });
    await importFeeds({ sales_lines: [{ ...nextDay, amount: 7 }] });
    expect(await readColumns('sales_lines', 'date', 'amount')).toEqual(['2027-01-04 10.00', '2027-01-05 7.00']);
  });

  test('partial sales lines replace their document, but not that number of another year', async () => {
    const { importFeeds, readColumns } = await createCompany({
      sales_lines: [{ ...line, date: '2026-01-04' }, line, line, { ...line, doc_no: '2' }],
    });
    await importFeeds({ 'sales_lines.partial': [{ ...line, item_code: 'B', amount: 5 }] });
    expect(await readColumns('sales_lines', 'date', 'doc_no', 'amount')).toEqual([
      '2026-01-04 1 10.00',
      '2027-01-04 1 5.00',
      '2027-01-04 2 10.00',
    ]);
  });

  test('partial sales lines without doc_no are refused', async () => {
    const { importFeeds } = await createCompany();
    const result = await importFeeds({ 'sales_lines.partial.csv': 'date,customer_code,amount\n2027-01-04,C1,10\n' });
    expect(result).toMatchObject({ status: 'refused', problems: [{ column: 'doc_no' }] });
  });

  test('a line without an agent stays credited to the agent at its first import', async () => {
    const { customers } = sampleFeeds;
    const { importFeeds, readColumns } = await createCompany({ customers, sales_lines: [line] });
    await importFeeds({
      customers: updateRows(customers, { code: 'C0042' }, { agent_code: 'A2' }),
      sales_lines: [
        { ...line, amount: 11 },
        { ...line, doc_no: '2', amount: 20 },
      ],
    });
    expect(await readColumns('sales_lines', 'amount', 'agent_code')).toEqual(['11.00 A1', '20.00 A2']);
  });

  test('a document with a corrected date replaces its earlier version', async () => {
    const [invoice] = everyFeed.documents;
    const { importFeeds, readColumns } = await createCompany({
      documents: [invoice, { ...invoice, date: '2026-01-04' }],
    });
    await importFeeds({ documents: [{ ...invoice, date: '2027-01-05' }] });
    expect(await readColumns('documents', 'date')).toEqual(['2026-01-04', '2027-01-05']);
  });
});

describe('a connector', () => {
  const importRecords = ({ context, company }, feed, mode, records) =>
    runImport(context, company, [createFeedPart({ feed, mode, source: 'connector', file: feed }, records)]);
  const line = { date: '2027-01-04', customer_code: 'C1', doc_no: '1', amount: '10' };

  test('withdraws only the rows of its own source', async () => {
    const tenant = await createCompany({ items: createItems(1) });
    await importRecords(tenant, 'items', 'full', [{ code: 'X', name: 'Own' }]);
    await importRecords(tenant, 'items', 'full', []);
    expect(await tenant.readColumns('items', 'code')).toEqual(['I0']);
  });

  test('deletes the rows that it names', async () => {
    const tenant = await createCompany();
    await importRecords(tenant, 'items', 'full', createItems(2));
    await importRecords(tenant, 'items', 'delete', [{ code: 'I0' }]);
    expect(await tenant.readColumns('items', 'code')).toEqual(['I1']);
  });

  test('in add-only mode skips a document that another source supplied', async () => {
    const tenant = await createCompany({ sales_lines: [line] });
    await importRecords(tenant, 'sales_lines', 'add-only', [
      { ...line, amount: '99' },
      { ...line, doc_no: '2', amount: '20.125' },
    ]);
    expect(await tenant.readColumns('sales_lines', 'doc_no', 'amount')).toEqual(['1 10.00', '2 20.13']);
  });

  test('gives way to a file that supplies the same document later', async () => {
    const tenant = await createCompany();
    await importRecords(tenant, 'sales_lines', 'add-only', [line]);
    await tenant.importFeeds({ sales_lines: [line] });
    expect(await tenant.readColumns('sales_lines', 'amount')).toEqual(['10.00']);
  });

  test('reports a problem without refusing the batch', async () => {
    const { context, company } = await createCompany();
    const problem = { file: 'invoice.xml', row: null, column: null, message: { en: 'Cut off.', it: 'Troncato.' } };
    const part = createFeedPart({ feed: 'items', mode: 'partial', source: 'connector', file: 'items' }, createItems(1));
    expect(await runImport(context, company, [{ kind: 'problem', problem }, part])).toMatchObject({
      status: 'published',
      added: 1,
      problems: [problem],
    });
  });
});
