import type { Position } from '@aco/domain/contact-links';
import { containsPosition, toRadians } from '@aco/domain/geo';
import type { MapAreaPlan, TileCoordinates, TileSet } from '@aco/domain/protocol/map';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { Db } from '../db/connect';
import { customers, pins } from '../db/tables';
import type { TileArchive } from './tile-archive';

export const MAX_AREA_TILES = 10_000;
const SIZE_SAMPLE_COUNT = 200;

/** The Web Mercator tile of `position` at zoom `z`, and its eight neighbours. */
function listSurroundingTiles({ lat, lng }: Position, z: number): TileCoordinates[] {
  const tileCount = 2 ** z;
  const column = Math.floor(((lng + 180) / 360) * tileCount);
  const row = Math.floor(((1 - Math.asinh(Math.tan(toRadians(lat))) / Math.PI) / 2) * tileCount);
  const listNeighbours = (index: number) =>
    [index - 1, index, index + 1].filter((each) => each >= 0 && each < tileCount);
  return listNeighbours(column).flatMap((x) => listNeighbours(row).map((y) => ({ z, x, y })));
}

/** The tiles around `positions`, by ascending zoom. It ends before the zoom that would exceed `MAX_AREA_TILES`. */
export function listAreaTiles(positions: Position[], { minZoom, maxZoom, bounds }: TileSet): TileCoordinates[] {
  const coveredPositions = positions.filter((position) => containsPosition(bounds, position));
  const tiles: TileCoordinates[] = [];
  for (let zoom = minZoom; zoom <= maxZoom; zoom += 1) {
    const zoomTiles = new Map<number, TileCoordinates>();
    for (const position of coveredPositions) {
      for (const tile of listSurroundingTiles(position, zoom)) zoomTiles.set(tile.x * 2 ** zoom + tile.y, tile);
    }
    if (tiles.length + zoomTiles.size > MAX_AREA_TILES) break;
    tiles.push(...zoomTiles.values());
  }
  return tiles;
}

/** Extrapolates from evenly spaced tiles, because reading them all would take as long as the download. */
async function estimateByteCount(archive: TileArchive, tiles: TileCoordinates[]): Promise<number> {
  if (tiles.length === 0) return 0;
  const step = Math.ceil(tiles.length / SIZE_SAMPLE_COUNT);
  const sample = tiles.filter((_tile, index) => index % step === 0);
  let byteCount = 0;
  for (const tile of sample) byteCount += (await archive.readTile(tile))?.length ?? 0;
  return Math.round((byteCount * tiles.length) / sample.length);
}

export async function planArea(db: Db, archive: TileArchive, { company, user }: Caller): Promise<MapAreaPlan> {
  const isOwnCustomer = user.role === 'agent' ? eq(customers.agentCode, user.agentCode) : undefined;
  const positions = await db
    .selectDistinct({ lat: pins.lat, lng: pins.lng })
    .from(pins)
    .innerJoin(customers, and(eq(customers.companyId, pins.companyId), eq(customers.code, pins.customerCode)))
    .where(and(eq(pins.companyId, company.id), isOwnCustomer));
  const tiles = listAreaTiles(positions, archive.tileSet);
  return { version: archive.tileSet.version, tiles, byteCount: await estimateByteCount(archive, tiles) };
}
