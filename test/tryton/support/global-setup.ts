import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { dropDatabase, ensureDatabase } from '../../../dev/local-postgres';
import { seedTryton } from './seed-tryton';
import { activateModules, startTrytonServer, writeTrytonConfig } from './tryton-process';

/** Starts and seeds a real Tryton. Returns the teardown function. */
export async function setup(project: TestProject) {
  const directory = mkdtempSync(join(tmpdir(), 'aco-tryton-'));
  const database = `aco_test_tryton_${randomUUID().replaceAll('-', '')}`;
  const configPath = writeTrytonConfig(directory, await ensureDatabase(database));
  let server: Awaited<ReturnType<typeof startTrytonServer>> | undefined;

  async function tearDown() {
    await server?.stop();
    await dropDatabase(database);
    rmSync(directory, { recursive: true });
  }

  try {
    await activateModules(configPath, database);
    server = await startTrytonServer(configPath, database);
    const address = { url: server.url, database };
    project.provide('tryton', { address, seed: await seedTryton(address) });
    return tearDown;
  } catch (error) {
    await tearDown();
    throw error;
  }
}
