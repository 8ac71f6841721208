import { changePassword } from '@aco/domain/protocol/passwords';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getTrouble } from '../../core/session/http';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/use-action';
import { useGoBack } from '../../hooks/use-go-back';
import { troubleTexts, useTexts } from '../../i18n';
import { Banner, Button, Column, Screen, Text, useToast } from '../../ui';
import { FormPasswordField } from '../../widgets/form-fields';
import { NewPasswordField, newPasswordTexts, useNewPasswordSchema } from '../../widgets/new-password-field';
import { accountTexts } from './texts';

export function ChangePasswordScreen() {
  const t = useTexts(accountTexts);
  const tPassword = useTexts(newPasswordTexts);
  const tTrouble = useTexts(troubleTexts);
  const { api } = useAccount();
  const goBack = useGoBack();
  const showToast = useToast();

  const schema = z.object({
    currentPassword: z.string().min(1, t('currentPasswordMissing')),
    newPassword: useNewPasswordSchema(),
  });
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function savePassword(values: z.infer<typeof schema>) {
    const answer = await api.call(changePassword, values);
    if (answer.ok) {
      showToast({ message: t('passwordChanged') });
      goBack();
    } else if (answer.why === 'refused' && answer.refusal.error === 'wrong-password') {
      setError('currentPassword', { message: t('currentPasswordWrong') }, { shouldFocus: true });
    } else {
      setError('root', { message: tTrouble(getTrouble(answer.why)) });
    }
  }
  const submit = useAction(handleSubmit(savePassword));
  const errorMessage = formState.errors.root?.message;

  return (
    <Screen title={t('changePassword')} maxContentWidth={480}>
      <Column gap="lg">
        <Text color="muted">{tPassword('otherDevices')}</Text>
        <FormPasswordField
          control={control}
          name="currentPassword"
          label={t('currentPassword')}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <NewPasswordField control={control} name="newPassword" onSubmitEditing={() => submit.run()} />
        {!!errorMessage && <Banner tone="bad" message={errorMessage} />}
        <Button variant="primary" label={t('changePassword')} loading={submit.isRunning} onPress={submit.run} />
      </Column>
    </Screen>
  );
}
