import type { NewCustomerDetails } from '@aco/domain/records/customers';
import { inArray, notInArray } from 'drizzle-orm';
import type { Db } from '../db/store';
import { newCustomers } from '../db/tables';
import { entriesOf, type Entry } from '../sync/outbox';
import { outbox } from '../sync/tables';

/** A customer entered on a device that has no ERP code. */
export interface UncodedCustomer extends NewCustomerDetails {
  id: string;
  /** `queued` is pending and still only on this device. */
  status: 'queued' | 'pending' | 'rejected';
  reason: string;
}

function convertEntry({ payload, state, reply, refusal }: Entry<'newCustomer'>): UncodedCustomer {
  if (state === 'queued') return { ...payload, status: 'queued', reason: '' };
  if (refusal) return { ...payload, status: 'rejected', reason: refusal.error };
  return { ...payload, status: reply?.status === 'rejected' ? 'rejected' : 'pending', reason: reply?.reason ?? '' };
}

/** The ids whose deletion is queued or has succeeded. A deletion that the server declined hides nothing. */
async function readDeletedIds(db: Db): Promise<string[]> {
  const deletions = await entriesOf(db, 'deleteCustomer');
  return deletions.filter(({ state, reply }) => state === 'queued' || reply?.deleted).map(({ id }) => id);
}

/** The mirror's pending and rejected customers, with the outbox's submissions, corrections and deletions applied. */
export async function listUncodedCustomers(db: Db): Promise<UncodedCustomer[]> {
  const rows = await db
    .select()
    .from(newCustomers)
    .where(inArray(newCustomers.status, ['pending', 'rejected']));
  const isUnmirrored = notInArray(outbox.id, db.select({ id: newCustomers.id }).from(newCustomers));
  const entries = await entriesOf(db, 'newCustomer', isUnmirrored);
  const hiddenIds = new Set([...(await readDeletedIds(db)), ...entries.map(({ payload }) => payload.replacesId)]);

  const mirrored = rows.map((row): UncodedCustomer => ({
    ...row,
    status: row.status === 'rejected' ? 'rejected' : 'pending',
  }));
  return [...mirrored, ...entries.map(convertEntry)].filter(({ id }) => !hiddenIds.has(id));
}

export async function findUncodedCustomer(db: Db, id: string): Promise<UncodedCustomer | null> {
  return (await listUncodedCustomers(db)).find((customer) => customer.id === id) ?? null;
}
