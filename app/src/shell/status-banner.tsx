import { useNavigation } from '@react-navigation/native';
import { isStale } from '../core/sync/status';
import { useAccount, useReadOnly, useStatus } from '../hooks/account';
import { commonTexts, useFormats, useTexts } from '../i18n';
import { Banner } from '../ui';
import { shellTexts } from './texts';

/** The most severe condition that affects every screen, if there is one. */
export function StatusBanner() {
  const t = useTexts(shellTexts);
  const translateCommon = useTexts(commonTexts);
  const formats = useFormats();
  const navigation = useNavigation();
  const { device, sync } = useAccount();
  const isReadOnly = useReadOnly();
  const trouble = useStatus((status) => status.trouble);
  const staleSince = useStatus((status) => (isStale(status, device.now()) ? status.dataAsOf : null));

  if (trouble === 'storage-failed') {
    const action = { label: translateCommon('retry'), onPress: () => void sync() };
    return <Banner fullWidth tone="bad" message={t('storageFailed')} action={action} />;
  }
  if (trouble === 'update-needed') return <Banner fullWidth tone="bad" icon="download" message={t('updateNeeded')} />;
  if (isReadOnly) {
    const action = { label: t('signIn'), onPress: () => navigation.navigate('RenewSession') };
    return <Banner fullWidth tone="bad" icon="lock" message={t('readOnly')} action={action} />;
  }
  if (staleSince === null) return null;
  return <Banner fullWidth tone="warn" icon="clock" message={t('stale', { time: formats.dateTime(staleSince) })} />;
}
