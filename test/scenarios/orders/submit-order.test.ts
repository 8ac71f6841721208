import { describe, expect, it } from 'vitest';
import { addFreeGoods } from '../../../app/src/core/drafts/add-free-goods';
import { setLineNote, signDraft, updateHeader } from '../../../app/src/core/drafts/change-details';
import { setPrice } from '../../../app/src/core/drafts/change-price';
import { removeLine } from '../../../app/src/core/drafts/remove-line';
import { duplicateOrder } from '../../../app/src/core/orders/duplicate-order';
import { submitDraft } from '../../../app/src/core/orders/submit-draft';
import { queueCustomer } from '../../support/customer-fixtures';
import { getRelativeDay } from '../../support/sample-feeds';
import { unwrapResult } from '../../support/test-device';
import { wholesaleFeeds } from '../../support/wholesale-feeds';
import {
  createRefusal,
  createReservedPrice,
  fillDraft,
  pump,
  readLines,
  readOrder,
  readOrderList,
  readReview,
  useWholesalerFactory,
  valve,
} from './order-fixtures';

const createCompany = useWholesalerFactory();

async function createDraft(quantities: Record<string, string> = { 'VT-120': '3' }) {
  const company = await createCompany();
  const { agent } = company;
  return { company, agent, draftId: await fillDraft(agent, 'C0042', quantities) };
}

describe('submit', () => {
  it('makes one outbox entry for a double tap', async () => {
    const { agent, draftId } = await createDraft();
    await Promise.all([submitDraft(agent.account, draftId), submitDraft(agent.account, draftId)]);
    expect(await readOrderList(agent)).toMatchObject([{ id: draftId, status: 'queued', totalNet: '24.00' }]);
  });

  it('keeps the draft and queues nothing if its transaction fails', async () => {
    const { agent, draftId } = await createDraft();
    agent.controls.beforeSql = (sql) => {
      if (sql.startsWith('delete from "drafts"')) throw new Error('disk full');
    };
    await expect(submitDraft(agent.account, draftId)).rejects.toThrow();
    expect(await readOrderList(agent)).toMatchObject([{ id: draftId, status: 'draft', lineCount: 1 }]);
  });

  it('refuses a draft without lines', async () => {
    const { agent, draftId } = await createDraft();
    await removeLine(agent.account, valve);
    expect(await submitDraft(agent.account, draftId)).toEqual(createRefusal('no-lines'));
  });

  it('refuses a delivery date in the past', async () => {
    const { agent, draftId } = await createDraft();
    await updateHeader(agent.account, draftId, { deliveryDate: getRelativeDay(-1) });
    expect(await submitDraft(agent.account, draftId)).toEqual(createRefusal('delivery-date-past'));
  });

  it('gives different numbers to the orders of two devices', async () => {
    const { company, agent } = await createDraft();
    const otherDevice = await company.signIn('agent');
    const numbers = new Set();
    for (const device of [agent, agent, otherDevice]) {
      const orderId = await device.submitOrder('C0043', [['TE-100', '1']]);
      numbers.add((await readOrder(device, orderId)).number);
    }
    expect(numbers.size).toBe(3);
  });

  it('carries everything that was entered to the ERP', async () => {
    const { company, agent, draftId } = await createDraft({ 'VT-120': '9', 'CF-250': '10' });
    const deliveryDate = getRelativeDay(3);
    await addFreeGoods(agent.account, valve, { qty: '1' });
    await setLineNote(agent.account, valve, 'Red handle');
    await updateHeader(agent.account, draftId, {
      shipToCode: 'S1',
      reference: 'PO-7',
      notes: '=1+1 <b>',
      deliveryDate,
    });
    const { number } = unwrapResult(await submitDraft(agent.account, draftId));
    await agent.sync();
    expect(await company.erp.receiveOrders()).toMatchObject([
      {
        number,
        ship_to_code: 'S1',
        reference: 'PO-7',
        notes: '=1+1 <b>',
        delivery_date: deliveryDate,
        total_net: '144.54',
        lines: [
          { item_code: 'VT-120', qty: 9, unit_price: '8.00', note: 'Red handle' },
          { item_code: 'CF-250', unit_price: '12.40', discount: '35+10', discount_pct: '41.5' },
          { item_code: 'VT-120', qty: 1, kind: 'free' },
        ],
      },
    ]);
  });

  it('keeps the signature with the order', async () => {
    const { agent, draftId } = await createDraft();
    await signDraft(agent.account, draftId, 'M1 1L20 30');
    await submitDraft(agent.account, draftId);
    await agent.sync();
    expect(await readOrder(agent, draftId)).toMatchObject({ isReceived: true, signature: 'M1 1L20 30' });
  });

  it('sends a draft whose customer has moved to another agent, for approval', async () => {
    const { company, agent, draftId } = await createDraft();
    await company.importFeeds({ customers: wholesaleFeeds.customers.map((row) => ({ ...row, agent_code: 'A2' })) });
    await agent.sync();
    await submitDraft(agent.account, draftId);
    await agent.sync();
    expect(await readOrder(agent, draftId)).toMatchObject({ held: true, holds: [{ code: 'customer-moved' }] });
  });
});

