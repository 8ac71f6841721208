import { orderHeader } from '@aco/domain/records/orders';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { refuseWith, type DraftResult } from './draft-result';
import { findDraft } from './read-draft';
import { saveLine, type EditableLine } from './save-line';
import { drafts, type DraftLine } from './tables';

/** Saves a line that needs approval. An order has one `exceptionReason`, so `reason` is appended to it. */
export async function saveException(
  db: Db,
  draftId: string,
  line: EditableLine,
  reason: string,
): Promise<DraftResult<DraftLine>> {
  const previousReasons = (await findDraft(db, draftId))?.exceptionReason.split('\n') ?? [];
  const exceptionReason = [...new Set([...previousReasons, reason.trim()])].filter(Boolean).join('\n');
  if (!orderHeader.exceptionReason.schema.safeParse(exceptionReason).success) return refuseWith('invalid-text');
  const saved = await saveLine(db, draftId, line);
  if (saved.ok) await db.update(drafts).set({ exceptionReason }).where(eq(drafts.id, draftId));
  return saved;
}
