import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFileSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createApiKey, listApiKeys, revokeApiKey } from '@aco/server/erp/connections/api-keys';
import { setExportChannel } from '@aco/server/erp/connections/export-channel';
import { getErpDirectory } from '@aco/server/erp/erp-directories';
import { listDirectoryFiles } from '@aco/server/erp/import/list-batch-files';
import { runErpExchange } from '@aco/server/erp/run-erp-exchange';
import { describe, expect, test } from 'vitest';
import { writeFeedFiles } from '../support/feed-files';
import { createItems, useImportCompanies } from '../support/import-fixtures';

const createCompany = useImportCompanies();

async function createCompanyWithOrder() {
  const tenant = await createCompany({ customers: [{ code: 'C1', name: 'Rossi' }], items: createItems(1) });
  const { email, password } = await tenant.createUser('manager');
  const { accessToken } = (await tenant.server.inject().post('/auth/login').body({ email, password })).json();
  const order = { id: randomUUID(), customerCode: 'C1', lines: [{ itemCode: 'I0', qty: '3', unitPrice: '10.00' }] };
  await tenant.server
    .inject()
    .post('/orders')
    .headers({ authorization: `Bearer ${accessToken}` })
    .body(order);
  return { ...tenant, orderId: order.id };
}

describe('a second acceptance of an order', () => {
  test('supplies the ERP number that the first lacked', async () => {
    const { erp, orderId, readColumns } = await createCompanyWithOrder();
    await erp.acceptOrder(orderId, '');
    await erp.acceptOrder(orderId, 'SO-2');
    expect(await readColumns('order_replies', 'erp_number')).toEqual(['SO-2']);
  });

  test('is reported if it has another ERP number', async () => {
    const { erp, orderId } = await createCompanyWithOrder();
    await erp.acceptOrder(orderId, 'SO-1');
    expect(await erp.acceptOrder(orderId, 'SO-2')).toMatchObject({ changed: 0, problems: [{ row: 2 }] });
  });
});

describe('the ERP directory', () => {
  const listFileNames = async (directory) =>
    (await listDirectoryFiles(directory)).map(({ name }) => name.split('/').at(-1));

  test('moves imported files from in to done', async () => {
    const { context, company } = await createCompany();
    writeFeedFiles(getErpDirectory(context, company, 'in'), { items: createItems(2) });
    expect(await runErpExchange(context, company, { settleMs: 0 })).toMatchObject([{ added: 2 }]);
    expect(await listFileNames(getErpDirectory(context, company, 'in'))).toEqual([]);
    expect(await listFileNames(getErpDirectory(context, company, 'done'))).toEqual(['items.csv']);
  });

  test('imports an export as one batch after a crash has moved only some of its files', async () => {
    const { context, company } = await createCompany();
    writeFeedFiles(join(getErpDirectory(context, company, 'collecting'), 'feeds'), { items: createItems(2) });
    writeFeedFiles(getErpDirectory(context, company, 'in'), { agents: [{ code: 'A1', name: 'Anna' }] });
    expect(await runErpExchange(context, company, { settleMs: 0 })).toMatchObject([{ added: 3 }]);
  });

  test('takes nothing while a file is still growing', async () => {
    const { context, company } = await createCompany();
    const inDirectory = getErpDirectory(context, company, 'in');
    writeFeedFiles(inDirectory, { items: createItems(2), agents: [{ code: 'A1', name: 'Anna' }] });
    // Timers fire in order of expiry, so this one fires during every longer wait.
    const writer = setInterval(() => appendFileSync(join(inDirectory, 'items.csv'), '\n'), 1);
    const results = await runErpExchange(context, company, { settleMs: 10 }).finally(() => clearInterval(writer));
    expect(results).toEqual([]);
  });

  test('finishes a batch that a crashed run had taken', async () => {
    const { context, company } = await createCompany();
    writeFeedFiles(join(getErpDirectory(context, company, 'processing'), 'interrupted'), { items: createItems(2) });
    expect(await runErpExchange(context, company)).toMatchObject([{ added: 2 }]);
  });

  test('gives up on a batch that has failed three times', async () => {
    const { context, company } = await createCompany();
    const batchDirectory = join(getErpDirectory(context, company, 'processing'), 'interrupted');
    writeFeedFiles(batchDirectory, { items: createItems(2), '.attempts': '...' });
    expect(await runErpExchange(context, company)).toMatchObject([{ status: 'refused' }]);
    expect(existsSync(batchDirectory)).toBe(false);
  });

  test('applies replies that arrive beside a broken export', async () => {
    const { context, company, orderId, readColumns } = await createCompanyWithOrder();
    const order_replies = [{ order_id: orderId, status: 'accepted', erp_number: 'SO-1' }];
    writeFeedFiles(getErpDirectory(context, company, 'in'), { 'items.csv': '', order_replies });
    await runErpExchange(context, company, { settleMs: 0 });
    expect(await readColumns('order_replies', 'status', 'erp_number')).toEqual(['accepted SO-1']);
  });

  test.each([
    ['directory', true],
    ['http', false],
  ])('with the export channel %s receives orders: %s', async (channel, expected) => {
    const { context, company, orderId } = await createCompanyWithOrder();
    await setExportChannel(context.db, company.id, channel);
    await runErpExchange(context, company);
    expect(existsSync(join(getErpDirectory(context, company, 'out'), 'orders', `${orderId}.json`))).toBe(expected);
  });
});

