import { describeStreets, MAP_OUTLINE_PATH, MAX_OUTLINE_COUNTRIES, type TileSet } from '@aco/domain/protocol/map';
import { count, desc } from 'drizzle-orm';
import type { Db } from '../db/store';
import { customers } from '../db/tables';
import type { Unsubscribe } from '../device';
import { getCachedUri, loadFileUri, pruneCache, type RemoteFile } from '../files/file-cache';
import type { Account } from '../session/account';
import { writeFact } from '../session/facts';

const OUTLINE_DIRECTORY = 'map-outline';
const REFRESH_INTERVAL_MS = 3_600_000;

/** The map's data source. It is stored only once its outline file is on the device. */
export interface BaseMap {
  /** The countries whose towns the outline has, such as `FR-IT`. */
  countries: string;
  streets: TileSet | null;
}

const getOutlineFile = (countries: string): RemoteFile => ({
  urlPath: `${MAP_OUTLINE_PATH}/${countries}`,
  directory: OUTLINE_DIRECTORY,
  fileName: `${countries}.json`,
});

export const getOutlineUri = (account: Account, countries: string): Promise<string | null> =>
  getCachedUri(account, getOutlineFile(countries));

async function listCountries(db: Db, companyCountry: string): Promise<string[]> {
  const { country } = customers;
  const rows = await db.select({ country }).from(customers).groupBy(country).orderBy(desc(count()));
  const codes = [companyCountry, ...rows.map((row) => row.country)].filter((code) => /^[A-Z]{2}$/.test(code));
  return [...new Set(codes)].slice(0, MAX_OUTLINE_COUNTRIES).sort();
}

/** Downloads the outline if the device lacks it, and asks whether the server has streets. Returns false on failure. */
export async function refreshBaseMap(account: Account): Promise<boolean> {
  const { api, store } = account;
  const countries = (await store.read((db) => listCountries(db, account.profile().company.country))).join('-');
  const outlineFile = getOutlineFile(countries);
  const response = await api.call(describeStreets, {});
  if (!response.ok || !(await loadFileUri(account, outlineFile))) return false;

  await store.write((db) => writeFact(db, 'baseMap', { countries, streets: response.value.streets }));
  await pruneCache(account, OUTLINE_DIRECTORY, new Set([outlineFile.fileName]));
  return true;
}

/** Refreshes after a pull, at most once an hour, so that the map works offline even if it was never opened. */
export function startBaseMapRefresh(account: Account): Unsubscribe {
  const { device, status, store } = account;
  let refreshedAt = 0;

  async function refresh(pulledAt: number) {
    refreshedAt = pulledAt;
    try {
      if (!(await refreshBaseMap(account))) refreshedAt = 0;
    } catch (error) {
      if (store.isOpen()) device.reportFault(error);
    }
  }

  return status.subscribe(({ lastPullAt, profile }, previous) => {
    if (lastPullAt === null || lastPullAt === previous.lastPullAt || profile?.user.role === 'customer') return;
    if (lastPullAt - refreshedAt > REFRESH_INTERVAL_MS) void refresh(lastPullAt);
  });
}
