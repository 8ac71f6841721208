import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

function readTable<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const text = readFileSync(new URL(fileName, import.meta.url), 'utf8');
  return z.array(rowSchema).parse(Papa.parse(text, { header: true, delimiter: ';', skipEmptyLines: true }).data);
}

const text = z.string();
const number = z.coerce.number();
const list = text.transform((value) => value.split('|'));

const productFamily = z.object({
  prefix: text,
  sector: z.enum(['food', 'hardware']),
  category: text,
  name: text,
  /** The picture's file name in @lobehub/fluent-emoji-3d. */
  emoji: text,
  variants: list,
  sizes: list,
  unit: text,
  /** The typical price of the smallest size. */
  price: number,
  vatRate: text,
  /** 0 for a family that is sold loose. */
  packQty: number,
});

export type ProductFamily = z.infer<typeof productFamily>;
export type Sector = ProductFamily['sector'];

export const productFamilies = readTable('product-families.csv', productFamily);

/** Coordinates from GeoNames (CC BY 4.0). */
export const towns = readTable(
  'towns.csv',
  z.object({ agentCode: text, city: text, province: text, postcode: text, lat: number, lng: number }),
);
