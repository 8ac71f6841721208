import { hash, verify } from '@node-rs/argon2';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { addMilliseconds, MINUTE_MS } from '../durations';
import { signInFailures, users, type StoredUser } from './tables';
import { hashSecret } from './tokens';

const MAX_FAILURE_COUNT = 10;
export const FAILURE_WINDOW_MS = 15 * MINUTE_MS;

interface Credentials {
  email: string;
  password: string;
  ipAddress: string;
}

export type CredentialsError = 'wrong-credentials' | 'too-many-attempts';
type CredentialsResult = { ok: true; user: StoredUser } | { ok: false; error: CredentialsError };

export const normalizeEmail = (email: string): string => email.trim().toLowerCase();

async function matchesPassword(user: StoredUser | undefined, password: string): Promise<boolean> {
  if (user?.passwordHash) return verify(user.passwordHash, password);
  // Takes as long as a verification, so the response time does not reveal which accounts exist.
  await hash(password);
  return false;
}

/** Checks a password under the limit on failed sign-ins for one account from one IP address. */
export function verifyCredentials(context: Context, credentials: Credentials): Promise<CredentialsResult> {
  const email = normalizeEmail(credentials.email);
  const key = hashSecret(`${credentials.ipAddress} ${email}`);
  const now = context.now();
  const isRecent = gt(signInFailures.failedAt, addMilliseconds(now, -FAILURE_WINDOW_MS));

  return context.db.transaction(async (db) => {
    // Serializes parallel attempts, which would otherwise all read the same failure count.
    await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
    const failureCount = await db.$count(signInFailures, and(eq(signInFailures.key, key), isRecent));
    if (failureCount >= MAX_FAILURE_COUNT) return { ok: false, error: 'too-many-attempts' };

    const [user] = await db.select().from(users).where(eq(users.email, email));
    const isCorrect = await matchesPassword(user, credentials.password);
    if (user && isCorrect && !user.disabled) return { ok: true, user };

    await db.insert(signInFailures).values({ key, failedAt: now });
    return { ok: false, error: 'wrong-credentials' };
  });
}
