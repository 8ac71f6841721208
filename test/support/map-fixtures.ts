import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openPmtilesArchive } from '@aco/server/adapters/pmtiles-archive';
import { parseRows, sampleFeeds } from './sample-feeds';
import { writeTileArchive } from './tile-archive-file';

/** From west to east, agent A1's towns are Parma, Modena, Bologna and Rimini. C0042 is overdue, and C0046 has no pin. */
export const mapFeeds = {
  agents: sampleFeeds.agents,
  receivables: sampleFeeds.receivables,
  customers: parseRows(`
    code,name,address,city,country,phone,agent_code,lat,lng
    C0042,Rossi Srl,Via Roma 1,Bologna,IT,+39 051 000001,A1,,
    C0043,Bianchi Snc,Via Emilia 20,Modena,IT,,A1,,
    C0044,Neri Sas,Via Verdi 3,Parma,IT,,A1,,
    C0045,Gialli Spa,Viale Vespucci 8,Rimini,IT,,A1,,
    C0046,Blu Srl,,,IT,,A1,,
    C0050,Verdi Spa,Corso Italia 5,Firenze,IT,,A2,,`),
};

/** The customers feed of `mapFeeds`, with `changes` applied to the customer `code`. */
export const changeCustomer = (code: string, changes: Record<string, string>) => ({
  customers: mapFeeds.customers.map((row) => (row.code === code ? { ...row, ...changes } : row)),
});

/** Opens a generated archive in a temporary directory, which `remove` deletes. */
export async function openTestTileArchive() {
  const directory = mkdtempSync(join(tmpdir(), 'aco-tiles-'));
  const tileArchive = await openPmtilesArchive(writeTileArchive(join(directory, 'streets.pmtiles')));
  return { tileArchive, remove: () => rmSync(directory, { recursive: true }) };
}
