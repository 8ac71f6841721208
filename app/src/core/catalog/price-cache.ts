// Net prices cannot be stored for every customer and day, so they are cached for the pair that last filtered or
// sorted by price. Browsing and searching without a price criterion never fill or read the cache.
import type { Sale } from '@aco/domain/pricing';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';
import { buildNetPriceQuery, type PriceScope } from './net-price-query';
import { catalogPrices, catalogPriceScope } from './tables';

async function insertPrices(db: Db, scope: PriceScope, condition: SQL): Promise<void> {
  const netPrices = await buildNetPriceQuery(db, scope, condition);
  await db.run(sql`insert into catalog_prices (entry_id, net, is_promotion) ${netPrices}`);
}

export async function clearPriceCache(db: Db): Promise<void> {
  await db.delete(catalogPriceScope);
  await db.delete(catalogPrices);
}

/** Fills the cache for `sale`. It needs no transaction, because the scope is deleted first and inserted last. */
export async function ensurePriceCache(db: Db, { customer, today }: Sale): Promise<void> {
  const scope: PriceScope = {
    customerCode: customer?.code ?? null,
    priceList: customer?.priceList ?? null,
    discountClass: customer?.discountClass ?? null,
    day: today,
  };
  const hits = await db.values(sql`
    select 1 from catalog_price_scope where (customer_code, price_list, discount_class, day)
      is (${scope.customerCode}, ${scope.priceList}, ${scope.discountClass}, ${scope.day})`);
  if (hits.length > 0) return;

  await clearPriceCache(db);
  await insertPrices(db, scope, sql`true`);
  await db.insert(catalogPriceScope).values(scope);
}

/** Removes the prices of the items in the subquery `itemCodes`. Call it before their entry ids change. */
export async function evictPrices(db: Db, itemCodes: SQL): Promise<void> {
  await db.run(
    sql`delete from catalog_prices where entry_id in (select id from catalog_entries where code in ${itemCodes})`,
  );
}

/** Recomputes the prices that `evictPrices` removed, if the cache is filled. */
export async function restorePrices(db: Db, itemCodes: SQL): Promise<void> {
  const [scope] = await db.select().from(catalogPriceScope);
  if (scope) await insertPrices(db, scope, sql`entry.code in ${itemCodes}`);
}
