import { eq, lte } from 'drizzle-orm';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { addMilliseconds, MINUTE_MS } from '../durations';
import type { MailContent } from './mail-texts';
import type { Mail } from './mailer';
import { mailQueue } from './tables';

/** With a delay that doubles from two minutes, the last attempt is about three days after the first. */
const MAX_ATTEMPT_COUNT = 12;

export const composeMail = (company: StoredCompany, to: string, { subject, paragraphs }: MailContent): Mail => ({
  senderName: company.name,
  replyTo: company.email,
  to,
  subject,
  text: `${[...paragraphs, company.name].filter(Boolean).join('\n\n')}\n`,
});

/** Does nothing if a mail with the same `key` has been queued. */
export async function queueMail(db: Db, key: string, mail: Mail, now: Date): Promise<void> {
  await db.insert(mailQueue).values({ key, mail, createdAt: now, nextAttemptAt: now }).onConflictDoNothing();
}

/** Returns false if no mail is due. The row lock stops another server from sending the same mail. */
function sendNextMail({ db, log, mailer, now }: Context): Promise<boolean> {
  return db.transaction(async (transaction) => {
    const [row] = await transaction
      .select()
      .from(mailQueue)
      .where(lte(mailQueue.nextAttemptAt, now()))
      .orderBy(mailQueue.nextAttemptAt)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!row) return false;

    const attemptCount = row.attemptCount + 1;
    let nextAttemptAt: Date | null = null;
    try {
      await mailer?.sendMail(row.mail);
    } catch (error) {
      log.warn({ err: error, key: row.key, attemptCount }, 'Sending mail failed');
      if (attemptCount < MAX_ATTEMPT_COUNT) nextAttemptAt = addMilliseconds(now(), 2 ** attemptCount * MINUTE_MS);
    }
    await transaction.update(mailQueue).set({ attemptCount, nextAttemptAt }).where(eq(mailQueue.key, row.key));
    return true;
  });
}

/** Without a mailer the due mail is discarded, so that configuring SMTP later sends no backlog. */
export async function sendQueuedMail(context: Context): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await sendNextMail(context);
}
