import type { Day } from '@aco/domain/days';
import { ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { receivables } from '../db/tables';

/** The condition of the partial index, without which a query reads years of settled receivables. */
export const isOpenReceivable = ne(receivables.amount, receivables.paid);

const fromOpenReceivables = (customerCode: SQLWrapper) =>
  sql`from receivables where customer_code = ${customerCode} and ${isOpenReceivable}`;

export const selectBalance = (customerCode: SQLWrapper) =>
  sql`(select coalesce(sum(amount - paid), 0) ${fromOpenReceivables(customerCode)})`.mapWith(receivables.amount);

/** Whether `isOverdue` of the domain holds for any of the customer's receivables. */
export const hasOverdue = (customerCode: SQLWrapper, today: Day): SQL<boolean> =>
  sql`exists (select 1 ${fromOpenReceivables(customerCode)}
    and due_date < ${today} and amount > 0 and paid < amount)`.mapWith(Boolean);
