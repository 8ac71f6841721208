import type { CookieSerializeOptions } from '@fastify/cookie';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { officeSessions, users, type StoredUser } from '../auth/tables';
import { createSecret, hashSecret } from '../auth/tokens';
import { companies, type StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { addMilliseconds, HOUR_MS } from '../durations';

const SESSION_COOKIE = 'office_session';
const SESSION_LIFETIME_MS = 12 * HOUR_MS;

export const cookieOptions: CookieSerializeOptions = {
  path: '/office',
  httpOnly: true,
  sameSite: 'lax',
  secure: 'auto',
};

/** The signed-in admin, as the database says at the time of the request. */
export interface Admin {
  user: StoredUser;
  company: StoredCompany;
}

/** Valid only in the routes of `pages.ts`, which require a session. */
export const getAdmin = (request: FastifyRequest): Admin => request.getDecorator<Admin>('admin');

export const getSessionHash = (request: FastifyRequest): string => hashSecret(request.cookies[SESSION_COOKIE] ?? '');

export async function findAdmin({ db, now }: Context, request: FastifyRequest): Promise<Admin | undefined> {
  const [admin] = await db
    .select({ user: users, company: companies })
    .from(officeSessions)
    .innerJoin(users, and(eq(users.id, officeSessions.userId), eq(users.role, 'admin'), eq(users.disabled, false)))
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(and(eq(officeSessions.secretHash, getSessionHash(request)), gt(officeSessions.expiresAt, now())));
  return admin;
}

export async function startOfficeSession({ db, now }: Context, reply: FastifyReply, user: StoredUser): Promise<void> {
  const secret = createSecret();
  const expiresAt = addMilliseconds(now(), SESSION_LIFETIME_MS);
  await db.insert(officeSessions).values({ secretHash: hashSecret(secret), userId: user.id, expiresAt });
  reply.setCookie(SESSION_COOKIE, secret, cookieOptions);
}

export async function endOfficeSession({ db }: Context, reply: FastifyReply): Promise<void> {
  await db.delete(officeSessions).where(eq(officeSessions.secretHash, getSessionHash(reply.request)));
  reply.clearCookie(SESSION_COOKIE, cookieOptions);
}
