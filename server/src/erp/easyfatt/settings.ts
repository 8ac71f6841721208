import { eq } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { apiKeys, type ApiKey } from '../connections/tables';
import { easyfattSettings } from './tables';

/** The source of imported rows, the channel in the log, and the export channel. */
export const EASYFATT = 'easyfatt';

export const DEFAULT_PRICE_LIST_NAMES = Array.from({ length: 9 }, (_, index) => `Listino ${index + 1}`);

export interface EasyfattSettings {
  priceListNames: string[];
  /** Null until a password is created, and after it is revoked. */
  apiKey: ApiKey | null;
}

export async function readSettings(db: Db, companyId: number): Promise<EasyfattSettings> {
  const [stored] = await db
    .select({ priceListNames: easyfattSettings.priceListNames, apiKey: apiKeys })
    .from(easyfattSettings)
    .leftJoin(apiKeys, eq(apiKeys.id, easyfattSettings.apiKeyId))
    .where(eq(easyfattSettings.companyId, companyId));
  return {
    priceListNames: stored?.priceListNames ?? DEFAULT_PRICE_LIST_NAMES,
    apiKey: stored?.apiKey?.revokedAt === null ? stored.apiKey : null,
  };
}

export async function saveSettings(
  db: Db,
  companyId: number,
  changes: { priceListNames: string[] } | { apiKeyId: string },
): Promise<void> {
  await db
    .insert(easyfattSettings)
    .values({ companyId, ...changes })
    .onConflictDoUpdate({ target: easyfattSettings.companyId, set: changes });
}
