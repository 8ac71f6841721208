import { hasPurchases } from '../core/catalog/purchase-summaries';
import { findCustomer, type CustomerRef } from '../core/customers/find-customer';
import { useAccount } from './account';
import { useQuery } from './use-query';

/** Whether the customer has usual items. Call it above a list: a list's header mounts only after its rows have loaded. */
export function useHasPurchases(customerRef: CustomerRef | null): boolean {
  const account = useAccount();
  const result = useQuery(
    async (db) => {
      const customer = customerRef ? await findCustomer(db, customerRef) : null;
      return customer !== null && hasPurchases(db, account, customer);
    },
    [account, customerRef],
  );
  return result ?? false;
}
