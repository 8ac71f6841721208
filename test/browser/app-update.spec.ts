import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { test as base, expect } from './support/fixtures';

const getAppPath = (...segments: string[]) => base.info().outputPath('app', ...segments);

/** Serves a private copy of the build, which the test can change. */
const test = base.extend({
  async environmentOptions({ environmentOptions }, use) {
    cpSync(process.env.APP_DIRECTORY, getAppPath(), { recursive: true });
    await use({ ...environmentOptions, appDirectory: getAppPath() });
  },
});

test.use({ serviceWorkers: 'allow' });

function replaceInFile(path: string, pattern: RegExp, replacement: string) {
  writeFileSync(path, readFileSync(path, 'utf8').replace(pattern, replacement));
}

test('a new version that has been downloaded starts at the next reload', async ({ page }) => {
  const pollPage = (evaluate: () => unknown) => expect.poll(() => page.evaluate(evaluate), { timeout: 60_000 });
  await page.goto('/');
  await pollPage(() => navigator.serviceWorker.controller?.state).toBe('activated');

  replaceInFile(getAppPath('index.html'), /<body/, '<body data-version="2"');
  replaceInFile(getAppPath('service-worker.js'), /(?<="index\.html",revision:")\w+/, '2');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await pollPage(async () => (await navigator.serviceWorker.ready).waiting?.state).toBe('installed');
  await page.reload({ waitUntil: 'commit' });

  await expect(page.locator('body')).toHaveAttribute('data-version', '2', { timeout: 60_000 });
});
