import { sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { readFact, writeFact } from '../session/facts';
import { changedValues, type Changes } from '../sync/changes';

/** Must run before `refreshCatalog`, while `catalog_entries` lists the items that were active before the pull. */
async function hasActivatedItemWithImage(db: Db): Promise<boolean> {
  const rows = await db.values(sql`
    select 1 from items
    where code in ${changedValues('items', 'code')} and active
      and not exists (select 1 from catalog_entries entry where entry.code = items.code)
      and exists (select 1 from item_images image where image.item_code = items.code)
    limit 1`);
  return rows.length > 0;
}

/** Increments `mediaRevision`, which schedules a prefetch, when a pull changes media or activates an item with an image. */
export async function refreshMediaRevision(db: Db, { everything, records }: Changes): Promise<void> {
  const needsPrefetch =
    everything ||
    records.has('itemImages') ||
    records.has('attachments') ||
    (records.has('items') && (await hasActivatedItemWithImage(db)));
  if (needsPrefetch) await writeFact(db, 'mediaRevision', ((await readFact(db, 'mediaRevision')) ?? 0) + 1);
}
