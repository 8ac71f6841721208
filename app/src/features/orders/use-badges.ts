import { countFlaggedOrders, countHeldOrders } from '../../core/orders/list-orders';
import { useProfile } from '../../hooks/account';
import { useCurrentDraft } from '../../hooks/use-current-draft';
import { useQuery } from '../../hooks/use-query';

/** The orders that wait for this user's decision. */
export function useApprovalCount(): number {
  const { role } = useProfile().user;
  return useQuery(async (db) => (role === 'manager' ? countHeldOrders(db) : 0), [role]) ?? 0;
}

export function useOrdersBadge() {
  const flaggedCount = useQuery((db) => countFlaggedOrders(db), []) ?? 0;
  return { count: flaggedCount + useApprovalCount(), color: 'bad' } as const;
}

export function useCartBadge() {
  return { count: useCurrentDraft()?.lineCount ?? 0, color: 'accent' } as const;
}
