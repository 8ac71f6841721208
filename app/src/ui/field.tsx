import { use, useRef, useState, type ReactNode } from 'react';
import { View, type StyleProp, type TextInput as NativeTextInput, type ViewStyle } from 'react-native';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from './appearance';
import { IconButton } from './button';
import { Icon } from './icon';
import { useKitLabels } from './kit-labels';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { createStyles, fontFamilies, MIN_TARGET_SIZE, radius, space, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` while set. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control and the hint or error below it. */
export function Field({ label, hint, error, style, children }: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="small" strong>
        {label}
      </Text>
      {children}
      {!!error && (
        <Text variant="small" color="bad" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface InputProps extends Omit<TextInputProps, 'style'> {
  leading?: ReactNode;
  /** A unit, or a control such as an `IconButton`. */
  trailing?: ReactNode;
}

function Input({
  leading,
  trailing,
  boxStyle,
  onFocus,
  onBlur,
  ...props
}: InputProps & { boxStyle: StyleProp<ViewStyle> }) {
  const styles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.box, boxStyle, props.editable === false && styles.disabled, isFocused && styles.focused]}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={use(MaxFontScaleContext)}
        placeholderTextColor={colors.muted}
        style={[styles.input, props.multiline && styles.multiline]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {typeof trailing === 'string' ? (
        <Text color="muted" style={styles.unit}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hint, error, style, ...props }: TextFieldProps) {
  const styles = useFieldStyles();
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Input aria-label={label} boxStyle={!!error && styles.invalid} {...props} />
    </Field>
  );
}

interface SearchFieldProps extends Omit<InputProps, 'ref'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...props }: SearchFieldProps) {
  const styles = useFieldStyles();
  const translate = useKitLabels();
  const inputRef = useRef<NativeTextInput>(null);

  function handleClear() {
    props.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <Input
      ref={inputRef}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      boxStyle={[styles.search, style]}
      leading={<Icon name="search" color="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton icon="x" label={translate('clear')} style={styles.clear} onPress={handleClear} />
        )
      }
      {...props}
    />
  );
}

export const useFieldStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    outlineColor: colors.accent,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -1 },
  invalid: { borderColor: colors.bad, outlineColor: colors.bad },
  disabled: { backgroundColor: colors.sunken },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.ink,
    // The surrounding box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { paddingRight: space.md },
  search: { paddingLeft: space.md },
  clear: { marginVertical: -1 },
}));
