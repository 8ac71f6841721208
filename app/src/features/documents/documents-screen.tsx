import { buildDocumentPdfPath } from '@aco/domain/protocol/documents';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { findCustomer } from '../../core/customers/find-customer';
import { listDocuments, type DocumentQuery, type ListedDocument } from '../../core/documents/list-documents';
import { useQuery } from '../../hooks/use-query';
import { useRouteParams } from '../../hooks/use-route-params';
import { defineTexts, useTexts } from '../../i18n';
import {
  Chip,
  ChipRow,
  ContentColumn,
  Divider,
  EmptyState,
  LoadingState,
  Screen,
  SearchField,
  searchListProps,
  space,
  VirtualList,
} from '../../ui';
import { CustomerNotFound } from '../../widgets/customer-not-found';
import { DocumentRow } from '../../widgets/ledger/document-row';
import { ledgerTexts } from '../../widgets/ledger/ledger-texts';

const texts = defineTexts({
  en: {
    search: 'Search by number',
    all: 'All',
    invoice: 'Invoices',
    delivery_note: 'Delivery notes',
    credit_note: 'Credit notes',
    emptyHint: 'Invoices, delivery notes and credit notes appear here once they are issued.',
    noMatches: 'No documents match',
    showAll: 'Show all documents',
  },
  it: {
    search: 'Cerca per numero',
    all: 'Tutti',
    invoice: 'Fatture',
    delivery_note: 'DDT',
    credit_note: 'Note di credito',
    emptyHint: 'Fatture, DDT e note di credito compaiono qui dopo l’emissione.',
    noMatches: 'Nessun documento trovato',
    showAll: 'Mostra tutti i documenti',
  },
});

type DocumentFilter = Pick<DocumentQuery, 'type' | 'text'>;

const PAGE_SIZE = 50;
const documentTypes = ['invoice', 'delivery_note', 'credit_note'] as const;

export function DocumentsScreen() {
  const customerCode = useRouteParams<'Documents'>()?.customer ?? '';
  const t = useTexts(texts);
  const translateLedger = useTexts(ledgerTexts);
  const listRef = useRef<FlashListRef<ListedDocument>>(null);
  const [filter, setFilter] = useState<DocumentFilter>({});
  const [limit, setLimit] = useState(PAGE_SIZE);
  const customer = useQuery((db) => findCustomer(db, customerCode), [customerCode]);
  const documents = useQuery(
    (db) => listDocuments(db, { ...filter, customerCode, limit }),
    [filter, customerCode, limit],
  );
  if (customer === null) return <CustomerNotFound title={translateLedger('documents')} />;

  function applyFilter(nextFilter: DocumentFilter) {
    setFilter(nextFilter);
    setLimit(PAGE_SIZE);
    listRef.current?.scrollToTop();
  }

  function renderEmptyState() {
    if (!documents) return <LoadingState />;
    if (!filter.text && !filter.type) {
      return <EmptyState icon="file-text" title={translateLedger('noDocuments')} message={t('emptyHint')} />;
    }
    const action = { label: t('showAll'), onPress: () => applyFilter({}) };
    return <EmptyState icon="search" title={t('noMatches')} action={action} />;
  }

  return (
    <Screen title={translateLedger('documents')} subtitle={customer?.name} scroll={false}>
      <ContentColumn>
        <SearchField
          label={t('search')}
          value={filter.text ?? ''}
          onChangeText={(text) => applyFilter({ ...filter, text })}
          style={styles.search}
        />
        <ChipRow>
          <Chip label={t('all')} selected={!filter.type} onPress={() => applyFilter({ text: filter.text })} />
          {documentTypes.map((type) => (
            <Chip
              key={type}
              label={t(type)}
              selected={filter.type === type}
              onPress={() => applyFilter({ ...filter, type })}
            />
          ))}
        </ChipRow>
        <Divider />
        <VirtualList
          ref={listRef}
          data={documents}
          keyExtractor={buildDocumentPdfPath}
          renderItem={({ item: document }) => <DocumentRow document={document} />}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={renderEmptyState()}
          onEndReached={() => documents?.length === limit && setLimit(limit * 2)}
          {...searchListProps}
        />
      </ContentColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.lg, marginTop: space.md } });
