import Big from 'big.js';
import { sum, ZERO, type Decimal } from './decimal';
import { netUnitPrice } from './order-totals';
import { resolvePrice, vatRateOf, type ItemTerms, type Price, type PricedItem, type Sale } from './pricing';
import { checkQty, roundToOrderableQty } from './quantities';
import type { Item } from './records/catalog';
import type { Customer } from './records/customers';
import type { Hold, OrderLine } from './records/orders';

export type CheckedTerms = ItemTerms<PricedItem & Pick<Item, 'active' | 'unit'>>;
type CheckedLine = Omit<OrderLine, 'name' | 'note'>;

/** The typed price and the discount count together, unrounded. An item priced on request has no floor but zero. */
export function isBelowFloor(line: Pick<OrderLine, 'unitPrice' | 'discount'>, price: Price | null): boolean {
  const net = netUnitPrice(line);
  return net.lte(ZERO) || net.lt(price?.floor ?? ZERO);
}

function followsPrice(line: CheckedLine, price: Price | null, { role }: Sale): boolean {
  const mayOverride = role !== 'customer';
  if (mayOverride && line.priceOverridden) return true;
  if (!price) return false;
  return mayOverride && line.discountOverridden
    ? Big(line.unitPrice).eq(price.unitPrice)
    : netUnitPrice(line).eq(price.net);
}

/** Returns the holds of one line. A caller that has already resolved the line's price passes it as `resolvedPrice`. */
export function checkLine(
  line: CheckedLine,
  terms: CheckedTerms | undefined,
  sale: Sale,
  resolvedPrice?: Price | null,
): Hold[] {
  const { itemCode } = line;
  if (!terms?.item.active) return [{ code: 'item-withdrawn', itemCode }];

  const holds: Hold[] = [];
  if (line.unit !== terms.item.unit) holds.push({ code: 'unit-changed', itemCode, allowed: terms.item.unit });
  if (line.kind === 'free') return holds;

  const price = resolvedPrice ?? resolvePrice(terms, sale, line.qty);
  if (!followsPrice(line, price, sale)) holds.push({ code: 'price-changed', itemCode, allowed: price?.net });
  else if (isBelowFloor(line, price)) holds.push({ code: 'below-floor', itemCode, allowed: price?.floor });

  const vatRate = vatRateOf(terms.item, sale);
  if (!Big(vatRate).eq(line.vatRate)) holds.push({ code: 'vat-rate-changed', itemCode, allowed: vatRate });
  if (checkQty(terms.item, line.qty)) {
    holds.push({ code: 'quantity-not-orderable', itemCode, allowed: roundToOrderableQty(terms.item, line.qty) });
  }
  return holds;
}

/**
 * Free goods count as a discount on their own item: what is paid for it must cover the floor of every unit
 * handed over. `lines` are all of the order's lines for that item.
 */
export function freeGoodsFit(lines: readonly CheckedLine[], terms: ItemTerms, sale: Sale): boolean {
  if (sale.role === 'customer') return false;
  const sold = lines.filter((line) => line.kind === 'sale');
  const [largestSale] = sold.map((line) => line.qty).sort((a, b) => Big(b).cmp(a));
  const floorOf = (line: CheckedLine) => {
    const pricedAt = line.kind === 'free' ? (largestSale ?? line.qty) : line.qty;
    return Big(resolvePrice(terms, sale, pricedAt)?.floor ?? 0).times(line.qty);
  };
  return sum(sold.map((line) => netUnitPrice(line).times(line.qty))).gte(sum(lines.map(floorOf)));
}

/** The check of an order's lines, run by the device before Submit and again by the server on its own data. */
export function checkLines(
  lines: readonly CheckedLine[],
  termsByItem: ReadonlyMap<string, CheckedTerms>,
  sale: Sale,
  resolvedPrices: readonly (Price | null)[] = [],
): Hold[] {
  const holds = lines.flatMap((line, index) =>
    checkLine(line, termsByItem.get(line.itemCode), sale, resolvedPrices[index]),
  );
  const freeItemCodes = new Set(lines.filter((line) => line.kind === 'free').map((line) => line.itemCode));
  for (const itemCode of freeItemCodes) {
    const terms = termsByItem.get(itemCode);
    const itemLines = lines.filter((line) => line.itemCode === itemCode);
    if (terms && !freeGoodsFit(itemLines, terms, sale)) holds.push({ code: 'free-goods-over-limit', itemCode });
  }
  return holds;
}

/** `used` is the balance plus every live order not yet invoiced, with VAT, the one being checked included. */
export function checkCredit(
  { blocked, creditLimit }: Pick<Customer, 'blocked' | 'creditLimit'>,
  used: Decimal,
): Hold[] {
  const holds: Hold[] = blocked ? [{ code: 'customer-blocked' }] : [];
  if (creditLimit !== null && Big(creditLimit).gt(0) && Big(used).gt(creditLimit)) {
    holds.push({ code: 'over-credit-limit', allowed: creditLimit });
  }
  return holds;
}
