import { and, eq, gt, sql } from 'drizzle-orm';
import { companies } from '../companies/tables';
import type { Context } from '../context';
import type { Caller } from './caller';
import { sessions, users } from './tables';
import { hashSecret, parseToken, verifyToken } from './tokens';

/** Creates the function that resolves an access token to its caller, with one prepared query and no cache. */
export function createAuthenticator(context: Context): (accessToken: string) => Promise<Caller | null> {
  const { id, email, name, role, agentCode, customerCode } = users;
  const query = context.db
    .select({
      sessionId: sessions.id,
      signingKey: sessions.signingKey,
      user: { id, email, name, role, agentCode, customerCode },
      company: companies,
    })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), eq(users.disabled, false)))
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(and(eq(sessions.secretHash, sql.placeholder('secretHash')), gt(sessions.expiresAt, sql.placeholder('now'))))
    .prepare('authenticate');

  return async (accessToken) => {
    const now = context.now();
    const { secret, claim: expiryTime } = parseToken(accessToken);
    const isUnexpired = expiryTime > now.getTime();
    if (!isUnexpired) return null;

    const [row] = await query.execute({ secretHash: hashSecret(secret), now });
    if (!row || row.user.role === 'admin' || !verifyToken('access', accessToken, row.signingKey)) return null;
    return { user: { ...row.user, role: row.user.role }, company: row.company, sessionId: row.sessionId };
  };
}
