import { useState } from 'react';
import { useSetPresenting } from '../../../hooks/presentation-mode';
import { useAction } from '../../../hooks/use-action';
import { useTexts } from '../../../i18n';
import { ConfirmSheet, IconButton } from '../../../ui';
import { presentationTexts } from './texts';

export function StartPresentationButton({ customerName }: { customerName: string }) {
  const t = useTexts(presentationTexts);
  const setPresenting = useAction(useSetPresenting());
  const [isSheetOpen, setSheetOpen] = useState(false);

  function handleConfirm() {
    setSheetOpen(false);
    setPresenting.run(true);
  }

  return (
    <>
      <IconButton icon="presentation" label={t('title')} onPress={() => setSheetOpen(true)} />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('title')}
          message={t('startMessage', { name: customerName })}
          confirmLabel={t('start')}
          onConfirm={handleConfirm}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
