import type { Decimal } from '@aco/domain/decimal';
import { resolvePrice, type ItemTerms, type Price, type Sale } from '@aco/domain/pricing';
import { roundToOrderableQty, getSmallestQty } from '@aco/domain/quantities';
import type { Attachment, Item, ItemSpec, StockLevel } from '@aco/domain/records/catalog';
import Big from 'big.js';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { attachments, itemSpecs, stock, warehouses } from '../db/tables';
import { readTerms } from '../prices/terms';
import { readCatalogRows, type CatalogRow } from './catalog-rows';

export interface PriceTier {
  /** The smallest orderable quantity that gets `price`. */
  qty: Decimal;
  price: Price;
}

export interface WarehouseStock extends StockLevel {
  warehouseName: string;
}

export interface ItemDetail extends CatalogRow {
  terms: ItemTerms<Item>;
  specs: ItemSpec[];
  attachments: Attachment[];
  /** The prices of `sale.customer`, by ascending quantity. */
  priceTiers: PriceTier[];
  /** Empty on a customer user's device. */
  warehouseStock: WarehouseStock[];
}

function listPriceTiers(terms: ItemTerms, sale: Sale): PriceTier[] {
  const firstQty = getSmallestQty(terms.item);
  const breakQuantities = terms.tiers
    .filter((row) => Big(row.minQty).gt(firstQty))
    .map((row) => roundToOrderableQty(terms.item, row.minQty))
    .sort((a, b) => Big(a).cmp(b));

  const tiers: PriceTier[] = [];
  for (const qty of [firstQty, ...breakQuantities]) {
    const price = resolvePrice(terms, sale, qty);
    if (price && price.net !== tiers.at(-1)?.price.net) tiers.push({ qty, price });
  }
  return tiers;
}

/** Returns null if the mirror has no item with `itemCode`. */
export async function readItemDetail(db: Db, sale: Sale, itemCode: string): Promise<ItemDetail | null> {
  const [row] = await readCatalogRows(db, sale, [itemCode]);
  const terms = (await readTerms(db, sale.customer, [itemCode])).get(itemCode);
  if (!row || !terms) return null;

  const warehouseName = sql<string>`coalesce(nullif(${warehouses.name}, ''), ${stock.warehouseCode})`;
  return {
    ...row,
    terms,
    priceTiers: listPriceTiers(terms, sale),
    specs: await db.select().from(itemSpecs).where(eq(itemSpecs.itemCode, itemCode)).orderBy(itemSpecs.position),
    attachments: await db
      .select()
      .from(attachments)
      .where(eq(attachments.itemCode, itemCode))
      .orderBy(attachments.name),
    warehouseStock: await db
      .select({ ...getTableColumns(stock), warehouseName })
      .from(stock)
      .leftJoin(warehouses, eq(warehouses.code, stock.warehouseCode))
      .where(eq(stock.itemCode, itemCode))
      .orderBy(stock.warehouseCode),
  };
}
