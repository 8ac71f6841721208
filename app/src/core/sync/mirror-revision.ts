import { readFact, writeFact } from '../session/facts';
import type { Refresh } from './changes';

export const refreshMirrorRevision: Refresh = async (db, { everything, forgotCustomers, records }) => {
  if (!everything && !forgotCustomers && records.size === 0) return;
  await writeFact(db, 'mirrorRevision', ((await readFact(db, 'mirrorRevision')) ?? 0) + 1);
};
