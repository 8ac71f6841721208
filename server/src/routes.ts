import { registerPasswordRoutes } from './auth/password-routes';
import { registerAuthRoutes } from './auth/routes';
import type { Context } from './context';
import { registerCustomerRoutes } from './customers/routes';
import { registerDocumentRoutes } from './documents/routes';
import { registerEasyfattRoutes } from './erp/easyfatt/http/routes';
import { registerErpRoutes } from './erp/http/routes';
import { registerHealthRoutes } from './http/health-routes';
import type { Server } from './http/server-type';
import { registerMapRoutes } from './map/routes';
import { registerMediaRoutes } from './media/routes';
import { registerOfficeRoutes } from './office/routes';
import { registerOrderRoutes } from './orders/routes';
import { registerPullRoutes } from './pull/routes';
import { registerTourRoutes } from './tours/routes';

/** Each entry runs in its own Fastify scope, so its hooks and body parsers affect no other. */
export const routeRegistrars: ((server: Server, context: Context) => void | Promise<void>)[] = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerPullRoutes,
  registerCustomerRoutes,
  registerDocumentRoutes,
  registerMediaRoutes,
  registerMapRoutes,
  registerTourRoutes,
  registerErpRoutes,
  registerEasyfattRoutes,
  registerOrderRoutes,
  registerPasswordRoutes,
  registerOfficeRoutes,
];
