import { randomUUID } from 'node:crypto';
import { orders } from '@aco/server/db/tables';
import { createApiKey } from '@aco/server/erp/connections/api-keys';
import { setExportChannel } from '@aco/server/erp/connections/export-channel';
import { matchOrder } from '@aco/server/orders/find-order';
import { describe, expect, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { createPng, useImportCompanies } from '../../support/import-fixtures';
import { createOfficeClient } from '../../support/office-client';
import { getRelativeDay, sampleFeeds } from '../../support/sample-feeds';
import { buildCatalog, buildDocument, buildDocuments, buildProduct } from './easyfatt-fixtures';

const createCompany = useImportCompanies();

const encodeCredentials = (password) => Buffer.from(`acme:${password}`).toString('base64');
const listValues = (xml, name) =>
  [...xml.matchAll(new RegExp(`<${name}>(.*)</${name}>`, 'g'))].map((match) => match[1]);

async function connectEasyfatt(feeds = {}) {
  const tenant = await createCompany(feeds);
  const { context, company, serverUrl } = tenant;
  const headers = { 'x-authorization': encodeCredentials(await createApiKey(context, company.id, 'Easyfatt')) };
  await setExportChannel(context.db, company.id, 'easyfatt');

  async function uploadFile(path, content, fileName = '') {
    const body = new FormData();
    body.set('file', new File([content], 'upload.tmp'));
    body.set('fileName', fileName);
    return (await fetch(`${serverUrl}/erp/easyfatt${path}`, { method: 'POST', headers, body })).text();
  }
  const downloadOrders = async (query = '') =>
    (await fetch(`${serverUrl}/erp/easyfatt?appver=2&${query}`, { headers })).text();
  return { ...tenant, uploadFile, downloadOrders };
}

async function connectWithAgent() {
  const { customers, items } = sampleFeeds;
  const tenant = await connectEasyfatt({ customers, items });
  const { context, company } = tenant;
  const agent = await createApiClient(await tenant.createUser('agent'));
  const postOrder = (orderChanges = {}) =>
    agent.postOrder({ unitPrice: '10.00', discount: '20+5', discountOverridden: true }, orderChanges);
  const getOrder = async (id) => (await context.db.select().from(orders).where(matchOrder(company.id, id)))[0];
  return { ...tenant, agent, postOrder, getOrder };
}

test('only the latest password from the office works', async () => {
  const { createUser, serverUrl } = await createCompany();
  const office = await createOfficeClient(await createUser('admin'));
  const createPassword = async () =>
    /value="(erp_[^"]+)/.exec(
      (await office.submitForm('/office/connections/easyfatt/password', { useForExport: 'on' })).html,
    )[1];
  const getStatus = async (password) =>
    (await fetch(`${serverUrl}/erp/easyfatt`, { headers: { authorization: `Basic ${encodeCredentials(password)}` } }))
      .status;
  const passwords = [await createPassword(), await createPassword()];

  expect(await Promise.all(passwords.map(getStatus))).toEqual([401, 200]);
});

describe('an upload', () => {
  const catalog = buildCatalog(buildProduct({ ImageFileName: 'Valvola (1).PNG' }));

  test('of a catalog is answered with OK and the addresses for pictures', async () => {
    const { uploadFile } = await connectEasyfatt();

    expect(await uploadFile('', catalog)).toMatch(
      /^OK\nImageSendURL=https:.*\/images\nImageSendFinishURL=https:.*\/finished\n$/,
    );
  });

  test('of a broken catalog is answered with the reason', async () => {
    const { uploadFile } = await connectEasyfatt();

    expect(await uploadFile('', catalog.slice(0, -30))).toBe(
      'Il catalogo è stato rifiutato. L’XML è vuoto o troncato.',
    );
  });

  test('of a picture reaches the product that names it', async () => {
    const { uploadFile, context, company } = await connectEasyfatt();
    await uploadFile('', catalog);

    expect(await uploadFile('/images', await createPng(8, 8), 'valvola (1).png')).toBe('OK');
    const { rows } = await context.db.$client.query('select item_code from item_images where company_id = $1', [
      company.id,
    ]);
    expect(rows).toEqual([{ item_code: 'VT-120' }]);
  });
});

