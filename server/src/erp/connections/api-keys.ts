import { and, desc, eq, isNull } from 'drizzle-orm';
import { createSecret, hashSecret } from '../../auth/tokens';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { apiKeys, type ApiKey } from './tables';

/** Returns the secret, which is not stored and cannot be shown again. */
export async function createApiKey(
  { db, now }: Context,
  companyId: number,
  name: string,
  id?: string,
): Promise<string> {
  const secret = `erp_${createSecret()}`;
  await db.insert(apiKeys).values({ id, companyId, name, secretHash: hashSecret(secret), createdAt: now() });
  return secret;
}

export const listApiKeys = (db: Db, companyId: number): Promise<ApiKey[]> =>
  db.select().from(apiKeys).where(eq(apiKeys.companyId, companyId)).orderBy(desc(apiKeys.createdAt));

/** Returns the key, unless it does not exist or was already revoked. */
export async function revokeApiKey({ db, now }: Context, companyId: number, id: string): Promise<ApiKey | undefined> {
  const [key] = await db
    .update(apiKeys)
    .set({ revokedAt: now() })
    .where(and(eq(apiKeys.companyId, companyId), eq(apiKeys.id, id), isNull(apiKeys.revokedAt)))
    .returning();
  return key;
}

/** Returns the active key with this `secret`, and records its use. */
export async function authenticateApiKey({ db, now }: Context, secret: string): Promise<ApiKey | undefined> {
  const [key] = await db
    .update(apiKeys)
    .set({ lastUsedAt: now() })
    .where(and(eq(apiKeys.secretHash, hashSecret(secret)), isNull(apiKeys.revokedAt)))
    .returning();
  return key;
}
