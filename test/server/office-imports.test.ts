import { listMappings } from '@aco/server/erp/sheets/saved-mappings';
import { expect, test } from 'vitest';
import { createItems, createPng, createZip, useImportCompanies } from '../support/import-fixtures';
import { createOfficeClient } from '../support/office-client';

const createCompany = useImportCompanies();

const itemFile = new File(['Sigla;Nome\nA;Ancora\n'], 'export.csv');
const itemMapping = {
  action: 'save',
  shownSource: 'utf-8:',
  'feed.0': 'items',
  'shownFeed.0': 'items',
  'column.0.code': '+Sigla',
  'column.0.name': '+Nome',
  'value.0.unit': 'kg',
};

async function openOffice(feeds = {}) {
  const tenant = await createCompany(feeds);
  const office = await createOfficeClient(await tenant.createUser('admin'));
  const waitForJob = async (page) =>
    page.path.includes('/jobs/') ? waitForJob(await office.getPage(page.path)) : page;
  return {
    ...tenant,
    getPage: office.getPage,
    uploadFile: (file) => office.uploadFile('/office/imports/uploads', file).then(waitForJob),
    submitForm: (path, fields?) => office.submitForm(path, fields).then(waitForJob),
  };
}

async function previewItemFile(office) {
  const mappingPage = await office.uploadFile(itemFile);
  return office.submitForm(mappingPage.path, itemMapping);
}

test('a preview stores neither rows nor the mapping', async () => {
  const office = await openOffice();
  expect((await previewItemFile(office)).html).toContain('Ancora');
  expect(await office.readRows('items')).toEqual([]);
  expect(await listMappings(office.context.db, office.company.id)).toEqual([]);
});

test('an Italian preview has a decimal comma and Italian flags', async () => {
  const office = await openOffice();
  await office.submitForm('/office/language', { language: 'it', next: '/office' });
  const { html } = await office.uploadFile(new File(['code,name,base_price\nA.1,yes,0.125\n'], 'items.csv'));
  const cells = [...html.matchAll(/<td[^>]*><div>([^<]*)</g)].map(([, text]) => text);
  expect(cells.slice(-4)).toEqual(['A.1', 'yes', '0,125', 'sì']);
});

test('a published mapping applies to later imports of that file name', async () => {
  const office = await openOffice();
  await office.submitForm(`${(await previewItemFile(office)).path}/publish`);
  await office.importFeeds({ 'export.csv': 'Nome;Sigla\nBullone;B\n' });
  expect(await office.readColumns('items', 'code', 'name', 'unit')).toEqual(['B Bullone kg']);
});

test('deleting a mapping can withdraw the rows of its file, and no others', async () => {
  const office = await openOffice({ items: createItems(1) });
  await office.submitForm(`${(await previewItemFile(office)).path}/publish`);
  await office.submitForm('/office/imports/mappings/delete', { key: 'export', withdrawRows: 'on' });
  expect(await office.readColumns('items', 'code')).toEqual(['I0']);
});

test('a ZIP of standard files and pictures needs no mapping', async () => {
  const office = await openOffice();
  const zip = createZip({ 'items.csv': 'code,name\nA,Anchor\n', 'images/A.png': await createPng(8, 8) });
  const preview = await office.uploadFile(new File([zip], 'export.zip'));
  expect((await office.submitForm(`${preview.path}/publish`)).html).toContain('Item pictures');
  expect(await office.readColumns('items', 'code')).toEqual(['A']);
});

test('another company’s admin cannot publish an upload', async () => {
  const office = await openOffice();
  await (await openOffice()).submitForm(`${(await previewItemFile(office)).path}/publish`);
  expect(await office.readRows('items')).toEqual([]);
});

test('a discarded batch can no longer be published', async () => {
  const office = await openOffice({ items: createItems(30) });
  const { runId } = await office.importFeeds({ items: createItems(1) });
  await office.submitForm(`/office/imports/runs/${runId}/discard`);
  await office.submitForm(`/office/imports/runs/${runId}/publish`);
  expect(await office.readRows('items')).toHaveLength(30);
});

test('a filled-in template imports as it is', async () => {
  const office = await openOffice();
  const { html: template } = await office.getPage('/office/imports/templates/warehouses');
  expect(await office.importFeeds({ 'warehouses.csv': `${template}W,Main\r\n` })).toMatchObject({
    added: 1,
    problems: [],
  });
});
