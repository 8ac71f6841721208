import { recordNames } from '@aco/domain/records/all';
import { and, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { prepareOnce } from '../db/prepare-once';
import { named } from './record-sql';
import { writtenBy, writtenSince, type Snapshot } from './snapshot';
import { customerAgents } from './tables';
import type { Viewer } from './visibility';

/** What has happened since a snapshot, in outline. */
export interface Changes {
  since: Snapshot;
  /** For each table, the lowest `xid` among the rows written since; null if there are none. */
  lowestXid: Record<string, string | null>;
  /** The customers that came to or left the viewing agent within the window. */
  moved: string[];
}

// One index probe a table, and one more for each transaction that was in progress, so that a pull with nothing new
// costs the same at any size. For `xid = any(…)`, PostgreSQL would scan a table that a single import wrote.
const lowestXids = Object.fromEntries(
  [...recordNames, 'tombstones', 'customerAgents'].map((table) => {
    const selectLowestFrom = (bound: SQL) =>
      sql`(select min(xid) from ${named(table)} where company_id = viewer_company and xid >= ${bound})`;
    const lowestXid = sql<string | null>`least(
      ${selectLowestFrom(sql`since_xmax`)},
      (select min(open_xid) from unnest(since_xip) open_xid where open_xid = ${selectLowestFrom(sql`open_xid`)}))`;
    return [table, lowestXid];
  }),
);

const prepareLowestXids = prepareOnce((db) =>
  db
    .select(lowestXids)
    .from(
      sql`(select ${sql.placeholder('companyId')}::int as viewer_company, ${sql.placeholder('xmax')}::bigint as since_xmax,
        ${sql.placeholder('xip')}::bigint[] as since_xip) parameters`,
    )
    .prepare('lowest_xids'),
);

export async function readChanges(db: Db, viewer: Viewer, since: Snapshot, until: Snapshot): Promise<Changes> {
  const { companyId, agentCode, role } = viewer;
  const [lowestXid = {}] = await prepareLowestXids(db).execute({ companyId, ...since });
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
