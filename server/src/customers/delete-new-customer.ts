import { and, ne } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { newCustomers, orders } from '../db/tables';
import { mayOrderForNewCustomer } from '../orders/may-order-for';
import { lockNewCustomer, matchNewCustomer, matchWaitingOrders } from './find-new-customer';

/**
 * Cancels the caller's submission `id`, and returns whether it is now cancelled.
 * The row stays, so that a replayed upload cannot bring the customer back and a late ERP reply still finds it.
 */
export function deleteNewCustomer({ db }: Context, caller: Caller, id: string): Promise<boolean> {
  const companyId = caller.company.id;
  return db.transaction(async (transaction) => {
    const customer = await lockNewCustomer(transaction, companyId, id);
    if (!customer || !mayOrderForNewCustomer(caller, customer) || customer.status === 'synced') return false;
    if (customer.status === 'cancelled') return true;

    const isSubmittedOrder = and(matchWaitingOrders(companyId, id), ne(orders.status, 'cancelled'));
    if ((await transaction.$count(orders, isSubmittedOrder)) > 0) return false;
    await transaction.update(newCustomers).set({ status: 'cancelled' }).where(matchNewCustomer(companyId, id));
    return true;
  });
}