describe('a download', () => {
  test('has the order with its customer, prices and text', async () => {
    const { postOrder, downloadOrders } = await connectWithAgent();
    await postOrder({ notes: '<b> & "x"' });
    const xml = await downloadOrders();

    const names = ['CustomerCode', 'CustomerVatCode', 'CustomerCountry', 'DocumentType', 'Price', 'Discounts', 'Total'];
    expect(names.flatMap((name) => listValues(xml, name))).toEqual([
      'C0042',
      '12345670017',
      'Italia',
      'C',
      '10.00',
      '20+5%',
      '27.82',
      '22.80',
    ]);
    expect(xml).toContain('&lt;b&gt; &amp; &quot;x&quot;');
  });

  test('repeats earlier orders under the same numbers', async () => {
    const { postOrder, downloadOrders } = await connectWithAgent();
    const first = await postOrder();
    await Promise.all([downloadOrders(), downloadOrders()]);
    const second = await postOrder();
    const xml = await downloadOrders('firstnum=1&lastnum=');

    expect([listValues(xml, 'Number'), listValues(xml, 'CustomField4')]).toEqual([
      ['1', '2'],
      [first.id, second.id],
    ]);
  });

  test('keeps to the requested numbers', async () => {
    const { postOrder, downloadOrders } = await connectWithAgent();
    await Promise.all([postOrder(), postOrder(), postOrder()]);
    await downloadOrders();

    expect(listValues(await downloadOrders('firstnum=2&lastnum=2'), 'Number')).toEqual(['2']);
  });

  test('ends take-back without accepting the order', async () => {
    const { postOrder, downloadOrders, getOrder } = await connectWithAgent();
    const { id } = await postOrder();
    await downloadOrders();

    expect(await getOrder(id)).toMatchObject({ status: 'sent', exported: true, exportState: 'done' });
  });

  test('of an earlier period leaves an order waiting', async () => {
    const { postOrder, downloadOrders, getOrder } = await connectWithAgent();
    const { id } = await postOrder();
    await downloadOrders('firstdate=2020-01-01&lastdate=2020-12-31');

    expect((await getOrder(id)).exported).toBe(false);
  });

  test('includes an order from before the period that was never downloaded', async () => {
    const { postOrder, downloadOrders } = await connectWithAgent();
    await postOrder({ date: getRelativeDay(-9) });

    expect(listValues(await downloadOrders(`firstdate=${getRelativeDay(-1)}`), 'Date')).toEqual([getRelativeDay(-9)]);
  });

  test('leaves out a held order', async () => {
    const { agent, downloadOrders } = await connectWithAgent();
    await agent.postOrder({ itemCode: 'WITHDRAWN' });

    expect(await downloadOrders()).toContain('<Documents>\n  </Documents>');
  });

  test('is refused while orders go another way', async () => {
    const { context, company, downloadOrders } = await connectEasyfatt();
    await setExportChannel(context.db, company.id, 'http');

    expect(await downloadOrders()).toContain('un’altra strada');
  });

  test('accepts nothing when it is imported again', async () => {
    const { postOrder, downloadOrders, importFeeds, getOrder } = await connectWithAgent();
    const { id } = await postOrder();
    await importFeeds({ 'orders.DefXml': await downloadOrders() });

    expect((await getOrder(id)).status).toBe('sent');
  });
});

test('a new customer goes with its order, and Easyfatt’s export answers both', async () => {
  const { agent, postOrder, downloadOrders, importFeeds, getOrder } = await connectWithAgent();
  const address = { address: 'Via Po 1', city: 'Torino', postcode: '10121', province: 'TO', country: 'IT' };
  const customer = {
    id: randomUUID(),
    name: 'Neri',
    vatNumber: 'IT00743110157',
    ...address,
    email: '',
    phone: '',
    priceList: '',
  };
  expect((await agent.post('/customers', customer)).status).toBe(200);
  const { id } = await postOrder({ customerCode: '', newCustomerId: customer.id });

  const xml = await downloadOrders();
  expect([listValues(xml, 'CustomerCode'), listValues(xml, 'CustomerVatCode')]).toEqual([[], ['00743110157']]);

  await importFeeds({
    'a.DefXml': buildDocuments(buildDocument({ DocumentType: 'C', CustomerVatCode: '00743110157', CustomField4: id })),
  });
  expect(await getOrder(id)).toMatchObject({ status: 'accepted', erpNumber: '12/A', customerCode: '0007' });
});
