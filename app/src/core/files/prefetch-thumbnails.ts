import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';
import type { Unsubscribe } from '../device';
import type { Account } from '../session/account';
import { readFact, writeFact } from '../session/facts';
import { getHashedFile, loadFile, pruneCache, type HashedFileKind } from './file-cache';

const PREFETCH_LIMIT_BYTES = 100_000_000;
const QUERY_PAGE_SIZE = 500;
const CONCURRENT_DOWNLOADS = 3;

const wasSold = sql`exists (select 1 from sales_lines where sales_lines.item_code = image.item_code)`;

const selectImagePage = (db: Db, condition: SQL, afterId: number) =>
  db.values<[id: number, hash: string]>(sql`
    select entry.id, image.hash from catalog_entries entry cross join item_images image on image.item_code = entry.code
    where entry.id > ${afterId} and ${condition} order by entry.id limit ${QUERY_PAGE_SIZE}`);

/** Deletes the cached files that the mirror no longer references, and returns the remaining ones. */
async function pruneUnreferencedFiles(account: Account, kind: HashedFileKind) {
  const cachedFiles = await account.device.files.list(`${account.directory}/${kind}`);
  if (cachedFiles.length === 0) return [];
  const referenced = await account.store.read((db) =>
    db.values<[string]>(sql`
      select distinct hash from ${sql.raw(kind === 'attachments' ? 'attachments' : 'item_images')}
      where hash in (select value ->> 'name' from json_each(${JSON.stringify(cachedFiles)}))`),
  );
  return pruneCache(account, kind, new Set([...referenced.flat(), account.profile().company.logoHash]));
}

/**
 * Downloads missing thumbnails, those of items with sales first, until the cached ones total `limitBytes`.
 * Returns false if `signal` or a connection failure interrupted it.
 */
export async function prefetchThumbnails(
  account: Account,
  { limitBytes = PREFETCH_LIMIT_BYTES, signal }: { limitBytes?: number; signal?: AbortSignal } = {},
): Promise<boolean> {
  await pruneUnreferencedFiles(account, 'attachments');
  await pruneUnreferencedFiles(account, 'pictures');
  const cachedFiles = await pruneUnreferencedFiles(account, 'thumbnails');
  const visitedHashes = new Set(cachedFiles.map(({ name }) => name));
  let totalBytes = cachedFiles.reduce((total, { size }) => total + size, 0);

  for (const condition of [wasSold, sql`true`]) {
    let page = await account.store.read((db) => selectImagePage(db, condition, 0));
    while (page.length > 0) {
      const pendingHashes = [...new Set(page.map(([, hash]) => hash))].filter((hash) => !visitedHashes.has(hash));
      pendingHashes.forEach((hash) => visitedHashes.add(hash));
      while (pendingHashes.length > 0) {
        if (totalBytes >= limitBytes) return true;
        const files = pendingHashes.splice(0, CONCURRENT_DOWNLOADS).map((hash) => getHashedFile('thumbnails', hash));
        for (const response of await Promise.all(files.map((file) => loadFile(account, file)))) {
          if (response.ok) totalBytes += response.value.length;
          else if (response.why !== 'refused') return false;
        }
        if (signal?.aborted) return false;
      }
      const lastId = Math.max(...page.map(([id]) => id));
      page = await account.store.read((db) => selectImagePage(db, condition, lastId));
    }
  }
  return true;
}

/** After each pull, prefetches if the media changed since the last complete prefetch. */
export function startThumbnailPrefetch(account: Account): Unsubscribe {
  const { device, status, store } = account;
  const abortController = new AbortController();
  const { signal } = abortController;
  let isRunning = false;

  async function prefetchIfStale() {
    isRunning = true;
    try {
      const revision = await store.read((db) => readFact(db, 'mediaRevision'));
      const isStale = revision !== (await store.read((db) => readFact(db, 'prefetchedMediaRevision')));
      if (isStale && (await prefetchThumbnails(account, { signal }))) {
        await store.write((db) => writeFact(db, 'prefetchedMediaRevision', revision));
      }
    } catch (error) {
      if (store.isOpen()) device.reportFault(error);
    } finally {
      isRunning = false;
    }
  }

  const unsubscribe = status.subscribe(({ lastPullAt }, previous) => {
    if (lastPullAt !== previous.lastPullAt && lastPullAt !== null && !isRunning) void prefetchIfStale();
  });
  return () => {
    abortController.abort();
    unsubscribe();
  };
}
