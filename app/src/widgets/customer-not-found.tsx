import { defineTexts, useTexts } from '../i18n';
import { EmptyState, Screen } from '../ui';

const texts = defineTexts({
  en: { title: 'This customer is not on this device', message: 'It may have been deleted or moved to another agent.' },
  it: {
    title: 'Questo cliente non è sul dispositivo',
    message: 'Potrebbe essere stato eliminato o assegnato a un altro agente.',
  },
});

/** Replaces a whole screen, whose heading is `title`, when its customer cannot be found. */
export function CustomerNotFound({ title }: { title: string }) {
  const t = useTexts(texts);
  return (
    <Screen title={title}>
      <EmptyState icon="users" title={t('title')} message={t('message')} />
    </Screen>
  );
}
