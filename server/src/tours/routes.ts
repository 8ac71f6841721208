import { saveTour } from '@aco/domain/protocol/tours';
import { staffRoles } from '@aco/domain/records/company';
import type { Context } from '../context';
import { serveEndpoint } from '../http/serve-endpoint';
import type { Server } from '../http/server-type';
import { receiveTour } from './receive-tour';

export function registerTourRoutes(server: Server, context: Context): void {
  serveEndpoint(server, context, saveTour, staffRoles, async (caller, body) => ({
    id: body.id,
    saved: await receiveTour(context, caller, body),
  }));
}
