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

/** Rows whose last write the snapshot sees. */
export const writtenBy = ({ xmax, xip }: Snapshot): SQL =>
  sql`(xid < ${xmax} and xid <> all(${sql.param(xip)}::bigint[]))`;

/** Rows whose last write it does not see, however late that transaction committed. */
export const writtenSince = (snapshot: Snapshot): SQL => sql`not ${writtenBy(snapshot)}`;
