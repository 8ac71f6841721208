import { mergeTours } from '@aco/domain/merge-tours';
import type { Tour } from '@aco/domain/records/tours';
import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import { among } from '../db/among';
import type { Db } from '../db/store';
import { tours } from '../db/tables';
import { entriesOf } from '../sync/outbox';
import { outbox } from '../sync/tables';

export interface TourQuery {
  /** Filters the mirror. */
  where: SQL;
  /** The same condition, for the tours that the outbox has changed. */
  matches: (tour: Tour) => boolean;
  /** By default the latest date is first. */
  isAscending?: boolean;
  limit: number;
}

/** Excludes an entry that the outbox only retains: a pull has followed its delivery and brought its revision. */
const isUnmirrored = sql`(kept_since is null
  or not exists (select 1 from tours where tours.id = outbox.id and revision >= payload ->> 'revision'))`;

/** Merges the outbox entries that match `entryFilter` into `rows` as the server would, and drops deleted tours. */
async function applyOutbox(db: Db, userId: string, rows: Tour[], entryFilter?: SQL): Promise<Tour[]> {
  const entries = await entriesOf(db, 'tour', and(isUnmirrored, entryFilter));
  const entryIds = entries.map(({ id }) => id);
  const changedRows = await db.select().from(tours).where(among(tours.id, entryIds));
  const toursById = new Map([...rows, ...changedRows].map((tour) => [tour.id, tour]));
  for (const { id, payload } of entries) {
    const stored = toursById.get(id);
    const local = { ...payload, createdBy: userId, createdByName: '' };
    toursById.set(id, stored ? mergeTours(stored, local) : local);
  }
  return [...toursById.values()].filter(({ deleted }) => !deleted);
}

export async function findTour(db: Db, userId: string, id: string): Promise<Tour | null> {
  const rows = await db.select().from(tours).where(eq(tours.id, id));
  const [tour = null] = await applyOutbox(db, userId, rows, eq(outbox.id, id));
  return tour;
}

export async function listTours(db: Db, userId: string, query: TourQuery): Promise<Tour[]> {
  const sortBy = query.isAscending ? asc : desc;
  const rows = await db
    .select()
    .from(tours)
    .where(and(eq(tours.deleted, false), query.where))
    .orderBy(sortBy(tours.date), sortBy(tours.id))
    .limit(query.limit);
  const ascending = (await applyOutbox(db, userId, rows))
    .filter(query.matches)
    .sort((first, second) => (first.date + first.id < second.date + second.id ? -1 : 1));
  return (query.isAscending ? ascending : ascending.reverse()).slice(0, query.limit);
}
