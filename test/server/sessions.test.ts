import { sessions, users } from '@aco/server/auth/tables';
import { createServer } from '@aco/server/create-server';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@aco/server/durations';
import { deleteExpiredData } from '@aco/server/jobs/delete-expired-data';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createApiClient, postJson } from '../support/api-client';
import { useSharedEnvironment } from '../support/use-shared-environment';

let clockOffsetMs = 0;
const advanceClock = (milliseconds) => (clockOffsetMs += milliseconds);
const getEnvironment = useSharedEnvironment({ context: { now: () => new Date(Date.now() + clockOffsetMs) } });

const createUser = (role = 'agent') => getEnvironment().createUser(role);
const post = (path, body, headers?) => postJson(getEnvironment().serverUrl + path, body, headers);
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
const updateUser = (id, changes) => getEnvironment().context.db.update(users).set(changes).where(eq(users.id, id));
const listSessions = (userId) => getEnvironment().context.db.select().from(sessions).where(eq(sessions.userId, userId));

describe('sign-in', () => {
  test('ignores the case of the email and spaces around it', async () => {
    const { email, password } = await createUser();
    const { body } = await post('/auth/login', { email: ` ${email.toUpperCase()} `, password });
    expect(body.user).toEqual({
      id: expect.any(String),
      email,
      name: email,
      role: 'agent',
      agentCode: 'A1',
      customerCode: '',
    });
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const wrongPassword = await post('/auth/login', { email: (await createUser()).email, password: 'wrong' });
    expect(wrongPassword.status).toBe(401);
    expect(await post('/auth/login', { email: 'nobody@acme.example', password: 'wrong' })).toEqual(wrongPassword);
  });

  test('gives an admin no API session', async () => {
    expect((await post('/auth/login', await createUser('admin'))).status).toBe(401);
  });

  test('gives parallel sign-ins distinct order series', async () => {
    const user = await createUser();
    const clients = await Promise.all(Array.from({ length: 12 }, () => createApiClient(user)));
    expect(new Set(clients.map((client) => client.session.orderSeries)).size).toBe(12);
  });
});

describe('the limit on failed sign-ins', () => {
  async function exhaustAttempts({ email }) {
    const attempts = Array.from({ length: 12 }, () => post('/auth/login', { email, password: 'wrong' }));
    return (await Promise.all(attempts)).map((response) => response.status);
  }

  test('admits 10 of 12 parallel attempts', async () => {
    expect((await exhaustAttempts(await createUser())).toSorted()).toEqual([...Array(10).fill(401), 429, 429]);
  });

  test('is shared by a second server', async () => {
    const user = await createUser();
    await exhaustAttempts(user);
    const secondServer = await createServer(getEnvironment().context);
    onTestFinished(() => secondServer.close());
    expect((await secondServer.inject({ method: 'POST', url: '/auth/login', body: user })).statusCode).toBe(429);
  });

  test('does not lock out a client with another address behind the proxy', async () => {
    const user = await createUser();
    await exhaustAttempts(user);
    expect((await post('/auth/login', user, { 'x-forwarded-for': '192.0.2.7' })).status).toBe(200);
  });

  test('ends after 15 minutes', async () => {
    const user = await createUser();
    await exhaustAttempts(user);
    advanceClock(15 * MINUTE_MS);
    expect((await post('/auth/login', user)).status).toBe(200);
  });
});

describe('tokens', () => {
  test('an access token expires after an hour', async () => {
    const client = await createApiClient(await createUser());
    advanceClock(HOUR_MS);
    expect(await client.getPullStatus()).toBe(401);
  });

  test('a token with an altered claim is refused', async () => {
    const { session } = await createApiClient(await createUser());
    expect((await refresh({ refreshToken: session.refreshToken.replace('.0.', '.5.') })).status).toBe(401);
  });

  test('a repeated refresh returns the same successor, even hours later', async () => {
    const { session } = await createApiClient(await createUser());
    const lostResponse = await refresh(session);
    advanceClock(10 * HOUR_MS);
    expect((await refresh(session)).body).toMatchObject({ refreshToken: lostResponse.body.refreshToken });
  });

  test('using the successor ends the old refresh token', async () => {
    const { session } = await createApiClient(await createUser());
    await refresh((await refresh(session)).body);
    expect((await refresh(session)).status).toBe(401);
  });

  test('signing out ends both tokens', async () => {
    const client = await createApiClient(await createUser());
    await post('/auth/logout', client.session);
    expect([await client.getPullStatus(), (await refresh(client.session)).status]).toEqual([401, 401]);
  });
});

describe('a session', () => {
  test('slides with use', async () => {
    const { session } = await createApiClient(await createUser());
    advanceClock(29 * DAY_MS);
    const { body: tokens } = await refresh(session);
    advanceClock(29 * DAY_MS);
    expect((await refresh(tokens)).status).toBe(200);
  });

  test('ends after 30 idle days', async () => {
    const { session } = await createApiClient(await createUser());
    advanceClock(30 * DAY_MS);
    expect((await refresh(session)).status).toBe(401);
  });

  test('is deleted by the cleanup job only once it has expired', async () => {
    const user = await createUser();
    await createApiClient(user);
    advanceClock(31 * DAY_MS);
    const { orderSeries } = (await createApiClient(user)).session;
    await deleteExpiredData(getEnvironment().context);
    expect(await listSessions(user.id)).toMatchObject([{ orderSeries }]);
  });

  test('follows a changed link at the next request', async () => {
    const user = await createUser();
    const client = await createApiClient(user);
    await updateUser(user.id, { agentCode: 'A2' });
    expect((await client.postOrder()).error).toBe('customer-not-found');
  });
});

describe('a device', () => {
  test('recovers from a lost refresh response', async () => {
    const device = await getEnvironment().signIn('agent');
    advanceClock(2 * HOUR_MS);
    device.dropNextResponse('/auth/refresh');
    await device.sync();
    expect(device.getStatus().trouble).toBe('unreachable');
    await device.sync();
    expect(device.getStatus().trouble).toBeNull();
  });

  test('of a disabled user sends its order once the user is enabled again', async () => {
    const { signIn, erp } = getEnvironment();
    const device = await signIn('agent');
    const orderId = await device.submitOrder('C0042', [['VT-120', '3']]);
    await updateUser(device.user.id, { disabled: true });
    await device.sync();
    expect(await erp.receiveOrderIds()).toEqual([]);

    await updateUser(device.user.id, { disabled: false });
    await device.sync();
    expect(await erp.receiveOrderIds()).toEqual([orderId]);
  });

  test('reports its pending count and last sync', async () => {
    const device = await getEnvironment().signIn('agent');
    await device.submitOrder('C0042', [['VT-120', '3']]);
    device.dropNextResponse('/orders');
    await device.sync();
    expect(await listSessions(device.user.id)).toMatchObject([{ pendingCount: 1, lastSyncAt: expect.any(Date) }]);
  });
});
