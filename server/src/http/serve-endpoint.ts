import { refusal, type Endpoint, type ReplyOf } from '@aco/domain/protocol/endpoint';
import type { Role } from '@aco/domain/records/company';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { HttpRefusal, sendRefusal } from './refusals';
import { getCaller, requireRoles } from './require-roles';
import type { Server } from './server-type';

type ParsedBody<E extends Endpoint> = z.output<E['body']>;
type HandlerResult<E extends Endpoint> = Promise<ReplyOf<E> | HttpRefusal>;

/** The OpenAPI `security` of a route that uses `requireRoles`. */
export const bearerSecurity = [{ accessToken: [] }];

const buildSchema = ({ summary, body, reply }: Endpoint) => ({
  summary,
  body,
  response: { 200: reply, '4xx': refusal },
});

const sendResult = (reply: FastifyReply, result: unknown) =>
  result instanceof HttpRefusal ? sendRefusal(reply, result) : reply.send(result);

/** Serves `endpoint` to signed-in users with one of `allowedRoles`. */
export function serveEndpoint<E extends Endpoint>(
  server: Server,
  context: Context,
  endpoint: E,
  allowedRoles: readonly Role[],
  handle: (caller: Caller, body: ParsedBody<E>, request: FastifyRequest) => HandlerResult<E>,
): void {
  const schema = {
    ...buildSchema(endpoint),
    description: `Roles: ${allowedRoles.join(', ')}`,
    security: bearerSecurity,
  };
  server.post(endpoint.path, { ...requireRoles(context, allowedRoles), schema }, async (request, reply) =>
    sendResult(reply, await handle(getCaller(request), request.body as ParsedBody<E>, request)),
  );
}

/** Serves `endpoint` without authentication. */
export function servePublicEndpoint<E extends Endpoint>(
  server: Server,
  endpoint: E,
  handle: (body: ParsedBody<E>, request: FastifyRequest) => HandlerResult<E>,
): void {
  server.post(endpoint.path, { schema: buildSchema(endpoint) }, async (request, reply) =>
    sendResult(reply, await handle(request.body as ParsedBody<E>, request)),
  );
}
