import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { HttpRefusal, sendRefusal } from './refusals';
import type { Server } from './server-type';

/** Expo puts a content hash in the names of bundles and assets. */
const hasContentHash = (url: string) => /[.-][0-9a-f]{32}[.@]/.test(url);

const isPageNavigation = ({ method, headers }: FastifyRequest) =>
  method === 'GET' && Boolean(headers.accept?.includes('text/html'));

/** Serves the web build in `appDirectory`, if there is one. A navigation to any unknown path opens the app there. */
export async function registerBrowserApp(server: Server, appDirectory: string | undefined): Promise<void> {
  await server.register(async (scope) => {
    if (appDirectory) {
      await scope.register(fastifyStatic, { root: resolve(appDirectory), cacheControl: false, preCompressed: true });
      scope.addHook('onSend', async (request, reply) => {
        const isImmutable = reply.statusCode < 400 && hasContentHash(request.url) && !isPageNavigation(request);
        reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      });
    }
    scope.setNotFoundHandler((request, reply) =>
      appDirectory && isPageNavigation(request)
        ? reply.sendFile('index.html')
        : sendRefusal(reply, new HttpRefusal(404, 'route-not-found', 'No route matches the method and path')),
    );
  });
}
