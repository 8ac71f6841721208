import { checkCredit, checkLines } from '@aco/domain/order-check';
import type { Sale } from '@aco/domain/pricing';
import type { Hold, Order } from '@aco/domain/records/orders';
import Big from 'big.js';
import type { Db } from '../db/connect';
import { lockCreditUsed } from './lock-credit-used';
import type { OrderCustomer, OrderTerms } from './read-order-terms';

export const hasCreditLimit = (customer: OrderCustomer | undefined): boolean => Big(customer?.creditLimit ?? 0).gt(0);

async function checkCustomer(db: Db, companyId: number, order: Order, { customer }: OrderTerms): Promise<Hold[]> {
  if (!customer) return order.customerCode ? [{ code: 'customer-withdrawn' }] : [];
  if (!hasCreditLimit(customer)) return checkCredit(customer, '0');

  const creditUsed = await lockCreditUsed(db, { companyId, customerCode: customer.code, excludedId: order.id });
  return checkCredit(customer, Big(creditUsed).plus(order.totalNet).plus(order.totalVat).toFixed());
}

/** Returns what a person must approve about `order`. `db` must be a transaction if the customer has a credit limit. */
export async function checkOrder(
  db: Db,
  companyId: number,
  order: Order,
  terms: OrderTerms,
  sale: Sale,
): Promise<Hold[]> {
  const holds = [
    ...(await checkCustomer(db, companyId, order, terms)),
    ...checkLines(order.lines, terms.itemTerms, sale),
  ];
  if (order.shipToCode && !terms.hasShipTo) holds.push({ code: 'ship-to-withdrawn' });

  const hasMoved = sale.role === 'agent' && terms.customer && terms.customer.agentCode !== order.agentCode;
  if (!hasMoved) return holds;
  // The author still receives the order, but may no longer see this customer's prices or credit limit.
  return [{ code: 'customer-moved' }, ...holds.map(({ allowed, ...hold }) => hold)];
}
