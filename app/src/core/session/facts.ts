import type { PullEnd } from '@aco/domain/protocol/pull';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/store';
import type { BaseMap } from '../map/base-map';
import type { MapArea } from '../map/download-area';
import { facts } from './tables';

/** The single values that an account keeps. Times are by the device's clock, in milliseconds. */
interface Facts {
  cursor: string;
  /** The server's epoch at the last pull. It outlives a sign-out, like the outbox that depends on it. */
  epoch: string;
  lastPull: PullEnd & { at: number };
  /** When the server last accepted the session; 0 once it has refused it. */
  sessionSeenAt: number;
  /** Order numbers are this series and the next count. */
  orderSeries: string;
  orderCount: number;
  /** The customer whose prices are shown. */
  activeCustomer: string;
  /** Set while the app shows only the active customer's catalog. */
  isPresenting: true;
  /** Incremented by each pull that changes any row. */
  mirrorRevision: number;
  /** Incremented by each pull that changes pictures or attachments. */
  mediaRevision: number;
  prefetchedMediaRevision: number;
  baseMap: BaseMap;
  mapArea: MapArea;
}

export async function readFact<Name extends keyof Facts>(db: Db, name: Name): Promise<Facts[Name] | null> {
  const [row] = await db.select().from(facts).where(eq(facts.name, name));
  return row ? (row.value as Facts[Name]) : null;
}

export async function writeFact<Name extends keyof Facts>(
  db: Db,
  name: Name,
  value: Facts[Name] | null,
): Promise<void> {
  if (value === null) await db.delete(facts).where(eq(facts.name, name));
  else await db.insert(facts).values({ name, value }).onConflictDoUpdate({ target: facts.name, set: { value } });
}
