import { PROTOCOL } from '@aco/domain/protocol/endpoint';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Server } from './server-type';

/** Documents the routes that are registered after it. */
export async function registerOpenApi(server: Server): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Agent Catalog Order', version: String(PROTOCOL) },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer', description: 'From POST /auth/login' },
          apiKey: { type: 'http', scheme: 'bearer', description: 'An ERP API key, created in the office' },
        },
      },
    },
    transform: (route) =>
      route.url.startsWith('/office') ? { url: route.url, schema: { hide: true } } : jsonSchemaTransform(route),
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}
