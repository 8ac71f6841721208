import { useState } from 'react';
import { saveExceptionReason } from '../../core/drafts/change-details';
import { applyCurrentPrices } from '../../core/drafts/reprice-draft';
import { needsException, reviewDraft, type DraftReview } from '../../core/drafts/review-draft';
import { submitDraft } from '../../core/orders/submit-draft';
import { useAccount, useReadOnly } from '../../hooks/account';
import { usePlatform } from '../../hooks/platform';
import { useAction } from '../../hooks/use-action';
import { defineTexts, useTexts } from '../../i18n';
import { Banner, Button, Sheet, Text, useToast } from '../../ui';
import { ExceptionField } from './exception-field';
import { ListBanner } from './list-banner';
import { orderTexts } from './order-texts';
import { useDraftCommand, useSheetCommand } from './use-draft-command';
import { useProblemText } from './use-problem-text';
import { useSummaryTexts } from './use-summary-texts';

const texts = defineTexts({
  en: {
    submit: 'Submit order',
    title: 'This order will wait for approval',
    explanation: 'It is sent as you see it, and goes ahead once a manager or the office approves it.',
    submitForApproval: 'Submit for approval',
  },
  it: {
    submit: 'Invia ordine',
    title: 'Questo ordine dovrà essere approvato',
    explanation: 'Viene inviato così com’è e procede quando un responsabile o l’ufficio lo approva.',
    submitForApproval: 'Invia per approvazione',
  },
});

interface ApprovalSheetProps {
  review: DraftReview;
  onSubmitted: () => void;
  onClose: () => void;
}

function ApprovalSheet({ review: { draft, holds, outdated }, onSubmitted, onClose }: ApprovalSheetProps) {
  const account = useAccount();
  const t = useTexts(texts);
  const tOrder = useTexts(orderTexts);
  const { describeHolds } = useSummaryTexts();
  const [exceptionReason, setExceptionReason] = useState(draft.exceptionReason);
  const submit = useSheetCommand(() => submitDraft(account, draft.id), onSubmitted);
  const reprice = useSheetCommand(() => applyCurrentPrices(account, draft.id), onClose);
  const runCommand = useDraftCommand();
  const errorText = submit.errorText ?? reprice.errorText;

  function handleReasonChange(text: string) {
    setExceptionReason(text);
    submit.clearProblem();
    runCommand(saveExceptionReason(account, draft.id, text));
  }

  const buttons = (
    <>
      {outdated.length > 0 && <Button label={tOrder('useCurrentPrices')} onPress={reprice.run} />}
      <Button variant="primary" label={t('submitForApproval')} loading={submit.isRunning} onPress={submit.run} />
    </>
  );
  return (
    <Sheet title={t('title')} onClose={onClose} footer={buttons}>
      <ListBanner tone="warn" messages={describeHolds(holds)} />
      {needsException(holds) ? (
        <ExceptionField value={exceptionReason} onChangeText={handleReasonChange} />
      ) : (
        <Text color="muted">{t('explanation')}</Text>
      )}
      {!!errorText && <Banner tone="bad" message={errorText} />}
    </Sheet>
  );
}

/** Submits at once, unless the server would hold the order: then it first says why. */
export function SubmitButton({ draftId, onSubmitted }: { draftId: string; onSubmitted?: (orderId: string) => void }) {
  const account = useAccount();
  const platform = usePlatform();
  const t = useTexts(texts);
  const getProblemText = useProblemText();
  const showToast = useToast();
  const isReadOnly = useReadOnly();
  const [heldReview, setHeldReview] = useState<DraftReview | null>(null);

  function handleSubmitted() {
    setHeldReview(null);
    platform.signal('success');
    onSubmitted?.(draftId);
  }

  const submit = useAction(async () => {
    const review = await account.store.read((db) => reviewDraft(db, account, draftId));
    if (review && review.holds.length > 0) return setHeldReview(review);
    const result = await submitDraft(account, draftId);
    if (result.ok) handleSubmitted();
    else showToast({ message: getProblemText(result.problem), tone: 'bad' });
  });

  return (
    <>
      <Button
        variant="primary"
        label={t('submit')}
        disabled={isReadOnly}
        loading={submit.isRunning}
        onPress={submit.run}
      />
      {heldReview && (
        <ApprovalSheet review={heldReview} onSubmitted={handleSubmitted} onClose={() => setHeldReview(null)} />
      )}
    </>
  );
}
