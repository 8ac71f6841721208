import { limits } from '@aco/domain/limits';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { sendDecision } from '../../core/orders/decide-order';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/use-action';
import { commonTexts, useTexts } from '../../i18n';
import { Button, Row, Sheet, TextField, useToast } from '../../ui';
import { detailTexts } from './detail-texts';

/** A manager's Approve and Reject for a held order. */
export function DecisionButtons({ orderId }: { orderId: string }) {
  const account = useAccount();
  const t = useTexts(detailTexts);
  const tCommon = useTexts(commonTexts);
  const showToast = useToast();
  const [isRejecting, setRejecting] = useState(false);
  const { control, handleSubmit, setError } = useForm({ defaultValues: { reason: '' } });

  const approve = useAction(async () => {
    const outcome = await sendDecision(account, { id: orderId, decision: 'approve' });
    if (outcome !== 'decided') showToast({ message: t(outcome), tone: 'bad' });
  });

  const reject = useAction(
    handleSubmit(async ({ reason }) => {
      const outcome = await sendDecision(account, { id: orderId, decision: 'reject', reason: reason.trim() });
      if (outcome === 'unreachable' || outcome === 'read-only') return setError('reason', { message: t(outcome) });
      setRejecting(false);
      if (outcome === 'already-decided') showToast({ message: t(outcome), tone: 'bad' });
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
          <Controller
            control={control}
            name="reason"
            rules={{ validate: (reason) => reason.trim() !== '' || tCommon('required') }}
            render={({ field, fieldState }) => (
              <TextField
                autoFocus
                multiline
                label={t('rejectReason')}
                hint={t('rejectHint')}
                error={fieldState.error?.message}
                maxLength={limits.noteLength}
                value={field.value}
                onChangeText={field.onChange}
              />
            )}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: 140 } });
