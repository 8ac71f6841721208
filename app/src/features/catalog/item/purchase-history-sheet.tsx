import type { Item } from '@aco/domain/records/catalog';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { readPurchaseHistory, type Purchase } from '../../../core/catalog/purchase-history';
import { useQuery } from '../../../hooks/use-query';
import { useFormats, useTexts } from '../../../i18n';
import { Divider, EmptyState, ListRow, LoadingState, Sheet } from '../../../ui';
import { itemTexts } from './texts';

const INITIAL_LIMIT = 50;

export function PurchaseHistorySheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const t = useTexts(itemTexts);
  const formats = useFormats();
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const purchases = useQuery((db) => readPurchaseHistory(db, item.code, limit), [item.code, limit]);

  function formatDetails({ date, qty, netUnitPrice }: Purchase): string {
    const figures = [qty && formats.unitQuantity(qty, item.unit), netUnitPrice && formats.price(netUnitPrice)];
    return [formats.day(date), figures.filter(Boolean).join(' × ')].filter(Boolean).join(' · ');
  }

  function handleEndReached() {
    if (purchases?.length === limit) setLimit(limit * 2);
  }

  return (
    <Sheet fullHeight title={t('purchaseHistory')} scroll={false} onClose={onClose}>
      <FlatList
        tabIndex={0}
        data={purchases}
        keyExtractor={({ date, id }) => `${date} ${id}`}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          purchases ? <EmptyState icon="rotate-ccw-clock" title={t('noPurchases')} /> : <LoadingState />
        }
        onEndReached={handleEndReached}
        renderItem={({ item: purchase }) => (
          <ListRow
            title={purchase.customerName}
            subtitle={formatDetails(purchase)}
            trailing={formats.money(purchase.amount)}
          />
        )}
      />
    </Sheet>
  );
}
