import type { FastifyReply } from 'fastify';
import { recordAudit } from '../../audit/record-audit';
import { createPasswordLink, mailPasswordLink } from '../../auth/passwords';
import type { StoredUser } from '../../auth/tables';
import type { Context } from '../../context';
import type { Server } from '../../http/server-type';
import { sendNotFound } from '../error-page';
import { consumeFlash, setFlash } from '../flash';
import { idParams } from '../id-params';
import { getLanguage, getTexts, redirectWithNotice, sendPage } from '../send-page';
import { getAdmin } from '../session';
import { AccountPage, getAccountPath, NewAccountPage, type PasswordLink } from './account-page';
import { findUser, listAgentOptions, listDevices } from './account-queries';
import {
  accountForm,
  createAccount,
  describeUser,
  updateAccount,
  type AccountError,
  type AccountValues,
} from './save-account';
import { accountTexts } from './texts';

const LINK_COOKIE = 'office_password_link';

/** Without `user`, sends the form for a new account. */
async function sendAccountPage(
  context: Context,
  reply: FastifyReply,
  values: AccountValues,
  errors: AccountError[],
  user?: StoredUser,
) {
  const agentOptions = await listAgentOptions(context.db, getAdmin(reply.request).company.id, values.agentCode);
  const form = { values, errors, agentOptions };
  const statusCode = errors.length > 0 ? 422 : 200;
  if (!user) return sendPage(reply, <NewAccountPage form={form} />, statusCode);

  const link = consumeFlash<PasswordLink>(reply, LINK_COOKIE, getAccountPath(user.id));
  const devices = await listDevices(context, user);
  return sendPage(reply, <AccountPage user={user} form={form} devices={devices} link={link} />, statusCode);
}

async function redirectWithPasswordLink(context: Context, reply: FastifyReply, user: StoredUser) {
  const url = await createPasswordLink(context, user);
  const link: PasswordLink = { url, delivery: 'disabled' };
  if (context.mailer) link.delivery = (await mailPasswordLink(context, user, url)) ? 'sent' : 'failed';
  const path = getAccountPath(user.id);
  return setFlash(reply, LINK_COOKIE, link, path).redirect(path, 303);
}

export function registerAccountPages(server: Server, context: Context): void {
  server.get('/accounts/new', (request, reply) => {
    const emptyValues = { email: '', name: '', agentCode: '', customerCode: '' };
    return sendAccountPage(context, reply, { ...emptyValues, role: 'agent', language: getLanguage(request) }, []);
  });

  server.post('/accounts/new', { schema: { body: accountForm } }, async (request, reply) => {
    const result = await createAccount(context, getAdmin(request), request.body);
    if (!result.ok) return sendAccountPage(context, reply, request.body, result.errors);
    return redirectWithPasswordLink(context, reply, result.user);
  });

  server.get('/accounts/:id', { schema: { params: idParams } }, async (request, reply) => {
    const user = await findUser(context.db, getAdmin(request).company.id, request.params.id);
    return user ? sendAccountPage(context, reply, user, [], user) : sendNotFound(reply);
  });

  server.post('/accounts/:id', { schema: { params: idParams, body: accountForm } }, async (request, reply) => {
    const admin = getAdmin(request);
    const user = await findUser(context.db, admin.company.id, request.params.id);
    if (!user) return sendNotFound(reply);
    const result = await updateAccount(context, admin, user, request.body);
    if (!result.ok) return sendAccountPage(context, reply, request.body, result.errors, user);
    return redirectWithNotice(reply, getAccountPath(user.id), getTexts(request, accountTexts).saved);
  });

  server.post('/accounts/:id/link', { schema: { params: idParams } }, async (request, reply) => {
    const admin = getAdmin(request);
    const user = await findUser(context.db, admin.company.id, request.params.id);
    if (!user) return sendNotFound(reply);
    await recordAudit(context.db, admin, { action: 'password-link-created', ...describeUser(user) });
    return redirectWithPasswordLink(context, reply, user);
  });
}
