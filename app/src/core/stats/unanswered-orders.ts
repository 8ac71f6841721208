import { canonical, sum, type Decimal } from '@aco/domain/decimal';
import { and, count, eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { orders } from '../db/tables';
import { isNotTakenBack, readOutboxOrders, type DeviceOrder } from '../orders/outbox-orders';
import type { Account } from '../session/account';
import { matchAgent, sumMoney } from './sales-filter';

interface UnansweredOrders {
  /** Oldest first. */
  orders: Pick<DeviceOrder, 'id' | 'number' | 'date' | 'customerName' | 'status' | 'held' | 'totalNet'>[];
  orderCount: number;
  totalNet: Decimal;
}

/**
 * Orders that are queued on this device, held or sent. `agentCode` '' selects every agent.
 * `limit` applies to `orders`; the count and the total cover all of them.
 */
export async function readUnansweredOrders(
  db: Db,
  account: Account,
  agentCode: string,
  limit: number,
): Promise<UnansweredOrders> {
  const { id, number, date, customerName, status, held, totalNet } = orders;
  const isUnanswered = and(eq(status, 'sent'), isNotTakenBack, matchAgent(orders.agentCode, agentCode));
  const receivedOrders = await db
    .select({ id, number, date, customerName, status, held, totalNet })
    .from(orders)
    .where(isUnanswered)
    .orderBy(date, orders.receivedAt)
    .limit(limit);
  const [receivedTotals] = await db
    .select({ orderCount: count(), totalNet: sumMoney(totalNet) })
    .from(orders)
    .where(isUnanswered);
  if (!receivedTotals) throw new Error('The order aggregate returned no row');
  const outboxOrders = (await readOutboxOrders(db, account))
    .filter((order) => order.status === 'queued' || order.status === 'sent')
    .filter((order) => !agentCode || order.agentCode === agentCode)
    .reverse();

  return {
    orders: [...receivedOrders, ...outboxOrders].slice(0, limit),
    orderCount: receivedTotals.orderCount + outboxOrders.length,
    totalNet: canonical('money', sum([receivedTotals.totalNet, ...outboxOrders.map((order) => order.totalNet)])),
  };
}
