import { useState } from 'react';
import { readFormDefaults } from '../../core/customers/customer-form';
import { useProfile } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useRouteParams } from '../../hooks/use-route-params';
import { useTexts } from '../../i18n';
import { EmptyState, LoadingState, Screen } from '../../ui';
import { formTexts } from './form-texts';
import { NewCustomerForm } from './new-customer-form';

export function NewCustomerScreen() {
  const replacesId = useRouteParams<'NewCustomer'>()?.customer;
  const t = useTexts(formTexts);
  const { country } = useProfile().company;
  const latestDefaults = useQuery((db) => readFormDefaults(db, country, replacesId), [country, replacesId]);
  // Keeps the first result: a pull that codes the customer must not unmount the form and its typed text.
  const [defaults, setDefaults] = useState(latestDefaults);
  if (defaults === undefined && latestDefaults !== undefined) setDefaults(latestDefaults);

  const title = t(replacesId ? 'correctTitle' : 'newTitle');
  if (defaults) return <NewCustomerForm title={title} defaults={defaults} />;
  return (
    <Screen title={title}>
      {defaults === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState icon="users" title={t('alreadyCoded')} message={t('alreadyCodedHint')} />
      )}
    </Screen>
  );
}
