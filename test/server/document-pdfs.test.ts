import { buildDocumentPdfPath, COURTESY_COPY_KEYWORD } from '@aco/domain/protocol/documents';
import { expect, test } from 'vitest';
import type { Feeds } from '../support/feed-files';
import { useImportCompanies } from '../support/import-fixtures';
import { buildBody, buildInvoice } from './xml/invoice-fixtures';

const createCompany = useImportCompanies();

const invoice = { type: 'invoice' as const, number: '1', total: '1', pdf: 'FT1.pdf' };
const invoiceOfA = { ...invoice, date: '2026-01-05', customer_code: 'A' };
const invoiceOfB = { ...invoice, date: '2027-01-05', customer_code: 'B' };
const fileOfA = { 'documents/FT1.pdf': '%PDF of A' };
const fileOfB = { 'documents/FT1.pdf': '%PDF of B' };
const batchOfA = { documents: [invoiceOfA], ...fileOfA };

/** Imports `batches` in order, and returns the content served for `document`, or 'courtesy copy'. */
async function downloadAfterImports(document: typeof invoiceOfA, batches: Feeds[]) {
  const { server, createUser, importFeeds } = await createCompany();
  for (const batch of batches) await importFeeds(batch);
  const { email, password } = await createUser('manager');
  const { accessToken } = (await server.inject().post('/auth/login').body({ email, password })).json();
  const { type, number, date, customer_code: customerCode } = document;
  const { body } = await server.inject({
    url: buildDocumentPdfPath({ type, number, date, customerCode }),
    headers: { authorization: `Bearer ${accessToken}` },
  });
  return body.includes(COURTESY_COPY_KEYWORD) ? 'courtesy copy' : body;
}

test.each([
  ['row and file arrive together', [{ documents: [invoiceOfB], ...fileOfB }]],
  ['file arrives before its row', [fileOfB]],
  ['file arrives with an unchanged export', [{ documents: [invoiceOfA], ...fileOfB }]],
  ['row follows its file', [fileOfB, { documents: [invoiceOfB] }]],
  ['row spells the name as a path', [{ documents: [{ ...invoiceOfB, pdf: 'documents\\FT1.pdf' }], ...fileOfB }]],
])("A does not get B's PDF of the same name when B's %s", async (_description, batches) => {
  expect(await downloadAfterImports(invoiceOfA, [batchOfA, ...batches])).toBe('courtesy copy');
});

test.each([
  ["B's row arrives before its file", [invoiceOfB]],
  ["A's row no longer names it", [{ ...invoiceOfA, pdf: '' }, invoiceOfB]],
])("B does not get A's PDF of the same name when %s", async (_description, documents) => {
  expect(await downloadAfterImports(invoiceOfB, [batchOfA, { documents }])).toBe('courtesy copy');
});

test('a PDF that arrives after the rows of two customers is not served', async () => {
  const batches = [{ documents: [invoiceOfA, invoiceOfB] }, fileOfB];

  expect(await downloadAfterImports(invoiceOfA, batches)).toBe('courtesy copy');
});

test('documents of one customer can share a PDF', async () => {
  const documents = [invoiceOfA, { ...invoiceOfA, type: 'delivery_note' }];

  expect(await downloadAfterImports(invoiceOfA, [{ documents, ...fileOfA }])).toBe('%PDF of A');
});

test('a replaced PDF is served once the documents change', async () => {
  const batches = [batchOfA, { 'documents/FT1.pdf': '%PDF corrected' }, { documents: [{ ...invoiceOfA, total: '2' }] }];

  expect(await downloadAfterImports(invoiceOfA, batches)).toBe('%PDF corrected');
});

test("an e-invoice's embedded PDF is served after its provisional customer gets a code", async () => {
  const Allegati = [{ Attachment: Buffer.from('%PDF-1.4 embedded').toString('base64') }];
  const batches = [
    { 'a.xml': buildInvoice(buildBody({}, {}, { Allegati })) },
    { customers: [{ code: 'B', name: 'Rossi Srl', vat_number: '12345670017' }] },
    batchOfA,
  ];

  expect(await downloadAfterImports({ ...invoiceOfB, number: '12' }, batches)).toBe('%PDF-1.4 embedded');
});
