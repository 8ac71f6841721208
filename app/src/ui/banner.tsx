import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from './appearance';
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
  /** A bar that spans the screen, with square corners. */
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
  const textProps = {
    variant: 'small',
    color: foreground,
    maxFontSizeMultiplier: fullWidth ? MAX_BAR_FONT_SCALE : undefined,
  } as const;
  useAnnouncement(tone === 'bad' ? message : undefined);
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        fullWidth ? styles.bar : styles.rounded,
        { backgroundColor: colors[background], borderColor: colors.rule },
      ]}
    >
      <View style={[styles.content, fullWidth && styles.barContent, !!title && styles.titledContent]}>
        <Icon name={icon} color={foreground} />
        <View style={styles.texts}>
          {!!title && (
            <Text {...textProps} strong>
              {title}
            </Text>
          )}
          <Text {...textProps}>{message}</Text>
        </View>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text {...textProps} strong style={styles.actionLabel}>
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
  bar: { borderBottomWidth: 1 },
  rounded: { borderRadius: radius.md },
  content: {
    flexDirection: 'row',
    ...createFlexStyle(180),
    gap: space.md,
    paddingVertical: space.md,
  },
  // Not scaled with the text, so that a short action stays beside the message.
  barContent: { flexBasis: 210 },
  // A banner with a title has a long message, which needs most of a phone's width.
  titledContent: createFlexStyle(260),
  texts: { flex: 1 },
  action: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
