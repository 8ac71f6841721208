import { useState, type ReactNode } from 'react';
import type { CatalogFilter } from '../../../core/catalog/catalog-filter';
import { useFormats, useTexts } from '../../../i18n';
import { Chip, ChipRow, OptionSheet } from '../../../ui';
import { catalogTexts } from '../texts';
import type { FilterProps } from './use-catalog-filter';
import type { CategoryChoice } from './use-category-choice';
import { useSortChoice } from './use-sort-choice';

interface FilterChipsProps extends FilterProps {
  categoryChoice: CategoryChoice;
  children: ReactNode;
}

/** `children`, the category and sort choices, and a removable chip for each other active filter. */
export function FilterChips({ filter, onChange, categoryChoice, children }: FilterChipsProps) {
  const t = useTexts(catalogTexts);
  const formats = useFormats();
  const sortChoice = useSortChoice({ filter, onChange });
  const [openSheet, setOpenSheet] = useState<'category' | 'sort' | null>(null);

  function formatPriceRange(): string | null {
    const [min, max] = [filter.minPrice, filter.maxPrice].map((price) => price && formats.price(price));
    if (min && max) return `${min} – ${max}`;
    if (min) return t('priceFrom', { price: min });
    return max ? t('priceUpTo', { price: max }) : null;
  }

  const renderRemovableChip = (name: string, removal: Partial<CatalogFilter>) => (
    <Chip
      selected
      label={name}
      accessibilityLabel={t('removeFilter', { name })}
      trailingIcon="x"
      onPress={() => onChange(removal)}
    />
  );
  const priceRange = formatPriceRange();
  return (
    <>
      <ChipRow>
        {priceRange !== null && renderRemovableChip(priceRange, { minPrice: null, maxPrice: null })}
        {filter.inStockOnly && renderRemovableChip(t('inStock'), { inStockOnly: false })}
        {filter.promotionsOnly && renderRemovableChip(t('promotions'), { promotionsOnly: false })}
        {children}
        {categoryChoice && (
          <Chip
            label={filter.category ?? t('allCategories')}
            selected={filter.category === null ? undefined : true}
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet('category')}
          />
        )}
        <Chip
          icon="arrow-up-down"
          label={t(filter.sort)}
          accessibilityLabel={`${t('sortBy')}: ${t(filter.sort)}`}
          onPress={() => setOpenSheet('sort')}
        />
      </ChipRow>
      {openSheet === 'sort' && <OptionSheet {...sortChoice} onClose={() => setOpenSheet(null)} />}
      {categoryChoice && openSheet === 'category' && (
        <OptionSheet {...categoryChoice} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
