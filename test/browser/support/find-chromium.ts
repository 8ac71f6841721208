import { execFileSync } from 'node:child_process';

export function findChromium(): string {
  const script = 'command -v chromium || command -v chromium-browser || true';
  const path = process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', script], { encoding: 'utf8' }).trim();
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return path;
}
