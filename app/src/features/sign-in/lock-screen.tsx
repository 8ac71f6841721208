import { useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '../../hooks/account';
import { usePlatform } from '../../hooks/platform';
import { isLockedAtom } from '../../hooks/session';
import { useAction } from '../../hooks/use-action';
import { useTexts } from '../../i18n';
import { Button } from '../../ui';
import { AuthPage } from './auth-page';
import { SignInForm } from './sign-in-form';
import { signInTexts } from './texts';

export function LockScreen() {
  const t = useTexts(signInTexts);
  const { email } = useAccount();
  const { biometrics } = usePlatform();
  const setLocked = useSetAtom(isLockedAtom);
  const [isPasswordShown, setPasswordShown] = useState(false);

  const unlock = useAction(async () => {
    if (await biometrics.unlock(t('unlockPrompt'))) setLocked(false);
  });
  const promptOnMount = useEffectEvent(unlock.run);
  useEffect(() => promptOnMount(), []);

  return (
    <AuthPage title={t('lockedTitle')} intro={email}>
      {isPasswordShown && <SignInForm />}
      <Button
        variant={isPasswordShown ? 'secondary' : 'primary'}
        icon="fingerprint-pattern"
        label={t('unlock')}
        loading={unlock.isRunning}
        onPress={unlock.run}
      />
      {!isPasswordShown && <Button variant="plain" label={t('usePassword')} onPress={() => setPasswordShown(true)} />}
    </AuthPage>
  );
}
