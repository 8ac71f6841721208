import type { Sale } from '@aco/domain/pricing';
import type { Customer } from '@aco/domain/records/customers';
import type { CatalogFilter } from '../catalog/catalog-filter';
import { readCatalogRows, type CatalogRow } from '../catalog/catalog-rows';
import type { ExportJob } from './export-job';

export type ExportSale = Sale & { customer: Customer | null };

export interface CatalogSelection {
  sale: ExportSale;
  filter: CatalogFilter;
  /** All matches of `filter`, in display order. */
  itemCodes: readonly string[];
}

/** Small enough that a tap's query does not wait long behind the export's. */
const BATCH_SIZE = 250;

/** Reads the selection in batches and calls `visitRow` for each row in order, with a checkpoint after each. */
export async function forEachCatalogRow(
  job: ExportJob,
  { sale, itemCodes }: CatalogSelection,
  visitRow: (row: CatalogRow, rowIndex: number) => void | Promise<void>,
): Promise<void> {
  let rowIndex = 0;
  for (let offset = 0; offset < itemCodes.length; offset += BATCH_SIZE) {
    const batchCodes = itemCodes.slice(offset, offset + BATCH_SIZE);
    for (const row of await job.account.store.read((db) => readCatalogRows(db, sale, batchCodes))) {
      await visitRow(row, rowIndex);
      await job.checkpoint(rowIndex / itemCodes.length);
      rowIndex += 1;
    }
  }
}
