import { limits } from '@aco/domain/limits';
import { newCustomerDetails, type NewCustomerDetails } from '@aco/domain/records/customers';
import { useFormContext, useFormState, useWatch, type FieldError } from 'react-hook-form';
import { useTexts } from '../../i18n';
import type { TextFieldProps } from '../../ui';
import { FormTextField } from '../../widgets/form-fields';
import { formTexts } from './form-texts';

type FieldName = keyof NewCustomerDetails;

/** The `type` of a form error whose `message` is the name of the customer that has the same VAT number. */
export const DUPLICATE_VAT_ERROR = 'duplicate-vat';

interface FormFieldProps extends Omit<TextFieldProps, 'label'> {
  name: FieldName;
  /** The field that the keyboard's Next key moves to. */
  nextField?: FieldName;
}

export function FormField({ name, nextField, ...inputProps }: FormFieldProps) {
  const t = useTexts(formTexts);
  const { control, setFocus } = useFormContext<NewCustomerDetails>();
  const value = useWatch({ control, name });
  const fieldError = useFormState({ control, name }).errors[name];

  function getErrorText(error: FieldError): string {
    if (error.type === DUPLICATE_VAT_ERROR) return t('duplicateVat', { name: error.message ?? '' });
    if (value.trim() === '') return t('required');
    if (name === 'vatNumber') return t('invalidVatNumber');
    return t(name === 'email' ? 'invalidEmail' : 'invalidText');
  }

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(name)}
      error={fieldError && getErrorText(fieldError)}
      maxLength={newCustomerDetails[name].kind === 'code' ? limits.codeLength : limits.nameLength}
      // The system would suggest the agent's own name and address.
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint={nextField ? 'next' : 'done'}
      submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextField && setFocus(nextField)}
      {...inputProps}
    />
  );
}
