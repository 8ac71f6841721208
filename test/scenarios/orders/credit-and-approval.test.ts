import { describe, expect, it } from 'vitest';
import { setPrice } from '../../../app/src/core/drafts/change-price';
import { readCreditStatus } from '../../../app/src/core/orders/credit-status';
import { sendDecision } from '../../../app/src/core/orders/decide-order';
import { submitDraft } from '../../../app/src/core/orders/submit-draft';
import { getRelativeDay } from '../../support/sample-feeds';
import { unwrapResult } from '../../support/test-device';
import { fillDraft, readOrder, readReview, useWholesalerFactory, valve } from './order-fixtures';

const createCompany = useWholesalerFactory();

describe('credit', () => {
  const readCredit = (device, customerRef) => device.read((db) => readCreditStatus(db, device.account, customerRef));

  it('is known before the first line', async () => {
    const { agent } = await createCompany();
    expect(await readCredit(agent, 'C0042')).toMatchObject({ overdue: '60.00', blocked: false, overLimit: false });
    expect(await readCredit(agent, 'C0046')).toMatchObject({ overdue: null, blocked: true });
  });

  it('counts an order once, from the outbox and then from the mirror', async () => {
    const { agent } = await createCompany();
    await agent.submitOrder('C0045', [['TE-100', '20']]);
    const expected = { used: '146.40', limit: '100.00', overLimit: true };
    expect(await readCredit(agent, 'C0045')).toMatchObject(expected);
    await agent.sync();
    expect(await readCredit(agent, 'C0045')).toMatchObject(expected);
  });

  it.each([
    { invoiceOffset: 0, expectedHolds: [{ code: 'over-credit-limit' }] },
    { invoiceOffset: 2, expectedHolds: [] },
  ])(
    'predicts the hold of the server with an invoice dated $invoiceOffset days after an earlier order',
    async ({ invoiceOffset, expectedHolds }) => {
      const company = await createCompany();
      const { agent } = company;
      await agent.submitOrder('C0045', [['TE-100', '10']]);
      const invoice = {
        type: 'invoice',
        number: '1',
        date: getRelativeDay(invoiceOffset),
        customer_code: 'C0045',
        total: '73.20',
      };
      await company.importFeeds({ documents: [invoice] });
      await agent.sync();

      const draftId = await fillDraft(agent, 'C0045', { 'TE-100': '10' });
      expect((await readReview(agent, 'C0045')).holds).toMatchObject(expectedHolds);
      await submitDraft(agent.account, draftId);
      await agent.sync();
      expect((await readOrder(agent, draftId)).holds).toMatchObject(expectedHolds);
    },
  );

  it('is not shown to a customer user', async () => {
    const customer = await (await createCompany()).signIn('customer');
    expect(await readCredit(customer, 'C0042')).toBeNull();
  });
});

describe('an exception', () => {
  async function createHeldOrder() {
    const company = await createCompany();
    const { agent } = company;
    const input = { unitPrice: '7.00', exceptionReason: 'Matches a competitor' };
    const { draftId: id } = unwrapResult(await setPrice(agent.account, valve, input));
    await submitDraft(agent.account, id);
    await agent.sync();
    return { company, agent, manager: await company.signIn('manager'), id };
  }

  it('reaches the ERP at the typed price only after approval', async () => {
    const { company, manager, id } = await createHeldOrder();
    expect(await company.erp.receiveOrders()).toEqual([]);
    await sendDecision(manager.account, { id, decision: 'approve' });
    expect(await company.erp.receiveOrders()).toMatchObject([{ lines: [{ unit_price: '7.00' }] }]);
  });

  it('shows the agent why it was rejected', async () => {
    const { agent, manager, id } = await createHeldOrder();
    await sendDecision(manager.account, { id, decision: 'reject', reason: 'Margin too low' });
    await agent.sync();
    expect(await readOrder(agent, id)).toMatchObject({ status: 'rejected', error: 'Margin too low' });
  });

  it('cannot be approved after a rejection', async () => {
    const { manager, id } = await createHeldOrder();
    await sendDecision(manager.account, { id, decision: 'reject', reason: 'Margin too low' });
    expect(await sendDecision(manager.account, { id, decision: 'approve' })).toBe('already-decided');
  });

  it('cannot be decided offline', async () => {
    const { manager, id } = await createHeldOrder();
    manager.goOffline();
    expect(await sendDecision(manager.account, { id, decision: 'approve' })).toBe('unreachable');
  });
});
