import type { NewCustomerDetails } from '@aco/domain/records/customers';
import { getNames, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import italianNames from 'i18n-iso-countries/langs/it.json';
import { useMemo } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useProfile } from '../../hooks/account';
import { useFormats, useTexts } from '../../i18n';
import { Select, type Option } from '../../ui';
import { formTexts } from './form-texts';

// Hermes has no Intl.DisplayNames.
registerLocale(englishNames);
registerLocale(italianNames);

/** Returns `homeCountry` first, then the other countries by name. */
function listCountryOptions(language: string, homeCountry: string): Option<string>[] {
  const collator = new Intl.Collator(language);
  return Object.entries(getNames(language))
    .map(([value, label]) => ({ value, label }))
    .sort(
      (a, b) => Number(b.value === homeCountry) - Number(a.value === homeCountry) || collator.compare(a.label, b.label),
    );
}

export function CountryField() {
  const t = useTexts(formTexts);
  const { language } = useFormats();
  const homeCountry = useProfile().company.country;
  const { control, clearErrors } = useFormContext<NewCustomerDetails>();
  const { field, fieldState } = useController({ control, name: 'country' });
  const options = useMemo(() => listCountryOptions(language, homeCountry), [language, homeCountry]);

  function selectCountry(country: string) {
    field.onChange(country);
    // A VAT number without a prefix was checked against the previous country.
    clearErrors('vatNumber');
  }

  return (
    <Select
      label={t('country')}
      options={options}
      value={field.value}
      placeholder={field.value}
      error={fieldState.error && t('required')}
      onChange={selectCountry}
    />
  );
}
