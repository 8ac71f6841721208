import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { CountBadge } from './badge';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { createStyles, MIN_TARGET_SIZE, radius, space, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'soft' | 'plain' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** At most one `primary` per pane. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const foregroundColors: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'ink',
  soft: 'accent',
  plain: 'accent',
  danger: 'bad',
};

export function Button({
  label,
  accessibilityLabel,
  variant = 'secondary',
  icon,
  disabled,
  loading,
  style,
  onPress,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = foregroundColors[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.control, styles.labelled, styles[variant], style]}
    >
      {loading ? <ActivityIndicator aria-hidden color={colors[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text strong color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<ButtonProps, 'icon' | 'accessibilityLabel'> {
  icon: IconName;
  /** Shown on the corner when above zero. */
  count?: number;
}

/** `label` is the accessible name. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  count = 0,
  disabled,
  loading,
  style,
  onPress,
}: IconButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = foregroundColors[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.control, styles[variant], style]}
    >
      {loading ? <ActivityIndicator aria-hidden color={colors[color]} /> : <Icon name={icon} color={color} size={22} />}
      {count > 0 && (
        <View style={styles.count}>
          <CountBadge count={count} color="accent" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  control: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  labelled: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm, maxWidth: '100%' },
  label: { flexShrink: 1 },
  count: { position: 'absolute', top: 2, right: 2 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.edge },
  soft: { backgroundColor: colors.accentSoft },
  plain: {},
  danger: { backgroundColor: colors.badSoft },
}));
