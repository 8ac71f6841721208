import { eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import type { Account } from '../session/account';
import { refuseWith, succeedWith, type DraftResult } from './draft-result';
import { writeUnlessReadOnly } from './edit-draft';
import { findDraft, readDraftLines } from './read-draft';
import { replaceLines } from './save-line';
import { draftLines, drafts, type Draft, type DraftLine } from './tables';

interface DeletedDraft {
  draft: Draft;
  lines: DraftLine[];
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
    return succeedWith({ draft, lines });
  });
}

export function restoreDraft(account: Account, { draft, lines }: DeletedDraft): Promise<DraftResult> {
  return writeUnlessReadOnly(account, async (db) => {
    await db.insert(drafts).values(draft).onConflictDoNothing();
    await replaceLines(db, draft.id, lines);
    return succeedWith(null);
  });
}
