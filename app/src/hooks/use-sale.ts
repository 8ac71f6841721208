import type { Sale } from '@aco/domain/pricing';
import { useMemo } from 'react';
import type { Buyer } from '../core/customers/find-customer';
import { useProfile, useToday } from './account';
import { useActiveCustomer } from './active-customer';

export type ActiveSale = Sale & { customer: Buyer | null };

/** The pricing context of the active customer, which changes at midnight. Undefined while the customer is read. */
export function useSale(): ActiveSale | undefined {
  const { company, user } = useProfile();
  const customer = useActiveCustomer();
  const today = useToday();
  return useMemo(
    () => (customer === undefined ? undefined : { company, customer, role: user.role, today }),
    [company, customer, user.role, today],
  );
}
