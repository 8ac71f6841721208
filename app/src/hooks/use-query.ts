import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useMemo, useState, type DependencyList } from 'react';
import type { Query } from '../core/db/store';
import { watchWhileVisible, type Visibility } from '../core/db/watch-while-visible';
import { useAccount } from './account';

/** A component outside any screen is always visible. */
function useScreenVisibility(): Visibility {
  const navigation = use(NavigationContext);
  return useMemo(
    () => ({
      isVisible: () => navigation?.isFocused() ?? true,
      onShow: (listener) => navigation?.addListener('focus', listener) ?? (() => undefined),
    }),
    [navigation],
  );
}

/**
 * The result of `query`, kept current as the database changes; undefined until the first result.
 * When `deps` change, the last result stays until the new one arrives. A hidden screen's queries wait until it is shown.
 * An error goes to the screen's error boundary.
 */
export function useQuery<T>(query: Query<T>, deps: DependencyList): T | undefined {
  const { store } = useAccount();
  const visibility = useScreenVisibility();
  const [outcome, setOutcome] = useState<{ value: T } | { error: unknown }>();
  useEffect(
    () =>
      watchWhileVisible(
        store,
        visibility,
        query,
        (value) => setOutcome({ value }),
        (error) => setOutcome({ error }),
      ),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the rule checks `deps` against `query` where this hook is called
    [store, visibility, ...deps],
  );
  if (outcome && 'error' in outcome) throw outcome.error;
  return outcome?.value;
}
