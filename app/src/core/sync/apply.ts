import type { Day } from '@aco/domain/days';
import { snakeCase } from '@aco/domain/records/fields';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { beforeApply, derived } from './derived';
import { executeStep } from './execute-step';
import { replaceMirrorWithShadowTables } from './shadow-tables';
import { pullSteps } from './tables';

const selectLine = (seq: number) => sql`(select line from pull_steps where seq = ${seq})`;

/**
 * Executes every staged step, and returns false if there was none.
 * `db` must be a transaction, so that the mirror always matches one server snapshot.
 */
export async function applyStagedSteps(db: Db, today: Day): Promise<boolean> {
  const { seq, step, record } = pullSteps;
  const steps = await db.select({ seq, step, record }).from(pullSteps).orderBy(seq);
  if (steps.length === 0) return false;

  const changes = {
    today,
    everything: steps.some((row) => row.step === 'reset'),
    forgotCustomers: steps.some((row) => row.step === 'forget'),
    records: new Set(steps.map((row) => row.record)),
  };
  for (const prepare of beforeApply) await prepare(db, changes);
  for (const row of steps) {
    if (row.step === 'reset') await replaceMirrorWithShadowTables(db);
    else await executeStep(db, row, selectLine(row.seq), snakeCase);
  }
  for (const refresh of derived) await refresh(db, changes);
  await db.delete(pullSteps);
  return true;
}
