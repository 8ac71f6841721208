import { rejectionReasons } from '@aco/domain/protocol/customers';
import type { NewCustomerAnswer } from '../../customers/answer-new-customer';
import type { StoredNewCustomer } from '../../customers/find-new-customer';
import type { StoredOrder } from '../../orders/find-order';
import { isHeldByRestore } from '../../restore/reconcile-customer';
import { History, type AuditRow } from '../activity/history';
import { Button, DescriptionList, Section } from '../kit/blocks';
import { Form, InputField } from '../kit/form';
import { Page } from '../kit/page';
import { OrderTable } from '../orders/order-table';
import { useTexts } from '../page-state';
import { CustomerCodeField } from './customer-code-field';
import { CustomerBadge } from './customer-state';
import { customerTexts } from './texts';

/** The refused code and the reason, for the form that submitted it. */
export type CodeErrors = Partial<Record<NewCustomerAnswer['status'], { value: string; error: string }>>;

function AnswerForms({ customer, codeErrors }: { customer: StoredNewCustomer; codeErrors: CodeErrors }) {
  const texts = useTexts(customerTexts);
  const action = `/office/customers/${customer.id}`;
  return (
    <div class="columns">
      {isHeldByRestore(customer) && (
        <Section title={texts.states.held} intro={texts.releaseIntro}>
          <Form action={action}>
            <Button name="status" value="released">
              {texts.release}
            </Button>
          </Form>
        </Section>
      )}
      <Section title={texts.acceptTitle} intro={texts.acceptIntro}>
        <Form action={action}>
          <InputField label={texts.erpCode} name="erpCode" required autocomplete="off" {...codeErrors.accepted} />
          <InputField label={texts.repeatedErpCode} name="repeatedErpCode" required autocomplete="off" />
          <Button variant="primary" name="status" value="accepted">
            {texts.accept}
          </Button>
        </Form>
      </Section>
      <Section title={texts.linkTitle} intro={texts.linkIntro}>
        <Form action={action}>
          <CustomerCodeField label={texts.existingCustomer} name="erpCode" {...codeErrors.linked} />
          <Button name="status" value="linked">
            {texts.link}
          </Button>
        </Form>
      </Section>
      {customer.status === 'pending' && (
        <Section title={texts.rejectTitle} intro={texts.reasonHint}>
          <Form action={action}>
            <InputField label={texts.reason} name="reason" required />
            <Button variant="danger" name="status" value="rejected">
              {texts.reject}
            </Button>
          </Form>
        </Section>
      )}
    </div>
  );
}

/** Translates the server's own reasons. Those of the ERP or of an admin stay as written. */
function useReasonText(reason: string): string {
  const texts = useTexts(customerTexts).rejectionReasons;
  if (reason === rejectionReasons.duplicateVat) return texts.duplicateVat;
  return reason === rejectionReasons.priceListNotAllowed ? texts.priceListNotAllowed : reason;
}

interface CustomerPageProps {
  customer: StoredNewCustomer;
  orders: StoredOrder[];
  auditRows: AuditRow[];
  codeErrors: CodeErrors;
  now: Date;
}

export function CustomerPage({ customer, orders, auditRows, codeErrors, now }: CustomerPageProps) {
  const texts = useTexts(customerTexts);
  const reasonText = useReasonText(customer.reason);
  const locality = [customer.postcode, customer.city, customer.province, customer.country].filter(Boolean).join(' ');
  return (
    <Page title={customer.name} parent={{ href: '/office/customers', label: texts.title }}>
      <Section>
        <DescriptionList
          entries={[
            [texts.status, <CustomerBadge customer={customer} now={now} />],
            [texts.erpCode, customer.erpCode],
            [texts.reason, customer.status === 'rejected' && reasonText],
            [texts.vatNumber, customer.vatNumber],
            [texts.address, `${customer.address}\n${locality}`.trim()],
            [texts.email, customer.email],
            [texts.phone, customer.phone],
            [texts.priceList, customer.priceList],
            [texts.agent, customer.agentCode],
          ]}
        />
      </Section>
      {customer.status !== 'synced' && <AnswerForms customer={customer} codeErrors={codeErrors} />}
      {orders.length > 0 && (
        <Section title={texts.orders}>
          <OrderTable orders={orders} now={now} />
        </Section>
      )}
      <History record={customer} auditRows={auditRows} />
    </Page>
  );
}
