import { useState } from 'react';
import { defaultCatalogFilter, type CatalogFilter } from '../../../core/catalog/catalog-filter';

export interface FilterProps {
  filter: CatalogFilter;
  onChange: (changes: Partial<CatalogFilter>) => void;
}

export function useCatalogFilter(): FilterProps {
  const [filter, setFilter] = useState(defaultCatalogFilter);
  return { filter, onChange: (changes) => setFilter((current) => ({ ...current, ...changes })) };
}
