import { execFile } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { promisify } from 'node:util';
import { detectRestore } from '@aco/server/restore/detect-restore';
import { sql } from 'drizzle-orm';
import { sampleFeeds } from '../../support/sample-feeds';
import type { TestDevice } from '../../support/test-device';
import { useSharedEnvironment } from '../../support/use-shared-environment';

/** The lines of the first shell block under `heading` in docs/production.md that run one of `programs`. */
function readDocumentedCommands(heading: string, programs: string[]): string {
  const [, section] = readFileSync('docs/production.md', 'utf8').split(`\n## ${heading}\n`);
  const [, block] = /```sh\n(.*?)```/s.exec(section);
  return block
    .split('\n')
    .filter((line) => programs.includes(line.split(' ')[0]))
    .join('\n');
}

export async function sendOrder(device: TestDevice, customerRef = 'C0042') {
  const id = await device.submitOrder(customerRef, [['VT-120', '3']]);
  await device.sync();
  return id;
}

/** Like `useCompanyFactory`, with the documented backup and restore commands. */
export function useRestorableCompanyFactory() {
  const getEnvironment = useSharedEnvironment({ feeds: {} });
  let companyCount = 0;

  return async () => {
    companyCount += 1;
    const { context, databaseUrl, createDirectory, createCompany } = getEnvironment();
    const fixture = await createCompany(`company${companyCount}`, 'Acme Srl', sampleFeeds);
    const options = {
      cwd: createDirectory(),
      env: { ...process.env, DATABASE_URL: databaseUrl, DATA_DIR: context.dataDir },
    };
    const runDocumentedCommands = (heading: string, programs: string[]) =>
      promisify(execFile)('sh', ['-ec', readDocumentedCommands(heading, programs)], options);

    async function restoreDatabase() {
      // In place of dropdb, createdb and npm start, so that the tests can share one running server.
      await context.db.execute(sql`drop schema public, drizzle cascade; create schema public`);
      await runDocumentedCommands('Restore', ['pg_restore']);
      await detectRestore(context);
    }

    return {
      ...fixture,
      context,
      agent: await fixture.signIn('agent'),
      createBackup: () => runDocumentedCommands('Backup', ['pg_dump', 'tar']),
      restoreDatabase,
      /** Loses what the journal has recorded since the backup. */
      async restoreEverything() {
        rmSync(context.dataDir, { recursive: true });
        await runDocumentedCommands('Restore', ['mkdir', 'tar']);
        await restoreDatabase();
      },
    };
  };
}
