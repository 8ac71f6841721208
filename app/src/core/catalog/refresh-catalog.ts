import { sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { changedValues, type Changes } from '../sync/changes';
import { clearPriceCache, evictPrices, restorePrices } from './price-cache';
import { rebuildSearchIndex, updateSearchIndex } from './search-index';

export async function rebuildCatalog(db: Db): Promise<void> {
  await clearPriceCache(db);
  await rebuildSearchIndex(db);
}

/** Updates the search index and the price cache for the items that a pull changed. */
export async function refreshCatalog(db: Db, { everything, forgotCustomers, records }: Changes): Promise<void> {
  if (everything) return rebuildCatalog(db);
  // One discount row can change the price of every item.
  if (forgotCustomers || records.has('discounts')) await clearPriceCache(db);
  if (!['items', 'priceListRows', 'customerPrices'].some((record) => records.has(record))) return;

  const changedItemCodes = changedValues('items', 'code');
  const repricedItemCodes = sql`(
    select value from ${changedItemCodes}
    union select value from ${changedValues('priceListRows', 'itemCode')}
    union select value from ${changedValues('customerPrices', 'itemCode')})`;

  await evictPrices(db, repricedItemCodes);
  const isIndexCurrent = !records.has('items') || (await updateSearchIndex(db, changedItemCodes));
  if (isIndexCurrent) await restorePrices(db, repricedItemCodes);
  else await rebuildCatalog(db);
}
