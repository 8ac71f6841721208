import { eq } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { getExportChannel, setExportChannel } from '../connections/export-channel';
import { trytonConnections, type TrytonConnection, type TrytonSettings } from './tables';

/** The connector's name as an import channel, a source of rows, an export channel and an export target. */
export const TRYTON = 'tryton';

export const TRYTON_OFFICE_PATH = '/office/connections/tryton';

const matchCompany = (companyId: number) => eq(trytonConnections.companyId, companyId);

export async function findTrytonConnection(db: Db, companyId: number): Promise<TrytonConnection | undefined> {
  const [connection] = await db.select().from(trytonConnections).where(matchCompany(companyId));
  return connection;
}

/** Also makes Tryton the company's export channel. */
export function saveTrytonConnection(db: Db, companyId: number, settings: TrytonSettings): Promise<void> {
  return db.transaction(async (transaction) => {
    await transaction
      .insert(trytonConnections)
      .values({ ...settings, companyId })
      .onConflictDoUpdate({ target: trytonConnections.companyId, set: { ...settings, importedAt: null } });
    await setExportChannel(transaction, companyId, TRYTON);
  });
}

export async function updateTrytonConnection(
  db: Db,
  companyId: number,
  changes: Partial<Pick<TrytonConnection, 'importedAt' | 'exportIssues'>>,
): Promise<void> {
  await db.update(trytonConnections).set(changes).where(matchCompany(companyId));
}

export function deleteTrytonConnection(db: Db, companyId: number): Promise<void> {
  return db.transaction(async (transaction) => {
    await transaction.delete(trytonConnections).where(matchCompany(companyId));
    if ((await getExportChannel(transaction, companyId)) === TRYTON)
      await setExportChannel(transaction, companyId, 'directory');
  });
}
