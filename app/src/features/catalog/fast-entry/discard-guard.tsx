import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTexts } from '../../../i18n';
import { ConfirmSheet } from '../../../ui';
import { fastEntryTexts } from './texts';

/** While `isActive`, asks for confirmation before the screen closes. */
export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const t = useTexts(fastEntryTexts);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      destructive
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
