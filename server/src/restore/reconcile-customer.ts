import { recordAudit, type Actor } from '../audit/record-audit';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { lockNewCustomer, matchNewCustomer, type StoredNewCustomer } from '../customers/find-new-customer';
import type { Db } from '../db/connect';
import { newCustomers } from '../db/tables';
import { readJournalEntry, type JournalEntry } from './journal';

export const isHeldByRestore = ({ status, restoreState }: StoredNewCustomer): boolean =>
  status === 'pending' && restoreState === 'held';

function deriveChanges(customer: StoredNewCustomer, entry: JournalEntry | null): Partial<StoredNewCustomer> {
  if (entry?.outcome === 'rejected') {
    return { status: 'rejected', reason: entry.reason, answeredAt: new Date(entry.answeredAt) };
  }
  return entry || customer.exportState === 'done'
    ? { exportState: 'done', restoreState: 'released' }
    : { exportState: 'waiting', restoreState: 'held' };
}

/** Holds a new customer that predates a restore, unless the database or the journal records its export or rejection. */
export async function reconcileCustomer(
  context: Context,
  db: Db,
  company: StoredCompany,
  customer: StoredNewCustomer,
): Promise<StoredNewCustomer> {
  const changes = deriveChanges(customer, await readJournalEntry(context, company, 'customers', customer.id));
  await db.update(newCustomers).set(changes).where(matchNewCustomer(company.id, customer.id));
  return { ...customer, ...changes };
}

/** Lets the export take the customer `id` if a restore holds it. Returns false if there is no such customer. */
export function releaseCustomer(db: Db, actor: Actor, id: string): Promise<boolean> {
  return db.transaction(async (transaction) => {
    const customer = await lockNewCustomer(transaction, actor.company.id, id);
    if (customer && isHeldByRestore(customer)) {
      await transaction
        .update(newCustomers)
        .set({ restoreState: 'released' })
        .where(matchNewCustomer(actor.company.id, id));
      await recordAudit(transaction, actor, { action: 'customer-released', subjectId: id, subjectName: customer.name });
    }
    return customer !== undefined;
  });
}
