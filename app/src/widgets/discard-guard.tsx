import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { defineTexts, useTexts } from '../i18n';
import { ConfirmSheet } from '../ui';

const texts = defineTexts({ en: { discard: 'Discard' }, it: { discard: 'Scarta' } });

/** While `isActive`, asks for confirmation before the screen closes. */
export function DiscardGuard({ isActive, title, message }: { isActive: boolean; title: string; message: string }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      destructive
      title={title}
      message={message}
      confirmLabel={t('discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
