import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { dayIn, type Day } from '@aco/domain/days';
import { getErpDirectory } from '../../erp-directories';
import { importBatch } from '../../import/import-batch';
import type { ImportResult } from '../../import/import-result';
import { readAgentIndex } from '../agents';
import { TRYTON, updateTrytonConnection } from '../connections';
import type { Exchange } from '../exchange';
import { readPriceListVariants } from './price-list-variants';
import { readCustomers } from './read-customers';
import { readHistory } from './read-history';
import { readItems } from './read-items';
import { readPrices } from './read-prices';
import { readReceivables } from './read-receivables';
import { readStock } from './read-stock';
import { SNAPSHOT_FILE_NAME, writeSnapshot, type SnapshotEntry } from './snapshot';

async function* readFeeds({ session, connection, resolveTaxes }: Exchange, today: Day): AsyncGenerator<SnapshotEntry> {
  // Read again, because the export has given agents to new customers.
  const agentIndex = await readAgentIndex(session, today);
  // Partial, so that yearly targets, which Tryton does not have, can come from a file.
  const agentRecords = agentIndex.agents.map(({ 'party.': { code, name, email, phone } }) => ({
    code,
    name,
    email,
    phone,
  }));
  yield { feed: 'agents', mode: 'partial', records: agentRecords };

  const products = yield* readItems(session, resolveTaxes);
  const priceLists = await readPriceListVariants(session);
  yield* readCustomers(session, { agentIndex, priceLists, products, resolveTaxes });
  yield* readPrices(session, priceLists.listAll(), products, resolveTaxes);
  yield* readStock(session, products);
  yield* readReceivables(session);
  yield* readHistory(session, today, connection.importedAt);
}

/** Imports every feed as one batch. If a call to Tryton fails, it throws before anything is imported. */
export async function importFromTryton(exchange: Exchange): Promise<ImportResult> {
  const { context, company } = exchange;
  const startedAt = context.now();
  const directory = join(getErpDirectory(context, company, 'tmp'), randomUUID());
  const snapshotPath = join(directory, SNAPSHOT_FILE_NAME);
  await mkdir(directory, { recursive: true });
  try {
    await writeSnapshot(snapshotPath, readFeeds(exchange, dayIn(company.timeZone, startedAt)));
    const result = await importBatch(context, company, [snapshotPath], { channel: TRYTON });
    if (result.status === 'published') await updateTrytonConnection(context.db, company.id, { importedAt: startedAt });
    return result;
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
