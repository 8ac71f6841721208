import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ADMIN_PASSWORD = 'tryton-admin-password';

/** Writes a configuration that listens on a free loopback port, and returns its path. */
export function writeTrytonConfig(directory: string, databaseUrl: string): string {
  const serverUrl = new URL(databaseUrl.replace(/^postgres:/, 'postgresql:'));
  serverUrl.pathname = '/';
  const configPath = join(directory, 'trytond.conf');
  const lines = ['[web]', 'listen = 127.0.0.1:0', '[database]', `uri = ${serverUrl.href}`, `path = ${directory}`];
  writeFileSync(configPath, lines.join('\n'));
  return configPath;
}

export async function activateModules(configPath: string, database: string): Promise<void> {
  const passwordPath = `${configPath}.password`;
  writeFileSync(passwordPath, ADMIN_PASSWORD);
  const modules = ['sale', 'sale_price_list', 'commission'];
  // Tryton creates its schema in one transaction, so the catalog has no statistics and nested loops take minutes.
  const env = { ...process.env, TRYTONPASSFILE: passwordPath, PGOPTIONS: '-c enable_nestloop=off -c jit=off' };
  await promisify(execFile)(
    'trytond-admin',
    ['-c', configPath, '-d', database, '--email', 'admin@acme.example', '--activate-dependencies', '-u', ...modules],
    { env },
  );
}

export async function startTrytonServer(configPath: string, database: string) {
  const child = spawn('trytond', ['-c', configPath, '-d', database, '--verbose', '--verbose']);
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    // The listeners stay attached, because Tryton blocks once a pipe is full.
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output = (output + chunk).slice(-10_000);
        const address = /Running on (http:\/\/127\.0\.0\.1:\d+)\D/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(`trytond exited before listening:\n${output}`)), reject);
  });

  async function stop() {
    child.kill();
    await exited;
  }
  return { url, stop };
}
