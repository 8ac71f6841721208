import type { Decimal } from '@aco/domain/decimal';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { orders } from '../db/tables';

const isForCustomer = sql`company_id = ${sql.placeholder('companyId')} and customer_code = ${sql.placeholder('customerCode')}`;

const balance = sql`(select coalesce(sum(amount - paid), 0) from receivables where ${isForCustomer})`;

// A receivable also proves an invoice, for a company that has no documents feed.
const lastInvoiceDay = sql`greatest('',
  (select max("date") from documents where ${isForCustomer} and "type" = 'invoice'),
  (select max(doc_date) from receivables where ${isForCustomer} and amount > 0))`;

/**
 * Returns the customer's balance plus the gross total of its live orders that no invoice of a later day follows,
 * leaving out the order `excludedId`. It locks the customer's credit until `transaction` ends, so two concurrent
 * orders cannot both use the last of it.
 */
export async function lockCreditUsed(
  transaction: Db,
  query: { companyId: number; customerCode: string; excludedId: string },
): Promise<Decimal> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${query.companyId}, hashtext(${query.customerCode}))`);
  const [row] = await transaction
    .select({ creditUsed: sql<string>`${balance} + coalesce(sum(total_net + total_vat), 0)` })
    .from(orders)
    .where(
      // `date` comes from the device, so `received_at` bounds it.
      sql`${isForCustomer} and status in ('sent', 'accepted') and id <> ${sql.placeholder('excludedId')}
        and greatest("date", received_at) >= ${lastInvoiceDay}`,
    )
    .prepare('read_credit_used')
    .execute(query);
  return row?.creditUsed ?? '0';
}
