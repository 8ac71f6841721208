import { registerAuthRoutes } from './auth/routes';
import type { Context } from './context';
import { registerHealthRoutes } from './http/health-routes';
import type { Server } from './http/server-type';
import { registerOrderRoutes } from './orders/routes';
import { registerPullRoutes } from './pull/routes';

/** Each entry runs in its own Fastify scope, so its hooks and body parsers affect no other. */
export const routeRegistrars: ((server: Server, context: Context) => void | Promise<void>)[] = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerPullRoutes,
  registerOrderRoutes,
];
