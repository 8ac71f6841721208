import type { Decimal } from '@aco/domain/decimal';
import { netUnitPrice } from '@aco/domain/order-totals';
import { vatRateOf, type ItemTerms, type Sale } from '@aco/domain/pricing';
import { roundToOrderableQty } from '@aco/domain/quantities';
import type { Item } from '@aco/domain/records/catalog';
import type { OrderLine } from '@aco/domain/records/orders';
import Big from 'big.js';
import { getPacking, priceLine } from './price-line';

export type LineChange = Pick<OrderLine, 'itemCode' | 'name'> &
  (
    | { kind: 'removed' }
    | { kind: 'unit'; before: string; after: string }
    | { kind: 'net-price' | 'quantity' | 'vat-rate'; before: Decimal; after: Decimal }
  );

interface RepriceOptions {
  termsByItem: ReadonlyMap<string, ItemTerms<Item>>;
  sale: Sale;
  /** Whether typed prices and discounts stay. They never carry over to another unit. */
  keepOverrides: boolean;
}

/** Null if this user can no longer order the line. */
function repriceLine<Line extends OrderLine>(
  line: Line,
  { termsByItem, sale, keepOverrides }: RepriceOptions,
): Line | null {
  const terms = termsByItem.get(line.itemCode);
  const isStaff = sale.role !== 'customer';
  if (!terms?.item.active || (line.kind === 'free' && !isStaff)) return null;

  const { item } = terms;
  const qty = roundToOrderableQty(getPacking(line.kind, item), line.qty);
  const refreshed = { ...line, qty, name: item.name, unit: item.unit, vatRate: vatRateOf(item, sale) };
  const hasSameUnit = line.unit === item.unit;
  const overrides = keepOverrides && hasSameUnit ? {} : { priceOverridden: false, discountOverridden: false };
  const priced = priceLine({ ...refreshed, ...overrides }, terms, sale);
  if (priced) return priced;

  // An item priced on request has no price other than the typed one, which is per `line.unit`.
  if (!isStaff || !line.priceOverridden) return null;
  return hasSameUnit ? refreshed : line;
}

function compareLines(before: OrderLine, after: OrderLine | null): LineChange[] {
  const { itemCode, name } = before;
  if (!after) return [{ itemCode, name, kind: 'removed' }];
  const values = [
    { kind: 'net-price', before: netUnitPrice(before).toFixed(), after: netUnitPrice(after).toFixed() },
    { kind: 'quantity', before: before.qty, after: after.qty },
    { kind: 'vat-rate', before: before.vatRate, after: after.vatRate },
  ] as const;
  const changes = values
    .filter((value) => !Big(value.before).eq(value.after))
    .map((value) => ({ itemCode, name, ...value }));
  if (before.unit === after.unit) return changes;
  return [{ itemCode, name, kind: 'unit', before: before.unit, after: after.unit }, ...changes];
}

/** The lines on today's terms, and how they differ from `lines`. It writes nothing. */
export function repriceLines<Line extends OrderLine>(
  lines: readonly Line[],
  options: RepriceOptions,
): { lines: Line[]; changes: LineChange[] } {
  const pairs = lines.map((before) => ({ before, after: repriceLine(before, options) }));
  return {
    lines: pairs.flatMap(({ after }) => (after ? [after] : [])),
    changes: pairs.flatMap(({ before, after }) => compareLines(before, after)),
  };
}
