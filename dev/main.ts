// `npm run dev [-- --reset]`: runs the whole product on loopback. `--reset` first discards the dev database and files.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import getPort, { portNumbers } from 'get-port';
import { fakeVatNumbers } from './fake-vat-registry';
import { dropDatabase, ensureDatabase, NoPostgres } from './local-postgres';
import { startDemoServer } from './start-demo-server';
import { startMetro } from './start-metro';

const DATABASE_NAME = 'agent_catalog_order_dev';
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const dataDir = join(import.meta.dirname, 'data');

const findFreePort = (firstPort: number) =>
  getPort({ host: '127.0.0.1', port: portNumbers(firstPort, firstPort + 20) });

async function prepareDatabase(shouldReset: boolean): Promise<string> {
  try {
    if (shouldReset) {
      await dropDatabase(DATABASE_NAME);
      await rm(dataDir, { recursive: true, force: true });
    }
    return await ensureDatabase(DATABASE_NAME);
  } catch (error) {
    if (!(error instanceof NoPostgres)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

let stopServer = () => Promise.resolve();
for (const signal of STOP_SIGNALS) process.on(signal, () => void stopServer().finally(() => process.exit()));

const { values: flags } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
const databaseUrl = await prepareDatabase(flags.reset);
const port = Number(process.env.PORT || (await findFreePort(3000)));
const metroUrl = `http://localhost:${await findFreePort(8090)}`;

console.log('Loading the demo company and bundling the app. The first run takes about a minute.');
const [server] = await Promise.all([startDemoServer({ databaseUrl, dataDir, port, metroUrl }), startMetro(metroUrl)]);
stopServer = server.stop;

const accountLines = server.accounts.map(
  ({ role, email, password }) => `  ${role.padEnd(9)} ${email.padEnd(24)} ${password}`,
);
console.log(`
Ready. Ctrl-C stops everything.

  App       ${server.url}
  Office    ${server.url}/office

${accountLines.join('\n')}

Stand-ins
  ERP       answers within seconds, and rejects an order with "reject" in its notes
  VAT       ${fakeVatNumbers.found} is found, ${fakeVatNumbers.notFound} is not, ${fakeVatNumbers.unavailable} gets no answer
  Mail      is printed here

For browser tests without a build: METRO_URL=${metroUrl}
`);
