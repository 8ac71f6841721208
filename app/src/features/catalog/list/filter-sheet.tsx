import type { Sale } from '@aco/domain/pricing';
import Big from 'big.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { defaultCatalogFilter } from '../../../core/catalog/catalog-filter';
import { hasPromotions } from '../../../core/catalog/filter-options';
import { ensurePriceCache } from '../../../core/catalog/price-cache';
import { useProfile } from '../../../hooks/account';
import { useQuery } from '../../../hooks/use-query';
import { useFormats, useTexts } from '../../../i18n';
import { Button, createFlexStyle, Row, Section, Select, Sheet, SwitchRow } from '../../../ui';
import { DecimalField } from '../../../widgets/decimal-field';
import { catalogTexts } from '../texts';
import type { FilterProps } from './use-catalog-filter';
import type { CategoryChoice } from './use-category-choice';
import { useSortChoice } from './use-sort-choice';

interface FilterSheetProps extends FilterProps {
  sale: Sale;
  categoryChoice: CategoryChoice;
  onClose: () => void;
}

/** Each change applies at once. */
export function FilterSheet({ sale, filter, categoryChoice, onChange, onClose }: FilterSheetProps) {
  const t = useTexts(catalogTexts);
  const formats = useFormats();
  const { hasStock } = useProfile();
  const sortChoice = useSortChoice({ filter, onChange });
  const offersPromotions = useQuery((db) => hasPromotions(db, sale), [sale]) || filter.promotionsOnly;
  // Pricing a large catalog takes a moment, so it starts before the user has entered a range or chosen a sort.
  useQuery((db) => ensurePriceCache(db, sale), [sale]);
  const [validity, setValidity] = useState({ minPrice: true, maxPrice: true });
  const isRangeInverted =
    filter.minPrice !== null && filter.maxPrice !== null && Big(filter.minPrice).gt(filter.maxPrice);

  function handleClear() {
    onChange({ ...defaultCatalogFilter, searchText: filter.searchText });
    onClose();
  }

  const footer = (
    <Row gap="sm" wrap>
      <Button label={t('clearFilters')} style={styles.half} onPress={handleClear} />
      <Button
        variant="primary"
        label={t('showItems')}
        disabled={isRangeInverted || !validity.minPrice || !validity.maxPrice}
        style={styles.half}
        onPress={onClose}
      />
    </Row>
  );
  return (
    <Sheet title={t('filters')} footer={footer} onClose={onClose}>
      {categoryChoice && <Select {...categoryChoice} />}
      <Row gap="md" align="flex-start" wrap>
        {(['minPrice', 'maxPrice'] as const).map((bound) => (
          <DecimalField
            key={bound}
            kind="price"
            label={t(bound)}
            trailing={formats.currencySymbol}
            error={bound === 'maxPrice' && isRangeInverted ? t('invertedRange') : undefined}
            style={styles.half}
            value={filter[bound]}
            onChange={(price, isValid) => {
              setValidity({ ...validity, [bound]: isValid });
              onChange({ [bound]: price });
            }}
          />
        ))}
      </Row>
      {(hasStock || offersPromotions) && (
        <Section>
          {hasStock && (
            <SwitchRow
              icon="warehouse"
              label={t('inStock')}
              value={filter.inStockOnly}
              onChange={(inStockOnly) => onChange({ inStockOnly })}
            />
          )}
          {offersPromotions && (
            <SwitchRow
              icon="tag"
              label={t('promotions')}
              value={filter.promotionsOnly}
              onChange={(promotionsOnly) => onChange({ promotionsOnly })}
            />
          )}
        </Section>
      )}
      <Select {...sortChoice} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ half: createFlexStyle(140) });
