// `resolvePrice` as one SQL statement. test/scenarios/catalog-prices.test.ts asserts that the two agree.
import { lessChain } from '@aco/domain/discount-chain';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';
import type { catalogPriceScopes } from './tables';

export type PriceScope = Pick<
  typeof catalogPriceScopes.$inferSelect,
  'customerCode' | 'priceList' | 'discountClass' | 'day'
>;

/** Compensates for floating-point error, so that a product that is exactly half a unit rounds up. */
const ROUNDING_BIAS = 1 + 4 * Number.EPSILON;

const scaledOne = sql`1000`;
const qtyMultiple = sql`iif(item.qty_multiple > 0, item.qty_multiple, iif(item.pack_qty > 0, item.pack_qty, null))`;
const smallestQty = sql`iif(item.min_qty > 0,
  coalesce((item.min_qty + ${qtyMultiple} - 1) / ${qtyMultiple} * ${qtyMultiple}, item.min_qty),
  coalesce(${qtyMultiple}, ${scaledOne}))`;

// A rank is text that sorts highest for the row that applies. In a query with one max(), SQLite takes the other
// columns from the row that has the maximum.

/** The latest start, then the earliest end. */
const validityRank = sql`valid_from || ' ' || iif(valid_to = '', '', 199999999 - replace(valid_to, '-', ''))`;

/** The highest tier that the quantity reaches, or else the tier from 1, which also covers fractions. */
const tierRank = sql`iif(tier.min_qty <= ${smallestQty}, 2000000000000000 + tier.min_qty, 0) || ${validityRank}`;

/** Customer + item, customer + category, class + item, class + category, customer, class. */
const discountRank = sql`case
  when item_code != '' then iif(customer_code != '', 6, 4)
  when category != '' then iif(customer_code != '', 5, 3)
  else iif(customer_code != '', 2, 1) end || ${validityRank}`;

const buildValidityCondition = ({ day }: PriceScope) =>
  sql`valid_from <= ${day} and (valid_to = '' or valid_to >= ${day})`;

const buildReservedCondition = (scope: PriceScope) =>
  sql`customer_code = ${scope.customerCode} and ${buildValidityCondition(scope)}`;

const buildListCondition = (scope: PriceScope) =>
  sql`price_list = ${scope.priceList} and ${buildValidityCondition(scope)}`;

const buildDiscountCondition = (scope: PriceScope) => sql`${buildValidityCondition(scope)} and (
  (customer_code = ${scope.customerCode || null} and discount_class = '') or
  (customer_code = '' and discount_class = ${scope.discountClass}))`;

/** Two scopes with the same key have the same prices, except for the items of `selectDifferingItemCodes`. */
export async function readCacheKey(db: Db, scope: PriceScope): Promise<string> {
  const generalDiscounts = await db.values(sql`
    select category, ${discountRank}, discount from discounts
    where ${buildDiscountCondition(scope)} and item_code = '' order by 1, 2`);
  return JSON.stringify([scope.priceList, generalDiscounts]);
}

/** Builds a subquery of the items that have a price or discount row which applies in only one of two scopes. */
export function selectDifferingItemCodes(first: PriceScope, second: PriceScope): SQL {
  const selectDifference = (table: SQL, buildCondition: (scope: PriceScope) => SQL) => sql`
    select item_code from ${table} where ${buildCondition(first)} and (${buildCondition(second)}) is not true
    union select item_code from ${table} where ${buildCondition(second)} and (${buildCondition(first)}) is not true`;
  const selections = [
    selectDifference(sql`customer_prices`, buildReservedCondition),
    selectDifference(sql`discounts`, buildDiscountCondition),
  ];
  if (first.day !== second.day) selections.push(selectDifference(sql`price_list_rows`, buildListCondition));
  return sql`(${sql.join(selections, sql` union `)})`;
}

/** Returns a JSON object that maps each applicable discount chain to its multiplier. */
async function readDiscountFactors(db: Db, scope: PriceScope): Promise<string> {
  const chains = await db.values<[string]>(
    sql`select distinct discount from discounts where ${buildDiscountCondition(scope)}`,
  );
  const factors = chains.map(([chain]) => [chain, lessChain('1', chain).toNumber() * ROUNDING_BIAS]);
  return JSON.stringify(Object.fromEntries(factors));
}

/** Builds a query of (id, net, is_promotion) for the entry of each `item` that meets `condition`. */
export async function buildNetPriceQuery(db: Db, scope: PriceScope, condition: SQL): Promise<SQL> {
  return sql`
    with reserved as materialized (
      select item_code, price, valid_to, max(${validityRank}) from customer_prices
      where ${buildReservedCondition(scope)} group by item_code
    ), standing as materialized (
      select item_code, iif(item_code = '', category, '') as item_category, factors.value as factor, valid_to,
        max(${discountRank}) as rank
      from discounts cross join json_each(${await readDiscountFactors(db, scope)}) factors on factors.key = discount
      where ${buildDiscountCondition(scope)} group by item_code, item_category
    ), listed as (
      select entry.id, item.code, item.category, coalesce(tier.price, item.base_price) as price, tier.valid_to,
        max(${tierRank})
      from items item cross join catalog_entries entry on entry.code = item.code
      left join price_list_rows tier on tier.item_code = item.code and ${buildListCondition(scope)}
        and (tier.min_qty = ${scaledOne} or tier.min_qty <= ${smallestQty})
      where ${condition} group by item.rowid
    ), priced as (
      select listed.id, coalesce(reserved.price, listed.price) as unit_price,
        coalesce(reserved.valid_to, listed.valid_to, '') as price_end,
        case when reserved.price is not null then 1
          when by_item.rank > coalesce(by_category.rank, '') then by_item.factor
          else coalesce(by_category.factor, general.factor, 1) end as factor,
        case when reserved.price is not null then ''
          when by_item.rank > coalesce(by_category.rank, '') then by_item.valid_to
          else coalesce(by_category.valid_to, general.valid_to, '') end as discount_end
      from listed
      left join reserved on reserved.item_code = listed.code
      left join standing by_item on by_item.item_code = listed.code
      left join standing by_category on by_category.item_category = nullif(listed.category, '')
      left join (select * from standing where item_code = '' and item_category = '' limit 1) general
    )
    select id, iif(unit_price > 0, cast(round(unit_price * factor) as integer), null) as net,
      iif(unit_price > 0, price_end != '' or discount_end != '', false) as is_promotion
    from priced`;
}
