import { canonical, sum, type Decimal } from '@aco/domain/decimal';
import { checkCredit } from '@aco/domain/order-check';
import Big from 'big.js';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { findCustomer, type CustomerRef } from '../customers/find-customer';
import type { Db } from '../db/store';
import { orders } from '../db/tables';
import { readStatement } from '../documents/statement';
import type { Account } from '../session/account';
import { isNotTakenBack, readOutboxOrders } from './outbox-orders';

export interface CreditStatus {
  blocked: boolean;
  overLimit: boolean;
  /** The overdue part of the balance; null if nothing is overdue. */
  overdue: Decimal | null;
  /** The balance plus every live order not yet followed by an invoice, with VAT. */
  used: Decimal;
  limit: Decimal | null;
}

/** The server's `creditUsage` selects the same orders; a scenario test asserts that the two agree. */
async function readUninvoicedAmounts(db: Db, account: Account, customerCode: string): Promise<Decimal[]> {
  const lastInvoiceDate = sql`max(
    (select coalesce(max(date), '') from documents where customer_code = ${customerCode} and type = 'invoice'),
    (select coalesce(max(doc_date), '') from receivables where customer_code = ${customerCode} and amount > 0))`;
  const received = await db
    .select({ totalNet: orders.totalNet, totalVat: orders.totalVat })
    .from(orders)
    .where(
      and(
        eq(orders.customerCode, customerCode),
        // The unary plus stops SQLite from preferring the status index to the customer's.
        inArray(sql`+${orders.status}`, ['sent', 'accepted']),
        sql`max(${orders.date}, ${orders.receivedAt}) >= ${lastInvoiceDate}`,
        isNotTakenBack,
      ),
    );
  const local = await readOutboxOrders(db, account, { customerRef: customerCode });
  const live = [...received, ...local.filter((order) => order.status !== 'rejected')];
  return live.flatMap((order) => [order.totalNet, order.totalVat]);
}

/** Null for a customer user, who is shown no credit data, and for a customer without an ERP code. */
export async function readCreditStatus(
  db: Db,
  account: Account,
  customerRef: CustomerRef | null,
): Promise<CreditStatus | null> {
  if (!customerRef || account.profile().user.role === 'customer') return null;
  const customer = await findCustomer(db, customerRef);
  if (!customer?.code) return null;

  const statement = await readStatement(db, customer.code, account.today());
  const used = canonical(
    'money',
    sum([statement.balance, ...(await readUninvoicedAmounts(db, account, customer.code))]),
  );
  return {
    blocked: customer.blocked,
    overLimit: checkCredit(customer, used).some((hold) => hold.code === 'over-credit-limit'),
    overdue: statement.hasOverdue ? statement.overdueAmount : null,
    used,
    limit: Big(customer.creditLimit ?? 0).gt(0) ? customer.creditLimit : null,
  };
}
