import type { OrderListRow } from '../core/orders/list-orders';
import { defineTexts, useFormats, useTexts } from '../i18n';
import { Badge, Figure, ListRow, Row, Text } from '../ui';
import { OrderStatusBadge } from './order-status-badge';
import { orderTexts } from './ordering/order-texts';
import { useDescribeRefusal } from './use-describe-refusal';

const texts = defineTexts({
  en: {
    savedLocally: 'Saved on this device',
    needsAttention: 'Needs attention',
  },
  it: {
    savedLocally: 'Salvato su questo dispositivo',
    needsAttention: 'Da controllare',
  },
});

interface OrderRowProps {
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
  const describeRefusal = useDescribeRefusal();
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
          {describeRefusal(order.error)}
        </Text>
      )}
    </ListRow>
  );
}
