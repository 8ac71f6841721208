import { gt } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { addMilliseconds, DAY_MS } from '../durations';
import { installation } from '../pull/tables';

/** The time allowed after a restore for the ERP's files and the devices to bring back the lost customers. */
const RECOVERY_DAYS = 14;

/** Whether a restore has ended `epoch`, which a device reports. Undefined stands for the current one. */
export async function isEarlierEpoch(db: Db, epoch: string | undefined): Promise<boolean> {
  if (!epoch) return false;
  const [current] = await db.select({ epoch: installation.epoch }).from(installation);
  return current?.epoch !== epoch;
}

export async function isRecoveringFromRestore(db: Db, now: Date): Promise<boolean> {
  const isRecent = gt(installation.restoredAt, addMilliseconds(now, -RECOVERY_DAYS * DAY_MS));
  return (await db.$count(installation, isRecent)) > 0;
}
