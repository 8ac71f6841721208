import { dayIn } from '@aco/domain/days';
import type { Hold } from '@aco/domain/records/orders';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../auth/tables';
import type { StoredCompany } from '../companies/tables';
import type { Db } from '../db/connect';
import { newCustomers, orders } from '../db/tables';
import { createUncodedCustomer } from './build-order';
import { checkOrder } from './check-order';
import { updateOrder } from './find-order';
import { readOrderTerms } from './read-order-terms';

const getHoldKey = ({ code, itemCode, allowed }: Hold) => JSON.stringify([code, itemCode, allowed]);

/**
 * Checks the unexported orders of the submission `newCustomerId` again, after a link or a correction has changed
 * their terms. An order is held only for reasons that it did not have before.
 */
export async function recheckWaitingOrders(
  transaction: Db,
  company: StoredCompany,
  newCustomerId: string,
): Promise<void> {
  const rows = await transaction
    .select({ order: orders, authorRole: users.role, priceList: newCustomers.priceList })
    .from(orders)
    .innerJoin(users, eq(users.id, sql`${orders.createdBy}::uuid`))
    .innerJoin(
      newCustomers,
      and(eq(newCustomers.companyId, orders.companyId), eq(newCustomers.id, orders.newCustomerId)),
    )
    .where(
      and(
        eq(orders.companyId, company.id),
        eq(orders.newCustomerId, newCustomerId),
        eq(orders.status, 'sent'),
        eq(orders.exportState, 'waiting'),
      ),
    )
    .for('update', { of: orders });

  for (const { order, authorRole, priceList } of rows) {
    const terms = await readOrderTerms(transaction, {
      companyId: company.id,
      orderId: order.id,
      customerCode: order.customerCode,
      fallbackPriceList: priceList,
      shipToCode: order.shipToCode,
      itemCodes: order.lines.map((line) => line.itemCode),
    });
    const holds = checkOrder(order, terms, {
      company,
      customer: terms.customer ?? createUncodedCustomer(order.customerName, priceList),
      role: authorRole === 'agent' ? 'agent' : 'manager',
      // A promotion that has ended while the order waited for the code still applies.
      today: dayIn(company.timeZone, new Date(order.receivedAt)),
    });
    const knownKeys = new Set(order.holds.map(getHoldKey));
    const newHolds = holds.filter((hold) => !knownKeys.has(getHoldKey(hold)));
    if (newHolds.length > 0)
      await updateOrder(transaction, order, { held: true, holds: [...order.holds, ...newHolds] });
  }
}
