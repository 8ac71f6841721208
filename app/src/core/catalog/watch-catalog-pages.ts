import type { Sale } from '@aco/domain/pricing';
import type { Store } from '../db/store';
import type { Unsubscribe } from '../device';
import type { CatalogFilter } from './catalog-filter';
import { CATALOG_PAGE_SIZE, readCatalogPage } from './catalog-page';
import type { CatalogRow } from './catalog-rows';

export interface CatalogPager {
  filter: CatalogFilter;
  getPageCount: () => number;
  /** Does nothing while a page is loading, or after the last page. */
  loadNextPage: () => void;
  stop: Unsubscribe;
}

interface PagerOptions {
  sale: Sale;
  filter: CatalogFilter;
  initialPageCount: number;
  onRows: (rows: CatalogRow[]) => void;
  onError: (error: unknown) => void;
}

/** Watches each page separately, so that loading another page does not read the earlier ones again. */
export function watchCatalogPages(store: Store, options: PagerOptions): CatalogPager {
  const { sale, filter, initialPageCount, onRows, onError } = options;
  const subscriptions: Unsubscribe[] = [];
  const pages: CatalogRow[][] = [];

  function handlePage(pageIndex: number, rows: CatalogRow[]) {
    pages[pageIndex] = rows;
    if (pages.length < subscriptions.length) return;
    // Pages refresh one by one after a pull, so a row that moved can briefly be in two of them.
    onRows([...new Map(pages.flat().map((row) => [row.item.code, row])).values()]);
  }

  function watchNextPage() {
    const pageIndex = subscriptions.length;
    subscriptions.push(
      store.watch(
        (db) => readCatalogPage(db, sale, filter, pageIndex),
        (rows) => handlePage(pageIndex, rows),
        onError,
      ),
    );
  }

  while (subscriptions.length < initialPageCount) watchNextPage();
  return {
    filter,
    getPageCount: () => subscriptions.length,
    loadNextPage() {
      if (pages[subscriptions.length - 1]?.length === CATALOG_PAGE_SIZE) watchNextPage();
    },
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
