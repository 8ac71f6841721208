import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { writeFileAtomically } from '../restore/durable-files';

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

async function copyFileAtomically(sourcePath: string, path: string): Promise<void> {
  const source = await open(sourcePath);
  try {
    await writeFileAtomically(path, source.createReadStream());
  } finally {
    await source.close();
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
  // A file under its hash is always complete, because it was written atomically.
  if (existsSync(path)) return hash;
  await (typeof content === 'string' ? copyFileAtomically(content, path) : writeFileAtomically(path, content));
  return hash;
}
