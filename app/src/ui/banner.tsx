import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { createFlexStyle, MIN_TARGET_SIZE, radius, space, toneColors, useColors, type Tone } from './theme';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** Square corners, for a banner that spans the screen. */
  fullWidth?: boolean;
}

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  good: 'circle-check',
  warn: 'triangle-alert',
  bad: 'circle-alert',
};

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = defaultIcons[tone],
  action,
  fullWidth,
}: BannerProps) {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  useAnnouncement(tone === 'bad' ? message : undefined);
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, !fullWidth && styles.rounded, { backgroundColor: colors[background] }]}
    >
      <View style={styles.content}>
        <Icon name={icon} color={foreground} />
        <View style={styles.texts}>
          {!!title && (
            <Text variant="small" strong color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="small" color={foreground}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="small" strong color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    paddingHorizontal: space.lg,
  },
  rounded: { borderRadius: radius.md },
  content: {
    flexDirection: 'row',
    ...createFlexStyle(180),
    gap: space.md,
    paddingVertical: space.md,
  },
  texts: { flex: 1 },
  action: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
