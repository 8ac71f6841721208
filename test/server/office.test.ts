import { submitCustomer } from '@aco/domain/protocol/customers';
import { getCompany } from '@aco/server/companies/get-company';
import { withLock } from '@aco/server/db/connect';
import { orders } from '@aco/server/db/tables';
import { setExportChannel } from '@aco/server/erp/connections/export-channel';
import { EASYFATT } from '@aco/server/erp/easyfatt/settings';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { queueCustomer, ROSSI_VAT_NUMBER, sampleCustomerDetails } from '../support/customer-fixtures';
import { createOfficeClient } from '../support/office-client';
import { useApiCompanyFactory } from './orders/order-fixtures';

const createApiCompany = useApiCompanyFactory();

async function createCompany() {
  const fixture = await createApiCompany();
  const admin = await fixture.createUser('admin');
  return { ...fixture, admin, office: await createOfficeClient(admin) };
}

const accountFields = { name: '', language: 'en', agentCode: '', customerCode: '' };

describe('access', () => {
  test('a manager gets no office session', async () => {
    const office = await createOfficeClient(await (await createApiCompany()).createUser('manager'));
    expect((await office.getPage('/office/orders')).path).toBe('/office/sign-in?next=%2Foffice%2Forders');
  });

  test('sign-in redirects only within the office', async () => {
    const { office, admin } = await createCompany();
    expect((await office.submitForm('/office/sign-in', { ...admin, next: '//elsewhere' })).path).toBe('/office');
  });

  test("a post without this session's CSRF token changes nothing", async () => {
    const { office, admin, agent, getOrder } = await createCompany();
    const { id } = await agent.postOrder({ unitPrice: '7.00' });
    for (const _csrf of ['', (await createOfficeClient(admin)).getCsrfToken()]) {
      expect((await office.submitForm(`/office/orders/${id}/approve`, { _csrf })).status).toBe(403);
    }
    expect((await getOrder(id)).held).toBe(true);
  });

  test("another company's order and account are not found", async () => {
    const { agent } = await createApiCompany();
    const { office } = await createCompany();
    const pages = [
      await office.getPage(`/office/orders/${(await agent.postOrder()).id}`),
      await office.submitForm(`/office/accounts/${agent.session.user.id}/link`),
      await office.submitForm(`/office/accounts/${agent.session.user.id}/disable`),
    ];
    expect(pages.map((page) => page.status)).toEqual([404, 404, 404]);
  });
});

describe('orders and new customers', () => {
  test("users' text stays text", async () => {
    const { office, agent } = await createCompany();
    const { id } = await agent.postOrder({}, { notes: '<b>bold</b>' });
    expect((await office.getPage(`/office/orders/${id}`)).html).toContain('&lt;b>bold');
  });

  test('an order held for its unit shows the current unit', async () => {
    const { office, agent } = await createCompany();
    const { id } = await agent.postOrder({ unit: 'box' });
    expect((await office.getPage(`/office/orders/${id}`)).html).toContain('(allowed: pcs)');
  });

  test('the list has 50 orders a page', async () => {
    const { office, agent } = await createCompany();
    await Promise.all(Array.from({ length: 51 }, () => agent.postOrder()));
    const countRows = async (page) =>
      (await office.getPage(`/office/orders?page=${page}`)).html.match(/Rossi Srl/g).length;
    expect([await countRows(1), await countRows(2)]).toEqual([50, 1]);
  });

  test('a filter tab keeps the search', async () => {
    const { office } = await createCompany();
    expect((await office.getPage('/office/orders?search=Rossi')).html).toContain('"?filter=held&amp;search=Rossi"');
  });

  test('an order unanswered for a day is marked', async () => {
    const { office, agent, context, erp } = await createCompany();
    const { id } = await agent.postOrder();
    await erp.receiveOrders();
    await context.db
      .update(orders)
      .set({ exportedAt: sql`now() - interval '25 hours'` })
      .where(eq(orders.id, id));
    expect((await office.getPage('/office/orders')).html).toContain('Unanswered for over a day');
  });

  test('an order that the ERP has not collected for a day needs attention', async () => {
    const { office, agent, context } = await createCompany();
    const { id } = await agent.postOrder();
    expect((await office.getPage('/office')).html).not.toContain('have not reached the ERP');

    await context.db.update(orders).set({ receivedAt: '2026-01-01T00:00:00.000Z' }).where(eq(orders.id, id));
    expect((await office.getPage('/office')).html).toContain('have not reached the ERP');
  });

  test('a rejection is refused if the order was exported after the page loaded', async () => {
    const { office, agent, erp, getOrder } = await createCompany();
    const { id } = await agent.postOrder();
    await erp.receiveOrders();
    await office.submitForm(`/office/orders/${id}/answer`, { status: 'rejected', reason: 'No', wasExported: 'false' });
    expect((await getOrder(id)).status).toBe('sent');
  });

  test('linking a rejected customer releases its order', async () => {
    const { office, signIn, erp } = await createCompany();
    const device = await signIn('agent');
    const customerId = await queueCustomer(device);
    await device.submitOrder(customerId, [['TE-100', '1']]);
    await device.sync();
    await office.submitForm(`/office/customers/${customerId}`, { status: 'rejected', reason: 'Known already' });
    expect((await office.getPage('/office')).html).toContain('Rejected customers whose orders are waiting');

    await office.submitForm(`/office/customers/${customerId}`, { status: 'linked', erpCode: 'C0043' });
    expect(await erp.receiveOrders()).toMatchObject([{ customer_erp_code: 'C0043' }]);
  });

  test("a new customer cannot be given another customer's code", async () => {
    const { office, signIn } = await createCompany();
    const device = await signIn('agent');
    const customerId = await queueCustomer(device);
    await device.sync();
    const form = { status: 'accepted', erpCode: 'C0043', repeatedErpCode: 'C0043' };
    const page = await office.submitForm(`/office/customers/${customerId}`, form);
    expect(page).toMatchObject({ status: 422, html: expect.stringContaining('Another customer has that code') });
  });
});