describe('an order for a pending customer', () => {
  async function createPendingOrder() {
    const company = await createCompany();
    const customerId = await queueCustomer(company.agent);
    return { ...company, customerId, orderId: await company.agent.submitOrder(customerId, [['VT-120', '1']]) };
  }

  it('stays queued while the upload of the customer fails', async () => {
    const { agent, orderId } = await createPendingOrder();
    agent.controls.interceptor = async (path, forward) =>
      path === '/customers' ? new Response('', { status: 502 }) : forward();
    await agent.sync();
    expect(await readOrder(agent, orderId)).toMatchObject({ status: 'queued' });
  });

  it('is kept and says so when the customer is rejected', async () => {
    const { agent, erp, customerId, orderId } = await createPendingOrder();
    await agent.sync();
    await erp.receiveCustomers();
    await erp.rejectCustomer(customerId, 'Unknown address');
    await agent.sync();
    expect(await readOrder(agent, orderId)).toMatchObject({ status: 'sent', isCustomerRejected: true });
  });
});

describe('a duplicate', () => {
  it('takes current prices, drops withdrawn items and says so', async () => {
    const { company, agent, draftId } = await createDraft({ 'VT-120': '3', 'OL-006': '6', 'EL-090': '1' });
    await submitDraft(agent.account, draftId);
    const items = wholesaleFeeds.items.filter((item) => item.code !== 'OL-006');
    await company.importFeeds({ ...createReservedPrice('9.00'), items });
    await agent.sync();
    await duplicateOrder(agent.account, draftId);
    expect(await readReview(agent)).toMatchObject({
      totals: { net: '29.20' },
      draft: {
        changes: [
          { itemCode: 'VT-120', kind: 'net-price', before: '8', after: '9' },
          { itemCode: 'OL-006', kind: 'removed' },
        ],
      },
    });
  });

  it('keeps a typed price only for an item priced on request', async () => {
    const { agent, draftId } = await createDraft();
    await setPrice(agent.account, valve, { unitPrice: '7.50' });
    await setPrice(agent.account, pump, { unitPrice: '450' });
    await submitDraft(agent.account, draftId);
    await duplicateOrder(agent.account, draftId);
    expect(await readLines(agent)).toMatchObject([{ unitPrice: '8.00' }, { unitPrice: '450.00' }]);
  });

  it('leaves out free goods for a customer user', async () => {
    const { company, agent, draftId } = await createDraft({ 'VT-120': '9' });
    await addFreeGoods(agent.account, valve, { qty: '1' });
    await submitDraft(agent.account, draftId);
    await agent.sync();
    const customer = await company.signIn('customer');
    await duplicateOrder(customer.account, draftId);
    expect(await readLines(customer)).toMatchObject([{ kind: 'sale', qty: '9' }]);
  });
});
