import { eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import type { Account } from '../session/account';
import { refuseWith, succeedWith, type DraftResult } from './draft-result';
import { editDraft } from './edit-draft';
import { findLine, type LineTarget } from './edit-line';
import { draftLines, type DraftLine } from './tables';

export async function deleteLine(db: Db, lineId: number): Promise<void> {
  await db.delete(draftLines).where(eq(draftLines.id, lineId));
}

/** Returns the removed line, for `restoreLine`. */
export function removeLine(account: Account, target: LineTarget): Promise<DraftResult<DraftLine>> {
  return editDraft(account, target, async ({ db, draftId }) => {
    const line = await findLine(db, draftId, target);
    if (!line) return refuseWith('line-not-found');
    await deleteLine(db, line.id);
    return succeedWith(line);
  });
}

/** Undo: puts a removed line back at its position, with its price and note. */
export function restoreLine(account: Account, line: DraftLine): Promise<DraftResult> {
  return editDraft(account, { draftId: line.draftId }, async ({ db }) => {
    await db.insert(draftLines).values(line).onConflictDoNothing();
    return succeedWith(null);
  });
}
