import { limits } from '@aco/domain/limits';
import { saveTour, type SubmittedTour } from '@aco/domain/protocol/tours';
import type { Tour } from '@aco/domain/records/tours';
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import type { Db } from '../db/store';
import type { Account } from '../session/account';
import { enqueue } from '../sync/outbox';
import { outbox } from '../sync/tables';
import { findTour } from './stored-tours';

export type TourError = 'read-only' | 'not-found' | 'not-own' | 'no-stops' | 'too-many-stops' | 'invalid-input';
export type TourResult = { ok: true; id: string } | { ok: false; error: TourError };

type TourChange = (tour: Tour, db: Db) => Partial<SubmittedTour> | Promise<Partial<SubmittedTour>>;

/** Validates `tour` and queues it. An entry holds the whole tour, so it replaces all but one that may be in flight. */
export async function queueTour(db: Db, account: Account, tour: SubmittedTour): Promise<TourResult> {
  if (account.isReadOnly()) return { ok: false, error: 'read-only' };
  if (tour.stops.length === 0 && !tour.deleted) return { ok: false, error: 'no-stops' };
  if (tour.stops.length > limits.tourStops) return { ok: false, error: 'too-many-stops' };
  const { data: payload } = saveTour.body.safeParse(tour);
  if (!payload) return { ok: false, error: 'invalid-input' };

  const isIdle = or(ne(outbox.state, 'queued'), isNull(outbox.firstTriedIn));
  await db.delete(outbox).where(and(eq(outbox.id, tour.id), isIdle));
  await enqueue(db, { kind: 'tour', payload, at: account.now() });
  return { ok: true, id: tour.id };
}

/** Applies `change` to the user's own tour `id`. The tour that `change` receives already has the new revision. */
export function updateTour(account: Account, id: string, change: TourChange): Promise<TourResult> {
  return account.store.write(async (db): Promise<TourResult> => {
    const stored = await findTour(db, account.userId, id);
    if (!stored) return { ok: false, error: 'not-found' };
    if (stored.createdBy !== account.userId) return { ok: false, error: 'not-own' };
    // A timestamp, so that of two devices the one that changed the tour last wins.
    const tour = { ...stored, revision: Math.max(stored.revision + 1, account.now().getTime()) };
    return queueTour(db, account, { ...tour, ...(await change(tour, db)) });
  });
}
