import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { copyFile, mkdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';

export const mediaKinds = ['thumbnails', 'pictures', 'attachments', 'documents'] as const;
export type MediaKind = (typeof mediaKinds)[number];

/** The path of a file, or its bytes. */
export type MediaContent = string | Buffer;

export const getMediaDirectory = (context: Context, company: StoredCompany, kind: MediaKind): string =>
  resolve(context.dataDir, company.code, 'media', kind);

export function getMediaPath(context: Context, company: StoredCompany, kind: MediaKind, hash: string): string {
  return resolve(getMediaDirectory(context, company, kind), hash.slice(0, 2), hash);
}

export const HASH_PATTERN = /^[0-9a-f]{32}$/;

export async function hashContent(content: MediaContent): Promise<string> {
  const hash = createHash('sha256');
  const chunks = typeof content === 'string' ? createReadStream(content, { highWaterMark: 1 << 18 }) : [content];
  for await (const chunk of chunks) hash.update(chunk as Buffer);
  return hash.digest('hex').slice(0, 32);
}

/** A file under its hash is always complete, so its existence means that the work was done. */
export async function writeAtomically(path: string, content: MediaContent): Promise<void> {
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await (typeof content === 'string' ? copyFile(content, temporaryPath) : writeFile(temporaryPath, content));
    // Newer versions of libuv copy the source's modification time, by which `deleteUnusedMedia` measures a file's age.
    const storedAt = new Date();
    await utimes(temporaryPath, storedAt, storedAt);
    await rename(temporaryPath, path);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}

/** Stores `content` unchanged and returns its hash. */
export async function storeFile(
  context: Context,
  company: StoredCompany,
  kind: 'attachments' | 'documents',
  content: MediaContent,
): Promise<string> {
  const hash = await hashContent(content);
  const path = getMediaPath(context, company, kind, hash);
  if (!existsSync(path)) await writeAtomically(path, content);
  return hash;
}
