import { DrizzleQueryError } from 'drizzle-orm/errors';
import type { FastifyRequest } from 'fastify';
import pino, { stdSerializers, type DestinationStream, type Logger } from 'pino';

/** One write for each line would cost a busy server 6% of its CPU time. pino flushes the buffer on exit. */
const createBufferedStdout = () => pino.destination({ sync: false, minLength: 4096, periodicFlush: 100 });

/** Logs JSON lines without headers, bodies, query strings or SQL parameters, any of which may hold a secret. */
export function createLogger(level: string, destination: DestinationStream = createBufferedStdout()): Logger {
  const serializers = {
    req: ({ method, url, ip }: FastifyRequest) => ({ method, path: url.split('?')[0], ip }),
    // The message of a DrizzleQueryError lists the parameters; its cause is the driver's error.
    err: (error: Error) =>
      error instanceof DrizzleQueryError && error.cause
        ? { ...stdSerializers.err(error.cause), query: error.query }
        : stdSerializers.err(error),
  };
  const redact = { paths: ['err.detail', 'err.client', 'err.rawPacket', '*.password', '*.token'], remove: true };
  return pino({ level, serializers, redact, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
