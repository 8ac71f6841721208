import { recordNames } from '@aco/domain/records/all';
import type { Role } from '@aco/domain/records/company';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/connect';
import type { Place } from './cursor';
import { partsOf } from './fill-page';
import { listOf, named } from './record-sql';
import type { Snapshot } from './snapshot';

/**
 * Devices that start a first download at about the same time share one window, and so can share its pages.
 * Each then catches up from that window's end, as after any other.
 */
export interface FirstDownload {
  until: Snapshot;
  rowCounts: Record<string, number>;
}

export async function planFirstDownload(db: Db, companyId: number, until: Snapshot): Promise<FirstDownload> {
  const counts = recordNames.map(
    (record) =>
      sql`(select count(*)::int from ${named(record)} where company_id = ${companyId}) as ${sql.identifier(record)}`,
  );
  const { rows } = await db.execute<Record<string, number>>(sql`select ${listOf(counts)}`);
  return { until, rowCounts: rows[0] ?? {} };
}

/** From 0 to 1, by the whole company's rows: near enough for a progress bar. */
export function progressAt({ rowCounts }: FirstDownload, role: Role, place: Place): number {
  const sizes = partsOf(role, true).map((part) => rowCounts[part.record] ?? 0);
  const rowsBefore = (part: number) => sizes.slice(0, part).reduce((total, size) => total + size, 0);
  const share = (rowsBefore(place.part) + place.rowsSent) / Math.max(rowsBefore(sizes.length), 1);
  return Math.min(Math.floor(share * 100) / 100, 1);
}
