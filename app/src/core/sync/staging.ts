import { headOf } from '@aco/domain/protocol/pull';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { writeFact } from '../session/facts';
import { executeStep } from './execute-step';
import { createShadowTables, dropShadowTables, getShadowTableName } from './shadow-tables';
import { pullSteps } from './tables';

async function discardStagedSteps(db: Db): Promise<void> {
  await db.delete(pullSteps);
  await dropShadowTables(db);
}

/**
 * Keeps a page with the cursor that follows it, so that an interrupted pull resumes there. The mirror is not changed:
 * steps that build on it wait in `pullSteps`, and those after a reset are executed at once on the shadow tables.
 */
export async function stagePage(db: Db, lines: Iterable<string>, cursor: string): Promise<void> {
  let isAfterReset = (await db.$count(pullSteps, eq(pullSteps.step, 'reset'))) > 0;
  for (const line of lines) {
    const head = headOf(line);
    if (head.step === 'reset') {
      await discardStagedSteps(db);
      await createShadowTables(db);
      await db.insert(pullSteps).values({ ...head, line });
      isAfterReset = true;
    } else if (isAfterReset) {
      await executeStep(db, head, sql`${line}`, getShadowTableName);
    } else {
      await db.insert(pullSteps).values({ ...head, line });
    }
  }
  await writeFact(db, 'cursor', cursor);
}

/** The next pull downloads everything again. The mirror stays as it is until that is complete. */
export async function forgetCursor(db: Db): Promise<void> {
  await discardStagedSteps(db);
  await writeFact(db, 'cursor', null);
}
