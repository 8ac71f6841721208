import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { arrayBuffer } from 'node:stream/consumers';
import type { TileArchive } from '../map/tile-archive';

/** Throws if `path` is not a PMTiles archive of vector tiles. */
export async function openPmtilesArchive(path: string): Promise<TileArchive> {
  const { PMTiles, TileType } = await import('pmtiles');
  const archive = new PMTiles({
    getKey: () => path,
    getBytes: async (offset, length) => ({
      data: await arrayBuffer(createReadStream(path, { start: offset, end: offset + length - 1 })),
    }),
  });
  const header = await archive.getHeader();
  if (header.tileType !== TileType.Mvt) throw new Error(`Expected vector tiles, found ${TileType[header.tileType]}`);

  return {
    tileSet: {
      // The header holds the tile count and the byte length of every section.
      version: createHash('sha256').update(JSON.stringify(header)).digest('hex').slice(0, 12),
      minZoom: header.minZoom,
      maxZoom: header.maxZoom,
      bounds: [header.minLon, header.minLat, header.maxLon, header.maxLat],
    },
    async readTile({ z, x, y }) {
      const tile = await archive.getZxy(z, x, y);
      return tile ? Buffer.from(tile.data) : null;
    },
  };
}
