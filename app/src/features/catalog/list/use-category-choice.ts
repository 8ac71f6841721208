import { listCategories } from '../../../core/catalog/filter-options';
import { useQuery } from '../../../hooks/use-query';
import { useTexts } from '../../../i18n';
import { catalogTexts } from '../texts';
import type { FilterProps } from './use-catalog-filter';

export type CategoryChoice = ReturnType<typeof useCategoryChoice>;

/** Returns the props of a category `Select` or `OptionSheet`, or null if no item has a category. */
export function useCategoryChoice({ filter, onChange }: FilterProps) {
  const t = useTexts(catalogTexts);
  const categories = useQuery((db) => listCategories(db), []) ?? [];
  if (categories.length === 0) return null;
  return {
    label: t('category'),
    options: [{ value: '', label: t('allCategories') }, ...categories.map((name) => ({ value: name, label: name }))],
    value: filter.category ?? '',
    onChange: (category: string) => onChange({ category: category || null }),
  };
}
