import { newCustomerInput } from '@aco/domain/protocol/customers';
import type { NewCustomerDetails } from '@aco/domain/records/customers';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { discardCustomerForm, writeCustomerForm, type FormDefaults } from '../../core/customers/customer-form';
import { saveNewCustomer } from '../../core/customers/save-new-customer';
import { useAccount, useReadOnly } from '../../hooks/account';
import { useAction } from '../../hooks/use-action';
import { useTexts } from '../../i18n';
import { Banner, Button, Screen, useBreakpoint, useToast } from '../../ui';
import { DUPLICATE_VAT_ERROR } from './form-field';
import { formTexts } from './form-texts';
import { NewCustomerFields } from './new-customer-fields';

export function NewCustomerForm({ title, defaults }: { title: string; defaults: FormDefaults }) {
  const { replacesId, initialDetails, unsavedDetails } = defaults;
  const t = useTexts(formTexts);
  const account = useAccount();
  const isReadOnly = useReadOnly();
  const navigation = useNavigation();
  const showToast = useToast();
  const isWide = useBreakpoint() === 'wide';
  const [isRestored, setRestored] = useState(unsavedDetails !== null);
  const form = useForm<NewCustomerDetails>({
    resolver: zodResolver(newCustomerInput),
    defaultValues: unsavedDetails ?? initialDetails,
  });
  const { subscribe } = form;

  useEffect(() => {
    function persistValues({ values }: { values: NewCustomerDetails }) {
      account.store
        .write((db) => writeCustomerForm(db, values, replacesId))
        .catch((error) => account.device.reportFault(error));
    }
    return subscribe({ formState: { values: true }, callback: persistValues });
  }, [subscribe, account, replacesId]);

  function openCard(customer: string) {
    if (isWide) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Customers', params: { customer } }));
    else navigation.dispatch(StackActions.popTo('Customer', { customer }));
  }

  async function saveDetails(details: NewCustomerDetails) {
    const result = await saveNewCustomer(account, details, replacesId);
    if (result.ok) return openCard(result.id);
    if (result.error !== 'duplicate-vat') return showToast({ message: t(result.error), tone: 'bad' });
    form.setError('vatNumber', { type: DUPLICATE_VAT_ERROR, message: result.duplicate.name }, { shouldFocus: true });
  }

  const submitForm = useAction(() => form.handleSubmit(saveDetails)());
  const resetForm = useAction(async () => {
    form.reset(initialDetails);
    setRestored(false);
    await account.store.write((db) => discardCustomerForm(db, replacesId));
  });

  return (
    <Screen
      title={title}
      footer={
        <Button
          variant="primary"
          label={t('save')}
          disabled={isReadOnly}
          loading={submitForm.isRunning}
          onPress={submitForm.run}
        />
      }
    >
      {isRestored && <Banner message={t('restored')} action={{ label: t('startOver'), onPress: resetForm.run }} />}
      <FormProvider {...form}>
        <NewCustomerFields replacesId={replacesId} />
      </FormProvider>
    </Screen>
  );
}
