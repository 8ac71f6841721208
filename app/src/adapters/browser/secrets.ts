import type { Secrets } from '../../core/device';
import { indexedDb } from './indexed-db';

export const secrets: Secrets = {
  get: async (key) => (await (await indexedDb).get('secrets', key)) ?? null,

  async set(key, value) {
    // A rotated refresh token must be on disk before it is used. localStorage gives no such guarantee.
    const transaction = (await indexedDb).transaction('secrets', 'readwrite', { durability: 'strict' });
    await Promise.all([transaction.store.put(value, key), transaction.done]);
  },

  remove: async (key) => (await indexedDb).delete('secrets', key),
};
