import { headOf } from '@aco/domain/protocol/pull';
import type { Db } from '../db/store';
import { writeFact } from '../session/facts';
import { pullSteps } from './tables';

/** Keeps a page with the cursor that follows it, so that an interrupted pull resumes there. */
export async function stagePage(db: Db, lines: string[], cursor: string): Promise<void> {
  for (const line of lines) {
    const head = headOf(line);
    if (head.step === 'reset') await db.delete(pullSteps);
    await db.insert(pullSteps).values({ ...head, line });
  }
  await writeFact(db, 'cursor', cursor);
}

/** The next pull downloads everything again. The mirror stays as it is until that is complete. */
export async function forgetCursor(db: Db): Promise<void> {
  await db.delete(pullSteps);
  await writeFact(db, 'cursor', null);
}
