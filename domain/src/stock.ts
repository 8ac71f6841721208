import Big from 'big.js';
import { canonical, sum, type Decimal } from './decimal';
import type { StockLevel } from './records/catalog';

/** The signed sum over warehouses. Incoming goods do not count. */
export const availableStock = (levels: readonly Pick<StockLevel, 'onHand' | 'backordered'>[]): Decimal =>
  canonical('qty', sum(levels.map((level) => Big(level.onHand).minus(level.backordered))));

/** `quantities` are those of all the order's lines for the item. */
export const exceedsStock = (quantities: readonly Decimal[], available: Decimal): boolean =>
  sum(quantities).gt(available);
