import { resolvePrice, type Sale } from '@aco/domain/pricing';
import type { Customer } from '@aco/domain/records/customers';
import type { CatalogFilter } from '../catalog/catalog-filter';
import type { CatalogRow } from '../catalog/catalog-rows';
import type { Db } from '../db/store';
import { readTerms } from '../prices/terms';
import type { ExportJob } from './export-job';

export type ExportSale = Sale & { customer: Customer | null };

export interface CatalogSelection {
  sale: ExportSale;
  filter: CatalogFilter;
  /** All matches of `filter`, in display order. */
  itemCodes: readonly string[];
}

/** Small enough that a tap's query does not wait long behind the export's. */
const BATCH_SIZE = 500;

export type PricedItemRow = Pick<CatalogRow, 'item' | 'price'>;

/** `readCatalogRows` without the stock and picture queries. */
export async function readPricedItems(db: Db, sale: Sale, itemCodes: readonly string[]): Promise<PricedItemRow[]> {
  const termsByCode = await readTerms(db, sale.customer, itemCodes);
  return itemCodes.flatMap((code) => {
    const terms = termsByCode.get(code);
    return terms ? { item: terms.item, price: resolvePrice(terms, sale) } : [];
  });
}

/** Reads the selection in batches and calls `visitRow` for each row in order, with a checkpoint after each. */
export async function forEachRow<Row>(
  job: ExportJob,
  { sale, itemCodes }: CatalogSelection,
  readRows: (db: Db, sale: Sale, itemCodes: readonly string[]) => Promise<Row[]>,
  visitRow: (row: Row, rowIndex: number) => void | Promise<void>,
): Promise<void> {
  let rowIndex = 0;
  for (let offset = 0; offset < itemCodes.length; offset += BATCH_SIZE) {
    const batchCodes = itemCodes.slice(offset, offset + BATCH_SIZE);
    for (const row of await job.account.store.read((db) => readRows(db, sale, batchCodes))) {
      await visitRow(row, rowIndex);
      await job.checkpoint(rowIndex / itemCodes.length);
      rowIndex += 1;
    }
  }
}
