// Tryton's price lists have no code, so the id is used. A tax-included list gives other net prices under a tax rule,
// and so becomes one more list for each rule: `3/2` is list 3 under rule 2.

export const formatPriceListCode = (listId: number, taxRuleId?: number | null): string =>
  taxRuleId ? `${listId}/${taxRuleId}` : String(listId);

/** Returns null for a code that did not come from Tryton. */
export function parsePriceListId(code: string): number | null {
  const match = /^(\d{1,9})(\/\d+)?$/.exec(code);
  return match ? Number(match[1]) : null;
}
