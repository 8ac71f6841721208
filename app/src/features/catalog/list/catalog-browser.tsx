import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { countActiveFilters, defaultCatalogFilter } from '../../../core/catalog/catalog-filter';
import { MAX_SEARCH_LENGTH } from '../../../core/catalog/search-catalog';
import { useAccount } from '../../../hooks/account';
import { useIsPresenting } from '../../../hooks/presentation-mode';
import { useHasPurchases } from '../../../hooks/use-has-purchases';
import type { ActiveSale } from '../../../hooks/use-sale';
import { useTexts } from '../../../i18n';
import { Chip, createStyles, EmptyState, IconButton, Row, SearchField, space } from '../../../ui';
import { orderTexts } from '../../../widgets/ordering/order-texts';
import { useSearchFieldScan } from '../fast-entry/use-search-field-scan';
import { catalogTexts } from '../texts';
import { FilterChips } from './filter-chips';
import { FilterSheet } from './filter-sheet';
import { ItemList, type ItemListProps } from './item-list';
import type { FilterProps } from './use-catalog-filter';
import { useCategoryChoice } from './use-category-choice';

function NoItems({ filter, onChange }: FilterProps) {
  const t = useTexts(catalogTexts);
  const { sync } = useAccount();
  if (filter.searchText === '' && countActiveFilters(filter) === 0) {
    const action = { label: t('syncNow'), onPress: () => void sync() };
    return <EmptyState icon="package" title={t('emptyCatalog')} message={t('emptyCatalogHint')} action={action} />;
  }
  const action = { label: t('showAll'), onPress: () => onChange(defaultCatalogFilter) };
  return <EmptyState icon="search" title={t('noMatches')} message={t('noMatchesHint')} action={action} />;
}

type CatalogBrowserProps = FilterProps & Pick<ItemListProps, 'selectedCode' | 'onOpenItem'> & { sale: ActiveSale };

/** The search field, the filters and the items. */
export function CatalogBrowser({ sale, filter, onChange, ...listProps }: CatalogBrowserProps) {
  const styles = useStyles();
  const t = useTexts(catalogTexts);
  const tOrder = useTexts(orderTexts);
  const navigation = useNavigation();
  const isPresenting = useIsPresenting();
  const [isFilterSheetOpen, setFilterSheetOpen] = useState(false);
  const hasUsualItems = useHasPurchases(sale.customer?.ref ?? null);
  const categoryChoice = useCategoryChoice({ filter, onChange });
  const handleSubmit = useSearchFieldScan(() => onChange({ searchText: '' }));

  const header = (
    <FilterChips categoryChoice={categoryChoice} filter={filter} onChange={onChange}>
      {hasUsualItems && !isPresenting && (
        <Chip icon="repeat" label={tOrder('usualItems')} onPress={() => navigation.navigate('UsualItems')} />
      )}
    </FilterChips>
  );
  return (
    <>
      <Row style={styles.toolbar}>
        <SearchField
          label={t('search')}
          maxLength={MAX_SEARCH_LENGTH}
          submitBehavior="submit"
          style={styles.searchField}
          value={filter.searchText}
          onChangeText={(searchText) => onChange({ searchText })}
          onSubmitEditing={({ nativeEvent }) => handleSubmit(nativeEvent.text)}
        />
        {!isPresenting && (
          <IconButton
            icon="scan-barcode"
            label={tOrder('fastEntry')}
            onPress={() => navigation.navigate('FastEntry')}
          />
        )}
        <IconButton
          icon="sliders-horizontal"
          label={t('filters')}
          count={countActiveFilters(filter)}
          onPress={() => setFilterSheetOpen(true)}
        />
      </Row>
      <ItemList
        {...listProps}
        sale={sale}
        filter={filter}
        header={header}
        renderEmptyState={(appliedFilter) => <NoItems filter={appliedFilter} onChange={onChange} />}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          categoryChoice={categoryChoice}
          sale={sale}
          filter={filter}
          onChange={onChange}
          onClose={() => setFilterSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: {
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  searchField: { flex: 1, marginRight: space.xs },
}));
