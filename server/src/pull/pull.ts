import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import { pullLine } from '@aco/domain/protocol/pull';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { readChanges } from './changes';
import { readCursor, writeCursor, type Cursor, type Place } from './cursor';
import { fillPage, partsOf, windowStart } from './fill-page';
import { planFirstDownload, progressAt, type FirstDownload } from './first-download';
import { readOutlook, type Outlook } from './outlook';
import { includesSnapshot, type Snapshot } from './snapshot';

interface Page {
  gzipped: Buffer;
  cursor: string;
  progress: number;
}

interface Packed {
  gzipped: Buffer;
  next: Place | null;
}

const SHARED_FOR_MS = 10 * 60_000;
const SHARED_BYTES = 64 * 1024 * 1024;

/** Leaves most of the connection pool to orders when every device pulls an import at once. */
const MAX_CONCURRENT_PAGES = 4;

/** Below this, handing a text to the thread pool costs more than compressing it. */
const MIN_ASYNC_GZIP_LENGTH = 4_000;
const gzipAsync = promisify(gzip);

const compressText = (text: string) =>
  text.length < MIN_ASYNC_GZIP_LENGTH ? Promise.resolve(gzipSync(text)) : gzipAsync(text, { level: 3 });

/** Creates the function that returns the next page of a pull. */
export function createPull(context: Pick<Context, 'db' | 'now'>) {
  const firstDownloads = new LRUCache<string, FirstDownload>({ max: 1_000, ttl: SHARED_FOR_MS });
  const sharedPages = new LRUCache<string, Packed>({
    ttl: SHARED_FOR_MS,
    maxSize: SHARED_BYTES,
    sizeCalculation: (page) => page.gzipped.length,
  });

  async function readFirstDownloadPage(db: Db, { viewer, epoch, snapshot, end }: Outlook, { unfinished }: Cursor) {
    const planKey = JSON.stringify([epoch, viewer.companyId, end.lastImportAt]);
    const plan = firstDownloads.get(planKey) ?? (await planFirstDownload(db, viewer.companyId, snapshot));
    firstDownloads.set(planKey, plan, { noUpdateTTL: true });

    // A request that started after this one may have made the plan, with rows that this transaction cannot read.
    const windowEnd = includesSnapshot(snapshot, plan.until) ? { ...plan.until, at: snapshot.at } : snapshot;
    const { until, place: position } = unfinished ?? { until: windowEnd, place: windowStart };
    const pageKey = JSON.stringify([epoch, viewer.companyId, viewer.role, until.xmax, until.xip, position]);
    let page = sharedPages.get(pageKey);
    if (!page) {
      const { text, next } = await fillPage({ db, viewer, changes: null, until }, position);
      page = { gzipped: await compressText(text + pullLine('more')), next };
      if (partsOf(viewer.role, true)[position.part]?.shared) sharedPages.set(pageKey, page);
    }
    return { ...page, until, progress: page.next ? progressAt(plan, viewer.role, page.next) : 1 };
  }

  async function readChangesPage(db: Db, { viewer, snapshot, end }: Outlook, since: Snapshot, { unfinished }: Cursor) {
    const { until, place: position } = unfinished ?? { until: snapshot, place: windowStart };
    const changes = await readChanges(db, viewer, since, until);
    const { text, next } = await fillPage({ db, viewer, changes, until }, position);
    // A row that changes again between two pages leaves their window. So only a window that opens and ends
    // within one transaction proves that the device has everything.
    const lastLine = unfinished || next ? pullLine('more') : pullLine('done', '', JSON.stringify(end));
    // Not awaited, so that the connection is free during the compression.
    return { gzipped: compressText(text + lastLine), next, until, progress: 1 };
  }

  const readPage = (caller: Caller, cursorText: string | null) =>
    context.db.transaction(
      async (db) => {
        const outlook = await readOutlook(db, caller, context.now());
        const cursor = readCursor(cursorText, outlook, outlook.snapshot);
        const { since } = cursor;
        const { gzipped, next, until, progress } = since
          ? await readChangesPage(db, outlook, since, cursor)
          : await readFirstDownloadPage(db, outlook, cursor);
        const nextCursor = next ? { since, unfinished: { until, place: next } } : { since: until };
        return { gzipped, progress, cursor: writeCursor(nextCursor, outlook) };
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );

  const limitConcurrency = pLimit(MAX_CONCURRENT_PAGES);
  return async (caller: Caller, cursorText: string | null): Promise<Page> => {
    const page = await limitConcurrency(readPage, caller, cursorText);
    return { ...page, gzipped: await page.gzipped };
  };
}
