import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { Routes } from '../../hooks/routes';
import { useGoBack } from '../../hooks/use-go-back';
import { useRouteParams } from '../../hooks/use-route-params';
import { OrderView } from './order-view';

export function OrderScreen() {
  const navigation = useNavigation<NavigationProp<Routes, 'Order'>>();
  const goBack = useGoBack();
  const orderId = useRouteParams<'Order'>()?.order ?? '';
  return (
    <OrderView
      key={orderId}
      orderId={orderId}
      onReplace={(order) => navigation.setParams({ order })}
      onDeleted={goBack}
    />
  );
}
