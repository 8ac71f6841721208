import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { StoredNewCustomer } from '../../customers/find-new-customer';
import { newCustomers, orders } from '../../db/tables';
import { isHeldByRestore } from '../../restore/reconcile-customer';
import { Badge } from '../kit/blocks';
import { getAnswerCutoff } from '../orders/order-state';
import { useTexts } from '../page-state';
import { customerTexts } from './texts';

const hasUnansweredOrders = sql`exists (select from ${orders} where ${orders.companyId} = ${newCustomers.companyId}
  and ${orders.newCustomerId} = ${newCustomers.id} and ${orders.status} = 'sent')`;

export const customerFilters = {
  all: ne(newCustomers.status, 'cancelled'),
  pending: eq(newCustomers.status, 'pending'),
  blocked: and(inArray(newCustomers.status, ['rejected', 'cancelled']), hasUnansweredOrders),
  synced: eq(newCustomers.status, 'synced'),
  rejected: eq(newCustomers.status, 'rejected'),
};

const stateTones = {
  pending: 'warn',
  overdue: 'bad',
  held: 'bad',
  synced: 'good',
  rejected: 'neutral',
  cancelled: 'neutral',
} as const;

export function CustomerBadge({ customer, now }: { customer: StoredNewCustomer; now: Date }) {
  const isOverdue = customer.status === 'pending' && customer.receivedAt < getAnswerCutoff(now);
  const unheldState = isOverdue ? 'overdue' : customer.status;
  const state = isHeldByRestore(customer) ? 'held' : unheldState;
  return <Badge tone={stateTones[state]}>{useTexts(customerTexts).states[state]}</Badge>;
}
