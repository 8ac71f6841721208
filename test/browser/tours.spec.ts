import type { Page } from '@playwright/test';
import { mapFeeds } from '../support/map-fixtures';
import { expect, expectAccessible, test } from './support/fixtures';
import { clickButton } from './support/locators';

// Playwright denies the location permission unless a test grants it.
test.use({ environmentOptions: { feeds: mapFeeds }, hasWebGl: false });

const getStops = (page: Page) => page.getByRole('button', { name: /^\d\. / });

/** The sortable grid positions its rows itself, so their order in the document says nothing. */
async function expectStopOrder(page: Page, names: string[]) {
  for (const [index, name] of names.entries())
    await expect(getStops(page).getByText(`${index + 1}. ${name}`)).toBeVisible();
}

test.beforeEach(async ({ page, signIn }) => {
  await signIn('agent');
  await page.getByRole('tab', { name: 'Map' }).click();
  for (const name of ['Tours', 'New tour', 'Choose customers']) await clickButton(page, name);
  for (const name of ['Bianchi', 'Gialli', 'Neri', 'Rossi']) await page.getByRole('checkbox', { name }).click();
  await clickButton(page, 'Done (4)');
});

test('Back asks before discarding the customers of a new tour', async ({ page }) => {
  await expectAccessible(page);

  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');

  await expect(page.getByText('No tours yet')).toBeVisible();
});

test.describe('a created tour', () => {
  test.beforeEach(({ page }) => clickButton(page, 'Create tour'));

  test.describe('with its map', () => {
    test.use({ hasWebGl: true });

    test('acceptance 9: without location a tour starts at the first chosen stop, and a visit survives a restart', async ({
      page,
    }) => {
      await expectStopOrder(page, ['Bianchi', 'Rossi', 'Neri', 'Gialli']);
      await expectAccessible(page);
      const firstStop = page.getByRole('button', { name: '1. Bianchi' });

      await clickButton(page, 'Mark visited');
      await expect(firstStop).toContainText('Visited');
      await page.reload();

      await expect(firstStop).toContainText('Visited');
      await expect(page.getByText('Next: Rossi Srl')).toBeVisible();
    });

    test('stops are reordered by dragging or by button', async ({ page }) => {
      const handle = page.getByLabel('Drag to reorder: Bianchi');
      await handle.hover();
      const { x, y } = await handle.boundingBox();
      await page.mouse.down();
      await page.mouse.move(x + 20, y + 110, { steps: 20 });
      await page.mouse.up();
      await expectStopOrder(page, ['Rossi', 'Bianchi', 'Neri', 'Gialli']);

      await clickButton(page, 'Move down: Bianchi Snc');
      await expectStopOrder(page, ['Rossi', 'Neri', 'Bianchi', 'Gialli']);

      await page.keyboard.press('Enter');
      await expectStopOrder(page, ['Rossi', 'Neri', 'Gialli', 'Bianchi']);
    });
  });

  test('Shorten route says how many kilometres it saves', async ({ page }) => {
    await clickButton(page, 'Shorten route');

    await expect(page.getByText(/^Saves 73\.\d km/)).toBeVisible();
    await expectStopOrder(page, ['Bianchi', 'Neri', 'Rossi', 'Gialli']);
  });

  test('a visit note written offline shows on the customer’s card', async ({ page, goOffline }) => {
    await clickButton(page, /^2\. Rossi/);
    await goOffline();
    await page.getByLabel('Visit note').fill('Wants the new price list');
    await expectAccessible(page);
    await clickButton(page, 'Open card');

    await expect(page.getByRole('heading', { name: 'Visits' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Wants the new price list' })).toBeVisible();
  });

  test('Add customers offers only the customers that the tour does not have', async ({ page }) => {
    await clickButton(page, 'Add customers');

    await expect(page.getByRole('dialog').getByRole('checkbox', { disabled: false })).toHaveText([/Blu Srl/]);
    await expectAccessible(page);
  });

  test('a repeated tour is listed as upcoming', async ({ page }) => {
    await clickButton(page, 'Repeat on another day');
    await expectAccessible(page);

    const originalUrl = page.url();
    await clickButton(page, 'Create tour');
    await expect(page).not.toHaveURL(originalUrl);
    await clickButton(page, 'Back');

    await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
    await expectAccessible(page);
  });
});
