import type { PdfImage } from '@aco/domain/pdf/images';
import { getHashedFile, loadFile, readCachedFile, type HashedFileKind } from '../../files/file-cache';
import type { Account } from '../../session/account';

const DOWNLOAD_TIMEOUT_MS = 3_000;

export type ImageLoader = (kind: HashedFileKind, hash: string | null) => Promise<PdfImage | null>;

/** After one download times out, the loader reads only the cache, so that a weak signal cannot stall an export. */
export function createImageLoader(account: Account): ImageLoader {
  let hasTimedOut = false;
  return async (kind, hash) => {
    if (!hash) return null;
    const file = getHashedFile(kind, hash);
    const cachedBytes = await readCachedFile(account, file);
    if (cachedBytes) return { alias: file.urlPath, bytes: cachedBytes };
    if (hasTimedOut) return null;

    let timer: ReturnType<typeof setTimeout>;
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), DOWNLOAD_TIMEOUT_MS);
    });
    const response = await Promise.race([loadFile(account, file), timeout]).finally(() => clearTimeout(timer));
    hasTimedOut ||= response === null;
    return response?.ok ? { alias: file.urlPath, bytes: response.value } : null;
  };
}
