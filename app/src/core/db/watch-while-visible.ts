import type { Unsubscribe } from '../device';
import type { Query, Store } from './store';

export interface Visibility {
  isVisible: () => boolean;
  onShow: (listener: () => void) => Unsubscribe;
}

/** Like `store.watch`, but a run that becomes due while hidden is deferred until the next `onShow`. */
export function watchWhileVisible<T>(
  store: Store,
  visibility: Visibility,
  query: Query<T>,
  onResult: (result: T) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  let unwatch: Unsubscribe | undefined;

  function stopWatching() {
    unwatch?.();
    unwatch = undefined;
  }

  function startWatching() {
    unwatch ??= store.watch(
      async (db) => {
        if (visibility.isVisible()) return { result: await query(db) };
        stopWatching();
        return null;
      },
      (outcome) => outcome && onResult(outcome.result),
      onError,
    );
  }

  const removeShowListener = visibility.onShow(startWatching);
  startWatching();
  return () => {
    removeShowListener();
    stopWatching();
  };
}
