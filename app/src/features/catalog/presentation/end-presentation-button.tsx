import { useState } from 'react';
import { useAccount } from '../../../hooks/account';
import { usePlatform } from '../../../hooks/platform';
import { useSetPresenting } from '../../../hooks/presentation-mode';
import { useAction } from '../../../hooks/use-action';
import { useTexts } from '../../../i18n';
import { Button, IconButton, Sheet, TextField } from '../../../ui';
import { presentationTexts } from './texts';

/** Asks for the account's email, because the password cannot be verified offline. */
function EmailSheet({ onMatch, onClose }: { onMatch: () => void; onClose: () => void }) {
  const t = useTexts(presentationTexts);
  const account = useAccount();
  const [email, setEmail] = useState('');
  const [rejectedEmail, setRejectedEmail] = useState<string>();

  function handleSubmit() {
    if (email.trim().toLowerCase() !== account.email.toLowerCase()) return setRejectedEmail(email);
    onClose();
    onMatch();
  }

  return (
    <Sheet
      title={t('end')}
      footer={<Button variant="primary" label={t('end')} onPress={handleSubmit} />}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('email')}
        hint={t('emailHint')}
        error={email === rejectedEmail ? t('wrongEmail') : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={email}
        onChangeText={setEmail}
        submitBehavior="submit"
        onSubmitEditing={handleSubmit}
      />
    </Sheet>
  );
}

/** Requires the device's unlock, or the account's email on a device that has no lock. */
export function EndPresentationButton() {
  const t = useTexts(presentationTexts);
  const { biometrics } = usePlatform();
  const setPresenting = useAction(useSetPresenting());
  const [isSheetOpen, setSheetOpen] = useState(false);
  const requestEnd = useAction(async () => {
    if (!(await biometrics.isAvailable())) setSheetOpen(true);
    else if (await biometrics.unlock(t('end'))) setPresenting.run(false);
  });

  return (
    <>
      <IconButton icon="lock" label={t('end')} onPress={requestEnd.run} />
      {isSheetOpen && <EmailSheet onMatch={() => setPresenting.run(false)} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
