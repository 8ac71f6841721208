import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { radius, space, toneColors, useColors, type Tone } from './theme';

/** A status. Pass `icon` so that colour is never the only signal. */
export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} color={foreground} size={13} />}
        <Text variant="caption" strong color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function CountBadge({ count, color }: { count: number; color: 'accent' | 'warn' | 'bad' }) {
  const colors = useColors();
  return (
    <View style={[styles.count, { backgroundColor: colors[color] }]}>
      <Text variant="caption" strong color="onAccent" align="center" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content's width in a column, and centred in a row.
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
  count: { minWidth: 18, paddingHorizontal: space.xs, paddingVertical: 1, borderRadius: radius.lg },
});
