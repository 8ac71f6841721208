import { shapeOf } from '@aco/domain/records/fields';
import { orderHeader, orderLine, type OrderHeader } from '@aco/domain/records/orders';
import { and, eq } from 'drizzle-orm';
import type { SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import type { Account } from '../session/account';
import { refuseWith, succeedWith, type DraftResult } from './draft-result';
import { editDraft, nextRevision, writeUnlessReadOnly } from './edit-draft';
import { findLine, type LineTarget } from './edit-line';
import { isVisibleDraft } from './read-draft';
import { saveLine } from './save-line';
import { drafts, type DraftLine } from './tables';

export type HeaderChange = Partial<Omit<OrderHeader, 'signature' | 'exceptionReason'>>;

const headerChangeSchema = z.object(shapeOf(orderHeader)).partial();

export function updateHeader(account: Account, draftId: string, change: HeaderChange): Promise<DraftResult> {
  return editDraft(account, { draftId }, async ({ db }) => {
    if (!headerChangeSchema.safeParse(change).success) return refuseWith('invalid-text');
    await db.update(drafts).set(change).where(eq(drafts.id, draftId));
    return succeedWith(null);
  });
}

export function setLineNote(account: Account, target: LineTarget, note: string): Promise<DraftResult<DraftLine>> {
  return editDraft(account, target, async ({ db, draftId }) => {
    if (!orderLine.note.schema.safeParse(note).success) return refuseWith('invalid-text');
    const line = await findLine(db, draftId, target);
    return line ? saveLine(db, draftId, { ...line, note }) : refuseWith('line-not-found');
  });
}

/** For columns that are not part of what the buyer signs. */
function updateMetadata(
  account: Account,
  draftId: string,
  values: SQLiteUpdateSetSource<typeof drafts>,
): Promise<DraftResult> {
  return writeUnlessReadOnly(account, async (db) => {
    const updated = await db
      .update(drafts)
      .set(values)
      .where(and(eq(drafts.id, draftId), isVisibleDraft))
      .returning({ id: drafts.id });
    return updated.length > 0 ? succeedWith(null) : refuseWith('draft-not-found');
  });
}

/** `signature` is SVG path data, or '' to remove it. */
export async function signDraft(account: Account, draftId: string, signature: string): Promise<DraftResult> {
  if (!orderHeader.signature.schema.safeParse(signature).success) return refuseWith('invalid-text');
  return updateMetadata(account, draftId, { signature });
}

/** The reason is addressed to the manager, so the buyer's signature stays. */
export async function saveExceptionReason(
  account: Account,
  draftId: string,
  exceptionReason: string,
): Promise<DraftResult> {
  if (!orderHeader.exceptionReason.schema.safeParse(exceptionReason).success) return refuseWith('invalid-text');
  return updateMetadata(account, draftId, { exceptionReason });
}

/** Makes the draft the one that the catalog adds to for its customer. */
export const makeDraftCurrent = (account: Account, draftId: string) =>
  updateMetadata(account, draftId, { revision: nextRevision });

export const dismissChanges = (account: Account, draftId: string) => updateMetadata(account, draftId, { changes: [] });
