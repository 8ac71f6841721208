import { recordNames } from '@aco/domain/records/all';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { named } from './record-sql';
import { writtenBy, writtenSince, type Snapshot } from './snapshot';
import { customerAgents, installation } from './tables';
import type { Viewer } from './visibility';

/** What has happened since a snapshot, in outline. */
export interface Changes {
  since: Snapshot;
  /** For each table, the lowest `xid` among the rows written since; null if there are none. */
  lowestXid: Record<string, string | null>;
  /** The customers that came to or left the viewing agent within the window. */
  moved: string[];
}

// Two index probes a table, so that a pull with nothing new costs the same at any size.
const lowestXids = Object.fromEntries(
  [...recordNames, 'tombstones', 'customerAgents'].map((table) => {
    const lowest = sql`select min(xid) from ${named(table)} where company_id = ${sql.placeholder('companyId')}`;
    const either = sql<string | null>`least(
      (${lowest} and xid >= ${sql.placeholder('xmax')}),
      (${lowest} and xid = any(${sql.placeholder('xip')}::bigint[])))`;
    return [table, either];
  }),
);

export async function changesBetween(db: Db, viewer: Viewer, since: Snapshot, until: Snapshot): Promise<Changes> {
  const { companyId, agentCode, role } = viewer;
  const [lowestXid = {}] = await db
    .select(lowestXids)
    .from(installation)
    .prepare('lowest_xids')
    .execute({ companyId, ...since });
  if (role !== 'agent' || !lowestXid.customerAgents) return { since, lowestXid, moved: [] };

  const moves = await db
    .select({ code: customerAgents.customerCode })
    .from(customerAgents)
    .where(
      and(
        eq(customerAgents.companyId, companyId),
        eq(customerAgents.agentCode, agentCode),
        gte(customerAgents.xid, Number(lowestXid.customerAgents)),
        writtenSince(since),
        writtenBy(until),
      ),
    );
  return { since, lowestXid, moved: moves.map((move) => move.code) };
}
