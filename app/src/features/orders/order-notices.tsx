import type { OrderDetail } from '../../core/orders/find-order';
import { dismissRefusals } from '../../core/orders/take-back-order';
import { useAccount, useProfile } from '../../hooks/account';
import { useTexts } from '../../i18n';
import { Banner } from '../../ui';
import { ListBanner } from '../../widgets/ordering/list-banner';
import { orderTexts } from '../../widgets/ordering/order-texts';
import { useDraftCommand } from '../../widgets/ordering/use-draft-command';
import { useSummaryTexts } from '../../widgets/ordering/use-summary-texts';
import { useDescribeRefusal } from '../../widgets/use-describe-refusal';
import { detailTexts } from './detail-texts';

/** What the order's status means, and what the user can do about it. */
function StatusNotice({ order }: { order: OrderDetail }) {
  const account = useAccount();
  const { user } = useProfile();
  const t = useTexts(detailTexts);
  const describeRefusal = useDescribeRefusal();
  const { describeHolds } = useSummaryTexts();
  const holdTexts = describeHolds(order.holds, { showLimit: user.role === 'manager' });

  if (order.status === 'queued' && order.upload?.needsAttention) {
    const retry = { label: t('syncNow'), onPress: () => void account.sync() };
    return <Banner tone="bad" title={t('failingTitle')} message={t('failingMessage')} action={retry} />;
  }
  if (order.status === 'queued') {
    return <Banner tone="warn" icon="cloud-upload" title={t('queuedTitle')} message={t('queuedMessage')} />;
  }
  if (order.status === 'rejected' && !order.isReceived && order.upload?.refusal) {
    return (
      <ListBanner tone="bad" title={t('refusedTitle')} messages={[describeRefusal(order.error), t('refusedMessage')]} />
    );
  }
  if (order.status === 'rejected') {
    return (
      <ListBanner tone="bad" title={t('rejectedTitle')} messages={[order.error || t('noReason'), t('rejectedHint')]} />
    );
  }
  if (order.isCustomerRejected) {
    return <Banner tone="bad" title={t('customerRejectedTitle')} message={t('customerRejectedMessage')} />;
  }
  if (order.held && holdTexts.length > 0)
    return <ListBanner tone="warn" icon="clock" title={t('heldTitle')} messages={holdTexts} />;
  if (order.held) return <Banner tone="warn" icon="clock" message={t('heldMessage')} />;
  if (holdTexts.length > 0) return <ListBanner tone="good" title={t('approvedTitle')} messages={holdTexts} />;
  if (order.status === 'sent') return <Banner message={t(order.customerCode ? 'sentMessage' : 'awaitsCustomer')} />;
  return null;
}

export function OrderNotices({ order }: { order: OrderDetail }) {
  const { takeBack, upload } = order;
  const account = useAccount();
  const t = useTexts(detailTexts);
  const tOrder = useTexts(orderTexts);
  const describeRefusal = useDescribeRefusal();
  const runCommand = useDraftCommand();
  const dismiss = { label: t('dismiss'), onPress: () => runCommand(dismissRefusals(account, order.id)) };
  return (
    <>
      {takeBack?.refusal && (
        <Banner tone="bad" title={t('takeBackRefusedTitle')} message={t('takeBackRefusedMessage')} action={dismiss} />
      )}
      {takeBack && !takeBack.refusal && (
        <Banner
          tone={takeBack.needsAttention ? 'bad' : 'warn'}
          icon="undo-2"
          title={t('takeBackPendingTitle')}
          message={t('takeBackPendingMessage')}
        />
      )}
      {order.isReceived && upload?.refusal && (
        <Banner tone="bad" message={describeRefusal(upload.refusal.error)} action={dismiss} />
      )}
      <StatusNotice order={order} />
      {!!order.exceptionReason && <Banner title={tOrder('exceptionReason')} message={order.exceptionReason} />}
    </>
  );
}
