import { getRelativeDay, sampleFeeds } from '../support/sample-feeds';
import { delayStatements } from './support/delay-statements';
import { failStatements } from './support/fail-statements';
import { expect, expectAccessible, test } from './support/fixtures';

const salesLines = ['C0042', 'C0050'].map((customerCode) => ({
  date: getRelativeDay(-3),
  customer_code: customerCode,
  item_code: 'VT-120',
  qty: '1',
  amount: '8.00',
}));
test.use({ environmentOptions: { feeds: { ...sampleFeeds, sales_lines: salesLines } } });

const getCatalogItem = (page, name) => page.getByTestId('catalog-item').filter({ hasText: name });

test('acceptance 8: a customer user has no Stats, Map or purchase history, and only their own prices', async ({
  page,
  signIn,
}) => {
  await signIn('customer');

  await expect(page.getByRole('tab')).toHaveText(['Catalog', 'Cart', 'My Orders', 'Account']);
  await expect(getCatalogItem(page, 'VT-120')).toContainText('8.00');
  // Another customer has a reserved price of 4.75 on this item.
  await expect(getCatalogItem(page, 'TE-100')).toContainText('6.00');

  await page.getByRole('button', { name: /^Ball valve/ }).click();
  await expect(page.getByText('Brass body')).toBeVisible();
  await expect(page.getByText('Purchase history')).toHaveCount(0);
  await expect(page.getByText(/9\.10|Key accounts/)).toHaveCount(0);

  await page.goto('/app/stats');
  await expect(page.getByRole('tab', { name: 'Catalog', selected: true })).toBeVisible();
});

test('reload keeps the open screen, and Back leaves it', async ({ page, signIn }) => {
  await signIn('agent');
  await page.getByRole('button', { name: /^Ball valve/ }).click();
  await expect(page).toHaveURL(/\/app\/item\?item=VT-120$/);

  await page.reload();
  await expect(page.getByText('Brass body')).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('tab', { name: 'Catalog', selected: true })).toBeVisible();
});

test('Back works when the screen finishes loading during the press', async ({ page, signIn }) => {
  await signIn('agent');
  const resumeStatements = await delayStatements(page, 'customer_forms');
  await page.getByRole('tab', { name: 'Customers' }).click();
  await page.getByRole('button', { name: 'New customer' }).click();

  await page.getByRole('button', { name: 'Back' }).focus();
  await page.keyboard.down('Space');
  await resumeStatements();
  await expect(page.getByRole('textbox', { name: 'VAT number' })).toBeVisible();
  await page.keyboard.up('Space');

  await expect(page.getByRole('tab', { name: 'Customers', selected: true })).toBeVisible();
});

test('an error on a screen shows a way back and keeps the draft', async ({ page, signIn, consoleErrors }) => {
  await signIn('customer');
  await page.getByRole('button', { name: 'Add: Ball valve' }).click();
  await expect(page.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();

  await failStatements(page, 'item_specs');
  await page
    .getByRole('button', { name: /^Ball valve/ })
    .first()
    .click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();
  expect(consoleErrors.splice(0)).toContainEqual(expect.stringContaining('item_specs'));
});

test.describe('a long catalog', () => {
  const washers = Array.from({ length: 100 }, (_, index) => ({
    ...sampleFeeds.items[1],
    code: `W-${index}`,
    name: `Washer ${index}`,
  }));
  test.use({ environmentOptions: { feeds: { ...sampleFeeds, items: [...sampleFeeds.items, ...washers] } } });

  test('is traversed by Tab beyond the first rows, and resumes at the opened item after Back', async ({
    page,
    signIn,
  }) => {
    await signIn('agent');
    await page.getByRole('button', { name: 'Add: Ball valve' }).focus();
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await page.locator(':focus').textContent()).toContain('Washer 30');
    }).toPass({ intervals: [0], timeout: 30_000 });

    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading').first()).toBeFocused();
    await page.getByRole('button', { name: 'Back' }).press('Enter');
    await expect(getCatalogItem(page, 'W-30')).toBeVisible();
    await expect(page.locator(':focus')).toContainText('Washer 30');
    await page.keyboard.press('Tab');

    await expect(page.getByRole('button', { name: 'Add: Washer 30' })).toBeFocused();
  });

  test('keeps its scroll position while another screen is open', async ({ page, signIn }) => {
    await signIn('agent');
    const distantItem = getCatalogItem(page, 'W-30');
    await getCatalogItem(page, 'VT-120').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 300);
      await expect(distantItem).toBeAttached({ timeout: 200 });
    }).toPass({ intervals: [0] });
    await distantItem.scrollIntoViewIfNeeded();

    await page.getByRole('button', { name: /^Account:/ }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Orders' }).click();
    await expect(distantItem).toBeHidden();
    await page.getByRole('tab', { name: 'Catalog' }).click();

    await expect(distantItem).toBeInViewport();
  });
});
