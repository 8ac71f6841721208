import { describe, expect, test } from 'vitest';
import { createZip, useImportCompanies } from '../../support/import-fixtures';
import { buildBody, buildInvoice, buildLine, buildParty, wrapInEnvelope } from './invoice-fixtures';

const createCompany = useImportCompanies();

const customer = { code: 'C0042', name: 'Rossi (ERP)', vat_number: '12345670017', agent_code: 'A1' };
const erpDocument = { type: 'invoice', number: '12', date: '2027-01-05', customer_code: 'C0042', total: '30.00' };
const erpLine = { date: '2027-01-05', customer_code: 'C0042', doc_no: '12', amount: '25.00' };
const invoiceFiles = { 'a.xml': buildInvoice() };
const buildInvoiceFor = (party, Numero = '12') =>
  buildInvoice(buildBody({ Numero }), { CessionarioCommittente: party });

test('an invoice gives a document, its sales lines and its customer, and no receivable', async () => {
  const { readColumns, readRows } = await createCompany(invoiceFiles);

  expect(await readColumns('documents', 'type', 'number', 'customer_code', 'total')).toEqual([
    'invoice 12 IT12345670017 27.82',
  ]);
  expect(await readColumns('sales_lines', 'item_code', 'qty', 'unit_price', 'discount', 'amount')).toEqual([
    'VT-120 3 8.00 5 22.80',
  ]);
  expect(await readColumns('customers', 'name', 'address', 'postcode')).toEqual(['Rossi Srl Via Verdi 7 00184']);
  expect(await readRows('receivables')).toEqual([]);
});

test('importing twice changes nothing', async () => {
  const { importFeeds } = await createCompany(invoiceFiles);

  expect(await importFeeds(invoiceFiles)).toMatchObject({
    status: 'published',
    added: 0,
    changed: 0,
    removed: 0,
    problems: [],
  });
});

test('an invoice that a ZIP has both plain and signed counts once', async () => {
  const zip = createZip({ '2027/a.XML': buildInvoice(), '2027/a.xml.p7m': wrapInEnvelope(buildInvoice(), 1000) });
  const { readColumns } = await createCompany({ 'invoices.zip': zip });

  expect(await readColumns('sales_lines', 'amount')).toEqual(['22.80']);
});

test('a large lot gives one document for each body', async () => {
  const bodies = Array.from({ length: 150 }, (_, index) => buildBody({ Numero: index + 1 }));
  const { readRows } = await createCompany({ 'lot.xml': buildInvoice(bodies) });

  expect(await readRows('documents')).toHaveLength(150);
});

test('bad files are named with the reason, and the others load', async () => {
  const { importFeeds, readColumns } = await createCompany();
  const { problems } = await importFeeds({
    ...invoiceFiles,
    'cut.xml': buildInvoice(buildBody({ Numero: '13' })).slice(0, -10),
    'dtd.xml': buildInvoice().replace('\n', '<!DOCTYPE x>'),
    'supplier.xml': buildInvoice(buildBody(), { CedentePrestatore: buildParty('11111111115') }),
    'other.xml': '<rss/>',
    'signed.xml.p7m': 'not signed',
    'purchase.xml': buildInvoice(buildBody({ TipoDocumento: 'TD18' })),
  });

  expect(Object.fromEntries(problems.map(({ file, message }) => [file, message.en]))).toEqual({
    'cut.xml': expect.stringContaining('cut off'),
    'dtd.xml': expect.stringContaining('DTD'),
    'supplier.xml': expect.stringContaining('supplier’s invoice'),
    'other.xml': expect.stringContaining('“rss”'),
    'signed.xml.p7m': expect.stringContaining('signed file'),
    'purchase.xml': expect.stringContaining('not a sale'),
  });
  expect(await readColumns('documents', 'number')).toEqual(['12']);
});

test('a different invoice with a stored number is reported, and adds nothing', async () => {
  const { importFeeds } = await createCompany(invoiceFiles);

  expect(await importFeeds({ 'b.xml': buildInvoice(buildBody({ Data: '2027-03-01' })) })).toMatchObject({
    added: 0,
    problems: [{ file: 'b.xml' }],
  });
});

