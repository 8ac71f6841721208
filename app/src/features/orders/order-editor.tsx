import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeDraftCurrent } from '../../core/drafts/change-details';
import type { LineCheckCache } from '../../core/drafts/check-draft-lines';
import { reviewContent, type DraftReview } from '../../core/drafts/review-draft';
import type { ReviewedLine } from '../../core/drafts/review-lines';
import type { Draft } from '../../core/drafts/tables';
import type { OrderCopy } from '../../core/exports/order-copy-pdf';
import { getCustomerRef } from '../../core/orders/match-customer';
import { useProfile } from '../../hooks/account';
import { useChooseCustomer } from '../../hooks/active-customer';
import { useHasPurchases } from '../../hooks/use-has-purchases';
import { useQuery } from '../../hooks/use-query';
import { useFormats, useTexts } from '../../i18n';
import { Column, ContentColumn, Divider, EmptyState, Figure, LoadingState, Row, Screen, space, Text } from '../../ui';
import { OrderCopyButton } from '../../widgets/exports/order-copy-button';
import { DraftLineList } from '../../widgets/ordering/draft-line-list';
import { orderTexts } from '../../widgets/ordering/order-texts';
import { OrderTotals } from '../../widgets/ordering/order-totals';
import { SubmitButton } from '../../widgets/ordering/submit-button';
import { useDatedAccount } from '../../widgets/ordering/use-dated-account';
import { useDraftCommand } from '../../widgets/ordering/use-draft-command';
import { useStaffView } from '../../widgets/ordering/use-staff-view';
import { DraftHeaderForm } from './draft-header-form';
import { DraftMenu } from './draft-menu';
import { DraftNotices } from './draft-notices';
import { DraftShortcuts } from './draft-shortcuts';
import { DraftSignature } from './draft-signature';
import { editorTexts } from './editor-texts';

interface OrderEditorProps {
  draft: Draft;
  onDeleted?: () => void;
  onSubmitted?: (orderId: string) => void;
}

function DraftCopyButton({ review: { draft, lines, shipTos } }: { review: DraftReview }) {
  const { user } = useProfile();
  const order: OrderCopy = {
    ...draft,
    status: 'draft',
    number: '',
    createdByName: user.name,
    shipTo: shipTos.find(({ code }) => code === draft.shipToCode) ?? null,
    lines: lines.map(({ line }) => line),
  };
  return <OrderCopyButton order={order} />;
}

export function OrderEditor({ draft, onDeleted, onSubmitted }: OrderEditorProps) {
  const { id, customerCode, newCustomerId, shipToCode } = draft;
  const account = useDatedAccount();
  const t = useTexts(editorTexts);
  const tOrder = useTexts(orderTexts);
  const formats = useFormats();
  const runCommand = useDraftCommand();
  const chooseCustomer = useChooseCustomer();
  const isStaffView = useStaffView();
  const hasUsualItems = useHasPurchases(getCustomerRef(draft));
  const detailsRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<ReviewedLine>>(null);
  const [checkCache] = useState<LineCheckCache>(() => new Map());
  const review = useQuery(
    (db) => reviewContent(db, account, { id, customerCode, newCustomerId, shipToCode }, checkCache),
    [account, id, customerCode, newCustomerId, shipToCode, checkCache],
  );

  const title = isStaffView ? (review?.customer?.name ?? draft.customerName) : tOrder('cart');
  if (!review) {
    return (
      <Screen title={title} scroll={false}>
        <LoadingState />
      </Screen>
    );
  }

  const { customer, lines, totals } = review;
  const customerRef = customer?.ref ?? getCustomerRef(draft);
  const lineCount = tOrder('lines', { count: lines.length });

  function activateDraft() {
    chooseCustomer(customerRef);
    runCommand(makeDraftCurrent(account, id));
  }

  function showDetails() {
    detailsRef.current?.focus();
    listRef.current?.scrollToEnd({ animated: false });
  }

  const listHeader = (
    <>
      <DraftNotices review={{ ...review, draft }} />
      {customer && (
        <DraftShortcuts
          hasUsualItems={hasUsualItems}
          beforeNavigate={activateDraft}
          onShowDetails={lines.length > 0 ? showDetails : undefined}
        />
      )}
      <Divider />
      {lines.length === 0 && (
        <EmptyState
          icon="shopping-cart"
          title={isStaffView ? tOrder('noItems') : t('emptyCart')}
          message={t('emptyMessage')}
        />
      )}
    </>
  );
  const listFooter = (
    <View ref={detailsRef} tabIndex={-1} style={styles.details}>
      <OrderTotals totals={totals} />
      <Divider />
      <DraftHeaderForm draft={draft} shipTos={review.shipTos} />
      {isStaffView && <DraftSignature draft={draft} />}
      {isStaffView && <DraftCopyButton review={{ ...review, draft }} />}
    </View>
  );
  const footer = (
    <Row gap="lg" wrap>
      <Column accessible>
        <Text variant="caption" color="muted">
          {t('totalWithVat')}
        </Text>
        <Figure variant="heading" align="left">
          {formats.money(totals.gross)}
        </Figure>
      </Column>
      <Column style={styles.submit}>
        <SubmitButton draftId={id} onSubmitted={onSubmitted} />
      </Column>
    </Row>
  );

  return (
    <Screen
      title={title}
      subtitle={isStaffView ? `${tOrder('draft')} · ${lineCount}` : lineCount}
      actions={<DraftMenu draftId={id} customerRef={customerRef} onDeleted={onDeleted} />}
      scroll={false}
      footer={lines.length > 0 && footer}
    >
      <ContentColumn>
        <DraftLineList
          ref={listRef}
          lines={lines}
          header={listHeader}
          footer={lines.length > 0 ? listFooter : undefined}
        />
      </ContentColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.lg, padding: space.lg, outlineOffset: -2 },
  submit: { flexGrow: 1 },
});
