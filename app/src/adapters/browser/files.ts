import type { Files } from '../../core/device';
import { indexedDb } from './indexed-db';

/** By path. A blob from IndexedDB stays on disk, so its object URL holds only a handle in memory. */
const objectUrls = new Map<string, string>();

const getDescendantRange = (directory: string) => IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);

function revokeObjectUrl(path: string) {
  const url = objectUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(path);
}

export const files: Files = {
  async write(path, bytes) {
    await (await indexedDb).put('files', new Blob([bytes as Uint8Array<ArrayBuffer>]), path);
    revokeObjectUrl(path);
  },

  async read(path) {
    const blob = await (await indexedDb).get('files', path);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },

  async uri(path) {
    const blob = await (await indexedDb).get('files', path);
    if (!blob) return null;
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },

  async list(directory) {
    const { store } = (await indexedDb).transaction('files');
    const range = getDescendantRange(directory);
    const [paths, blobs] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
    return paths
      .map((path, index) => ({ name: path.slice(directory.length + 1), size: blobs[index]?.size ?? 0 }))
      .filter(({ name }) => !name.includes('/'));
  },

  async remove(path) {
    const { store, done } = (await indexedDb).transaction('files', 'readwrite');
    const range = getDescendantRange(path);
    const [descendants] = await Promise.all([store.getAllKeys(range), store.delete(range), store.delete(path), done]);
    [path, ...descendants].forEach(revokeObjectUrl);
  },
};
