import type * as MapLibre from 'maplibre-gl';
import type { MapEngine } from '../../hooks/map-engine';
import { files } from './files';

/** scripts/write-vendor-files.ts writes these. */
const LIBRARY_URL = '/vendor/maplibre-gl.js';
const WORKER_URL = '/vendor/maplibre-gl-worker.js';
export const STYLESHEET_URL = '/vendor/maplibre-gl-style.css';

const TILE_PROTOCOL = 'streets';

/** Builds `streets://FILE_PATH|URL|CACHE_MODE`. The mode changes on reconnection, which reloads the failed tiles. */
export const resolveTiles: MapEngine['resolveTiles'] = ({ remote, downloaded, isOffline }) => {
  const filePath = downloaded ? `${downloaded.directory}/${downloaded.template}` : '';
  const cacheMode: RequestCache = isOffline ? 'force-cache' : 'default';
  return { template: `${TILE_PROTOCOL}://${filePath}|${remote.template}|${cacheMode}`, maxZoom: remote.maxZoom };
};

/** Reads a downloaded tile, or else fetches it. When this throws, MapLibre enlarges a tile of a lower zoom. */
const loadTile: MapLibre.AddProtocolAction = async (request, { signal }) => {
  const [filePath = '', url = '', cacheMode] = request.url.replace(`${TILE_PROTOCOL}://`, '').split('|');
  const bytes = await files.read(filePath);
  if (bytes) return { data: bytes.buffer };
  const response = await fetch(url, { signal, cache: cacheMode as RequestCache });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return { data: await response.arrayBuffer() };
};

export async function loadMapLibre(): Promise<typeof MapLibre> {
  const library = (await import(/* @metro-ignore */ LIBRARY_URL)) as typeof MapLibre;
  library.setWorkerUrl(WORKER_URL);
  library.addProtocol(TILE_PROTOCOL, loadTile);
  return library;
}
