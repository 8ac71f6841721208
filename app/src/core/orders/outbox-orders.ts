import type { OrderStatus } from '@aco/domain/order-status';
import { orderTotals } from '@aco/domain/order-totals';
import type { Order, OrderLine } from '@aco/domain/records/orders';
import { and, sql } from 'drizzle-orm';
import type { CustomerRef } from '../customers/find-customer';
import type { Db } from '../db/store';
import type { Account } from '../session/account';
import { entriesOf, type Entry } from '../sync/outbox';
import { outbox } from '../sync/tables';
import { matchCustomer } from './match-customer';
import { pickHeader } from './order-header';

/** An order as stored on this device, from the mirror or from the outbox. */
export type DeviceOrder = Omit<Order, 'status'> & { status: OrderStatus };

const payloadCustomer = {
  customerCode: sql`${outbox.payload} ->> 'customerCode'`,
  newCustomerId: sql`${outbox.payload} ->> 'newCustomerId'`,
};

// The subquery reads only indexes, so the payloads of the delivered orders that the outbox retains are not parsed.
const isUnmirrored = sql`seq in (select seq from outbox where kind = 'order' and id not in (select id from orders))`;

const pendingTakeBackIds = sql`(select id from outbox where kind = 'takeBack' and state = 'queued' and reply is null)`;

function toDeviceOrder(
  { id, payload, reply, refusal, state, queuedAt }: Entry<'order'>,
  account: Account,
): DeviceOrder {
  const { user } = account.profile();
  // The protocol lets other clients omit line fields, but `submitDraft` writes them all.
  const lines = payload.lines as OrderLine[];
  const totals = orderTotals(lines);
  const statusByState = { queued: 'queued', refused: 'rejected', delivered: reply?.status ?? 'sent' } as const;
  return {
    id,
    number: payload.number ?? '',
    date: payload.date ?? '',
    receivedAt: queuedAt,
    customerCode: payload.customerCode ?? '',
    newCustomerId: payload.newCustomerId ?? '',
    customerName: payload.customerName ?? '',
    agentCode: user.agentCode,
    createdBy: user.id,
    createdByName: user.name,
    ...pickHeader(payload),
    totalNet: totals.net,
    totalVat: totals.vat,
    status: statusByState[state],
    held: state === 'delivered' && Boolean(reply?.heldReason),
    holds: [],
    exported: false,
    erpNumber: '',
    error: refusal?.error ?? '',
    lineCount: lines.length,
    lines,
  };
}

/** The orders submitted on this device that the mirror does not have, newest first. */
export async function readOutboxOrders(
  db: Db,
  account: Account,
  { orderId, customerRef }: { orderId?: string; customerRef?: CustomerRef } = {},
): Promise<DeviceOrder[]> {
  const filter = and(
    isUnmirrored,
    orderId === undefined ? undefined : sql`${outbox.id} = ${orderId}`,
    customerRef === undefined ? undefined : matchCustomer(payloadCustomer, customerRef),
  );
  const entries = await entriesOf(db, 'order', filter);
  return entries
    .map((entry) => toDeviceOrder(entry, account))
    .filter((order) => order.status !== 'cancelled')
    .reverse();
}

/**
 * Excludes cancelled orders from a query on the mirror. On the device that asked, the answer to the take-back decides
 * instead of the pulled status, so the order is listed exactly until its draft is.
 */
export const isNotTakenBack = sql`(orders.id in ${pendingTakeBackIds} or (orders.status <> 'cancelled'
  and orders.id not in (select id from outbox where kind = 'takeBack' and reply ->> 'takenBack')))`;
