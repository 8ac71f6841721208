import type { Account } from '../session/account';
import type { Answer } from '../session/http';

/** A file on the server and its location in the cache. Cached files are never revalidated. */
export interface RemoteFile {
  urlPath: string;
  /** Relative to the account's directory. Path segments and `fileName` must match `[A-Za-z0-9._-]+`. */
  directory: string;
  fileName: string;
}

export type HashedFileKind = 'thumbnails' | 'pictures' | 'attachments';

export const getHashedFile = (kind: HashedFileKind, hash: string): RemoteFile => ({
  urlPath: `/files/${kind}/${hash}`,
  directory: kind,
  fileName: hash,
});

const getCachePath = (account: Account, { directory, fileName }: Omit<RemoteFile, 'urlPath'>) =>
  `${account.directory}/${directory}/${fileName}`;

/** Returns a URI that an image component can display, or null if `file` is not cached. */
export const getCachedUri = (account: Account, file: RemoteFile): Promise<string | null> =>
  account.device.files.uri(getCachePath(account, file));

/** Returns null if `file` is not cached. */
export const readCachedFile = (account: Account, file: RemoteFile): Promise<Uint8Array | null> =>
  account.device.files.read(getCachePath(account, file));

async function readOrDownloadFile(account: Account, file: RemoteFile): Promise<Answer<Uint8Array>> {
  const cachedBytes = await readCachedFile(account, file);
  return cachedBytes ? { ok: true, value: cachedBytes } : downloadFile(account, file);
}

/** Downloads `file` and caches it, replacing any cached copy. */
export async function downloadFile(account: Account, file: RemoteFile): Promise<Answer<Uint8Array>> {
  const { device, api, store } = account;
  const response = await api.download(file.urlPath);
  // Sign-out closes the store and clears the cache; a download that finishes later must not repopulate it.
  if (response.ok && store.isOpen()) {
    // The caller can still use the bytes when the disk is full.
    await device.files.write(getCachePath(account, file), response.value).catch((error) => device.reportFault(error));
  }
  return response;
}

/** By cache path. A second write of a file would invalidate a URI that is already displayed. */
const pendingLoads = new Map<string, Promise<Answer<Uint8Array>>>();

/** Reads `file` from the cache, downloading and caching it on a miss. Concurrent calls share one download. */
export function loadFile(account: Account, file: RemoteFile): Promise<Answer<Uint8Array>> {
  const cachePath = getCachePath(account, file);
  const load =
    pendingLoads.get(cachePath) ?? readOrDownloadFile(account, file).finally(() => pendingLoads.delete(cachePath));
  pendingLoads.set(cachePath, load);
  return load;
}

/** Like `getCachedUri`, but downloads `file` on a miss. Returns null if the download fails. */
export async function loadFileUri(account: Account, file: RemoteFile): Promise<string | null> {
  const cachedUri = await getCachedUri(account, file);
  if (cachedUri) return cachedUri;
  await loadFile(account, file);
  return getCachedUri(account, file);
}

/** Deletes the files in `directory` that are not in `retainedNames`, and returns the remaining ones. */
export async function pruneCache(
  account: Account,
  directory: string,
  retainedNames: ReadonlySet<string>,
): Promise<{ name: string; size: number }[]> {
  const { files } = account.device;
  const cachedFiles = await files.list(`${account.directory}/${directory}`);
  for (const { name } of cachedFiles) {
    if (!retainedNames.has(name)) await files.remove(getCachePath(account, { directory, fileName: name }));
  }
  return cachedFiles.filter(({ name }) => retainedNames.has(name));
}
