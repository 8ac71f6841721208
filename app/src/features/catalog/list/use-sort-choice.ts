import { catalogSorts, type CatalogSort } from '../../../core/catalog/catalog-filter';
import { useTexts } from '../../../i18n';
import { catalogTexts } from '../texts';
import type { FilterProps } from './use-catalog-filter';

/** Returns the props of a sort order `Select` or `OptionSheet`. */
export function useSortChoice({ filter, onChange }: FilterProps) {
  const t = useTexts(catalogTexts);
  return {
    label: t('sortBy'),
    options: catalogSorts.map((sort) => ({ value: sort, label: t(sort) })),
    value: filter.sort,
    onChange: (sort: CatalogSort) => onChange({ sort }),
  };
}
