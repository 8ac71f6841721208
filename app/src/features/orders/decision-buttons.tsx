import { limits } from '@aco/domain/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { sendDecision } from '../../core/orders/decide-order';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/use-action';
import { commonTexts, useTexts } from '../../i18n';
import { Button, Row, Sheet, useToast } from '../../ui';
import { FormTextField } from '../../widgets/form-fields';
import { detailTexts } from './detail-texts';

/** A manager's Approve and Reject for a held order. */
export function DecisionButtons({ orderId }: { orderId: string }) {
  const account = useAccount();
  const t = useTexts(detailTexts);
  const tCommon = useTexts(commonTexts);
  const showToast = useToast();
  const [isRejecting, setRejecting] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(z.object({ reason: z.string().trim().min(1, tCommon('required')) })),
  });

  const approve = useAction(async () => {
    const outcome = await sendDecision(account, { id: orderId, decision: 'approve' });
    if (outcome !== 'decided') showToast({ message: t(outcome), tone: 'bad' });
  });

  const reject = useAction(
    handleSubmit(async ({ reason }) => {
      const outcome = await sendDecision(account, { id: orderId, decision: 'reject', reason });
      if (outcome === 'unreachable' || outcome === 'read-only') return setError('reason', { message: t(outcome) });
      setRejecting(false);
      if (outcome !== 'decided') showToast({ message: t(outcome), tone: 'bad' });
    }),
  );

  return (
    <Row gap="sm" wrap>
      <Button variant="danger" label={t('reject')} style={styles.button} onPress={() => setRejecting(true)} />
      <Button
        variant="primary"
        label={t('approve')}
        style={styles.button}
        loading={approve.isRunning}
        onPress={approve.run}
      />
      {isRejecting && (
        <Sheet
          title={t('rejectTitle')}
          onClose={() => setRejecting(false)}
          footer={<Button variant="danger" label={t('rejectTitle')} loading={reject.isRunning} onPress={reject.run} />}
        >
          <FormTextField
            autoFocus
            multiline
            control={control}
            name="reason"
            label={t('rejectReason')}
            hint={t('rejectHint')}
            maxLength={limits.noteLength}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: 140 } });
