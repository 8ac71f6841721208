import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

/**
 * Starts a JSON-RPC server on loopback. `handleCall` returns a `Response`, or null to drop the connection.
 * `interceptOnce` replaces it for the next call of one method; the interceptor receives the default handler.
 */
export async function startRpcServer(handleCall: (call) => Promise<Response | null>) {
  const interceptors = new Map();
  const server = createServer(async (request, response) => {
    const body = await json(request);
    const forward = () => handleCall({ body, path: request.url, authorization: request.headers.authorization });
    const interceptor = interceptors.get(body.method);
    interceptors.delete(body.method);
    const reply = await (interceptor ? interceptor(forward) : forward());
    if (reply) response.writeHead(reply.status).end(await reply.text());
    else response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const interceptOnce = (method: string, interceptor) => interceptors.set(method, interceptor);
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    interceptOnce,
    /** The next call of `method` takes effect, but its reply is lost. */
    dropNextReply: (method: string) => interceptOnce(method, (forward) => forward().then(() => null)),
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
