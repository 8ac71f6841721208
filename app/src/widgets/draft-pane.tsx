import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { readCurrentDraft } from '../core/drafts/read-draft';
import { LATEST_LINES_PAGE_SIZE, reviewLatestLines } from '../core/drafts/review-lines';
import { useProfile } from '../hooks/account';
import { useActiveCustomer, useActiveCustomerRef } from '../hooks/active-customer';
import { useOpenDraft } from '../hooks/use-current-draft';
import { useQuery } from '../hooks/use-query';
import { defineTexts, useTexts } from '../i18n';
import { Button, EmptyState, Screen } from '../ui';
import { DraftLineList } from './ordering/draft-line-list';
import { orderTexts } from './ordering/order-texts';
import { OrderTotals } from './ordering/order-totals';
import { SubmitButton } from './ordering/submit-button';
import { useDatedAccount } from './ordering/use-dated-account';

const texts = defineTexts({
  en: { emptyMessage: 'What you add from the catalog appears here.' },
  it: { emptyMessage: 'Qui compare ciò che aggiungi dal catalogo.' },
});

/** One query reads both, so that the totals always match the lines. */
function useDraftWithLines() {
  const account = useDatedAccount();
  const customerRef = useActiveCustomerRef();
  const [paging, setPaging] = useState({ draftId: '', limit: 0 });
  const draft = useQuery(
    async (db) => {
      const summary = await readCurrentDraft(db, customerRef);
      if (!summary) return null;
      const limit = paging.draftId === summary.id ? paging.limit : LATEST_LINES_PAGE_SIZE;
      return { ...summary, lines: await reviewLatestLines(db, account, summary.id, limit) };
    },
    [account, customerRef, paging],
  );

  function loadNextPage() {
    if (!draft || draft.lines.length === draft.lineCount) return;
    setPaging({ draftId: draft.id, limit: draft.lines.length + LATEST_LINES_PAGE_SIZE });
  }

  return { draft, loadNextPage };
}

/** The active customer's draft beside the catalog, newest line first. */
export function DraftPane() {
  const navigation = useNavigation();
  const t = useTexts(texts);
  const tOrder = useTexts(orderTexts);
  const { user } = useProfile();
  const customer = useActiveCustomer();
  const { draft, loadNextPage } = useDraftWithLines();
  const openDraft = useOpenDraft();
  const title = tOrder(user.role === 'customer' ? 'cart' : 'draft');

  if (!draft?.lineCount) {
    return (
      <Screen title={title} subtitle={customer?.name} scroll={false}>
        {draft !== undefined && (
          <EmptyState icon="shopping-cart" title={tOrder('noItems')} message={t('emptyMessage')} />
        )}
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
      <DraftLineList key={draft.id} lines={draft.lines} onEndReached={loadNextPage} />
    </Screen>
  );
}