describe('a pending customer', () => {
  async function createCompanyWithCustomer(changes = {}) {
    const fixture = await createCompany();
    const id = crypto.randomUUID();
    await fixture.agent.post(submitCustomer.path, { ...sampleCustomerDetails, ...changes, id });
    async function postAndApproveOrder() {
      const order = await fixture.agent.postOrder({ unit: 'box' }, { customerCode: undefined, newCustomerId: id });
      return fixture.office.submitForm(`/office/orders/${order.id}/approve`);
    }
    return { ...fixture, customerPath: `/office/customers/${id}`, postAndApproveOrder };
  }

  test.each([
    ['C0100', 'Has a code'],
    ['C0010', 'The two codes differ'],
  ])('given the code C0100 and then %s shows "%s"', async (repeatedErpCode, expectedText) => {
    const { office, customerPath } = await createCompanyWithCustomer();
    const page = await office.submitForm(customerPath, { status: 'accepted', erpCode: 'C0100', repeatedErpCode });
    expect(page.html).toContain(expectedText);
  });

  test("rejected by the server shows the reason in the page's language", async () => {
    const { office, customerPath } = await createCompanyWithCustomer({ vatNumber: ROSSI_VAT_NUMBER });
    const page = await office.submitForm('/office/language', { language: 'it', next: customerPath });
    expect(page.html).toContain('Esiste già un cliente con questa partita IVA');
  });

  test.each([
    ['directory', 0],
    [EASYFATT, 1],
  ])('on the channel %s has %i order waiting for export', async (channel, expectedCount) => {
    const { office, context, company, postAndApproveOrder } = await createCompanyWithCustomer();
    await setExportChannel(context.db, company.id, channel);
    await postAndApproveOrder();
    expect((await office.getPage('/office')).html).toContain(`Orders waiting for export: ${expectedCount}.`);
  });

  test('is named as the reason that an approved order waits', async () => {
    const { postAndApproveOrder } = await createCompanyWithCustomer();
    expect((await postAndApproveOrder()).html).toContain('once its customer has a code');
  });
});

describe('accounts', () => {
  test('revoking a device ends its session at once', async () => {
    const { office, agent } = await createCompany();
    const { html } = await office.getPage(`/office/accounts/${agent.session.user.id}`);
    await office.submitForm(/href="([^"]+\/revoke)"/.exec(html)[1]);
    expect(await agent.getPullStatus()).toBe(401);
  });

  test('admins cannot remove their own role', async () => {
    const { office, admin } = await createCompany();
    const page = await office.submitForm(`/office/accounts/${admin.id}`, {
      ...accountFields,
      email: admin.email,
      role: 'manager',
    });
    expect(page).toMatchObject({ status: 422, html: expect.stringContaining('cannot remove your own admin role') });
  });

  test("the activity log shows a role in the page's language", async () => {
    const { office } = await createCompany();
    await office.submitForm('/office/accounts/new', { ...accountFields, role: 'manager', email: 'anna@acme.example' });
    const page = await office.submitForm('/office/language', { language: 'it', next: '/office/activity' });
    expect(page.html).toContain('<p>Ruolo: Responsabile</p>');
  });

  test('correcting an email invalidates the link that was sent to the old one', async () => {
    const { office } = await createCompany();
    const fields = { ...accountFields, role: 'admin' };
    const { path, html } = await office.submitForm('/office/accounts/new', { ...fields, email: 'typo@acme.example' });
    await office.submitForm(path, { ...fields, email: 'correct@acme.example' });
    const linkPath = /\/office\/set-password\?token=[\w-]+/.exec(html)[0];
    expect((await office.getPage(linkPath)).html).toContain('That link has expired');
  });
});

describe('company', () => {
  test('a percentage may have a decimal comma', async () => {
    const { office, company, context } = await createCompany();
    await office.submitForm('/office/company', { ...company, assignablePriceLists: 'L1', maxDiscountPct: '12,5' });
    expect(await getCompany(context.db, company.id)).toMatchObject({ maxDiscountPct: '12.5' });
  });

  test('an invalid setting keeps what was typed', async () => {
    const { office, company } = await createCompany();
    const page = await office.submitForm('/office/company', { ...company, city: 'Bologna', maxDiscountPct: '120' });
    expect(page).toMatchObject({ status: 422, html: expect.stringMatching(/value="Bologna".*from 0 to 100/s) });
  });

  test('an invalid field gets the focus', async () => {
    const { office, company } = await createCompany();
    const { html } = await office.submitForm('/office/company', { ...company, maxDiscountPct: '120' });
    expect(html.match(/<input[^>]*autofocus/g)).toEqual([expect.stringContaining('name="maxDiscountPct"')]);
  });

  test.each([100, 11 * 1024 * 1024])('a logo of %i bytes that is no picture is refused', async (byteCount) => {
    const { office } = await createCompany();
    const { html } = await office.uploadFile('/office/company/logo', new File([Buffer.alloc(byteCount)], 'logo.png'));
    expect(html).toContain('The logo was not changed');
  });
});

test('the overview says that the exchange is running until it ends', async () => {
  const { office, context, company } = await createCompany();
  const readOverview = async () => (await office.getPage('/office')).html;
  let finalPage;

  await withLock(context.db, `exchange:${company.id}`, async () => {
    finalPage = office.submitForm('/office/run-now');
    await expect.poll(readOverview, { timeout: 15_000 }).toContain('still running');
  });

  expect((await finalPage).html).not.toContain('still running');
});
