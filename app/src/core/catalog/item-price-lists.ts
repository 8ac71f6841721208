import type { Day } from '@aco/domain/days';
import type { PriceListRow } from '@aco/domain/records/prices';
import { and, eq, getTableColumns, gte, or, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { priceListRows, priceLists } from '../db/tables';

export interface NamedPriceListRow extends PriceListRow {
  priceListName: string;
}

/** Returns an item's current and future rows in every price list. */
export async function readItemPriceLists(db: Db, itemCode: string, today: Day): Promise<NamedPriceListRow[]> {
  const priceListName = sql<string>`coalesce(nullif(${priceLists.name}, ''), ${priceLists.code})`;
  // The cross join makes SQLite seek the primary key once per list instead of scanning every row.
  return db
    .select({ ...getTableColumns(priceListRows), priceListName })
    .from(priceLists)
    .crossJoin(priceListRows)
    .where(
      and(
        eq(priceListRows.priceList, priceLists.code),
        eq(priceListRows.itemCode, itemCode),
        or(eq(priceListRows.validTo, ''), gte(priceListRows.validTo, today)),
      ),
    )
    .orderBy(priceLists.code, priceListRows.minQty, priceListRows.validFrom);
}
