import { useNavigation } from '@react-navigation/native';
import { readUnansweredOrders } from '../../core/stats/unanswered-orders';
import { useAccount } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useFormats, useTexts } from '../../i18n';
import { ListRow, Section, ValueRow } from '../../ui';
import { OrderStatusBadge } from '../../widgets/order-status-badge';
import { EmptyRow, ShowMoreRow, useRowLimit } from './rows';
import { texts } from './texts';

export function UnansweredOrdersSection({ agentCode }: { agentCode: string }) {
  const t = useTexts(texts);
  const formats = useFormats();
  const account = useAccount();
  const navigation = useNavigation();
  const { limit, increaseLimit } = useRowLimit();
  const unanswered = useQuery((db) => readUnansweredOrders(db, account, agentCode, limit), [account, agentCode, limit]);
  if (!unanswered) return null;

  const { orders, orderCount, totalNet } = unanswered;
  return (
    <Section title={t('unansweredOrders')}>
      {orderCount > 0 ? (
        <ValueRow strong label={t('orderCount', { count: orderCount })} value={formats.money(totalNet)} />
      ) : (
        <EmptyRow message={t('noUnansweredOrders')} />
      )}
      {orders.map((order) => (
        <ListRow
          key={order.id}
          title={order.customerName}
          subtitle={`${order.number} · ${formats.nonBreakingDay(order.date)}`}
          trailing={formats.money(order.totalNet)}
          onPress={() => navigation.navigate('Order', { order: order.id })}
        >
          <OrderStatusBadge order={order} />
        </ListRow>
      ))}
      {orderCount > orders.length && <ShowMoreRow onPress={increaseLimit} />}
    </Section>
  );
}
