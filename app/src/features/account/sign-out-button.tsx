import { useState } from 'react';
import { countUnsentWork, type UnsentWork } from '../../core/session/unsent-work';
import { useAccount } from '../../hooks/account';
import { useSignOut } from '../../hooks/sign-out';
import { useAction } from '../../hooks/use-action';
import { commonTexts, useTexts } from '../../i18n';
import { Banner, Button, Sheet, Text } from '../../ui';
import { accountTexts } from './texts';

export function SignOutButton() {
  const t = useTexts(accountTexts);
  const { store } = useAccount();
  const [unsentWork, setUnsentWork] = useState<UnsentWork | null>(null);
  const openSheet = useAction(async () => setUnsentWork(await store.read(countUnsentWork)));
  return (
    <>
      <Button icon="log-out" label={t('signOut')} onPress={openSheet.run} />
      {unsentWork && <SignOutSheet {...unsentWork} onClose={() => setUnsentWork(null)} />}
    </>
  );
}

function SignOutSheet({ uploadCount, draftCount, onClose }: UnsentWork & { onClose: () => void }) {
  const t = useTexts(accountTexts);
  const translateCommon = useTexts(commonTexts);
  const signOut = useAction(useSignOut());
  const warnings = [
    ...(uploadCount > 0 ? [t('unsentUploads', { count: uploadCount })] : []),
    ...(draftCount > 0 ? [t('unsentDrafts', { count: draftCount })] : []),
  ];
  const hasUnsentWork = warnings.length > 0;
  const buttons = (
    <>
      <Button
        variant={hasUnsentWork ? 'danger' : 'primary'}
        label={t(hasUnsentWork ? 'signOutAnyway' : 'signOut')}
        onPress={signOut.run}
      />
      <Button variant="plain" label={translateCommon('cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('signOutTitle')} onClose={onClose} footer={buttons}>
      {hasUnsentWork && <Banner tone="warn" title={warnings.join('\n')} message={t('unsentKept')} />}
      <Text>{t('signOutMessage')}</Text>
    </Sheet>
  );
}
