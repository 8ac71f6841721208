import { limits } from '@aco/domain/limits';
import type { BodyOf, ReplyOf } from '@aco/domain/protocol/endpoint';
import type { UploadKind, uploads } from '@aco/domain/protocol/uploads';
import { and, eq, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';
import { outbox } from './tables';

export type PayloadOf<Kind extends UploadKind> = BodyOf<(typeof uploads)[Kind]> & { id: string };

export type Entry<Kind extends UploadKind> = Omit<typeof outbox.$inferSelect, 'payload' | 'reply'> & {
  payload: PayloadOf<Kind>;
  reply: ReplyOf<(typeof uploads)[Kind]> | null;
};

/** Call it in the transaction that makes the change. A sync follows by itself. */
export async function enqueue<Kind extends UploadKind>(
  db: Db,
  { at, ...entry }: { kind: Kind; payload: PayloadOf<Kind>; at: Date; dependsOn?: string },
): Promise<void> {
  await db.insert(outbox).values({ ...entry, id: entry.payload.id, queuedAt: at.toISOString() });
}

/** Entries of one kind, oldest first. */
export async function entriesOf<Kind extends UploadKind>(db: Db, kind: Kind, where?: SQL): Promise<Entry<Kind>[]> {
  const entries = await db
    .select()
    .from(outbox)
    .where(and(eq(outbox.kind, kind), where))
    .orderBy(outbox.seq);
  return entries as Entry<Kind>[];
}

/** Entries that a person should look at. Those that keep failing are still retried. */
export const needsAttention = sql`(${outbox.state} = 'refused'
  or (${outbox.state} = 'queued' and ${outbox.failures} >= ${limits.failuresBeforeAttention}))`;

export interface OutboxCounts {
  pending: number;
  /** Pending entries that have failed at least once. */
  failing: number;
  attention: number;
}

export async function countOutbox(db: Db): Promise<OutboxCounts> {
  const countOf = (where: SQL) => sql<number>`count(*) filter (where ${where})`;
  const [counts = { pending: 0, failing: 0, attention: 0 }] = await db
    .select({
      pending: countOf(eq(outbox.state, 'queued')),
      failing: countOf(sql`${outbox.state} = 'queued' and ${outbox.failures} > 0`),
      attention: countOf(needsAttention),
    })
    .from(outbox)
    .where(inArray(outbox.state, ['queued', 'refused']));
  return counts;
}

const delivered = eq(outbox.state, 'delivered');

/** A restored server may have lost anything that it had taken. */
export async function offerAgain(db: Db): Promise<void> {
  await db.update(outbox).set({ state: 'queued', keptSince: null }).where(delivered);
}

/** Counts by the server's clock, so that a device's wrong one drops nothing early. */
export async function dropOldDeliveries(db: Db, serverTime: string): Promise<void> {
  const cutOff = new Date(Date.parse(serverTime) - limits.keptDays * 86_400_000).toISOString();
  const [fresh, old] = [and(delivered, isNull(outbox.keptSince)), and(delivered, lt(outbox.keptSince, cutOff))];
  // Even a write that matches no row would re-run every query that shows the outbox.
  if (await db.$count(outbox, fresh)) await db.update(outbox).set({ keptSince: serverTime }).where(fresh);
  if (await db.$count(outbox, old)) await db.delete(outbox).where(old);
}
