import { and, eq, isNull, or } from 'drizzle-orm';
import type { Db } from '../db/store';
import { orders } from '../db/tables';
import { refuseWith, succeedWith, type DraftResult } from '../drafts/draft-result';
import { insertDraft, writeUnlessReadOnly } from '../drafts/edit-draft';
import { replaceLines } from '../drafts/save-line';
import { drafts } from '../drafts/tables';
import type { Account } from '../session/account';
import { enqueue, entriesOf } from '../sync/outbox';
import { outbox } from '../sync/tables';
import { findOrder, type OrderDetail } from './find-order';
import { pickHeader } from './order-header';

interface TakeBack {
  draftId: string;
  /** The draft stays hidden until the server consents; see `settleTakeBack`. */
  awaitsConsent: boolean;
}

/** Only its author takes an order back, and only while it has not gone to the ERP. */
export function canTakeBack(order: OrderDetail, userId: string): boolean {
  const isOpen = order.status === 'queued' || order.status === 'sent' || Boolean(order.upload?.refusal);
  return isOpen && order.createdBy === userId && !order.exported && !order.takeBack;
}

/** Deletes the order's outbox entry if the server cannot have the order: no upload was tried, or it was refused. */
async function cancelLocally(db: Db, orderId: string): Promise<boolean> {
  const isUnknownToServer = or(isNull(outbox.firstTriedIn), eq(outbox.state, 'refused'));
  const deleted = await db
    .delete(outbox)
    .where(and(eq(outbox.kind, 'order'), eq(outbox.id, orderId), isUnknownToServer))
    .returning({ seq: outbox.seq });
  return deleted.length > 0;
}

async function requestConsent(db: Db, account: Account, orderId: string): Promise<void> {
  const [orderEntry] = await entriesOf(db, 'order', eq(outbox.id, orderId));
  const orderEpoch = orderEntry?.firstTriedIn ?? account.profile().epoch;
  await enqueue(db, { kind: 'takeBack', payload: { id: orderId, orderEpoch }, at: account.now() });
}

/** Turns an order into a draft with a new id, at its submitted prices. A repeated call does not queue a second request. */
export function takeBackOrder(account: Account, orderId: string): Promise<DraftResult<TakeBack>> {
  return writeUnlessReadOnly<TakeBack>(account, async (db) => {
    const [pending] = await db.select({ id: drafts.id }).from(drafts).where(eq(drafts.pendingTakeBackId, orderId));
    if (pending) return succeedWith({ draftId: pending.id, awaitsConsent: true });
    const order = await findOrder(db, account, orderId);
    if (order?.createdBy !== account.userId) return refuseWith('order-not-found');
    if (!canTakeBack(order, account.userId)) return refuseWith('already-exported');

    const awaitsConsent = order.isReceived || !(await cancelLocally(db, orderId));
    if (awaitsConsent) await requestConsent(db, account, orderId);

    const draftId = account.device.newId();
    await insertDraft(db, account, {
      ...pickHeader(order),
      id: draftId,
      customerCode: order.customerCode,
      newCustomerId: order.customerCode ? '' : order.newCustomerId,
      customerName: order.customerName,
      pendingTakeBackId: awaitsConsent ? orderId : '',
    });
    await replaceLines(db, draftId, order.lines);
    return succeedWith({ draftId, awaitsConsent });
  });
}

/** Clears the attention flag of an order that the server has. The refusal of one that only this device has stays. */
export function dismissRefusals(account: Account, orderId: string): Promise<DraftResult> {
  return writeUnlessReadOnly(account, async (db) => {
    const isReceived = (await db.$count(orders, eq(orders.id, orderId))) > 0;
    const isDismissible = isReceived ? undefined : eq(outbox.kind, 'takeBack');
    await db.delete(outbox).where(and(eq(outbox.id, orderId), eq(outbox.state, 'refused'), isDismissible));
    return succeedWith(null);
  });
}
