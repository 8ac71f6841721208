import type { Tour, TourStop } from '@aco/domain/records/tours';
import { sql } from 'drizzle-orm';
import type { CustomerRef } from '../customers/find-customer';
import { selectSubmissionIds } from '../customers/submission-ids';
import { among } from '../db/among';
import type { Db } from '../db/store';
import { tours } from '../db/tables';
import { listTours } from './stored-tours';

interface CustomerVisit extends TourStop {
  tour: Tour;
}

/** The customer's stops that are visited, skipped or have a note, latest first, also from before it had a code. */
export async function listVisits(db: Db, userId: string, ref: CustomerRef, limit: number): Promise<CustomerVisit[]> {
  const refs = (await db.values<[CustomerRef]>(sql`select id from ${selectSubmissionIds(ref)}`)).flat();
  const hasVisit = sql`${tours.id} in (select tour_id from tour_customers where ${among(sql`customer_ref`, refs)})
    and exists (
      select 1 from json_each(${tours.stops}) stop
      where ${among(sql`stop.value ->> 'customer'`, refs)}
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
