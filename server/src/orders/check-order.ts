import { sum } from '@aco/domain/decimal';
import { checkCredit, checkLines } from '@aco/domain/order-check';
import type { Price, Sale } from '@aco/domain/pricing';
import type { Hold, Order } from '@aco/domain/records/orders';
import type { OrderTerms } from './read-order-terms';

function checkCustomer(order: Order, { customer, credit }: OrderTerms): Hold[] {
  if (!customer) return order.customerCode ? [{ code: 'customer-withdrawn' }] : [];
  return checkCredit(customer, sum([credit?.used ?? '0', order.totalNet, order.totalVat]).toFixed());
}

/** Returns what a person must approve about `order`. */
export function checkOrder(order: Order, terms: OrderTerms, sale: Sale, linePrices?: (Price | null)[]): Hold[] {
  const holds = [...checkCustomer(order, terms), ...checkLines(order.lines, terms.itemTerms, sale, linePrices)];
  if (order.shipToCode && !terms.hasShipTo) holds.push({ code: 'ship-to-withdrawn' });

  const hasMoved = sale.role === 'agent' && terms.customer && terms.customer.agentCode !== order.agentCode;
  if (!hasMoved) return holds;
  // The author still receives the order, but may no longer see this customer's prices or credit limit.
  return [{ code: 'customer-moved' }, ...holds.map(({ allowed, ...hold }) => hold)];
}
