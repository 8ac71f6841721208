import { useEffect, useState, type DependencyList } from 'react';
import type { Query } from '../core/db/store';
import { useAccount } from './account';

/**
 * What a query gives, kept current as the database changes; undefined until the first answer.
 * When `deps` change, the last answer stays until the new one arrives. A failure goes to the screen's error boundary.
 */
export function useQuery<T>(query: Query<T>, deps: DependencyList): T | undefined {
  const { store } = useAccount();
  const [outcome, setOutcome] = useState<{ value: T } | { error: unknown }>();
  useEffect(
    () =>
      store.watch(
        query,
        (value) => setOutcome({ value }),
        (error) => setOutcome({ error }),
      ),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the rule checks `deps` against `query` where this hook is called
    [store, ...deps],
  );
  if (outcome && 'error' in outcome) throw outcome.error;
  return outcome?.value;
}
