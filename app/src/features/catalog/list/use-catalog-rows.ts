import type { Sale } from '@aco/domain/pricing';
import { useEffect, useRef, useState } from 'react';
import type { CatalogFilter } from '../../../core/catalog/catalog-filter';
import type { CatalogRow } from '../../../core/catalog/catalog-rows';
import { watchCatalogPages, type CatalogPager } from '../../../core/catalog/watch-catalog-pages';
import { useAccount } from '../../../hooks/account';

/** `result` keeps the previous rows, with the filter that produced them, until the new ones arrive. */
export function useCatalogRows(sale: Sale, filter: CatalogFilter) {
  const { store } = useAccount();
  const [result, setResult] = useState<{ rows: CatalogRow[]; filter: CatalogFilter } | { error: unknown }>();
  const pagerRef = useRef<CatalogPager>(null);

  useEffect(() => {
    const previousPager = pagerRef.current;
    pagerRef.current = watchCatalogPages(store, {
      sale,
      filter,
      // Keeps the scroll position when only the customer or the day changes.
      initialPageCount: previousPager?.filter === filter ? previousPager.getPageCount() : 1,
      onRows: (rows) => setResult({ rows, filter }),
      onError: (error) => setResult({ error }),
    });
    return pagerRef.current.stop;
  }, [store, sale, filter]);

  if (result && 'error' in result) throw result.error;
  return { result, loadNextPage: () => pagerRef.current?.loadNextPage() };
}
