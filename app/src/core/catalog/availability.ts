import { unscaleDecimal, type Decimal } from '@aco/domain/decimal';
import type { Role } from '@aco/domain/records/company';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';

export interface Availability {
  inStock: boolean;
  /** Null for customer users, whose devices receive no quantities. */
  availableQty: Decimal | null;
}

/** An expression that is positive if the item is in stock. For staff it is the scaled available quantity. */
export const buildStockExpression = (role: Role, itemCode: SQL): SQL =>
  role === 'customer'
    ? sql`exists (select 1 from items_in_stock where item_code = ${itemCode})`
    : sql`(select coalesce(sum(on_hand - backordered), 0) from stock where item_code = ${itemCode})`;

/** Returns the availability by item code. It is meaningful only while `profile.hasStock` is true. */
export async function readAvailability(
  db: Db,
  role: Role,
  itemCodes: readonly string[],
): Promise<Map<string, Availability>> {
  const rows = await db.values<[string, number]>(
    sql`select value, ${buildStockExpression(role, sql`value`)} from json_each(${JSON.stringify(itemCodes)})`,
  );
  return new Map(
    rows.map(([itemCode, scaledQty]) => [
      itemCode,
      { inStock: scaledQty > 0, availableQty: role === 'customer' ? null : unscaleDecimal('qty', scaledQty) },
    ]),
  );
}
