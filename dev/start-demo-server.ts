import { createGazetteerGeocoder } from '@aco/server/adapters/gazetteer/gazetteer-geocoder';
import { openPmtilesArchive } from '@aco/server/adapters/pmtiles-archive';
import type { Context } from '@aco/server/context';
import { createServer } from '@aco/server/create-server';
import { openDatabase } from '@aco/server/db/connect';
import { startJobs } from '@aco/server/jobs/start-jobs';
import { pino } from 'pino';
import { loadDemo } from './demo/load-demo';
import { startFakeErp } from './fake-erp';
import { fakeMailer } from './fake-mailer';
import { fakeVatRegistry } from './fake-vat-registry';
import { proxyToMetro } from './proxy-to-metro';

interface DemoServerOptions {
  databaseUrl: string;
  dataDir: string;
  port: number;
  metroUrl: string;
}

/** Starts the real server and jobs on loopback, with the stand-ins and the demo company. */
export async function startDemoServer({ databaseUrl, dataDir, port, metroUrl }: DemoServerOptions) {
  const log = pino({ level: 'warn' });
  const db = await openDatabase(databaseUrl, log);
  const context: Context = {
    db,
    dataDir,
    log,
    now: () => new Date(),
    publicUrl: `http://localhost:${port}`,
    mailer: fakeMailer,
    vatRegistry: fakeVatRegistry,
    geocoder: createGazetteerGeocoder(db),
    tileArchive: process.env.MAP_TILES ? await openPmtilesArchive(process.env.MAP_TILES) : null,
  };
  const server = await createServer(context);
  const { company, accounts } = await loadDemo(context);
  proxyToMetro(server, metroUrl);
  await server.listen({ host: '127.0.0.1', port });
  const jobs = await startJobs(context);
  const fakeErp = startFakeErp(context, company);

  async function stop() {
    await Promise.all([fakeErp.stop(), jobs.stop(), server.close()]);
    await context.db.$client.end();
  }

  return { url: context.publicUrl, accounts, stop };
}
