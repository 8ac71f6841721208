// The clauses of the catalog's queries. A cross join fixes the join order, so that SQLite reads in sort order and
// stops after a page.
import { toScaled } from '@aco/domain/decimal';
import type { Role } from '@aco/domain/records/company';
import { sql, type SQL } from 'drizzle-orm';
import { buildStockExpression } from './availability';
import { sortsByPrice, type CatalogFilter, type CatalogSort } from './catalog-filter';

export interface SearchCriteria extends CatalogFilter {
  role: Role;
  /** Null if no criterion needs prices. */
  priceScopeId: number | null;
}

/** The candidates of a search. `from` has the alias `entry`, and `price` if prices are needed. */
export interface RowSource {
  from: SQL;
  where?: SQL;
  orderBy: SQL;
}

const sortOrders: Record<CatalogSort, SQL> = {
  name: sql`entry.id`,
  code: sql`entry.code`,
  priceAscending: sql`price.net nulls last, price.entry_id`,
  priceDescending: sql`price.net desc, price.entry_id`,
};

const pricesInOrder = sql`catalog_prices price indexed by catalog_prices_net`;
const joinEntries = sql`cross join catalog_entries entry on entry.id = price.entry_id`;

export const joinPrices = ({ priceScopeId }: SearchCriteria): SQL =>
  priceScopeId === null ? sql`` : sql`cross join catalog_prices price on price.entry_id = entry.id`;

function buildPriceCondition({ priceScopeId, minPrice, maxPrice, promotionsOnly }: SearchCriteria): SQL {
  if (priceScopeId === null) return sql`true`;
  const condition = sql`price.scope_id = ${priceScopeId}`;
  if (minPrice !== null) condition.append(sql` and price.net >= ${toScaled('price', minPrice)}`);
  if (maxPrice !== null) condition.append(sql` and price.net <= ${toScaled('price', maxPrice)}`);
  if (promotionsOnly) condition.append(sql` and price.is_promotion`);
  return condition;
}

/** Every criterion except the search text. */
export function buildFilterCondition(criteria: SearchCriteria): SQL {
  const condition = buildPriceCondition(criteria);
  if (criteria.category !== null) condition.append(sql` and entry.category = ${criteria.category}`);
  if (criteria.inStockOnly) condition.append(sql` and ${buildStockExpression(criteria.role, sql`entry.code`)} > 0`);
  return condition;
}

/** Even a `rowLimit` of -1 keeps the subquery from being flattened, so entries are read only until the page is full. */
function sortPrices(criteria: SearchCriteria, prices: SQL, rowLimit: number): RowSource {
  const orderBy = sortOrders[criteria.sort];
  const from = sql`(
      select price.* from ${prices} where ${buildPriceCondition(criteria)} order by ${orderBy} limit ${rowLimit}
    ) price ${joinEntries}`;
  return { from, orderBy };
}

/** Every entry, in sort order. */
export function scanAllRows(criteria: SearchCriteria): RowSource {
  const from = sortsByPrice(criteria)
    ? sql`${pricesInOrder} ${joinEntries}`
    : sql`catalog_entries entry ${joinPrices(criteria)}`;
  return { from, orderBy: sortOrders[criteria.sort] };
}

/** The first `rowCount` entries in sort order. */
export function scanFirstRows(criteria: SearchCriteria, rowCount: number): RowSource {
  if (sortsByPrice(criteria)) return sortPrices(criteria, pricesInOrder, rowCount);
  const orderBy = sortOrders[criteria.sort];
  const entries = sql`select * from catalog_entries entry order by ${orderBy} limit ${rowCount}`;
  return { from: sql`(${entries}) entry ${joinPrices(criteria)}`, orderBy };
}

/** The hits of `trigramQuery`, picked from the index of the sort order. For many hits this is faster than `sortHits`. */
export function scanForHits(criteria: SearchCriteria, trigramQuery: string): RowSource {
  // The unary plus stops SQLite from looking up each hit.
  const entryId = sortsByPrice(criteria) ? sql`+price.entry_id` : sql`+entry.id`;
  return { ...scanAllRows(criteria), where: sql`${entryId} in (select rowid from catalog_search(${trigramQuery}))` };
}

/** The hits of `trigramQuery`, sorted. The trigram index yields them in name order. */
export function sortHits(criteria: SearchCriteria, trigramQuery: string): RowSource {
  const hits = sql`catalog_search(${trigramQuery}) hit`;
  if (sortsByPrice(criteria)) {
    return sortPrices(criteria, sql`${hits} cross join catalog_prices price on price.entry_id = hit.rowid`, -1);
  }
  return {
    from: sql`${hits} cross join catalog_entries entry on entry.id = hit.rowid ${joinPrices(criteria)}`,
    orderBy: criteria.sort === 'name' ? sql`hit.rowid` : sortOrders[criteria.sort],
  };
}
