import type { Item } from '@aco/domain/records/catalog';
import { FlatList } from 'react-native';
import { readItemPriceLists, type NamedPriceListRow } from '../../../core/catalog/item-price-lists';
import { useToday } from '../../../hooks/account';
import { useQuery } from '../../../hooks/use-query';
import { useFormats, useTexts } from '../../../i18n';
import { Divider, ListRow, Sheet } from '../../../ui';
import { orderTexts } from '../../../widgets/ordering/order-texts';
import { itemTexts } from './texts';

export function PriceListSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const t = useTexts(itemTexts);
  const tOrder = useTexts(orderTexts);
  const formats = useFormats();
  const today = useToday();
  const rows = useQuery((db) => readItemPriceLists(db, item.code, today), [item.code, today]);

  const formatPrice = (price: Item['basePrice']) =>
    price && price !== '0.00' ? formats.price(price) : tOrder('priceOnRequest');
  const formatConditions = ({ minQty, validFrom, validTo }: NamedPriceListRow) =>
    [
      tOrder('fromQty', { qty: formats.unitQuantity(minQty, item.unit) }),
      validFrom > today && t('startsOn', { date: formats.day(validFrom) }),
      validTo && t('endsOn', { date: formats.day(validTo) }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Sheet title={t('priceLists')} scroll={false} onClose={onClose}>
      <FlatList
        tabIndex={0}
        data={rows}
        ListHeaderComponent={<ListRow title={t('basePrice')} trailing={formatPrice(item.basePrice)} />}
        renderItem={({ item: row }) => (
          <>
            <Divider />
            <ListRow title={row.priceListName} subtitle={formatConditions(row)} trailing={formatPrice(row.price)} />
          </>
        )}
      />
    </Sheet>
  );
}
