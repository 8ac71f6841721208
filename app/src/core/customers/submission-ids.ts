import { sql, type SQL } from 'drizzle-orm';
import type { CustomerRef } from './find-customer';

/** A subquery of `ref` and the ids of all of that customer's submissions, back through its corrections. */
export const selectSubmissionIds = (ref: CustomerRef): SQL => sql`(
  with recursive submissions (id) as (
    select ${ref}
    union select id from new_customers where erp_code = ${ref}
    union select replaces_id from submissions join new_customers using (id) where replaces_id <> ''
    union select payload ->> 'replacesId' from submissions join outbox using (id) where payload ->> 'replacesId' <> ''
  )
  select id from submissions)`;
