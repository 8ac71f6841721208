import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { Agent, request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { createContext } from '@aco/server/adapters/create-context';
import { createLogger } from '@aco/server/create-logger';
import { getErpDirectory } from '@aco/server/erp/erp-directories';
import { startJobs } from '@aco/server/jobs/start-jobs';
import { parseSettings } from '@aco/server/settings';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildOrderBody, createApiClient } from '../support/api-client';
import { runEntryPoint, startServerProcess } from '../support/server-process';
import { useSharedEnvironment } from '../support/use-shared-environment';

const getEnvironment = useSharedEnvironment();
const getSettings = () => ({ DATABASE_URL: getEnvironment().databaseUrl, DATA_DIR: getEnvironment().context.dataDir });
const runAdmin = (commandLine, input?) =>
  runEntryPoint('server/admin.ts', commandLine.split(' '), getSettings(), input);

describe('settings', () => {
  test.each([
    ['DATABASE_URL', ''],
    ['DATABASE_URL', 'mysql://localhost'],
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'https://example.com/orders'],
    ['SMTP_URL', 'mail.example.com'],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', 'proxy.example.com'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['MAIL_FROM', 'nobody'],
    ['VIES_URL', 'vies'],
    ['LOG_LEVEL', 'verbose'],
  ])('%s=%s is refused by name', (name, value) => {
    expect(() => parseSettings({ DATABASE_URL: 'postgres://localhost/orders', [name]: value })).toThrow(`${name}: `);
  });

  test.each(['DATA_DIR', 'MAP_TILES'])('an unusable path in %s is refused by name', async (name) => {
    const settings = parseSettings({ ...getSettings(), [name]: 'package.json' });
    await expect(createContext(settings, getEnvironment().context.log, null)).rejects.toThrow(`Cannot use ${name}: `);
  });

  test('a missing database is reported in one line', () => {
    const settings = {
      ...getSettings(),
      DATABASE_URL: getSettings().DATABASE_URL.replace('aco_test_', 'aco_missing_'),
    };
    const { status, stderr } = runEntryPoint('server/admin.ts', ['declare-restore'], settings);
    expect({ status, stderr }).toEqual({
      status: 1,
      stderr: expect.stringMatching(/^Cannot use DATABASE_URL: .*aco_missing_.*\n$/),
    });
  });
});

describe('the server', () => {
  test('on SIGTERM, answers the order that it is receiving and then exits cleanly', async () => {
    const server = await startServerProcess(getSettings());
    onTestFinished(() => server.stop('SIGKILL'));
    const { session } = await createApiClient(await getEnvironment().createUser('agent'));
    const request = httpRequest(`${server.serverUrl}/orders`, {
      method: 'POST',
      // As a reverse proxy does, this client keeps its connection open after the response.
      agent: new Agent({ keepAlive: true }),
      headers: {
        authorization: `Bearer ${session.accessToken}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(request, 'continue');

    const exitCode = server.stop();
    await expect.poll(() => server.logLines.join(), { timeout: 60_000 }).toContain('Shutting down');
    const [response] = await once(request.end(JSON.stringify(buildOrderBody())), 'response');

    expect(await json(response)).toMatchObject({ status: 'sent' });
    expect(await exitCode).toBe(0);
  });

  test('logs a failed query without its parameters', async () => {
    const lines = [];
    const log = createLogger('info', { write: (line) => lines.push(line) });
    await getEnvironment()
      .context.db.execute(sql`select ${'secret-value'} from missing_table`)
      .catch((err) => log.error({ err }, 'Query failed'));
    expect(lines.join()).toContain('missing_table');
    expect(lines.join()).not.toContain('secret-value');
  });

  test('describes the API, but not the office, in OpenAPI', async () => {
    const { paths } = (await getEnvironment().server.inject('/openapi.json')).json();
    expect(paths['/orders'].post.requestBody.content['application/json'].schema.required).toEqual(['id', 'lines']);
    expect(Object.keys(paths).filter((path) => path.startsWith('/office'))).toEqual([]);
  });

  test('with two job runners, exports a waiting order in the scheduled exchange', async () => {
    const { context, company, createUser } = getEnvironment();
    const { id } = await (await createApiClient(await createUser('agent'))).postOrder();
    for (const jobs of await Promise.all([startJobs(context), startJobs(context)])) onTestFinished(jobs.stop);

    await context.db.execute(sql`select graphile_worker.add_job('schedule-exchanges')`);
    const orderPath = join(getErpDirectory(context, company, 'out'), 'orders', `${id}.json`);
    await expect.poll(() => existsSync(orderPath), { timeout: 60_000 }).toBe(true);
  });
});

describe('the command line', () => {
  test('export writes the waiting orders', async () => {
    const { id } = await (await createApiClient(await getEnvironment().createUser('agent'))).postOrder();
    const directory = getEnvironment().createDirectory();
    runEntryPoint('server/admin.ts', ['export', directory, '--company', 'acme'], getSettings());
    expect(readdirSync(join(directory, 'orders'))).toEqual([`${id}.json`]);
  });

  test('export reports an unusable directory in one line', () => {
    expect(runAdmin('export package.json --company acme')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^.*package\.json.*\n$/),
    });
  });

  test('company add and user add create an account that can sign in', async () => {
    runAdmin('company add --code beta --name Beta --time-zone Europe/Paris');
    runAdmin(
      'user add --company beta --email anna@beta.example --role agent --agent A7 --password-stdin',
      'long password\n',
    );
    const credentials = {
      serverUrl: getEnvironment().serverUrl,
      email: 'anna@beta.example',
      password: 'long password',
    };
    expect((await createApiClient(credentials)).session.user).toMatchObject({ role: 'agent', agentCode: 'A7' });
  });

  test('company add refuses a code that would leave the data directory', () => {
    expect(runAdmin('company add --code ../up --name Up')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^--code: /),
    });
  });
});
