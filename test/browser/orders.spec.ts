import type { Page } from '@playwright/test';
import { wholesaleFeeds } from '../support/wholesale-feeds';
import { chooseCustomer, expectAccessibleSheets, getItemCells } from './support/catalog-page';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton, getField, getVisibleText } from './support/locators';

test.use({ environmentOptions: { feeds: wholesaleFeeds } });

async function reviewThreeValves(page: Page) {
  await getButton(page, 'Add: Ball valve').click();
  await getButton(page, 'Increase: Ball valve').click({ clickCount: 2 });
  await getButton(page, /1 line · €24\.00/).click();
}

async function editPrice(page: Page, fieldName: 'Unit price' | 'Discount', text: string) {
  await getButton(page, /^Edit price/).click();
  await getField(page, fieldName).fill(text);
}

test('acceptance 2: an order submitted offline is queued, and is sent when the connection returns', async ({
  page,
  signIn,
  goOffline,
  goOnline,
  environment,
}) => {
  await signIn('agent');
  await goOffline();
  await chooseCustomer(page, 'Rossi Srl');
  await reviewThreeValves(page);
  await getButton(page, 'Submit order').click();

  await expect(getVisibleText(page, 'Queued')).toBeVisible();
  await expect(getVisibleText(page, 'Saved on this device')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(getButton(page, /1 waiting/)).toBeVisible();
  await expectAccessible(page);

  await goOnline();
  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  expect(await environment.erp.receiveOrders()).toMatchObject([
    { lines: [{ item_code: 'VT-120', qty: 3, unit_price: '8.00' }] },
  ]);
});

test.describe('an agent’s draft of 3 valves at 8.00', () => {
  test.beforeEach(async ({ page, signIn }) => {
    await signIn('agent');
    await chooseCustomer(page, 'Rossi Srl');
    await reviewThreeValves(page);
  });

  test('acceptance 3: the quick edit refuses 7.00 and accepts 7.20 on a reserved price of 8.00', async ({ page }) => {
    await editPrice(page, 'Unit price', '7.00');
    await getButton(page, 'Apply').click();
    await expect(page.getByRole('dialog').getByText('Below allowed price')).toBeVisible();
    await expectAccessible(page);

    await getField(page, 'Unit price').fill('7,20');
    await getButton(page, 'Apply').click();
    await expect(getButton(page, 'Edit price: Ball valve, €7.20')).toBeVisible();
  });

  test('acceptance 4: 3 × 8.00 less 5% gives a line total of 22.80', async ({ page }) => {
    await editPrice(page, 'Discount', '5');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('group', { name: 'Ball valve' })).toContainText('€22.80');
    await expectAccessible(page);
  });

  test('an exception is announced before Submit and then waits for approval', async ({ page }) => {
    await editPrice(page, 'Unit price', '7.00');
    await getButton(page, 'Ask for an exception').click();
    await getField(page, 'Reason for the exception').fill('Matches a competitor');
    await getButton(page, 'Apply with exception').click();

    await getButton(page, 'Submit order').click();
    await expect(page.getByRole('dialog')).toContainText('VT-120: Below allowed price');
    await expectAccessible(page);
    await getButton(page, 'Submit for approval').click();
    await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();
  });

  test('a signature is removed when the draft changes', async ({ page }) => {
    await getButton(page, 'Add signature').click();
    const pad = await page.getByRole('img', { name: 'Sign here' }).boundingBox();
    await page.mouse.move(pad.x + 20, pad.y + 20);
    await page.mouse.down();
    await page.mouse.move(pad.x + 200, pad.y + 100, { steps: 5 });
    await page.mouse.up();
    await expectAccessible(page);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('img', { name: 'Signature' })).toBeVisible();

    await getButton(page, 'Increase: Ball valve').click();
    await expect(page.getByRole('img', { name: 'Signature' })).toBeHidden();
  });

  test('the editor’s sheets are accessible', async ({ page }) => {
    await getButton(page, 'More: Ball valve').click();
    await expectAccessibleSheets(page, ['Why this price?', 'Line note', 'Free goods', 'Order actions', /^Ship to/]);
  });
});

test('7 of a 6-pack is refused with the quantities that would pass', async ({ page, signIn }) => {
  await signIn('customer');
  await getButton(page, 'Add: Olive oil').click();
  await getButton(page, 'Olive oil: 6').click();
  await getField(page, 'Quantity').fill('7');
  await page.keyboard.press('Enter');

  await expect(getVisibleText(page, 'Sold in multiples of 6: order 6 or 12')).toBeVisible();
  await expect(getField(page, 'Quantity')).toBeFocused();
  await expectAccessible(page);
  await getButton(page, '2 cases = 12 pcs').click();
  await expect(getButton(page, 'Olive oil: 12')).toBeVisible();
});

test('a customer submits the Cart offline and sees the order accepted', async ({
  page,
  signIn,
  goOffline,
  goOnline,
  environment,
}) => {
  await signIn('customer');
  await goOffline();
  await reviewThreeValves(page);
  await getField(page, 'Notes').pressSequentially('Ring twice');
  await getButton(page, 'Submit order').click();
  await expect(getVisibleText(page, 'Queued')).toBeVisible();
  await goOnline();
  await expect(getVisibleText(page, 'Sent')).toBeVisible();

  const [order] = await environment.erp.receiveOrders();
  expect(order).toMatchObject({ notes: 'Ring twice', total_net: '24.00' });
  await environment.erp.acceptOrder(order.order_id);
  await page.goto('/app/my-orders');
  await expect(getButton(page, /Accepted/)).toContainText('€24.00');
  await expectAccessible(page);
});

