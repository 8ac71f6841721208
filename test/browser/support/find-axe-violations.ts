import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';

const axeSource = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/**
 * Runs every default rule of axe on the page. @axe-core/playwright takes several times as long: for each run it
 * injects the unminified source twice, and serializes every passing element.
 */
export async function findAxeViolations(page: Page): Promise<{ impact: string; description: string }[]> {
  if (await page.evaluate(() => !('axe' in globalThis))) await page.evaluate(`${axeSource};undefined`);
  return page.evaluate(async () => {
    const { violations } = await globalThis.axe.run({ resultTypes: ['violations'], selectors: false });
    return violations.flatMap(({ id, impact, nodes }) =>
      nodes.map((node) => ({ impact, description: `${id}: ${node.html}\n${node.failureSummary}` })),
    );
  });
}
