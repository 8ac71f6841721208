import { requestPasswordReset } from '@aco/domain/protocol/passwords';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { getTrouble, jsonRequest, send } from '../../core/session/http';
import { usePlatform } from '../../hooks/platform';
import { useAction } from '../../hooks/use-action';
import { troubleTexts, useTexts } from '../../i18n';
import { Banner, Button, Sheet, Text, type BannerProps } from '../../ui';
import { AccountFields, createAccountSchema, type AccountValues } from './account-fields';
import { signInTexts } from './texts';

export function RequestResetSheet({ defaultValues, onClose }: { defaultValues: AccountValues; onClose: () => void }) {
  const t = useTexts(signInTexts);
  const tTrouble = useTexts(troubleTexts);
  const { device } = usePlatform();
  const [outcome, setOutcome] = useState<BannerProps | null>(null);

  async function requestLink({ serverUrl, email }: AccountValues): Promise<BannerProps> {
    const response = await send(device.network, serverUrl, jsonRequest(requestPasswordReset, { email }));
    if (!response.ok) return { tone: 'bad', message: tTrouble(getTrouble(response.why)) };
    if (!response.value.mailEnabled) return { tone: 'warn', message: t('mailDisabled') };
    return { tone: 'good', message: t('linkSent', { email }) };
  }

  const form = useForm({ resolver: zodResolver(createAccountSchema(t)), defaultValues });
  const submit = useAction(form.handleSubmit(async (values) => setOutcome(await requestLink(values))));

  if (outcome && outcome.tone !== 'bad') {
    return (
      <Sheet title={t('resetTitle')} onClose={onClose} footer={<Button label={t('backToSignIn')} onPress={onClose} />}>
        <Banner {...outcome} />
      </Sheet>
    );
  }
  const sendButton = <Button variant="primary" label={t('sendLink')} loading={submit.isRunning} onPress={submit.run} />;
  return (
    <Sheet title={t('resetTitle')} onClose={onClose} footer={sendButton}>
      <Text color="muted">{t('resetIntro')}</Text>
      <FormProvider {...form}>
        <AccountFields onSubmitEmail={() => submit.run()} />
      </FormProvider>
      {outcome && <Banner {...outcome} />}
    </Sheet>
  );
}
