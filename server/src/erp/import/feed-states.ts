import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { named } from '../../pull/record-sql';
import { tombstones } from '../../pull/tables';
import { feeds, type FeedName } from './feeds';
import { feedStates } from './tables';

export const matchFeedState = (companyId: number, feed: FeedName): SQL | undefined =>
  and(eq(feedStates.companyId, companyId), eq(feedStates.feed, feed));

/** Appends the latest write and deletion in the feed's table, so that any later one invalidates the fingerprint. */
function stampFingerprint(companyId: number, feed: FeedName, fingerprint: string | undefined): SQL | null {
  const { record } = feeds[feed];
  if (!record || !fingerprint) return null;
  return sql`concat(${fingerprint}::text,
    ':', (select max(xid) from ${named(record)} where company_id = ${companyId}),
    ':', (select max(xid) from ${tombstones} where company_id = ${companyId} and record = ${record}))`;
}

export async function isAlreadyPublished(
  db: Db,
  companyId: number,
  feed: FeedName,
  fingerprint: string,
): Promise<boolean> {
  const stamped = stampFingerprint(companyId, feed, fingerprint);
  if (!stamped) return false;
  return (await db.$count(feedStates, and(matchFeedState(companyId, feed), eq(feedStates.fingerprint, stamped)))) > 0;
}

export async function recordFeedArrivals(
  db: Db,
  companyId: number,
  names: FeedName[],
  importedAt: Date,
): Promise<void> {
  if (names.length === 0) return;
  await db
    .insert(feedStates)
    .values(names.map((feed) => ({ companyId, feed, importedAt })))
    .onConflictDoUpdate({ target: [feedStates.companyId, feedStates.feed], set: { importedAt } });
}

/** Must follow the batch's last write to the feed. Without a `fingerprint`, the next file is read whatever it holds. */
export async function saveFingerprint(db: Db, companyId: number, feed: FeedName, fingerprint?: string): Promise<void> {
  await db
    .update(feedStates)
    .set({ fingerprint: stampFingerprint(companyId, feed, fingerprint) ?? '' })
    .where(matchFeedState(companyId, feed));
}
