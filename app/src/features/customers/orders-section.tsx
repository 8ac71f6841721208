import { useNavigation } from '@react-navigation/native';
import type { CustomerCardData } from '../../core/customers/customer-card';
import { useTexts } from '../../i18n';
import { ListRow, Section } from '../../ui';
import { OrderRow } from '../../widgets/order-list';
import { cardTexts } from './card-texts';

export function OrdersSection({ card: { customer, recentOrders, hasMoreOrders } }: { card: CustomerCardData }) {
  const t = useTexts(cardTexts);
  const navigation = useNavigation();
  const openAllOrders = () =>
    navigation.navigate('Tabs', { screen: 'Orders', params: { customer: customer.ref } }, { pop: true });
  return (
    <Section title={t('orders')} action={hasMoreOrders ? { label: t('seeAll'), onPress: openAllOrders } : undefined}>
      {recentOrders.length === 0 && <ListRow title={t('noOrders')} color="muted" />}
      {recentOrders.map((order) => (
        <OrderRow
          key={order.id}
          order={order}
          showCustomer={false}
          onPress={() => navigation.navigate('Order', { order: order.id })}
        />
      ))}
    </Section>
  );
}
