import type { Network } from '../../core/device';

export const network: Network = {
  // The HTTP cache would keep documents after sign-out has removed the app's own copies.
  fetch: (url, init) => fetch(url, { ...init, cache: 'no-store' }),

  isOnline: () => Promise.resolve(navigator.onLine),

  onChange(listener) {
    const subscription = new AbortController();
    addEventListener('online', () => listener(true), { signal: subscription.signal });
    addEventListener('offline', () => listener(false), { signal: subscription.signal });
    return () => subscription.abort();
  },
};
