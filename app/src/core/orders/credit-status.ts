import { canonical, sum, type Decimal } from '@aco/domain/decimal';
import { checkCredit } from '@aco/domain/order-check';
import { balanceOf, isOverdue } from '@aco/domain/receivables';
import Big from 'big.js';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { findCustomer, type CustomerRef } from '../customers/find-customer';
import type { Db } from '../db/store';
import { orders, receivables } from '../db/tables';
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
        inArray(orders.status, ['sent', 'accepted']),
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

  const ledger = await db.select().from(receivables).where(eq(receivables.customerCode, customer.code));
  const today = account.today();
  const overdue = ledger.filter((receivable) => isOverdue(receivable, today));
  const used = canonical(
    'money',
    sum([balanceOf(ledger), ...(await readUninvoicedAmounts(db, account, customer.code))]),
  );
  return {
    blocked: customer.blocked,
    overLimit: checkCredit(customer, used).some((hold) => hold.code === 'over-credit-limit'),
    overdue: overdue.length > 0 ? balanceOf(overdue) : null,
    used,
    limit: Big(customer.creditLimit ?? 0).gt(0) ? customer.creditLimit : null,
  };
}
