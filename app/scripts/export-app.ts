import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const appDirectory = join(import.meta.dirname, '..');
export const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Bundling needs neither Expo's servers nor a display. */
export const expoEnvironment = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs `expo export` for production with the command-line `options`, replacing `outputDirectory`. */
export function exportApp(outputDirectory: string, options: string[]): void {
  execFileSync(process.execPath, [expoCliPath, 'export', '--output-dir', outputDirectory, ...options], {
    cwd: appDirectory,
    env: { ...expoEnvironment, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
}
