import { sql } from 'drizzle-orm';
import { changedValues, type Refresh } from '../sync/changes';
import { tourCustomers } from './tables';

export const refreshTourCustomers: Refresh = async (db, { everything, records }) => {
  if (everything) await db.delete(tourCustomers);
  else if (!records.has('tours')) return;
  await db.run(sql`
    insert or ignore into tour_customers (customer_ref, tour_id)
    select stop.value ->> 'customer', tours.id from tours, json_each(tours.stops) stop
    where ${everything ? sql`true` : sql`tours.id in ${changedValues('tours', 'id')}`} order by 1, 2`);
};
