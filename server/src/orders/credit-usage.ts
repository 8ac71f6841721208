import type { Decimal } from '@aco/domain/decimal';
import { sql } from 'drizzle-orm';

export interface CreditUsage {
  /** The balance, plus the gross total of the customer's other live orders that no invoice of a later day follows. */
  used: Decimal;
  /** The `creditSequence` to store. A concurrent order reads the same one, and the unique index admits only one. */
  nextSequence: number;
}

const companyId = sql.placeholder('companyId');
const customerCode = sql.placeholder('customerCode');
const isForCustomer = sql`company_id = ${companyId} and customer_code = ${customerCode}`;

const balance = sql`(select coalesce(sum(amount - paid), 0) from receivables where ${isForCustomer})`;

// A receivable also proves an invoice, for a company that has no documents feed.
const lastInvoiceDay = sql`greatest('',
  (select max("date") from documents where ${isForCustomer} and "type" = 'invoice'),
  (select max(doc_date) from receivables where ${isForCustomer} and amount > 0))`;

// `date` comes from the device, so `received_at` bounds it.
const uninvoicedTotal = sql`(select coalesce(sum(total_net + total_vat), 0) from orders
  where ${isForCustomer} and status in ('sent', 'accepted') and id <> ${sql.placeholder('orderId')}
    and greatest("date", received_at) >= ${lastInvoiceDay})`;

const nextSequence = sql`(select coalesce(max(credit_sequence), 0) + 1 from orders where ${isForCustomer})`;

/** A subquery with the placeholders `companyId`, `customerCode` and `orderId`. Null if the customer has no limit. */
export const creditUsage = sql<CreditUsage | null>`(
  select json_build_object('used', (${balance} + ${uninvoicedTotal})::text, 'nextSequence', ${nextSequence})
  from customers where company_id = ${companyId} and code = ${customerCode} and credit_limit > 0)`;
