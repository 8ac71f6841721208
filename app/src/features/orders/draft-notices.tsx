import { dismissChanges } from '../../core/drafts/change-details';
import { applyCurrentPrices } from '../../core/drafts/reprice-draft';
import type { DraftReview } from '../../core/drafts/review-draft';
import { useAccount, useProfile } from '../../hooks/account';
import { useTexts } from '../../i18n';
import { Banner } from '../../ui';
import { CreditNotice } from '../../widgets/credit-notice';
import { ListBanner } from '../../widgets/ordering/list-banner';
import { orderTexts } from '../../widgets/ordering/order-texts';
import { useDraftCommand } from '../../widgets/ordering/use-draft-command';
import { useSummaryTexts } from '../../widgets/ordering/use-summary-texts';
import { editorTexts } from './editor-texts';
import { OtherCartNotice } from './other-cart-notice';

export function DraftNotices({ review: { draft, customer, credit, outdated } }: { review: DraftReview }) {
  const account = useAccount();
  const { user } = useProfile();
  const t = useTexts(editorTexts);
  const tOrder = useTexts(orderTexts);
  const { describeChanges } = useSummaryTexts();
  const runCommand = useDraftCommand();
  return (
    <>
      {credit && <CreditNotice credit={credit} />}
      {!customer && <Banner fullWidth tone="bad" message={t('customerGone')} />}
      {user.role === 'customer' && <OtherCartNotice currentDraftId={draft.id} />}
      {outdated.length > 0 && (
        <ListBanner
          fullWidth
          tone="warn"
          title={tOrder('pricesChanged')}
          messages={describeChanges(outdated)}
          action={{
            label: tOrder('useCurrentPrices'),
            onPress: () => runCommand(applyCurrentPrices(account, draft.id)),
          }}
        />
      )}
      {draft.changes.length > 0 && outdated.length === 0 && (
        <ListBanner
          fullWidth
          tone="accent"
          title={t('repriced')}
          messages={describeChanges(draft.changes)}
          action={{ label: t('dismiss'), onPress: () => runCommand(dismissChanges(account, draft.id)) }}
        />
      )}
    </>
  );
}
