import { useState } from 'react';
import { readLinePricing, type LinePricing } from '../../core/drafts/change-price';
import type { LineTarget } from '../../core/drafts/edit-line';
import { useAccount } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';

/** For a sheet, whose target is fixed while it is open: later values of `initialTarget` are ignored. */
export function useLinePricing(initialTarget: LineTarget): LinePricing | null | undefined {
  const account = useAccount();
  const [target] = useState(initialTarget);
  return useQuery((db) => readLinePricing(db, account, target), [account, target]);
}
