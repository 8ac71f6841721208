import type { FastifyReply } from 'fastify';
import { recordAudit } from '../../../audit/record-audit';
import type { Context } from '../../../context';
import type { Server } from '../../../http/server-type';
import type { OfficeConnector } from '../../../office/connections/connectors';
import { selectRunSummaries } from '../../../office/imports/run-table';
import { getTexts, redirectWithNotice, sendPage } from '../../../office/send-page';
import { getAdmin } from '../../../office/session';
import {
  deleteTrytonConnection,
  findTrytonConnection,
  saveTrytonConnection,
  TRYTON,
  TRYTON_OFFICE_PATH,
} from '../connections';
import { checkConnection, type ConnectionCheck } from './check-connection';
import { defaultSettings, getVisibleSettings, parseSettings, settingsForm } from './settings-form';
import { trytonTexts } from './texts';
import { TrytonPage, type FormState } from './tryton-page';

const SHOWN_RUN_COUNT = 5;

/** `refusedForm` is shown in place of the stored settings. */
async function sendTrytonPage({ db }: Context, reply: FastifyReply, refusedForm?: FormState) {
  const { company } = getAdmin(reply.request);
  const connection = await findTrytonConnection(db, company.id);
  const page = (
    <TrytonPage
      {...refusedForm}
      settings={getVisibleSettings(refusedForm?.settings ?? connection ?? defaultSettings)}
      isConfigured={connection !== undefined}
      issues={connection?.exportIssues ?? []}
      runs={await selectRunSummaries(db, company.id, TRYTON).limit(SHOWN_RUN_COUNT)}
    />
  );
  return sendPage(reply, page, refusedForm ? 422 : 200);
}

function redirectWithCheckResult(reply: FastifyReply, check: ConnectionCheck, successText: 'saved' | 'checked') {
  if (!check.ok) return redirectWithNotice(reply, TRYTON_OFFICE_PATH, getTexts(reply.request, check.failure), 'bad');
  const texts = getTexts(reply.request, trytonTexts);
  const notice = texts[successText](check.companyName);
  return check.roundsTaxPerLine
    ? redirectWithNotice(reply, TRYTON_OFFICE_PATH, `${notice} ${texts.lineRounding}`, 'warn')
    : redirectWithNotice(reply, TRYTON_OFFICE_PATH, notice);
}

function registerTrytonPages(server: Server, context: Context): void {
  const { db } = context;

  server.get('/connections/tryton', (_request, reply) => sendTrytonPage(context, reply));

  server.post('/connections/tryton', { schema: { body: settingsForm } }, async (request, reply) => {
    const admin = getAdmin(request);
    const parsed = parseSettings(request.body, await findTrytonConnection(db, admin.company.id));
    if (!parsed.success) {
      const invalidFields = parsed.error.issues.flatMap((issue) => issue.path);
      return sendTrytonPage(context, reply, { settings: request.body, invalidFields });
    }
    const settings = parsed.data;
    const check = await checkConnection(settings, admin.company.currency);
    if (!check.ok) return sendTrytonPage(context, reply, { settings, failure: getTexts(request, check.failure) });

    await saveTrytonConnection(db, admin.company.id, settings);
    const details = `${settings.url}, ${settings.database}, ${settings.username}`;
    await recordAudit(db, admin, { action: 'connection-changed', subjectName: 'Tryton', details });
    return redirectWithCheckResult(reply, check, 'saved');
  });

  server.post('/connections/tryton/check', async (request, reply) => {
    const { company } = getAdmin(request);
    const connection = await findTrytonConnection(db, company.id);
    if (!connection) return reply.redirect(TRYTON_OFFICE_PATH, 303);
    return redirectWithCheckResult(reply, await checkConnection(connection, company.currency), 'checked');
  });

  server.post('/connections/tryton/disconnect', async (request, reply) => {
    const admin = getAdmin(request);
    await deleteTrytonConnection(db, admin.company.id);
    await recordAudit(db, admin, { action: 'connection-removed', subjectName: 'Tryton' });
    return redirectWithNotice(reply, TRYTON_OFFICE_PATH, getTexts(request, trytonTexts).disconnected);
  });
}

export const trytonOfficeConnector: OfficeConnector = {
  title: 'Tryton',
  summary: { en: trytonTexts.en.summary, it: trytonTexts.it.summary },
  officePath: TRYTON_OFFICE_PATH,
  registerPages: registerTrytonPages,
  isConfigured: async (db, companyId) => (await findTrytonConnection(db, companyId)) !== undefined,
  exportChannel: TRYTON,
};
