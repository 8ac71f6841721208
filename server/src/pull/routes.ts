import { headers } from '@aco/domain/protocol/endpoint';
import { PULL_PATH, pullRequest } from '@aco/domain/protocol/pull';
import { roles } from '@aco/domain/records/company';
import { recordSync } from '../auth/sessions';
import type { Context } from '../context';
import { getCaller, requireRoles } from '../http/require-roles';
import { bearerSecurity } from '../http/serve-endpoint';
import type { Server } from '../http/server-type';
import { createPull } from './pull';

export function registerPullRoutes(server: Server, context: Context): void {
  const readPage = createPull(context);
  const schema = {
    summary: 'Get the next page of changes that the user may see, as gzipped JSON lines',
    body: pullRequest,
    security: bearerSecurity,
  };
  server.post(PULL_PATH, { ...requireRoles(context, roles), schema }, async (request, reply) => {
    const caller = getCaller(request);
    const { cursor, pending } = request.body;
    const [page] = await Promise.all([readPage(caller, cursor), recordSync(context, caller.sessionId, pending)]);
    return reply
      .headers({
        'content-type': 'application/x-ndjson; charset=utf-8',
        'content-encoding': 'gzip',
        [headers.cursor]: page.cursor,
        [headers.progress]: page.progress,
      })
      .send(page.gzipped);
  });
}
