import { randomUUID } from 'node:crypto';
import { companies } from '@aco/server/companies/tables';
import { expect, onTestFinished, test } from 'vitest';
import { newCustomers, orders } from '../../app/src/core/db/tables';
import { enqueue } from '../../app/src/core/sync/outbox';
import { startFakeErp } from '../../dev/fake-erp';
import { useTestEnvironment } from '../support/use-test-environment';

async function startAgentWithFakeErp() {
  const { context, company, signIn } = await useTestEnvironment();
  onTestFinished(startFakeErp(context, company, 20).stop);
  const agent = await signIn('agent');

  async function pullRows(table) {
    await agent.sync();
    return agent.read((db) => db.select().from(table));
  }
  const waitForRow = (table, expected) =>
    expect.poll(() => pullRows(table), { timeout: 20_000 }).toMatchObject([expected]);
  return { context, agent, waitForRow };
}

function submitCustomer(agent, name) {
  const address = { address: '', city: '', postcode: '', province: '', country: 'IT' };
  const payload = {
    id: randomUUID(),
    name,
    vatNumber: 'IT90000010372',
    ...address,
    email: '',
    phone: '',
    priceList: '',
  };
  return agent.account.store.write((db) => enqueue(db, { kind: 'newCustomer', payload, at: new Date() }));
}

test('accepts an ordinary order', async () => {
  const { agent, waitForRow } = await startAgentWithFakeErp();
  await agent.submitOrder('C0042', [['VT-120', '3']]);
  await waitForRow(orders, { status: 'accepted', erpNumber: 'OV-1001' });
});

test('rejects an order for 10,000 units, naming the item', async () => {
  const { agent, waitForRow } = await startAgentWithFakeErp();
  await agent.submitOrder('C0042', [['VI-008', '10000']]);
  await waitForRow(orders, { status: 'rejected', error: expect.stringContaining('VI-008') });
});

test('reads an order that is exported as CSV', async () => {
  const { context, agent, waitForRow } = await startAgentWithFakeErp();
  await context.db.update(companies).set({ exportFormat: 'csv' });
  await agent.submitOrder('C0042', [['VT-120', '3']]);
  await waitForRow(orders, { status: 'accepted' });
});

test('gives a new customer a code', async () => {
  const { agent, waitForRow } = await startAgentWithFakeErp();
  await submitCustomer(agent, 'Neri Srl');
  await waitForRow(newCustomers, { status: 'synced', erpCode: expect.stringMatching(/^N\w{6}$/) });
});

test('rejects a new customer whose name has the rejection keyword', async () => {
  const { agent, waitForRow } = await startAgentWithFakeErp();
  await submitCustomer(agent, 'Reject Srl');
  await waitForRow(newCustomers, { status: 'rejected' });
});
