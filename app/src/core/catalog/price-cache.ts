// Net prices cannot be stored for every customer and day, so they are cached for those that last filtered or sorted
// by price. Browsing and searching without a price criterion never read the cache, and its prices are never displayed.
import type { Sale } from '@aco/domain/pricing';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';
import { buildNetPriceQuery, readCacheKey, selectDifferingItemCodes, type PriceScope } from './net-price-query';
import { catalogPriceScopes } from './tables';

export const MAX_SCOPE_COUNT = 4;

const getPriceTable = (scopeId: number) => sql.raw(`catalog_prices_${scopeId}`);

/** The prices are sorted by id first, so that entries are read and rows are inserted sequentially. */
async function writePrices(db: Db, scopeId: number, scope: PriceScope, condition: SQL): Promise<void> {
  await db.run(sql`
    replace into ${getPriceTable(scopeId)}
    with prices as materialized (${await buildNetPriceQuery(db, scope, condition)} order by id)
    select id, net, is_promotion, search_text from prices cross join catalog_entries using (id)`);
}

/**
 * `id` is that of an entry, and `net` is a scaled price, or null for "price on request". The index covers
 * `search_text`, so a search in price order looks up only the rows that match.
 */
async function createPriceTable(db: Db, scopeId: number, scope: PriceScope): Promise<void> {
  const table = getPriceTable(scopeId);
  await db.run(sql`drop table if exists ${table}`);
  await db.run(
    sql`create table ${table} (id integer primary key, net integer, is_promotion integer, search_text text)`,
  );
  await writePrices(db, scopeId, scope, sql`true`);
  await db.run(sql`create index ${table}_net on ${table} (net, id, is_promotion, search_text)`);
}

/** Returns an unused id, or else the last of `usedIds`, which was written longest ago. */
function allocateScopeId(usedIds: number[]): number {
  const allIds = Array.from({ length: MAX_SCOPE_COUNT }, (_, id) => id);
  return allIds.find((id) => !usedIds.includes(id)) ?? usedIds.at(-1) ?? 0;
}

async function cacheScope(db: Db, scope: PriceScope): Promise<number> {
  const cacheKey = await readCacheKey(db, scope);
  const cachedScopes = await db.select().from(catalogPriceScopes).orderBy(desc(catalogPriceScopes.useSequence));
  const reusable = cachedScopes.find((cached) => cached.cacheKey === cacheKey);
  const id = reusable?.id ?? allocateScopeId(cachedScopes.map((cached) => cached.id));

  if (reusable) await writePrices(db, id, scope, sql`item.code in ${selectDifferingItemCodes(reusable, scope)}`);
  else await createPriceTable(db, id, scope);
  const useSequence = (cachedScopes[0]?.useSequence ?? 0) + 1;
  await db.delete(catalogPriceScopes).where(eq(catalogPriceScopes.id, id));
  await db.insert(catalogPriceScopes).values({ ...scope, id, cacheKey, useSequence });
  return id;
}

/** Fills the cache for `sale`, and returns the table of its prices. `db` must not be in a transaction. */
export async function ensurePriceCache(db: Db, { customer, today }: Sale): Promise<SQL> {
  const scope: PriceScope = {
    customerCode: customer?.code ?? null,
    priceList: customer?.priceList ?? null,
    discountClass: customer?.discountClass ?? null,
    day: today,
  };
  const [cached] = await db.values<[number]>(sql`
    select id from catalog_price_scopes where (customer_code, price_list, discount_class, day)
      is (${scope.customerCode}, ${scope.priceList}, ${scope.discountClass}, ${scope.day})`);
  return getPriceTable(cached?.[0] ?? (await db.transaction(() => cacheScope(db, scope))));
}

export async function clearPriceCache(db: Db): Promise<void> {
  for (const { id } of await db.select().from(catalogPriceScopes)) await db.run(sql`drop table ${getPriceTable(id)}`);
  await db.delete(catalogPriceScopes);
}

/** Removes the prices of the items in the subquery `itemCodes`. Call it before their entry ids change. */
export async function evictPrices(db: Db, itemCodes: SQL): Promise<void> {
  for (const { id } of await db.select().from(catalogPriceScopes)) {
    await db.run(sql`
      delete from ${getPriceTable(id)} where id in (select id from catalog_entries where code in ${itemCodes})`);
  }
}

/** Recomputes the prices that `evictPrices` removed. */
export async function restorePrices(db: Db, itemCodes: SQL): Promise<void> {
  for (const scope of await db.select().from(catalogPriceScopes)) {
    await writePrices(db, scope.id, scope, sql`item.code in ${itemCodes}`);
  }
}
