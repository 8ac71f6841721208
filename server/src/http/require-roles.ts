import type { Role } from '@aco/domain/records/company';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createAuthenticator } from '../auth/authenticate';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { HttpRefusal, sendRefusal } from './refusals';

/** Valid only in a route that has the options of `requireRoles`. */
export const getCaller = (request: FastifyRequest): Caller => request.getDecorator<Caller>('caller');

/** Route options that admit only signed-in users with one of `allowedRoles`. */
export function requireRoles(context: Context, allowedRoles: readonly Role[]) {
  const authenticate = createAuthenticator(context);
  return {
    // Runs before the body is read, so an anonymous request costs no parsing.
    async onRequest(request: FastifyRequest, reply: FastifyReply) {
      const caller = await authenticate(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
      if (caller) return request.setDecorator('caller', caller);
      await sendRefusal(reply, new HttpRefusal(401, 'unauthorized', 'The access token is missing, invalid or expired'));
    },
    // Runs after the body is read, so the refusal can repeat its `id`.
    async preValidation(request: FastifyRequest, reply: FastifyReply) {
      const { role } = getCaller(request).user;
      if (allowedRoles.includes(role)) return;
      await sendRefusal(reply, new HttpRefusal(403, 'forbidden', `Role ${role} may not call this endpoint`));
    },
  };
}
