import type { Duplex } from 'node:stream';
import type { Server } from '@aco/server/http/server-type';
import { createProxyServer } from 'http-proxy-3';

/** Forwards every GET that `server` has no route for to Metro, so that app and API share an origin as in production. */
export function proxyToMetro(server: Server, metroUrl: string): void {
  const proxy = createProxyServer({ target: metroUrl });
  proxy.on('error', (_error, _request, response) => response.destroy());

  server.addHook('onRequest', (request, reply, done) => {
    if (!request.is404 || request.method !== 'GET') return done();
    reply.hijack();
    // Fast Refresh evaluates code, which the production policy forbids.
    reply.raw.removeHeader('content-security-policy');
    proxy.web(request.raw, reply.raw);
  });

  const webSockets = new Set<Duplex>();
  server.server.on('upgrade', (request, socket, head) => {
    webSockets.add(socket.once('close', () => webSockets.delete(socket)));
    proxy.ws(request, socket, head);
  });
  // An open WebSocket would keep the server from closing.
  server.addHook('preClose', (done) => {
    webSockets.forEach((socket) => socket.destroy());
    done();
  });
}
