import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs one line for each request, where Fastify's default logs two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) };
    if (error) request.log.error({ ...fields, err: error }, 'Sending the response failed');
    else request.log.info(fields, 'Request completed');
  }
}
