import type { Sale } from '@aco/domain/pricing';
import type { Db } from '../db/store';
import type { CatalogFilter } from './catalog-filter';
import { readCatalogRows, type CatalogRow } from './catalog-rows';
import { searchCatalog } from './search-catalog';

export const CATALOG_PAGE_SIZE = 40;

export async function readCatalogPage(
  db: Db,
  sale: Sale,
  filter: CatalogFilter,
  pageIndex: number,
): Promise<CatalogRow[]> {
  const range = { offset: pageIndex * CATALOG_PAGE_SIZE, limit: CATALOG_PAGE_SIZE };
  return readCatalogRows(db, sale, await searchCatalog(db, sale, filter, range));
}
