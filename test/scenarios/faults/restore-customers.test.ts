import { beforeAll, describe, expect, test } from 'vitest';
import { queueCustomer } from '../../support/customer-fixtures';
import { createOfficeClient } from '../../support/office-client';
import { readOrder } from '../orders/order-fixtures';
import { sendOrder, useRestorableCompanyFactory } from './restore-fixture';

const createCompany = useRestorableCompanyFactory();

describe('a new customer exported after a backup that is restored with its data directory', () => {
  const vatNumbers = { listedBefore: 'US101', listedAfter: 'US102', unanswered: 'US103', released: 'US104' };
  const customerIds: Record<string, string> = {};
  const orderIds: Record<string, string> = {};
  let fixture: Awaited<ReturnType<typeof createCompany>>;

  const importCustomer = (code: string, vatNumber: string) =>
    fixture.importFeeds({
      'customers.partial': [
        { code, name: 'Bar Centrale', vat_number: vatNumber, country: 'US', agent_code: 'A1', price_list: 'L1' },
      ],
    });
  const countExports = async (id: string) =>
    (await fixture.erp.receiveCustomers()).filter((customer) => customer.customer_id === id).length;

  beforeAll(async () => {
    fixture = await createCompany();
    const { agent } = fixture;
    const secondDevice = await fixture.signIn('agent');
    await fixture.createBackup();
    for (const [name, vatNumber] of Object.entries(vatNumbers)) {
      customerIds[name] = await queueCustomer(agent, { vatNumber, country: 'US' });
      orderIds[name] = await sendOrder(agent, customerIds[name]);
    }
    await secondDevice.sync();
    orderIds.ofSecondDevice = await sendOrder(secondDevice, customerIds.listedBefore);
    await fixture.erp.receiveCustomers();

    await fixture.restoreEverything();
    await importCustomer('C0101', vatNumbers.listedBefore);
    await secondDevice.sync();
    await agent.sync();
  });

  test('is linked to the customer that the ERP already lists', async () => {
    expect(await readOrder(fixture.agent, orderIds.listedBefore)).toMatchObject({ customerCode: 'C0101' });
  });

  test('receives an order that another device offered before the customer', async () => {
    expect(await readOrder(fixture.agent, orderIds.ofSecondDevice)).toMatchObject({ customerCode: 'C0101' });
  });

  test('is linked to the customer that the ERP lists later', async () => {
    await importCustomer('C0102', vatNumbers.listedAfter);
    await fixture.agent.sync();

    expect(await readOrder(fixture.agent, orderIds.listedAfter)).toMatchObject({ customerCode: 'C0102' });
  });

  test('is not exported again', async () => {
    expect(await countExports(customerIds.unanswered)).toBe(1);
  });

  test('is exported again when the office releases it', async () => {
    const office = await createOfficeClient(await fixture.createUser('admin', { language: 'en' }));
    const path = `/office/customers/${customerIds.released}`;
    expect((await office.getPage(path)).html).toContain('Held after a restore');
    await office.submitForm(path, { status: 'released' });

    expect(await countExports(customerIds.released)).toBe(2);
  });
});
