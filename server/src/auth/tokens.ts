import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Tokens } from '@aco/domain/protocol/auth';
import { HOUR_MS } from '../durations';

export const createSecret = (): string => randomBytes(32).toString('base64url');

/** The database stores only this hash, so a copy of the database grants no access. */
export const hashSecret = (secret: string): string => createHash('sha256').update(secret).digest('base64url');

type TokenKind = 'access' | 'refresh';

/**
 * A session token is `secret.claim.signature`. The claim of an access token is its expiry in milliseconds; that of a
 * refresh token is its generation. Tokens are derived and not stored, so a repeated refresh returns the same successor,
 * and a session survives a restore from a backup that predates its last refresh.
 */
function signToken(kind: TokenKind, secret: string, claim: number, signingKey: string): string {
  const signature = createHmac('sha256', signingKey).update(`${kind}.${claim}`).digest('base64url');
  return `${secret}.${claim}.${signature}`;
}

/** The claim is untrusted until `verifyToken` has passed. */
export function parseToken(token: string): { secret: string; claim: number } {
  const [secret = '', claim] = token.split('.');
  return { secret, claim: Number(claim) };
}

export function verifyToken(kind: TokenKind, token: string, signingKey: string): boolean {
  const { secret, claim } = parseToken(token);
  const expected = Buffer.from(signToken(kind, secret, claim, signingKey));
  const actual = Buffer.from(token);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

export const issueTokens = (secret: string, signingKey: string, generation: number, now: Date): Tokens => ({
  accessToken: signToken('access', secret, now.getTime() + HOUR_MS, signingKey),
  refreshToken: signToken('refresh', secret, generation, signingKey),
});
