import { limits } from '@aco/domain/limits';
import { useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { defineTexts, useTexts } from '../i18n';
import { IconButton, TextField, type TextFieldProps } from '../ui';

const texts = defineTexts({
  en: { show: 'Show characters', hide: 'Hide characters' },
  it: { show: 'Mostra i caratteri', hide: 'Nascondi i caratteri' },
});

export interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a react-hook-form field, which shows its error and takes focus when invalid. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}

export function FormPasswordField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>) {
  const t = useTexts(texts);
  const [isRevealed, setRevealed] = useState(false);
  const toggle = (
    <IconButton
      icon={isRevealed ? 'eye-off' : 'eye'}
      label={t(isRevealed ? 'hide' : 'show')}
      style={styles.toggle}
      onPress={() => setRevealed(!isRevealed)}
    />
  );
  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={limits.nameLength}
      trailing={toggle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginVertical: -1 } });
