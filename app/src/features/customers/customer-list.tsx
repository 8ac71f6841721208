import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CustomerRef } from '../../core/customers/find-customer';
import type { CustomerListRow } from '../../core/customers/search-customers';
import { useReadOnly } from '../../hooks/account';
import { useCustomerSearch } from '../../hooks/use-customer-search';
import { defineTexts, useTexts } from '../../i18n';
import {
  Chip,
  ChipRow,
  Divider,
  EmptyState,
  IconButton,
  LoadingState,
  Screen,
  SearchField,
  searchListProps,
  space,
  VirtualList,
} from '../../ui';
import { CustomerRow } from './customer-row';

const texts = defineTexts({
  en: {
    title: 'Customers',
    newCustomer: 'New customer',
    search: 'Search customers',
    searchPlaceholder: 'Name, code, city or VAT',
    all: 'All',
    overdueOnly: 'Overdue only',
    noMatches: 'No customers match',
    showAll: 'Show all customers',
    empty: 'No customers yet',
    emptyHint: 'Customers appear here once the office sends them.',
    addFirst: 'Add a customer',
  },
  it: {
    title: 'Clienti',
    newCustomer: 'Nuovo cliente',
    search: 'Cerca clienti',
    searchPlaceholder: 'Nome, codice, città o P. IVA',
    all: 'Tutti',
    overdueOnly: 'Solo con scaduto',
    noMatches: 'Nessun cliente trovato',
    showAll: 'Mostra tutti i clienti',
    empty: 'Ancora nessun cliente',
    emptyHint: 'I clienti compaiono qui quando l’ufficio li invia.',
    addFirst: 'Aggiungi un cliente',
  },
});

interface CustomerListProps {
  selectedRef?: CustomerRef;
  onOpen: (ref: CustomerRef) => void;
}

export function CustomerList({ selectedRef, onOpen }: CustomerListProps) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const isReadOnly = useReadOnly();
  const search = useCustomerSearch();
  const listRef = useRef<FlashListRef<CustomerListRow>>(null);
  const openForm = () => navigation.navigate('NewCustomer');

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [search.text, search.overdueOnly]);

  function renderEmptyState() {
    if (!search.rows) return <LoadingState />;
    if (search.text || search.overdueOnly) {
      return (
        <EmptyState
          icon="search"
          title={t('noMatches')}
          action={{ label: t('showAll'), onPress: search.clearFilters }}
        />
      );
    }
    const action = isReadOnly ? undefined : { label: t('addFirst'), onPress: openForm };
    return <EmptyState icon="users" title={t('empty')} message={t('emptyHint')} action={action} />;
  }

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={<IconButton icon="user-plus" label={t('newCustomer')} disabled={isReadOnly} onPress={openForm} />}
    >
      <SearchField
        label={t('search')}
        placeholder={t('searchPlaceholder')}
        value={search.text}
        onChangeText={search.setText}
        style={styles.search}
      />
      <ChipRow>
        <Chip label={t('all')} selected={!search.overdueOnly} onPress={() => search.setOverdueOnly(false)} />
        <Chip
          label={t('overdueOnly')}
          selected={search.overdueOnly}
          onPress={() => search.setOverdueOnly(!search.overdueOnly)}
        />
      </ChipRow>
      <Divider />
      <VirtualList
        ref={listRef}
        data={search.rows}
        keyExtractor={(row) => row.ref}
        renderItem={({ item: row }) => <CustomerRow row={row} selected={row.ref === selectedRef} onOpen={onOpen} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderEmptyState()}
        onEndReached={search.loadMore}
        {...searchListProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.lg, marginTop: space.md } });
