import type { NewCustomerDetails } from '@aco/domain/records/customers';
import { isValidVatNumber, normalizeVatNumber } from '@aco/domain/vat-number';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { findVatDuplicate } from '../../core/customers/find-vat-duplicate';
import { lookUpVatNumber } from '../../core/customers/look-up-vat-number';
import { useAccount, useProfile } from '../../hooks/account';
import { useAction } from '../../hooks/use-action';
import { useTexts } from '../../i18n';
import { Banner, Button } from '../../ui';
import { DUPLICATE_VAT_ERROR } from './form-field';
import { formTexts } from './form-texts';

interface LookupOutcome {
  /** The field's text when the lookup started. The outcome is shown only while the field still has it. */
  typedNumber: string;
  status: 'found' | 'found-without-details' | 'not-found' | 'unavailable';
}

const prefilledFields = ['name', 'address', 'postcode', 'city', 'province', 'country'] as const;

/** The Fill from VAT button and its outcome. */
export function VatLookup({ replacesId }: { replacesId?: string }) {
  const t = useTexts(formTexts);
  const account = useAccount();
  const companyCountry = useProfile().company.country;
  const { control, getValues, setValue, setError, clearErrors } = useFormContext<NewCustomerDetails>();
  const typedNumber = useWatch({ control, name: 'vatNumber' });
  const [outcome, setOutcome] = useState<LookupOutcome | null>(null);

  const fillFromVat = useAction(async () => {
    setOutcome(null);
    clearErrors('vatNumber');
    const valuesAtStart = { ...getValues() };
    const vatNumber = normalizeVatNumber(typedNumber, valuesAtStart.country.trim().toUpperCase());
    if (!isValidVatNumber(vatNumber)) return setError('vatNumber', { type: 'custom' }, { shouldFocus: true });

    const duplicate = await account.store.read((db) =>
      findVatDuplicate(db, { vatNumber, companyCountry, ignoredId: replacesId }),
    );
    if (duplicate) return setError('vatNumber', { type: DUPLICATE_VAT_ERROR, message: duplicate.name });

    const result = await lookUpVatNumber(account, vatNumber);
    if (getValues('vatNumber') !== typedNumber) return;
    if (result.status !== 'found') return setOutcome({ typedNumber, status: result.status });

    // The registry can take many seconds, and text typed meanwhile must not be overwritten.
    const untouchedFields = prefilledFields.filter((field) => getValues(field) === valuesAtStart[field]);
    for (const field of untouchedFields) {
      if (result.company[field]) setValue(field, result.company[field], { shouldValidate: true });
    }
    setOutcome({ typedNumber, status: result.company.name ? 'found' : 'found-without-details' });
  });

  const status = outcome?.typedNumber === typedNumber ? outcome.status : null;
  return (
    <>
      <Button
        variant="soft"
        icon="search"
        label={t('fill')}
        loading={fillFromVat.isRunning}
        onPress={fillFromVat.run}
      />
      {(status === 'found' || status === 'found-without-details') && <Banner tone="good" message={t(status)} />}
      {status === 'not-found' && <Banner message={t(status)} />}
      {status === 'unavailable' && <Banner tone="warn" title={t('checkLater')} message={t(status)} />}
    </>
  );
}
