import { useEffect, useEffectEvent, useState } from 'react';
import { findDraft } from '../../core/drafts/read-draft';
import { findOrder } from '../../core/orders/find-order';
import { useAccount, useProfile } from '../../hooks/account';
import { useOpenDraft } from '../../hooks/use-current-draft';
import { useQuery } from '../../hooks/use-query';
import { useTexts } from '../../i18n';
import { EmptyState, LoadingState, Screen } from '../../ui';
import { detailTexts } from './detail-texts';
import { OrderEditor } from './order-editor';
import { SubmittedOrder } from './submitted-order';

interface OrderViewProps {
  /** Pass it as `key` too: the view's state belongs to one order. */
  orderId: string;
  /** Shows a draft made from this order in the same place. */
  onReplace: (draftId: string) => void;
  onDeleted: () => void;
}

/** The editor for a draft and the read-only view for a submitted order. Submit keeps the id, so one turns into the other. */
export function OrderView({ orderId, onReplace, onDeleted }: OrderViewProps) {
  const account = useAccount();
  const { user } = useProfile();
  const t = useTexts(detailTexts);
  const openCart = useOpenDraft();
  const [takeBackDraftId, setTakeBackDraftId] = useState<string | null>(null);
  const found = useQuery(
    async (db) => {
      const draft = await findDraft(db, orderId);
      return { draft, order: draft ? null : await findOrder(db, account, orderId) };
    },
    [account, orderId],
  );

  const openDraft = user.role === 'customer' ? openCart : onReplace;
  const isMissing = found?.draft === null && found.order === null;
  const handleTakenBack = useEffectEvent(openDraft);
  // The order disappears in the transaction that makes its draft visible.
  useEffect(() => {
    if (isMissing && takeBackDraftId) handleTakenBack(takeBackDraftId);
  }, [isMissing, takeBackDraftId]);

  if (found?.draft) return <OrderEditor draft={found.draft} onDeleted={onDeleted} />;
  if (found?.order)
    return <SubmittedOrder order={found.order} onDuplicated={openDraft} onTakeBack={setTakeBackDraftId} />;
  return (
    <Screen title={t('order')} scroll={false}>
      {isMissing ? (
        <EmptyState icon="clipboard-list" title={t('notFound')} message={t('notFoundHint')} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
