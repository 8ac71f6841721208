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
  const defaults = useQuery((db) => readFormDefaults(db, country, replacesId), [country, replacesId]);
  const title = t(replacesId ? 'correctTitle' : 'newTitle');
  if (defaults) return <NewCustomerForm key={defaults.replacesId} title={title} defaults={defaults} />;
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
