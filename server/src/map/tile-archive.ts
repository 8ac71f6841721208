import type { TileCoordinates, TileSet } from '@aco/domain/protocol/map';

/** Vector tiles in the Protomaps basemap schema. */
export interface TileArchive {
  tileSet: TileSet;
  /** Returns the uncompressed tile, or null if the archive lacks it. */
  readTile(tile: TileCoordinates): Promise<Buffer | null>;
}
