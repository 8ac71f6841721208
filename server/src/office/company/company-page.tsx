import type { CompanySettings } from '../../companies/add-company';
import { exportFormats } from '../../companies/tables';
import { Button, Hint, Notice, Section } from '../kit/blocks';
import { Checkbox, FieldGrid, Form, InputField, SelectField } from '../kit/form';
import { Page } from '../kit/page';
import { useTexts } from '../page-state';
import { companyTexts } from './texts';

export type FieldName = keyof typeof companyTexts.en.fields;
export type CompanyValues = Record<FieldName, string> & Pick<CompanySettings, 'assignablePriceLists'>;

interface CompanyPageProps {
  values: CompanyValues;
  invalidFields: PropertyKey[];
  priceLists: { code: string; name: string }[];
  logoHash: string;
}

/** Includes `currentValue`, which may be an alias that `Intl` accepts but does not list. */
const buildOptions = (values: readonly string[], currentValue: string) =>
  [...new Set([...values, currentValue])].map((value) => ({ value, label: value }));

function LogoSection({ logoHash }: { logoHash: string }) {
  const texts = useTexts(companyTexts);
  return (
    <Section title={texts.logo}>
      {logoHash && (
        <Form action="/office/company/remove-logo">
          <img class="logo" src={`/office/company/logo?hash=${logoHash}`} alt={texts.logo} />
          <Button variant="danger">{texts.removeLogo}</Button>
        </Form>
      )}
      <Form action="/office/company/logo" multipart>
        <InputField
          label={texts.logoFile}
          hint={texts.logoHint}
          name="logo"
          type="file"
          accept="image/jpeg,image/png,image/webp,image/gif"
          required
        />
        <Button>{texts.uploadLogo}</Button>
      </Form>
    </Section>
  );
}

export function CompanyPage({ values, invalidFields, priceLists, logoHash }: CompanyPageProps) {
  const texts = useTexts(companyTexts);
  const getFieldProps = (name: FieldName, errorMessage = texts.invalidValue) => ({
    name,
    label: texts.fields[name],
    value: values[name],
    error: invalidFields.includes(name) ? errorMessage : undefined,
  });
  return (
    <Page title={texts.title}>
      {invalidFields.length > 0 && <Notice tone="bad">{texts.notSaved}</Notice>}
      <Form action="/office/company">
        <Section title={texts.details} intro={texts.detailsIntro}>
          <FieldGrid>
            <InputField {...getFieldProps('name')} required />
            <InputField {...getFieldProps('vatNumber')} />
            <InputField {...getFieldProps('address')} />
            <InputField {...getFieldProps('postcode')} />
            <InputField {...getFieldProps('city')} />
            <InputField {...getFieldProps('province')} />
            <InputField {...getFieldProps('country', texts.invalidCountry)} maxLength={2} required />
            <InputField {...getFieldProps('email')} type="email" />
            <InputField {...getFieldProps('phone')} type="tel" />
          </FieldGrid>
        </Section>
        <Section title={texts.selling}>
          <FieldGrid>
            <InputField
              {...getFieldProps('defaultVatRate', texts.invalidPercent)}
              hint={texts.vatRateHint}
              inputMode="decimal"
              required
            />
            <InputField
              {...getFieldProps('maxDiscountPct', texts.invalidPercent)}
              hint={texts.discountHint}
              inputMode="decimal"
              required
            />
            <SelectField
              {...getFieldProps('currency')}
              options={buildOptions(Intl.supportedValuesOf('currency'), values.currency)}
            />
            <SelectField
              {...getFieldProps('timeZone')}
              hint={texts.timeZoneHint}
              options={buildOptions(Intl.supportedValuesOf('timeZone'), values.timeZone)}
            />
            <SelectField
              {...getFieldProps('exportFormat')}
              hint={texts.exportFormatHint}
              options={exportFormats.map((value) => ({ value, label: value.toUpperCase() }))}
            />
          </FieldGrid>
          {priceLists.length > 0 && (
            <fieldset>
              <legend>{texts.priceLists}</legend>
              <Hint>{texts.priceListsHint}</Hint>
              <FieldGrid>
                {priceLists.map(({ code, name }) => (
                  <Checkbox
                    label={name || code}
                    name="assignablePriceLists"
                    value={code}
                    checked={values.assignablePriceLists.includes(code)}
                  />
                ))}
              </FieldGrid>
            </fieldset>
          )}
        </Section>
        <Button variant="primary">{texts.save}</Button>
      </Form>
      <LogoSection logoHash={logoHash} />
    </Page>
  );
}
