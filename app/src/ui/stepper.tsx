import { View } from 'react-native';
import { IconButton } from './button';
import type { IconName } from './icons';
import { useKitLabels } from './kit-labels';
import { Figure } from './text';
import { createStyles, MIN_TARGET_SIZE, radius } from './theme';
import { Touchable } from './touchable';

export interface StepperProps {
  /** What is counted. The three controls are named "Decrease: label", "label: value" and "Increase: label". */
  label: string;
  /** Already formatted. */
  value: string;
  onIncrement: () => void;
  onDecrement: () => void;
  /** Opens an editor for typing the value. */
  onPressValue: () => void;
  decrementIcon?: IconName;
  disabled?: boolean;
}

export function Stepper({
  label,
  value,
  onIncrement,
  onDecrement,
  onPressValue,
  decrementIcon = 'minus',
  disabled,
}: StepperProps) {
  const styles = useStyles();
  const translate = useKitLabels();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={decrementIcon}
        label={`${translate('decrease')}: ${label}`}
        disabled={disabled}
        onPress={onDecrement}
      />
      <Touchable
        aria-label={`${label}: ${value}`}
        disabled={disabled}
        onPress={() => onPressValue()}
        style={styles.value}
      >
        <Figure strong align="center">
          {value}
        </Figure>
      </Touchable>
      <IconButton icon="plus" label={`${translate('increase')}: ${label}`} disabled={disabled} onPress={onIncrement} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // No `flexGrow` on the value: on a phone, a growing child widens a content-sized row to all the available space.
  stepper: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
  value: { minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
}));
