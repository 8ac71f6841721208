import { sql } from 'drizzle-orm';
import type { SqlConnection } from '../device';
import { forgetCursor } from '../sync/staging';
import { enableAutoCheckpoint } from './checkpoint';
import shipped from './migrations.json' with { type: 'json' };
import { createStore, type Store } from './store';

/** Opens a store, first bringing its database up to date. Each migration is a list of statements. */
export async function openStore(connection: SqlConnection, migrations: string[][] = shipped): Promise<Store> {
  const store = createStore(connection);
  try {
    await store.read(enableAutoCheckpoint);
    await connection.execute('pragma cache_size = -16000', []);
    const version = Number((await connection.execute('pragma user_version', []))[0]?.[0]);
    if (version >= migrations.length) return store;

    await store.write(async (db) => {
      for (const statement of migrations.slice(version).flat()) await db.run(sql.raw(statement));
      // Only a fresh download can fill what a migration has added to the mirror.
      await forgetCursor(db);
      await db.run(sql.raw(`pragma user_version = ${migrations.length}`));
    });
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}
