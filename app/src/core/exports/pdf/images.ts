import { getHashedFile, loadFile, readCachedFile, type HashedFileKind } from '../../files/file-cache';
import type { Account } from '../../session/account';
import type { Box, PdfWriter } from './pdf-writer';

export interface PdfImage {
  /** jsPDF embeds images with the same alias once. */
  alias: string;
  bytes: Uint8Array;
}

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

    const timeout = new Promise<null>((resolve) => setTimeout(() => resolve(null), DOWNLOAD_TIMEOUT_MS));
    const response = await Promise.race([loadFile(account, file), timeout]);
    hasTimedOut ||= response === null;
    return response?.ok ? { alias: file.urlPath, bytes: response.value } : null;
  };
}

/** Returns the size at which `image` fits `box`, or null if it is missing or cannot be decoded. */
export function fitImage(writer: PdfWriter, image: PdfImage | null, box: Pick<Box, 'width' | 'height'>) {
  if (!image) return null;
  try {
    const { width, height } = writer.document.getImageProperties(image.bytes);
    const scale = Math.min(box.width / width, box.height / height);
    return Number.isFinite(scale) ? { width: width * scale, height: height * scale } : null;
  } catch {
    return null;
  }
}

/** Draws `image` centred in `box`, and returns whether it could. */
export function drawImage(writer: PdfWriter, image: PdfImage | null, box: Box): boolean {
  const size = fitImage(writer, image, box);
  if (!image || !size) return false;
  const x = box.x + (box.width - size.width) / 2;
  const y = box.y + (box.height - size.height) / 2;
  writer.document.addImage(image.bytes, 'JPEG', x, y, size.width, size.height, image.alias, 'NONE');
  return true;
}
