import type { FastifyRequest } from 'fastify';
import { getCompany } from '../../companies/get-company';
import type { StoredCompany } from '../../companies/tables';
import type { Context } from '../../context';
import { HttpRefusal, sendRefusal } from '../../http/refusals';
import type { Server } from '../../http/server-type';
import { authenticateApiKey } from '../connections/api-keys';

export interface ErpCaller {
  company: StoredCompany;
  keyName: string;
}

export const getErpCaller = (request: FastifyRequest): ErpCaller => request.getDecorator<ErpCaller>('erpCaller');

/** The OpenAPI fields of a route behind `requireApiKey`. */
export const erpRouteSchema = { tags: ['ERP'], security: [{ apiKey: [] }] };

/** Makes every route in the scope of `server` require an API key, before any body is read. */
export function requireApiKey(server: Server, context: Context): void {
  server.decorateRequest('erpCaller', null);
  server.addHook('onRequest', async (request, reply) => {
    const key = await authenticateApiKey(context, request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    if (!key)
      return sendRefusal(reply, new HttpRefusal(401, 'unauthorized', 'The API key is missing, wrong or revoked'));
    request.setDecorator<ErpCaller>('erpCaller', {
      company: await getCompany(context.db, key.companyId),
      keyName: key.name,
    });
  });
}
