import sharp from 'sharp';
import { createApiClient } from '../support/api-client';
import { expect, submitSignInForm, test } from './support/fixtures';

test.beforeEach(async ({ page, environment }) => {
  await page.goto('/office');
  await submitSignInForm(page, await environment.createUser('admin'));
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
});

test('an admin approves a held order, exports it and answers it by hand', async ({ page, environment }) => {
  const agent = await createApiClient(await environment.createUser('agent'));
  const { id } = await agent.postOrder({ unitPrice: '7.00' }, { number: 'A-0001' });
  await page.reload();
  await page.getByRole('link', { name: 'Orders waiting for approval' }).click();
  await page.getByRole('link', { name: 'A-0001' }).click();
  await expect(page.getByText('The price is below the allowed minimum (allowed: 7.20)')).toBeVisible();
  await page.getByRole('button', { name: 'Approve' }).click();

  await page.getByRole('link', { name: 'Overview' }).click();
  await page.getByRole('button', { name: 'Run now' }).click();
  await expect(page.getByText('The exchange with the ERP has finished.')).toBeVisible();

  await page.goto(`/office/orders/${id}`);
  await page.getByLabel('ERP number').fill('SO-77');
  await page.getByRole('button', { name: 'Mark accepted' }).click();
  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
});

test('an invited admin chooses a password through the copied link', async ({ page }) => {
  await page.goto('/office/accounts/new');
  await page.getByLabel('Email', { exact: true }).fill('second@acme.example');
  await page.getByLabel('Role').selectOption('Admin');
  await page.getByRole('button', { name: 'Create and invite' }).click();
  const link = new URL(await page.getByLabel('Invitation link').inputValue());
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.goto(link.pathname + link.search);
  await page.getByLabel('New password').fill('a long password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('contentinfo')).toContainText('second@acme.example');
});

test('disabling an account first warns of its unsent orders', async ({ page, environment }) => {
  const device = await environment.signIn('agent');
  await device.submitOrder('C0042', [['VT-120', '3']]);
  device.dropNextResponse('/orders');
  await device.sync();

  await page.goto(`/office/accounts/${device.user.id}`);
  await page.getByRole('link', { name: 'Disable' }).click();
  await expect(page.getByRole('status')).toContainText('not yet sent at the last sync: 1');
  await page.getByRole('button', { name: 'Disable' }).click();
  await expect(page.getByText('Disabled', { exact: true })).toBeVisible();
});

test('an uploaded logo is shown', async ({ page }) => {
  const buffer = await sharp({ create: { width: 200, height: 80, channels: 3, background: 'navy' } })
    .png()
    .toBuffer();
  await page.goto('/office/company');
  await page.getByLabel('Picture').setInputFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'Upload logo' }).click();
  await expect(page.getByRole('img', { name: 'Logo' })).toHaveJSProperty('naturalWidth', 200);
});

test('a held order is approved with the keyboard alone', async ({ page, environment }) => {
  const agent = await createApiClient(await environment.createUser('agent'));
  const { id } = await agent.postOrder({ unitPrice: '7.00' });
  await page.goto(`/office/orders/${id}`);

  await page.keyboard.press('Tab');
  await expect(page.getByRole('link', { name: 'Skip to content' })).toBeInViewport();
  for (const key of ['Enter', 'Tab', 'Tab']) await page.keyboard.press(key);
  await expect(page.getByRole('button', { name: 'Approve' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByText('Order approved')).toBeVisible();
});

test('the activity log names a changed setting by its label', async ({ page }) => {
  await page.goto('/office/company');
  await page.getByLabel('Discount limit (%)').fill('15');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('link', { name: 'Activity' }).click();
  await expect(page.getByRole('cell', { name: 'Discount limit (%): 100 → 15' })).toBeVisible();
});
