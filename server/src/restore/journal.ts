import { readdir, rm, stat } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import type { StoredNewCustomer } from '../customers/find-new-customer';
import { DAY_MS } from '../durations';
import type { StoredOrder } from '../orders/find-order';
import { readOptionalFile, writeFileAtomically } from './durable-files';

// The journal records, outside the database, what a restore must not undo. It has one file for each id.
// A missing entry proves nothing, because the data directory may have been restored too.

const journalKinds = ['orders', 'customers'] as const;
type JournalKind = (typeof journalKinds)[number];

export type JournalEntry =
  | { outcome: 'exported'; exportedAt: string; exportNumber: number | null }
  | { outcome: 'cancelled' }
  | { outcome: 'rejected'; reason: string; answeredAt: string };

const RETENTION_MS = 400 * DAY_MS;

export const getJournalDirectory = ({ dataDir }: Context, company: StoredCompany): string =>
  join(dataDir, company.code, 'journal');

export async function readJournalEntry(
  context: Context,
  company: StoredCompany,
  kind: JournalKind,
  id: string,
): Promise<JournalEntry | null> {
  const content = await readOptionalFile(join(getJournalDirectory(context, company), kind, id));
  return content ? (JSON.parse(content) as JournalEntry) : null;
}

export async function writeJournalEntry(
  context: Context,
  company: StoredCompany,
  kind: JournalKind,
  id: string,
  entry: JournalEntry,
): Promise<void> {
  await writeFileAtomically(join(getJournalDirectory(context, company), kind, id), JSON.stringify(entry));
}

/**
 * Call it in the transaction in which a person rejects `record`. An exported record keeps its entry, which already
 * prevents a second delivery. The ERP's replies are not journaled, because a dry run or a held batch rolls them back.
 */
export async function journalRejection(
  context: Context,
  company: StoredCompany,
  kind: JournalKind,
  record: Pick<StoredOrder | StoredNewCustomer, 'id' | 'exportState'>,
  reason: string,
): Promise<void> {
  if (record.exportState === 'done') return;
  const answeredAt = context.now().toISOString();
  await writeJournalEntry(context, company, kind, record.id, { outcome: 'rejected', reason, answeredAt });
}

export async function deleteOldJournalEntries(context: Context, company: StoredCompany): Promise<void> {
  const cutoffTime = context.now().getTime() - RETENTION_MS;
  const directories = journalKinds.map((kind) => join(getJournalDirectory(context, company), kind));
  for (const directory of directories.filter((path) => existsSync(path))) {
    for (const fileName of await readdir(directory)) {
      const path = join(directory, fileName);
      if ((await stat(path)).mtimeMs < cutoffTime) await rm(path);
    }
  }
}
