import { listUncodedCustomers } from '../../core/customers/uncoded-customers';
import { useQuery } from '../../hooks/use-query';

/** Counts the rejected customers, each of which needs correcting, linking or deleting. */
export function useCustomersBadge() {
  const customers = useQuery((db) => listUncodedCustomers(db), []) ?? [];
  return { count: customers.filter(({ status }) => status === 'rejected').length, color: 'bad' } as const;
}
