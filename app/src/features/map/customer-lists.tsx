import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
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
} from '../../ui';
import { OverdueBadge } from '../../widgets/customer-status';
import { mapTexts } from './texts';

interface CustomerRowsProps {
  rows: CustomerSummary[] | undefined;
  selectedRef?: CustomerRef;
  onSelect: (ref: CustomerRef) => void;
  onEndReached?: () => void;
}

function CustomerRows({ rows, selectedRef, onSelect, onEndReached }: CustomerRowsProps) {
  const t = useTexts(mapTexts);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.ref}
      renderItem={({ item: row }) => (
        <ListRow
          title={row.name}
          subtitle={[row.code, row.city].filter(Boolean).join(' · ')}
          trailing={row.overdue && <OverdueBadge />}
          selected={row.ref === selectedRef}
          onPress={() => onSelect(row.ref)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={rows ? <EmptyState icon="users" title={t('noMatches')} /> : <LoadingState />}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      {...searchListProps}
    />
  );
}

interface SearchableListProps extends Pick<CustomerRowsProps, 'selectedRef' | 'onSelect'> {
  search: ReturnType<typeof useCustomerSearch>;
}

/** Stands beside the map on a wide screen, and replaces it where no map can be drawn. */
export function SearchableCustomerList({ search, ...rowProps }: SearchableListProps) {
  const t = useTexts(mapTexts);
  return (
    <Column fill>
      <SearchField label={t('search')} value={search.text} onChangeText={search.setText} style={styles.search} />
      <Divider />
      <CustomerRows key={search.text} rows={search.rows} onEndReached={search.loadMore} {...rowProps} />
    </Column>
  );
}

interface CustomerGroupSheetProps extends Pick<CustomerRowsProps, 'onSelect'> {
  title: string;
  refs: CustomerRef[];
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
    <Sheet title={title} onClose={onClose} scroll={false} fullHeight>
      <Divider />
      <CustomerRows rows={rows} onSelect={handleSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.lg, marginVertical: space.sm } });
