import { foldText } from '@aco/domain/fold-text';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/store';

/** In order of precedence. `foldedCode` ignores case, accents, punctuation and spaces. */
const matchKinds = ['code', 'barcode', 'packBarcode', 'foldedCode'] as const;

export interface ExactMatch {
  itemCode: string;
  kind: (typeof matchKinds)[number];
}

/** Finds the active items whose code or barcode is `text`, in order of precedence. */
export async function findExactMatches(db: Db, text: string): Promise<ExactMatch[]> {
  const code = text.trim();
  if (code === '') return [];
  const codeKey = foldText(code).replaceAll(' ', '') || null;
  const barcodeKey = code.replace(/^0+/, '');
  const rows = await db.values<[string, 0 | 1 | 2 | 3]>(sql`
    select code, case
      when code = ${code} then 0 when barcode_key = ${barcodeKey} then 1 when pack_barcode_key = ${barcodeKey} then 2
      else 3 end as kind_index
    from catalog_entries
    where code = ${code} or barcode_key = ${barcodeKey} or pack_barcode_key = ${barcodeKey} or code_key = ${codeKey}
    order by kind_index, id`);
  return rows.map(([itemCode, kindIndex]) => ({ itemCode, kind: matchKinds[kindIndex] }));
}
