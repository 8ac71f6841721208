import type { Refusal } from '@aco/domain/protocol/endpoint';
import type { ShipTo } from '@aco/domain/records/customers';
import { and, eq, inArray } from 'drizzle-orm';
import { findCustomer } from '../customers/find-customer';
import { findUncodedCustomer } from '../customers/uncoded-customers';
import type { Db } from '../db/store';
import { newCustomers, orders, shipTos } from '../db/tables';
import type { Account } from '../session/account';
import { needsAttention } from '../sync/outbox';
import { outbox } from '../sync/tables';
import { isNotTakenBack, readOutboxOrders, type DeviceOrder } from './outbox-orders';

/** An order's upload or take-back that is still queued, or that the server refused. */
export interface OpenUpload {
  needsAttention: boolean;
  refusal: Refusal | null;
}

export interface OrderDetail extends DeviceOrder {
  /** Whether it comes from the mirror rather than the outbox. */
  isReceived: boolean;
  /** The order waits for a new customer that was rejected, or deleted on another device. */
  isCustomerRejected: boolean;
  shipTo: ShipTo | null;
  upload: OpenUpload | null;
  takeBack: OpenUpload | null;
}

async function findOpenUpload(db: Db, kind: 'order' | 'takeBack', orderId: string): Promise<OpenUpload | null> {
  const isOpen = and(eq(outbox.id, orderId), eq(outbox.kind, kind), inArray(outbox.state, ['queued', 'refused']));
  const [entry] = await db.select({ needsAttention, refusal: outbox.refusal }).from(outbox).where(isOpen);
  return entry ? { needsAttention: Boolean(entry.needsAttention), refusal: entry.refusal } : null;
}

async function isRejectedOrDeleted(db: Db, newCustomerId: string): Promise<boolean> {
  const customer = await findUncodedCustomer(db, newCustomerId);
  if (customer) return customer.status === 'rejected';
  // A corrected submission is cancelled too, but `findCustomer` follows it to its correction.
  const isCancelled = and(eq(newCustomers.id, newCustomerId), eq(newCustomers.status, 'cancelled'));
  return (await db.$count(newCustomers, isCancelled)) > 0 && !(await findCustomer(db, newCustomerId));
}

/** A submitted order. Null for a draft, and for an order that was taken back. */
export async function findOrder(db: Db, account: Account, orderId: string): Promise<OrderDetail | null> {
  const [received] = await db
    .select()
    .from(orders)
    .where(and(eq(orders.id, orderId), isNotTakenBack));
  const order = received ?? (await readOutboxOrders(db, account, { orderId }))[0];
  if (!order) return null;
  const [shipTo = null] = await db
    .select()
    .from(shipTos)
    .where(and(eq(shipTos.customerCode, order.customerCode), eq(shipTos.code, order.shipToCode)));
  return {
    ...order,
    isReceived: received !== undefined,
    isCustomerRejected: !order.customerCode && (await isRejectedOrDeleted(db, order.newCustomerId)),
    shipTo,
    upload: await findOpenUpload(db, 'order', orderId),
    takeBack: await findOpenUpload(db, 'takeBack', orderId),
  };
}
