import type { Position } from '@aco/domain/contact-links';
import type { Day } from '@aco/domain/days';
import { limits } from '@aco/domain/limits';
import type { TourStop } from '@aco/domain/records/tours';
import { orderByNearestNeighbour } from '@aco/domain/tour-stops';
import type { CustomerRef } from '../customers/find-customer';
import type { Db } from '../db/store';
import type { Account } from '../session/account';
import { findTour } from './stored-tours';
import { resolveStops, type StopDetail } from './tour-detail';
import { queueTour, updateTour, type TourResult } from './write-tour';

interface TourPlan {
  date: Day;
  /** In the order in which the user chose them. */
  customerRefs: readonly CustomerRef[];
  /** The user's position, which is used for ordering and never stored. Null starts at the first chosen stop. */
  origin: Position | null;
}

/** One planned stop for each distinct customer in `refs` that is on the device, under its current ref. */
async function createStops(db: Db, account: Account, refs: readonly CustomerRef[]): Promise<StopDetail[]> {
  const planned = refs.map((customer): TourStop => ({ customer, state: 'planned', note: '', revision: 0 }));
  const stopsByRef = new Map<CustomerRef, StopDetail>();
  for (const stop of await resolveStops(db, account, planned)) {
    if (stop.details) stopsByRef.set(stop.details.ref, { ...stop, customer: stop.details.ref });
  }
  return [...stopsByRef.values()];
}

const queueNewTour = (db: Db, account: Account, date: Day, stops: TourStop[]) =>
  queueTour(db, account, { id: account.device.newId(), date, revision: 1, stops, deleted: false });

export async function createTour(account: Account, { date, customerRefs, origin }: TourPlan): Promise<TourResult> {
  if (customerRefs.length > limits.tourStops) return { ok: false, error: 'too-many-stops' };
  return account.store.write(async (db) => {
    const stops = await createStops(db, account, customerRefs);
    return queueNewTour(db, account, date, orderByNearestNeighbour(stops, origin));
  });
}

/** Copies the tour `id` to `date` in the same order, with every stop planned and no notes. */
export function repeatTour(account: Account, id: string, date: Day): Promise<TourResult> {
  return account.store.write(async (db): Promise<TourResult> => {
    const tour = await findTour(db, account.userId, id);
    if (!tour) return { ok: false, error: 'not-found' };
    const refs = tour.stops.map(({ customer }) => customer);
    return queueNewTour(db, account, date, await createStops(db, account, refs));
  });
}

/** Appends the customers in `refs` that the tour does not have yet. */
export function addStops(account: Account, id: string, refs: readonly CustomerRef[]): Promise<TourResult> {
  return updateTour(account, id, async ({ stops, revision }, db) => {
    const existingRefs = new Set((await resolveStops(db, account, stops)).map(({ details }) => details?.ref));
    const added = (await createStops(db, account, refs)).filter(({ customer }) => !existingRefs.has(customer));
    return { stops: [...stops, ...added.map((stop) => ({ ...stop, revision }))] };
  });
}
