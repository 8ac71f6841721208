import { canMove, isOrderHeldByRestore } from '@aco/domain/order-status';
import type { StoredCompany } from '../companies/tables';
import type { Db } from '../db/connect';
import { lockOrder, updateOrder, type StoredOrder } from './find-order';
import { queueOrderMail } from './queue-order-mail';

export type OrderAnswer = { status: 'accepted'; erpNumber?: string } | { status: 'rejected'; reason: string };

type OrderAnswerResult =
  { ok: true; changed: boolean } | { ok: false; error: 'not-found' | 'already-answered' | 'order-held' };

/** A cumulative reply file repeats old answers, including the acceptance of an order that the ERP later cancelled. */
const isRepeatedAnswer = (order: StoredOrder, answer: OrderAnswer) =>
  answer.status === 'accepted' && answer.erpNumber
    ? order.erpNumber === answer.erpNumber
    : order.status === answer.status;

/** The ERP can have a held order only if it was exported before a restore. */
const isAwaitingApproval = (order: StoredOrder) => order.held && !isOrderHeldByRestore(order);

/** Records the answer of the ERP or the office to the order `id`. `db` may be a transaction. */
export function answerOrder(
  { db, now }: { db: Db; now: () => Date },
  company: StoredCompany,
  id: string,
  answer: OrderAnswer,
): Promise<OrderAnswerResult> {
  return db.transaction(async (transaction): Promise<OrderAnswerResult> => {
    const order = await lockOrder(transaction, company.id, id.toLowerCase());
    if (!order) return { ok: false, error: 'not-found' };
    if (isRepeatedAnswer(order, answer)) return { ok: true, changed: false };
    if (answer.status === 'accepted' && order.status === 'accepted' && order.erpNumber === '') {
      await updateOrder(transaction, order, { erpNumber: answer.erpNumber });
      return { ok: true, changed: true };
    }
    if (!canMove(order.status, answer.status)) return { ok: false, error: 'already-answered' };
    if (answer.status === 'accepted' && isAwaitingApproval(order)) return { ok: false, error: 'order-held' };

    const outcome =
      answer.status === 'accepted' ? { erpNumber: answer.erpNumber ?? '', exported: true } : { error: answer.reason };
    const changes = { ...outcome, status: answer.status, held: false, answeredAt: now() };
    await updateOrder(transaction, order, changes);
    await queueOrderMail(transaction, company, { ...order, ...changes }, now());
    return { ok: true, changed: true };
  });
}
