import { lt } from 'drizzle-orm';
import { officeSessions, passwordTokens, sessions, signInFailures } from '../auth/tables';
import { FAILURE_WINDOW_MS } from '../auth/verify-credentials';
import { companies } from '../companies/tables';
import type { Context } from '../context';
import { addMilliseconds, DAY_MS } from '../durations';
import { mailQueue } from '../mail/tables';
import { deleteUnusedMedia } from '../media/delete-unused-media';
import { dropOldTombstones } from '../pull/delete-rows';
import { deleteOldJournalEntries } from '../restore/journal';

const MAIL_RETENTION_MS = 30 * DAY_MS;

export async function deleteExpiredData(context: Context): Promise<void> {
  const { db } = context;
  const now = context.now();
  for (const table of [sessions, officeSessions, passwordTokens])
    await db.delete(table).where(lt(table.expiresAt, now));
  await db.delete(signInFailures).where(lt(signInFailures.failedAt, addMilliseconds(now, -FAILURE_WINDOW_MS)));
  await db.delete(mailQueue).where(lt(mailQueue.createdAt, addMilliseconds(now, -MAIL_RETENTION_MS)));
  await dropOldTombstones(db);
  for (const company of await db.select().from(companies)) {
    await deleteOldJournalEntries(context, company);
    await deleteUnusedMedia(context, company);
  }
}
