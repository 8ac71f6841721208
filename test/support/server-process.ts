import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import packageJson from '../../package.json' with { type: 'json' };

/** The arguments that `npm start` passes to Node before the entry point. */
export const productionNodeFlags = packageJson.scripts.start.split(' ').slice(1, -1);

/** Overrides every setting of a developer's `.env`, so that a child process reaches nothing beyond loopback. */
const buildEnvironment = (settings: Record<string, string>) => ({
  ...process.env,
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: '',
  SMTP_URL: '',
  MAP_TILES: '',
  LOG_LEVEL: 'info',
  VIES_URL: 'http://127.0.0.1:0/',
  ...settings,
});

/** Runs an entry point such as `server/admin.ts` to completion. */
export const runEntryPoint = (path: string, args: string[], settings: Record<string, string>, input = '') =>
  spawnSync(process.execPath, [...productionNodeFlags, path, ...args], {
    env: buildEnvironment(settings),
    input,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });

/** Starts the production entry point as a child process, and waits until it listens. */
export async function startServerProcess(settings: Record<string, string>) {
  const child = spawn(process.execPath, [...productionNodeFlags, 'server/main.ts'], {
    env: buildEnvironment(settings),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const logLines: string[] = [];
  const serverUrl = await new Promise<string>((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`server/main.ts exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const url = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
  });

  /** Returns the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await closed;
    return exitCode;
  }
  return { serverUrl, logLines, stop };
}
