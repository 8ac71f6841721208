import type { Hold } from '@aco/domain/records/orders';
import type { StoredOrder } from '../../orders/find-order';
import { Button, DescriptionList, Section } from '../kit/blocks';
import { Form, InputField } from '../kit/form';
import { useFormats, useTexts } from '../page-state';
import { orderTexts } from './texts';

function ApprovalSection({ order }: { order: StoredOrder }) {
  const texts = useTexts(orderTexts);
  const { formatNumber, formatPrice } = useFormats();

  function formatAllowed(code: Hold['code'], allowed: string): string {
    if (code === 'unit-changed') return allowed;
    return code === 'quantity-not-orderable' || code === 'vat-rate-changed'
      ? formatNumber(allowed)
      : formatPrice(allowed);
  }

  return (
    <Section title={texts.approveTitle}>
      <ul>
        {order.holds.map(({ code, itemCode, allowed }) => (
          <li>
            {itemCode && <strong>{itemCode}: </strong>}
            {texts.holds[code]}
            {allowed && ` (${texts.allowed}: ${formatAllowed(code, allowed)})`}
          </li>
        ))}
      </ul>
      {order.exceptionReason && <DescriptionList entries={[[texts.exceptionReason, order.exceptionReason]]} />}
      <Form action={`/office/orders/${order.id}/approve`}>
        <Button variant="primary">{texts.approve}</Button>
      </Form>
    </Section>
  );
}

/** The decisions that are open for an order with status `sent`. */
export function OrderForms({ order }: { order: StoredOrder }) {
  const texts = useTexts(orderTexts);
  const answerPath = `/office/orders/${order.id}/answer`;
  return (
    <div class="columns">
      {order.held && <ApprovalSection order={order} />}
      {order.exported && (
        <Section title={texts.acceptTitle} intro={texts.acceptIntro}>
          <Form action={answerPath}>
            <InputField label={texts.erpNumber} name="erpNumber" />
            <Button variant={order.held ? 'secondary' : 'primary'} name="status" value="accepted">
              {texts.accept}
            </Button>
          </Form>
        </Section>
      )}
      <Section title={texts.rejectTitle} intro={order.exported ? texts.rejectExportedIntro : undefined}>
        <Form action={answerPath}>
          <input type="hidden" name="wasExported" value={String(order.exported)} />
          <InputField label={texts.reason} hint={texts.reasonHint} name="reason" required />
          <Button variant="danger" name="status" value="rejected">
            {texts.reject}
          </Button>
        </Form>
      </Section>
    </div>
  );
}
