import type { Order } from './records/orders';

export type OrderStatus = 'draft' | 'queued' | 'sent' | 'accepted' | 'rejected' | 'cancelled';

const moves: Record<OrderStatus, readonly OrderStatus[]> = {
  draft: ['queued'],
  queued: ['sent', 'rejected', 'cancelled'],
  sent: ['accepted', 'rejected', 'cancelled'],
  // An ERP may still cancel an order that it has confirmed.
  accepted: ['rejected'],
  rejected: [],
  cancelled: [],
};

export const canMove = (from: OrderStatus, to: OrderStatus): boolean => moves[from].includes(to);

/** The ERP may already have such an order. Only the office can look there, so a manager may not decide it. */
export const isOrderHeldByRestore = ({ held, holds }: Pick<Order, 'held' | 'holds'>): boolean =>
  held && holds.some((hold) => hold.code === 'server-restored');
