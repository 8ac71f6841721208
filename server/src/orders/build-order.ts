import type { Day } from '@aco/domain/days';
import { canonical } from '@aco/domain/decimal';
import { orderTotals } from '@aco/domain/order-totals';
import { resolvePrice, vatRateOf, type Price, type Sale } from '@aco/domain/pricing';
import type { SubmittedOrder } from '@aco/domain/protocol/orders';
import type { Order, OrderLine } from '@aco/domain/records/orders';
import type { Caller } from '../auth/caller';
import type { OrderCustomer, OrderTerms } from './read-order-terms';

/** The terms of a customer that the ERP does not list: a pending or a withdrawn one. */
export const createUncodedCustomer = (name: string, priceList: string): OrderCustomer => ({
  code: '',
  name,
  agentCode: '',
  priceList,
  discountClass: '',
  vatRate: null,
  creditLimit: null,
  blocked: false,
});

export const createEmptyOrder = (id: string, { user }: Caller, now: Date, today: Day): Order => ({
  id,
  number: id.slice(-12).toUpperCase(),
  date: today,
  receivedAt: now.toISOString(),
  customerCode: '',
  newCustomerId: '',
  customerName: '',
  agentCode: user.agentCode,
  createdBy: user.id,
  createdByName: user.name,
  shipToCode: '',
  deliveryDate: '',
  reference: '',
  notes: '',
  exceptionReason: '',
  signature: '',
  totalNet: '0.00',
  totalVat: '0.00',
  status: 'sent',
  held: false,
  holds: [],
  exported: false,
  erpNumber: '',
  error: '',
  lineCount: 0,
  lines: [],
});

/** Fills in what `line` omits. Its quantity, unit, price, discount and VAT rate are never changed. */
function buildLine(
  line: SubmittedOrder['lines'][number],
  price: Price | null | undefined,
  { itemTerms }: OrderTerms,
  sale: Sale,
): OrderLine {
  const { itemCode, kind = 'sale', discount = '', note = '' } = line;
  const terms = itemTerms.get(itemCode);
  const unitPrice = canonical('price', line.unitPrice);
  const mayOverride = sale.role !== 'customer' && kind === 'sale';
  const priceOverridden = mayOverride && (line.priceOverridden ?? unitPrice !== price?.unitPrice);
  const expectedDiscount = priceOverridden ? '' : (price?.discount ?? '');
  return {
    itemCode,
    // The ERP's name takes precedence, so that a device cannot relabel `itemCode`.
    name: terms?.item.name ?? line.name ?? itemCode,
    unit: line.unit ?? terms?.item.unit ?? '',
    vatRate: line.vatRate ? canonical('percent', line.vatRate) : vatRateOf(terms?.item ?? { vatRate: null }, sale),
    kind,
    qty: canonical('qty', line.qty),
    unitPrice,
    discount,
    priceOverridden,
    discountOverridden: mayOverride && (line.discountOverridden ?? discount !== expectedDiscount),
    note,
  };
}

/** Builds the order to store. Its author, status and totals are the server's own. The check reuses `linePrices`. */
export function buildOrder(
  submitted: SubmittedOrder,
  caller: Caller,
  terms: OrderTerms,
  sale: Sale & { customer: OrderCustomer },
  now: Date,
): { order: Order; linePrices: (Price | null)[] } {
  const { user } = caller;
  const defaults = createEmptyOrder(submitted.id, caller, now, sale.today);
  const linePrices = submitted.lines.map(({ itemCode, qty }) => {
    const itemTerms = terms.itemTerms.get(itemCode);
    return itemTerms ? resolvePrice(itemTerms, sale, qty) : null;
  });
  const lines = submitted.lines.map((line, index) => buildLine(line, linePrices[index], terms, sale));
  const totals = orderTotals(lines);
  const order = {
    ...defaults,
    ...submitted,
    number: submitted.number || defaults.number,
    date: submitted.date && submitted.date < defaults.date ? submitted.date : defaults.date,
    customerName: sale.customer.name,
    agentCode: user.role === 'agent' ? user.agentCode : sale.customer.agentCode || user.agentCode,
    totalNet: totals.net,
    totalVat: totals.vat,
    lineCount: lines.length,
    lines,
  };
  return { order, linePrices };
}
