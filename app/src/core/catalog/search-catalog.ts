import { toScaled } from '@aco/domain/decimal';
import { foldText } from '@aco/domain/fold-text';
import type { Sale } from '@aco/domain/pricing';
import { sql, type SQL } from 'drizzle-orm';
import { among } from '../db/among';
import type { Db } from '../db/store';
import { buildStockExpression } from './availability';
import { hasPriceRange, type CatalogFilter, type CatalogSort } from './catalog-filter';
import { findExactMatches } from './exact-match';
import { ensurePriceCache } from './price-cache';
import { buildTrigramQuery } from './search-index';

export const MAX_SEARCH_LENGTH = 200;

export interface PageRange {
  offset: number;
  limit: number;
}

const allRows: PageRange = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

const sortsByPrice = ({ sort }: CatalogFilter) => sort === 'priceAscending' || sort === 'priceDescending';

const needsPrices = (filter: CatalogFilter) => hasPriceRange(filter) || filter.promotionsOnly || sortsByPrice(filter);

const joinPrices = (filter: CatalogFilter) =>
  sql.raw(needsPrices(filter) ? 'cross join catalog_prices price on price.entry_id = entry.id' : '');

function buildPriceCondition(filter: CatalogFilter): SQL {
  const conditions = [sql`true`];
  if (filter.minPrice !== null) conditions.push(sql`price.net >= ${toScaled('price', filter.minPrice)}`);
  if (filter.maxPrice !== null) conditions.push(sql`price.net <= ${toScaled('price', filter.maxPrice)}`);
  if (filter.promotionsOnly) conditions.push(sql`price.is_promotion`);
  return sql.join(conditions, sql` and `);
}

function buildFilterCondition({ role }: Sale, filter: CatalogFilter): SQL {
  const conditions = [buildPriceCondition(filter)];
  if (filter.category !== null) conditions.push(sql`entry.category = ${filter.category}`);
  if (filter.inStockOnly) conditions.push(sql`${buildStockExpression(role, sql`entry.code`)} > 0`);
  return sql.join(conditions, sql` and `);
}

function buildSortOrder(sort: CatalogSort, trigramQuery: string): SQL {
  const columnsBySort: Record<CatalogSort, string> = {
    name: trigramQuery ? 'hit.rowid' : 'entry.id',
    code: 'entry.code',
    priceAscending: 'price.net nulls last, price.entry_id',
    priceDescending: 'price.net desc, price.entry_id',
  };
  return sql.raw(columnsBySort[sort]);
}

/** Builds the FROM clause. A cross join fixes the join order, so that SQLite reads in sort order and stops after a page. */
function buildSource(filter: CatalogFilter, trigramQuery: string): SQL {
  const hits = sql`catalog_search(${trigramQuery}) hit`;
  if (!sortsByPrice(filter)) {
    return trigramQuery
      ? sql`${hits} cross join catalog_entries entry on entry.id = hit.rowid ${joinPrices(filter)}`
      : sql`catalog_entries entry ${joinPrices(filter)}`;
  }
  if (!trigramQuery) return sql`catalog_prices price join catalog_entries entry on entry.id = price.entry_id`;
  // `limit -1` keeps the subquery from being flattened, so entries are read only for the page and not for every hit.
  return sql`(
      select price.* from ${hits} cross join catalog_prices price on price.entry_id = hit.rowid
      where ${buildPriceCondition(filter)} order by ${buildSortOrder(filter.sort, trigramQuery)} limit -1
    ) price cross join catalog_entries entry on entry.id = price.entry_id`;
}

async function selectExactCodes(db: Db, sale: Sale, filter: CatalogFilter): Promise<string[]> {
  const matches = await findExactMatches(db, filter.searchText);
  if (matches.length === 0) return [];
  const rows = await db.values<[string]>(sql`
    select entry.code from json_each(${JSON.stringify(matches.map((match) => match.itemCode))}) exact
    cross join catalog_entries entry on entry.code = exact.value ${joinPrices(filter)}
    where ${buildFilterCondition(sale, filter)} order by exact.key`);
  return rows.map(([code]) => code);
}

function buildWordSearch(sale: Sale, filter: CatalogFilter, excludedCodes: string[]): SQL {
  const words = foldText(filter.searchText.slice(0, MAX_SEARCH_LENGTH)).split(' ').filter(Boolean);
  // The trigram index only narrows the candidates; `instr` decides, and also covers words of one or two characters.
  const conditions = words.map((word) => sql`(instr(entry.name_key, ${word}) or instr(entry.code_key, ${word}))`);
  conditions.push(buildFilterCondition(sale, filter));
  if (excludedCodes.length > 0) conditions.push(sql`not ${among(sql`entry.code`, excludedCodes)}`);

  const trigramQuery = buildTrigramQuery(words);
  return sql`select entry.code from ${buildSource(filter, trigramQuery)}
    where ${sql.join(conditions, sql` and `)} order by ${buildSortOrder(filter.sort, trigramQuery)}`;
}

/** Returns the codes of the active items that match `filter`: exact code or barcode matches, then `filter.sort` order. */
export async function searchCatalog(
  db: Db,
  sale: Sale,
  filter: CatalogFilter,
  { offset, limit }: PageRange = allRows,
): Promise<string[]> {
  if (needsPrices(filter)) await ensurePriceCache(db, sale);
  const exactCodes = await selectExactCodes(db, sale, filter);
  const exactCodesInPage = exactCodes.slice(offset, offset + limit);
  const rows = await db.values<[string]>(
    sql`${buildWordSearch(sale, filter, exactCodes)}
      limit ${limit - exactCodesInPage.length} offset ${Math.max(offset - exactCodes.length, 0)}`,
  );
  return exactCodesInPage.concat(rows.map(([code]) => code));
}
