import { buildDocumentPdfPath } from '@aco/domain/protocol/documents';
import { expect, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { useImportCompanies } from '../../support/import-fixtures';
import { readPdfPages, readPdfText } from '../../support/read-pdf';
import { buildBody, buildInvoice, buildLine } from './invoice-fixtures';

const createCompany = useImportCompanies();

const customers = [{ code: 'C1', name: 'Caffè Łódź Ελλάδα', vat_number: '12345670017' }];
const documents = [{ type: 'invoice', number: '12', date: '2027-01-05', customer_code: 'C1', total: '27.82' }];

async function downloadPdf(...batches) {
  const { importFeeds, createUser, serverUrl } = await createCompany({ customers });
  for (const batch of batches) await importFeeds(batch);
  const { session } = await createApiClient(await createUser('manager', { language: 'en' }));
  const path = buildDocumentPdfPath({ type: 'invoice', number: '12', date: '2027-01-05', customerCode: 'C1' });
  const response = await fetch(serverUrl + path, { headers: { authorization: `Bearer ${session.accessToken}` } });
  return Buffer.from(await response.arrayBuffer());
}

test('the copy of an e-invoice prints its customer, lines, VAT and due date', async () => {
  const text = await readPdfText(await downloadPdf({ 'a.xml': buildInvoice() }));

  for (const expected of ['Caffè Łódź Ελλάδα', 'Valvola a sfera', 'VAT 22% €5.02', 'Total €27.82', '28 Feb 2027']) {
    expect(text).toContain(expected);
  }
});

test('every page is marked as a courtesy copy', async () => {
  const invoice = buildInvoice(buildBody({}, { DettaglioLinee: Array(30).fill(buildLine()) }));
  const pages = await readPdfPages(await downloadPdf({ 'a.xml': invoice }));

  expect(pages.map((page) => page.includes('Courtesy copy'))).toEqual([true, true]);
});

test('the copy of a document from a feed prints its own sales lines', async () => {
  const line = { date: '2027-01-05', customer_code: 'C1', doc_no: '12', item_code: 'I1', amount: '22.80' };
  const sales_lines = [line, { ...line, customer_code: 'C2' }, { ...line, date: '2026-01-05' }];

  expect(await readPdfText(await downloadPdf({ documents, sales_lines }))).toContain(
    'Total of the lines €22.80 VAT and other amounts €5.02',
  );
});

test('the details of an e-invoice are not printed for a document with another total', async () => {
  const pdf = await downloadPdf({ 'a.xml': buildInvoice() }, { documents: [{ ...documents[0], total: '99.00' }] });

  expect(await readPdfText(pdf)).not.toContain('Valvola a sfera');
});

test('an attached PDF is served, also after a feed has supplied the document without one', async () => {
  const Allegati = ['notes', '%PDF-1.4 original'].map((content) => ({
    Attachment: Buffer.from(content).toString('base64'),
  }));
  const pdf = await downloadPdf({ 'a.xml': buildInvoice(buildBody({}, {}, { Allegati })) }, { documents });

  expect(pdf.toString()).toBe('%PDF-1.4 original');
});
