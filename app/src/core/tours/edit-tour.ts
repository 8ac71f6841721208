import type { Day } from '@aco/domain/days';
import type { TourStop } from '@aco/domain/records/tours';
import type { CustomerRef } from '../customers/find-customer';
import type { Account } from '../session/account';
import { updateTour, type TourResult } from './write-tour';

export type Visit = Partial<Pick<TourStop, 'state' | 'note'>>;

export const recordVisit = (account: Account, id: string, ref: CustomerRef, visit: Visit): Promise<TourResult> =>
  updateTour(account, id, ({ stops, revision }) => ({
    stops: stops.map((stop) => (stop.customer === ref ? { ...stop, ...visit, revision } : stop)),
  }));

/** Sorts the stops as in `refs`. A stop that another device has added meanwhile goes last. */
export function reorderStops(account: Account, id: string, refs: readonly CustomerRef[]): Promise<TourResult> {
  const indexes = new Map(refs.map((ref, index) => [ref, index]));
  const getIndex = ({ customer }: TourStop) => indexes.get(customer) ?? refs.length;
  return updateTour(account, id, ({ stops }) => ({ stops: [...stops].sort((a, b) => getIndex(a) - getIndex(b)) }));
}

export const removeStop = (account: Account, id: string, ref: CustomerRef): Promise<TourResult> =>
  updateTour(account, id, ({ stops }) => ({ stops: stops.filter(({ customer }) => customer !== ref) }));

/** Undoes `removeStop`. */
export const restoreStop = (account: Account, id: string, stop: TourStop, index: number): Promise<TourResult> =>
  updateTour(account, id, ({ stops, revision }) => {
    const others = stops.filter(({ customer }) => customer !== stop.customer);
    return { stops: [...others.slice(0, index), { ...stop, revision }, ...others.slice(index)] };
  });

export const changeTourDate = (account: Account, id: string, date: Day): Promise<TourResult> =>
  updateTour(account, id, () => ({ date }));

export const deleteTour = (account: Account, id: string): Promise<TourResult> =>
  updateTour(account, id, () => ({ stops: [], deleted: true }));
