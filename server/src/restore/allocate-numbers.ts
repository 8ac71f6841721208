import { join } from 'node:path';
import { and, eq, sql } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { readOptionalFile, writeFileAtomically } from './durable-files';
import { getJournalDirectory } from './journal';
import { counters } from './tables';

/**
 * Allocates `count` consecutive numbers and returns the first. The counter is stored both in the database and in the
 * data directory, so no number is reused when either is restored. `transaction` holds the counter's row lock.
 */
export async function allocateNumbers(
  context: Context,
  transaction: Db,
  company: StoredCompany,
  name: typeof counters.$inferSelect.name,
  count: number,
): Promise<number> {
  const [counter] = await transaction
    .insert(counters)
    .values({ companyId: company.id, name, lastNumber: 0 })
    .onConflictDoUpdate({
      target: [counters.companyId, counters.name],
      set: { lastNumber: sql`${counters.lastNumber}` },
    })
    .returning();
  const path = join(getJournalDirectory(context, company), name);
  const previousNumber = Math.max(counter?.lastNumber ?? 0, Number(await readOptionalFile(path)));
  const lastNumber = previousNumber + count;
  await writeFileAtomically(path, String(lastNumber));
  await transaction
    .update(counters)
    .set({ lastNumber })
    .where(and(eq(counters.companyId, company.id), eq(counters.name, name)));
  return previousNumber + 1;
}
