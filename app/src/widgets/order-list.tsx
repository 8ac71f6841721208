import { useNavigation } from '@react-navigation/native';
import type { CustomerRef } from '../core/customers/find-customer';
import { listOrders, type OrderListRow } from '../core/orders/list-orders';
import { useAccount } from '../hooks/account';
import { useQuery } from '../hooks/use-query';
import { defineTexts, useFormats, useTexts } from '../i18n';
import { Badge, Figure, ListRow, Row, Section, Text } from '../ui';
import { OrderStatusBadge } from './order-status-badge';
import { orderTexts } from './ordering/order-texts';

const RECENT_ORDER_COUNT = 5;

const texts = defineTexts({
  en: {
    orders: 'Orders',
    seeAll: 'See all',
    empty: 'No orders yet',
    savedLocally: 'Saved on this device',
    needsAttention: 'Needs attention',
  },
  it: {
    orders: 'Ordini',
    seeAll: 'Vedi tutti',
    empty: 'Ancora nessun ordine',
    savedLocally: 'Salvato su questo dispositivo',
    needsAttention: 'Da controllare',
  },
});

export interface OrderRowProps {
  order: OrderListRow;
  /** False in a list of one customer's orders, where the date is the title. */
  showCustomer: boolean;
  selected?: boolean;
  onPress: () => void;
}

export function OrderRow({ order, showCustomer, selected, onPress }: OrderRowProps) {
  const t = useTexts(texts);
  const tOrder = useTexts(orderTexts);
  const formats = useFormats();
  const day = formats.day(order.date);
  const details = [order.number, showCustomer && day, tOrder('lines', { count: order.lineCount })];
  return (
    <ListRow
      title={showCustomer ? order.customerName : day}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Figure strong>{formats.money(order.totalNet)}</Figure>}
      selected={selected}
      onPress={onPress}
    >
      <Row gap="sm" wrap>
        <OrderStatusBadge order={order} />
        {order.needsAttention && <Badge tone="bad" icon="circle-alert" label={t('needsAttention')} />}
        {order.status === 'queued' && !order.needsAttention && (
          <Text variant="caption" color="warn">
            {t('savedLocally')}
          </Text>
        )}
      </Row>
      {order.status === 'rejected' && !!order.error && (
        <Text variant="small" color="bad" numberOfLines={2}>
          {order.error}
        </Text>
      )}
    </ListRow>
  );
}

/** A titled section with a customer's latest orders. */
export function CustomerOrderList({ customerRef }: { customerRef: CustomerRef }) {
  const account = useAccount();
  const navigation = useNavigation();
  const t = useTexts(texts);
  const orders = useQuery(
    (db) => listOrders(db, account, { customerRef }, RECENT_ORDER_COUNT + 1),
    [account, customerRef],
  );
  if (!orders) return null;

  const openAllOrders = () =>
    navigation.navigate('Tabs', { screen: 'Orders', params: { customer: customerRef } }, { pop: true });
  return (
    <Section
      title={t('orders')}
      action={orders.length > RECENT_ORDER_COUNT ? { label: t('seeAll'), onPress: openAllOrders } : undefined}
    >
      {orders.length === 0 && <ListRow title={t('empty')} color="muted" />}
      {orders.slice(0, RECENT_ORDER_COUNT).map((order) => (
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
