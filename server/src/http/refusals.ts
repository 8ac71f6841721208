import type { Refusal } from '@aco/domain/protocol/endpoint';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

/** An expected error response. Handlers return it; only faults are thrown. */
export class HttpRefusal {
  constructor(
    readonly statusCode: number,
    readonly error: string,
    readonly message: string,
    readonly options = { isTemporary: false },
  ) {}
}

const bodyWithId = z.object({ id: z.guid() });

/** Repeats the `id` of the request body, which is what lets a device treat the refusal as final. */
export function sendRefusal(reply: FastifyReply, { statusCode, error, message, options }: HttpRefusal): FastifyReply {
  // An unknown route is not a final refusal: the server may merely be older than the app.
  const isFinal = statusCode < 500 && !reply.request.is404 && !options.isTemporary;
  const id = isFinal ? bodyWithId.safeParse(reply.request.body).data?.id : undefined;
  const body: Refusal = { error, message, id };
  return reply.code(statusCode).type('application/json').send(body);
}

const MAX_REPORTED_ISSUES = 5;

export function handleApiError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error.validation) {
    const issues = error.validation
      .slice(0, MAX_REPORTED_ISSUES)
      .map(
        (issue) => `${issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext}: ${issue.message}`,
      );
    return sendRefusal(reply, new HttpRefusal(400, 'invalid-request', issues.join('; ')));
  }
  const { statusCode = 500 } = error;
  if (statusCode < 500) {
    const code = statusCode === 413 ? 'request-too-large' : 'invalid-request';
    return sendRefusal(reply, new HttpRefusal(statusCode, code, error.message));
  }
  request.log.error({ err: error }, 'Request failed');
  return sendRefusal(reply, new HttpRefusal(500, 'internal-error', `Request ${request.id} failed; see the server log`));
}
