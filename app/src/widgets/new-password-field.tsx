import { MIN_PASSWORD_LENGTH, newPassword } from '@aco/domain/protocol/passwords';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { defineTexts, useTexts } from '../i18n';
import { FormPasswordField, type FormFieldProps } from './form-fields';

export const newPasswordTexts = defineTexts({
  en: {
    label: 'New password',
    length: `At least ${MIN_PASSWORD_LENGTH} characters`,
    otherDevices: 'Your other devices will ask you to sign in again.',
  },
  it: {
    label: 'Nuova password',
    length: `Almeno ${MIN_PASSWORD_LENGTH} caratteri`,
    otherDevices: 'Sugli altri dispositivi dovrai accedere di nuovo.',
  },
});

/** The API's `newPassword` rule, with a translated message. */
export function useNewPasswordSchema() {
  const t = useTexts(newPasswordTexts);
  return z.string().refine((text) => newPassword.safeParse(text).success, t('length'));
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
) {
  const t = useTexts(newPasswordTexts);
  return (
    <FormPasswordField label={t('label')} hint={t('length')} autoComplete="new-password" enterKeyHint="go" {...props} />
  );
}
