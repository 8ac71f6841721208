import type { Decimal } from '@aco/domain/decimal';
import type { ItemTerms } from '@aco/domain/pricing';
import { roundToOrderableQty, getSmallestQty } from '@aco/domain/quantities';
import type { Item } from '@aco/domain/records/catalog';
import Big from 'big.js';
import { readTerms } from '../prices/terms';
import type { Account } from '../session/account';
import { refuseWith, type DraftResult } from './draft-result';
import { editDraft, type DraftContext, type DraftTarget } from './edit-draft';
import { applyQuantity, createLine } from './price-line';
import { readItemLines } from './read-draft';
import { saveLine } from './save-line';
import type { DraftLine } from './tables';

export interface ItemAddition {
  itemCode: string;
  /** Added to what the draft has of the item. If omitted: the smallest orderable quantity, or one more step. */
  qty?: Decimal;
}

async function addItem(
  { db, draftId, sale }: DraftContext,
  terms: ItemTerms<Item> | undefined,
  line: DraftLine | undefined,
  qty: Decimal | undefined,
): Promise<DraftResult<DraftLine>> {
  if (!terms?.item.active) return refuseWith('item-not-found');
  const { item } = terms;
  // The minimum applies to the whole line, so it does not size a further step.
  const addedQty = qty ?? getSmallestQty(line ? { ...item, minQty: null } : item);
  if (Big(addedQty).lte(0)) return { ok: false, problem: { code: 'qty-not-positive' } };
  const totalQty = Big(addedQty)
    .plus(line?.qty ?? 0)
    .toFixed();
  const changed = applyQuantity(
    line ?? createLine(item, sale),
    qty ? totalQty : roundToOrderableQty(item, totalQty),
    terms,
    sale,
  );
  return changed.ok ? saveLine(db, draftId, changed.value) : changed;
}

/** Adds many items in one transaction. Returns one result per addition, in order; a refused one does not stop the rest. */
export async function addItems(
  account: Account,
  target: DraftTarget,
  additions: readonly ItemAddition[],
): Promise<DraftResult<DraftLine>[]> {
  const results: DraftResult<DraftLine>[] = [];
  const outcome = await editDraft<DraftLine>(account, target, async (context) => {
    const { db, draftId, sale } = context;
    if (!sale.customer) return refuseWith('customer-not-found');
    const itemCodes = additions.map((addition) => addition.itemCode);
    const termsByItem = await readTerms(db, sale.customer, itemCodes);
    const saleLines = (await readItemLines(db, draftId, itemCodes)).filter((line) => line.kind === 'sale');
    const linesByItem = new Map(saleLines.map((line) => [line.itemCode, line]));

    for (const { itemCode, qty } of additions) {
      const result = await addItem(context, termsByItem.get(itemCode), linesByItem.get(itemCode), qty);
      if (result.ok) linesByItem.set(itemCode, result.value);
      results.push(result);
    }
    // The draft counts as edited only if at least one addition succeeded.
    return results.find((result) => result.ok) ?? refuseWith('no-lines');
  });
  return additions.map((_, index) => results[index] ?? outcome);
}
