import type { Sale } from '@aco/domain/pricing';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CatalogFilter } from '../../../core/catalog/catalog-filter';
import type { CatalogRow } from '../../../core/catalog/catalog-rows';
import { useDraftQuantities } from '../../../hooks/use-draft-quantities';
import {
  Column,
  LoadingState,
  searchListProps,
  SheetTrackerContext,
  space,
  useSheetTracker,
  VirtualList,
} from '../../../ui';
import { ItemCard } from './item-card';
import { ItemRow } from './item-row';
import { useCatalogRows } from './use-catalog-rows';
import { useListLayout } from './use-list-layout';
import { useListViewport } from './use-list-viewport';

export interface ItemListProps {
  sale: Sale;
  filter: CatalogFilter;
  header: ReactElement;
  renderEmptyState: (appliedFilter: CatalogFilter) => ReactElement;
  selectedCode?: string;
  onOpenItem: (itemCode: string) => void;
}

/** A list on a phone, in either orientation, and a picture grid on a larger screen. */
export function ItemList({ sale, filter, header, renderEmptyState, selectedCode, onOpenItem }: ItemListProps) {
  const listRef = useRef<FlashListRef<CatalogRow>>(null);
  const { result, loadNextPage } = useCatalogRows(sale, filter);
  const draftQuantities = useDraftQuantities(result?.rows.map(({ item }) => item.code) ?? []);
  const { width, firstVisibleIndex, handleLayout, handleScroll } = useListViewport(listRef);
  const { hasOpenSheet, registerSheet } = useSheetTracker();
  // A new layout remounts the list, which would close a sheet that `header` or a cell has open.
  const { isGrid, columnCount } = useListLayout(width, hasOpenSheet);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [result?.filter]);

  const Cell = isGrid ? ItemCard : ItemRow;
  return (
    <SheetTrackerContext value={registerSheet}>
      <Column fill onLayout={handleLayout}>
        {result && width > 0 ? (
          <VirtualList
            // FlashList keeps stale row heights when the column count changes.
            key={columnCount}
            ref={listRef}
            data={result.rows}
            initialScrollIndex={
              firstVisibleIndex > 0 && firstVisibleIndex < result.rows.length ? firstVisibleIndex : undefined
            }
            numColumns={columnCount}
            keyExtractor={({ item }) => item.code}
            {...searchListProps}
            contentContainerStyle={isGrid ? styles.grid : undefined}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={isGrid && styles.gridHeader}
            ListEmptyComponent={renderEmptyState(result.filter)}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1.5}
            onScroll={handleScroll}
            renderItem={({ item: row }) => (
              <Cell
                row={row}
                draftQty={draftQuantities.get(row.item.code)}
                isSelected={row.item.code === selectedCode}
                onOpen={onOpenItem}
              />
            )}
          />
        ) : (
          <LoadingState />
        )}
      </Column>
    </SheetTrackerContext>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.sm },
  gridHeader: { marginHorizontal: -space.sm, minHeight: space.sm },
});
