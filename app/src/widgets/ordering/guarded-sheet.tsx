import { useState, type ComponentProps } from 'react';
import { defineTexts, useTexts } from '../../i18n';
import { ConfirmSheet, Sheet } from '../../ui';

const texts = defineTexts({
  en: { title: 'Discard what you typed?', message: 'It has not been applied to the order.', discard: 'Discard' },
  it: { title: 'Scartare ciò che hai scritto?', message: 'Non è stato applicato all’ordine.', discard: 'Scarta' },
});

type GuardedSheetProps = ComponentProps<typeof Sheet> & { hasUnsavedText: boolean };

/** A sheet that asks before it closes while `hasUnsavedText` is true. */
export function GuardedSheet({ hasUnsavedText, onClose, children, ...sheet }: GuardedSheetProps) {
  const t = useTexts(texts);
  const [isConfirming, setConfirming] = useState(false);
  return (
    <Sheet {...sheet} onClose={hasUnsavedText ? () => setConfirming(true) : onClose}>
      {children}
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('title')}
          message={t('message')}
          confirmLabel={t('discard')}
          onConfirm={onClose}
          onClose={() => setConfirming(false)}
        />
      )}
    </Sheet>
  );
}
