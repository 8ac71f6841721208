import type { Item } from '@aco/domain/records/catalog';
import { useState } from 'react';
import { priceLists } from '../../../core/db/tables';
import { useQuery } from '../../../hooks/use-query';
import { useTexts } from '../../../i18n';
import { ListRow, Section } from '../../../ui';
import { PriceListSheet } from './price-list-sheet';
import { PurchaseHistorySheet } from './purchase-history-sheet';
import { itemTexts } from './texts';

/** Other customers' prices and purchases take a tap to reveal, because the buyer may be watching. */
export function StaffSection({ item }: { item: Item }) {
  const t = useTexts(itemTexts);
  const [openSheet, setOpenSheet] = useState<'priceLists' | 'history' | null>(null);
  const hasPriceLists = useQuery(async (db) => (await db.select().from(priceLists).limit(1)).length > 0, []);
  return (
    <>
      <Section>
        {hasPriceLists && (
          <ListRow chevron icon="list" title={t('priceLists')} onPress={() => setOpenSheet('priceLists')} />
        )}
        <ListRow chevron icon="rotate-ccw-clock" title={t('purchaseHistory')} onPress={() => setOpenSheet('history')} />
      </Section>
      {openSheet === 'priceLists' && <PriceListSheet item={item} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'history' && <PurchaseHistorySheet item={item} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
