import { eq } from 'drizzle-orm';
import { findCustomer, type CustomerRef } from '../customers/find-customer';
import { readTerms } from '../prices/terms';
import type { Account } from '../session/account';
import { refuseWith, succeedWith, type DraftResult } from './draft-result';
import { editDraft, toDraftCustomer, type DraftContext } from './edit-draft';
import { readDraftLines } from './read-draft';
import { repriceLines, type LineChange } from './reprice-lines';
import { replaceLines, type EditableLine } from './save-line';
import { drafts } from './tables';

/** Makes `lines`, on today's terms, the draft's lines, and records in the draft what changed. */
export async function saveRepricedLines(
  { db, draftId, sale }: DraftContext,
  lines: readonly EditableLine[],
  { keepOverrides }: { keepOverrides: boolean },
): Promise<LineChange[]> {
  const itemCodes = lines.map((line) => line.itemCode);
  const termsByItem = await readTerms(db, sale.customer, itemCodes);
  const repriced = repriceLines(lines, { termsByItem, sale, keepOverrides });
  await replaceLines(db, draftId, repriced.lines);
  await db.update(drafts).set({ changes: repriced.changes }).where(eq(drafts.id, draftId));
  return repriced.changes;
}

/** Run only at the user's request: neither a pull nor a new day reprices a draft. */
export function applyCurrentPrices(account: Account, draftId: string): Promise<DraftResult<LineChange[]>> {
  return editDraft(account, { draftId }, async (context) => {
    if (!context.sale.customer) return refuseWith('customer-not-found');
    const lines = await readDraftLines(context.db, draftId);
    return succeedWith(await saveRepricedLines(context, lines, { keepOverrides: true }));
  });
}

/** Typed prices, the exception and the ship-to address were agreed with the previous customer, so they are dropped. */
export function moveDraft(
  account: Account,
  draftId: string,
  customerRef: CustomerRef,
): Promise<DraftResult<LineChange[]>> {
  return editDraft(account, { draftId }, async ({ db, sale }) => {
    if (sale.role === 'customer') return refuseWith('staff-only');
    const customer = await findCustomer(db, customerRef);
    if (!customer) return refuseWith('customer-not-found');
    await db
      .update(drafts)
      .set({ ...toDraftCustomer(customer), shipToCode: '', exceptionReason: '' })
      .where(eq(drafts.id, draftId));
    const context = { db, draftId, sale: { ...sale, customer } };
    return succeedWith(await saveRepricedLines(context, await readDraftLines(db, draftId), { keepOverrides: false }));
  });
}
