import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { duplicateOrder } from '../../core/orders/duplicate-order';
import type { OrderDetail } from '../../core/orders/find-order';
import { canTakeBack, takeBackOrder } from '../../core/orders/take-back-order';
import { useAccount, useReadOnly } from '../../hooks/account';
import { useTexts } from '../../i18n';
import { Banner, Button, ConfirmSheet, Row } from '../../ui';
import { OrderCopyButton } from '../../widgets/exports/order-copy-button';
import { useSheetCommand } from '../../widgets/ordering/use-draft-command';
import { detailTexts } from './detail-texts';

export interface OrderActionsProps {
  order: OrderDetail;
  onDuplicated: (draftId: string) => void;
  /** The draft may still be waiting for the server's consent. */
  onTakeBack: (draftId: string) => void;
}

export function OrderActions({ order, onDuplicated, onTakeBack }: OrderActionsProps) {
  const account = useAccount();
  const t = useTexts(detailTexts);
  const isReadOnly = useReadOnly();
  const [isConfirming, setConfirming] = useState(false);
  const duplicate = useSheetCommand(
    () => duplicateOrder(account, order.id),
    ({ draftId }) => onDuplicated(draftId),
  );
  const takeBack = useSheetCommand(
    () => takeBackOrder(account, order.id),
    ({ draftId }) => onTakeBack(draftId),
  );
  const errorText = duplicate.errorText ?? takeBack.errorText;

  function confirmTakeBack() {
    setConfirming(false);
    takeBack.run();
  }

  return (
    <>
      <Row gap="sm" wrap>
        <OrderCopyButton order={order} style={styles.button} />
        <Button
          style={styles.button}
          icon="copy"
          label={t('duplicate')}
          disabled={isReadOnly}
          onPress={duplicate.run}
        />
        {canTakeBack(order, account.userId) && (
          <Button
            style={styles.button}
            icon="undo-2"
            label={t('takeBack')}
            disabled={isReadOnly}
            onPress={() => setConfirming(true)}
          />
        )}
      </Row>
      {!!errorText && <Banner tone="bad" message={errorText} />}
      {isConfirming && (
        <ConfirmSheet
          title={t('takeBackTitle')}
          message={t('takeBackMessage')}
          confirmLabel={t('takeBack')}
          onConfirm={confirmTakeBack}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
