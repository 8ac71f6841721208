import { beforeAll, describe, expect, it } from 'vitest';
import { getRelativeDay } from '../../support/sample-feeds';
import type { TestDevice } from '../../support/test-device';
import { fillDraft, readOrderList, useWholesalerFactory } from './order-fixtures';

const createCompany = useWholesalerFactory();
let agent: TestDevice;
let customer: TestDevice;
let idsByStatus: Record<string, string>;

beforeAll(async () => {
  const company = await createCompany();
  agent = company.agent;
  const accepted = await agent.submitOrder('C0042', [['VT-120', '1']]);
  const rejected = await agent.submitOrder('C0043', [['VT-120', '2']]);
  const sent = await agent.submitOrder('C0043', [['VT-120', '3']]);
  const held = await agent.submitOrder('C0046', [['VT-120', '4']]);
  await agent.sync();
  await company.erp.receiveOrders();
  await company.erp.acceptOrder(accepted);
  await company.erp.rejectOrder(rejected, 'Out of season');
  await agent.sync();
  const queued = await agent.submitOrder('C0042', [['VT-120', '5']]);
  const draft = await fillDraft(agent, 'C0042', { 'VT-120': '6' });
  idsByStatus = { draft, queued, held, sent, accepted, rejected };

  customer = await company.signIn('customer');
  await fillDraft(customer, 'C0042', { 'TE-100': '1' });
});

const readIds = async (device, filter = {}, limit = 100) =>
  (await readOrderList(device, filter, limit)).map((order) => order.id);

describe('the order list', () => {
  it('shows each order once, although the outbox keeps delivered ones', async () => {
    expect((await readIds(agent)).sort()).toEqual(Object.values(idsByStatus).sort());
  });

  it.each(['draft', 'queued', 'held', 'sent', 'accepted', 'rejected'])('filters by the status %s', async (status) => {
    expect(await readIds(agent, { status })).toEqual([idsByStatus[status]]);
  });

  it('filters by customer, with unsent work first', async () => {
    const { draft, queued, accepted } = idsByStatus;
    expect(await readIds(agent, { customerRef: 'C0042' })).toEqual([draft, queued, accepted]);
  });

  it.each([
    [{ from: getRelativeDay(0), to: getRelativeDay(1) }, 6],
    [{ from: getRelativeDay(2) }, 0],
    [{ to: getRelativeDay(-1) }, 0],
  ])('filters by the dates %o', async (filter, expectedCount) => {
    expect(await readIds(agent, filter)).toHaveLength(expectedCount);
  });

  it('returns the start of the full list for a smaller limit', async () => {
    expect(await readIds(agent, {}, 4)).toEqual((await readIds(agent)).slice(0, 4));
  });

  it('gives the reason for a rejection', async () => {
    expect(await readOrderList(agent, { status: 'rejected' })).toMatchObject([{ error: 'Out of season' }]);
  });

  it('shows a customer user the orders that an agent placed, and not the Cart', async () => {
    expect(await readIds(customer)).toEqual([idsByStatus.accepted]);
  });
});
