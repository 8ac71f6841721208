import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { usePlatform } from '../../hooks/platform';
import { isSigningOutAtom } from '../../hooks/sign-out';
import { commonTexts, useTexts } from '../../i18n';
import { Button, LoadingState } from '../../ui';
import { AuthPage } from './auth-page';
import { SignInForm } from './sign-in-form';
import { signInTexts } from './texts';

export function SignInScreen() {
  const t = useTexts(signInTexts);
  const navigation = useNavigation();
  const { serverUrl } = usePlatform();
  const isSigningOut = useAtomValue(isSigningOutAtom);
  if (isSigningOut) return <LoadingState />;
  return (
    <AuthPage title={t('signIn')} intro={t('signInIntro')}>
      <SignInForm />
      {serverUrl === null && <Button label={t('haveLink')} onPress={() => navigation.navigate('Invitation')} />}
    </AuthPage>
  );
}

/** Signs the same user in again after the session has ended, keeping the downloaded data. */
export function RenewSessionScreen() {
  const t = useTexts(signInTexts);
  const tCommon = useTexts(commonTexts);
  const navigation = useNavigation();
  return (
    <AuthPage title={t('renewTitle')} intro={t('renewIntro')}>
      <SignInForm onSignedIn={() => navigation.goBack()} />
      <Button variant="plain" label={tCommon('cancel')} onPress={() => navigation.goBack()} />
    </AuthPage>
  );
}
