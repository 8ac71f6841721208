import { useNavigation } from '@react-navigation/native';
import { findCurrentDraftId, findDraft } from '../../core/drafts/read-draft';
import { useActiveCustomerRef } from '../../hooks/active-customer';
import { useHasPurchases } from '../../hooks/use-has-purchases';
import { useQuery } from '../../hooks/use-query';
import { useTexts } from '../../i18n';
import { Divider, EmptyState, LoadingState, Screen } from '../../ui';
import { orderTexts } from '../../widgets/ordering/order-texts';
import { DraftShortcuts } from './draft-shortcuts';
import { editorTexts } from './editor-texts';
import { OrderEditor } from './order-editor';

export function CartScreen() {
  const navigation = useNavigation();
  const t = useTexts(editorTexts);
  const tOrder = useTexts(orderTexts);
  const customerRef = useActiveCustomerRef();
  const hasUsualItems = useHasPurchases(customerRef);
  const draft = useQuery(
    async (db) => {
      const draftId = await findCurrentDraftId(db, customerRef);
      return draftId ? findDraft(db, draftId) : null;
    },
    [customerRef],
  );

  if (draft)
    return (
      <OrderEditor key={draft.id} draft={draft} onSubmitted={(order) => navigation.navigate('Order', { order })} />
    );

  const openCatalog = { label: t('openCatalog'), onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }) };
  return (
    <Screen title={tOrder('cart')} scroll={false}>
      <DraftShortcuts hasUsualItems={hasUsualItems} />
      <Divider />
      {draft === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          scroll
          icon="shopping-cart"
          title={t('emptyCart')}
          message={t('emptyMessage')}
          action={openCatalog}
        />
      )}
    </Screen>
  );
}
