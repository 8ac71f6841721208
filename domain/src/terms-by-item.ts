import { groupBy } from './group-by';
import type { ItemTerms, PricedItem } from './pricing';

export function groupByItemCode<Row extends { itemCode: string }>(rows: readonly Row[]): (itemCode: string) => Row[] {
  const groups = groupBy(rows, (row) => row.itemCode);
  return (itemCode) => groups.get(itemCode) ?? [];
}

/** Groups `rows` by item code, so that pricing an order takes time linear in its line count. */
export function groupTermsByItem<I extends PricedItem>(
  items: readonly I[],
  rows: Omit<ItemTerms, 'item'>,
): Map<string, ItemTerms<I>> {
  const getReservedPrices = groupByItemCode(rows.reserved);
  const getTiers = groupByItemCode(rows.tiers);
  const getDiscounts = groupByItemCode(rows.discounts);
  return new Map(
    items.map((item) => {
      const discounts = [...getDiscounts(item.code), ...getDiscounts('')];
      return [item.code, { item, reserved: getReservedPrices(item.code), tiers: getTiers(item.code), discounts }];
    }),
  );
}
