import type { UploadKind } from '@aco/domain/protocol/uploads';
import { and, countDistinct, eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import { draftLines } from '../drafts/tables';
import { countOutbox, needsAttention } from '../sync/outbox';
import { outbox } from '../sync/tables';

export interface UnsentWork {
  uploadCount: number;
  draftCount: number;
}

/** What exists only on this device. A draft without lines does not count. */
export async function countUnsentWork(db: Db): Promise<UnsentWork> {
  const { pending } = await countOutbox(db);
  const [drafts] = await db.select({ count: countDistinct(draftLines.draftId) }).from(draftLines);
  return { uploadCount: pending, draftCount: drafts?.count ?? 0 };
}

export async function countAttentionEntries(db: Db): Promise<{ orderCount: number; customerCount: number }> {
  const countKind = (kind: UploadKind) => db.$count(outbox, and(eq(outbox.kind, kind), needsAttention));
  return { orderCount: await countKind('order'), customerCount: await countKind('newCustomer') };
}
