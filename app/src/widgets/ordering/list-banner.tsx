import { useState } from 'react';
import { defineTexts, useTexts } from '../../i18n';
import { Banner, Button, Column, type BannerProps } from '../../ui';

const COLLAPSED_MESSAGE_COUNT = 5;

const texts = defineTexts({
  en: { showAll: 'Show all {{count, number}}' },
  it: { showAll: 'Mostra tutti ({{count, number}})' },
});

/** A banner with one message a line. A long list is cut until the user expands it. */
export function ListBanner({ messages, ...banner }: Omit<BannerProps, 'message'> & { messages: readonly string[] }) {
  const t = useTexts(texts);
  const [isExpanded, setExpanded] = useState(false);
  const visibleMessages = isExpanded ? messages : messages.slice(0, COLLAPSED_MESSAGE_COUNT);
  return (
    <Column>
      <Banner {...banner} message={visibleMessages.join('\n')} />
      {visibleMessages.length < messages.length && (
        <Button variant="plain" label={t('showAll', { count: messages.length })} onPress={() => setExpanded(true)} />
      )}
    </Column>
  );
}
