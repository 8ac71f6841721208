import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CustomerRef } from '../core/customers/find-customer';
import type { CustomerListRow } from '../core/customers/search-customers';
import { useCustomerSearch } from '../hooks/use-customer-search';
import { defineTexts, useTexts } from '../i18n';
import {
  Button,
  Divider,
  EmptyState,
  Icon,
  ListRow,
  LoadingState,
  memoizeRow,
  SearchField,
  searchListProps,
  Sheet,
  space,
  VirtualList,
  type Action,
} from '../ui';
import { CustomerStatusBadges } from './customer-status';

const texts = defineTexts({
  en: {
    title: 'Choose a customer',
    search: 'Search customers',
    empty: 'No customers yet',
    noMatches: 'No customers match',
    searchHint: 'Search by name, code, city or VAT number.',
    done: 'Done ({{count}})',
  },
  it: {
    title: 'Scegli un cliente',
    search: 'Cerca clienti',
    empty: 'Ancora nessun cliente',
    noMatches: 'Nessun cliente trovato',
    searchHint: 'Cerca per nome, codice, città o partita IVA.',
    done: 'Fine ({{count}})',
  },
});

interface CustomerPickerProps {
  title?: string;
  selectedRefs?: readonly CustomerRef[];
  /** Shown as selected, and disabled. */
  lockedRefs?: readonly CustomerRef[];
  /** With `multiple` it is called for selected rows too, and the caller toggles. */
  onSelect: (ref: CustomerRef) => void;
  /** Adds a first row that selects no customer. */
  clearAction?: Action;
  onClose: () => void;
  /** Shows checkboxes, and keeps the sheet open after a selection. */
  multiple?: boolean;
  /** False if the caller closes the sheet after a selection. */
  closeOnSelect?: boolean;
  /** A sheet to show over this one. */
  children?: ReactNode;
}

interface PickerRowProps extends Pick<CustomerPickerProps, 'multiple' | 'closeOnSelect' | 'onSelect' | 'onClose'> {
  row: CustomerListRow;
  isSelected: boolean;
  isLocked: boolean;
}

const PickerRow = memoizeRow(function PickerRow(props: PickerRowProps) {
  const { row, isSelected, isLocked, multiple, closeOnSelect, onSelect, onClose } = props;
  return (
    <ListRow
      role={multiple ? 'checkbox' : 'button'}
      title={row.name}
      subtitle={[row.code, row.city].filter(Boolean).join(' · ')}
      selected={isSelected}
      disabled={isLocked}
      leading={multiple && <Icon name={isSelected ? 'square-check' : 'square'} color="accent" />}
      accessory={!multiple && isSelected && <Icon name="check" color="accent" />}
      onPress={() => {
        if (closeOnSelect) onClose();
        onSelect(row.ref);
      }}
    >
      <CustomerStatusBadges status={row.status} blocked={row.blocked} />
    </ListRow>
  );
});

/** A searchable sheet of the user's customers, pending ones included. It is open while it is mounted. */
export function CustomerPicker(props: CustomerPickerProps) {
  const { selectedRefs = [], lockedRefs = [], onSelect, clearAction, onClose, multiple } = props;
  const closeOnSelect = props.closeOnSelect ?? !multiple;
  const t = useTexts(texts);
  const search = useCustomerSearch();
  const listRef = useRef<FlashListRef<CustomerListRow>>(null);

  const renderRow = ({ item: row }: { item: CustomerListRow }) => (
    <PickerRow
      row={row}
      isSelected={selectedRefs.includes(row.ref) || lockedRefs.includes(row.ref)}
      isLocked={lockedRefs.includes(row.ref)}
      multiple={multiple}
      closeOnSelect={closeOnSelect}
      onSelect={onSelect}
      onClose={onClose}
    />
  );

  function renderEmptyState() {
    if (!search.rows) return <LoadingState />;
    if (!search.text) return <EmptyState icon="users" title={t('empty')} />;
    return <EmptyState icon="search" title={t('noMatches')} message={t('searchHint')} />;
  }

  const doneButton = <Button variant="primary" label={t('done', { count: selectedRefs.length })} onPress={onClose} />;
  return (
    <Sheet
      title={props.title ?? t('title')}
      onClose={onClose}
      footer={multiple && doneButton}
      scroll={false}
      fullHeight
    >
      <SearchField
        label={t('search')}
        value={search.text}
        onChangeText={(text) => {
          search.setText(text);
          listRef.current?.scrollToTop();
        }}
        style={styles.search}
      />
      {clearAction && search.text === '' && (
        <ListRow
          title={clearAction.label}
          color="accent"
          onPress={() => {
            onClose();
            clearAction.onPress();
          }}
        />
      )}
      <Divider />
      <VirtualList
        ref={listRef}
        data={search.rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.ref}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderEmptyState()}
        onEndReached={search.loadMore}
        {...searchListProps}
      />
      {props.children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.lg, marginBottom: space.sm } });
