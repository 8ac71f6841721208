import { isOrderHeldByRestore } from '@aco/domain/order-status';
import { recordAudit, type Actor } from '../audit/record-audit';
import type { StoredUser } from '../auth/tables';
import type { Context } from '../context';
import { journalRejection } from '../restore/journal';
import { answerOrder } from './answer-order';
import { lockOrder, updateOrder, type StoredOrder } from './find-order';

interface HoldDecision {
  id: string;
  decision: 'approve' | 'reject';
  reason: string;
}

type HoldDecisionResult =
  | { ok: true; status: StoredOrder['status'] }
  | { ok: false; error: 'order-not-found' | 'order-not-held' | 'order-held-for-office' };

function isRepeatedDecision({ status, holds }: StoredOrder, decision: HoldDecision['decision']): boolean {
  if (holds.length === 0) return false;
  return decision === 'reject' ? status === 'rejected' : status === 'sent' || status === 'accepted';
}

/** An approved order keeps its `holds`, as the record of what was approved. */
export function decideHeldOrder(
  context: Context,
  actor: Actor & { user: Pick<StoredUser, 'role'> },
  { id, decision, reason }: HoldDecision,
): Promise<HoldDecisionResult> {
  const { db, now } = context;
  return db.transaction(async (transaction): Promise<HoldDecisionResult> => {
    const order = await lockOrder(transaction, actor.company.id, id);
    if (!order) return { ok: false, error: 'order-not-found' };
    if (!order.held) {
      const isRepeated = isRepeatedDecision(order, decision);
      return isRepeated ? { ok: true, status: order.status } : { ok: false, error: 'order-not-held' };
    }
    if (isOrderHeldByRestore(order) && actor.user.role !== 'admin')
      return { ok: false, error: 'order-held-for-office' };

    const subject = { subjectId: id, subjectName: order.number, details: reason };
    if (decision === 'approve') {
      await updateOrder(transaction, order, { held: false });
      await recordAudit(transaction, actor, { action: 'order-approved', ...subject });
      return { ok: true, status: 'sent' };
    }
    await answerOrder({ db: transaction, now }, actor.company, id, { status: 'rejected', reason });
    await recordAudit(transaction, actor, { action: 'order-rejected', ...subject });
    await journalRejection(context, actor.company, 'orders', order, reason);
    return { ok: true, status: 'rejected' };
  });
}
