import {
  describeStreets,
  MAP_OUTLINE_PATH,
  MAP_TILES_PATH,
  MAX_OUTLINE_COUNTRIES,
  planMapArea,
  setPin,
} from '@aco/domain/protocol/map';
import { staffRoles } from '@aco/domain/records/company';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Context } from '../context';
import { receivePin } from '../geo/receive-pin';
import { HttpRefusal, sendRefusal } from '../http/refusals';
import { requireRoles } from '../http/require-roles';
import { bearerSecurity, serveEndpoint } from '../http/serve-endpoint';
import type { Server } from '../http/server-type';
import { buildOutline } from './build-outline';
import { planArea } from './plan-area';

const MAX_CACHED_OUTLINES = 8;
const MAX_TILE_ZOOM = 24;

const outlineParams = z.object({
  countries: z
    .string()
    .regex(/^[A-Z]{2}(-[A-Z]{2})*$/, 'Expected country codes joined by -, such as FR-IT')
    .max(3 * MAX_OUTLINE_COUNTRIES),
});

const tileIndex = z.coerce.number().int().min(0);
const tileParams = z
  .object({ version: z.string(), z: tileIndex.max(MAX_TILE_ZOOM), x: tileIndex, y: tileIndex })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'Expected x and y below 2^z');

const createNoTilesRefusal = () => new HttpRefusal(404, 'tiles-not-found', 'The server has no such street tiles');

function registerOutlineRoute(server: Server, context: Context): void {
  const outlines = new LRUCache<string, string>({ max: MAX_CACHED_OUTLINES });
  const summary = 'Download the outline map, with the towns of some countries, as GeoJSON';
  const options = {
    ...requireRoles(context, staffRoles),
    schema: { summary, params: outlineParams, security: bearerSecurity },
  };
  server.get(`${MAP_OUTLINE_PATH}/:countries`, options, async (request, reply) => {
    const { countries } = outlineParams.parse(request.params);
    const outline =
      outlines.get(countries) ?? JSON.stringify(await buildOutline(context.geocoder, countries.split('-')));
    outlines.set(countries, outline);
    return reply.type('application/geo+json').send(outline);
  });
}

/** Needs no token: the phone's map library fetches tiles itself, and they hold only public map data. */
function registerTileRoute(server: Server, { tileArchive }: Context): void {
  const schema = { summary: 'Download a street tile in the Mapbox Vector Tile format', params: tileParams };
  server.get(`${MAP_TILES_PATH}/:version/:z/:x/:y`, { schema }, async ({ params }, reply) => {
    if (params.version !== tileArchive?.tileSet.version) return sendRefusal(reply, createNoTilesRefusal());
    const tile = await tileArchive.readTile(params);
    reply.header('cache-control', 'public, max-age=31536000, immutable');
    return tile ? reply.type('application/octet-stream').send(tile) : reply.code(204).send();
  });
}

export function registerMapRoutes(server: Server, context: Context): void {
  const { db, tileArchive } = context;
  registerOutlineRoute(server, context);
  registerTileRoute(server, context);

  serveEndpoint(server, context, setPin, staffRoles, async (caller, body) => ({
    id: body.id,
    saved: await receivePin(context, caller, body),
  }));
  serveEndpoint(server, context, describeStreets, staffRoles, () =>
    Promise.resolve({ streets: tileArchive?.tileSet ?? null }),
  );
  serveEndpoint(server, context, planMapArea, staffRoles, async (caller) =>
    tileArchive ? planArea(db, tileArchive, caller) : createNoTilesRefusal(),
  );
}
