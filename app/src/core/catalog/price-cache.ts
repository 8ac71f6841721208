// Net prices cannot be stored for every customer and day, so they are cached for those that last filtered or sorted
// by price. Browsing and searching without a price criterion never fill or read the cache.
import type { Sale } from '@aco/domain/pricing';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';
import { buildNetPriceQuery, readCacheKey, selectDifferingItemCodes, type PriceScope } from './net-price-query';
import { catalogPrices, catalogPriceScopes } from './tables';

export const MAX_SCOPE_COUNT = 6;

async function writePrices(db: Db, scopeId: number, scope: PriceScope, condition: SQL): Promise<void> {
  const netPrices = await buildNetPriceQuery(db, scope, condition);
  await db.run(sql`
    insert or replace into catalog_prices (scope_id, entry_id, net, is_promotion)
    select ${scopeId}, * from (${netPrices}) order by id`);
}

export async function clearPriceCache(db: Db): Promise<void> {
  await db.delete(catalogPriceScopes);
  await db.delete(catalogPrices);
}

/** Returns an unused id, or else the last of `usedIds`, which was written longest ago. */
function allocateScopeId(usedIds: number[]): number {
  const allIds = Array.from({ length: MAX_SCOPE_COUNT }, (_, id) => id);
  return allIds.find((id) => !usedIds.includes(id)) ?? usedIds.at(-1) ?? 0;
}

/** Needs no transaction, because the scope's row is deleted first and inserted last. */
async function cacheScope(db: Db, scope: PriceScope): Promise<number> {
  const cacheKey = await readCacheKey(db, scope);
  const cachedScopes = await db.select().from(catalogPriceScopes).orderBy(desc(catalogPriceScopes.useSequence));
  const reusable = cachedScopes.find((cached) => cached.cacheKey === cacheKey);
  const id = reusable?.id ?? allocateScopeId(cachedScopes.map((cached) => cached.id));

  await db.delete(catalogPriceScopes).where(eq(catalogPriceScopes.id, id));
  if (reusable) {
    await writePrices(db, id, scope, sql`entry.code in ${selectDifferingItemCodes(reusable, scope)}`);
  } else {
    await db.delete(catalogPrices).where(eq(catalogPrices.scopeId, id));
    await writePrices(db, id, scope, sql`true`);
  }
  const useSequence = (cachedScopes[0]?.useSequence ?? 0) + 1;
  await db.insert(catalogPriceScopes).values({ ...scope, id, cacheKey, useSequence });
  return id;
}

/** Fills the cache for `sale`, and returns the `scopeId` of its prices. */
export async function ensurePriceCache(db: Db, { customer, today }: Sale): Promise<number> {
  const scope: PriceScope = {
    customerCode: customer?.code ?? null,
    priceList: customer?.priceList ?? null,
    discountClass: customer?.discountClass ?? null,
    day: today,
  };
  const [cached] = await db.values<[number]>(sql`
    select id from catalog_price_scopes where (customer_code, price_list, discount_class, day)
      is (${scope.customerCode}, ${scope.priceList}, ${scope.discountClass}, ${scope.day})`);
  return cached?.[0] ?? cacheScope(db, scope);
}

/** Removes the prices of the items in the subquery `itemCodes`. Call it before their entry ids change. */
export async function evictPrices(db: Db, itemCodes: SQL): Promise<void> {
  await db.run(sql`
    delete from catalog_prices where scope_id in (select id from catalog_price_scopes)
      and entry_id in (select id from catalog_entries where code in ${itemCodes})`);
}

/** Recomputes the prices that `evictPrices` removed. */
export async function restorePrices(db: Db, itemCodes: SQL): Promise<void> {
  for (const scope of await db.select().from(catalogPriceScopes)) {
    await writePrices(db, scope.id, scope, sql`entry.code in ${itemCodes}`);
  }
}
