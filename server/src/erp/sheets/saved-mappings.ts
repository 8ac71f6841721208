import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { getMappingKey, type SheetMapping } from './mapping';
import { savedMappings } from './tables';

const matchMapping = (companyId: number, key: string) =>
  and(eq(savedMappings.companyId, companyId), eq(savedMappings.key, key));

export const listMappings = (db: Db, companyId: number) =>
  db.select().from(savedMappings).where(eq(savedMappings.companyId, companyId)).orderBy(savedMappings.key);

export async function findMapping(db: Db, companyId: number, fileName: string): Promise<SheetMapping | undefined> {
  const [saved] = await db
    .select()
    .from(savedMappings)
    .where(matchMapping(companyId, getMappingKey(fileName)));
  return saved?.mapping;
}

export async function saveMapping(
  context: Context,
  companyId: number,
  fileName: string,
  mapping: SheetMapping,
): Promise<void> {
  const values = { mapping, savedAt: context.now() };
  await context.db
    .insert(savedMappings)
    .values({ companyId, key: getMappingKey(fileName), ...values })
    .onConflictDoUpdate({ target: [savedMappings.companyId, savedMappings.key], set: values });
}

export async function deleteMapping(db: Db, companyId: number, key: string): Promise<SheetMapping | undefined> {
  const [deleted] = await db.delete(savedMappings).where(matchMapping(companyId, key)).returning();
  return deleted?.mapping;
}
