import { eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import type { Account } from '../session/account';
import { refuseWith, succeedWith, type DraftResult } from './draft-result';
import { editDraft } from './edit-draft';
import { findLine, type LineTarget } from './edit-line';
import { findSaleLine } from './read-draft';
import { draftLines, type DraftLine } from './tables';

/** What `restoreLine` needs to undo a removal. */
export interface RemovedLine {
  line: DraftLine;
  wasOnlySaleLine: boolean;
}

export async function deleteLine(db: Db, line: DraftLine): Promise<RemovedLine> {
  await db.delete(draftLines).where(eq(draftLines.id, line.id));
  const otherSaleLine = await findSaleLine(db, line.draftId, line.itemCode);
  return { line, wasOnlySaleLine: line.kind === 'sale' && !otherSaleLine };
}

export function removeLine(account: Account, target: LineTarget): Promise<DraftResult<RemovedLine>> {
  return editDraft(account, target, async ({ db, draftId }) => {
    const line = await findLine(db, draftId, target);
    return line ? succeedWith(await deleteLine(db, line)) : refuseWith('line-not-found');
  });
}

/** Undo: puts a removed line back at its position, with its price and note. It replaces one added for the item since. */
export function restoreLine(account: Account, { line, wasOnlySaleLine }: RemovedLine): Promise<DraftResult> {
  return editDraft(account, { draftId: line.draftId }, async ({ db, draftId }) => {
    const addedLine = wasOnlySaleLine ? await findSaleLine(db, draftId, line.itemCode) : null;
    if (addedLine) await deleteLine(db, addedLine);
    await db.insert(draftLines).values(line).onConflictDoNothing();
    return succeedWith(null);
  });
}
