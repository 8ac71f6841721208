import type { Tour, TourStop } from '@aco/domain/records/tours';
import { sql } from 'drizzle-orm';
import type { CustomerRef } from '../customers/find-customer';
import { selectSubmissionIds } from '../customers/submission-ids';
import type { Db } from '../db/store';
import { tours } from '../db/tables';
import { listTours } from './stored-tours';

export interface CustomerVisit extends TourStop {
  tour: Tour;
}

/** The customer's stops that are visited, skipped or have a note, latest first, also from before it had a code. */
export async function listVisits(db: Db, userId: string, ref: CustomerRef, limit: number): Promise<CustomerVisit[]> {
  const refs = (await db.values<[CustomerRef]>(sql`select id from ${selectSubmissionIds(ref)}`)).flat();
  // The substring test avoids parsing the JSON of tours that cannot match.
  const hasVisit = sql`exists (
    select 1 from json_each(${JSON.stringify(refs)}) ref cross join json_each(${tours.stops}) stop
    where instr(${tours.stops}, json_quote(ref.value)) and stop.value ->> 'customer' = ref.value
      and (stop.value ->> 'state' <> 'planned' or stop.value ->> 'note' <> ''))`;
  const isVisit = ({ customer, state, note }: TourStop) =>
    refs.includes(customer) && (state !== 'planned' || note !== '');
  const visitedTours = await listTours(db, userId, {
    where: hasVisit,
    matches: ({ stops }) => stops.some(isVisit),
    limit,
  });
  return visitedTours.flatMap((tour) => tour.stops.filter(isVisit).map((stop) => ({ ...stop, tour })));
}
