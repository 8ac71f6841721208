import type { Position } from '@aco/domain/contact-links';
import type { Day } from '@aco/domain/days';
import type { Bounds } from '@aco/domain/geo';
import type { Pin } from '@aco/domain/records/customers';
import { eq, sql } from 'drizzle-orm';
import { findCustomers, type Buyer, type CustomerRef } from '../customers/find-customer';
import { customerSearch } from '../customers/tables';
import { listUncodedCustomers } from '../customers/uncoded-customers';
import { among } from '../db/among';
import type { Db } from '../db/store';
import { customers } from '../db/tables';
import { hasOverdue } from '../documents/open-receivables';

export type CustomerPin = Omit<Pin, 'customerCode'>;

export interface MapCustomer extends Buyer {
  pin: CustomerPin | null;
  overdue: boolean;
}

export interface PinCollection {
  /** A GeoJSON FeatureCollection of points with the properties `ref` and `overdue` (0 or 1). */
  geoJson: string;
  /** Null if there are no pins. */
  bounds: Bounds | null;
}

export type CustomerSummary = Pick<MapCustomer, 'ref' | 'code' | 'name' | 'city' | 'overdue'>;

/** A subquery of `ref, lat, lng, precision`. A pin in the outbox overrides the mirror until a pull follows its delivery. */
const currentPins = sql`(
  with local_pins as (
    select coalesce(nullif(erp_code, ''), payload ->> 'customer') as ref,
      payload ->> 'lat' as lat, payload ->> 'lng' as lng, max(seq)
    from outbox left join new_customers on new_customers.id = payload ->> 'customer'
    where kind = 'pin' and state <> 'refused' and kept_since is null group by ref
  )
  select ref, lat, lng, 'exact' as precision from local_pins
  union all select customer_code, lat, lng, precision from pins where customer_code not in (select ref from local_pins)
  union all select id, lat, lng, pin_precision from new_customers
    where lat is not null and id not in (select ref from local_pins))`;

/** Navigation uses a pin only if it is exact. */
export const getExactPosition = (pin: CustomerPin | null): Position | null =>
  pin?.precision === 'exact' ? { lat: pin.lat, lng: pin.lng } : null;

async function readPins(db: Db, refs: readonly CustomerRef[]): Promise<Map<CustomerRef, CustomerPin>> {
  const rows = await db.values<[CustomerRef, number, number, Pin['precision']]>(
    sql`select ref, lat, lng, precision from ${currentPins} where ${among(sql`ref`, refs)}`,
  );
  return new Map(rows.map(([ref, lat, lng, precision]) => [ref, { lat, lng, precision }]));
}

export async function readPin(db: Db, ref: CustomerRef): Promise<CustomerPin | null> {
  return (await readPins(db, [ref])).get(ref) ?? null;
}

/** Returns one element for each of `refs`: null for a customer that is not on the device. */
export async function findMapCustomers(
  db: Db,
  refs: readonly CustomerRef[],
  today: Day,
): Promise<(MapCustomer | null)[]> {
  const buyers = await findCustomers(db, refs);
  const currentRefs = buyers.flatMap((buyer) => buyer?.ref ?? []);
  const pinsByRef = await readPins(db, currentRefs);
  const overdueRows = await db.values<[CustomerRef]>(
    sql`select value from json_each(${JSON.stringify(currentRefs)}) where ${hasOverdue(sql`value`, today)}`,
  );
  const overdueRefs = new Set(overdueRows.flat());
  return buyers.map(
    (buyer) => buyer && { ...buyer, pin: pinsByRef.get(buyer.ref) ?? null, overdue: overdueRefs.has(buyer.ref) },
  );
}

export async function findMapCustomer(db: Db, ref: CustomerRef, today: Day): Promise<MapCustomer | null> {
  const [customer = null] = await findMapCustomers(db, [ref], today);
  return customer;
}

/** SQLite writes the GeoJSON and the map library parses it, so JavaScript on a phone never loops over the pins. */
export async function readPinCollection(db: Db, today: Day, overdueOnly = false): Promise<PinCollection> {
  const uncodedIds = (await listUncodedCustomers(db)).map(({ id }) => id);
  const isOverdue = hasOverdue(sql`ref`, today);
  const [row] = await db.values<[features: string, pinCount: number, ...Bounds]>(sql`
    select json_group_array(json_object(
        'type', 'Feature',
        'geometry', json_object('type', 'Point', 'coordinates', json_array(lng, lat)),
        'properties', json_object('ref', ref, 'overdue', ${isOverdue}))),
      count(*), min(lng), min(lat), max(lng), max(lat)
    from ${currentPins}
    where (ref in (select code from customers) or ${among(sql`ref`, uncodedIds)})
      and ${overdueOnly ? isOverdue : sql`true`}`);
  if (!row) throw new Error('The pin aggregate returned no row');
  const [features, pinCount, ...bounds] = row;
  return { geoJson: `{"type":"FeatureCollection","features":${features}}`, bounds: pinCount > 0 ? bounds : null };
}

/** The customers in `refs`: pending ones first, then coded ones by name. */
export async function listCustomerSummaries(
  db: Db,
  refs: readonly CustomerRef[],
  today: Day,
): Promise<CustomerSummary[]> {
  const uncoded = (await listUncodedCustomers(db))
    .filter(({ id }) => refs.includes(id))
    .map(({ id, name, city }) => ({ ref: id, code: '', name, city, overdue: false }));
  const overdue = hasOverdue(customers.code, today);
  const coded = await db
    .select({ ref: customerSearch.code, code: customers.code, name: customers.name, city: customers.city, overdue })
    .from(customerSearch)
    .innerJoin(customers, eq(customers.code, customerSearch.code))
    .where(among(customerSearch.code, refs))
    .orderBy(customerSearch.sortName);
  return [...uncoded, ...coded];
}

export async function listUnpinnedRefs(db: Db): Promise<CustomerRef[]> {
  const uncodedIds = (await listUncodedCustomers(db)).map(({ id }) => id);
  const rows = await db.values<[CustomerRef]>(sql`
    select code from customers union select value from json_each(${JSON.stringify(uncodedIds)})
    except select ref from ${currentPins}`);
  return rows.flat();
}
