import { and, eq, lt, ne, not, sql, type SQL } from 'drizzle-orm';
import { newCustomers, orders } from '../../db/tables';
import { addMilliseconds, DAY_MS } from '../../durations';
import { exportChannels } from '../../erp/connections/tables';
import { EASYFATT } from '../../erp/easyfatt/settings';
import { matchExportableCustomers } from '../../erp/export/stage-records';
import type { StoredOrder } from '../../orders/find-order';
import { Badge } from '../kit/blocks';
import { useTexts } from '../page-state';
import { orderTexts } from './texts';

const isSent = eq(orders.status, 'sent');
const isNotHeld = eq(orders.held, false);

/** Only Easyfatt takes an order without a customer code: it creates the pending customer from the order. */
export const isWaitingForCustomer = sql`(${orders.customerCode} = '' and not exists (
  select from ${newCustomers} join ${exportChannels} on ${exportChannels.companyId} = ${newCustomers.companyId}
  where ${exportChannels.channel} = ${EASYFATT} and ${newCustomers.id} = ${orders.newCustomerId}
    and ${matchExportableCustomers(orders.companyId)}))`;

export const orderFilters = {
  all: ne(orders.status, 'cancelled'),
  held: and(isSent, eq(orders.held, true)),
  waiting: and(isSent, isNotHeld, eq(orders.exportState, 'waiting'), not(isWaitingForCustomer)),
  unanswered: and(isSent, isNotHeld, ne(orders.exportState, 'waiting')),
  accepted: eq(orders.status, 'accepted'),
  rejected: eq(orders.status, 'rejected'),
};

/** An answer is overdue for whatever was exported before this instant. */
export const getAnswerCutoff = (now: Date): Date => addMilliseconds(now, -DAY_MS);

export const matchOverdueOrders = (now: Date): SQL | undefined =>
  and(orderFilters.unanswered, lt(orders.exportedAt, getAnswerCutoff(now)));

const stateTones = {
  held: 'bad',
  customerPending: 'warn',
  waiting: 'neutral',
  exported: 'info',
  overdue: 'bad',
  accepted: 'good',
  rejected: 'neutral',
  cancelled: 'neutral',
} as const;

type OrderStateFields = Pick<StoredOrder, 'status' | 'held' | 'customerCode' | 'exportState' | 'exportedAt'>;

function getOrderState(order: OrderStateFields, now: Date): keyof typeof stateTones {
  if (order.status !== 'sent') return order.status;
  if (order.held) return 'held';
  if (order.exportState === 'waiting') return order.customerCode ? 'waiting' : 'customerPending';
  return order.exportedAt && order.exportedAt < getAnswerCutoff(now) ? 'overdue' : 'exported';
}

export function OrderBadge({ order, now }: { order: OrderStateFields; now: Date }) {
  const state = getOrderState(order, now);
  return <Badge tone={stateTones[state]}>{useTexts(orderTexts).states[state]}</Badge>;
}
