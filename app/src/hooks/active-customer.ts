import { atom, useAtomValue, useSetAtom } from 'jotai';
import { findCustomer, type Buyer, type CustomerRef } from '../core/customers/find-customer';
import { writeFact } from '../core/session/facts';
import { accountAtom, useProfile } from './account';
import { useQuery } from './use-query';

/** The customer that staff have chosen. The shell loads it from the `activeCustomer` fact when an account opens. */
export const chosenCustomerAtom = atom<CustomerRef | null>(null);

const chooseCustomerAtom = atom(null, (get, set, ref: CustomerRef | null) => {
  const account = get(accountAtom);
  set(chosenCustomerAtom, ref);
  account?.store
    .write((db) => writeFact(db, 'activeCustomer', ref))
    .catch((error) => account.device.reportFault(error));
});

export const useChooseCustomer = () => useSetAtom(chooseCustomerAtom);

/** Whose prices are shown: a customer user's own, or else the chosen customer's. */
export function useActiveCustomerRef(): CustomerRef | null {
  const { user } = useProfile();
  const chosen = useAtomValue(chosenCustomerAtom);
  return user.role === 'customer' ? user.customerCode : chosen;
}

/** Undefined while it is read. Null if nobody is chosen, or the customer has left this device. */
export function useActiveCustomer(): Buyer | null | undefined {
  const ref = useActiveCustomerRef();
  return useQuery((db) => (ref ? findCustomer(db, ref) : Promise.resolve(null)), [ref]);
}
