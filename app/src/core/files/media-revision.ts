import type { Db } from '../db/store';
import { readFact, writeFact } from '../session/facts';
import type { Changes } from '../sync/changes';

/** Increments `mediaRevision` when a pull changes pictures or attachments, which schedules a prefetch. */
export async function refreshMediaRevision(db: Db, { everything, records }: Changes): Promise<void> {
  if (!everything && !records.has('itemImages') && !records.has('attachments')) return;
  await writeFact(db, 'mediaRevision', ((await readFact(db, 'mediaRevision')) ?? 0) + 1);
}
