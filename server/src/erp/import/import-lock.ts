import { withLock, type Connection, type Database } from '../../db/connect';

/** At most this many imports of one server process run at a time. */
const QUEUE_COUNT = 4;

const queueTailsByPool = new WeakMap<Database, Promise<unknown>[]>();

/**
 * Runs `work` while no other import of the company runs on any server. Imports wait in memory first: waiting for the
 * database lock holds a connection, so a burst of them would leave none for orders, or for the running import.
 */
export function withImportLock<Result>(
  db: Database,
  companyId: number,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const queueTails = queueTailsByPool.get(db) ?? [];
  queueTailsByPool.set(db, queueTails);
  const queueIndex = companyId % QUEUE_COUNT;
  const result = Promise.allSettled([queueTails[queueIndex]]).then(() => withLock(db, `import:${companyId}`, work));
  queueTails[queueIndex] = result;
  return result;
}
