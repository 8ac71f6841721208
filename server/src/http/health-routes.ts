import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { HttpRefusal, sendRefusal } from './refusals';
import type { Server } from './server-type';

export function registerHealthRoutes(server: Server, { db }: Context): void {
  const schema = { summary: 'Answer 200 when the server can reach its database, else 503' };
  server.get('/health', { schema, logLevel: 'warn' }, async (request, reply) => {
    try {
      await db.execute(sql`select from installation`);
      return { status: 'ok' };
    } catch (error) {
      request.log.warn({ err: error }, 'Health check failed');
      return sendRefusal(reply, new HttpRefusal(503, 'database-unavailable', 'The database is unavailable'));
    }
  });
}
