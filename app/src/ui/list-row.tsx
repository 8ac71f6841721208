import { palettes } from '@aco/domain/palette';
import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Figure, Text } from './text';
import { createFlexStyle, createStyles, space, useColors, type ColorName } from './theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Wraps under the texts when they need the width. A string is shown as a figure. */
  trailing?: ReactNode;
  /** An icon or switch that stays at the right edge. In a pressable row, neither it nor `trailing` may be a control. */
  accessory?: ReactNode;
  /** Shown under the subtitle, such as badges. */
  children?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  disabled?: boolean;
  /** Marks a row that opens another screen. */
  chevron?: boolean;
  color?: ColorName;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, trailing, children, onPress, role = 'button', selected, color } = props;
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'muted'} />}
      {leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text color={color}>{title}</Text>
          {!!subtitle && (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {typeof trailing === 'string' ? <Figure>{trailing}</Figure> : trailing}
      </View>
      {props.accessory}
      {props.chevron && <Icon name="chevron-right" color="muted" size={18} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={props.disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        selected && styles.selected,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, icon, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  // react-native-web colours the thumb of an enabled switch through its own `activeThumbColor` prop.
  const thumbColors = { thumbColor: palettes.light.surface, activeThumbColor: palettes.light.surface };
  const control = (
    <Switch
      // The native switch does not read `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      hitSlop={space.md}
      trackColor={{ false: colors.edge, true: colors.accent }}
      ios_backgroundColor={colors.edge}
      {...thumbColors}
    />
  );
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow
        title={label}
        subtitle={hint}
        icon={icon}
        accessory={
          <Pressable accessible={false} tabIndex={-1}>
            {control}
          </Pressable>
        }
      />
    </Pressable>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  strong?: boolean;
  color?: ColorName;
}

/** A label with its value at the right. A long value wraps under the label. */
export function ValueRow({ label, value, strong, color }: ValueRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.valueRow}>
      <Text strong={strong} color={strong ? 'ink' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <Figure selectable strong={strong} color={color} style={styles.value}>
        {value}
      </Figure>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  texts: { ...createFlexStyle(120), gap: 2 },
  selected: { backgroundColor: colors.accentSoft },
  pressed: { backgroundColor: colors.sunken },
  disabled: { opacity: 0.45 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
}));
