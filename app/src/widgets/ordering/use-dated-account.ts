import { useMemo } from 'react';
import type { Account } from '../../core/session/account';
import { useAccount, useToday } from '../../hooks/account';

/** The account as a query dependency that changes at midnight, when prices start or end and receivables fall overdue. */
export function useDatedAccount(): Account {
  const account = useAccount();
  const today = useToday();
  return useMemo(() => ({ ...account, today: () => today }), [account, today]);
}
