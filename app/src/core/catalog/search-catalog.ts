import { foldText } from '@aco/domain/fold-text';
import type { Sale } from '@aco/domain/pricing';
import { and, sql } from 'drizzle-orm';
import { among } from '../db/among';
import type { Db } from '../db/store';
import { hasPriceRange, sortsByPrice, type CatalogFilter } from './catalog-filter';
import { findExactMatches } from './exact-match';
import { ensurePriceCache } from './price-cache';
import {
  buildFilterCondition,
  joinPrices,
  scanAllRows,
  scanFirstRows,
  scanForHits,
  sortHits,
  type RowSource,
  type SearchCriteria,
} from './search-query';
import { buildShortWordQuery, buildTrigramQuery, hasManyHits } from './trigram-query';

export const MAX_SEARCH_LENGTH = 200;

/** A scan in sort order stops after this many rows for each requested row. */
const SCANNED_ROWS_PER_RESULT = 8;

export interface PageRange {
  offset: number;
  limit: number;
}

const allRows: PageRange = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

async function selectExactCodes(db: Db, criteria: SearchCriteria): Promise<string[]> {
  const matches = await findExactMatches(db, criteria.searchText);
  if (matches.length === 0) return [];
  const rows = await db.values<[string]>(sql`
    select entry.code from json_each(${JSON.stringify(matches.map((match) => match.itemCode))}) exact
    cross join catalog_entries entry on entry.code = exact.value ${joinPrices(criteria)}
    where ${buildFilterCondition(criteria)} order by exact.key`);
  return rows.flat();
}

async function selectMatchingCodes(
  db: Db,
  criteria: SearchCriteria,
  excludedCodes: string[],
  { offset, limit }: PageRange,
): Promise<string[]> {
  const words = foldText(criteria.searchText.slice(0, MAX_SEARCH_LENGTH)).split(' ').filter(Boolean);
  // `instr` decides what matches. The trigram index only narrows the candidates.
  const conditions = words.map((word) => sql`(instr(entry.name_key, ${word}) or instr(entry.code_key, ${word}))`);
  conditions.push(buildFilterCondition(criteria));
  if (excludedCodes.length > 0) conditions.push(sql`not ${among(sql`entry.code`, excludedCodes)}`);

  async function selectPage({ from, where, orderBy }: RowSource): Promise<string[]> {
    const rows = await db.values<[string]>(sql`
      select entry.code from ${from} where ${and(where, ...conditions)}
      order by ${orderBy} limit ${limit} offset ${offset}`);
    return rows.flat();
  }

  const isSortCheap = async (query: string) => criteria.sort === 'name' || !(await hasManyHits(db, query));

  // SQLite has no statistics about words, so the plan is chosen here.
  if (words.length === 0) return selectPage(scanAllRows(criteria));
  const trigramQuery = buildTrigramQuery(words);
  if (trigramQuery && (await isSortCheap(trigramQuery))) return selectPage(sortHits(criteria, trigramQuery));

  // Common words fill the page from the first rows in sort order.
  const firstCodes = await selectPage(scanFirstRows(criteria, (offset + limit) * SCANNED_ROWS_PER_RESULT));
  if (firstCodes.length === limit) return firstCodes;
  if (trigramQuery) return selectPage(scanForHits(criteria, trigramQuery));

  const shortWordQuery = await buildShortWordQuery(db, words);
  if (!shortWordQuery) return selectPage(scanAllRows(criteria));
  const buildSource = (await isSortCheap(shortWordQuery)) ? sortHits : scanForHits;
  return selectPage(buildSource(criteria, shortWordQuery));
}

/** Returns the codes of the active items that match `filter`: exact code or barcode matches, then `filter.sort` order. */
export async function searchCatalog(
  db: Db,
  sale: Sale,
  filter: CatalogFilter,
  { offset, limit }: PageRange = allRows,
): Promise<string[]> {
  const needsPrices = hasPriceRange(filter) || filter.promotionsOnly || sortsByPrice(filter);
  const criteria = { ...filter, role: sale.role, priceScopeId: needsPrices ? await ensurePriceCache(db, sale) : null };
  const exactCodes = await selectExactCodes(db, criteria);
  const exactCodesInPage = exactCodes.slice(offset, offset + limit);
  const remainingRange = { offset: Math.max(offset - exactCodes.length, 0), limit: limit - exactCodesInPage.length };
  return exactCodesInPage.concat(await selectMatchingCodes(db, criteria, exactCodes, remainingRange));
}
