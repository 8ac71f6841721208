import { createPasswordLinkByEmail } from '@aco/server/auth/passwords';
import { passwordTokens } from '@aco/server/auth/tables';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@aco/server/durations';
import { queueImportAlerts } from '@aco/server/jobs/queue-import-alerts';
import { sendQueuedMail } from '@aco/server/mail/mail-queue';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { createApiClient, postJson } from '../support/api-client';
import { startSmtpInbox } from '../support/smtp-inbox';
import { useSharedEnvironment } from '../support/use-shared-environment';

let clockOffsetMs = 0;
const advanceClock = (milliseconds) => (clockOffsetMs += milliseconds);
const inbox = await startSmtpInbox();
afterAll(inbox.stop);
const getEnvironment = useSharedEnvironment({
  context: { mailer: inbox.mailer, now: () => new Date(Date.now() + clockOffsetMs) },
});

const NEW_PASSWORD = 'a new password';
const post = (path, body) => postJson(getEnvironment().serverUrl + path, body);
const redeemLink = (text) =>
  post('/auth/set-password', { token: /token=([\w-]+)/.exec(text)[1], password: NEW_PASSWORD });
const listSubjects = (email) => inbox.listMessages(email).map((content) => /^Subject: (.*)/m.exec(content)[1]);

describe('passwords', () => {
  const createLink = ({ email }) => createPasswordLinkByEmail(getEnvironment().context, email);

  test('a mailed reset link sets a new password', async () => {
    const { email } = await getEnvironment().createUser('agent');
    await post('/auth/request-reset', { email });
    await expect.poll(() => inbox.listMessages(email), { timeout: 60_000 }).toHaveLength(1);
    await redeemLink(inbox.listMessages(email)[0]);
    expect((await post('/auth/login', { email, password: NEW_PASSWORD })).status).toBe(200);
  });

  test('a reset for an unknown email is answered like any other', async () => {
    expect(await post('/auth/request-reset', { email: 'nobody@acme.example' })).toEqual({
      status: 200,
      body: { mailEnabled: true },
    });
  });

  test('at most three reset links are issued in an hour', async () => {
    const { id, email } = await getEnvironment().createUser('agent');
    await Promise.all(Array.from({ length: 6 }, () => post('/auth/request-reset', { email })));
    expect(await getEnvironment().context.db.$count(passwordTokens, eq(passwordTokens.userId, id))).toBe(3);
  });

  test('a link works once', async () => {
    const link = await createLink(await getEnvironment().createUser('agent'));
    const responses = await Promise.all([redeemLink(link), redeemLink(link)]);
    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 403]);
  });

  test('a reset link expires after two hours', async () => {
    const link = await createLink(await getEnvironment().createUser('agent'));
    advanceClock(2 * HOUR_MS);
    expect((await redeemLink(link)).body.error).toBe('invalid-token');
  });

  test('an invitation still works after six days', async () => {
    const link = await createLink(await getEnvironment().createUser('agent', { password: undefined }));
    advanceClock(6 * DAY_MS);
    expect((await redeemLink(link)).status).toBe(200);
  });

  test('changing the password ends only the other sessions', async () => {
    const user = await getEnvironment().createUser('agent');
    const [client, otherClient] = [await createApiClient(user), await createApiClient(user)];
    await client.post('/auth/change-password', { currentPassword: user.password, newPassword: NEW_PASSWORD });
    expect([await client.getPullStatus(), await otherClient.getPullStatus()]).toEqual([200, 401]);
  });

  test('changing the password needs the current one', async () => {
    const client = await createApiClient(await getEnvironment().createUser('agent'));
    const { body } = await client.post('/auth/change-password', {
      currentPassword: 'wrong',
      newPassword: NEW_PASSWORD,
    });
    expect(body.error).toBe('wrong-password');
  });
});

describe('order mail', () => {
  async function placeOrder(role, language = 'en') {
    const user = await getEnvironment().createUser(role, { language });
    const { id } = await (await createApiClient(user)).postOrder({}, { number: 'B-0001' });
    return { id, email: user.email };
  }
  const sendMail = () => sendQueuedMail(getEnvironment().context);

  test('a customer user hears that the order was received and accepted', async () => {
    const { id, email } = await placeOrder('customer');
    await getEnvironment().erp.acceptOrder(id);
    await sendMail();
    expect(listSubjects(email)).toEqual(['Order B-0001 received', 'Order B-0001 accepted']);
  });

  test("a rejection gives the reason, in the user's language", async () => {
    const { id, email } = await placeOrder('customer', 'it');
    await getEnvironment().erp.rejectOrder(id, 'Articolo esaurito');
    await sendMail();
    expect(inbox.listMessages(email)[1]).toMatch(/Ordine B-0001 rifiutato.*Articolo esaurito.*Imponibile 24,00/s);
  });

  test('an agent gets none', async () => {
    const { id, email } = await placeOrder('agent');
    await getEnvironment().erp.acceptOrder(id);
    await sendMail();
    expect(listSubjects(email)).toEqual([]);
  });

  test('two servers send a mail once', async () => {
    const { email } = await placeOrder('customer');
    await Promise.all([sendMail(), sendMail()]);
    expect(listSubjects(email)).toHaveLength(1);
  });

  test('a refused mail is retried later', async () => {
    const { email } = await placeOrder('customer');
    inbox.refusedRecipients.add(email);
    await sendMail();
    expect(listSubjects(email)).toHaveLength(0);

    inbox.refusedRecipients.clear();
    advanceClock(2 * MINUTE_MS);
    await sendMail();
    expect(listSubjects(email)).toHaveLength(1);
  });
});

describe('import alerts', () => {
  const items = Array.from({ length: 30 }, (_, index) => ({ code: `I${index}`, name: 'Item' }));

  async function createCompany(code) {
    const { context, createCompany } = getEnvironment();
    const { createUser, importFeeds } = await createCompany(code, 'Acme Srl', { items });
    const { email } = await createUser('admin', { language: 'en' });
    async function listAlerts() {
      await queueImportAlerts(context);
      await sendQueuedMail(context);
      return listSubjects(email);
    }
    return { importFeeds, listAlerts };
  }

  test('a failed import is reported once', async () => {
    const { importFeeds, listAlerts } = await createCompany('failing');
    await importFeeds({ 'items.csv': '' });
    await listAlerts();
    expect(await listAlerts()).toEqual(['An import from your ERP failed']);
  });

  test('a held import is reported', async () => {
    const { importFeeds, listAlerts } = await createCompany('holding');
    await importFeeds({ items: items.slice(0, 1) });
    expect(await listAlerts()).toEqual(['An import from your ERP needs your decision']);
  });

  test('imports that stop are reported after a day', async () => {
    const { listAlerts } = await createCompany('stopping');
    expect(await listAlerts()).toEqual([]);
    advanceClock(25 * HOUR_MS);
    expect(await listAlerts()).toEqual(['No data from your ERP for over a day']);
  });
});

test('a line break in a company’s name adds no header to its mail', async () => {
  const { createUser } = await getEnvironment().createCompany('headers', 'Acme\r\nX-Injected: yes', {});
  const { email } = await createUser('agent');
  await post('/auth/request-reset', { email });
  await expect.poll(() => inbox.listMessages(email), { timeout: 60_000 }).toHaveLength(1);

  const [headerBlock] = inbox.listMessages(email)[0].split('\r\n\r\n');
  // The inbox decodes encoded words, in which a line break is only text.
  expect(headerBlock.replace(/=\?UTF-8\?[QB]\?.*?\?=/gs, '')).not.toMatch(/^X-Injected:/m);
});
