import { dayIn } from '@aco/domain/days';
import { headers } from '@aco/domain/protocol/endpoint';
import { headOf, PULL_PATH, pullEnd, type PullEnd } from '@aco/domain/protocol/pull';
import { deferCheckpoint } from '../db/checkpoint';
import type { Db, Store } from '../db/store';
import type { Api } from '../session/api';
import { readFact, writeFact } from '../session/facts';
import type { Answer } from '../session/http';
import { applyStagedSteps } from './apply';
import { countOutbox, dropOldDeliveries, offerAgain } from './outbox';
import { stagePage } from './staging';

interface Page {
  lines: string[];
  cursor: string;
  progress: number;
  /** Set on the last page. */
  end: PullEnd | null;
}

async function readPage(response: Response): Promise<Page> {
  const cursor = response.headers.get(headers.cursor);
  const lines = (await response.text()).trimEnd().split('\n');
  const lastLine = lines.pop() ?? '';
  const { step } = headOf(lastLine);
  if (!cursor || (step !== 'more' && step !== 'done')) throw new Error('Not a whole page');

  const end = step === 'done' ? pullEnd.parse((JSON.parse(lastLine) as unknown[])[2]) : null;
  return { lines, cursor, end, progress: Number(response.headers.get(headers.progress)) };
}

async function completePull(store: Store, db: Db, end: PullEnd, pulledAt: number): Promise<{ restored: boolean }> {
  const hasChanges = await applyStagedSteps(db, dayIn(end.profile.company.timeZone, new Date(end.serverTime)));
  if (hasChanges) await deferCheckpoint(store, db);
  const knownEpoch = await readFact(db, 'epoch');
  const restored = knownEpoch !== null && knownEpoch !== end.profile.epoch;
  if (restored) await offerAgain(db);
  await dropOldDeliveries(db, end.serverTime);
  await writeFact(db, 'epoch', end.profile.epoch);
  await writeFact(db, 'lastPull', { ...end, at: pulledAt });
  await writeFact(db, 'sessionSeenAt', pulledAt);
  return { restored };
}

/** Fetches pages until the server says that nothing is left, then applies them all at once. */
export async function pullChanges(
  store: Store,
  api: Api,
  { now, onProgress }: { now: () => Date; onProgress: (progress: number) => void },
): Promise<Answer<{ restored: boolean }>> {
  const { pending } = await store.read(countOutbox);
  const fetchPage = (cursor: string | null) =>
    api.request({ path: PULL_PATH, body: { cursor, pending }, timeoutMs: 90_000, read: readPage });

  let answer = await fetchPage(await store.read((db) => readFact(db, 'cursor')));
  while (answer.ok) {
    const { lines, cursor, progress, end } = answer.value;
    onProgress(progress);
    if (end) {
      const value = await store.writeWithoutFlush(async (db) => {
        await stagePage(db, lines, cursor);
        return completePull(store, db, end, now().getTime());
      });
      return { ok: true, value };
    }
    [answer] = await Promise.all([fetchPage(cursor), store.writeWithoutFlush((db) => stagePage(db, lines, cursor))]);
  }
  return answer;
}
