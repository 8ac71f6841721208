// The SQL of a search. A cross join fixes the join order. The unary plus keeps SQLite from preparing a statement again
// whenever its LIMIT is bound.
import { toScaled } from '@aco/domain/decimal';
import type { Role } from '@aco/domain/records/company';
import { sql, type SQL } from 'drizzle-orm';
import { among } from '../db/among';
import type { SqlValue } from '../device';
import { buildStockExpression } from './availability';
import { sortsByPrice, type CatalogFilter, type CatalogSort } from './catalog-filter';

export interface SearchCriteria extends CatalogFilter {
  role: Role;
  /** From `ensurePriceCache`; null if no criterion needs prices. */
  priceTable: SQL | null;
}

export interface PageRange {
  offset: number;
  limit: number;
}

export interface PageCriteria extends SearchCriteria, PageRange {
  /** The words of the folded search text. */
  words: string[];
  excludedCodes: string[];
}

/** `upTo` is the operator that selects the rows from the first one up to a given key. */
const sortOrders: Record<CatalogSort, { key: SQL; direction: SQL; upTo: SQL }> = {
  name: { key: sql`id`, direction: sql`asc`, upTo: sql`<=` },
  code: { key: sql`code`, direction: sql`asc`, upTo: sql`<=` },
  priceAscending: { key: sql`net`, direction: sql`asc nulls last`, upTo: sql`<=` },
  priceDescending: { key: sql`net`, direction: sql`desc`, upTo: sql`>=` },
};

/** Returns the table that has `search_text` and an index in sort order. */
const getSortedTable = (criteria: SearchCriteria): SQL =>
  criteria.priceTable && sortsByPrice(criteria) ? criteria.priceTable : sql`catalog_entries`;

const joinPrices = ({ priceTable }: SearchCriteria) => (priceTable ? sql`cross join ${priceTable} using (id)` : sql``);

const joinEntries = ({ category, inStockOnly }: SearchCriteria) =>
  category !== null || inStockOnly ? sql`cross join catalog_entries using (id)` : sql``;

function buildPriceCondition({ minPrice, maxPrice, promotionsOnly }: SearchCriteria): SQL {
  const condition = promotionsOnly ? sql`is_promotion` : sql`true`;
  if (minPrice !== null) condition.append(sql` and net >= ${toScaled('price', minPrice)}`);
  if (maxPrice !== null) condition.append(sql` and net <= ${toScaled('price', maxPrice)}`);
  return condition;
}

/** Every criterion except the search text. */
function buildFilterCondition(criteria: SearchCriteria): SQL {
  const condition = buildPriceCondition(criteria);
  if (criteria.category !== null) condition.append(sql` and category = ${criteria.category}`);
  if (criteria.inStockOnly) condition.append(sql` and ${buildStockExpression(criteria.role, sql`code`)} > 0`);
  return condition;
}

/** Selects those of `itemCodes` that meet every criterion except the search text. */
export const selectFilteredCodes = (criteria: SearchCriteria, itemCodes: string[]): SQL => sql`
  select code from catalog_entries indexed by catalog_entries_code ${joinPrices(criteria)}
  where ${among(sql`code`, itemCodes)} and ${buildFilterCondition(criteria)}`;

/** Selects the sort key of the row that a scan reads at `rowIndex`. */
export function selectSortKey(criteria: SearchCriteria, rowIndex: number): SQL {
  const { key, direction } = sortOrders[criteria.sort];
  const indexRange = sortsByPrice(criteria) ? buildPriceCondition(criteria) : sql`true`;
  return sql`
    select ${key} from ${getSortedTable(criteria)} where ${indexRange}
    order by ${key} ${direction} limit 1 offset ${rowIndex}`;
}

/** `from` must give the sorted table the alias `candidate`. */
function selectPage(criteria: PageCriteria, from: SQL, condition = sql`true`): SQL {
  const { words, excludedCodes, sort, limit, offset } = criteria;
  const where = sql`${condition} and ${buildFilterCondition(criteria)}`;
  // `instr` decides what matches. The trigram index only narrows the candidates.
  for (const word of words) where.append(sql` and instr(candidate.search_text, ${word})`);
  if (excludedCodes.length > 0) {
    where.append(sql` and id not in (select id from catalog_entries where ${among(sql`code`, excludedCodes)})`);
  }
  const { key, direction } = sortOrders[sort];
  const join = sortsByPrice(criteria) ? joinEntries(criteria) : joinPrices(criteria);
  const tieBreak = sortsByPrice(criteria) ? sql`, id` : sql``;
  // Unlike a join, the subquery does not run for rows that sort after the page.
  return sql`
    select (select code from catalog_entries where id = candidate.id) from ${from} ${join} where ${where}
    order by ${key} ${direction}${tieBreak} limit +${limit} offset ${offset}`;
}

/** Selects a page by reading rows in sort order until it is full, but not past the sort key `lastKey` if given. */
export function selectPageByScan(criteria: PageCriteria, lastKey: SqlValue = null): SQL {
  const { key, upTo } = sortOrders[criteria.sort];
  const from = sql`${getSortedTable(criteria)} candidate`;
  return lastKey === null ? selectPage(criteria, from) : selectPage(criteria, from, sql`${key} ${upTo} ${lastKey}`);
}

/** Selects a page from the hits of `trigramQuery`. They come in name order, so any other sort reads all of them. */
export function selectPageFromHits(criteria: PageCriteria, trigramQuery: string): SQL {
  const from = sql`(select rowid as id from catalog_search(${trigramQuery}))
    cross join ${getSortedTable(criteria)} candidate using (id)`;
  return selectPage(criteria, from);
}
