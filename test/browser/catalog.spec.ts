import { getRelativeDay, sampleFeeds } from '../support/sample-feeds';
import { chooseCustomer, expectAccessibleSheets, getItemCells, openItem } from './support/catalog-page';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

test('acceptance 1: the catalog shows the reserved price of the selected customer', async ({ page, signIn }) => {
  await signIn('agent');
  const valve = getItemCells(page).filter({ hasText: 'VT-120' });
  await expect(valve).toContainText('€10.00');

  await chooseCustomer(page, 'Rossi Srl');
  await expect(getButton(page, 'Prices for Rossi Srl')).toBeVisible();
  await expect(valve).toContainText('€8.00');
  await expectAccessible(page);
});

test('acceptance 6: the price range 5 to 9 lists only items in it at the customer’s prices', async ({
  page,
  signIn,
}) => {
  await signIn('agent');
  await chooseCustomer(page, 'Rossi Srl');
  await getButton(page, 'Filters').click();
  await page.getByLabel('Min price').fill('5');
  await page.getByLabel('Max price').fill('9');
  await expectAccessible(page);
  await getButton(page, 'Show items').click();

  await expect(getItemCells(page)).toHaveCount(2);
  await expect(getItemCells(page).filter({ hasText: 'VT-120' })).toContainText('€8.00');
  await expect(getItemCells(page).filter({ hasText: 'TE-100' })).toContainText('€6.00');
});

test('acceptance 10: the item shows 6 available and the incoming goods with their date', async ({ page, signIn }) => {
  const incomingDate = new Date(getRelativeDay(14)).toLocaleDateString('en-GB', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  await signIn('agent');
  await openItem(page, 'Ball valve');

  await expect(getVisibleText(page, '6 available')).toBeVisible();
  await expect(getVisibleText(page, 'On hand 10 · Backordered 4')).toBeVisible();
  await expect(getVisibleText(page, `Incoming 5 on ${incomingDate}`)).toBeVisible();
  await expectAccessible(page);
  await expectAccessibleSheets(page, ['All price lists', 'Purchase history']);
});

test('clearing the search leaves the field ready for the next item', async ({ page, signIn }) => {
  await signIn('agent');
  const searchField = page.getByRole('searchbox', { name: 'Search items' });
  await searchField.fill('valve');
  await getButton(page, 'Clear').click();
  await page.keyboard.type('tee');
  await expect(searchField).toHaveValue('tee');
});

test('presentation mode shows one customer’s catalog until the agent ends it', async ({ page, signIn }) => {
  const agent = await signIn('agent');
  await page.getByRole('tab', { name: 'Customers' }).click();
  await page.getByRole('tab', { name: 'Catalog' }).click();
  await chooseCustomer(page, 'Rossi Srl');
  await getButton(page, 'Presentation mode').click();
  await getButton(page, 'Start presentation').click();

  async function expectBuyerView() {
    await expect(getVisibleText(page, '€8.00')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
    await expect(getButton(page, /^Prices for/)).toHaveCount(0);
    await expect(getVisibleText(page, /Bianchi|Overdue|available|Edit price|Purchase history|price lists/)).toHaveCount(
      0,
    );
  }
  await expectBuyerView();
  await expectAccessible(page);
  await page.goto('/app/customers');
  await expectBuyerView();
  await page.goBack();
  await expectBuyerView();
  await page.goto('/invitation');
  await expectBuyerView();
  await openItem(page, 'Ball valve');
  await expect(getButton(page, 'Add to order')).toBeVisible();
  await expectBuyerView();
  await getButton(page, 'Back').click();

  await getButton(page, 'End presentation').click();
  await page.getByLabel('Your sign-in email').press('Enter');
  await expect(getVisibleText(page, 'That is not the email of this account')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Your sign-in email').fill(agent.email);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab', { name: 'Customers' })).toBeVisible();
});

test.describe('usual items', () => {
  const ITEM_COUNT = 20;
  const items = Array.from({ length: ITEM_COUNT }, (_, index) => ({
    code: `U-${10 + index}`,
    name: `Usual ${10 + index}`,
    base_price: '2.00',
  }));
  const salesLines = items.map(({ code }, index) => ({
    date: getRelativeDay(-30),
    customer_code: 'C0042',
    item_code: code,
    qty: index + 2,
    amount: 2 * (index + 2),
  }));
  const { agents, customers } = sampleFeeds;
  test.use({ environmentOptions: { feeds: { agents, customers, items, sales_lines: salesLines } } });

  test('20 are reordered at their last quantities in at most 25 taps', async ({ page, signIn, environment }) => {
    await signIn('agent');
    await page.getByRole('tab', { name: 'Customers' }).click();
    await getVisibleText(page, 'Rossi Srl').click();
    let tapCount = 0;
    await page.exposeFunction('countTap', () => (tapCount += 1));
    await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

    await getButton(page, 'New order').click();
    for (const [index, { name }] of items.entries()) await getButton(page, `Add ${index + 2}: ${name}`).click();
    await expectAccessible(page);
    await getButton(page, /^20 lines/).click();
    await getButton(page, 'Submit order').click();

    const expectedLines = salesLines.map(({ item_code, qty }) => ({ item_code, qty }));
    await expect.poll(() => environment.erp.receiveOrders()).toMatchObject([{ lines: expectedLines }]);
    expect(tapCount).toBeGreaterThan(ITEM_COUNT);
    expect(tapCount).toBeLessThanOrEqual(25);
  });
});