test.each([
  ['of another year', { Data: '2026-01-05' }, ['22.80', '22.80']],
  ['that is a credit note', { TipoDocumento: 'TD04' }, ['-22.80', '22.80']],
  ['of another series', { Numero: '12/B' }, ['22.80', '22.80']],
])('a document %s may repeat a number', async (_name, general, expectedAmounts) => {
  const { importFeeds, readColumns } = await createCompany(invoiceFiles);
  await importFeeds({ 'b.xml': buildInvoice(buildBody(general)) });

  expect(await readColumns('sales_lines', 'amount')).toEqual(expectedAmounts);
});

test('a line finds its item by barcode', async () => {
  const { importFeeds, readColumns } = await createCompany({ items: [{ code: 'I1', name: 'Item', barcode: '8001' }] });
  const DettaglioLinee = buildLine({ CodiceArticolo: { CodiceTipo: 'EAN', CodiceValore: '8001' } });
  await importFeeds({ 'a.xml': buildInvoice(buildBody({}, { DettaglioLinee })) });

  expect(await readColumns('sales_lines', 'item_code')).toEqual(['I1']);
});

test('members of a VAT group stay separate customers', async () => {
  const { readColumns } = await createCompany({
    'a.xml': buildInvoiceFor(buildParty('12345670017', 'First', '11111111115'), '1'),
    'b.xml': buildInvoiceFor(buildParty('12345670017', 'Second', '22222222220'), '2'),
  });

  expect((await readColumns('customers', 'name')).sort()).toEqual(['First', 'Second']);
});

describe.each([
  ['before', (erpFeeds, files) => [erpFeeds, files]],
  ['after', (erpFeeds, files) => [files, erpFeeds]],
  ['with', (erpFeeds, files) => [{ ...erpFeeds, ...files }]],
])('when the ERP’s files arrive %s the invoice', (_name, listBatches) => {
  async function importBoth(erpFeeds, files = invoiceFiles) {
    const tenant = await createCompany();
    for (const batch of listBatches({ customers: [customer], ...erpFeeds }, files)) await tenant.importFeeds(batch);
    return tenant;
  }

  test('the history belongs to the ERP’s customer and its agent', async () => {
    const { readColumns } = await importBoth({});

    expect(await readColumns('customers', 'code', 'name')).toEqual(['C0042 Rossi (ERP)']);
    expect(await readColumns('documents', 'customer_code')).toEqual(['C0042']);
    expect(await readColumns('sales_lines', 'customer_code', 'agent_code')).toEqual(['C0042 A1']);
  });

  test('a customer without a VAT number is matched by tax code', async () => {
    const customers = [{ code: 'P1', name: 'Mario', tax_code: 'rssmra80a01h501u' }];
    const files = { 'a.xml': buildInvoiceFor(buildParty(undefined, 'Mario', 'RSSMRA80A01H501U')) };
    const { readColumns } = await importBoth({ customers }, files);

    expect(await readColumns('documents', 'customer_code')).toEqual(['P1']);
  });

  test('the ERP’s document stands, and the invoice adds the lines that it lacks', async () => {
    const { readColumns } = await importBoth({ documents: [erpDocument] });

    expect(await readColumns('documents', 'total')).toEqual(['30.00']);
    expect(await readColumns('sales_lines', 'amount')).toEqual(['22.80']);
  });

  test.each(['12', 'FT/2027/0012', ''])('a sale that the ERP numbers %j counts once', async (doc_no) => {
    const { readColumns } = await importBoth({ sales_lines: [{ ...erpLine, doc_no }] });

    expect(await readColumns('sales_lines', 'amount')).toEqual(['25.00']);
  });

  test('the ERP’s credit note with the same number leaves the invoice’s sale', async () => {
    const { readColumns } = await importBoth({ sales_lines: [{ ...erpLine, date: '2027-03-01', amount: '-5.00' }] });

    expect(await readColumns('sales_lines', 'amount')).toEqual(['22.80', '-5.00']);
  });
});
