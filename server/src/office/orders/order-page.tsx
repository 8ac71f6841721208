import type { StoredOrder } from '../../orders/find-order';
import { History, type AuditRow } from '../activity/history';
import { DescriptionList, Section } from '../kit/blocks';
import { Page } from '../kit/page';
import { useFormats, useTexts } from '../page-state';
import { OrderForms } from './order-forms';
import { OrderLines } from './order-lines';
import { OrderBadge } from './order-state';
import { orderTexts } from './texts';

/** `pathData` has only absolute M and L commands, so its numbers alternate between x and y. */
function Signature({ pathData, label }: { pathData: string; label: string }) {
  const coordinates = (pathData.match(/\d+(\.\d+)?/g) ?? []).map(Number);
  const getExtent = (axis: 0 | 1) => Math.max(0, ...coordinates.filter((_, index) => index % 2 === axis)) + 4;
  return (
    <svg class="signature" role="img" aria-label={label} viewBox={`0 0 ${getExtent(0)} ${getExtent(1)}`}>
      <path d={pathData} />
    </svg>
  );
}

export function OrderPage({ order, auditRows, now }: { order: StoredOrder; auditRows: AuditRow[]; now: Date }) {
  const texts = useTexts(orderTexts);
  const { formatDay } = useFormats();
  const customerLabel = [order.customerName, order.customerCode].filter(Boolean).join(' · ');
  return (
    <Page title={texts.orderTitle(order.number)} parent={{ href: '/office/orders', label: texts.title }}>
      <Section>
        <DescriptionList
          entries={[
            [texts.status, <OrderBadge order={order} now={now} />],
            [
              texts.customer,
              order.newCustomerId ? (
                <a href={`/office/customers/${order.newCustomerId}`}>{customerLabel}</a>
              ) : (
                customerLabel
              ),
            ],
            [texts.reason, order.error],
            [texts.erpNumber, order.erpNumber],
            [texts.placedBy, order.createdByName],
            [texts.agent, order.agentCode],
            [texts.date, formatDay(order.date)],
            [texts.deliveryDate, formatDay(order.deliveryDate)],
            [texts.shipTo, order.shipToCode],
            [texts.reference, order.reference],
            [texts.notes, order.notes],
            [texts.exceptionReason, !order.held && order.exceptionReason],
            [texts.exportNumber, order.exportNumber],
            [texts.orderId, <code>{order.id}</code>],
            [texts.signature, order.signature && <Signature pathData={order.signature} label={texts.signature} />],
          ]}
        />
      </Section>
      {order.status === 'sent' && <OrderForms order={order} />}
      <OrderLines lines={order.lines} />
      <History record={order} auditRows={auditRows} />
    </Page>
  );
}
