import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createLogger } from '@aco/server/create-logger';
import { setExportChannel } from '@aco/server/erp/connections/export-channel';
import type { TileArchive } from '@aco/server/map/tile-archive';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestEnvironment } from '../test-environment';
import { seedCompany } from './seed-company';
import { createRouteCaller } from './route-client';
import { createStateReader } from './stored-state';

const tileArchive: TileArchive = {
  tileSet: { version: 'a1', minZoom: 0, maxZoom: 2, bounds: [6, 36, 19, 48] },
  readTile: async () => Buffer.from('tile'),
};

/** Returns the result of `start`, and the routes that Fastify registered meanwhile. HEAD shares its GET handler. */
async function recordRoutes<Result>(start: () => Promise<Result>): Promise<[Result, string[]]> {
  const routes = new Set<string>();
  const addRouteHook = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      for (const methodName of [method].flat()) if (methodName !== 'HEAD') routes.add(`${methodName} ${url}`);
    });
  subscribe('fastify.initialization', addRouteHook);
  const result = await start().finally(() => unsubscribe('fastify.initialization', addRouteHook));
  return [result, [...routes]];
}

async function startSeededCompanies() {
  const logLines: string[] = [];
  const context = { tileArchive, log: createLogger('debug', { write: (line) => logLines.push(line) }) };
  const [environment, registeredRoutes] = await recordRoutes(() => startTestEnvironment({ feeds: {}, context }));
  const first = await seedCompany(environment, 'first', 1);
  const second = await seedCompany(environment, 'second', 2);
  await setExportChannel(environment.context.db, first.company.id, 'http');
  await setExportChannel(environment.context.db, second.company.id, 'easyfatt');
  const anonymous = await createRouteCaller(environment.server, { companyCode: '', kind: 'anonymous' });
  return {
    environment,
    server: environment.server,
    registeredRoutes,
    logLines,
    first,
    second,
    anonymous,
    callers: [anonymous, ...Object.values(second.callers), ...Object.values(first.callers)],
    markers: [...first.markers, ...second.markers],
    readState: await createStateReader(environment.context),
  };
}

/** Shares two companies with the same codes and different markers among the tests of a file. Returns their getter. */
export function useSeededCompanies() {
  let seeded: Awaited<ReturnType<typeof startSeededCompanies>>;
  beforeAll(async () => {
    seeded = await startSeededCompanies();
  });
  beforeEach(async () => {
    await Promise.all([seeded.first.restoreOfficeSession(), seeded.second.restoreOfficeSession()]);
  });
  afterAll(() => seeded.environment.stop());
  return () => seeded;
}
