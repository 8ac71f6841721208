import { limits } from '@aco/domain/limits';
import { headers, PROTOCOL } from '@aco/domain/protocol/endpoint';
import compress from '@fastify/compress';
import fastify, { type FastifyBaseLogger, type onRequestHookHandler } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { registerBrowserApp } from './http/browser-app';
import { registerOpenApi } from './http/openapi';
import { handleApiError, HttpRefusal, sendRefusal } from './http/refusals';
import { refuseLongArrays } from './http/refuse-long-arrays';
import { RequestLogController } from './http/request-log';
import { registerSecurityHeaders } from './http/security-headers';
import type { Server } from './http/server-type';
import { detectRestore } from './restore/detect-restore';
import { routeRegistrars } from './routes';

interface ServerOptions {
  /** The web build of the app, served at `/`. */
  appDirectory?: string;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-*` headers are trusted. */
  trustedProxies?: string;
}

/** A request without the protocol header is from a script, and passes. */
const refuseOutdatedApp: onRequestHookHandler = (request, reply, done) => {
  const appProtocol = Number(request.headers[headers.protocol] ?? PROTOCOL);
  if (appProtocol >= PROTOCOL) return done();
  sendRefusal(reply, new HttpRefusal(426, 'update-needed', `${headers.protocol} must be at least ${PROTOCOL}`));
};

/** The caller starts the server with `listen` and stops it with `close`. */
export async function createServer(context: Context, options: ServerOptions = {}): Promise<Server> {
  await detectRestore(context);

  const loggerInstance: FastifyBaseLogger = context.log;
  const server = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    bodyLimit: limits.requestBytes,
    trustProxy: options.trustedProxies ?? 'loopback',
    // Room for a percent-encoded code of the maximum length.
    routerOptions: { maxParamLength: 12 * limits.codeLength },
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleApiError);
  server.decorateRequest('caller', null);

  registerSecurityHeaders(server);
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await registerOpenApi(server);
  server.addHook('onRequest', refuseOutdatedApp);
  server.addHook('preValidation', refuseLongArrays);
  for (const registerRoutes of routeRegistrars) {
    await server.register(async (scope: Server) => registerRoutes(scope, context));
  }
  await registerBrowserApp(server, options.appDirectory);
  return server;
}
