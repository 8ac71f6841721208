import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { parseViesAddress } from '@aco/server/adapters/vies-address';
import { createViesRegistry } from '@aco/server/adapters/vies-registry';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

const foundResponse = { body: { valid: true, name: 'ROSSI SRL', address: 'VIA ROMA 1 \n00184 ROMA RM\n' } };
const createErrorResponse = (error, status = 200) => ({
  status,
  body: { actionSucceed: false, errorWrappers: [{ error }] },
});

/** Starts a loopback VIES that sends `responses` in order, and leaves any further request unanswered. */
async function startMockVies(responses, options = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { status = 200, body } = responses[requests.length] ?? {};
    requests.push(await json(request));
    if (body) response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${server.address().port}/check-vat-number`;
  return {
    requests,
    registry: createViesRegistry({ url, log: pino({ level: 'silent' }), retryDelayMs: 0, ...options }),
  };
}

test('the request has the prefix apart from the number', async () => {
  const { registry, requests } = await startMockVies([foundResponse]);

  await registry.lookUp('ATU12345675');

  expect(requests).toEqual([{ countryCode: 'AT', vatNumber: 'U12345675' }]);
});

test('a registered number gives its name and address', async () => {
  const { registry } = await startMockVies([foundResponse]);

  expect(await registry.lookUp('IT12345670017')).toEqual({
    status: 'found',
    company: {
      name: 'ROSSI SRL',
      address: 'VIA ROMA 1',
      postcode: '00184',
      city: 'ROMA',
      province: 'RM',
      country: 'IT',
    },
  });
});

test('withheld details are empty', async () => {
  const { registry } = await startMockVies([{ body: { valid: true, name: '---', address: 'N/A' } }]);

  expect(await registry.lookUp('DE123456788')).toMatchObject({ status: 'found', company: { name: '', address: '' } });
});

test('an unregistered number is not found', async () => {
  const { registry } = await startMockVies([{ body: { valid: false, name: '', address: '' } }]);

  expect(await registry.lookUp('IT12345670017')).toEqual({ status: 'not-found' });
});

test('a country that VIES does not serve is not found, without a request', async () => {
  const { registry, requests } = await startMockVies([foundResponse]);

  expect(await registry.lookUp('CHE123456788')).toEqual({ status: 'not-found' });
  expect(requests).toEqual([]);
});

test('a transient error is retried', async () => {
  const { registry } = await startMockVies([createErrorResponse('MS_MAX_CONCURRENT_REQ'), foundResponse]);

  expect(await registry.lookUp('IT12345670017')).toMatchObject({ status: 'found' });
});

test.each([
  ['a second transient error', [createErrorResponse('MS_UNAVAILABLE'), createErrorResponse('TIMEOUT')]],
  ['a permanent error', [createErrorResponse('IP_BLOCKED')]],
  ['an unknown error code', [createErrorResponse('NEW_CODE')]],
  ['HTTP 400', [createErrorResponse('VOW-ERR-11', 400)]],
  ['HTTP 500', [createErrorResponse('VOW-ERR-1', 500)]],
  ['an HTML page', [{ body: '<html>Maintenance</html>' }]],
  ['JSON without a validation result', [{ body: {} }]],
])('%s makes the registry unavailable, without a further retry', async (_description, responses) => {
  const { registry } = await startMockVies([...responses, foundResponse]);

  expect(await registry.lookUp('IT12345670017')).toEqual({ status: 'unavailable' });
});

test('a timeout makes the registry unavailable', async () => {
  const { registry } = await startMockVies([], { timeoutMs: 50 });

  expect(await registry.lookUp('IT12345670017')).toEqual({ status: 'unavailable' });
});

test.each([
  ['AT', 'Ring 1\nAT-1010 Wien', 'Ring 1', '1010', 'Wien'],
  ['NL', '\nKADE 00012\n1011AB AMSTERDAM\n', 'KADE 00012', '1011AB', 'AMSTERDAM'],
  ['PT', 'RUA NOVA 3\nPORTO\n4000-100 PORTO', 'RUA NOVA 3', '4000-100', 'PORTO'],
  ['SE', 'BOX 7 \n111 22 STOCKHOLM', 'BOX 7', '111 22', 'STOCKHOLM'],
  ['SI', 'CESTA 6, 1000 LJUBLJANA', 'CESTA 6', '1000', 'LJUBLJANA'],
  ['SK', 'Hlavná 2\n04001 Košice\nSlovensko', 'Hlavná 2', '04001', 'Košice'],
  ['GR', 'ΕΡΜΟΥ 9      10563 - ΑΘΗΝΑ', 'ΕΡΜΟΥ 9', '10563', 'ΑΘΗΝΑ'],
  ['MT', '\nTriq 1\nVLT1000\nValletta', 'Triq 1, VLT1000, Valletta', '', ''],
])('the address layout of %s is parsed', (country, text, address, postcode, city) => {
  expect(parseViesAddress(text, country)).toEqual({ address, postcode, city, province: '', country });
});
