import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { createServer, request as httpsRequest, type Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createProxyServer } from 'http-proxy-3';
import { generate } from 'selfsigned';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { useSharedEnvironment } from '../../support/use-shared-environment';

const PUBLIC_HOST = 'orders.example';
/** All test clients share the loopback address, so this header tells the proxy which address to report. */
const CLIENT_ADDRESS_HEADER = 'test-client-address';

const getEnvironment = useSharedEnvironment({ context: { publicUrl: `https://${PUBLIC_HOST}` } });
let proxyServer: Server;
let certificate: string;

beforeAll(async () => {
  const keys = await generate([{ name: 'commonName', value: PUBLIC_HOST }], {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: PUBLIC_HOST }] }],
  });
  certificate = keys.cert;
  const proxy = createProxyServer({ target: getEnvironment().serverUrl });
  proxyServer = createServer({ key: keys.private, cert: certificate }, (request, response) => {
    // Appends to the client's own header, as nginx's $proxy_add_x_forwarded_for does.
    const addresses = [request.headers['x-forwarded-for'], request.headers[CLIENT_ADDRESS_HEADER] ?? '192.0.2.1'];
    const headers = { 'x-forwarded-proto': 'https', 'x-forwarded-for': addresses.filter(Boolean).join() };
    proxy.web(request, response, { headers });
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');
});
afterAll(() => void proxyServer.close().closeAllConnections());

/** Creates an HTTPS client of the proxy that keeps cookies and the CSRF token. */
function createClient(defaultHeaders: Record<string, string> = {}) {
  const cookies = new Map<string, string>();
  let csrfToken = '';

  return async (path: string, form?: Record<string, string>) => {
    const request = httpsRequest({
      host: '127.0.0.1',
      port: (proxyServer.address() as AddressInfo).port,
      servername: PUBLIC_HOST,
      ca: certificate,
      method: form ? 'POST' : 'GET',
      path,
      headers: {
        host: PUBLIC_HOST,
        cookie: [...cookies.values()].join('; '),
        'content-type': 'application/x-www-form-urlencoded',
        ...defaultHeaders,
      },
    });
    request.end(form && new URLSearchParams({ _csrf: csrfToken, ...form }).toString());
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    const html = await text(response);
    for (const header of response.headers['set-cookie'] ?? []) cookies.set(header.split('=')[0], header.split(';')[0]);
    csrfToken = /name="_csrf" value="([^"]+)"/.exec(html)?.[1] ?? csrfToken;
    return { status: response.statusCode, headers: response.headers, html };
  };
}

async function signIn({ email, password }, headers?: Record<string, string>) {
  const send = createClient(headers);
  await send('/office/sign-in');
  const response = await send('/office/sign-in', { email, password });
  await send('/office');
  return { send, response };
}

test('the session cookie is Secure, HttpOnly and SameSite', async () => {
  const { response } = await signIn(await getEnvironment().createUser('admin'));
  const attributes = response.headers['set-cookie'].find((header) => header.startsWith('office_session=')).split('; ');
  expect(attributes).toEqual(expect.arrayContaining(['Secure', 'HttpOnly', 'SameSite=Lax']));
});

test('a post is accepted only with its CSRF token', async () => {
  const { send } = await signIn(await getEnvironment().createUser('admin'));
  expect((await send('/office/company/remove-logo', { _csrf: 'forged' })).status).toBe(403);
  expect((await send('/office/company/remove-logo', {})).headers.location).toBe('/office/company');
});

test('a password link starts with PUBLIC_URL, whatever host the request names', async () => {
  const { send } = await signIn(await getEnvironment().createUser('admin'), { 'x-forwarded-host': 'other.example' });
  const { id } = await getEnvironment().createUser('agent');
  const { headers } = await send(`/office/accounts/${id}/link`, {});
  expect((await send(headers.location)).html).toContain(`value="https://${PUBLIC_HOST}/reset-password?token=`);
});

async function createLockedOutAdmin(clientAddress: string) {
  const admin = await getEnvironment().createUser('admin');
  const send = createClient({ [CLIENT_ADDRESS_HEADER]: clientAddress });
  await send('/office/sign-in');
  for (let count = 0; count < 10; count += 1) await send('/office/sign-in', { email: admin.email, password: 'wrong' });
  return admin;
}

test('the sign-in limit spares another client of the same proxy', async () => {
  const admin = await createLockedOutAdmin('192.0.2.7');
  expect((await signIn(admin, { [CLIENT_ADDRESS_HEADER]: '192.0.2.8' })).response.status).toBe(303);
});

test('the sign-in limit ignores an X-Forwarded-For that the client sent', async () => {
  const admin = await createLockedOutAdmin('192.0.2.7');
  const headers = { [CLIENT_ADDRESS_HEADER]: '192.0.2.7', 'x-forwarded-for': '192.0.2.8' };
  expect((await signIn(admin, headers)).response.status).toBe(429);
});
