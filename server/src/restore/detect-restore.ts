import { and, eq, ne, sql } from 'drizzle-orm';
import { companies, type StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { currentXid } from '../db/columns';
import type { Db } from '../db/connect';
import { newCustomers, orders } from '../db/tables';
import { installation } from '../pull/tables';
import { reconcileCustomer } from './reconcile-customer';
import { reconcileOrder } from './reconcile-order';
import { counters } from './tables';

// pg_restore recreates the table under a new OID, or in another cluster; point-in-time recovery starts a new timeline.
const fingerprint = sql`concat_ws('/',
  (select system_identifier from pg_control_system()),
  left(pg_walfile_name(pg_current_wal_lsn()), 8),
  (select oid from pg_database where datname = current_database()),
  'installation'::regclass::oid)`;

/** A dump carries the transaction ids of its old cluster. The pull would hide rows whose ids lie in this one's future. */
async function restampFutureRows(transaction: Db): Promise<void> {
  const { rows: tables } = await transaction.execute<{ name: string }>(sql`
    select table_name as name from information_schema.columns
    where table_schema = current_schema() and column_name = 'xid'`);
  for (const { name } of tables) {
    await transaction.execute(sql`update ${sql.identifier(name)} set xid = ${currentXid} where xid > ${currentXid}`);
  }
}

/**
 * Skips the numbers that may have been issued after the backup, in case the journal was restored too.
 * The gap grows by one a minute, so a second restore of the same backup resumes after the first.
 */
async function advanceCounters(transaction: Db, company: StoredCompany): Promise<void> {
  const gap = sql`10000 + (select extract(epoch from now() - created_at)::integer / 60 from installation)`;
  await transaction
    .insert(counters)
    .values(counters.name.enumValues.map((name) => ({ companyId: company.id, name, lastNumber: gap })))
    .onConflictDoUpdate({
      target: [counters.companyId, counters.name],
      set: { lastNumber: sql`${counters.lastNumber} + excluded.last_number` },
    });
}

async function reconcilePendingCustomers(context: Context, transaction: Db, company: StoredCompany): Promise<void> {
  const pendingCustomers = await transaction
    .select()
    .from(newCustomers)
    .where(and(eq(newCustomers.companyId, company.id), eq(newCustomers.status, 'pending')))
    .for('update');
  for (const customer of pendingCustomers) await reconcileCustomer(context, transaction, company, customer);
}

async function reconcileUnexportedOrders(context: Context, transaction: Db, company: StoredCompany): Promise<void> {
  const unexportedOrders = await transaction
    .select()
    .from(orders)
    .where(and(eq(orders.companyId, company.id), eq(orders.status, 'sent'), ne(orders.exportState, 'done')))
    .for('update');
  for (const order of unexportedOrders) await reconcileOrder(context, transaction, company, order);
}

/** Creates the `installation` row, or starts a new epoch if the database is a restored copy. */
export async function detectRestore(context: Context): Promise<void> {
  await context.db.transaction(async (transaction) => {
    await transaction.insert(installation).values({ fingerprint }).onConflictDoNothing();
    const { rowCount } = await transaction
      .update(installation)
      .set({ fingerprint, epoch: crypto.randomUUID(), restoredAt: context.now() })
      .where(ne(installation.fingerprint, fingerprint));
    if (!rowCount) return;

    await restampFutureRows(transaction);
    for (const company of await transaction.select().from(companies)) {
      await advanceCounters(transaction, company);
      await reconcilePendingCustomers(context, transaction, company);
      await reconcileUnexportedOrders(context, transaction, company);
    }
    context.log.warn('The database was restored from a backup: starting a new epoch');
  });
}

/** For a restore that leaves the fingerprint unchanged, such as that of a disk snapshot. */
export async function declareRestore(context: Context): Promise<void> {
  await context.db.update(installation).set({ fingerprint: '' });
  await detectRestore(context);
}
