import * as f from '@aco/domain/records/fields';
import { and } from 'drizzle-orm';
import { z } from 'zod';
import { recordAudit } from '../../audit/record-audit';
import type { Context } from '../../context';
import { orders } from '../../db/tables';
import type { Server } from '../../http/server-type';
import { answerOrder } from '../../orders/answer-order';
import { decideHeldOrder } from '../../orders/decide-held-order';
import { lockOrder, matchOrder } from '../../orders/find-order';
import { journalRejection } from '../../restore/journal';
import { listAuditRows } from '../activity/history';
import { sendNotFound } from '../error-page';
import { idParams } from '../id-params';
import { getTexts, redirectWithNotice, sendPage } from '../send-page';
import { getAdmin, type Admin } from '../session';
import { OrderPage } from './order-page';
import { isWaitingForCustomer } from './order-state';
import { orderTexts } from './texts';

const answerForm = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted'), erpNumber: f.code.schema }),
  z.object({ status: z.literal('rejected'), reason: f.note.schema, wasExported: z.stringbool() }),
]);

/** Returns false if the order has changed since the admin loaded its page. */
function answerByHand(context: Context, admin: Admin, id: string, answer: z.infer<typeof answerForm>) {
  const { db, now } = context;
  return db.transaction(async (transaction) => {
    const order = await lockOrder(transaction, admin.company.id, id);
    const expectsExported = answer.status === 'accepted' || answer.wasExported;
    if (order?.exported !== expectsExported) return false;

    const result = await answerOrder({ db: transaction, now }, admin.company, id, answer);
    if (result.ok && result.changed) {
      const details = answer.status === 'accepted' ? answer.erpNumber : answer.reason;
      await recordAudit(transaction, admin, {
        action: `order-${answer.status}`,
        subjectId: id,
        subjectName: order.number,
        details,
      });
      if (answer.status === 'rejected') await journalRejection(context, admin.company, 'orders', order, answer.reason);
    }
    return result.ok;
  });
}

export function registerOrderPage(server: Server, context: Context): void {
  server.get('/orders/:id', { schema: { params: idParams } }, async (request, reply) => {
    const { company } = getAdmin(request);
    const [order] = await context.db.select().from(orders).where(matchOrder(company.id, request.params.id));
    if (!order) return sendNotFound(reply);
    const auditRows = await listAuditRows(context.db, company.id, order.id);
    return sendPage(reply, <OrderPage order={order} auditRows={auditRows} now={context.now()} />);
  });

  server.post('/orders/:id/approve', { schema: { params: idParams } }, async (request, reply) => {
    const { id } = request.params;
    const texts = getTexts(request, orderTexts);
    const admin = getAdmin(request);
    const result = await decideHeldOrder(context, admin, { id, decision: 'approve', reason: '' });
    if (!result.ok) return redirectWithNotice(reply, `/office/orders/${id}`, texts.alreadyDecided, 'bad');
    const waitingCount = await context.db.$count(orders, and(matchOrder(admin.company.id, id), isWaitingForCustomer));
    const notice = waitingCount > 0 ? texts.approvedWithoutCode : texts.approved;
    return redirectWithNotice(reply, `/office/orders/${id}`, notice);
  });

  server.post('/orders/:id/answer', { schema: { params: idParams, body: answerForm } }, async (request, reply) => {
    const { id } = request.params;
    const texts = getTexts(request, orderTexts);
    const isSaved = await answerByHand(context, getAdmin(request), id, request.body);
    if (!isSaved) return redirectWithNotice(reply, `/office/orders/${id}`, texts.alreadyDecided, 'bad');
    return redirectWithNotice(reply, `/office/orders/${id}`, texts.answerSaved);
  });
}
