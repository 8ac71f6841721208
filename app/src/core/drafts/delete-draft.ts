import { eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { getCustomerRef } from '../orders/match-customer';
import type { Account } from '../session/account';
import { refuseWith, succeedWith, type DraftResult } from './draft-result';
import { writeUnlessReadOnly } from './edit-draft';
import { findCurrentDraftId, findDraft, readDraftLines } from './read-draft';
import { replaceLines } from './save-line';
import { draftLines, drafts, type Draft, type DraftLine } from './tables';

interface DeletedDraft {
  draft: Draft;
  lines: DraftLine[];
  /** The customer's older draft that became current, if any. */
  olderDraftId: string | null;
}

export async function deleteDraftRows(db: Db, draftId: string): Promise<void> {
  await db.delete(draftLines).where(eq(draftLines.draftId, draftId));
  await db.delete(drafts).where(eq(drafts.id, draftId));
}

/** Returns what was deleted, for `restoreDraft`. */
export function deleteDraft(account: Account, draftId: string): Promise<DraftResult<DeletedDraft>> {
  return writeUnlessReadOnly(account, async (db) => {
    const draft = await findDraft(db, draftId);
    if (!draft) return refuseWith('draft-not-found');
    const lines = await readDraftLines(db, draftId);
    await deleteDraftRows(db, draftId);
    return succeedWith({ draft, lines, olderDraftId: await findCurrentDraftId(db, getCustomerRef(draft)) });
  });
}

/** Deletes the Cart that was started after `deleted`, if any, and returns its lines for items that `deleted` lacks. */
async function deleteNewCart(db: Db, deleted: DeletedDraft): Promise<DraftLine[]> {
  const cartId = await findCurrentDraftId(db, getCustomerRef(deleted.draft));
  if (!cartId || cartId === deleted.olderDraftId) return [];
  const cartLines = await readDraftLines(db, cartId);
  await deleteDraftRows(db, cartId);
  const deletedItemCodes = new Set(deleted.lines.map((line) => line.itemCode));
  return cartLines.filter((line) => !deletedItemCodes.has(line.itemCode));
}

/** A customer user sees only one draft, so a Cart started since the deletion is merged into the restored one. */
export function restoreDraft(account: Account, deleted: DeletedDraft): Promise<DraftResult> {
  return writeUnlessReadOnly(account, async (db) => {
    const addedLines = account.profile().user.role === 'customer' ? await deleteNewCart(db, deleted) : [];
    await db.insert(drafts).values(deleted.draft).onConflictDoNothing();
    await replaceLines(db, deleted.draft.id, [...deleted.lines, ...addedLines]);
    return succeedWith(null);
  });
}
