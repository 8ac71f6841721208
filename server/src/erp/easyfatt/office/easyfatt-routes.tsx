import { randomUUID } from 'node:crypto';
import * as f from '@aco/domain/records/fields';
import { sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { describeChanges, recordAudit } from '../../../audit/record-audit';
import type { Context } from '../../../context';
import type { Db } from '../../../db/connect';
import type { Server } from '../../../http/server-type';
import { changeExportChannel } from '../../../office/connections/change-export-channel';
import type { OfficeConnector } from '../../../office/connections/connectors';
import { consumeFlash, setFlash } from '../../../office/flash';
import { getTexts, redirectWithNotice, sendPage } from '../../../office/send-page';
import { getAdmin } from '../../../office/session';
import { createApiKey, revokeApiKey } from '../../connections/api-keys';
import { getExportChannel } from '../../connections/export-channel';
import { EASYFATT_PATH } from '../http/routes';
import { DEFAULT_PRICE_LIST_NAMES, EASYFATT, readSettings, saveSettings } from '../settings';
import { EASYFATT_OFFICE_PATH, EASYFATT_TITLE, EasyfattPage, type EasyfattPageProps } from './easyfatt-page';
import { easyfattTexts } from './texts';

const PASSWORD_COOKIE = 'office_easyfatt_password';

const passwordBody = z.object({ useForExport: z.string().optional() });
const priceListsBody = z.object({ names: z.array(f.code.schema).length(DEFAULT_PRICE_LIST_NAMES.length) });

async function listUnpricedLists(db: Db, companyId: number): Promise<string[]> {
  const { rows } = await db.execute<{ price_list: string }>(sql`
    select price_list from (select distinct price_list from customers where company_id = ${companyId}) assigned
    where price_list <> '' and not exists (
      select from price_list_rows where company_id = ${companyId} and price_list = assigned.price_list)
    order by price_list limit 20`);
  return rows.map((row) => row.price_list);
}

function registerPages(server: Server, context: Context): void {
  const { db } = context;

  async function sendEasyfattPage(reply: FastifyReply, refusedNames?: string[]): Promise<FastifyReply> {
    const { company } = getAdmin(reply.request);
    const settings = await readSettings(db, company.id);
    const priceListNames = refusedNames ?? settings.priceListNames;
    const props: EasyfattPageProps = {
      apiKey: settings.apiKey,
      priceListNames,
      url: context.publicUrl + EASYFATT_PATH,
      login: company.code,
      newPassword: consumeFlash(reply, PASSWORD_COOKIE, EASYFATT_OFFICE_PATH),
      isExportChannel: (await getExportChannel(db, company.id)) === EASYFATT,
      unmatchedPriceLists: (await listUnpricedLists(db, company.id)).filter((name) => !priceListNames.includes(name)),
    };
    return sendPage(reply, <EasyfattPage {...props} />, refusedNames ? 422 : 200);
  }

  server.get('/connections/easyfatt', (_request, reply) => sendEasyfattPage(reply));

  server.post('/connections/easyfatt/password', { schema: { body: passwordBody } }, async (request, reply) => {
    const admin = getAdmin(request);
    const companyId = admin.company.id;
    const { apiKey: previousKey } = await readSettings(db, companyId);
    if (previousKey) await revokeApiKey(context, companyId, previousKey.id);
    const apiKeyId = randomUUID();
    const password = await createApiKey(context, companyId, EASYFATT_TITLE, apiKeyId);
    await saveSettings(db, companyId, { apiKeyId });
    await recordAudit(db, admin, { action: 'api-key-created', subjectName: EASYFATT_TITLE });
    if (request.body.useForExport) await changeExportChannel(db, admin, EASYFATT);
    return setFlash(reply, PASSWORD_COOKIE, password, EASYFATT_OFFICE_PATH).redirect(EASYFATT_OFFICE_PATH, 303);
  });

  server.post('/connections/easyfatt', { schema: { body: priceListsBody } }, async (request, reply) => {
    const admin = getAdmin(request);
    const priceListNames = DEFAULT_PRICE_LIST_NAMES.map(
      (defaultName, index) => request.body.names[index]?.trim() || defaultName,
    );
    if (new Set(priceListNames).size < priceListNames.length) return sendEasyfattPage(reply, priceListNames);

    const previous = await readSettings(db, admin.company.id);
    await saveSettings(db, admin.company.id, { priceListNames });
    const details = describeChanges({ priceListNames: previous.priceListNames }, { priceListNames });
    await recordAudit(db, admin, { action: 'connection-changed', subjectName: EASYFATT_TITLE, details });
    return redirectWithNotice(reply, EASYFATT_OFFICE_PATH, getTexts(request, easyfattTexts).saved);
  });
}

export const easyfattOfficeConnector: OfficeConnector = {
  title: EASYFATT_TITLE,
  summary: { en: easyfattTexts.en.summary, it: easyfattTexts.it.summary },
  officePath: EASYFATT_OFFICE_PATH,
  registerPages,
  isConfigured: async (db, companyId) => (await readSettings(db, companyId)).apiKey !== null,
  exportChannel: EASYFATT,
};
