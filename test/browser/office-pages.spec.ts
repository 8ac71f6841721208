import { createPasswordLinkByEmail } from '@aco/server/auth/passwords';
import { saveMapping } from '@aco/server/erp/sheets/saved-mappings';
import { seedCompany } from '../support/routes/seed-company';
import { encodeRequest } from '../support/routes/route-client';
import { buildRouteTable } from '../support/routes/route-table';
import type { TestEnvironment } from '../support/test-environment';
import { findAxeViolations } from './support/find-axe-violations';
import { expect, submitSignInForm, test } from './support/fixtures';

/** These serve files or JSON, or redirect to another page. */
const NON_PAGE_ROUTE = /\/(assets|logo|templates|customer-suggestions|jobs|set-password)/;

/** Returns an admin's credentials and the URL of every office page in the route table, each with content. */
async function preparePages(environment: TestEnvironment) {
  const { company, targets, callers, getCredentials } = await seedCompany(environment, 'seeded', 1);
  const credentials = getCredentials('admin');
  const mappingTarget = { feed: 'warehouses' as const, columns: { code: { header: 'Code', negate: false } } };
  await saveMapping(environment.context, company.id, 'warehouses', { targets: [mappingTarget] });
  const passwordLink = new URL(await createPasswordLinkByEmail(environment.context, credentials.email));
  const urls = buildRouteTable(targets)
    .filter(({ route }) => route.startsWith('GET /office') && !NON_PAGE_ROUTE.test(route))
    .map(({ route, input }) => encodeRequest(route, input, callers.admin).url);
  return { credentials, urls: [...urls, '/office/imports/mappings', passwordLink.pathname + passwordLink.search] };
}

for (const [width, colorScheme, locale] of [
  [360, 'dark', 'it-IT'],
  [1280, 'light', 'en-GB'],
] as const) {
  test.describe(`at ${width} pixels, ${colorScheme}, ${locale}`, () => {
    test.use({ viewport: { width, height: 800 }, colorScheme, locale, environmentOptions: { feeds: {} } });

    test('every office page fits its width and passes axe', async ({ page, environment, consoleErrors }) => {
      test.slow();
      const { credentials, urls } = await preparePages(environment);
      await page.goto('/office');
      await submitSignInForm(page, credentials);
      await page.waitForURL('/office');

      const session = await page.context().newCDPSession(page);
      for (const url of urls) {
        await page.goto(url);
        for (const fontSize of [32, 16]) {
          await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
          expect
            .soft(await page.evaluate('document.documentElement.scrollWidth'), `${url}, ${fontSize}px text`)
            .toBe(width);
        }
        expect.soft(await findAxeViolations(page), url).toEqual([]);
      }
      expect(consoleErrors.splice(0)).toEqual([expect.stringMatching(/404.*\/office\/unknown/)]);
    });
  });
}

test('axe reports a button without a name', async ({ page }) => {
  await page.setContent('<button></button>');

  expect(await findAxeViolations(page)).toContainEqual({
    impact: 'critical',
    description: expect.stringMatching(/^button-name/),
  });
});
