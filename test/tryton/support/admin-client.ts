import { logIn } from '@aco/server/erp/tryton/rpc/client';
import { z } from 'zod';
import { ADMIN_PASSWORD } from './tryton-process';

export type AdminClient = Awaited<ReturnType<typeof createAdminClient>>;

/** Logs in as Tryton's administrator, to do what the company's staff would do in Tryton. */
export async function createAdminClient(address: { url: string; database: string }) {
  const client = await logIn({ ...address, username: 'admin', password: ADMIN_PASSWORD });
  const call = (method: string, ...params: unknown[]) => client.call(method, params, z.any());
  const search = (model: string, domain: unknown[], fields = ['id']) =>
    call(`${model}.search_read`, domain, 0, null, [['id', 'ASC']], fields);
  return {
    call,
    search,
    create: (model: string, values: object) => client.create(model, values),
    write: (model: string, id: number, values: object) => call(`${model}.write`, [id], values),
    getId: async (model: string, field: string, value: string): Promise<number> =>
      (await search(model, [[field, '=', value]]))[0].id,
  };
}
