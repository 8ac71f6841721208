import { auditLog } from '@aco/server/audit/tables';
import { answerOrder } from '@aco/server/orders/answer-order';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { buildOrderBody, createApiClient } from '../../support/api-client';
import { useApiCompanyFactory } from './order-fixtures';

const createCompany = useApiCompanyFactory();
const belowFloor = { unitPrice: '7.00' };

describe('take-back', () => {
  test('an id cancelled before its order arrives stays cancelled', async () => {
    const { agent, erp } = await createCompany();
    const body = buildOrderBody();
    await agent.post('/orders/take-back', { id: body.id });
    expect((await agent.post('/orders', body)).body.status).toBe('cancelled');
    expect(await erp.receiveOrderIds()).toEqual([]);
  });

  test('racing an upload and an export, each order is either taken back or exported', async () => {
    const { agent, erp } = await createCompany();
    const bodies = Array.from({ length: 20 }, () => buildOrderBody());
    for (const body of bodies.slice(5)) await agent.post('/orders', body);

    const keptIds = [];
    async function takeAllBack() {
      for (const body of bodies) {
        const [takeBack] = await Promise.all([agent.post('/orders/take-back', body), agent.post('/orders', body)]);
        if (!takeBack.body.takenBack) keptIds.push(body.id);
      }
    }
    await Promise.all([takeAllBack(), erp.receiveOrders()]);
    expect((await erp.receiveOrderIds()).toSorted()).toEqual(keptIds.toSorted());
  });

  test('only the author can take an order back', async () => {
    const { agent, createUser } = await createCompany();
    const { id } = await agent.postOrder();
    const customer = await createApiClient(await createUser('customer'));
    expect((await customer.post('/orders/take-back', { id })).body.takenBack).toBe(false);
  });
});

describe('approval', () => {
  test('a held order is exported at its own price only after approval', async () => {
    const { agent, createUser, erp } = await createCompany();
    const { id } = await agent.postOrder(belowFloor);
    expect(await erp.receiveOrders()).toEqual([]);

    await (await createApiClient(await createUser('manager'))).post('/orders/decide', { id, decision: 'approve' });
    expect(await erp.receiveOrders()).toMatchObject([{ order_id: id, lines: [{ unit_price: '7.00' }] }]);
  });

  test('an agent cannot approve', async () => {
    const { agent } = await createCompany();
    const { id } = await agent.postOrder(belowFloor);
    expect(await agent.post('/orders/decide', { id, decision: 'approve' })).toMatchObject({
      status: 403,
      body: { id },
    });
  });

  test('a repeated approval succeeds and is audited once', async () => {
    const { agent, context, createUser } = await createCompany();
    const { id } = await agent.postOrder(belowFloor);
    const manager = await createApiClient(await createUser('manager'));
    await manager.post('/orders/decide', { id, decision: 'approve' });
    expect((await manager.post('/orders/decide', { id, decision: 'approve' })).status).toBe(200);
    expect(await context.db.select().from(auditLog).where(eq(auditLog.subjectId, id))).toMatchObject([
      { action: 'order-approved', actorEmail: manager.session.user.email },
    ]);
  });

  test('a rejected order cannot be approved afterwards', async () => {
    const { agent, createUser, getOrder } = await createCompany();
    const { id } = await agent.postOrder(belowFloor);
    const manager = await createApiClient(await createUser('manager'));
    await manager.post('/orders/decide', { id, decision: 'reject', reason: 'Too low' });
    expect((await manager.post('/orders/decide', { id, decision: 'approve' })).status).toBe(409);
    expect(await getOrder(id)).toMatchObject({ status: 'rejected', error: 'Too low' });
  });
});

describe('answers', () => {
  test('a repeated acceptance does not revive an order that the ERP later rejected', async () => {
    const { agent, context, company, erp, getOrder } = await createCompany();
    const { id } = await agent.postOrder();
    await erp.acceptOrder(id, 'SO-1');
    await erp.rejectOrder(id, 'Out of stock');
    expect(await answerOrder(context, company, id, { status: 'accepted', erpNumber: 'SO-1' })).toEqual({
      ok: true,
      changed: false,
    });
    expect((await getOrder(id)).status).toBe('rejected');
  });

  test('a reply cannot accept a held order', async () => {
    const { agent, context, company } = await createCompany();
    const { id } = await agent.postOrder(belowFloor);
    expect(await answerOrder(context, company, id, { status: 'accepted' })).toEqual({ ok: false, error: 'order-held' });
  });
});
