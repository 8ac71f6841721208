import { useState, type ReactNode } from 'react';
import type { CatalogFilter } from '../../../core/catalog/catalog-filter';
import { useFormats, useTexts } from '../../../i18n';
import { Chip, ChipRow, OptionSheet } from '../../../ui';
import { catalogTexts } from '../texts';
import type { FilterProps } from './use-catalog-filter';
import { useCategoryChoice } from './use-category-choice';

/** `children`, the category choice, and a removable chip for each other active filter. */
export function FilterChips({ filter, onChange, children }: FilterProps & { children?: ReactNode }) {
  const t = useTexts(catalogTexts);
  const formats = useFormats();
  const categoryChoice = useCategoryChoice({ filter, onChange });
  const [isCategorySheetOpen, setCategorySheetOpen] = useState(false);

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
        {filter.sort !== 'name' && renderRemovableChip(t(filter.sort), { sort: 'name' })}
        {children}
        {categoryChoice && (
          <Chip
            label={filter.category ?? t('allCategories')}
            selected={filter.category === null ? undefined : true}
            trailingIcon="chevron-down"
            onPress={() => setCategorySheetOpen(true)}
          />
        )}
      </ChipRow>
      {categoryChoice && isCategorySheetOpen && (
        <OptionSheet {...categoryChoice} onClose={() => setCategorySheetOpen(false)} />
      )}
    </>
  );
}
