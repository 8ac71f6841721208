import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { noteCustomerMoves } from '../../pull/customer-moves';
import { deleteRows } from '../../pull/delete-rows';
import { named } from '../../pull/record-sql';
import type { FeedName } from './feeds';

const IMPLIED_SOURCE = 'implied';

/** A price list or warehouse exists for as long as a file lists it or a row names it. */
async function refreshImpliedRows(db: Db, companyId: number, record: 'priceLists' | 'warehouses', codesQuery: SQL) {
  const { rows } = await db.execute<{ code: string }>(codesQuery);
  const codes = sql`${sql.param(rows.map((row) => row.code).filter(Boolean))}::text[]`;
  await deleteRows(db, companyId, record, sql`source = ${IMPLIED_SOURCE} and code <> all(${codes})`);
  await db.execute(sql`
    insert into ${named(record)} (company_id, source, code, name)
    select ${companyId}, ${IMPLIED_SOURCE}, code, code from unnest(${codes}) code on conflict do nothing`);
}

async function refreshItemsInStock(db: Db, companyId: number): Promise<void> {
  await db.execute(sql`
    create temporary table available on commit drop as
    select item_code from stock where company_id = ${companyId} group by item_code having sum(on_hand - backordered) > 0`);
  const isAvailable = sql`exists (select from available where available.item_code = items_in_stock.item_code)`;
  await deleteRows(db, companyId, 'itemsInStock', sql`not ${isAvailable}`);
  await db.execute(sql`
    insert into items_in_stock (company_id, item_code)
    select ${companyId}, item_code from available where not exists (
      select from items_in_stock where company_id = ${companyId} and item_code = available.item_code)`);
}

/** Updates the rows that no feed supplies but that follow from the feeds in `changedFeeds`. */
export async function refreshDerivedRows(db: Db, companyId: number, changedFeeds: Set<FeedName>): Promise<void> {
  const hasChanged = (...names: FeedName[]) => names.some((name) => changedFeeds.has(name));
  if (hasChanged('customers')) await noteCustomerMoves(db, companyId);
  if (hasChanged('stock')) await refreshItemsInStock(db, companyId);
  if (hasChanged('stock', 'warehouses')) {
    const codesQuery = sql`select distinct warehouse_code as code from stock where company_id = ${companyId}`;
    await refreshImpliedRows(db, companyId, 'warehouses', codesQuery);
  }
  if (hasChanged('customers', 'price_list_rows', 'price_lists')) {
    const codesQuery = sql`
      select distinct price_list as code from price_list_rows where company_id = ${companyId}
      union select price_list from customers where company_id = ${companyId}`;
    await refreshImpliedRows(db, companyId, 'priceLists', codesQuery);
  }
}
