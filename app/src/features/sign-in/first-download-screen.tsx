import { ActivityIndicator } from 'react-native';
import { useAccount, useStatus } from '../../hooks/account';
import { useSignOut } from '../../hooks/sign-out';
import { useAction } from '../../hooks/use-action';
import { commonTexts, troubleTexts, useTexts } from '../../i18n';
import { Banner, Button, Column, Figure, ProgressBar, Row, Text, useColors } from '../../ui';
import { AuthPage } from './auth-page';
import { SignInForm } from './sign-in-form';
import { signInTexts } from './texts';

export function FirstDownloadScreen() {
  const t = useTexts(signInTexts);
  const tCommon = useTexts(commonTexts);
  const tTrouble = useTexts(troubleTexts);
  const colors = useColors();
  const progress = useStatus((status) => status.progress);
  const trouble = useStatus((status) => status.trouble);
  const isSyncing = useStatus((status) => status.syncing);
  const retry = useAction(useAccount().sync);
  const signOut = useAction(useSignOut());

  // `trouble` describes the previous attempt until the running one ends.
  const isPaused = trouble === 'signed-out' || (trouble !== null && !isSyncing);
  const runningText = t(progress < 1 ? 'downloadRunning' : 'downloadFinishing');
  return (
    <AuthPage title={t('downloadTitle')} intro={t('downloadIntro')}>
      <Column gap="sm">
        <ProgressBar label={t('downloadTitle')} value={progress} color={isPaused ? 'edge' : 'accent'} />
        <Row gap="md">
          <Column fill>
            <Text variant="small" color="muted">
              {isPaused ? t('downloadPaused') : runningText}
            </Text>
          </Column>
          {progress < 1 || isPaused ? (
            <Figure variant="small" strong>{`${Math.floor(progress * 100)}%`}</Figure>
          ) : (
            <ActivityIndicator aria-hidden color={colors.accent} />
          )}
        </Row>
      </Column>
      {isPaused && (
        <>
          <Banner tone="warn" message={trouble === 'storage-failed' ? t('storageFailed') : tTrouble(trouble)} />
          {trouble === 'signed-out' ? (
            <SignInForm />
          ) : (
            <Button variant="primary" label={tCommon('retry')} onPress={retry.run} />
          )}
        </>
      )}
      <Button variant="plain" label={t('signOut')} onPress={signOut.run} />
    </AuthPage>
  );
}
