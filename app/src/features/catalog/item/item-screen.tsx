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

interface ItemContentProps {
  detail: ItemDetail;
  sale: ActiveSale;
  /** The quantity to price. Defaults to the smallest. */
  qty?: Decimal | null;
  isPane: boolean;
}

function ItemContent({ detail, sale, qty, isPane }: ItemContentProps) {
  const styles = useStyles();
  const t = useTexts(itemTexts);
  const isStaffView = useStaffView();
  const { item } = detail;
  return (
    <>
      {/* As a pane, the item stands beside the catalog's own bar. */}
      {!isPane && <CustomerBar />}
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.page} contentContainerStyle={styles.content}>
        {!item.active && <Banner tone="warn" message={t('withdrawn')} />}
        <ItemHeading detail={detail} isPane={isPane}>
          <PriceSummary detail={detail} sale={sale} qty={qty ?? getSmallestQty(item)} />
        </ItemHeading>
        <PriceTierSection detail={detail} />
        {isStaffView && <StockSection detail={detail} />}
        <DescriptionSections detail={detail} />
        <AttachmentSection attachments={detail.attachments} />
        {isStaffView && <StaffSection item={item} />}
      </ScrollView>
    </>
  );
}

/** With `onClose`, it is the detail pane beside the catalog. */
export function ItemPane({ itemCode, onClose }: { itemCode: string; onClose?: () => void }) {
  const t = useTexts(itemTexts);
  const goBack = useGoBack();
  const isStaffView = useStaffView();
  const isPresenting = useIsPresenting();
  const activeSale = useSale();
  // Undefined until the user types.
  const [typedQty, setTypedQty] = useState<Decimal | null>();
  const { sale, detail } =
    useQuery(
      async (db) => activeSale && { sale: activeSale, detail: await readItemDetail(db, activeSale, itemCode) },
      [activeSale, itemCode],
    ) ?? {};
  const line = useQuery(
    async (db) => {
      if (!sale) return undefined;
      const draftId = await findCurrentDraftId(db, sale.customer?.ref ?? null);
      return draftId ? findSaleLine(db, draftId, itemCode) : null;
    },
    [sale, itemCode],
  );

  function renderFooter() {
    if (!sale || !detail?.item.active || line === undefined) return null;
    if (!line && detail.priceTiers.length === 0 && !isStaffView) return null;
    const qty = typedQty === undefined ? getSmallestQty(detail.item) : typedQty;
    return <OrderFooter detail={detail} sale={sale} line={line} typedQty={qty} onChangeQty={setTypedQty} />;
  }

  function renderContent() {
    if (!sale) return <LoadingState />;
    if (detail)
      return <ItemContent detail={detail} sale={sale} qty={line?.qty ?? typedQty} isPane={Boolean(onClose)} />;
    const action = { label: t('backToCatalog'), onPress: onClose ?? goBack };
    return <EmptyState scroll icon="package" title={t('notFound')} action={action} />;
  }

  // One `Screen` for every state: a remount would drop a press on Close that began while the item was loading.
  return (
    <Screen
      title={itemCode}
      actions={detail?.item.active && !isPresenting && <ItemSheetButton itemCode={itemCode} />}
      footer={renderFooter()}
      scroll={false}
      onClose={onClose}
    >
      {renderContent()}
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
