import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { readUsualItems } from '../../../core/catalog/usual-items';
import type { Buyer } from '../../../core/customers/find-customer';
import { useAccount, useToday } from '../../../hooks/account';
import { useDraftQuantities } from '../../../hooks/use-draft-quantities';
import { useQuery } from '../../../hooks/use-query';
import { useTexts } from '../../../i18n';
import { Button, Chip, ChipRow, Column, IconButton, LoadingState, MIN_TARGET_SIZE, VirtualList } from '../../../ui';
import { orderTexts } from '../../../widgets/ordering/order-texts';
import { OrderingScreen } from '../ordering-screen';
import { catalogTexts } from '../texts';
import { useOpenItem } from '../use-open-item';
import { AddAllChip } from './add-all-chip';
import { usualItemTexts } from './texts';
import { UsualItemRow } from './usual-item-row';

function UsualItemList({ customer, onOpenCatalog }: { customer: Buyer; onOpenCatalog: () => void }) {
  const t = useTexts(usualItemTexts);
  const account = useAccount();
  const today = useToday();
  const openItem = useOpenItem();
  const [isDueOnly, setDueOnly] = useState(false);
  const allRows = useQuery((db) => readUsualItems(db, account, customer, today), [account, customer, today]);
  const draftQuantities = useDraftQuantities(allRows?.map(({ item }) => item.code) ?? []);

  // A new order for a customer with no purchases starts in the catalog.
  const isEmpty = allRows?.length === 0;
  useEffect(() => {
    if (isEmpty) onOpenCatalog();
  }, [isEmpty, onOpenCatalog]);
  if (!allRows || isEmpty) return <LoadingState />;

  const dueRows = allRows.filter((row) => row.isDue);
  const rows = isDueOnly && dueRows.length > 0 ? dueRows : allRows;
  const header = (
    <ChipRow>
      {dueRows.length > 0 && (
        <Chip
          icon="clock"
          label={t('dueOnly', { count: dueRows.length })}
          selected={isDueOnly}
          onPress={() => setDueOnly(!isDueOnly)}
        />
      )}
      <AddAllChip
        customerRef={customer.ref}
        rows={rows.filter(({ item, price }) => price && !draftQuantities.has(item.code))}
      />
    </ChipRow>
  );
  const footer = (
    <Column padding="lg">
      <Button icon="layout-grid" label={t('browseCatalog')} onPress={onOpenCatalog} />
    </Column>
  );
  return (
    <VirtualList
      data={rows}
      keyExtractor={({ item }) => item.code}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      // Keeps the rows in position when the last chip disappears.
      ListHeaderComponentStyle={{ minHeight: MIN_TARGET_SIZE }}
      ListFooterComponent={footer}
      renderItem={({ item: row }) => (
        <UsualItemRow row={row} draftQty={draftQuantities.get(row.item.code)} onOpen={openItem} />
      )}
    />
  );
}

export function UsualItemsScreen() {
  const t = useTexts(catalogTexts);
  const tOrder = useTexts(orderTexts);
  const navigation = useNavigation();
  const openCatalog = useCallback(
    () => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true }),
    [navigation],
  );
  const actions = (
    <>
      <IconButton icon="layout-grid" label={t('title')} onPress={openCatalog} />
      <IconButton icon="scan-barcode" label={tOrder('fastEntry')} onPress={() => navigation.navigate('FastEntry')} />
    </>
  );
  return (
    <OrderingScreen
      title={tOrder('usualItems')}
      actions={actions}
      renderContent={(customer) => <UsualItemList key={customer.ref} customer={customer} onOpenCatalog={openCatalog} />}
    />
  );
}
