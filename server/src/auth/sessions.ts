import { limits } from '@aco/domain/limits';
import { user as userSchema, type login, type Tokens } from '@aco/domain/protocol/auth';
import type { ReplyOf } from '@aco/domain/protocol/endpoint';
import { and, eq, gt, isNull, lt, lte, ne, or, sql } from 'drizzle-orm';
import { getCompany } from '../companies/get-company';
import type { Context } from '../context';
import { prepareOnce } from '../db/prepare-once';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../durations';
import { allocateNumbers } from '../restore/allocate-numbers';
import { sessions, users, type StoredUser } from './tables';
import { createSecret, hashSecret, issueTokens, parseToken, verifyToken } from './tokens';

// Without I and O, which read as digits in an order number.
const SERIES_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** 1 is `A`, 24 is `Z`, 25 is `AA`. */
function formatOrderSeries(seriesNumber: number): string {
  if (seriesNumber === 0) return '';
  const index = seriesNumber - 1;
  const base = SERIES_ALPHABET.length;
  return formatOrderSeries(Math.floor(index / base)) + SERIES_ALPHABET.charAt(index % base);
}

const computeExpiry = (now: Date) => addMilliseconds(now, limits.sessionDays * DAY_MS);

/** `user` must have an app role: admins have office sessions instead. */
export async function startSession(
  context: Context,
  user: StoredUser,
  deviceName: string,
): Promise<ReplyOf<typeof login>> {
  const now = context.now();
  const company = await getCompany(context.db, user.companyId);
  const seriesNumber = await context.db.transaction((db) => allocateNumbers(context, db, company, 'order-series', 1));
  const orderSeries = formatOrderSeries(seriesNumber);
  const secret = createSecret();
  const signingKey = crypto.randomUUID();
  await context.db.insert(sessions).values({
    userId: user.id,
    secretHash: hashSecret(secret),
    signingKey,
    deviceName,
    orderSeries,
    createdAt: now,
    expiresAt: computeExpiry(now),
  });
  return { ...issueTokens(secret, signingKey, 0, now), user: userSchema.parse(user), orderSeries };
}

/** Returns null if `refreshToken` is invalid or superseded, the session has expired, or its user is disabled. */
export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens | null> {
  const now = context.now();
  const { secret, claim: generation } = parseToken(refreshToken);
  const [session] = await context.db
    .select({ id: sessions.id, signingKey: sessions.signingKey })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), eq(users.disabled, false), ne(users.role, 'admin')))
    .where(and(eq(sessions.secretHash, hashSecret(secret)), gt(sessions.expiresAt, now)));
  if (!session || !verifyToken('refresh', refreshToken, session.signingKey)) return null;

  const { rowCount } = await context.db
    .update(sessions)
    .set({ generation, expiresAt: computeExpiry(now) })
    .where(and(eq(sessions.id, session.id), lte(sessions.generation, generation)));
  return rowCount ? issueTokens(secret, session.signingKey, generation + 1, now) : null;
}

export async function endSession({ db }: Context, refreshToken: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.secretHash, hashSecret(parseToken(refreshToken).secret)));
}

const prepareSyncUpdate = prepareOnce((db) => {
  const pendingCount = sql`${sql.placeholder('pendingCount')}`;
  const isOutdated = or(
    isNull(sessions.lastSyncAt),
    lt(sessions.lastSyncAt, sql.placeholder('minuteAgo')),
    ne(sessions.pendingCount, pendingCount),
  );
  return db
    .update(sessions)
    .set({ lastSyncAt: sql`${sql.placeholder('now')}`, pendingCount, expiresAt: sql`${sql.placeholder('expiresAt')}` })
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isOutdated))
    .prepare('record_sync');
});

/** Writes at most once a minute unless `pendingCount` changed, so that most pulls commit nothing. */
export async function recordSync(context: Context, sessionId: string, pendingCount: number): Promise<void> {
  const now = context.now();
  const minuteAgo = addMilliseconds(now, -MINUTE_MS);
  await prepareSyncUpdate(context.db).execute({
    sessionId,
    pendingCount,
    now,
    minuteAgo,
    expiresAt: computeExpiry(now),
  });
}
