import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { documents } from '@aco/server/db/tables';
import { saveSettings } from '@aco/server/erp/easyfatt/settings';
import { getErpDirectory } from '@aco/server/erp/erp-directories';
import { confirmHeldBatch, importBatch, redactBatchDirectory } from '@aco/server/erp/import/import-batch';
import { runErpExchange } from '@aco/server/erp/run-erp-exchange';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { writeFeedFiles } from '../../support/feed-files';
import { createZip, listProblemLocations, useImportCompanies } from '../../support/import-fixtures';
import { createOfficeClient } from '../../support/office-client';
import {
  buildCatalog,
  buildCatalogUpdate,
  buildDocument,
  buildDocuments,
  buildProduct,
  buildRow,
  SUPPLIER_DATA,
} from './easyfatt-fixtures';

const createCompany = useImportCompanies();

const catalog = buildCatalog(buildProduct(), buildProduct({ Code: 'TE-100', NetPrice2: undefined }));
const largeCatalog = buildCatalog(...Array.from({ length: 30 }, (_, index) => buildProduct({ Code: `I${index}` })));
const noChanges = { status: 'published', added: 0, changed: 0, removed: 0 };

describe('a catalog', () => {
  test('gives items, price lists and stock', async () => {
    const { readColumns } = await createCompany({ 'a.xml': buildCatalog(buildProduct({ OrderedQty: '5' })) });

    expect(await readColumns('items', 'code', 'base_price', 'vat_rate')).toEqual(['VT-120 10.00 22']);
    expect(await readColumns('price_list_rows', 'price_list', 'price')).toEqual(['Listino 1 10.00', 'Listino 2 9.125']);
    expect(await readColumns('stock', 'on_hand', 'backordered', 'incoming')).toEqual(['6 0 5']);
  });

  test('takes the names of its price lists from the settings', async () => {
    const { context, company, importFeeds, readColumns } = await createCompany();
    await saveSettings(context.db, company.id, { priceListNames: ['Privati', 'Rivenditori'] });
    await importFeeds({ 'a.xml': catalog });

    expect(await readColumns('price_lists', 'code')).toEqual(['Privati', 'Rivenditori']);
  });

  test.each([
    ['a full one lacks', buildCatalog(buildProduct({ NetPrice2: undefined }))],
    ['an incremental one removes', buildCatalogUpdate(buildProduct({ NetPrice2: undefined }), ['TE-100'])],
  ])('withdraws the products and prices that %s', async (_name, update) => {
    const { importFeeds, readColumns } = await createCompany({ 'a.xml': catalog });
    await importFeeds({ 'a.xml': update });

    expect(await readColumns('items', 'code')).toEqual(['VT-120']);
    expect(await readColumns('price_list_rows', 'item_code', 'price_list')).toEqual(['VT-120 Listino 1']);
  });

  test('changes nothing when an incremental one repeats a product', async () => {
    const { importFeeds } = await createCompany({ 'a.xml': catalog });

    expect(await importFeeds({ 'a.xml': buildCatalogUpdate(buildProduct()) })).toMatchObject(noChanges);
  });

  test('keeps the stored price in place of a bad one', async () => {
    const { importFeeds } = await createCompany({ 'a.xml': catalog });
    const result = await importFeeds({ 'a.xml': buildCatalogUpdate(buildProduct({ NetPrice2: 'n/d' })) });

    expect(result).toMatchObject(noChanges);
    expect(listProblemLocations(result)).toEqual([['a.xml', 1, 'price']]);
  });

  test.each([
    ['cut off', catalog.slice(0, -30)],
    ['incremental without saying so', buildCatalogUpdate(buildProduct()).replace(' Mode="incremental"', '')],
  ])('is refused when it is %s', async (_name, content) => {
    const { importFeeds } = await createCompany();

    expect((await importFeeds({ 'a.xml': content })).status).toBe('refused');
  });
});

