import type { ItemTerms, PricedItem } from './pricing';

export function groupByItemCode<Row extends { itemCode: string }>(rows: readonly Row[]): (itemCode: string) => Row[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.itemCode);
    if (group) group.push(row);
    else groups.set(row.itemCode, [row]);
  }
  return (itemCode) => groups.get(itemCode) ?? [];
}

/** Deals rows that were read for many items out to each, so that pricing a long order stays linear. */
export function termsByItem<I extends PricedItem>(
  items: readonly I[],
  rows: Omit<ItemTerms, 'item'>,
): Map<string, ItemTerms<I>> {
  const reservedFor = groupByItemCode(rows.reserved);
  const tiersFor = groupByItemCode(rows.tiers);
  const discountsFor = groupByItemCode(rows.discounts);
  return new Map(
    items.map((item) => {
      const discounts = [...discountsFor(item.code), ...discountsFor('')];
      return [item.code, { item, reserved: reservedFor(item.code), tiers: tiersFor(item.code), discounts }];
    }),
  );
}
