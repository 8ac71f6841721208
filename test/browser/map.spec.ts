import { pins } from '@aco/server/db/tables';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { mapFeeds, openTestTileArchive } from '../support/map-fixtures';
import { expect, expectAccessible, test } from './support/fixtures';
import { clickButton } from './support/locators';

/** Every pin is in Bologna, so the map opens with one stacked pin at its centre. */
const customers = mapFeeds.customers.map((row) => ({ ...row, city: row.city && 'Bologna' }));
test.use({ environmentOptions: { feeds: { ...mapFeeds, customers } } });

const WATER_COLOR = 'cbdfea';

const getMap = (page: Page) => page.getByRole('region', { name: 'Map of customers' });
const openMapTab = (page: Page) => page.getByRole('tab', { name: 'Map' }).click();

async function readCornerColor(page: Page) {
  const corner = sharp(await getMap(page).screenshot()).extract({ left: 10, top: 10, width: 1, height: 1 });
  return (await corner.removeAlpha().raw().toBuffer()).toString('hex');
}

test('a stacked pin opens its customers and their actions', async ({ page, signIn }) => {
  await signIn('agent');
  await openMapTab(page);
  // The canvas does not say when the pins are drawn.
  await expect(async () => {
    if (!(await page.getByRole('dialog').isVisible())) await getMap(page).click({ timeout: 2_000 });
    await expect(page.getByRole('heading', { name: '4 customers here' })).toBeVisible({ timeout: 1_000 });
  }).toPass({ timeout: 60_000 });
  await expectAccessible(page);
  await clickButton(page, /Rossi Srl/);

  const panel = page.getByRole('region', { name: 'Rossi Srl' });
  await expect(panel).toBeFocused();
  await expect(panel).toContainText('Overdue');
  for (const name of ['Call', 'Navigate', 'Open card', 'Start order'])
    await expect(panel.getByRole('button', { name })).toBeEnabled();
  await expectAccessible(page);
});

test('Set pin here places a customer that is not on the map', async ({ page, context, environment, signIn }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 44.5011, longitude: 11.3522 });
  await signIn('agent');
  await openMapTab(page);
  for (const name of ['Not on map (1)', /Blu Srl/, 'Set pin here']) await clickButton(page, name);
  await page.getByRole('button', { name: 'Save pin' }).waitFor();
  await expectAccessible(page);
  await clickButton(page, 'Save pin');

  await expect(page.getByText('Exact pin')).toBeVisible();
  await expect
    .poll(() => environment.context.db.select().from(pins))
    .toContainEqual(expect.objectContaining({ customerCode: 'C0046', lat: 44.5011, lng: 11.3522 }));
});

test.describe('without WebGL', () => {
  test.use({ hasWebGl: false });

  test('the list replaces the map', async ({ page, signIn }) => {
    await signIn('agent');
    await openMapTab(page);

    await expect(page.getByText('The map cannot be shown')).toBeVisible();
    await clickButton(page, /Rossi Srl/);
    await expect(page.getByRole('button', { name: 'Start order' })).toBeVisible();
    await expectAccessible(page);
  });
});

test.describe('with street tiles', () => {
  test.use({
    serviceWorkers: 'allow',
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the first parameter to be a pattern
    async environmentOptions({}, use) {
      const { tileArchive, remove } = await openTestTileArchive();
      await use({ feeds: { ...mapFeeds, customers }, context: { tileArchive } });
      remove();
    },
  });

  test('a downloaded area is drawn after a reload with the server stopped', async ({
    page,
    context,
    environment,
    signIn,
  }) => {
    await signIn('agent');
    await openMapTab(page);
    await clickButton(page, 'Download my area');
    await clickButton(page, 'Download');
    await expect(page.getByText('On this device', { exact: true })).toBeVisible();
    await expectAccessible(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
      timeout: 60_000,
    });

    await environment.server.close();
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await page.reload();

    await expect.poll(() => readCornerColor(page)).toBe(WATER_COLOR);
  });
});