describe('an ERP over HTTP', () => {
  async function connectErp({ context, company, serverUrl }, channel = 'http') {
    const authorization = `Bearer ${await createApiKey(context, company.id, 'ERP')}`;
    await setExportChannel(context.db, company.id, channel);
    return async (path, body?) => {
      const isJson = body && !(body instanceof FormData);
      const response = await fetch(`${serverUrl}/erp/${path}`, {
        method: body ? 'POST' : 'GET',
        headers: { authorization, ...(isJson && { 'content-type': 'application/json' }) },
        body: isJson ? JSON.stringify(body) : body,
      });
      return { statusCode: response.status, ...(await response.json()) };
    };
  }

  function createUpload(fileName, content) {
    const form = new FormData();
    form.append('file', new Blob([content]), fileName);
    return form;
  }

  test.each([
    ['batches?partial=true', 'code,name\nX,New\n', 200, 'published'],
    ['batches', 'code,name\nX,New\n', 409, 'held'],
    ['batches', 'code\nX\n', 422, 'refused'],
  ])('posts to %s the file %j and gets %i %s', async (path, content, statusCode, status) => {
    const callErpApi = await connectErp(await createCompany({ items: createItems(30) }));
    expect(await callErpApi(path, createUpload('items.csv', content))).toMatchObject({ statusCode, status });
  });

  test('may send more batches at once than the server has database connections', async () => {
    const callErpApi = await connectErp(await createCompany());
    const requests = Array.from({ length: 20 }, () =>
      callErpApi('batches', createUpload('warehouses.csv', 'code\nW\n')),
    );
    expect((await Promise.all(requests)).map(({ status }) => status)).toEqual(Array(20).fill('published'));
  });

  test('cannot write outside the batch through a file name', async () => {
    const tenant = await createCompany();
    const callErpApi = await connectErp(tenant);
    expect(await callErpApi('batches', createUpload('../items.csv', 'code,name\nX,New\n'))).toMatchObject({ added: 1 });
    expect(await listDirectoryFiles(getErpDirectory(tenant.context, tenant.company, 'tmp'))).toEqual([]);
  });

  test('gets 400 for an upload that was cut off between two rows', async () => {
    const { context, company, serverUrl } = await createCompany();
    const authorization = `Bearer ${await createApiKey(context, company.id, 'ERP')}`;
    const response = await fetch(`${serverUrl}/erp/batches`, {
      method: 'POST',
      headers: { authorization, 'content-type': 'multipart/form-data; boundary=b' },
      body: '--b\r\nContent-Disposition: form-data; name="file"; filename="items.csv"\r\n\r\ncode,name\nA,Anchor\n',
    });
    expect(response.status).toBe(400);
  });

  test('gets an order again until it acknowledges it', async () => {
    const tenant = await createCompanyWithOrder();
    const callErpApi = await connectErp(tenant);
    const { orders } = await callErpApi('waiting');
    expect(orders).toMatchObject([{ order_id: tenant.orderId, export_number: 1, total_net: '30.00' }]);
    expect((await callErpApi('waiting')).orders).toEqual(orders);
    await callErpApi('acknowledgements', { order_ids: [tenant.orderId] });
    expect((await callErpApi('waiting')).orders).toEqual([]);
  });

  test('acknowledges an order by replying to it', async () => {
    const tenant = await createCompanyWithOrder();
    const callErpApi = await connectErp(tenant);
    await callErpApi('waiting');
    await callErpApi('replies', { orders: [{ order_id: tenant.orderId, status: 'rejected', reason: 'No credit' }] });
    expect(await tenant.readColumns('order_replies', 'status', 'reason')).toEqual(['rejected No credit']);
    expect((await callErpApi('waiting')).orders).toEqual([]);
  });

  test('cannot answer the order of another company', async () => {
    const { orderId } = await createCompanyWithOrder();
    const callErpApi = await connectErp(await createCompany());
    expect(await callErpApi('replies', { orders: [{ order_id: orderId, status: 'accepted' }] })).toMatchObject({
      changed: 0,
      problems: [{ row: 1, column: 'order_id' }],
    });
  });

  test('cannot fetch while orders go to the directory', async () => {
    const callErpApi = await connectErp(await createCompany(), 'directory');
    expect(await callErpApi('waiting')).toMatchObject({ statusCode: 409, error: 'other-export-channel' });
  });

  test('is refused once its key is revoked', async () => {
    const tenant = await createCompany();
    const callErpApi = await connectErp(tenant);
    const [key] = await listApiKeys(tenant.context.db, tenant.company.id);
    await revokeApiKey(tenant.context, tenant.company.id, key.id);
    expect((await callErpApi('waiting')).statusCode).toBe(401);
  });

  test('finds the upload’s body in the OpenAPI document', async () => {
    const { paths } = (await (await createCompany()).server.inject('/openapi.json')).json();
    expect(paths['/erp/batches'].post.requestBody.content['multipart/form-data'].schema.required).toEqual(['file']);
  });
});

test('admin import --json prints the report and exits 1 for a row that was set aside', async () => {
  const { context, company, databaseUrl, createDirectory } = await createCompany();
  const directory = createDirectory();
  writeFeedFiles(directory, { 'items.csv': 'code,name\nA,Anchor\nB,\n' });
  const commandArguments = [
    '--import',
    'tsx',
    'server/admin.ts',
    '--company',
    company.code,
    'import',
    directory,
    '--json',
  ];
  const env = { ...process.env, DATABASE_URL: databaseUrl, DATA_DIR: context.dataDir };
  const { code, stdout } = await promisify(execFile)(process.execPath, commandArguments, { env }).catch(
    (error) => error,
  );
  expect(code).toBe(1);
  expect(JSON.parse(stdout)).toEqual({
    status: 'published',
    added: 1,
    changed: 0,
    removed: 0,
    problems: [{ file: 'items.csv', row: 3, column: 'name', message: 'A value is required.' }],
  });
});
