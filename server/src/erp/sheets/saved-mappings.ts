import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import type { SheetMapping } from './mapping';
import { savedMappings } from './tables';

const matchMapping = (companyId: number, key: string) =>
  and(eq(savedMappings.companyId, companyId), eq(savedMappings.key, key));

export const listMappings = (db: Db, companyId: number) =>
  db.select().from(savedMappings).where(eq(savedMappings.companyId, companyId)).orderBy(savedMappings.key);

/** The saved mappings by key, with `overrides` in place of those that have the same key. */
export async function readMappingsByKey(
  db: Db,
  companyId: number,
  overrides: Iterable<[string, SheetMapping]> = [],
): Promise<Map<string, SheetMapping>> {
  const saved = await listMappings(db, companyId);
  return new Map([...saved.map(({ key, mapping }) => [key, mapping] as const), ...overrides]);
}

export async function saveMapping(
  context: Context,
  companyId: number,
  key: string,
  mapping: SheetMapping,
): Promise<void> {
  const values = { mapping, savedAt: context.now() };
  await context.db
    .insert(savedMappings)
    .values({ companyId, key, ...values })
    .onConflictDoUpdate({ target: [savedMappings.companyId, savedMappings.key], set: values });
}

export async function deleteMapping(db: Db, companyId: number, key: string): Promise<SheetMapping | undefined> {
  const [deleted] = await db.delete(savedMappings).where(matchMapping(companyId, key)).returning();
  return deleted?.mapping;
}
