import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@aco/server/durations';
import { deleteUnusedMedia } from '@aco/server/media/delete-unused-media';
import { hashContent } from '@aco/server/media/media-store';
import { storeImage } from '@aco/server/media/store-image';
import { expect, test } from 'vitest';
import { createPng, useImportCompanies } from '../support/import-fixtures';

const createCompany = useImportCompanies();

const invoice = { type: 'invoice', number: '1', date: '2027-01-05', customer_code: 'C1', total: '1', pdf: '1.pdf' };

const runCleanup = ({ context, company }, daysFromNow: number) =>
  deleteUnusedMedia({ ...context, now: () => new Date(Date.now() + daysFromNow * DAY_MS) }, company);

function listRemainingHashes({ context, company }) {
  const entries = readdirSync(join(context.dataDir, company.code, 'media'), { recursive: true, withFileTypes: true });
  return [...new Set(entries.filter((entry) => entry.isFile()).map((entry) => entry.name))];
}

test.each(['images/I1.png', 'attachments/I1/sheet.png', 'documents/2027/1.pdf'])(
  'only the current %s remains',
  async (name) => {
    const documents = [{ ...invoice, pdf: 'documents\\2027\\1.pdf' }];
    const currentContent = await createPng(9, 9);
    const tenant = await createCompany({ documents, [name]: await createPng(8, 8) });
    await tenant.importFeeds({ [name]: currentContent });
    await runCleanup(tenant, 0);
    await runCleanup(tenant, 15);

    expect(listRemainingHashes(tenant)).toEqual([await hashContent(currentContent)]);
  },
);

test.each([
  [13, 1],
  [15, 0],
])('after %i days, %i PDF that no document names remains', async (dayCount, expectedCount) => {
  const tenant = await createCompany({ 'documents/1.pdf': '%PDF-1.4' });
  await runCleanup(tenant, 0);
  await runCleanup(tenant, dayCount);

  expect(listRemainingHashes(tenant)).toHaveLength(expectedCount);
});

test('an old PDF remains on the day that its document stops naming it', async () => {
  const tenant = await createCompany({ documents: [invoice], 'documents/1.pdf': '%PDF-1.4' });
  await runCleanup(tenant, 99);
  await tenant.importFeeds({ documents: [{ ...invoice, pdf: '' }] });
  await runCleanup(tenant, 100);

  expect(listRemainingHashes(tenant)).toHaveLength(1);
});

test('a reference restarts the retention period', async () => {
  const tenant = await createCompany({ 'documents/1.pdf': '%PDF-1.4' });
  await runCleanup(tenant, 0);
  await tenant.importFeeds({ documents: [invoice] });
  await runCleanup(tenant, 1);
  await tenant.importFeeds({ documents: [{ ...invoice, pdf: '' }] });
  await runCleanup(tenant, 15);

  expect(listRemainingHashes(tenant)).toHaveLength(1);
});

test('the logo remains', async () => {
  const tenant = await createCompany();
  const logo = await createPng(8, 8);
  const hash = await hashContent(logo);
  await storeImage(tenant.context, tenant.company, logo);
  await tenant.context.db.$client.query('update companies set logo_hash = $1 where id = $2', [hash, tenant.company.id]);
  await runCleanup(tenant, 0);
  await runCleanup(tenant, 15);

  expect(listRemainingHashes(tenant)).toEqual([hash]);
});
