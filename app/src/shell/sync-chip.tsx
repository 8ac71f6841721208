import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { SyncStatus } from '../core/sync/status';
import { useProfile, useStatus } from '../hooks/account';
import { useTexts, type TranslatorOf } from '../i18n';
import {
  Icon,
  MIN_TARGET_SIZE,
  radius,
  space,
  Text,
  toneColors,
  Touchable,
  useColors,
  type IconName,
  type Tone,
} from '../ui';
import { shellTexts } from './texts';

function describeStatus(
  { attention, pending, trouble }: Pick<SyncStatus, 'attention' | 'pending' | 'trouble'>,
  t: TranslatorOf<typeof shellTexts>,
): { label: string; icon: IconName; tone: Tone } {
  if (attention > 0) return { label: t('attention', { count: attention }), icon: 'circle-alert', tone: 'bad' };
  if (pending > 0) {
    const waiting = t('waiting', { count: pending });
    if (trouble === 'offline') return { label: `${t('offline')}\n${waiting}`, icon: 'cloud-off', tone: 'warn' };
    return { label: waiting, icon: 'cloud-upload', tone: 'warn' };
  }
  if (trouble) return { label: t(trouble === 'offline' ? 'offline' : 'notSynced'), icon: 'cloud-off', tone: 'neutral' };
  return { label: t('synced'), icon: 'check', tone: 'neutral' };
}

/** Shows the sync status and opens Account. */
export function SyncChip() {
  const t = useTexts(shellTexts);
  const colors = useColors();
  const navigation = useNavigation();
  const { role } = useProfile().user;
  const attention = useStatus((status) => status.attention);
  const pending = useStatus((status) => status.pending);
  const trouble = useStatus((status) => status.trouble);
  const { label, icon, tone } = describeStatus({ attention, pending, trouble }, t);
  const { foreground, background } = toneColors[tone];

  function openAccountScreen() {
    if (role === 'customer') navigation.navigate('Tabs', { screen: 'MyAccount' });
    else navigation.navigate('Account');
  }

  return (
    <Touchable aria-label={t('openAccount', { status: label })} onPress={openAccountScreen} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={foreground} size={16} />
        <Text variant="caption" strong color={foreground} maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </Text>
        <View style={[styles.avatar, { backgroundColor: colors.surface }]}>
          <Icon name="user" color="accent" size={16} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '48%',
    justifyContent: 'center',
    marginRight: space.md,
    borderRadius: radius.md,
  },
  chip: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 3, paddingLeft: 10, borderRadius: radius.round },
  label: { flexShrink: 1 },
  avatar: { padding: 6, borderRadius: radius.round },
});
