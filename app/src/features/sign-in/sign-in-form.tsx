import { zodResolver } from '@hookform/resolvers/zod';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Credentials, SignInFailure } from '../../core/session/sign-in';
import { accountAtom } from '../../hooks/account';
import { useSignIn } from '../../hooks/session';
import { useAction } from '../../hooks/use-action';
import { troubleTexts, useTexts } from '../../i18n';
import { Banner, Button } from '../../ui';
import { FormPasswordField } from '../../widgets/form-fields';
import { AccountFields, createAccountSchema, useLastAccountValues } from './account-fields';
import { RequestResetSheet } from './request-reset-sheet';
import { signInTexts } from './texts';

/** While an account is open, it asks only for that account's password. */
export function SignInForm({ onSignedIn }: { onSignedIn?: () => void }) {
  const t = useTexts(signInTexts);
  const tTrouble = useTexts(troubleTexts);
  const signIn = useSignIn();
  const openAccount = useAtomValue(accountAtom);
  const lastValues = useLastAccountValues();
  const { serverUrl, email } = openAccount ?? lastValues;
  const [errorMessage, setErrorMessage] = useState('');
  const [isResetOpen, setResetOpen] = useState(false);

  function describeFailure(failure: SignInFailure, credentials: Credentials): string {
    if (failure === 'wrong-credentials') return t('wrongCredentials');
    if (failure === 'office-only') return t('officeOnly', { url: `${credentials.serverUrl}/office` });
    return tTrouble(failure);
  }

  const form = useForm({
    resolver: zodResolver(createAccountSchema(t).extend({ password: z.string().min(1, t('passwordMissing')) })),
    defaultValues: { serverUrl, email, password: '' },
  });
  const submit = useAction(
    form.handleSubmit(async (credentials) => {
      setErrorMessage('');
      const signInFailure = await signIn(credentials);
      if (signInFailure) setErrorMessage(describeFailure(signInFailure, credentials));
      else onSignedIn?.();
    }),
  );

  return (
    <FormProvider {...form}>
      <AccountFields editable={!openAccount} onSubmitEmail={() => form.setFocus('password')} />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('password')}
        autoFocus={openAccount !== null}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit.run()}
      />
      {!!errorMessage && <Banner tone="bad" message={errorMessage} />}
      <Button variant="primary" label={t('signIn')} loading={submit.isRunning} onPress={submit.run} />
      <Button variant="plain" label={t('forgotPassword')} onPress={() => setResetOpen(true)} />
      {isResetOpen && <RequestResetSheet defaultValues={form.getValues()} onClose={() => setResetOpen(false)} />}
    </FormProvider>
  );
}
