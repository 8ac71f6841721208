import { logIn } from '@aco/server/erp/tryton/rpc/client';
import { postRequest } from '@aco/server/erp/tryton/rpc/post-request';
import { z } from 'zod';
import { ADMIN_PASSWORD } from './tryton-process';

export type AdminClient = Awaited<ReturnType<typeof createAdminClient>>;

/** Logs in as Tryton's administrator, to do what the company's staff would do in Tryton. */
export async function createAdminClient(address: { url: string; database: string }) {
  const client = await logIn({ ...address, username: 'admin', password: ADMIN_PASSWORD });
  const call = (method: string, ...params: unknown[]) => client.call(method, params, z.any());
  const search = (model: string, domain: unknown[], fields = ['id']) =>
    call(`${model}.search_read`, domain, 0, null, [['id', 'ASC']], fields);
  // The connector's client calls only models.
  const wizardTarget = {
    url: `${address.url}/${address.database}/`,
    headers: { authorization: `Basic ${btoa(`admin:${ADMIN_PASSWORD}`)}` },
    timeoutMs: 240_000,
  };
  return {
    call,
    callWizard: (method: string, params: unknown[], context: object) =>
      postRequest(wizardTarget, `wizard.${method}`, [...params, { ...client.userContext, ...context }], z.any()),
    search,
    create: (model: string, values: object) => client.create(model, values),
    write: (model: string, id: number, values: object) => call(`${model}.write`, [id], values),
    getId: async (model: string, field: string, value: string): Promise<number> =>
      (await search(model, [[field, '=', value]]))[0].id,
  };
}
