import Big from 'big.js';
import { z } from 'zod';
import type { FeedRecord } from '../../import/connector';
import { quoteValue } from '../../import/problems';
import { decimalValue, idRecord, nameRecord, textValue } from '../rpc/values';
import type { TrytonSession } from '../session';
import type { TaxedProduct, TaxResolver } from '../taxes';
import { createFullEntry, type SnapshotEntry } from './snapshot';
import { unitSchema, type Unit } from './units';

const productSchema = idRecord.extend({
  code: textValue,
  name: textValue,
  description: textValue,
  type: z.string(),
  account_category: z.int().nullable(),
  sale_price_uom: decimalValue.nullable(),
  'default_uom.': unitSchema,
  'sale_uom.': unitSchema,
  'categories.': z.array(nameRecord),
  'identifiers.': z.array(z.object({ type: textValue, code: textValue })),
});

type ProductRow = z.infer<typeof productSchema>;

/** The fields of an imported product that the other feeds read. */
export interface Product extends TaxedProduct {
  code: string;
  isStocked: boolean;
  basePrice: Big | null;
  stockUnit: Unit;
  saleUnit: Unit;
}

/** Rounds as Tryton does when it puts a computed price on a sale line. */
export const roundPrice = (price: Big, { priceDigits }: TrytonSession): Big =>
  price.round(priceDigits, Big.roundHalfEven);

const buildProduct = (row: ProductRow, session: TrytonSession): Product => ({
  id: row.id,
  code: row.code,
  account_category: row.account_category,
  isStocked: row.type !== 'service',
  basePrice: row.sale_price_uom && roundPrice(row.sale_price_uom, session),
  stockUnit: row['default_uom.'],
  saleUnit: row['sale_uom.'],
});

const buildItemRecord = (row: ProductRow, { basePrice, saleUnit }: Product, vatRate: string): FeedRecord => ({
  code: row.code,
  name: row.name,
  description: row.description,
  category: row['categories.'][0]?.name,
  unit: saleUnit.symbol,
  base_price: basePrice?.toFixed(),
  vat_rate: vatRate,
  // A multiple is also the step of the quantity stepper, where 0.01 would be unusable.
  qty_multiple: saleUnit.rounding >= 1 ? saleUnit.rounding : null,
  barcode: row['identifiers.'].find((identifier) => identifier.type === 'ean')?.code,
});

const describeMissingCode = (name: string) => ({
  en: `The product ${quoteValue(name)} has no code in Tryton, so it is not in the catalog.`,
  it: `Il prodotto ${quoteValue(name)} non ha un codice in Tryton, quindi non è nel catalogo.`,
});

/** Yields the salable products as items, and returns them. */
export async function* readItems(
  session: TrytonSession,
  resolveTaxes: TaxResolver,
): AsyncGenerator<SnapshotEntry, Product[]> {
  const products: Product[] = [];
  for await (const rows of session.client.searchPages('product.product', [['salable', '=', true]], productSchema)) {
    const records: FeedRecord[] = [];
    for (const row of rows) {
      if (!row.code) {
        yield { feed: 'items', problem: describeMissingCode(row.name) };
        continue;
      }
      const product = buildProduct(row, session);
      products.push(product);
      records.push(buildItemRecord(row, product, (await resolveTaxes(product)).rate));
    }
    yield createFullEntry('items', records);
  }
  return products;
}
