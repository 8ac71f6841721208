import * as f from '@aco/domain/records/fields';
import { z } from 'zod';
import { recordAudit } from '../../audit/record-audit';
import type { Context } from '../../context';
import { createApiKey, listApiKeys, revokeApiKey } from '../../erp/connections/api-keys';
import { getExportChannel } from '../../erp/connections/export-channel';
import { getErpDirectory } from '../../erp/erp-directories';
import type { Server } from '../../http/server-type';
import { consumeFlash, setFlash } from '../flash';
import { idParams } from '../id-params';
import { getTexts, redirectWithNotice, sendPage } from '../send-page';
import { getAdmin } from '../session';
import { changeExportChannel } from './change-export-channel';
import {
  builtInChannels,
  CONNECTIONS_PATH,
  ConnectionsPage,
  listConnectorChannels,
  type ConnectionState,
  type ConnectorState,
} from './connections-page';
import { officeConnectors } from './connectors';
import { connectionTexts } from './texts';
import { registerUnconfirmedPage } from './unconfirmed-page';

const SECRET_COOKIE = 'office_api_key';

const channelBody = z.object({ channel: z.string() });
const keyBody = z.object({ name: f.storableText(100).min(1), useForExport: z.string().optional() });

export function registerConnectionPages(server: Server, context: Context): void {
  const { db } = context;
  registerUnconfirmedPage(server, context);
  for (const connector of officeConnectors) connector.registerPages(server, context);

  const readConnectorStates = (companyId: number): Promise<ConnectorState[]> =>
    Promise.all(
      officeConnectors.map(async (connector) => ({
        connector,
        isConfigured: (await connector.isConfigured?.(db, companyId)) ?? false,
      })),
    );

  server.get('/connections', async (request, reply) => {
    const { company } = getAdmin(request);
    const state: ConnectionState = {
      connectors: await readConnectorStates(company.id),
      exportChannel: await getExportChannel(db, company.id),
      inDirectory: getErpDirectory(context, company, 'in'),
      outDirectory: getErpDirectory(context, company, 'out'),
      publicUrl: context.publicUrl,
      keys: await listApiKeys(db, company.id),
      newSecret: consumeFlash(reply, SECRET_COOKIE, CONNECTIONS_PATH),
    };
    return sendPage(reply, <ConnectionsPage {...state} />);
  });

  server.post('/connections/export-channel', { schema: { body: channelBody } }, async (request, reply) => {
    const admin = getAdmin(request);
    const texts = getTexts(request, connectionTexts);
    const connectorChannels = listConnectorChannels(await readConnectorStates(admin.company.id));
    const channels = [...builtInChannels, ...connectorChannels.map((option) => option.value)];
    if (!channels.includes(request.body.channel))
      return redirectWithNotice(reply, CONNECTIONS_PATH, texts.channelUnavailable, 'bad');
    await changeExportChannel(db, admin, request.body.channel);
    return redirectWithNotice(reply, CONNECTIONS_PATH, texts.saved);
  });

  server.post('/connections/keys', { schema: { body: keyBody } }, async (request, reply) => {
    const admin = getAdmin(request);
    const secret = await createApiKey(context, admin.company.id, request.body.name);
    await recordAudit(db, admin, { action: 'api-key-created', subjectName: request.body.name });
    if (request.body.useForExport) await changeExportChannel(db, admin, 'http');
    return setFlash(reply, SECRET_COOKIE, secret, CONNECTIONS_PATH).redirect(CONNECTIONS_PATH, 303);
  });

  server.post('/connections/keys/:id/revoke', { schema: { params: idParams } }, async (request, reply) => {
    const admin = getAdmin(request);
    const key = await revokeApiKey(context, admin.company.id, request.params.id);
    if (key) await recordAudit(db, admin, { action: 'api-key-revoked', subjectName: key.name });
    return redirectWithNotice(reply, CONNECTIONS_PATH, getTexts(request, connectionTexts).revokedNotice);
  });
}
