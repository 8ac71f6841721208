import { eq } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { items } from '../../db/tables';

/** Returns the item code for the `CodiceArticolo` entries of a line, or '' if none can be one. */
export type ItemMatcher = (codes: { type: string; value: string }[]) => string;

/** `CodiceTipo` is free text. These types are barcodes, classifications and the customer's own codes. */
const FOREIGN_CODE_TYPE = /EAN|GTIN|BARCODE|TARIC|CPV|SSC|CARB|INTRA|DOGAN|CLI|^(EN|NC|HS)$/i;

/** Prefers a known item code, then a known barcode, then the first code that can be the seller's own. */
export async function createItemMatcher(db: Db, companyId: number): Promise<ItemMatcher> {
  const rows = await db
    .select({ code: items.code, barcode: items.barcode })
    .from(items)
    .where(eq(items.companyId, companyId));
  const knownCodes = new Set(rows.map((row) => row.code));
  const codesByBarcode = new Map(rows.filter((row) => row.barcode).map((row) => [row.barcode, row.code]));

  return (codes) => {
    const ownCodes = codes.filter(({ type }) => !FOREIGN_CODE_TYPE.test(type));
    return (
      [...ownCodes, ...codes].find(({ value }) => knownCodes.has(value))?.value ??
      codes.map(({ value }) => codesByBarcode.get(value)).find(Boolean) ??
      ownCodes[0]?.value ??
      ''
    );
  };
}
