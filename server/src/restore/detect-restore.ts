import { ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { installation } from '../pull/tables';

// pg_restore recreates the table under a new OID, or in another cluster; point-in-time recovery starts a new timeline.
const fingerprint = sql`concat_ws('/',
  (select system_identifier from pg_control_system()),
  left(pg_walfile_name(pg_current_wal_lsn()), 8),
  (select oid from pg_database where datname = current_database()),
  'installation'::regclass::oid)`;

/** Creates the `installation` row, or starts a new epoch if the database is a restored copy. */
export async function detectRestore({ db, log }: Context): Promise<void> {
  await db.insert(installation).values({ fingerprint }).onConflictDoNothing();
  const { rowCount } = await db
    .update(installation)
    .set({ fingerprint, epoch: crypto.randomUUID() })
    .where(ne(installation.fingerprint, fingerprint));
  if (rowCount) log.warn('The database was restored from a backup: started a new epoch');
}
