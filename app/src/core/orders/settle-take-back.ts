import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { deleteDraftRows } from '../drafts/delete-draft';
import { drafts } from '../drafts/tables';
import { entriesOf } from '../sync/outbox';
import { outbox } from '../sync/tables';

/**
 * Runs in the transaction that stores the server's answer to the take-back entry `seq`,
 * so the device ends with either the draft or the order, never both or neither.
 */
export async function settleTakeBack(db: Db, seq: number): Promise<void> {
  const [entry] = await entriesOf(db, 'takeBack', eq(outbox.seq, seq));
  if (!entry || entry.state === 'queued') return;
  const isPendingDraft = eq(drafts.pendingTakeBackId, entry.id);

  if (entry.reply?.takenBack) {
    await db.update(drafts).set({ pendingTakeBackId: '' }).where(isPendingDraft);
    // A restored server is offered the granted take-back again, and not the cancelled order.
    const payload = { ...entry.payload, wasGranted: true };
    await db.update(outbox).set({ payload }).where(eq(outbox.seq, seq));
    await db.delete(outbox).where(and(eq(outbox.kind, 'order'), eq(outbox.id, entry.id)));
    return;
  }

  const [draft] = await db.select({ id: drafts.id }).from(drafts).where(isPendingDraft);
  if (draft) await deleteDraftRows(db, draft.id);
  // A refused entry raises the attention flag, and is not offered again to a restored server.
  const refusal = entry.refusal ?? { error: 'already-exported', message: '', id: entry.id };
  await db.update(outbox).set({ state: 'refused', refusal }).where(eq(outbox.seq, seq));
}
