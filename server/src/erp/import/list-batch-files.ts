import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import type { BatchFile } from './connector';
import { MEDIA_DIRECTORIES, parseMediaFile } from './media-connector';
import { BrokenFileError } from './problems';
import { openZipArchive } from './zip-archive';

/** Hidden files, temporary files of operating systems and Excel, and transfers in progress. */
const IGNORED_NAME = /(^|\/)(\.[^/]|~\$|__MACOSX\/|thumbs\.db$|desktop\.ini$)|\.(tmp|part|filepart|crdownload)$/i;

const README_NAME = /(^|\/)(read_?me|leggimi)(\.(txt|md|pdf))?$/i;

const isIgnored = (name: string) =>
  IGNORED_NAME.test(name) || (README_NAME.test(name) && !parseMediaFile({ name, path: '' }));

/** Lists regular files recursively. Symbolic links are not followed, since they could lead out of `directory`. */
export async function listDirectoryFiles(directory: string, namePrefix = ''): Promise<BatchFile[]> {
  const groups: BatchFile[][] = [];
  for (const entry of await readdir(directory, { withFileTypes: true })) {
    const file = { name: namePrefix + entry.name.normalize(), path: join(directory, entry.name) };
    if (isIgnored(file.name)) continue;
    if (entry.isDirectory()) groups.push(await listDirectoryFiles(file.path, `${file.name}/`));
    else if (entry.isFile()) groups.push([file]);
  }
  return groups.flat();
}

/** Entries are written under generated names, so no name in the archive decides where anything is written. */
async function unpackZip(file: BatchFile, outputDirectory: string): Promise<BatchFile[]> {
  const archive = await openZipArchive(file);
  try {
    await mkdir(outputDirectory, { recursive: true });
    const files: BatchFile[] = [];
    for (const name of archive.names.filter((each) => !isIgnored(each))) {
      const path = join(outputDirectory, randomUUID());
      await archive.extractEntry(name, path);
      files.push({ name: name.normalize().replace(/\p{Cc}/gu, ''), path, archiveName: file.name });
    }
    return files;
  } finally {
    archive.close();
  }
}

async function listPathFiles(path: string): Promise<BatchFile[]> {
  const name = basename(resolve(path));
  if (!existsSync(path)) {
    throw new BrokenFileError(name, { en: 'There is no such file or folder.', it: 'File o cartella inesistente.' });
  }
  if (!(await stat(path)).isDirectory()) return [{ name, path }];
  return listDirectoryFiles(path, MEDIA_DIRECTORIES.includes(name) ? `${name}/` : '');
}

/** Expands files, directories and ZIPs into one list. ZIPs are unpacked into `unpackDirectory`. */
export async function listBatchFiles(paths: readonly string[], unpackDirectory: string): Promise<BatchFile[]> {
  const groups: BatchFile[][] = [];
  for (const path of paths) {
    for (const file of await listPathFiles(path)) {
      const isArchive = /\.zip$/i.test(file.name) && !parseMediaFile(file);
      groups.push(isArchive ? await unpackZip(file, unpackDirectory) : [file]);
    }
  }
  return groups.flat();
}
