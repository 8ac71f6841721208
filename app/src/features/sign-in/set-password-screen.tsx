import { setPassword } from '@aco/domain/protocol/passwords';
import { zodResolver } from '@hookform/resolvers/zod';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { jsonRequest, send } from '../../core/session/http';
import { parsePasswordLink, type PasswordLink } from '../../core/session/server-address';
import { accountAtom } from '../../hooks/account';
import { usePlatform } from '../../hooks/platform';
import { useSignIn } from '../../hooks/session';
import { useAction } from '../../hooks/use-action';
import { useGoBack } from '../../hooks/use-go-back';
import { useRouteParams } from '../../hooks/use-route-params';
import { commonTexts, troubleTexts, useTexts } from '../../i18n';
import { Banner, Button, useToast } from '../../ui';
import { FormTextField } from '../../widgets/form-fields';
import { NewPasswordField, newPasswordTexts, useNewPasswordSchema } from '../../widgets/new-password-field';
import { AuthPage } from './auth-page';
import { signInTexts } from './texts';

export function InvitationScreen() {
  const t = useTexts(signInTexts);
  return (
    <AuthPage title={t('invitationTitle')} intro={t('invitationIntro')}>
      <SetPasswordForm />
    </AuthPage>
  );
}

export function ResetPasswordScreen() {
  const t = useTexts(signInTexts);
  const tPassword = useTexts(newPasswordTexts);
  return (
    <AuthPage title={t('newPasswordTitle')} intro={tPassword('otherDevices')}>
      <SetPasswordForm />
    </AuthPage>
  );
}

/** A browser opens the link itself. On a phone it is pasted, which also supplies the server address. */
function SetPasswordForm() {
  const t = useTexts(signInTexts);
  const tCommon = useTexts(commonTexts);
  const tTrouble = useTexts(troubleTexts);
  const platform = usePlatform();
  const goBack = useGoBack();
  const signIn = useSignIn();
  const showToast = useToast();
  const openAccount = useAtomValue(accountAtom);
  const token = useRouteParams<'Invitation'>()?.token;
  const openedLink = platform.serverUrl && token ? `${platform.serverUrl}?token=${encodeURIComponent(token)}` : '';
  const [errorMessage, setErrorMessage] = useState('');

  async function savePassword({ link, password }: { link: PasswordLink; password: string }) {
    const { serverUrl } = link;
    const response = await send(
      platform.device.network,
      serverUrl,
      jsonRequest(setPassword, { token: link.token, password }),
    );
    if (!response.ok) return setErrorMessage(response.why === 'refused' ? t('linkExpired') : tTrouble(response.why));

    const signInFailure = await signIn({ serverUrl, email: response.value.email, password });
    if (signInFailure) showToast({ message: t('passwordSaved') });
    goBack();
  }

  const schema = z.object({
    link: z
      .string()
      .transform(parsePasswordLink)
      .pipe(z.custom<PasswordLink>(Boolean, t('linkInvalid'))),
    password: useNewPasswordSchema(),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { link: openedLink, password: '' },
  });
  const submit = useAction(handleSubmit(savePassword));

  return (
    <>
      {openAccount && <Banner message={t('alreadySignedIn', { email: openAccount.email })} />}
      {!openedLink && (
        <FormTextField
          control={control}
          name="link"
          label={t('link')}
          hint={t('linkHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <NewPasswordField control={control} name="password" onSubmitEditing={() => submit.run()} />
      {!!errorMessage && <Banner tone="bad" message={errorMessage} />}
      <Button variant="primary" label={t('savePassword')} loading={submit.isRunning} onPress={submit.run} />
      <Button variant="plain" label={openAccount ? tCommon('cancel') : t('backToSignIn')} onPress={goBack} />
    </>
  );
}
