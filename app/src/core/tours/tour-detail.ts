import type { Tour, TourStop } from '@aco/domain/records/tours';
import type { Db } from '../db/store';
import { findMapCustomers, type CustomerPin, type MapCustomer } from '../map/pins';
import type { Account } from '../session/account';
import { findTour } from './stored-tours';

export interface StopDetail extends TourStop {
  /** Null if the customer was deleted or has moved to another agent. */
  details: MapCustomer | null;
  pin: CustomerPin | null;
}

export interface TourDetail extends Tour {
  stops: StopDetail[];
}

export async function resolveStops(db: Db, account: Account, stops: readonly TourStop[]): Promise<StopDetail[]> {
  const refs = stops.map((stop) => stop.customer);
  const customers = await findMapCustomers(db, refs, account.today());
  return stops.map((stop, index) => {
    const details = customers[index] ?? null;
    return { ...stop, details, pin: details?.pin ?? null };
  });
}

export async function readTourDetail(db: Db, account: Account, id: string): Promise<TourDetail | null> {
  const tour = await findTour(db, account.userId, id);
  return tour && { ...tour, stops: await resolveStops(db, account, tour.stops) };
}
