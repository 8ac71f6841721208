import { randomUUID } from 'node:crypto';
import type { Credentials } from '../../app/src/core/session/sign-in';

export async function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** An order of 3 × VT-120 at the reserved price of C0042 in `sampleFeeds`. */
export const buildOrderBody = (lineChanges = {}, orderChanges = {}) => ({
  id: randomUUID(),
  customerCode: 'C0042',
  lines: [{ itemCode: 'VT-120', qty: '3', unitPrice: '8.00', ...lineChanges }],
  ...orderChanges,
});

/** Signs in over HTTP as a script would, without the app. */
export async function createApiClient({ serverUrl, email, password }: Credentials) {
  const { status, body: session } = await postJson(`${serverUrl}/auth/login`, { email, password });
  if (status !== 200) throw new Error(`POST /auth/login answered ${status}`);

  const post = (path: string, body: unknown, headers = {}) =>
    postJson(serverUrl + path, body, { authorization: `Bearer ${session.accessToken}`, ...headers });

  /** Posts `buildOrderBody(lineChanges, orderChanges)` and returns the reply. */
  const postOrder = async (lineChanges = {}, orderChanges = {}) =>
    (await post('/orders', buildOrderBody(lineChanges, orderChanges))).body;

  async function getPullStatus() {
    const headers = { authorization: `Bearer ${session.accessToken}`, 'content-type': 'application/json' };
    const response = await fetch(`${serverUrl}/pull`, { method: 'POST', headers, body: '{"cursor":null}' });
    await response.arrayBuffer();
    return response.status;
  }

  return { session, post, postOrder, getPullStatus };
}
