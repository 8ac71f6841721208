import type { Decimal } from '@aco/domain/decimal';
import { getSmallestQty } from '@aco/domain/quantities';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { readItemDetail, type ItemDetail } from '../../../core/catalog/item-detail';
import { findCurrentDraftId, findSaleLine } from '../../../core/drafts/read-draft';
import { useIsPresenting } from '../../../hooks/presentation-mode';
import { useGoBack } from '../../../hooks/use-go-back';
import { useQuery } from '../../../hooks/use-query';
import { useRouteParams } from '../../../hooks/use-route-params';
import { useSale, type ActiveSale } from '../../../hooks/use-sale';
import { useStaffView } from '../../../widgets/ordering/use-staff-view';
import { useTexts } from '../../../i18n';
import { Banner, createStyles, EmptyState, LoadingState, MAX_CONTENT_WIDTH, Screen, space } from '../../../ui';
import { CustomerBar } from '../../../widgets/customer-bar';
import { ItemSheetButton } from '../../../widgets/exports/item-sheet-button';
import { AttachmentSection } from './attachment-section';
import { DescriptionSections } from './description-sections';
import { ItemHeading } from './item-heading';
import { OrderFooter } from './order-footer';
import { PriceSummary, PriceTierSection } from './price-sections';
import { StaffSection } from './staff-section';
import { StockSection } from './stock-section';
import { itemTexts } from './texts';

function LoadedItem({ detail, sale, onClose }: { detail: ItemDetail; sale: ActiveSale; onClose?: () => void }) {
  const styles = useStyles();
  const t = useTexts(itemTexts);
  const isStaffView = useStaffView();
  const isPresenting = useIsPresenting();
  const { item } = detail;
  const customerRef = sale.customer?.ref ?? null;
  const [typedQty, setTypedQty] = useState<Decimal | null>(getSmallestQty(item));
  const line = useQuery(
    async (db) => {
      const draftId = await findCurrentDraftId(db, customerRef);
      return draftId ? findSaleLine(db, draftId, item.code) : null;
    },
    [customerRef, item.code],
  );

  const footer = item.active && line !== undefined && (line || detail.priceTiers.length > 0 || isStaffView) && (
    <OrderFooter detail={detail} sale={sale} line={line} typedQty={typedQty} onChangeQty={setTypedQty} />
  );
  return (
    <Screen
      title={item.code}
      actions={item.active && !isPresenting && <ItemSheetButton itemCode={item.code} />}
      footer={footer}
      scroll={false}
      onClose={onClose}
    >
      {/* As a pane, the item stands beside the catalog's own bar. */}
      {!onClose && <CustomerBar />}
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.page} contentContainerStyle={styles.content}>
        {!item.active && <Banner tone="warn" message={t('withdrawn')} />}
        <ItemHeading detail={detail} isPane={Boolean(onClose)}>
          <PriceSummary detail={detail} sale={sale} qty={line?.qty ?? typedQty ?? getSmallestQty(item)} />
        </ItemHeading>
        <PriceTierSection detail={detail} />
        {isStaffView && <StockSection detail={detail} />}
        <DescriptionSections detail={detail} />
        <AttachmentSection attachments={detail.attachments} />
        {isStaffView && <StaffSection item={item} />}
      </ScrollView>
    </Screen>
  );
}

/** With `onClose`, it is the detail pane beside the catalog. */
export function ItemPane({ itemCode, onClose }: { itemCode: string; onClose?: () => void }) {
  const t = useTexts(itemTexts);
  const goBack = useGoBack();
  const activeSale = useSale();
  const result = useQuery(
    async (db) => activeSale && { sale: activeSale, detail: await readItemDetail(db, activeSale, itemCode) },
    [activeSale, itemCode],
  );

  if (result?.detail) return <LoadedItem detail={result.detail} sale={result.sale} onClose={onClose} />;
  return (
    <Screen title={itemCode} onClose={onClose}>
      {result ? (
        <EmptyState
          icon="package"
          title={t('notFound')}
          action={{ label: t('backToCatalog'), onPress: onClose ?? goBack }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function ItemScreen() {
  // A hand-edited URL may lack the parameter.
  const itemCode = useRouteParams<'Item'>()?.item ?? '';
  return <ItemPane key={itemCode} itemCode={itemCode} />;
}

const useStyles = createStyles((colors) => ({
  page: { backgroundColor: colors.canvas },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: space.xl,
    padding: space.lg,
    paddingBottom: space.xxl,
  },
}));
