import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { HttpRefusal, sendRefusal } from './refusals';
import type { Server } from './server-type';

const DATABASE_TIMEOUT_MS = 3_000;

/** A query to a database that has become unreachable would wait for minutes. */
async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(DATABASE_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`The database did not answer within ${DATABASE_TIMEOUT_MS} ms`);
}

export function registerHealthRoutes(server: Server, { db, log }: Context): void {
  const schema = { summary: 'Answer 200 when the server can reach its database, else 503' };
  // Omits the line for each request. A route's level replaces the logger's, so it must not be the lower of the two.
  const logLevel = log.isLevelEnabled('warn') ? 'warn' : undefined;
  server.get('/health', { schema, logLevel }, async (request, reply) => {
    try {
      await Promise.race([db.execute(sql`select from installation`), rejectAfterTimeout()]);
      return { status: 'ok' };
    } catch (error) {
      request.log.warn({ err: error }, 'Health check failed');
      return sendRefusal(reply, new HttpRefusal(503, 'database-unavailable', 'The database is unavailable'));
    }
  });
}
