import type { Sale } from '@aco/domain/pricing';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/store';

/** Returns the categories of the active items, with one index seek per category. */
export async function listCategories(db: Db): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    with recursive categories (name) as (
      select ''
      union all
      select (select min(category) from catalog_entries where category > name) from categories where name is not null
    )
    select name from categories where name != '' order by name collate nocase`);
  return rows.flat();
}

/** Whether any of the customer's price or discount rows is valid today and has an end date. */
export async function hasPromotions(db: Db, { customer, today }: Sale): Promise<boolean> {
  if (!customer) return false;
  const isPromotion = sql`valid_from <= ${today} and valid_to >= ${today}`;
  const rows = await db.values(sql`
    select 1 from customer_prices where customer_code = ${customer.code} and ${isPromotion}
    union all select 1 from discounts where customer_code = ${customer.code || null} and ${isPromotion}
    union all select 1 from discounts
      where customer_code = '' and discount_class = ${customer.discountClass} and ${isPromotion}
    union all select 1 from price_list_rows where price_list = ${customer.priceList} and ${isPromotion}
    limit 1`);
  return rows.length > 0;
}
