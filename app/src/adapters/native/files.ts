/* eslint-disable @typescript-eslint/require-await -- expo-file-system throws synchronously, and Files must reject */
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from '../../core/device';

/** modules/private-storage excludes this directory from iOS backups. */
const ROOT_DIRECTORY = 'files';

const getFile = (path: string) => new File(Paths.document, ROOT_DIRECTORY, path);
export const getDirectory = (path: string) => new Directory(Paths.document, ROOT_DIRECTORY, path);

export const files: Files = {
  async write(path, bytes) {
    const temporaryFile = new File(Paths.cache, randomUUID());
    temporaryFile.create();
    temporaryFile.write(bytes);
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(file, { overwrite: true });
  },

  async read(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },

  async uri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async list(path) {
    const directory = getDirectory(path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map(({ name, size }) => ({ name, size }));
  },

  async remove(path) {
    // `exists` is true only for the class that matches the entry's type.
    [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete();
  },
};
