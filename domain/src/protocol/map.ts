import { z } from 'zod';
import { address } from '../records/customers';
import * as f from '../records/fields';
import type { Endpoint } from './endpoint';

export const setPin = {
  path: '/pins',
  summary: 'Set the exact position of a customer. A repeated or late upload does not replace a newer pin.',
  body: z.object({
    id: f.id.schema,
    /** An ERP code, or the id of a new customer. */
    customer: f.code.schema,
    lat: f.latitude.schema,
    lng: f.longitude.schema,
    /** The customer's address as the device knew it. */
    address: z.object(f.shapeOf(address)),
    placedAt: f.instant.schema,
  }),
  /** `saved` is false if the customer is not the caller's, has another address by now, or has a newer pin. */
  reply: z.object({ id: z.string(), saved: z.boolean() }),
} satisfies Endpoint;
export type SubmittedPin = z.output<typeof setPin.body>;

export const MAP_OUTLINE_PATH = '/map/outline';
export const MAX_OUTLINE_COUNTRIES = 30;
/** Followed by `/VERSION/Z/X/Y`. */
export const MAP_TILES_PATH = '/map/tiles';

const tileSet = z.object({
  /** Changes when the operator replaces the archive. */
  version: z.string().regex(/^[0-9a-f]+$/),
  minZoom: z.int(),
  maxZoom: z.int(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
});
export type TileSet = z.infer<typeof tileSet>;

export const describeStreets = {
  path: '/map/streets',
  summary: 'Describe the street tiles. `streets` is null if the server has none.',
  body: z.object({}),
  reply: z.object({ streets: tileSet.nullable() }),
} satisfies Endpoint;

const tileCoordinates = z.object({ z: z.int(), x: z.int(), y: z.int() });
export type TileCoordinates = z.infer<typeof tileCoordinates>;

export const planMapArea = {
  path: '/map/area',
  summary: 'List the street tiles around the caller’s customers, with their estimated size',
  body: z.object({}),
  reply: z.object({ version: tileSet.shape.version, tiles: z.array(tileCoordinates), byteCount: z.int() }),
} satisfies Endpoint;
export type MapAreaPlan = z.infer<typeof planMapArea.reply>;
