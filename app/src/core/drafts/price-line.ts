import { canonical, type Decimal } from '@aco/domain/decimal';
import { resolvePrice, vatRateOf, type ItemTerms, type Sale } from '@aco/domain/pricing';
import { checkQty, type Packing } from '@aco/domain/quantities';
import type { Item } from '@aco/domain/records/catalog';
import type { OrderLine } from '@aco/domain/records/orders';
import { refuseWith, succeedWith, type DraftResult } from './draft-result';

const noPacking: Packing = { minQty: null, qtyMultiple: null, packQty: null };

/** Free goods may be given in any quantity, whatever the item's minimum and multiple. */
export const getPacking = (kind: OrderLine['kind'], item: Packing): Packing => (kind === 'free' ? noPacking : item);

/** A line with no quantity or price yet. */
export const createLine = (item: Item, sale: Sale, kind: OrderLine['kind'] = 'sale'): OrderLine => ({
  itemCode: item.code,
  name: item.name,
  unit: item.unit,
  vatRate: vatRateOf(item, sale),
  kind,
  qty: '0',
  unitPrice: '0.00',
  discount: '',
  priceOverridden: false,
  discountOverridden: false,
  note: '',
});

/** The line at today's price for its quantity; a typed price or discount stays. Null for a price on request. */
export function priceLine<Line extends OrderLine>(line: Line, terms: ItemTerms, sale: Sale): Line | null {
  if (line.kind === 'free' || line.priceOverridden) return line;
  const price = resolvePrice(terms, sale, line.qty);
  if (!price) return null;
  return { ...line, unitPrice: price.unitPrice, discount: line.discountOverridden ? line.discount : price.discount };
}

/** Checks `qty` against the item's packing and resolves the price again for it. */
export function applyQuantity<Line extends OrderLine>(
  line: Line,
  qty: Decimal,
  terms: ItemTerms<Item>,
  sale: Sale,
): DraftResult<Line> {
  if (line.unit !== terms.item.unit) return refuseWith('unit-changed');
  const storedQty = canonical('qty', qty);
  const problem = checkQty(getPacking(line.kind, terms.item), storedQty);
  if (problem) return { ok: false, problem };
  const priced = priceLine({ ...line, qty: storedQty }, terms, sale);
  return priced ? succeedWith(priced) : refuseWith('price-on-request');
}
