import { splitSearchWords } from '@aco/domain/fold-text';
import type { Sale } from '@aco/domain/pricing';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';
import type { SqlValue } from '../device';
import { hasPriceRange, sortsByPrice, type CatalogFilter, type CatalogSort } from './catalog-filter';
import { findExactMatches } from './exact-match';
import { ensurePriceCache } from './price-cache';
import {
  selectFilteredCodes,
  selectPageByScan,
  selectPageFromHits,
  selectSortKey,
  type PageCriteria,
  type PageRange,
  type SearchCriteria,
} from './search-query';
import { buildTrigramQuery, hasMoreHits } from './trigram-query';

export const MAX_SEARCH_LENGTH = 200;

const FIRST_HIT_LIMIT = 2_000;
const LIMIT_GROWTH_FACTOR = 4;

/** How many rows a scan reads in the time that one hit takes. The index in code order does not cover the text. */
const getRowsPerHit = (sort: CatalogSort) => (sort === 'code' ? 1 : 3);

const allRows: PageRange = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

/** One JSON array, because an export reads every match and each row has a cost in the database adapter. */
async function readCodes(db: Db, query: SQL): Promise<string[]> {
  const [row] = await db.values<[string]>(sql`with page (code) as (${query}) select json_group_array(code) from page`);
  return JSON.parse(row?.[0] ?? '[]') as string[];
}

async function findExactCodes(db: Db, criteria: SearchCriteria): Promise<string[]> {
  const codes = (await findExactMatches(db, criteria.searchText)).map((match) => match.itemCode);
  if (codes.length === 0) return [];
  const filteredCodes = await readCodes(db, selectFilteredCodes(criteria, codes));
  return codes.filter((code) => filteredCodes.includes(code));
}

/**
 * Common words fill a page soonest by a scan in sort order, and rare words from their hits in the trigram index. SQLite
 * has no statistics about words, so each round gives both plans a limit of about equal cost, until one succeeds.
 */
async function findMatchingCodes(db: Db, criteria: PageCriteria): Promise<string[]> {
  const { words, sort, offset, limit } = criteria;
  const trigramQuery = await buildTrigramQuery(db, words);
  if (!trigramQuery) return readCodes(db, selectPageByScan(criteria));

  let hitLimit = Math.max(FIRST_HIT_LIMIT, offset + limit);
  while (sort !== 'name' && (await hasMoreHits(db, trigramQuery, hitLimit))) {
    const [lastRow] = await db.values<[SqlValue]>(selectSortKey(criteria, hitLimit * getRowsPerHit(sort)));
    const lastKey = lastRow?.[0] ?? null;
    const codes = await readCodes(db, selectPageByScan(criteria, lastKey));
    if (codes.length === limit || lastKey === null) return codes;
    hitLimit *= LIMIT_GROWTH_FACTOR;
  }
  return readCodes(db, selectPageFromHits(criteria, trigramQuery));
}

/** Returns the codes of the active items that match `filter`: exact code or barcode matches, then `filter.sort` order. */
export async function searchCatalog(
  db: Db,
  sale: Sale,
  filter: CatalogFilter,
  { offset, limit }: PageRange = allRows,
): Promise<string[]> {
  const needsPrices = hasPriceRange(filter) || filter.promotionsOnly || sortsByPrice(filter);
  const criteria = { ...filter, role: sale.role, priceTable: needsPrices ? await ensurePriceCache(db, sale) : null };
  const exactCodes = await findExactCodes(db, criteria);
  const exactCodesInPage = exactCodes.slice(offset, offset + limit);
  const otherCodes = await findMatchingCodes(db, {
    ...criteria,
    words: splitSearchWords(filter.searchText.slice(0, MAX_SEARCH_LENGTH)),
    excludedCodes: exactCodes,
    offset: Math.max(offset - exactCodes.length, 0),
    limit: limit - exactCodesInPage.length,
  });
  return exactCodesInPage.concat(otherCodes);
}
