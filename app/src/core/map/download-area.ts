import { MAP_TILES_PATH, type MapAreaPlan } from '@aco/domain/protocol/map';
import type { Account } from '../session/account';
import { writeFact } from '../session/facts';
import { getTrouble, type Trouble } from '../session/http';

const CONCURRENT_DOWNLOADS = 6;

/** The street tiles of the last complete download. */
export interface MapArea {
  version: string;
  maxZoom: number;
  byteCount: number;
}

type AreaDownloadResult = { ok: true } | { ok: false; error: Trouble | 'cancelled' };

interface DownloadOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** The name of a tile's file in `getTileDirectory`, with the placeholders of a MapLibre tile URL. */
export const getTileFileTemplate = (version: string): string => `${version}-{z}-{x}-{y}.mvt`;

/** A path in `device.files`. */
export const getTileDirectory = (account: Account): string => `${account.directory}/map-tiles`;

/** Records the finished download, and deletes the tiles of earlier ones that are not in `fileNames`. */
async function completeDownload(account: Account, plan: MapAreaPlan, fileNames: Set<string>): Promise<void> {
  const { files } = account.device;
  const directory = getTileDirectory(account);
  const storedFiles = await files.list(directory);
  const byteCount = storedFiles.reduce((total, { name, size }) => total + (fileNames.has(name) ? size : 0), 0);
  const area = { version: plan.version, maxZoom: plan.tiles.at(-1)?.z ?? 0, byteCount };
  await account.store.write((db) => writeFact(db, 'mapArea', area));
  for (const { name } of storedFiles) {
    if (!fileNames.has(name)) await files.remove(`${directory}/${name}`);
  }
}

/** Stores the tiles of `plan`. Tiles that an earlier or interrupted download stored are not fetched again. */
export async function downloadArea(
  account: Account,
  plan: MapAreaPlan,
  { signal, onProgress }: DownloadOptions = {},
): Promise<AreaDownloadResult> {
  const { api, device, store } = account;
  const directory = getTileDirectory(account);
  const storedNames = new Set((await device.files.list(directory)).map(({ name }) => name));
  const tiles = plan.tiles.map(({ z, x, y }) => ({
    urlPath: `${MAP_TILES_PATH}/${plan.version}/${z}/${x}/${y}`,
    fileName: getTileFileTemplate(plan.version).replace('{z}-{x}-{y}', `${z}-${x}-${y}`),
  }));
  const missingTiles = tiles.filter(({ fileName }) => !storedNames.has(fileName));

  while (missingTiles.length > 0) {
    const batch = missingTiles.splice(0, CONCURRENT_DOWNLOADS);
    const downloads = batch.map(async ({ urlPath, fileName }) => ({ fileName, response: await api.download(urlPath) }));
    for (const { fileName, response } of await Promise.all(downloads)) {
      if (signal?.aborted || !store.isOpen()) return { ok: false, error: 'cancelled' };
      if (!response.ok) return { ok: false, error: getTrouble(response.why) };
      await device.files.write(`${directory}/${fileName}`, response.value);
    }
    onProgress?.(1 - missingTiles.length / tiles.length);
  }
  await completeDownload(account, plan, new Set(tiles.map(({ fileName }) => fileName)));
  return { ok: true };
}

export async function deleteArea(account: Account): Promise<void> {
  await account.store.write((db) => writeFact(db, 'mapArea', null));
  await account.device.files.remove(getTileDirectory(account));
}
