import { StackActions, useNavigation } from '@react-navigation/native';
import { useRouteParams } from '../../hooks/use-route-params';
import { CustomerCard } from './customer-card';

export function CustomerScreen() {
  const customer = useRouteParams<'Customer'>()?.customer ?? '';
  const navigation = useNavigation();
  const openList = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Customers' }));
  return <CustomerCard key={customer} customerRef={customer} onDeleted={openList} />;
}
