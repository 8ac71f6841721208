import type { Decimal } from '@aco/domain/decimal';
import { readDraftQuantities } from '../core/drafts/read-draft';
import { useActiveCustomerRef } from './active-customer';
import { useQuery } from './use-query';

const NO_QUANTITIES: ReadonlyMap<string, Decimal> = new Map();

/** What the active customer's draft has of these items, by item code. Call it once per list, not per row. */
export function useDraftQuantities(itemCodes: readonly string[]): ReadonlyMap<string, Decimal> {
  const customerRef = useActiveCustomerRef();
  // Compared by value, so that callers need not memoize `itemCodes`.
  const itemCodesJson = JSON.stringify(itemCodes);
  const quantities = useQuery(
    (db) => readDraftQuantities(db, customerRef, JSON.parse(itemCodesJson) as string[]),
    [customerRef, itemCodesJson],
  );
  return quantities ?? NO_QUANTITIES;
}
