import { eq } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { exportChannels } from './tables';

/** Each order is exported once, so exactly one channel may take a company's waiting orders and customers. */
export async function getExportChannel(db: Db, companyId: number): Promise<string> {
  const [stored] = await db.select().from(exportChannels).where(eq(exportChannels.companyId, companyId));
  return stored?.channel ?? 'directory';
}

export async function setExportChannel(db: Db, companyId: number, channel: string): Promise<void> {
  await db
    .insert(exportChannels)
    .values({ companyId, channel })
    .onConflictDoUpdate({ target: exportChannels.companyId, set: { channel } });
}
