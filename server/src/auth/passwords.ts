import { passwordLinkPaths } from '@aco/domain/protocol/passwords';
import { hash } from '@node-rs/argon2';
import { and, eq, gt, ne } from 'drizzle-orm';
import { getCompany } from '../companies/get-company';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../durations';
import { InputError } from '../input-error';
import { composeMail } from '../mail/mail-queue';
import { mailTexts } from '../mail/mail-texts';
import { officeSessions, passwordTokens, sessions, users, type StoredUser } from './tables';
import { createSecret, hashSecret } from './tokens';
import { normalizeEmail } from './verify-credentials';

export const OFFICE_PASSWORD_PATH = '/office/set-password';

const linkLifetimesMs = { invitation: 7 * DAY_MS, reset: 2 * HOUR_MS };
const MAX_RESETS_PER_HOUR = 3;

const getLinkKind = (user: StoredUser) => (user.passwordHash ? 'reset' : 'invitation');

/** Creates an invitation link for a user without a password, and a reset link for any other. */
export async function createPasswordLink(
  { db, now, publicUrl }: Pick<Context, 'now' | 'publicUrl'> & { db: Db },
  user: StoredUser,
): Promise<string> {
  const kind = getLinkKind(user);
  const token = createSecret();
  const expiresAt = addMilliseconds(now(), linkLifetimesMs[kind]);
  await db
    .insert(passwordTokens)
    .values({ secretHash: hashSecret(token), userId: user.id, createdAt: now(), expiresAt });
  return `${publicUrl}${user.role === 'admin' ? OFFICE_PASSWORD_PATH : passwordLinkPaths[kind]}?token=${token}`;
}

const matchEnabledUser = (email: string) => and(eq(users.email, normalizeEmail(email)), eq(users.disabled, false));

export async function createPasswordLinkByEmail(context: Context, email: string): Promise<string> {
  const [user] = await context.db.select().from(users).where(matchEnabledUser(email));
  if (!user) throw new InputError(`No enabled user has email ${email}`);
  return createPasswordLink(context, user);
}

/** Returns whether the mail was sent, and never rejects. It bypasses the queue, so that the token is never stored. */
export async function mailPasswordLink({ db, log, mailer }: Context, user: StoredUser, link: string): Promise<boolean> {
  if (!mailer) return false;
  try {
    const company = await getCompany(db, user.companyId);
    const content = mailTexts[user.language][getLinkKind(user)](company.name, link);
    await mailer.sendMail(composeMail(company, user.email, content));
    return true;
  } catch (error) {
    log.warn({ err: error, userId: user.id }, 'Sending a password link failed');
    return false;
  }
}

export async function startPasswordReset(context: Context, email: string): Promise<void> {
  if (!context.mailer) return;
  const reset = await context.db.transaction(async (db) => {
    const [user] = await db.select().from(users).where(matchEnabledUser(email)).for('no key update');
    if (!user) return null;
    const isRecent = gt(passwordTokens.createdAt, addMilliseconds(context.now(), -HOUR_MS));
    const recentCount = await db.$count(passwordTokens, and(eq(passwordTokens.userId, user.id), isRecent));
    if (recentCount >= MAX_RESETS_PER_HOUR) return null;
    return { user, link: await createPasswordLink({ ...context, db }, user) };
  });
  // Not awaited: the time that SMTP takes would reveal which accounts exist.
  if (reset) void mailPasswordLink(context, reset.user, reset.link);
}

/** Also invalidates the user's password links, and ends all their sessions except `keptSessionId`. */
export async function replacePassword(db: Db, userId: string, password: string, keptSessionId?: string): Promise<void> {
  const passwordHash = await hash(password);
  const isNotKept = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await db.transaction(async (transaction) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await transaction.delete(passwordTokens).where(eq(passwordTokens.userId, userId));
    await transaction.delete(officeSessions).where(eq(officeSessions.userId, userId));
    await transaction.delete(sessions).where(and(eq(sessions.userId, userId), isNotKept));
  });
}

/** Returns the user that `token` was issued to, or undefined if it is unknown, used or expired. */
export async function findTokenUser(db: Db, token: string, now: Date): Promise<StoredUser | undefined> {
  const [row] = await db
    .select({ user: users })
    .from(passwordTokens)
    .innerJoin(users, and(eq(users.id, passwordTokens.userId), eq(users.disabled, false)))
    .where(and(eq(passwordTokens.secretHash, hashSecret(token)), gt(passwordTokens.expiresAt, now)))
    .for('update', { of: passwordTokens });
  return row?.user;
}

export function redeemPasswordToken(
  context: Context,
  token: string,
  password: string,
): Promise<StoredUser | undefined> {
  return context.db.transaction(async (transaction) => {
    const user = await findTokenUser(transaction, token, context.now());
    if (user) await replacePassword(transaction, user.id, password);
    return user;
  });
}
