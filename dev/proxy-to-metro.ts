import type { FastifyInstance } from 'fastify';
import { createProxyServer } from 'http-proxy-3';

/** Forwards every GET that `server` has no route for to Metro, so that app and API share an origin as in production. */
export function proxyToMetro(server: FastifyInstance, metroUrl: string): void {
  const proxy = createProxyServer({ target: metroUrl });
  proxy.on('error', (_error, _request, response) => response.destroy());

  server.addHook('onRequest', (request, reply, next) => {
    if (!request.is404 || request.method !== 'GET') return next();
    reply.hijack();
    // Fast Refresh evaluates code, which the production policy forbids.
    reply.raw.removeHeader('content-security-policy');
    proxy.web(request.raw, reply.raw);
  });
  server.server.on('upgrade', (request, socket, head) => proxy.ws(request, socket, head));
}
