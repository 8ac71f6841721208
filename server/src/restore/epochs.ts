import { limits } from '@aco/domain/limits';
import { gt } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { addMilliseconds, DAY_MS } from '../durations';
import { installation } from '../pull/tables';

/** Whether a restore has ended `epoch`, which a device reports. Undefined stands for the current one. */
export async function isEarlierEpoch(db: Db, epoch: string | undefined): Promise<boolean> {
  if (!epoch) return false;
  const [current] = await db.select({ epoch: installation.epoch }).from(installation);
  return current?.epoch !== epoch;
}

/** Like `isEarlierEpoch`, but a device's claim is not enough: there was a restore within `limits.keptDays`. */
export async function wasRestoredRecently(db: Db, epoch: string | undefined, now: Date): Promise<boolean> {
  const isRecent = gt(installation.restoredAt, addMilliseconds(now, -limits.keptDays * DAY_MS));
  return (await isEarlierEpoch(db, epoch)) && (await db.$count(installation, isRecent)) > 0;
}
