import { accountRoles } from '../../auth/tables';
import { languageNames, languages } from '../../i18n/languages';
import { CustomerCodeField } from '../customers/customer-code-field';
import { Button, Section } from '../kit/blocks';
import { FieldGrid, Form, InputField, SelectField, type SelectOption } from '../kit/form';
import { useTexts } from '../page-state';
import type { AccountError, AccountValues } from './save-account';
import { accountTexts } from './texts';

export interface AccountFormState {
  values: AccountValues;
  errors: AccountError[];
  agentOptions: SelectOption[];
}

/** The stylesheet hides the `data-field` that the selected role does not use. */
export function AccountForm({
  action,
  submitLabel,
  values,
  errors,
  agentOptions,
}: AccountFormState & { action: string; submitLabel: string }) {
  const texts = useTexts(accountTexts);
  const getMessage = (error: AccountError) => (errors.includes(error) ? texts.errors[error] : undefined);
  return (
    <Section>
      <Form action={action}>
        <FieldGrid>
          <InputField label={texts.name} name="name" value={values.name} autocomplete="off" />
          <InputField
            label={texts.email}
            name="email"
            type="email"
            value={values.email}
            error={getMessage('email') ?? getMessage('emailTaken')}
            autocomplete="off"
            required
          />
          <SelectField
            label={texts.language}
            name="language"
            value={values.language}
            options={languages.map((value) => ({ value, label: languageNames[value] }))}
          />
          <SelectField
            label={texts.role}
            hint={texts.roleHint}
            name="role"
            value={values.role}
            error={getMessage('ownRole')}
            options={accountRoles.map((value) => ({ value, label: texts.roles[value] }))}
          />
          <div data-field="agent">
            <SelectField
              label={texts.agent}
              hint={agentOptions.length === 0 ? texts.noAgentsHint : undefined}
              name="agentCode"
              value={values.agentCode}
              error={getMessage('agentCode')}
              options={[{ value: '', label: texts.noAgent }, ...agentOptions]}
            />
          </div>
          <CustomerCodeField
            label={texts.customer}
            name="customerCode"
            value={values.customerCode}
            error={getMessage('customerCode')}
          />
        </FieldGrid>
        <Button variant="primary">{submitLabel}</Button>
      </Form>
    </Section>
  );
}
