import { useNavigation } from '@react-navigation/native';
import type { CustomerRef } from '../core/customers/find-customer';
import { useChooseCustomer } from './active-customer';

/** Returns a function that makes a customer active and offers their usual items. An existing draft is continued. */
export function useStartOrder(): (customerRef: CustomerRef) => void {
  const navigation = useNavigation();
  const chooseCustomer = useChooseCustomer();
  return (customerRef) => {
    chooseCustomer(customerRef);
    navigation.navigate('UsualItems');
  };
}
