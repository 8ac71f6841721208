import { formatAddress } from '@aco/domain/contact-links';
import { isOrderHeldByRestore } from '@aco/domain/order-status';
import { orderTotals } from '@aco/domain/order-totals';
import { StyleSheet } from 'react-native';
import type { OrderDetail } from '../../core/orders/find-order';
import { getDisplayStatus } from '../../core/orders/list-orders';
import { useProfile } from '../../hooks/account';
import { useFormats, useTexts } from '../../i18n';
import { Column, ContentColumn, Divider, Field, Row, Screen, Text, VirtualList } from '../../ui';
import { OrderStatusBadge } from '../../widgets/order-status-badge';
import { OrderTotals } from '../../widgets/ordering/order-totals';
import { DecisionButtons } from './decision-buttons';
import { detailTexts } from './detail-texts';
import { editorTexts } from './editor-texts';
import { OrderActions, type OrderActionsProps } from './order-actions';
import { OrderLineRow } from './order-line-row';
import { OrderNotices } from './order-notices';
import { SignatureImage } from './signature-pad';

function OrderSummary({ order }: { order: OrderDetail }) {
  const t = useTexts(detailTexts);
  const tEditor = useTexts(editorTexts);
  const formats = useFormats();
  const { user, company } = useProfile();
  const { shipTo } = order;
  const shipToText = shipTo && [shipTo.name, formatAddress(shipTo, company.country)].filter(Boolean).join(', ');
  const fields = [
    { label: t('erpNumber'), value: order.erpNumber },
    { label: tEditor('shipTo'), value: shipToText || order.shipToCode },
    { label: tEditor('deliveryDate'), value: formats.day(order.deliveryDate) },
    { label: tEditor(user.role === 'customer' ? 'ownReference' : 'reference'), value: order.reference },
    { label: tEditor('notes'), value: order.notes },
    { label: t('placedBy'), value: order.createdByName },
  ].filter((field) => field.value);

  return (
    <>
      <Divider />
      <Column gap="lg" padding="lg">
        <OrderTotals totals={orderTotals(order.lines)} />
        {fields.length > 0 && <Divider />}
        {fields.map(({ label, value }) => (
          <Field key={label} label={label}>
            <Text selectable>{value}</Text>
          </Field>
        ))}
        {!!order.signature && (
          <Field label={tEditor('signature')} style={styles.signature}>
            <SignatureImage path={order.signature} label={tEditor('signature')} />
          </Field>
        )}
      </Column>
    </>
  );
}

export function SubmittedOrder({ order, ...handlers }: OrderActionsProps) {
  const t = useTexts(detailTexts);
  const formats = useFormats();
  const { user } = useProfile();
  const canDecide = user.role === 'manager' && getDisplayStatus(order) === 'held' && !isOrderHeldByRestore(order);

  const listHeader = (
    <>
      <Column gap="md" padding="lg">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="heading" style={styles.customerName}>
            {order.customerName}
          </Text>
          <OrderStatusBadge order={order} />
        </Row>
        <OrderNotices order={order} />
        <OrderActions order={order} {...handlers} />
      </Column>
      <Divider />
    </>
  );
  return (
    <Screen
      title={t('title', { number: order.number })}
      subtitle={formats.day(order.date)}
      scroll={false}
      footer={canDecide && <DecisionButtons orderId={order.id} />}
    >
      <ContentColumn>
        <VirtualList
          data={order.lines}
          renderItem={({ item: line }) => <OrderLineRow line={line} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={listHeader}
          ListFooterComponent={<OrderSummary order={order} />}
        />
      </ContentColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ customerName: { flexShrink: 1 }, signature: { width: 200 } });
