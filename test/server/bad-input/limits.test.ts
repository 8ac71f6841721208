import { once } from 'node:events';
import { truncateSync, writeFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApiKey } from '@aco/server/erp/connections/api-keys';
import { buildOrderBody, createApiClient } from '../../support/api-client';
import { createPng, createZip } from '../../support/import-fixtures';
import { runEntryPoint, startServerProcess } from '../../support/server-process';
import { useSharedEnvironment } from '../../support/use-shared-environment';

const MEGABYTE = 1024 ** 2;

const getEnvironment = useSharedEnvironment();
const getSettings = () => ({
  DATABASE_URL: getEnvironment().databaseUrl,
  DATA_DIR: getEnvironment().context.dataDir,
  // A process that reads an oversized input into its heap crashes, which fails the test.
  NODE_OPTIONS: '--max-old-space-size=192',
});

let server: Awaited<ReturnType<typeof startServerProcess>>;
let agent: Awaited<ReturnType<typeof createApiClient>>;
let apiKey: string;

beforeAll(async () => {
  const { context, company, createUser } = getEnvironment();
  server = await startServerProcess(getSettings());
  agent = await createApiClient({ ...(await createUser('agent')), serverUrl: server.serverUrl });
  apiKey = await createApiKey(context, company.id, 'ERP');
});
afterAll(() => server.stop());

describe('an order', () => {
  const repeatLines = (lineCount: number) => ({ lines: Array(lineCount).fill(buildOrderBody().lines[0]) });

  test.each([
    ['2,000 lines', 200, repeatLines(2_000)],
    ['2,001 lines', 400, repeatLines(2_001)],
    ['a million malformed lines', 400, { lines: Array(1_000_000).fill({}) }],
    ['a note of 4,000 characters', 200, { notes: 'x'.repeat(4_000) }],
    ['a note of 4,001 characters', 400, { notes: 'x'.repeat(4_001) }],
  ])('with %s is answered with %i', async (_description, expectedStatus, fields) => {
    expect((await agent.post('/orders', buildOrderBody({}, fields))).status).toBe(expectedStatus);
  });

  test('over 4 MB is refused before its body has ended', async () => {
    const headers = { authorization: `Bearer ${agent.session.accessToken}`, 'content-type': 'application/json' };
    const request = httpRequest(`${server.serverUrl}/orders`, { method: 'POST', headers });
    request.write(Buffer.alloc(4 * MEGABYTE + 1, ' '));
    const [response] = await once(request, 'response');
    response.destroy();
    expect(response.statusCode).toBe(413);
  });
});

test.each([
  ['/tours', 'stops'],
  ['/erp/replies', 'orders'],
  ['/erp/replies', 'customers'],
  ['/erp/acknowledgements', 'order_ids'],
])('%s refuses a million malformed %s', async (path, field) => {
  const headers = path.startsWith('/erp/') ? { authorization: `Bearer ${apiKey}` } : {};
  expect((await agent.post(path, { [field]: Array(1_000_000).fill({}) }, headers)).status).toBe(400);
});

describe('an uploaded file', () => {
  async function createOversizedPng() {
    const image = await createPng(8, 8);
    // Width, height and checksum of the IHDR chunk.
    image.writeUInt32BE(10_000, 16);
    image.writeUInt32BE(5_001, 20);
    image.writeUInt32BE(crc32(image.subarray(12, 29)), 29);
    return image;
  }

  const createWorkbook = (sheetXml: string) =>
    createZip({
      'xl/workbook.xml': '<workbook><sheet name="Items" r:id="1"/></workbook>',
      'xl/_rels/workbook.xml.rels': '<Relationship Id="1" Target="sheet.xml"/>',
      'xl/sheet.xml': sheetXml,
    });
  const createLongRow = () => `<row>${'<c/>'.repeat(8 * MEGABYTE)}</row>`;

  test.each([
    [
      'export.zip',
      /limit of 1 GB/,
      () => createZip({ 'items.csv': 'code,name' }, { declaredSize: 1024 * MEGABYTE + 1 }),
    ],
    [
      'items.xlsx',
      /limit of 1 GB/,
      () => createZip({ 'xl/sheet.xml': '<row/>' }, { declaredSize: 1024 * MEGABYTE + 1 }),
    ],
    [
      'items.xlsx',
      /limit of 200 MB/,
      () => createZip({ 'xl/sharedStrings.xml': '<sst/>' }, { declaredSize: 200 * MEGABYTE + 1 }),
    ],
    ['items.xlsx', /row is over the limit/, () => createWorkbook(createLongRow())],
    ['items.csv', /inside quotes/, () => `code,name\nA,"${'x\n'.repeat(8 * MEGABYTE)}`],
    ['catalog.xml', /64 levels/, () => `<EasyfattProducts>${'<a>'.repeat(MEGABYTE)}`],
    ['catalog.xml', /DTD/, () => '<!DOCTYPE a [<!ENTITY b "c">]><EasyfattProducts>&b;</EasyfattProducts>'],
    ['images/A.png', /50 megapixels/, createOversizedPng],
  ])('%s is refused with %s', async (fileName, expectedMessage, createContent) => {
    const body = new FormData();
    body.set('file', new File([await createContent()], fileName));
    const headers = { authorization: `Bearer ${apiKey}` };
    const response = await fetch(`${server.serverUrl}/erp/batches`, { method: 'POST', headers, body });
    expect(await response.text()).toMatch(expectedMessage);
  });
});

test.each([
  ['items.csv', 'code,name\n', 2048 * MEGABYTE, /limit of 2 GB/],
  ['catalog.xml', '<EasyfattProducts>', 200 * MEGABYTE, /limit of 200 MB/],
])('admin import refuses %s one byte over its limit', (fileName, firstBytes, maxByteCount, expectedMessage) => {
  const path = join(getEnvironment().createDirectory(), fileName);
  writeFileSync(path, firstBytes);
  // A sparse file takes no disk space.
  truncateSync(path, maxByteCount + 1);
  expect(runEntryPoint('server/admin.ts', ['import', path], getSettings())).toMatchObject({
    status: 1,
    stdout: expect.stringMatching(expectedMessage),
  });
});
