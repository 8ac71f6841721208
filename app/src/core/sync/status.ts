import { limits } from '@aco/domain/limits';
import type { Profile } from '@aco/domain/protocol/auth';
import type { Db } from '../db/store';
import type { Unsubscribe } from '../device';
import { readFact } from '../session/facts';
import type { Trouble } from '../session/http';
import { countOutbox, type OutboxCounts } from './outbox';

/** The part of the status that the database holds. Times are by the device's clock, in milliseconds. */
interface SavedStatus extends OutboxCounts {
  /** Null until the first download is complete. */
  profile: Profile | null;
  lastPullAt: number | null;
  /** The older of the last pull and the last good ERP import: what statements are "as of". */
  dataAsOf: number | null;
  sessionSeenAt: number;
  /** How far the server's clock was ahead of the device's at the last pull. */
  clockOffset: number;
}

export interface SyncStatus extends SavedStatus {
  syncing: boolean;
  /** Of a first download, from 0 to 1. */
  progress: number;
  /** Why the last sync did not finish. */
  trouble: Trouble | 'storage-failed' | null;
}

export async function readSavedStatus(db: Db): Promise<SavedStatus> {
  const counts = await countOutbox(db);
  const sessionSeenAt = (await readFact(db, 'sessionSeenAt')) ?? 0;
  const pull = await readFact(db, 'lastPull');
  if (!pull) return { ...counts, sessionSeenAt, profile: null, lastPullAt: null, dataAsOf: null, clockOffset: 0 };

  const clockOffset = Date.parse(pull.serverTime) - pull.at;
  const dataAsOf = Math.min(pull.at, Date.parse(pull.lastImportAt ?? pull.serverTime) - clockOffset);
  return { ...counts, sessionSeenAt, profile: pull.profile, lastPullAt: pull.at, dataAsOf, clockOffset };
}

export const isStale = ({ dataAsOf }: SavedStatus, deviceNow: Date): boolean =>
  dataAsOf !== null && deviceNow.getTime() - dataAsOf > limits.staleAfterHours * 3_600_000;

/** The session has run out, or the server has refused it. Everything can be read, and the outbox is kept. */
export const isReadOnly = ({ sessionSeenAt }: SavedStatus, deviceNow: Date): boolean =>
  deviceNow.getTime() - sessionSeenAt > limits.sessionDays * 86_400_000;

export interface LiveStatus {
  get: () => SyncStatus;
  update: (change: Partial<SyncStatus>) => void;
  subscribe: (listener: (status: SyncStatus, before: SyncStatus) => void) => Unsubscribe;
}

export function createLiveStatus(saved: SavedStatus): LiveStatus {
  const listeners = new Set<(status: SyncStatus, before: SyncStatus) => void>();
  let status: SyncStatus = { ...saved, syncing: false, progress: 0, trouble: null };
  return {
    get: () => status,
    update(change) {
      const before = status;
      status = { ...before, ...change };
      // Screens depend on the profile by identity, and every pull brings a new copy.
      if (JSON.stringify(status.profile) === JSON.stringify(before.profile)) status.profile = before.profile;
      listeners.forEach((listener) => listener(status, before));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
