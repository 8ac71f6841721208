import type { ItemTerms } from '@aco/domain/pricing';
import type { Item } from '@aco/domain/records/catalog';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { readTerms } from '../prices/terms';
import type { Account } from '../session/account';
import { refuseWith, type DraftResult } from './draft-result';
import { editDraft, type DraftContext, type DraftTarget } from './edit-draft';
import { findSaleLine } from './read-draft';
import { draftLines, type DraftLine } from './tables';

/** A stored line, or the sale line of an item, which need not be in the draft yet. */
export type LineTarget = DraftTarget & ({ lineId: number } | { itemCode: string; newLineQty?: string });

export interface LineContext extends DraftContext {
  line: DraftLine | null;
  terms: ItemTerms<Item>;
}

export const toLineTarget = (line: DraftLine): LineTarget => ({ draftId: line.draftId, lineId: line.id });

export async function findLine(db: Db, draftId: string, target: LineTarget): Promise<DraftLine | null> {
  if ('itemCode' in target) return findSaleLine(db, draftId, target.itemCode);
  const [line] = await db
    .select()
    .from(draftLines)
    .where(and(eq(draftLines.id, target.lineId), eq(draftLines.draftId, draftId)));
  return line ?? null;
}

/** `editDraft` for a change that needs the prices of the line's item. */
export function editLine<Value>(
  account: Account,
  target: LineTarget,
  edit: (context: LineContext) => Promise<DraftResult<Value>>,
): Promise<DraftResult<Value>> {
  return editDraft(account, target, async ({ db, draftId, sale }) => {
    if (!sale.customer) return refuseWith('customer-not-found');
    const line = await findLine(db, draftId, target);
    const itemCode = 'itemCode' in target ? target.itemCode : line?.itemCode;
    if (itemCode === undefined) return refuseWith('line-not-found');
    const terms = (await readTerms(db, sale.customer, [itemCode])).get(itemCode);
    return terms?.item.active ? edit({ db, draftId, sale, line, terms }) : refuseWith('item-not-found');
  });
}
