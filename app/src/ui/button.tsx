import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { CountBadge } from './badge';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { createStyles, MIN_TARGET_SIZE, radius, space, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'soft' | 'plain' | 'danger';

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

interface BaseButtonProps extends Omit<ButtonProps, 'label'> {
  ref?: Ref<View>;
  /** Undefined shows only the icon. */
  label?: string;
  children?: ReactNode;
}

export function BaseButton(props: BaseButtonProps) {
  const {
    ref,
    label,
    accessibilityLabel,
    variant = 'secondary',
    icon,
    disabled,
    loading,
    style,
    onPress,
    children,
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const color = foregroundColors[variant];
  const hasLabel = label !== undefined;
  return (
    <Touchable
      ref={ref}
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      // `loading` does not disable the button, because a disabled control loses the focus.
      disabled={disabled}
      onPress={() => !loading && onPress()}
      style={[styles.control, hasLabel && styles.labelled, styles[variant], style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!loading && icon && <Icon name={icon} color={color} size={hasLabel ? 20 : 22} />}
      {hasLabel && (
        <Text strong color={color} align="center" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
    </Touchable>
  );
}

export const Button: (props: ButtonProps) => ReactNode = BaseButton;

interface IconButtonProps extends Omit<ButtonProps, 'icon' | 'accessibilityLabel'> {
  icon: IconName;
  /** Shown on the corner when above zero. */
  count?: number;
}

/** `label` is the accessible name. */
export function IconButton({ label, variant = 'plain', count = 0, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <BaseButton {...props} accessibilityLabel={label} variant={variant}>
      {count > 0 && (
        <View style={styles.count}>
          <CountBadge count={count} color="accent" />
        </View>
      )}
    </BaseButton>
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
