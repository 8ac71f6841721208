import { recordNames } from '@aco/domain/records/all';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { prepareOnce } from '../db/prepare-once';
import { named } from './record-sql';
import { listNewXidRanges, writtenBy, writtenSince, type Snapshot } from './snapshot';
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

// One index probe for each table and range of transaction ids, so that a pull with nothing new costs the same at any
// size. The ranges leave out running transactions, whose uncommitted rows a probe would otherwise have to skip.
const lowestXids = Object.fromEntries(
  [...recordNames, 'tombstones', 'customerAgents'].map((table) => [
    table,
    sql<string | null>`min((
      select min(xid) from ${named(table)} where company_id = viewer_company and xid between first_xid and last_xid))`,
  ]),
);

// The subqueries hide the arrays' lengths from the planner, so that it reuses one plan.
const prepareLowestXids = prepareOnce((db) =>
  db
    .select(lowestXids)
    .from(
      sql`(select ${sql.placeholder('companyId')}::int as viewer_company, first_xid, last_xid
        from unnest((select ${sql.placeholder('firstXids')}::bigint[]), (select ${sql.placeholder('lastXids')}::bigint[]))
          as ranges (first_xid, last_xid)) parameters`,
    )
    .prepare('lowest_xids'),
);

export async function readChanges(db: Db, viewer: Viewer, since: Snapshot, until: Snapshot): Promise<Changes> {
  const { companyId, agentCode, role } = viewer;
  const ranges = listNewXidRanges(since, until);
  const [lowestXid = {}] = await prepareLowestXids(db).execute({
    companyId,
    firstXids: ranges.map((range) => range.firstXid),
    lastXids: ranges.map((range) => range.lastXid),
  });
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
