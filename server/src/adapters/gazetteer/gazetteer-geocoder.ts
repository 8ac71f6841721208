import { getDistanceKm } from '@aco/domain/geo';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/connect';
import type { GeocodedPosition, Geocoder, Locality, Town } from '../../geo/geocoder';
import { getPostcodeKey, listTownKeys } from '../../geo/match-keys';
import { postcodes } from '../../geo/tables';
import { readTowns } from './read-towns';
import { createTownIndex, type TownIndex } from './town-index';

const MAX_CACHED_COUNTRIES = 4;
/** A town farther than this from the address's postcode is a namesake, or the postcode is mistyped. */
const MAX_POSTCODE_DISTANCE_KM = 15;

type PostcodeRow = typeof postcodes.$inferSelect;

const isNear = (row: PostcodeRow, town: Town) => getDistanceKm(row, town) <= MAX_POSTCODE_DISTANCE_KM;

async function readPostcodeRows(db: Db, country: string, localities: Locality[]) {
  const keys = [...new Set(localities.map(({ postcode }) => getPostcodeKey(postcode)))];
  const rows = await db
    .select()
    .from(postcodes)
    .where(and(eq(postcodes.country, country), sql`${postcodes.postcode} = any(${sql.param(keys)})`))
    .orderBy(postcodes.town);
  const rowsByPostcode = new Map(keys.map((key): [string, PostcodeRow[]] => [key, []]));
  for (const row of rows) rowsByPostcode.get(row.postcode)?.push(row);
  return rowsByPostcode;
}

/** Many towns share a postcode, so the postcode alone decides only if the name is unknown. */
function matchLocality(locality: Locality, index: TownIndex, postcodeRows: PostcodeRow[]): GeocodedPosition | null {
  const townKeys = listTownKeys(locality.city);
  const namedRow = postcodeRows.find((row) => townKeys.includes(row.town));
  const towns = index.findTowns(locality);
  // GeoNames estimates some postcodes' coordinates: Pantelleria's are 147 km from the island.
  const isMisplaced = (row: PostcodeRow) => towns[0]?.isMunicipality && !towns.some((town) => isNear(row, town));
  if (namedRow && !isMisplaced(namedRow)) return { lat: namedRow.lat, lng: namedRow.lng, precision: 'postcode' };

  const town = towns.find((each) => postcodeRows.some((row) => isNear(row, each))) ?? towns[0];
  if (town) return { lat: town.lat, lng: town.lng, precision: 'town' };

  const [row] = postcodeRows;
  return row ? { lat: row.lat, lng: row.lng, precision: 'postcode' } : null;
}

/** Geocodes from the bundled GeoNames towns and the loaded postcodes. A country is read when it is first needed. */
export function createGazetteerGeocoder(db: Db): Geocoder {
  const indexes = new LRUCache<string, Promise<TownIndex>>({
    max: MAX_CACHED_COUNTRIES,
    memoMethod: (country) => readTowns(country).then(createTownIndex),
  });

  return {
    listTowns: readTowns,

    async geocode(localities) {
      const results = new Map<Locality, GeocodedPosition | null>();
      const searchable = localities.filter(({ city, postcode }) => city || postcode);
      for (const country of new Set(searchable.map((locality) => locality.country))) {
        const inCountry = searchable.filter((locality) => locality.country === country);
        const index = await indexes.memo(country);
        const rowsByPostcode = await readPostcodeRows(db, country, inCountry);
        for (const locality of inCountry) {
          const postcodeRows = rowsByPostcode.get(getPostcodeKey(locality.postcode)) ?? [];
          results.set(locality, matchLocality(locality, index, postcodeRows));
        }
      }
      return localities.map((locality) => results.get(locality) ?? null);
    },
  };
}
