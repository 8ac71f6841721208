import { mergeTours } from '@aco/domain/merge-tours';
import type { SubmittedTour } from '@aco/domain/protocol/tours';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { tours } from '../db/tables';

/** Stores `submitted`, or merges it into the stored tour. Returns false if its id belongs to another user's tour. */
export function receiveTour({ db }: Context, { company, user }: Caller, submitted: SubmittedTour): Promise<boolean> {
  const incoming = { ...submitted, createdBy: user.id, createdByName: user.name || user.email };
  const isOwnTour = and(eq(tours.companyId, company.id), eq(tours.id, submitted.id), eq(tours.createdBy, user.id));

  return db.transaction(async (transaction) => {
    const inserted = await transaction
      .insert(tours)
      .values({ ...incoming, companyId: company.id })
      .onConflictDoNothing();
    if (inserted.rowCount === 1) return true;

    const [stored] = await transaction.select().from(tours).where(isOwnTour).for('update');
    if (!stored) return false;
    const { date, revision, stops, deleted } = mergeTours(stored, incoming);
    await transaction.update(tours).set({ date, revision, stops, deleted }).where(isOwnTour);
    return true;
  });
}
