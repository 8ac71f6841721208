import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LATEST_LINES_PAGE_SIZE, reviewLatestLines } from '../core/drafts/review-lines';
import { useProfile } from '../hooks/account';
import { useActiveCustomer } from '../hooks/active-customer';
import { useCurrentDraft, useOpenDraft } from '../hooks/use-current-draft';
import { useQuery } from '../hooks/use-query';
import { defineTexts, useTexts } from '../i18n';
import { Button, EmptyState, Screen } from '../ui';
import { DraftLineList } from './ordering/draft-line-list';
import { orderTexts } from './ordering/order-texts';
import { OrderTotals } from './ordering/order-totals';
import { SubmitButton } from './ordering/submit-button';
import { useDatedAccount } from './ordering/use-dated-account';

const texts = defineTexts({
  en: { emptyTitle: 'No items yet', emptyMessage: 'What you add from the catalog appears here.' },
  it: { emptyTitle: 'Ancora nessun articolo', emptyMessage: 'Qui compare ciò che aggiungi dal catalogo.' },
});

function LatestLines({ draftId, lineCount }: { draftId: string; lineCount: number }) {
  const account = useDatedAccount();
  const [limit, setLimit] = useState(LATEST_LINES_PAGE_SIZE);
  const lines = useQuery((db) => reviewLatestLines(db, account, draftId, limit), [account, draftId, limit]) ?? [];
  const loadNextPage = lines.length < lineCount ? () => setLimit(lines.length + LATEST_LINES_PAGE_SIZE) : undefined;
  return <DraftLineList lines={lines} onEndReached={loadNextPage} />;
}

/** The active customer's draft beside the catalog, newest line first. */
export function DraftPane() {
  const navigation = useNavigation();
  const t = useTexts(texts);
  const tOrder = useTexts(orderTexts);
  const { user } = useProfile();
  const customer = useActiveCustomer();
  const draft = useCurrentDraft();
  const openDraft = useOpenDraft();
  const title = tOrder(user.role === 'customer' ? 'cart' : 'draft');

  if (!draft?.lineCount) {
    return (
      <Screen title={title} subtitle={customer?.name} scroll={false}>
        {draft !== undefined && <EmptyState icon="shopping-cart" title={t('emptyTitle')} message={t('emptyMessage')} />}
      </Screen>
    );
  }

  const footer = (
    <>
      <OrderTotals totals={draft.totals} />
      <Button label={tOrder('reviewOrder')} onPress={() => openDraft(draft.id)} />
      <SubmitButton draftId={draft.id} onSubmitted={(order) => navigation.navigate('Order', { order })} />
    </>
  );
  return (
    <Screen
      title={`${title} · ${tOrder('lines', { count: draft.lineCount })}`}
      subtitle={customer?.name}
      scroll={false}
      footer={footer}
    >
      <LatestLines key={draft.id} draftId={draft.id} lineCount={draft.lineCount} />
    </Screen>
  );
}
