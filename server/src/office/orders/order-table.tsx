import type { StoredOrder } from '../../orders/find-order';
import { Hint } from '../kit/blocks';
import { Table, type Column } from '../kit/table';
import { useFormats, useTexts } from '../page-state';
import { OrderBadge } from './order-state';
import { orderTexts } from './texts';

export type OrderSummary = Omit<StoredOrder, 'lines' | 'signature'>;

export function OrderTable({ orders, now }: { orders: OrderSummary[]; now: Date }) {
  const texts = useTexts(orderTexts);
  const { formatInstant, formatMoney } = useFormats();
  const columns: Column<OrderSummary>[] = [
    {
      header: texts.number,
      render: (order) => (
        <a class="no-wrap" href={`/office/orders/${order.id}`}>
          {order.number}
        </a>
      ),
    },
    {
      header: texts.customer,
      render: (order) => (
        <>
          {order.customerName}
          <Hint>{order.customerCode}</Hint>
        </>
      ),
    },
    {
      header: texts.received,
      render: (order) => (
        <>
          {formatInstant(order.receivedAt)}
          <Hint>{order.createdByName}</Hint>
        </>
      ),
    },
    { header: texts.status, render: (order) => <OrderBadge order={order} now={now} /> },
    { header: texts.net, numeric: true, render: (order) => formatMoney(order.totalNet) },
  ];
  return <Table label={texts.title} columns={columns} rows={orders} />;
}
