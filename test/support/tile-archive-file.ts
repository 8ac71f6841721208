import { writeFileSync } from 'node:fs';

export const TEST_TILE_MAX_ZOOM = 12;
const HEADER_LENGTH = 127;

const encodeVarint = (value: number): number[] =>
  value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
const encodeNumberField = (field: number, value: number) => [field * 8, ...encodeVarint(value)];
const encodeBytesField = (field: number, bytes: number[]) => [field * 8 + 2, ...encodeVarint(bytes.length), ...bytes];
const encodeTextField = (field: number, text: string) => encodeBytesField(field, [...Buffer.from(text)]);

/** A vector tile that is one square of `water`, which a test can tell from the outline's land by its colour. */
function encodeWaterTile(): Buffer {
  const [moveTo, threeLinesTo, closePath, forward, backward, polygonType] = [9, 26, 15, 8192, 8191, 3];
  const square = [moveTo, 0, 0, threeLinesTo, forward, 0, 0, forward, backward, 0, closePath].flatMap(encodeVarint);
  const feature = [...encodeNumberField(3, polygonType), ...encodeBytesField(4, square)];
  const layer = [...encodeNumberField(15, 2), ...encodeTextField(1, 'water'), ...encodeBytesField(2, feature)];
  return Buffer.from(encodeBytesField(3, layer));
}

export const testTile = encodeWaterTile();

/** Writes a PMTiles version 3 archive of Italy's bounding box in which every tile is `testTile`. */
export function writeTileArchive(path: string): string {
  const tileCount = (4 ** (TEST_TILE_MAX_ZOOM + 1) - 1) / 3;
  // The entry count, then the one entry's tile id, run length, byte length and offset plus 1.
  const directory = Buffer.from([1, 0, tileCount, testTile.length, 1].flatMap(encodeVarint));
  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('PMTiles\x03');
  header.writeUInt32LE(HEADER_LENGTH, 8);
  header.writeUInt32LE(directory.length, 16);
  header.writeUInt32LE(HEADER_LENGTH + directory.length, 56);
  header.writeUInt32LE(testTile.length, 64);
  const [noCompression, vectorType] = [1, 1];
  header.set([noCompression, noCompression, vectorType, 0, TEST_TILE_MAX_ZOOM], 97);
  [6, 36, 19, 48].forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + 4 * index));
  writeFileSync(path, Buffer.concat([header, directory, testTile]));
  return path;
}
