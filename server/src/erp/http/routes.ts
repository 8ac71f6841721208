import multipart from '@fastify/multipart';
import type { Context } from '../../context';
import type { Server } from '../../http/server-type';
import { registerBatchRoutes } from './batch-routes';
import { registerExportRoutes } from './export-routes';
import { requireApiKey } from './require-api-key';

export async function registerErpRoutes(server: Server, context: Context): Promise<void> {
  requireApiKey(server, context);
  await server.register(multipart);
  registerBatchRoutes(server, context);
  registerExportRoutes(server, context);
}
