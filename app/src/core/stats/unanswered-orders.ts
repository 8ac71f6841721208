import { canonical, sum, type Decimal } from '@aco/domain/decimal';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { orders } from '../db/tables';
import { isNotTakenBack, readOutboxOrders, type DeviceOrder } from '../orders/outbox-orders';
import type { Account } from '../session/account';
import { matchAgent } from './sales-filter';

export interface UnansweredOrders {
  /** Oldest first. */
  orders: Pick<DeviceOrder, 'id' | 'number' | 'date' | 'customerName' | 'status' | 'held' | 'totalNet'>[];
  totalNet: Decimal;
}

/** Orders that are queued on this device, held or sent. `agentCode` '' selects every agent. */
export async function readUnansweredOrders(db: Db, account: Account, agentCode: string): Promise<UnansweredOrders> {
  const { id, number, date, customerName, status, held, totalNet } = orders;
  const receivedOrders = await db
    .select({ id, number, date, customerName, status, held, totalNet })
    .from(orders)
    .where(and(eq(status, 'sent'), isNotTakenBack, matchAgent(orders.agentCode, agentCode)))
    .orderBy(date, orders.receivedAt);
  const outboxOrders = (await readOutboxOrders(db, account))
    .filter((order) => order.status === 'queued' || order.status === 'sent')
    .filter((order) => !agentCode || order.agentCode === agentCode)
    .reverse();

  const unanswered = [...receivedOrders, ...outboxOrders];
  return { orders: unanswered, totalNet: canonical('money', sum(unanswered.map((order) => order.totalNet))) };
}
