import { FlatList, StyleSheet } from 'react-native';
import type { CustomerRef } from '../../core/customers/find-customer';
import { listCustomerSummaries, type CustomerSummary } from '../../core/map/pins';
import { useToday } from '../../hooks/account';
import type { useCustomerSearch } from '../../hooks/use-customer-search';
import { useQuery } from '../../hooks/use-query';
import { useTexts } from '../../i18n';
import {
  Column,
  Divider,
  EmptyState,
  ListRow,
  LoadingState,
  SearchField,
  searchListProps,
  Sheet,
  space,
  VirtualList,
} from '../../ui';
import { OverdueBadge } from '../../widgets/customer-status';
import { mapTexts } from './texts';

function CustomerRow({ row, ...props }: { row: CustomerSummary; selected?: boolean; onPress: () => void }) {
  return (
    <ListRow
      title={row.name}
      subtitle={[row.code, row.city].filter(Boolean).join(' · ')}
      trailing={row.overdue && <OverdueBadge />}
      {...props}
    />
  );
}

interface SearchableListProps {
  search: ReturnType<typeof useCustomerSearch>;
  selectedRef?: CustomerRef;
  onSelect: (ref: CustomerRef) => void;
}

/** Stands beside the map on a wide screen, and replaces it where no map can be drawn. */
export function SearchableCustomerList({ search, selectedRef, onSelect }: SearchableListProps) {
  const t = useTexts(mapTexts);

  function renderEmptyState() {
    if (!search.rows) return <LoadingState />;
    if (!search.text && !search.overdueOnly) return <EmptyState icon="users" title={t('empty')} />;
    const action = { label: t('showAll'), onPress: search.clearFilters };
    return <EmptyState icon="search" title={t('noMatches')} action={action} />;
  }

  return (
    <Column fill>
      <SearchField label={t('search')} value={search.text} onChangeText={search.setText} style={styles.search} />
      <Divider />
      <VirtualList
        key={search.text}
        data={search.rows}
        keyExtractor={(row) => row.ref}
        renderItem={({ item: row }) => (
          <CustomerRow row={row} selected={row.ref === selectedRef} onPress={() => onSelect(row.ref)} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderEmptyState()}
        onEndReached={search.loadMore}
        {...searchListProps}
      />
    </Column>
  );
}

interface CustomerGroupSheetProps {
  title: string;
  refs: CustomerRef[];
  onSelect: (ref: CustomerRef) => void;
  onClose: () => void;
}

/** The customers of a stacked pin, or those without a pin. */
export function CustomerGroupSheet({ title, refs, onSelect, onClose }: CustomerGroupSheetProps) {
  const today = useToday();
  const rows = useQuery((db) => listCustomerSummaries(db, refs, today), [refs, today]);

  function handleSelect(ref: CustomerRef) {
    onClose();
    onSelect(ref);
  }

  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <Divider />
      {/* Unlike FlashList, it lets the sheet take the height of a few rows. */}
      <FlatList
        data={rows}
        keyExtractor={(row) => row.ref}
        renderItem={({ item: row }) => <CustomerRow row={row} onPress={() => handleSelect(row.ref)} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={rows ? null : <LoadingState />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.lg, marginVertical: space.sm } });
