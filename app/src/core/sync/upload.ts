import { headers, type Endpoint } from '@aco/domain/protocol/endpoint';
import { uploads } from '@aco/domain/protocol/uploads';
import { and, eq } from 'drizzle-orm';
import type { Db, Store } from '../db/store';
import { settleTakeBack } from '../orders/settle-take-back';
import type { Api } from '../session/api';
import { jsonRequest, type Answer, type Trouble } from '../session/http';
import type { Entry } from './outbox';
import { outbox } from './tables';

type Row = typeof outbox.$inferSelect;

/** Notes the attempt before it is made, since from here on only the server knows whether it has the entry. */
async function begin(db: Db, seq: number, epoch: string): Promise<Row | undefined> {
  const stillQueued = and(eq(outbox.seq, seq), eq(outbox.state, 'queued'));
  const [entry] = await db.select().from(outbox).where(stillQueued);
  if (entry?.firstTriedIn === null) await db.update(outbox).set({ firstTriedIn: epoch }).where(stillQueued);
  return entry;
}

function postEntry(api: Api, { kind, payload, firstTriedIn, reply }: Row) {
  const endpoint: Endpoint = uploads[kind];
  const receipt = kind === 'order' ? (reply as Entry<'order'>['reply'])?.receipt : undefined;
  const historyHeaders = {
    ...(firstTriedIn && { [headers.firstTriedIn]: firstTriedIn }),
    ...(receipt && { [headers.orderReceipt]: receipt }),
  };
  return api.request({ ...jsonRequest(endpoint, payload), headers: historyHeaders }) as Promise<Answer<{ id: string }>>;
}

/** Only our server's answer, naming the entry, is final. */
function outcomeOf(entry: Row, answer: Answer<{ id: string }>): Partial<Row> {
  if (answer.ok && answer.value.id === entry.id) return { state: 'delivered', reply: answer.value, failures: 0 };
  if ('refusal' in answer && answer.refusal.id === entry.id) return { state: 'refused', refusal: answer.refusal };
  return { failures: entry.failures + 1 };
}

/**
 * Tries each queued entry once, oldest first. A failed entry blocks only those that depend on it.
 * Returns the failure that aborted the run, if it applies to every entry, and null otherwise.
 */
export async function uploadOutbox(store: Store, api: Api, epoch: string): Promise<Trouble | null> {
  const queuedEntries = await store.read((db) =>
    db
      .select({ seq: outbox.seq, kind: outbox.kind, id: outbox.id, dependsOn: outbox.dependsOn })
      .from(outbox)
      .where(eq(outbox.state, 'queued'))
      .orderBy(outbox.seq),
  );
  const blockedIds = new Set<string>();

  for (const { seq, kind, id, dependsOn } of queuedEntries) {
    if (blockedIds.has(dependsOn)) blockedIds.add(id);
    // The server can cancel an id before its order arrives, so an order that keeps failing can still be taken back.
    const isBlocked = blockedIds.has(id) && kind !== 'takeBack';
    const entry = isBlocked ? undefined : await store.write((db) => begin(db, seq, epoch));
    if (!entry) continue;

    const response = await postEntry(api, entry);
    const failure = response.ok ? null : response.why;
    if (failure === 'offline' || failure === 'signed-out' || failure === 'update-needed') return failure;

    const outcome = outcomeOf(entry, response);
    await store.write(async (db) => {
      await db.update(outbox).set(outcome).where(eq(outbox.seq, seq));
      if (entry.kind === 'takeBack') await settleTakeBack(db, seq);
    });
    if (!outcome.state) blockedIds.add(id);
  }
  return null;
}
