import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { BaseButton, IconButton } from './button';
import { useKitLabels } from './kit-labels';
import { Figure } from './text';
import { createStyles, MIN_TARGET_SIZE, radius, space } from './theme';
import { Touchable } from './touchable';

interface StepperProps {
  /** What is counted. The three controls are named "Decrease: label", "label: value" and "Increase: label". */
  label: string;
  /** Already formatted. While undefined, only the increment button is shown, with `addLabel`. */
  value: string | undefined;
  addLabel?: string;
  onIncrement: () => void;
  onDecrement: () => void;
  /** Opens an editor for typing the value. */
  onPressValue: () => void;
  /** True if a decrement removes what is counted. */
  isAtMinimum?: boolean;
  autoFocus?: boolean;
  disabled?: boolean;
}

export function Stepper(props: StepperProps) {
  const { label, value, onIncrement, onDecrement, onPressValue, isAtMinimum, autoFocus, disabled } = props;
  const styles = useStyles();
  const translate = useKitLabels();
  const incrementRef = useRef<View>(null);
  const hasValue = value !== undefined;
  const addLabel = hasValue ? undefined : props.addLabel;

  useEffect(() => {
    if (autoFocus) incrementRef.current?.focus();
  }, [autoFocus]);

  function handleDecrement() {
    if (isAtMinimum) incrementRef.current?.focus();
    onDecrement();
  }

  return (
    <View style={[styles.stepper, hasValue && styles.row]}>
      {hasValue && (
        <>
          <IconButton
            icon={isAtMinimum ? 'trash' : 'minus'}
            label={`${translate('decrease')}: ${label}`}
            disabled={disabled}
            onPress={handleDecrement}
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
        </>
      )}
      {/* Add and Increase are one element, so that the keyboard's or screen reader's focus stays on it. */}
      <BaseButton
        ref={incrementRef}
        variant="plain"
        icon="plus"
        label={addLabel}
        accessibilityLabel={`${addLabel ?? translate('increase')}: ${label}`}
        disabled={disabled}
        onPress={onIncrement}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: { maxWidth: '100%', borderRadius: radius.md, backgroundColor: colors.accentSoft },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  // No `flexGrow`: on a phone, a growing child widens a content-sized row to all the available space.
  value: { minWidth: MIN_TARGET_SIZE, justifyContent: 'center', paddingVertical: space.sm },
}));
