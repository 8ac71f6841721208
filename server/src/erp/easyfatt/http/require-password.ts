import type { FastifyRequest } from 'fastify';
import { getCompany } from '../../../companies/get-company';
import type { Context } from '../../../context';
import type { Server } from '../../../http/server-type';
import { authenticateApiKey } from '../../connections/api-keys';
import type { ErpCaller } from '../../http/require-api-key';

/** Easyfatt sends `login:password` in base64, in a header of its own or as Basic authentication. */
function readPassword({ headers }: FastifyRequest): string {
  const encoded = String(headers['x-authorization'] ?? headers.authorization ?? '').replace(/^Basic /i, '');
  const credentials = Buffer.from(encoded, 'base64').toString();
  return credentials.slice(credentials.indexOf(':') + 1).trim();
}

/** Makes every route in the scope of `server` require an API key as the password. The key alone names the company. */
export function requirePassword(server: Server, context: Context): void {
  server.decorateRequest('erpCaller', null);
  server.addHook('onRequest', async (request, reply) => {
    const key = await authenticateApiKey(context, readPassword(request));
    if (!key) {
      return reply
        .code(401)
        .header('www-authenticate', 'Basic realm="Easyfatt"')
        .send('Password mancante, errata o revocata.');
    }
    request.setDecorator<ErpCaller>('erpCaller', {
      company: await getCompany(context.db, key.companyId),
      keyName: key.name,
    });
  });
}
