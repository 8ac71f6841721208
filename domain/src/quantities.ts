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
const getMultiple = (item: Packing) => parsePositive(item.qtyMultiple) ?? parsePositive(item.packQty);

const roundUpTo = (qty: Big, multiple: Big) => qty.div(multiple).round(0, Big.roundUp).times(multiple);

/** The least orderable quantity that is not below `requestedQty`. */
export function roundToOrderableQty(item: Packing, requestedQty: Decimal): Decimal {
  const minimum = parsePositive(item.minQty);
  const multiple = getMultiple(item);
  const qty = minimum?.gt(requestedQty) ? minimum : Big(requestedQty);
  return canonical('qty', multiple ? roundUpTo(qty, multiple) : qty);
}

/** The initial quantity of an order line, and the quantity that the catalog's price is for. */
export const getSmallestQty = (item: Packing): Decimal =>
  roundToOrderableQty(item, (parsePositive(item.minQty) ?? getMultiple(item) ?? ONE).toFixed());

/** One press of a stepper. Null when it goes below the smallest quantity, which removes the line. */
export function stepQty(item: Packing, qty: Decimal, direction: 1 | -1): Decimal | null {
  const steppedQty = Big(qty).plus((getMultiple(item) ?? ONE).times(direction));
  if (direction < 0 && (steppedQty.lte(0) || steppedQty.lt(parsePositive(item.minQty) ?? 0))) return null;
  const nextQty = roundToOrderableQty(item, steppedQty.toFixed());
  return Big(nextQty).gt(MAX_QTY) ? qty : nextQty;
}

export function checkQty(item: Packing, qty: Decimal): QtyProblem | null {
  if (Big(qty).lte(ZERO)) return { code: 'qty-not-positive' };
  if (Big(qty).gt(MAX_QTY)) return { code: 'qty-too-large', most: String(limits.orderQty) };

  const above = roundToOrderableQty(item, qty);
  const multiple = getMultiple(item);
  if (Big(above).eq(qty)) return null;
  if (!multiple || above === getSmallestQty(item)) return { code: 'qty-below-minimum', least: above };
  return {
    code: 'qty-not-a-multiple',
    multiple: multiple.toFixed(),
    below: Big(above).minus(multiple).toFixed(),
    above,
  };
}

/** A quantity as whole packs and loose units; null if the item has no pack or the quantity does not fill one. */
export function splitIntoPacks(item: Packing, qty: Decimal): { packs: Decimal; loose: Decimal } | null {
  const packQty = parsePositive(item.packQty);
  if (!packQty || packQty.eq(1) || packQty.gt(qty)) return null;
  return { packs: Big(qty).div(packQty).round(0, Big.roundDown).toFixed(), loose: Big(qty).mod(packQty).toFixed() };
}
