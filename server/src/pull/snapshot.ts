import { sql, type SQL } from 'drizzle-orm';

/** Which transactions had ended at some moment: all below `xmax`, except those in `xip`. */
export interface Snapshot {
  xmax: number;
  xip: number[];
  /** That moment by the server's clock, in milliseconds. It only tells when a cursor has expired. */
  at: number;
}

/** Reads the text of `pg_current_snapshot()`. */
export function parseSnapshot(text: string, at: Date): Snapshot {
  const [, xmax, xip] = text.split(':');
  return { xmax: Number(xmax), xip: xip ? xip.split(',').map(Number) : [], at: at.getTime() };
}

/** Whether `current` sees every transaction that `other` sees. */
export const includesSnapshot = (current: Snapshot, other: Snapshot): boolean =>
  other.xmax <= current.xmax && current.xip.every((xid) => xid >= other.xmax || other.xip.includes(xid));

/** The inclusive ranges of the transaction ids that `until` sees and `since` does not. */
export function listNewXidRanges(since: Snapshot, until: Snapshot): { firstXid: number; lastXid: number }[] {
  const ranges = since.xip.filter((xid) => !until.xip.includes(xid)).map((xid) => ({ firstXid: xid, lastXid: xid }));
  let firstXid = since.xmax;
  // PostgreSQL lists `xip` in ascending order.
  for (const unseenXid of [...until.xip.filter((xid) => xid >= since.xmax), until.xmax]) {
    if (firstXid < unseenXid) ranges.push({ firstXid, lastXid: unseenXid - 1 });
    firstXid = unseenXid + 1;
  }
  return ranges;
}

/** Rows whose last write the snapshot sees. */
export const writtenBy = ({ xmax, xip }: Snapshot): SQL =>
  sql`(xid < ${xmax} and xid <> all(${sql.param(xip)}::bigint[]))`;

/** Rows whose last write it does not see, however late that transaction committed. */
export const writtenSince = (snapshot: Snapshot): SQL => sql`not ${writtenBy(snapshot)}`;
