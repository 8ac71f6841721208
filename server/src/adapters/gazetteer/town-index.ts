import type { Locality } from '../../geo/geocoder';
import { getTownKey, listTownKeys } from '../../geo/match-keys';
import type { GazetteerTown } from './read-towns';

/** Shorter alternate names are airport and licence-plate codes. */
const MIN_OTHER_NAME_LENGTH = 4;

export interface TownIndex {
  /** The towns that `locality` may name, the most likely first. */
  findTowns(locality: Locality): GazetteerTown[];
}

/** The `province` field, or else a suffix of `city` as in `Samone (TN)`. */
const getProvinceCode = ({ province, city }: Locality) =>
  (province || (/[ (]([a-z]{2})\)?$/i.exec(city)?.[1] ?? '')).toUpperCase();

export function createTownIndex(towns: GazetteerTown[]): TownIndex {
  const provinces = new Set(towns.map(({ province }) => province).filter(Boolean));
  const townsByKey = new Map<string, GazetteerTown[]>();

  function addName(name: string, town: GazetteerTown) {
    const key = getTownKey(name);
    townsByKey.set(key, [...(townsByKey.get(key) ?? []), town]);
  }

  // The insertion order is the ranking: official names, main names, alternate names; each by population.
  const ranked = towns.toSorted(
    (a, b) => Number(b.isMunicipality) - Number(a.isMunicipality) || b.population - a.population,
  );
  for (const town of ranked) addName(town.name, town);
  for (const town of ranked) {
    for (const name of town.otherNames) {
      if (name.length >= MIN_OTHER_NAME_LENGTH && name !== town.name) addName(name, town);
    }
  }

  function findTowns(locality: Locality): GazetteerTown[] {
    const matchesByKey = listTownKeys(locality.city).map((key) => townsByKey.get(key));
    const matches = matchesByKey.find(Boolean) ?? [];
    const province = getProvinceCode(locality);
    if (!provinces.has(province)) return matches;
    const inProvince = matches.filter((town) => town.province === province);
    if (inProvince.length > 0) return inProvince;
    // An Italian municipality may have changed province, but a village elsewhere is only a namesake.
    return locality.country === 'IT' ? matches.filter((town) => town.isMunicipality) : matches;
  }

  return { findTowns };
}