describe('suppliers and purchase costs', () => {
  function expectRedacted(directory) {
    const files = readdirSync(directory, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
    const keptText = files.map((file) => readFileSync(join(file.parentPath, file.name), 'utf8')).join();
    expect(keptText).toContain('Valvola a sfera');
    expect(keptText).not.toMatch(SUPPLIER_DATA);
  }

  test.each([
    ['catalog.xml', catalog],
    ['cut.xml', catalog.slice(0, -30)],
    ['export.zip', createZip({ 'export/catalog.xml': catalog })],
    [
      'purchases.DefXml',
      buildDocuments(buildDocument(), buildDocument({ DocumentType: 'H', CustomerName: 'Fornitore Riservato' })),
    ],
  ])('are removed from %s in the ERP directory', async (fileName, content) => {
    const { context, company } = await createCompany();
    writeFeedFiles(getErpDirectory(context, company, 'in'), { [fileName]: content });
    await runErpExchange(context, company, { settleMs: 1 });

    expectRedacted(getErpDirectory(context, company, 'done'));
  });

  test('are removed from a held batch, which can still be confirmed', async () => {
    const { context, company, importFeeds, readColumns } = await createCompany({ 'a.xml': largeCatalog });
    const { runId } = await importFeeds({ 'a.xml': catalog });
    expectRedacted(getErpDirectory(context, company, 'held'));
    await confirmHeldBatch(context, company, runId);

    expect(await readColumns('items', 'code', 'vat_rate')).toEqual(['TE-100 22', 'VT-120 22']);
  });

  test('are removed from an upload that awaits publishing', async () => {
    const { context, company, createUser } = await createCompany();
    const office = await createOfficeClient(await createUser('admin'));
    await office.uploadFile('/office/imports/uploads', new File([catalog], 'catalog.xml'));

    expectRedacted(getErpDirectory(context, company, 'tmp'));
  });

  test('are in no feed', async () => {
    const { dumpText } = await createCompany({ 'a.xml': catalog });

    for (const feed of ['items', 'item_specs', 'price_list_rows', 'stock'] as const) {
      expect(await dumpText(feed)).not.toMatch(SUPPLIER_DATA);
    }
  });
});

describe('a documents file', () => {
  const buildFiles = (...fieldSets) => ({ 'a.DefXml': buildDocuments(...fieldSets.map(buildDocument)) });
  const buildPayments = (Date, Paid = 'false') => ({ Payments: { Payment: { Date, Amount: '92.23', Paid } } });

  test('counts invoices and credit notes as sales, but not delivery notes', async () => {
    const { readColumns } = await createCompany(
      buildFiles({}, { DocumentType: 'D' }, { DocumentType: 'N', Number: '13' }),
    );

    expect(await readColumns('documents', 'type', 'total')).toEqual([
      'credit_note -92.23',
      'delivery_note 92.23',
      'invoice 92.23',
    ]);
    expect(await readColumns('sales_lines', 'doc_no', 'discount', 'amount')).toEqual([
      '13/A 20+5.5 -75.60',
      '12/A 20+5.5 75.60',
    ]);
  });

  test('keeps the sale of an invoice whose number a later credit note repeats', async () => {
    const { importFeeds, readColumns } = await createCompany(buildFiles({}));
    await importFeeds(buildFiles({ DocumentType: 'N', Date: '2027-03-01' }));

    expect(await readColumns('sales_lines', 'amount')).toEqual(['75.60', '-75.60']);
  });

  test('in a ZIP keeps its modification date when it is redacted', async () => {
    const { context, company, readColumns } = await createCompany();
    const buildFile = (Total) => buildDocuments(buildDocument({ Total }));
    const zip = createZip(
      { 'a.DefXml': buildFile('2'), 'b.DefXml': buildFile('1') },
      { modifiedDays: { 'a.DefXml': '2027-01-06', 'b.DefXml': '2027-01-05' } },
    );
    const directory = getErpDirectory(context, company, 'in');
    writeFeedFiles(directory, { 'export.zip': zip });
    await redactBatchDirectory(directory);
    await importBatch(context, company, [directory]);

    expect(await readColumns('documents', 'total')).toEqual(['2.00']);
  });

  test('adds the customer of an order', async () => {
    const { readColumns } = await createCompany(buildFiles({ DocumentType: 'C' }));

    expect(await readColumns('customers', 'code', 'name', 'country')).toEqual(['0007 Neri & Figli IT']);
  });

  test('replaces the instalments of an invoice', async () => {
    const { importFeeds, readColumns } = await createCompany(buildFiles(buildPayments('2027-02-28')));
    await importFeeds(buildFiles(buildPayments('2027-03-03', 'true')));

    expect(await readColumns('receivables', 'due_date', 'amount', 'paid')).toEqual(['2027-03-03 92.23 92.23']);
  });

  test('gives the commission of the agent that it names', async () => {
    const { importFeeds, readColumns } = await createCompany({ agents: [{ code: 'A1', name: 'Anna Ferri' }] });
    await importFeeds(buildFiles({ SalesAgent: 'ANNA FERRI', Rows: { Row: buildRow({ CommissionPerc: '5' }) } }));

    expect(await readColumns('commissions', 'agent_code', 'base', 'amount')).toEqual(['A1 75.60 3.78']);
  });

  describe.each([
    ['date', { Date: '2027-01-07' }, '2027-01-07 0007'],
    ['customer', { CustomerCode: '0008' }, '2027-01-05 0008'],
    ['date and customer', { Date: '2027-01-07', CustomerCode: '0008' }, '2027-01-07 0008'],
  ])('that corrects the %s of an invoice', (_name, correction, expectedRow) => {
    let tenant: Awaited<ReturnType<typeof createCompany>>;
    beforeAll(async () => {
      const commissionFields = { SalesAgent: 'A1', Rows: { Row: buildRow({ CommissionPerc: '5' }) } };
      const invoice = { ...buildPayments('2027-02-28'), ...commissionFields };
      tenant = await createCompany({ agents: [{ code: 'A1', name: 'Anna Ferri' }] });
      await tenant.importFeeds(buildFiles(invoice));
      await tenant.importFeeds(buildFiles({ ...invoice, ...correction }));
    });

    test.each([
      ['receivables', 'doc_date'],
      ['commissions', 'doc_date'],
      ['sales_lines', 'date'],
    ] as const)('replaces its %s', async (feed, dayColumn) => {
      expect(await tenant.readColumns(feed, dayColumn, 'customer_code')).toEqual([expectedRow]);
    });
  });

  describe('without the PDF of a stored invoice', () => {
    const Pdf = btoa('%PDF-original');
    const storedName = expect.stringMatching(/^embedded\//);

    test.each([
      ['keeps it after a payment', buildPayments('2027-02-28', 'true'), storedName],
      ['drops it if the customer differs', { CustomerCode: '0008' }, ''],
      ['drops it if the total differs', { Total: '50' }, ''],
    ])('%s', async (_name, changes, expectedName) => {
      const { importFeeds, readColumns } = await createCompany(buildFiles({ Pdf }));
      await importFeeds(buildFiles(changes));

      expect(await readColumns('documents', 'pdf')).toEqual([expectedName]);
    });

    test('keeps one that only the details name, as after an e-invoice', async () => {
      const { context, company, importFeeds, readColumns } = await createCompany(buildFiles({ Pdf }));
      await context.db.update(documents).set({ pdf: '' }).where(eq(documents.companyId, company.id));
      await importFeeds(buildFiles({}));

      expect(await readColumns('documents', 'pdf')).toEqual([storedName]);
    });
  });

  test('changes nothing the second time', async () => {
    const files = buildFiles(buildPayments('2027-02-28'));
    const { importFeeds } = await createCompany(files);

    expect(await importFeeds(files)).toMatchObject(noChanges);
  });

  test('skips only a document with a bad value', async () => {
    const { importFeeds, readColumns } = await createCompany();
    const result = await importFeeds(buildFiles({}, { Number: '13', Date: 'ieri' }));

    expect(listProblemLocations(result)).toEqual([['a.DefXml', null, 'Date']]);
    expect(await readColumns('documents', 'number')).toEqual(['12/A']);
  });
});