test('the Cart does not offer usual items to a customer with no purchases', async ({ page, signIn }) => {
  await signIn('customer', { customerCode: 'C0043' });
  await page.getByRole('tab', { name: 'Cart' }).click();
  await expect(getVisibleText(page, 'Your cart is empty')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Open the catalog').click();
  await getButton(page, 'Add: Ball valve').click();
  await getButton(page, /^1 line/).click();

  await expect(getField(page, 'Notes')).toBeVisible();
  await expectAccessible(page);
  await expect(getButton(page, 'Usual items')).toHaveCount(0);
});

test('adding an item priced on request asks for the customer and then for the price', async ({ page, signIn }) => {
  await signIn('agent');
  await getButton(page, 'Add: Custom pump').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Rossi Srl' }).click();
  await expect(getField(page, 'Unit price')).toBeFocused();
  await getField(page, 'Unit price').fill('250');
  await getButton(page, 'Apply').click();
  await expect(getButton(page, /^1 line · €250\.00/)).toBeVisible();
});

test('closing a sheet returns the focus to the control that opened it', async ({ page, signIn }) => {
  await signIn('customer');
  await getButton(page, 'Add: Ball valve').click();
  await getButton(page, 'Ball valve: 1').press('Enter');
  await expect(getField(page, 'Quantity')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Ball valve: 1')).toBeFocused();
});

test('the focus stays on an item when Add becomes a stepper, and when the line is removed', async ({
  page,
  signIn,
}) => {
  await signIn('customer');
  await getButton(page, 'Add: Ball valve').press('Enter');
  await expect(getButton(page, 'Increase: Ball valve')).toBeFocused();
  await getButton(page, 'Decrease: Ball valve').press('Enter');
  await expect(getButton(page, 'Add: Ball valve')).toBeFocused();
});

test('a blocked customer is flagged before the first line, without moving the list', async ({ page, signIn }) => {
  await signIn('agent');
  const searchField = page.getByRole('searchbox', { name: 'Search items' });
  const initialBox = await searchField.boundingBox();
  await chooseCustomer(page, 'C0046');
  expect(await searchField.boundingBox()).toEqual(initialBox);

  await getButton(page, 'Customer blocked').click();
  await expect(page.getByRole('dialog')).toContainText('it will wait for approval');
  await expectAccessible(page);
});

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the draft is submitted from beside the catalog', async ({ page, signIn }) => {
    await signIn('agent');
    await getButton(page, 'Add: Ball valve').click();
    const customerRow = page.getByRole('dialog').getByRole('button', { name: 'Rossi Srl' });
    await expect(customerRow).toBeVisible();
    await expectAccessible(page);

    // Only two columns fit at this width, but the grid keeps its four while a card has a sheet open.
    await page.setViewportSize({ width: 1024, height: 800 });
    await expect.poll(async () => (await getItemCells(page).first().boundingBox())?.width).toBeLessThan(150);
    await expect(customerRow).toBeVisible();
    await page.setViewportSize({ width: 1280, height: 800 });

    await customerRow.click();
    await expect(page.getByRole('heading', { name: 'Draft · 1 line' })).toBeVisible();
    await expectAccessible(page);
    await getButton(page, 'Submit order').click();
    await expect(getVisibleText(page, 'Sent')).toBeVisible();
  });

  test('a manager approves a held order', async ({ page, signIn, environment }) => {
    const agent = await environment.signIn('agent');
    const orderId = await agent.submitOrder('C0046', [['VT-120', '1']]);
    await agent.sync();
    await signIn('manager');
    await page.getByRole('tab', { name: 'Orders, 1' }).click();
    await getButton(page, /Waiting for approval/).click();
    await expect(getVisibleText(page, 'The customer is blocked')).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Tab');
    await expect(getButton(page, 'Order copy')).toBeFocused();
    await expectAccessibleSheets(page, ['Date', 'Reject']);

    await getButton(page, 'Reject').click();
    const reasonField = page.getByRole('dialog').getByRole('textbox');
    await reasonField.fill('Unpaid');
    await page.setViewportSize({ width: 800, height: 1280 });
    await reasonField.pressSequentially(' invoices');
    await expect(reasonField).toHaveValue('Unpaid invoices');
    await page.setViewportSize({ width: 1280, height: 800 });
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await expect(getButton(page, 'Reject')).toBeFocused();

    await getButton(page, 'Approve').press('Enter');
    await expect(getVisibleText(page, 'Approved')).toBeVisible();
    // Approve and Reject are gone, so the focus returns to the control used before them.
    await expect(getButton(page, 'Date')).toBeFocused();
    expect(await environment.erp.receiveOrderIds()).toEqual([orderId]);
  });
});

test('the notes of a duplicated 40-line order are one tap away', async ({ page, signIn, environment }) => {
  const items = Array.from({ length: 40 }, (_, index) => ({
    code: `X${index}`,
    name: `Item ${index}`,
    base_price: '1.00',
  }));
  await environment.importFeeds({ items }, { partial: true });
  const agent = await environment.signIn('agent');
  await agent.submitOrder(
    'C0043',
    items.map(({ code }) => [code, '1']),
  );
  await agent.sync();
  await signIn('agent');
  await page.getByRole('tab', { name: 'Orders' }).click();
  await getButton(page, /40 lines/).click();
  await getButton(page, 'Duplicate').click();

  await getButton(page, 'Delivery and notes').click();
  await expect(getField(page, 'Notes')).toBeInViewport();
});
