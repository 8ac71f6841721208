import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import type { Server } from '../http/server-type';
import { installation } from '../pull/tables';
import { registerAssetRoutes } from './asset-routes';
import { handleOfficeError, sendNotFound } from './error-page';
import { pageRegistrars } from './pages';
import { cookieOptions, findAdmin, getSessionHash } from './session';
import { registerPasswordPages } from './sign-in/password-pages';
import { registerSignInPages } from './sign-in/sign-in-page';

const withCsrfToken = z.object({ _csrf: z.string() });

const getCsrfToken = ({ body, query }: FastifyRequest) =>
  (withCsrfToken.safeParse(body).data ?? withCsrfToken.safeParse(query).data)?._csrf;

async function registerFormHandling(server: Server, { db }: Context): Promise<void> {
  const [row] = await db.select({ secret: installation.secret }).from(installation);
  if (!row) throw new Error('Table installation has no row');

  await server.register(cookie, { secret: row.secret });
  await server.register(formBody);
  await server.register(multipart);
  await server.register(csrfProtection, {
    sessionPlugin: '@fastify/cookie',
    cookieKey: 'office_csrf',
    cookieOpts: { ...cookieOptions, signed: true },
    getToken: getCsrfToken,
    getUserInfo: getSessionHash,
    csrfOpts: { hmacKey: row.secret },
  });
  server.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'GET' || request.method === 'HEAD') done();
    else server.csrfProtection(request, reply, done);
  });
}

async function registerAdminPages(server: Server, context: Context): Promise<void> {
  server.addHook('onRequest', async (request, reply) => {
    const admin = await findAdmin(context, request);
    if (admin) return request.setDecorator('admin', admin);
    const next = request.method === 'GET' ? request.url : '/office';
    await reply.redirect(`/office/sign-in?next=${encodeURIComponent(next)}`, 303);
  });
  server.get('/*', (_request, reply) => sendNotFound(reply));
  for (const registerPages of pageRegistrars) await registerPages(server, context);
}

export async function registerOfficeRoutes(server: Server, context: Context): Promise<void> {
  async function registerOffice(office: Server) {
    office.decorateRequest('admin', null);
    office.setErrorHandler(handleOfficeError);
    await registerFormHandling(office, context);
    registerAssetRoutes(office);
    registerSignInPages(office, context);
    registerPasswordPages(office, context);
    await office.register((scope: Server) => registerAdminPages(scope, context));
  }
  await server.register(registerOffice, { prefix: '/office' });
}
