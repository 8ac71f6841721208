import Big from 'big.js';
import { canonical, ONE, ZERO, type Decimal } from './decimal';
import { limits } from './limits';
import type { Item } from './records/catalog';

export type Packing = Pick<Item, 'minQty' | 'qtyMultiple' | 'packQty'>;

export type QtyProblem =
  | { code: 'qty-not-positive' }
  | { code: 'qty-too-large'; most: Decimal }
  | { code: 'qty-below-minimum'; least: Decimal }
  | { code: 'qty-not-a-multiple'; multiple: Decimal; below: Decimal; above: Decimal };

const MAX_QTY = Big(limits.orderQty);

/** ERPs write zero for "none". */
function parsePositive(qty: Decimal | null): Big | null {
  const value = qty === null ? ZERO : Big(qty);
  return value.gt(ZERO) ? value : null;
}

/** An item with a pack and no multiple of its own is sold by the whole pack. */
const multipleOf = (item: Packing) => parsePositive(item.qtyMultiple) ?? parsePositive(item.packQty);

const roundUpTo = (qty: Big, multiple: Big) => qty.div(multiple).round(0, Big.roundUp).times(multiple);

/** The least orderable quantity that is not below `wanted`. */
export function orderableQty(item: Packing, wanted: Decimal): Decimal {
  const minimum = parsePositive(item.minQty);
  const multiple = multipleOf(item);
  const qty = minimum?.gt(wanted) ? minimum : Big(wanted);
  return canonical('qty', multiple ? roundUpTo(qty, multiple) : qty);
}

/** What Add puts in the order, and the quantity that the catalog's price is for. */
export const smallestQty = (item: Packing): Decimal =>
  orderableQty(item, (parsePositive(item.minQty) ?? multipleOf(item) ?? ONE).toFixed());

/** One press of a stepper. Null when it goes below the smallest quantity, which removes the line. */
export function stepQty(item: Packing, qty: Decimal, direction: 1 | -1): Decimal | null {
  const stepped = Big(qty).plus((multipleOf(item) ?? ONE).times(direction));
  if (direction < 0 && (stepped.lte(0) || stepped.lt(parsePositive(item.minQty) ?? 0))) return null;
  const next = orderableQty(item, stepped.toFixed());
  return Big(next).gt(MAX_QTY) ? qty : next;
}

export function checkQty(item: Packing, qty: Decimal): QtyProblem | null {
  if (Big(qty).lte(ZERO)) return { code: 'qty-not-positive' };
  if (Big(qty).gt(MAX_QTY)) return { code: 'qty-too-large', most: String(limits.orderQty) };

  const above = orderableQty(item, qty);
  const multiple = multipleOf(item);
  if (Big(above).eq(qty)) return null;
  if (!multiple || above === smallestQty(item)) return { code: 'qty-below-minimum', least: above };
  return {
    code: 'qty-not-a-multiple',
    multiple: multiple.toFixed(),
    below: Big(above).minus(multiple).toFixed(),
    above,
  };
}

/** A quantity as whole packs and loose units; null if the item has no pack or the quantity does not fill one. */
export function inPacks(item: Packing, qty: Decimal): { packs: Decimal; loose: Decimal } | null {
  const pack = parsePositive(item.packQty);
  if (!pack || pack.eq(1) || pack.gt(qty)) return null;
  return { packs: Big(qty).div(pack).round(0, Big.roundDown).toFixed(), loose: Big(qty).mod(pack).toFixed() };
}
