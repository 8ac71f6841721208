import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addUser } from '@aco/server/auth/add-user';
import { users } from '@aco/server/auth/tables';
import { addCompany } from '@aco/server/companies/add-company';
import type { Context } from '@aco/server/context';
import { createServer } from '@aco/server/create-server';
import { exportToDirectory } from '@aco/server/erp/export/export-to-directory';
import { importBatch } from '@aco/server/erp/import/import-batch';
import { hashSync } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { pino } from 'pino';
import { fakeVatRegistry } from '../../dev/fake-vat-registry';
import { fakeGeocoder } from './fake-geocoder';
import { writeFeedFiles, type Feeds } from './feed-files';
import { sampleFeeds } from './sample-feeds';
import { acquireTestDatabase } from './test-database';
import { createTestDevice, type TestDevice } from './test-device';
import { createTestErp } from './test-erp';

export const TEST_PASSWORD = 'test-password-123';

/** At argon2's lowest cost, because the tests create and sign in hundreds of users. */
const hashTestPassword = (password: string) => hashSync(password, { memoryCost: 8, timeCost: 1 });

/** What a user of each role is linked to in `sampleFeeds`. */
const defaultLinks = { admin: {}, manager: {}, agent: { agentCode: 'A1' }, customer: { customerCode: 'C0042' } };

export type TestRole = keyof typeof defaultLinks;
export type TestEnvironment = Awaited<ReturnType<typeof startTestEnvironment>>;

export interface TestEnvironmentOptions {
  /** The first import. Defaults to `sampleFeeds`; `{}` leaves the company empty. */
  feeds?: Feeds;
  context?: Partial<Context>;
  /** The built browser app, to serve at `/`. */
  appDirectory?: string;
  /** Called before the server listens. */
  configureServer?: (server: Awaited<ReturnType<typeof createServer>>) => void;
}

/** Starts the real server on loopback, with its own database, data directory and company. Call `stop` afterwards. */
export async function startTestEnvironment({ feeds = sampleFeeds, ...options }: TestEnvironmentOptions = {}) {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'aco-test-'));
  const createDirectory = () => mkdtempSync(join(rootDirectory, 'directory-'));
  const log = options.context?.log ?? pino({ level: 'error' });
  const database = await acquireTestDatabase(log);
  const context: Context = {
    db: database.db,
    dataDir: createDirectory(),
    log,
    now: () => new Date(),
    publicUrl: 'https://orders.example',
    mailer: null,
    vatRegistry: fakeVatRegistry,
    geocoder: fakeGeocoder,
    tileArchive: null,
    ...options.context,
  };
  const server = await createServer(context, { appDirectory: options.appDirectory });
  options.configureServer?.(server);
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const devices: TestDevice[] = [];

  function createDevice() {
    const device = createTestDevice(createDirectory());
    devices.push(device);
    return device;
  }

  /** Adds a company, and returns the functions that act on it. */
  async function createCompany(code: string, name: string, initialFeeds: Feeds) {
    const company = await addCompany(context, { code, name, vatNumber: 'IT00000000018' });
    let userCount = 0;

    function importFeeds(batch: Feeds, importOptions?: Parameters<typeof importBatch>[3]) {
      const directory = createDirectory();
      writeFeedFiles(directory, batch);
      return importBatch(context, company, [directory], importOptions);
    }

    /** Adds a new user, and returns the credentials. `fields` overrides the defaults, such as `agentCode`. */
    async function createUser(role: TestRole, fields = {}) {
      userCount += 1;
      const email = `${role}${userCount}@${code}.example`;
      const input = { email, password: TEST_PASSWORD, role, ...defaultLinks[role], ...fields };
      const { id } = await addUser(context, company, { ...input, password: undefined });
      const passwordHash = input.password ? hashTestPassword(input.password) : null;
      await context.db.update(users).set({ passwordHash }).where(eq(users.id, id));
      return { id, serverUrl, email: input.email, password: input.password };
    }

    /** Signs a new user in on a new device, and completes the first download. */
    async function signIn(role: Exclude<TestRole, 'admin'>, fields = {}) {
      const device = createDevice();
      const user = await createUser(role, fields);
      await device.signIn(user);
      await device.sync();
      const { trouble } = device.getStatus();
      if (trouble) throw new Error(`The first sync failed: ${trouble}`, { cause: device.controls.reportedErrors[0] });
      return Object.assign(device, { user });
    }

    if (Object.keys(initialFeeds).length > 0) {
      const report = await importFeeds(initialFeeds);
      if (report.problems.length > 0) throw new Error(`The initial import failed: ${JSON.stringify(report.problems)}`);
    }
    const exportTo = (directory: string) => exportToDirectory(context, company, directory);
    return { company, importFeeds, createUser, signIn, erp: createTestErp(createDirectory(), exportTo, importFeeds) };
  }

  async function stop() {
    for (const device of devices) await device.close();
    server.server.closeAllConnections();
    await server.close();
    await database.release();
    rmSync(rootDirectory, { recursive: true, force: true });
  }

  try {
    const firstCompany = await createCompany('acme', 'Acme Srl', feeds);
    return {
      ...firstCompany,
      context,
      server,
      serverUrl,
      databaseUrl: database.url,
      createCompany,
      createDevice,
      createDirectory,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
