import type { NewCustomerDetails } from '@aco/domain/records/customers';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { listAssignablePriceLists } from '../../core/customers/customer-form';
import { useProfile } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useTexts } from '../../i18n';
import { createFlexStyle, Row, Section, Select } from '../../ui';
import { CountryField } from './country-field';
import { FormField } from './form-field';
import { formTexts } from './form-texts';
import { VatLookup } from './vat-lookup';

function PriceListField() {
  const t = useTexts(formTexts);
  const profile = useProfile();
  const { field } = useController<NewCustomerDetails>({ name: 'priceList' });
  const priceLists = useQuery((db) => listAssignablePriceLists(db, profile), [profile]) ?? [];
  const options = [
    { value: '', label: t('basePrices') },
    ...priceLists.map(({ code, name }) => ({ value: code, label: name || code })),
  ];
  return (
    <Select
      label={t('priceList')}
      options={options}
      value={field.value}
      placeholder={field.value}
      onChange={field.onChange}
    />
  );
}

export function NewCustomerFields({ replacesId }: { replacesId?: string }) {
  const t = useTexts(formTexts);
  return (
    <>
      <Section padded footer={t('requiredHint')}>
        <CountryField />
        <FormField name="vatNumber" nextField="name" autoCapitalize="characters" />
        <VatLookup replacesId={replacesId} />
        <FormField name="name" nextField="address" autoCapitalize="words" />
      </Section>
      <Section padded>
        <FormField name="address" nextField="city" autoCapitalize="words" />
        <FormField name="city" nextField="postcode" autoCapitalize="words" />
        <Row gap="md" align="flex-start" wrap>
          <FormField name="postcode" nextField="province" autoCapitalize="characters" style={styles.shortField} />
          <FormField name="province" nextField="email" autoCapitalize="characters" style={styles.shortField} />
        </Row>
      </Section>
      <Section padded>
        <FormField name="email" nextField="phone" inputMode="email" autoCapitalize="none" />
        <FormField name="phone" inputMode="tel" />
        <PriceListField />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ shortField: createFlexStyle(120) });
