import type { Context } from '@aco/server/context';
import { createServer } from '@aco/server/create-server';
import { openDatabase } from '@aco/server/db/connect';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import type { TestEnvironment } from '../support/test-environment';

const APPLICATION_NAME = 'restartable-server';

/** Starts a second server on the database and data directory of `environment`, with a connection pool of its own. */
export async function startRestartableServer(environment: TestEnvironment) {
  /** The errors that an instance logged before its crash. */
  const loggedErrors: string[] = [];
  const databaseUrl = new URL(environment.databaseUrl);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);

  async function startInstance() {
    const state = { hasCrashed: false };
    function recordError(line: string) {
      if (!state.hasCrashed) loggedErrors.push(line);
    }
    const log = pino({ level: 'error' }, { write: recordError });
    const context: Context = { ...environment.context, log, db: await openDatabase(databaseUrl.href, log) };
    const server = await createServer(context);
    return { context, server, state, url: await server.listen({ host: '127.0.0.1', port: 0 }) };
  }

  let instance = await startInstance();

  /** Cuts every HTTP and database connection, which aborts `runningJob` and the requests in progress. */
  async function crash(runningJob?: Promise<unknown>) {
    const { context, server } = instance;
    instance.state.hasCrashed = true;
    instance.url = '';
    server.server.close().closeAllConnections();
    await environment.context.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${APPLICATION_NAME}`);
    await runningJob;
    await server.close();
    await context.db.$client.end();
  }

  return {
    loggedErrors,
    getContext: () => instance.context,
    async fetchPath(path: string, init: RequestInit) {
      if (!instance.url) throw new TypeError('Connection refused');
      return fetch(instance.url + path, init);
    },
    async restart(runningJob: Promise<unknown>) {
      await crash(runningJob);
      instance = await startInstance();
    },
    stop: crash,
  };
}
