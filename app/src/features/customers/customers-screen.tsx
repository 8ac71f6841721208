import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { findCustomer, type CustomerRef } from '../../core/customers/find-customer';
import type { TabRoutes } from '../../hooks/routes';
import { useQuery } from '../../hooks/use-query';
import { useRouteParams } from '../../hooks/use-route-params';
import { defineTexts, useTexts } from '../../i18n';
import { EmptyState, ListDetail, useBreakpoint } from '../../ui';
import { CustomerCard } from './customer-card';
import { CustomerList } from './customer-list';

const texts = defineTexts({
  en: { choose: 'Choose a customer', chooseHint: 'Their balance, orders and documents appear here.' },
  it: { choose: 'Scegli un cliente', chooseHint: 'Qui compaiono saldo, ordini e documenti.' },
});

export function CustomersScreen() {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Customers'>>();
  const isWide = useBreakpoint() === 'wide';
  const routeRef = useRouteParams<'Customers'>()?.customer ?? '';
  // The route may name a pending customer that has since been corrected or coded.
  const selectedRef = useQuery((db) => findCustomer(db, routeRef), [routeRef])?.ref;

  function openCustomer(customer: CustomerRef) {
    if (isWide) tabNavigation.setParams({ customer });
    else navigation.navigate('Customer', { customer });
  }

  const detail = routeRef ? (
    <CustomerCard
      key={routeRef}
      customerRef={routeRef}
      onDeleted={() => tabNavigation.setParams({ customer: undefined })}
    />
  ) : (
    <EmptyState icon="users" title={t('choose')} message={t('chooseHint')} />
  );
  return (
    <ListDetail
      list={<CustomerList selectedRef={isWide ? selectedRef : undefined} onOpen={openCustomer} />}
      detail={detail}
      selectedKey={routeRef}
    />
  );
}
