import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import { currentXid } from '../db/columns';
import type { Db } from '../db/connect';
import { customers, pins } from '../db/tables';
import { deleteRows } from '../pull/delete-rows';
import type { Geocoder } from './geocoder';
import { getAddressKey } from './match-keys';

/** Allows for an ERP that stores coordinates with four decimals. */
const ROUNDING_TOLERANCE_DEGREES = 0.0001;

async function deleteOutdatedManualPins(db: Db, companyId: number): Promise<void> {
  const { code, address, postcode, city } = customers;
  const manualPins = await db
    .select({ code, address, postcode, city, placedFor: pins.placedFor })
    .from(pins)
    .innerJoin(customers, and(eq(customers.companyId, pins.companyId), eq(code, pins.customerCode)))
    .where(and(eq(pins.companyId, companyId), isNotNull(pins.placedAt)));
  const codes = manualPins.filter((pin) => pin.placedFor !== getAddressKey(pin)).map((pin) => pin.code);
  await deleteRows(db, companyId, 'pins', sql`customer_code = any(${sql.param(codes)})`);
}

/** Geocodes each distinct locality of the customers without ERP coordinates, and returns those that matched. */
async function geocodeLocalities(db: Db, geocoder: Geocoder, company: StoredCompany) {
  const { city, postcode, province, country } = customers;
  const localities = await db
    .selectDistinct({ city, postcode, province, country })
    .from(customers)
    .where(and(eq(customers.companyId, company.id), isNull(customers.lat)));
  const positions = await geocoder.geocode(
    localities.map((locality) => ({ ...locality, country: locality.country || company.country })),
  );
  return localities.flatMap((locality, index) => (positions[index] ? { ...locality, ...positions[index] } : []));
}

/**
 * Gives each customer the first of: a manual pin for its current address, the ERP's coordinates, the geocoder's.
 * Unchanged pins are not written, so devices receive only the differences. `db` must be a transaction.
 */
export async function refreshPins(db: Db, geocoder: Geocoder, company: StoredCompany): Promise<void> {
  await deleteOutdatedManualPins(db, company.id);
  const geocoded = JSON.stringify(await geocodeLocalities(db, geocoder, company));

  // An ERP may return the approximate position that a new customer was exported with, which must not become exact.
  const automaticPins = sql`
    select c.code, coalesce(c.lat, geocoded.lat) as lat, coalesce(c.lng, geocoded.lng) as lng,
      case when c.lat is null then geocoded."precision" else coalesce(exported.pin_precision, 'exact') end as "precision"
    from customers c
    left join json_to_recordset(${geocoded}::json)
      as geocoded (city text, postcode text, province text, country text, lat float8, lng float8, "precision" text)
      using (city, postcode, province, country)
    left join (
      select distinct on (erp_code) erp_code, lat, lng, pin_precision from new_customers
      where company_id = ${company.id} and lat is not null order by erp_code, received_at desc
    ) exported on exported.erp_code = c.code
      and greatest(abs(exported.lat - c.lat), abs(exported.lng - c.lng)) < ${ROUNDING_TOLERANCE_DEGREES}
    where c.company_id = ${company.id} and coalesce(c.lat, geocoded.lat) + coalesce(c.lng, geocoded.lng) is not null`;

  const hasAutomaticPin = sql`exists (select from (${automaticPins}) automatic where automatic.code = customer_code)`;
  await deleteRows(db, company.id, 'pins', sql`placed_at is null and not ${hasAutomaticPin}`);
  await db.execute(sql`
    insert into pins (company_id, placed_for, customer_code, lat, lng, "precision")
    select ${company.id}, '', changed.* from (
      ${automaticPins}
      except select customer_code, lat, lng, "precision" from pins where company_id = ${company.id}
    ) changed
    on conflict (company_id, customer_code) do update
    set lat = excluded.lat, lng = excluded.lng, "precision" = excluded."precision", xid = ${currentXid}
    where pins.placed_at is null`);
}
