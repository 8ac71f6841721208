import { resolvePrice, type Price, type Sale } from '@aco/domain/pricing';
import type { Item } from '@aco/domain/records/catalog';
import { among } from '../db/among';
import type { Db } from '../db/store';
import { itemImages } from '../db/tables';
import { readTerms } from '../prices/terms';
import { readAvailability, type Availability } from './availability';

export interface CatalogRow {
  item: Item;
  /** At the item's smallest orderable quantity; null for "price on request". */
  price: Price | null;
  imageHash: string | null;
  /** Meaningful only while `profile.hasStock` is true. */
  availability: Availability;
}

/** Returns the rows in the order of `itemCodes`, omitting unknown codes. */
export async function readCatalogRows(db: Db, sale: Sale, itemCodes: readonly string[]): Promise<CatalogRow[]> {
  const termsByCode = await readTerms(db, sale.customer, itemCodes);
  const availabilityByCode = await readAvailability(db, sale.role, itemCodes);
  const images = await db.select().from(itemImages).where(among(itemImages.itemCode, itemCodes));
  const imageHashByCode = new Map(images.map(({ itemCode, hash }) => [itemCode, hash]));

  return itemCodes.flatMap((code) => {
    const terms = termsByCode.get(code);
    const availability = availabilityByCode.get(code);
    if (!terms || !availability) return [];
    return {
      item: terms.item,
      price: resolvePrice(terms, sale),
      imageHash: imageHashByCode.get(code) ?? null,
      availability,
    };
  });
}
