import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * Global setup: builds the production app once, and passes its location to the workers as APP_DIRECTORY.
 * Set APP_DIRECTORY to reuse a build, or METRO_URL to test against the Metro of a running `npm run dev`.
 */
export default function buildApp() {
  if (process.env.APP_DIRECTORY || process.env.METRO_URL) return;

  const outputDirectory = mkdtempSync(join(tmpdir(), 'aco-web-'));
  execFileSync('npm', ['run', 'build', '--', outputDirectory], { stdio: ['ignore', 'ignore', 'inherit'] });
  process.env.APP_DIRECTORY = outputDirectory;
  return () => rmSync(outputDirectory, { recursive: true });
}
